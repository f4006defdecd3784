import type { SourceText, TextRange } from '../../../types/document';
import { widen } from '../snippet';
import { markHeadings } from './headings';
import {
  type BlockStyle,
  endsSentence,
  groupLines,
  type Line,
  opensItem,
  spanOf,
  startsInLowerCase,
} from './line';
import { readLines } from './readLines';
import { wrappedLines, wrappedLinesOfExcerpt } from './wrapping';

/** A paragraph, list item, heading, table or piece of code. */
export interface Block extends TextRange {
  style: BlockStyle;
  /** The lines that the author meant. A line break inside one is only wrapping. */
  lines: Line[];
}

/** Enough lines on either side to tell how wide the column is. */
const CONTEXT_LENGTH = 600;
const PARAGRAPH_WIDTH = 90;

function unwrap(lines: Line[], wrapped: Set<Line>): Line[] {
  return groupLines(lines, (_, above) => wrapped.has(above)).map(group => ({
    ...group[0],
    ...spanOf(group),
    text: group.map(line => line.text).join('\n'),
    width: group.reduce((sum, line) => sum + line.width, 0),
  }));
}

/** Short lines, such as those of an address or a verse, stay together. */
function sharesBlock(line: Line, above: Line): boolean {
  if (line.standsApart || line.style !== above.style) {
    return false;
  }
  if (line.style !== 'prose' || opensItem(line)) {
    return line.style === 'verbatim';
  }
  return (
    Math.max(above.width, line.width) < PARAGRAPH_WIDTH ||
    (startsInLowerCase(line) && !endsSentence(above))
  );
}

function toBlocks(lines: Line[]): Block[] {
  return groupLines(lines, sharesBlock).map(group => {
    const [first] = group;
    const { start, end } = spanOf(group);
    // An item's indent shows how deep in its list it is.
    const keepsIndent = first.page === null && opensItem(first);
    return {
      start: keepsIndent ? start - first.indent.length : start,
      end,
      style: first.style,
      lines: group,
    };
  });
}

/** The blocks in and around the range, judged from the text nearby alone. */
export function blocksAround(source: SourceText, range: TextRange): Block[] {
  const lines = readLines(source, widen(source.text, range, CONTEXT_LENGTH));
  return toBlocks(markHeadings(unwrap(lines, wrappedLines(lines))));
}

export function blocksOfExcerpt(text: string): Block[] {
  const whole = { start: 0, end: text.length };
  const lines = readLines(
    { kind: 'text', text, pageStarts: [], printMarks: null },
    whole,
  );
  return toBlocks(unwrap(lines, wrappedLinesOfExcerpt(lines)));
}
