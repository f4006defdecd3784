import { startsInLowerCase } from '../sentenceBreaks';
import { isRightToLeft } from './direction';
import {
  baselineOf,
  boxOf,
  byOrder,
  cutWhere,
  isNear,
  isSameSize,
  least,
  lengthOf,
  median,
  middleOf,
  most,
  pitchesOf,
  rowsOf,
  share,
  sharedWidth,
  sizeOf,
} from './geometry';
import { crosses, sidesOf, type Gutter } from './gutters';
import { proseShare } from './prose';
import { isFilled, isRuledBetween, tableOf } from './tables';
import {
  endsClause,
  hasLetters,
  isCaption,
  isFigure,
  isMarker,
  startsWithBullet,
  wordCount,
} from './textClues';
import type { Box, Line, Row, Table } from './types';

/** The rows from `start` up to `end`, which a gutter shows to be a table or two columns. */
export type Zone = { start: number; end: number } & (
  { table: Table } | { sides: [Line[], Line[]]; isInterleaved: boolean }
);

const PROSE = 0.35;

/** How many stretches the file draws on one side before it turns to the other. */
function turnsOf([before, after]: [Line[], Line[]]): number {
  const first = new Set(before);
  return cutWhere(
    [...before, ...after].sort(byOrder),
    (a, b) => first.has(a) !== first.has(b),
  ).length;
}

/** The last row, going by `step` from `from`, that `belongs`. */
function reach(
  rows: Row[],
  from: number,
  step: 1 | -1,
  belongs: (row: Row, pitch: number) => boolean,
): number {
  let at = from;
  while (
    rows[at + step] &&
    belongs(
      rows[at + step],
      step * (baselineOf(rows[at + step]) - baselineOf(rows[at])),
    )
  ) {
    at += step;
  }
  return at;
}

/** A longer column goes on up to the widest space before text that spans both. */
function columnEnd(rows: Row[], gutter: Gutter, from: number, step: 1 | -1) {
  const last = reach(rows, from, step, row => !crosses(row, gutter));
  if (!rows[last + step]) {
    return last;
  }
  const spaceAfter = (at: number) =>
    Math.abs(baselineOf(rows[at + step]) - baselineOf(rows[at]));
  let widest = last;
  for (let at = last; at !== from - step; at -= step) {
    widest = spaceAfter(at) > 1.1 * spaceAfter(widest) ? at : widest;
  }
  return widest;
}

function asColumns(rows: Row[], gutter: Gutter, isInterleaved: boolean): Zone {
  const { pairs } = gutter;
  const endFrom = (from: number, step: 1 | -1) =>
    isInterleaved
      ? columnEnd(rows, gutter, from, step)
      : reach(rows, from, step, row => !crosses(row, gutter));
  const start = endFrom(pairs[0].row, -1);
  const end = endFrom(pairs[pairs.length - 1].row, 1) + 1;
  const sides = sidesOf(rows.slice(start, end), gutter);
  return { start, end, sides, isInterleaved };
}

/** The first stretch of paired rows with no heading or wide space inside. */
function firstTable(rows: Row[], gutter: Gutter): number[] | undefined {
  const paired = gutter.pairs.map(pair => pair.row);
  const usual = median(pitchesOf(paired.map(at => rows[at])));
  return cutWhere(paired, (from, to) => {
    const em = sizeOf(rows[to]);
    const stretch = rows.slice(from, to + 1);
    const widest = Math.max(...pitchesOf(stretch));
    return (
      widest > Math.max(to - from > 1 ? 2.4 * em : 3.5 * em, 1.7 * usual) ||
      stretch.slice(1, -1).some(row => sizeOf(row) > 1.12 * em)
    );
  }).find(stretch => stretch.length > 1);
}

/** Columns and margin notes can be drawn like cells, but their sentences run on from row to row. */
function cutsSentences({ cells }: Table): boolean {
  const leading = median(
    cells.flat().flatMap(cell => pitchesOf(cell.map(line => [line]))),
  );
  const isCut = (row: Line[][], at: number) => {
    const lines = row.flatMap((cell, column) => {
      const above = cells[at][column];
      const last = above[above.length - 1];
      const runsOn =
        cell.length > 0 &&
        last !== undefined &&
        wordCount(last.text) > 3 &&
        !endsClause(last.text) &&
        startsInLowerCase(cell[0].text) &&
        cell[0].baseline - last.baseline < 1.15 * (leading ?? 2.2 * last.size);
      return runsOn ? [...above, ...cell] : [];
    });
    return lines.length > (cells.length > 2 ? 2 : 0);
  };
  return share(cells.slice(1), isCut) > 0.3;
}

/** The loose words of justified lines do not. */
function linesUp({ cells }: Table): boolean {
  const isAligned = (a: Line, b: Line) =>
    a !== b &&
    (isNear(a.left, b.left, 0.15 * a.size) ||
      isNear(a.right, b.right, 0.15 * a.size) ||
      isNear(middleOf(a), middleOf(b), 0.2 * a.size) ||
      (isFigure(a.text) && isFigure(b.text)));
  const aligned = cells[0].flatMap((_, column) =>
    cells
      .flatMap(row => row[column])
      .map((line, __, lines) => lines.some(other => isAligned(line, other))),
  );
  return share(aligned, Boolean) >= 0.6;
}

