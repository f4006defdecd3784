import type { TextRange } from '../../types/document';
import { widen } from '../text/snippet';
import { readGlyphs } from './glyphs';
import { hideEmphasisAndCodeMarks, hideLinks } from './markup';
import { matchQuote } from './matchQuote';
import { rewrap, unwrap } from './wrapping';

/** Text beside a stretch shows whether a word or a pair of marks goes on past its edge. */
const CONTEXT_LENGTH = 200;
const MAYBE_PART_OF_LINK = /[\])/]/;

type Locator = (quote: string) => TextRange | null;

/** Ranges that touch or overlap become one. */
function stretchesOf(ranges: TextRange[]): TextRange[] {
  const stretches: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = stretches.at(-1);
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      stretches.push({ start, end });
    }
  }
  return stretches;
}

function shift({ start, end }: TextRange, by: number): TextRange {
  return { start: start + by, end: end + by };
}

function createLocator(
  text: string,
  given: TextRange[],
  hideMarkup: (text: string) => string,
): Locator {
  const passages = stretchesOf(given).map(stretch => {
    const { start: origin, end } = widen(text, stretch, CONTEXT_LENGTH);
    const raw = text.slice(origin, end);
    const source = readGlyphs(raw, hideMarkup(raw), shift(stretch, -origin));
    return { origin, source };
  });
  return raw => {
    const visible = hideMarkup(raw);
    const quote = readGlyphs(raw, visible, unwrap(visible));
    for (const { origin, source } of passages) {
      const match = matchQuote(quote, source);
      if (match) {
        return shift(rewrap(match, quote, source), origin);
      }
    }
    return null;
  };
}

/**
 * Finds each quote in the given parts of the text: the same words, digits and
 * signs in the same order. docs/quotes.md lists what may differ.
 */
export function locateQuotes(
  text: string,
  given: TextRange[],
  quotes: string[],
): (TextRange | null)[] {
  const locate = createLocator(text, given, raw =>
    hideEmphasisAndCodeMarks(hideLinks(raw)),
  );
  // A quote that starts or ends inside a link is compared with the link as it is written.
  let locateInLinks: Locator | undefined;
  return quotes.map(quote => {
    const range = locate(quote);
    if (range || !MAYBE_PART_OF_LINK.test(quote)) {
      return range;
    }
    locateInLinks ??= createLocator(text, given, hideEmphasisAndCodeMarks);
    return locateInLinks(quote);
  });
}
