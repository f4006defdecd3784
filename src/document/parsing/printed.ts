import type { TextRange } from '../../types/document';
import type { PrintMark } from '../../types/printMarks';
import type { Reading } from '../../types/reading';
import { firstWhere } from '../offsets';
import { overlaps } from '../ranges';
import { readingOf, rewrite, spanAt, swapped } from '../reading';
import { CJK } from '../typography';
import {
  CELL_BREAK,
  type Draft,
  draftOf,
  KEPT_BREAK,
  readingFrom,
  splitRange,
  trimmed,
} from './draft';
import { withListItems } from './listMarkers';

const NOTE_LABEL = /^[⁰¹²³⁴-⁹*∗†‡]+/;
const UNSPACED_LINES = new RegExp(`^[${CJK}\\n]+$`);

function isInline(
  mark: PrintMark,
): mark is PrintMark & { role: 'noteMark' | 'struck' } {
  return mark.role === 'noteMark' || mark.role === 'struck';
}

function styled(text: string, range: TextRange, marks: PrintMark[]): Reading {
  return marks
    .filter(isInline)
    .filter(mark => overlaps(mark, range))
    .reduce(
      (reading, { start, end, role }) =>
        rewrite(reading, [
          {
            start: Math.max(start, range.start) - range.start,
            end: Math.min(end, range.end) - range.start,
            style: role,
          },
        ]),
      readingOf([spanAt(text, range)]),
    );
}

/** A stored row has a tab between its cells, and U+2028 where a line ends inside one. */
export function printedRow(stored: Reading): Reading {
  return swapped(swapped(stored, '\t', CELL_BREAK), '\u2028', '\n');
}

function footnoteOf(reading: Reading): Draft {
  const [first] = reading.spans;
  const label = first.styles.includes('noteMark')
    ? first.text
    : NOTE_LABEL.exec(reading.text)?.[0];
  return label && label !== reading.text
    ? draftOf(
        'footnote',
        readingFrom(reading, label.length).spans,
        0,
        label.normalize('NFKC'),
      )
    : draftOf('footnote', reading.spans);
}

/** Chinese and Japanese prose wraps into lines of one length, and has full stops. Verse does neither. */
function withVerseLines(reading: Reading): Reading {
  if (!UNSPACED_LINES.test(reading.text) || /[。．！？]/.test(reading.text)) {
    return reading;
  }
  const lengths = reading.text
    .split('\n')
    .slice(0, -1)
    .map(line => line.length);
  const isUneven = Math.max(...lengths) - Math.min(...lengths) > 3;
  return isUneven ? swapped(reading, '\n', KEPT_BREAK) : reading;
}

function draftsOfBlock(
  text: string,
  block: TextRange,
  marks: PrintMark[],
): Draft | Draft[] {
  const mark = marks.find(other => !isInline(other));
  if (mark?.role === 'table') {
    return splitRange(text, block, '\n').map(row =>
      draftOf('tableRow', printedRow(styled(text, row, marks)).spans),
    );
  }
  const reading = styled(
    text,
    mark?.role === 'code' ? block : trimmed(text, block),
    marks,
  );
  switch (mark?.role) {
    case 'heading':
      return draftOf('heading', reading.spans, mark.level ?? 1);
    case 'footnote':
      return footnoteOf(reading);
    case 'aside':
    case 'code':
      return draftOf(mark.role, reading.spans);
    default:
      return draftOf('paragraph', withVerseLines(reading).spans);
  }
}

/** The blocks in a range of one page of a PDF, whose layout left a blank line between them and marked their roles. */
export function printedDrafts(
  text: string,
  allMarks: PrintMark[],
  page: TextRange,
  range: TextRange,
): Draft[] {
  const marks = allMarks
    .slice(
      firstWhere(allMarks, mark => mark.start >= page.start),
      firstWhere(allMarks, mark => mark.start >= range.end),
    )
    .filter(mark => overlaps(mark, range));
  const drafts = splitRange(text, range, '\n\n').flatMap(block =>
    draftsOfBlock(
      text,
      block,
      marks.filter(mark => overlaps(mark, block)),
    ),
  );
  return withListItems(text, drafts);
}
