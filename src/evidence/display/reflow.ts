import type { Snippet, TextRange } from '../../types/document';
import { type Block, blocksAround } from '../text/layout/blocks';
import { HEADING_MARK, SYMBOL_BULLETS } from '../text/layout/lines';
import { CJK, DASHES, SOFT_HYPHEN } from '../text/typography';

type SnippetText = Pick<Snippet, 'before' | 'excerpt' | 'after'>;

const NO_WIDTH = '\u200B';

const TIGHT_JOIN = new RegExp(`\\S[${DASHES}${SOFT_HYPHEN}].$|[${CJK}]{2}$`);
const MARKED_HEADING = new RegExp(`^${HEADING_MARK}`);
const SYMBOL_BULLET = new RegExp(`^[${SYMBOL_BULLETS}]`);
const WRAP = /\s{2,}|\n/g;
const WRAP_IN_QUOTE = /\s*\n\s*(?:> +)*/g;
/** The dots that lead to a page number would fill several lines of a phone. */
const LEADER = /\.(?: ?\.){5,}/g;

function standIn(shown: string, hidden: string): string {
  return shown.padEnd(hidden.length, NO_WIDTH);
}

function joinAt(space: string, offset: number, line: string): string {
  const around =
    line.slice(Math.max(0, offset - 2), offset) + line[offset + space.length];
  const isTight = space.includes('\n') && TIGHT_JOIN.test(around);
  return standIn(isTight ? '' : ' ', space);
}

function reflowLine(line: string): string {
  return line
    .replace(line.startsWith('> ') ? WRAP_IN_QUOTE : WRAP, joinAt)
    .replace(LEADER, dots => standIn('…', dots))
    .replace(SYMBOL_BULLET, '•');
}

/** Rewrites each of the parts, and keeps the text between them. */
function rewrite<Part extends TextRange>(
  text: string,
  { start, end }: TextRange,
  parts: Part[],
  show: (part: Part) => string,
): string {
  const shown = parts.map(
    (part, i) =>
      text.slice(parts[i - 1]?.end ?? start, part.start) + show(part),
  );
  return shown.join('') + text.slice(parts.at(-1)?.end ?? start, end);
}

/** The block as it is shown. It keeps its length, so that offsets map one to one. */
export function reflowBlock(text: string, block: Block): string {
  if (block.style === 'verbatim') {
    return text.slice(block.start, block.end);
  }
  const shown = rewrite(text, block, block.lines, ({ start, end }) =>
    reflowLine(text.slice(start, end)),
  );
  return block.style === 'heading'
    ? shown.replace(MARKED_HEADING, mark => standIn('', mark))
    : shown;
}

/** For display only: the parts no longer have the source's lengths. */
export function reflowSnippet({
  before,
  excerpt,
  after,
}: SnippetText): SnippetText {
  const text = before + excerpt + after;
  const whole = { start: 0, end: text.length };
  const blocks = blocksAround({ text, pageStarts: [] }, whole);
  const shown = rewrite(text, whole, blocks, block => reflowBlock(text, block));
  const part = (start: number, length: number) =>
    shown.slice(start, start + length).replaceAll(NO_WIDTH, '');
  return {
    before: part(0, before.length),
    excerpt: part(before.length, excerpt.length),
    after: part(before.length + excerpt.length, after.length),
  };
}
