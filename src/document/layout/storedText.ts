import type { SourceText } from '../../types/document';
import type { PrintMark } from '../../types/printMarks';
import { storable, STRUCK } from './characters';
import { prominenceOf, setLevels, type RankedHeading } from './headings';
import { footnoteLabels, noteMarksIn } from './notes';
import type { PageBlock } from './types';

/** Ends each block and each page, so that a blank page has an offset of its own. */
const BLANK_LINE = '\n\n';

function marksOf(
  block: PageBlock,
  text: string,
  labels: string[],
): PrintMark[] {
  const { role } = block;
  const whole =
    role === 'paragraph' ? [] : [{ role, start: 0, end: text.length }];
  if (role === 'aside') {
    return whole;
  }
  const inline = noteMarksIn(text, role, labels).map<PrintMark>(range => ({
    role: 'noteMark',
    ...range,
  }));
  let start = 0;
  block.marked.split(STRUCK).forEach(({ length }, index) => {
    if (index % 2 === 1) {
      inline.push({ role: 'struck', start, end: start + length });
    }
    start += length;
  });
  return [...whole, ...inline.sort((a, b) => a.start - b.start)];
}

/** Collects the text of pages, and the marks that say what their blocks are. */
export function createStoredText() {
  const parts: string[] = [];
  const pageStarts: number[] = [];
  const marks: PrintMark[] = [];
  const headings: RankedHeading[] = [];
  let length = 0;
  let hasBoxes = false;

  function write(text: string) {
    parts.push(text, BLANK_LINE);
    length += text.length + BLANK_LINE.length;
  }

  return {
    addText(text: string) {
      pageStarts.push(length);
      write(storable(text));
    },

    addBlocks(blocks: PageBlock[]) {
      const labels = footnoteLabels(blocks);
      pageStarts.push(length);
      hasBoxes ||= blocks.length > 0;
      if (blocks.length === 0) {
        write('');
      }
      for (const block of blocks) {
        const text = block.marked.replaceAll(STRUCK, '');
        for (const { role, start, end } of marksOf(block, text, labels)) {
          const mark = { role, start: length + start, end: length + end };
          marks.push(mark);
          if (role === 'heading') {
            headings.push({ mark, prominence: prominenceOf(block.lines) });
          }
        }
        write(text);
      }
    },

    finish(): SourceText {
      setLevels(headings, length);
      const printMarks = hasBoxes ? marks : null;
      return { kind: 'pdf', text: parts.join(''), pageStarts, printMarks };
    },
  };
}
