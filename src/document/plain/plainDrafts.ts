import type { SourceText, TextRange } from '../../types/document';
import type { Span } from '../../types/reading';
import { runsOf } from '../offsets';
import {
  CELL_BREAK,
  type Draft,
  draftOf,
  KEPT_BREAK,
  readingFrom,
} from '../parsing/draft';
import { isBulleted, withListItems } from '../parsing/listMarkers';
import { contains } from '../ranges';
import { extentOf, readRangeOf, rewrite, spanAt, spanOf } from '../reading';
import { FOOTNOTE_START, markFootnotes } from './footnotes';
import { markHeadings } from './headings';
import { type Line, readLines } from './lines';
import { markRunningLines } from './margins';
import { markLineNumbers } from './lineNumbers';
import { markMailQuotes, markPrintedRoles, markTypedRoles } from './roles';
import { wrappedLines } from './wrapping';

/** A line as the author meant it, with the stored lines into which it was wrapped. */
interface WholeLine extends Line {
  parts: Line[];
}

const PARAGRAPH_WIDTH = 90;

/** A row with nothing but the rest of the last cell above it. */
function continuesCell(
  { cells, startsLow, standsApart }: Line,
  above: Line,
): boolean {
  return (
    cells !== null &&
    above.cells !== null &&
    startsLow &&
    !standsApart &&
    cells.slice(0, -1).every(({ start, end }) => start === end)
  );
}

function unwrap(lines: Line[], isPrinted: boolean): WholeLine[] {
  const wrapped = wrappedLines(lines, isPrinted);
  return runsOf(
    lines,
    (line, above) => wrapped.has(above) || continuesCell(line, above),
  ).map(parts => {
    const { end, isFinished } = parts[parts.length - 1];
    return parts.length === 1
      ? Object.assign(parts[0], { parts })
      : {
          ...parts[0],
          parts,
          end,
          isFinished,
          text: parts.map(line => line.text).join(' '),
          width: parts.reduce((sum, line) => sum + line.width, 0),
        };
  });
}

/** Short lines, such as those of an address or a verse, stay together. */
function sharesBlock(line: Line, above: Line): boolean {
  if (line.role !== above.role || line.level !== above.level) {
    return false;
  }
  if (line.role !== 'paragraph' && line.role !== 'quote') {
    return line.role === 'code' || (line.role === 'aside' && !line.standsApart);
  }
  const goesOn = line.startsLow && !above.isFinished;
  const areShort = Math.max(above.width, line.width) < PARAGRAPH_WIDTH;
  const leavesItem =
    isBulleted(above.text) && line.indent.length <= above.indent.length;
  return (
    !line.standsApart &&
    !line.opensItem &&
    (goesOn || (areShort && !leavesItem))
  );
}

/** The ranges as they stand, with `joint` for whatever lies between each two. */
function joined<Part extends TextRange>(
  parts: Part[],
  joint: string,
  spansOf: (part: Part) => Span[],
): Span[] {
  const spans: Span[] = [];
  let end = 0;
  parts.forEach((part, i) => {
    const own = spansOf(part);
    if (i > 0) {
      spans.push(spanOf({ start: end, end: own[0].start }, joint));
    }
    end = extentOf(own).end;
    own.forEach(span => span.text && spans.push(span));
  });
  return spans;
}

function withNumber(text: string, line: Line): Span[] {
  if (!line.number) {
    return [spanAt(text, line)];
  }
  const parts = [spanAt(text, line), spanAt(text, line.number, ['aside'])];
  return joined(
    parts.sort((a, b) => a.start - b.start),
    ' ',
    span => [span],
  );
}

function proseSpans(text: string, line: WholeLine): Span[] {
  const isAsStored =
    line.role !== 'quote' && line.parts.every(part => !part.number);
  return isAsStored
    ? [spanAt(text, line)]
    : joined(line.parts, '\n', part => withNumber(text, part));
}

function rowSpans(text: string, row: WholeLine): Span[] {
  const cells = (row.cells ?? [row]).map((cell, i, all) =>
    i === all.length - 1 && row.parts.length > 1
      ? { start: cell.start, end: row.end }
      : cell,
  );
  return joined(cells, CELL_BREAK, cell => [spanAt(text, cell)]);
}

/** The lines lose the indent that they share. */
function codeSpans(text: string, lines: Line[]): Span[] {
  const margin = Math.min(...lines.map(line => line.indent.length));
  return lines.flatMap((line, i) => {
    const start = line.start - line.indent.length + margin;
    const code = spanAt(text, { start, end: line.end });
    return i === 0
      ? code
      : [
          spanOf(
            { start: lines[i - 1].end, end: start },
            line.standsApart ? '\n\n' : '\n',
          ),
          code,
        ];
  });
}

function draftOfLines(text: string, lines: WholeLine[]): Draft {
  const [{ role, level }] = lines;
  if (role === 'rule') {
    return draftOf('aside', []);
  }
  if (role === 'code' || role === 'tableRow') {
    return draftOf(
      role,
      role === 'code' ? codeSpans(text, lines) : rowSpans(text, lines[0]),
    );
  }
  const draft = draftOf(
    role,
    joined(lines, KEPT_BREAK, line => proseSpans(text, line)),
    level,
  );
  const label =
    role === 'footnote' && FOOTNOTE_START.exec(draft.reading.text)?.[0];
  return label
    ? draftOf(
        role,
        readingFrom(draft.reading, label.length).spans,
        0,
        label.trim().normalize('NFKC'),
      )
    : draft;
}

function withNoteMarks(draft: Draft, marks: TextRange[]): Draft {
  const { reading } = draft;
  const own = marks.filter(mark =>
    reading.spans.some(span => contains(span, mark)),
  );
  const edits = own
    .sort((a, b) => a.start - b.start)
    .map(mark => ({
      ...readRangeOf(reading, mark),
      style: 'noteMark' as const,
    }));
  return edits.length > 0
    ? { ...draft, reading: rewrite(reading, edits) }
    : draft;
}

/** The blocks in a range of a text file, or of one page of a PDF, as the text alone shows them. */
export function plainDrafts(source: SourceText, range: TextRange): Draft[] {
  const { text } = source;
  const isPrinted = source.kind === 'pdf';
  const lines = readLines(text, range, isPrinted);
  markRunningLines(source, lines, range);
  markLineNumbers(lines, isPrinted);
  const noteMarks = markFootnotes(source, range, lines);
  if (isPrinted) {
    markPrintedRoles(lines);
  } else {
    markMailQuotes(lines);
    markTypedRoles(text, lines);
  }
  const wholeLines = unwrap(lines, isPrinted);
  markHeadings(wholeLines, isPrinted);
  const blocks = runsOf(wholeLines, sharesBlock);
  return withListItems(
    text,
    blocks.map(block => withNoteMarks(draftOfLines(text, block), noteMarks)),
    blocks.map(([line]) => line.indent.replaceAll('\t', '    ').length),
  );
}
