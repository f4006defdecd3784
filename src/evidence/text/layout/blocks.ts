import type { SourceText, TextRange } from '../../../types/document';
import { widen } from '../snippet';
import { markHeadings } from './headings';
import { type BlockStyle, type Line, linesIn } from './lines';
import {
  endsSentence,
  opensItem,
  startsInLowerCase,
  wrapsOn,
} from './wrapping';

/** A paragraph, list item, heading, table or piece of code. */
export interface Block extends TextRange {
  style: BlockStyle;
  /** The lines that the author meant. A line break inside one is only wrapping. */
  lines: TextRange[];
}

/** Enough lines on either side to tell how wide the column is. */
const CONTEXT_LENGTH = 600;
const PARAGRAPH_WIDTH = 90;

function unwrapLines(printed: Line[]): Line[] {
  const lines: Line[] = [];
  printed.forEach((line, i) => {
    const last = lines.at(-1);
    if (last && wrapsOn(printed, i - 1)) {
      last.end = line.end;
      last.text += ` ${line.text}`;
      last.width += line.width;
    } else {
      lines.push({ ...line });
    }
  });
  return lines;
}

/** Short lines, such as those of an address or a verse, stay together. */
function sharesBlock(above: Line, line: Line): boolean {
  if (above.style !== line.style || above.page !== line.page) {
    return false;
  }
  if (line.style !== 'prose') {
    return line.style === 'verbatim' && !line.standsApart;
  }
  if (line.standsApart || opensItem(line)) {
    return false;
  }
  return (
    Math.max(above.width, line.width) < PARAGRAPH_WIDTH ||
    (startsInLowerCase(line) && !endsSentence(above))
  );
}

/** The blocks in and around the range, judged from the text nearby alone. */
export function blocksAround(source: SourceText, range: TextRange): Block[] {
  const printed = linesIn(source, widen(source.text, range, CONTEXT_LENGTH));
  const blocks: Block[] = [];
  markHeadings(unwrapLines(printed)).forEach((line, i, lines) => {
    const { start, end, style } = line;
    const last = blocks.at(-1);
    if (last && sharesBlock(lines[i - 1], line)) {
      last.end = end;
      last.lines.push(line);
    } else {
      blocks.push({ start, end, style, lines: [line] });
    }
  });
  return blocks;
}