function asTable(rows: Row[], gutter: Gutter, rules: Box[]) {
  const paired = firstTable(rows, gutter);
  if (!paired) {
    return null;
  }
  const [first, last] = [paired[0], paired[paired.length - 1]];
  const core = rows.slice(first, last + 1);
  const box = boxOf(core.flat());
  const widestPitch = Math.max(...pitchesOf(core));
  const belongs =
    (edge: Row, isBelow: boolean) => (row: Row, pitch: number) => {
      const em = sizeOf(edge);
      const spansCells = row.some(
        phrase =>
          edge.filter(
            cell => cell.right > phrase.left && cell.left < phrase.right,
          ).length > 1,
      );
      const isWrapped =
        pitch < 0.95 * em ||
        (pitch < 1.5 * em && startsInLowerCase((isBelow ? row : edge)[0].text));
      const isNextRow =
        isBelow &&
        isNear(pitch, widestPitch, 0.05 * em) &&
        isNear(row[0].left, edge[0].left, 0.1 * em) &&
        row[0].face.isBold === edge[0].face.isBold &&
        !endsClause(row[0].text);
      const isCells =
        row.length > 1 ||
        (row[0].left > edge[0].right && row[0].left < box.right);
      return (
        !crosses(row, gutter) &&
        !spansCells &&
        !isCaption(row[0].text) &&
        isSameSize(sizeOf(row), em) &&
        (isWrapped || isNextRow || (isCells && pitch < 1.2 * widestPitch))
      );
    };
  const start = reach(rows, first, -1, belongs(rows[first], false));
  const end = reach(rows, last, 1, belongs(rows[last], true)) + 1;
  const table = tableOf(rows.slice(start, end), rules);
  return isFilled(table) && linesUp(table) && !cutsSentences(table)
    ? { start, end, table }
    : null;
}

/** Of text drawn one column after the other, which is seldom a table. */
function looksTabular(rows: Row[], { pairs }: Gutter): boolean {
  const phrases = rows.flat();
  const isAligned = share(rows, row => row.length > 1) >= 0.6;
  const hasValues =
    share(
      pairs,
      ({ row: _, before, after }) =>
        before.text.endsWith(':') ||
        isFigure(after.text) ||
        isFigure(before.text),
    ) >= 0.5;
  const hasShortCells =
    share(rows, row => row.length > 2) >= 0.5 &&
    share(phrases, ({ text }) => wordCount(text) <= 3) > 0.7 &&
    share(
      phrases,
      ({ text }) => startsWithBullet(text) || /, \d+$/.test(text),
    ) < 0.3;
  return isAligned && (hasValues || hasShortCells);
}

function isDrawnByRows({ cells }: Table): boolean {
  const follows = (row: Line[][], at: number) =>
    least(row.flat(), line => line.order) >
    most(cells[at].flat(), line => line.order);
  return share(cells.slice(1), follows) > 0.7;
}

function isRuledAcross(rows: Row[], gutter: Gutter, rules: Box[]): boolean {
  const crossing = rules.filter(rule => sharedWidth(rule, gutter) > 1);
  const ruled = rows
    .slice(1)
    .filter((row, at) => isRuledBetween(rows[at], row, crossing));
  return (
    ruled.length >= Math.max(Math.min(2, rows.length - 1), rows.length / 10)
  );
}

function isList(rows: Row[], { pairs }: Gutter): boolean {
  const isItem = ({ row, before, after }: Gutter['pairs'][0]) =>
    (isMarker(before.text) && hasLetters(after.text)) ||
    (isMarker(after.text) &&
      isRightToLeft(before.text) &&
      rows[row].length === 2);
  return (
    share(pairs, isItem) > 0.85 &&
    share(pairs, ({ row }) => rows[row].length <= 2) > 0.5
  );
}

/** The column that lies next to the gutter on one side. */
function isProse(side: Line[], nearest: Line[]): boolean {
  const middle = median(nearest.map(middleOf));
  const column = side.filter(
    ({ left, right }) => left < middle && right > middle,
  );
  return proseShare(rowsOf(column)) >= PROSE;
}

/** Null where the gutter only sets off the markers of a list. */
export function zoneAt(rows: Row[], gutter: Gutter, rules: Box[]): Zone | null {
  const { pairs } = gutter;
  const core = rows.slice(pairs[0].row, pairs[pairs.length - 1].row + 1);
  const sides = sidesOf(core, gutter);
  const isRuled = isRuledAcross(core, gutter, rules);
  if (
    (!(isRuled && pairs.length > 3) && isList(rows, gutter)) ||
    sides.some(side => side.length === 0)
  ) {
    return null;
  }
  const proseSides =
    Number(
      isProse(
        sides[0],
        pairs.map(pair => pair.before),
      ),
    ) +
    Number(
      isProse(
        sides[1],
        pairs.map(pair => pair.after),
      ),
    );
  const zone = asTable(rows, gutter, rules);
  if (zone) {
    const { cells } = zone.table;
    const hasHeader =
      cells.length > 2 &&
      cells[0].every(cell => lengthOf(cell) < 30) &&
      share(cells.flat(), ([line]) => startsInLowerCase(line?.text ?? '')) <
        0.3;
    const isTable =
      isRuled ||
      (isDrawnByRows(zone.table)
        ? proseSides < 2 || hasHeader
        : proseSides === 0 && looksTabular(core, gutter));
    if (isTable) {
      return zone;
    }
  }
  const isInterleaved =
    turnsOf(sides) >
    Math.max(
      2,
      least(sides, side => rowsOf(side).length),
    );
  return isInterleaved && proseSides === 0
    ? null
    : asColumns(rows, gutter, isInterleaved);
}
