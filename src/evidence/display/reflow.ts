import type { Snippet } from '../../types/document';
import { type Block, blocksOfExcerpt } from '../text/layout/blocks';
import { MARKED_HEADING, SYMBOL_BULLETS } from '../text/layout/line';
import { CJK, DASHES, SOFT_HYPHEN } from '../../document/typography';

export type SnippetText = Pick<Snippet, 'before' | 'excerpt' | 'after'>;

const NO_WIDTH = '\u200B';

const TIGHT_JOIN = new RegExp(`\\S[${DASHES}${SOFT_HYPHEN}].$|[${CJK}]{2}$`);
const SYMBOL_BULLET = new RegExp(`^[${SYMBOL_BULLETS}]`);
const WRAP = /\s{2,}|\n/g;
const WRAP_IN_QUOTE = /\n\s*(?:> +)*/g;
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

function unwrap(line: string): string {
  return line.replace(line.startsWith('> ') ? WRAP_IN_QUOTE : WRAP, joinAt);
}

/** Keeps the block's length, so that offsets map one to one. */
function reflow(text: string, { start, style, lines }: Block): string {
  // A first line is shown without its indent, so the others lose as much.
  const indent = start === lines[0].start ? lines[0].indent : '';
  return lines
    .map((line, i) => {
      const lead = text
        .slice(lines[i - 1]?.end ?? start, line.start)
        .replace(`\n${indent}`, lineStart => standIn('\n', lineStart));
      const content = text.slice(line.start, line.end);
      return lead + (style === 'verbatim' ? content : unwrap(content));
    })
    .join('');
}

/** The block as the Reader shows it, at the same length. */
export function typesetBlock(text: string, block: Block): string {
  const shown = reflow(text, block);
  switch (block.style) {
    case 'heading':
      return shown.replace(MARKED_HEADING, mark => standIn('', mark));
    case 'prose':
      return shown
        .replace(LEADER, dots => standIn('…', dots))
        .replace(SYMBOL_BULLET, '•');
    case 'verbatim':
      return shown;
  }
}

function reflowExcerpt(text: string): string {
  let shown = '';
  for (const block of blocksOfExcerpt(text)) {
    shown += text.slice(shown.length, block.start) + reflow(text, block);
  }
  return shown + text.slice(shown.length);
}

/** For display only: the parts no longer have the source's lengths. */
export function reflowSnippet({
  before,
  excerpt,
  after,
}: SnippetText): SnippetText {
  const shown = reflowExcerpt(before + excerpt + after);
  const part = (start: number, length: number) =>
    shown.slice(start, start + length).replaceAll(NO_WIDTH, '');
  return {
    before: part(0, before.length).trimStart(),
    excerpt: part(before.length, excerpt.length),
    after: part(before.length + excerpt.length, after.length).trimEnd(),
  };
}

export function reflowQuote(excerpt: string): string {
  return reflowSnippet({ before: '', excerpt, after: '' }).excerpt;
}
