import type { TextRange } from '../../types/document';
import { runsOf } from '../offsets';
import { splitRange } from '../parsing/draft';
import { mergeRanges } from '../ranges';
import { rangesOf } from '../reading';
import { type Line } from './lines';

export const RULE = /^[-=+_*|:~#\u2500-\u257F ]{3,}$/;
/** Wide spaces after a full stop or a list's mark are only a typist's habit. */
const WIDE_GAP = / {3}(?<=(?:\w|\S[^\s.:?!)]) {3})/;
const TAB = /\t(?<!^(?:\W|\(?\w{1,3}[.)]|[\d.]+\.\d+)\t|:\t)/;
/** Words with single spaces between them. */
const CELL = /\S+(?: \S+)*/g;
const BAR = /[|│]/;
const DRAWN = /[-=]{2}[+>]|[+<][-=]{2}|[\u2500-\u257F]| [/\\] |^[/\\^]|[/\\]$/;

export function hasWideGap({ text }: Line): boolean {
  return text.includes('   ') && WIDE_GAP.test(text);
}

function setCells(line: Line, cells: TextRange[]): void {
  line.role = 'tableRow';
  line.cells = cells;
}

function markDelimitedRows(text: string, rows: Line[]): void {
  const barsOf = (line: Line) =>
    line.text.includes('|') || line.text.includes('│')
      ? line.text.split(BAR).length - 1
      : 0;
  runsOf(rows, (line, above) => barsOf(line) === barsOf(above)).forEach(run => {
    const isFramed = BAR.test(run[0].text[0]);
    const bars = barsOf(run[0]) - (isFramed ? 2 : 0);
    if (
      bars >= (run.length > 1 || isFramed ? 1 : 2) &&
      run.every(line => /^[|│]| [|│] /.test(line.text))
    ) {
      run.forEach(line => {
        const inner = {
          start: line.start + Number(BAR.test(line.text[0])),
          end: line.end - Number(BAR.test(line.text.slice(-1))),
        };
        setCells(
          line,
          splitRange(text, inner, line.text.includes('|') ? '|' : '│'),
        );
      });
    }
  });
  const hasTab = (line: Line) =>
    line.text.includes('\t') && TAB.test(line.text);
  const isTable = rows.filter(hasTab).length > 1;
  const tabbed = rows.filter(
    line =>
      hasTab(line) || (isTable && (line.text + text[line.end]).includes('\t')),
  );
  const margin = Math.min(...tabbed.map(line => line.indent.length));
  tabbed.forEach(line => {
    let { end } = line;
    while (text[end] === '\t') {
      end++;
    }
    setCells(
      line,
      splitRange(
        text,
        { start: line.start - line.indent.length + margin, end },
        '\t',
      ),
    );
  });
}

/** Columns are the stretches of a line that some row fills, with two blanks or more between them in every row. */
function markAlignedRows(rows: Line[]): void {
  const filled = rows.map(({ indent, text }) => rangesOf(indent + text, CELL));
  const columns = mergeRanges(filled.flat());
  const table = filled.map(cells =>
    columns.map(column =>
      cells.filter(
        cell => column.start <= cell.start && cell.end <= column.end,
      ),
    ),
  );
  if (
    columns.length < 2 ||
    table.some(row => row.some(cells => cells.length > 1))
  ) {
    return;
  }
  rows.forEach((line, i) => {
    const origin = line.start - line.indent.length;
    let end = line.start;
    setCells(
      line,
      table[i].map(([cell]) => {
        end = cell ? origin + cell.end : end;
        return { start: cell ? origin + cell.start : end, end };
      }),
    );
  });
}

export function isDrawn({ text }: Line): boolean {
  return DRAWN.test(text);
}

/** Finds the rows among lines that no blank line parts, by their bars, tabs or aligned columns. */
export function markTables(text: string, lines: Line[]): void {
  const rows = lines.filter(line => line.role === 'paragraph');
  markDelimitedRows(text, rows);
  const gapped = rows.filter(
    line => line.role === 'paragraph' && line.text.includes('  '),
  );
  if (gapped.length > 1 && gapped.some(hasWideGap) && !gapped.some(isDrawn)) {
    const [first, last] = [gapped[0], gapped[gapped.length - 1]];
    // A last cell can wrap onto further lines.
    markAlignedRows(
      rows.filter(
        line =>
          line.start >= first.start &&
          (line.start <= last.start ||
            line.indent.length > last.indent.length + 3),
      ),
    );
  }
}
