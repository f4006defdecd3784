import type { SourceText, TextRange } from '../../types/document';
import { offsetsOfToken, textBefore } from '../offsets';
import { remembered } from '../remembered';

/** A definition is looked for in the regions around its link, and at the text's end. */
const REGION = 65_536;
const DEFINED_LABEL = /(?:^|\n)[ \t>]*\[([^[\]\n]+)$/;
const REFERENCE = /^\[([^]*?)\](?:\[([^[\]]*)\])?$/;

function normalized(label: string): string {
  return label.trim().replace(/\s+/g, ' ').toLowerCase();
}

const labelsInRegion = remembered(({ text }, region) => {
  const start = region * REGION;
  return new Set(
    offsetsOfToken(text.slice(start, start + REGION + 1), ']:').map(at =>
      normalized(
        DEFINED_LABEL.exec(textBefore(text, start + at, 200))?.[1] ?? '',
      ),
    ),
  );
});

function isDefined(source: SourceText, offset: number, label: string): boolean {
  const [here, last] = [offset, source.text.length].map(at =>
    Math.floor(at / REGION),
  );
  const key = normalized(label);
  return [here, here + 1, here - 1, last, last - 1].some(
    region => region >= 0 && labelsInRegion(source, region).has(key),
  );
}

/** The parser takes all brackets for links, but "[sic]", "[1][2]" and "a[i][j]" are text. */
export function isLink(source: SourceText, { start, end }: TextRange): boolean {
  const { text } = source;
  const reference =
    text[end - 1] === ']' && REFERENCE.exec(text.slice(start, end));
  if (!reference || text.startsWith('{.', end)) {
    return true;
  }
  const [, words, label] = reference;
  // In a fragment, the definition is out of sight.
  const isPlainlyLink =
    /^[A-Za-z*_].* |^`/.test(words) &&
    /^(?:[a-z\d][\w .#-]*)?$/.test(label ?? '?') &&
    !/[\w\])]/.test(text.charAt(start - 1));
  return isPlainlyLink || isDefined(source, start, label || words);
}

/** What a wiki link shows: its alias, or else its page. */
export function wikiWords(text: string, { start, end }: TextRange): TextRange {
  const link = text.slice(start, end);
  return {
    start: start + Math.max(link.indexOf('|'), link.indexOf('[[') + 1) + 1,
    end: end - 2,
  };
}
