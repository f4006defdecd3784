import { isRightToLeft } from './direction';
import {
  baselineOf,
  boxOf,
  byOrder,
  cutWhere,
  isNear,
  lastRowThat,
  least,
  median,
  middleOf,
  rowsOf,
  share,
  sharedWidth,
  widthOf,
} from './geometry';
import { crosses, sidesOf, type Gutter } from './gutters';
import { proseShare } from './prose';
import { isRuledBetween } from './tables';
import {
  hasHeadedRows,
  isDrawnByRows,
  looksTabular,
  tableAt,
} from './tableZones';
import { hasLetters, isMarker } from './textClues';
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

/** A longer column goes on up to the widest space before text that spans both. */
function columnEnd(rows: Row[], gutter: Gutter, from: number, step: 1 | -1) {
  const last = lastRowThat(rows, from, step, row => !crosses(row, gutter));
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
      : lastRowThat(rows, from, step, row => !crosses(row, gutter));
  const start = endFrom(pairs[0].row, -1);
  const end = endFrom(pairs[pairs.length - 1].row, 1) + 1;
  const sides = sidesOf(rows.slice(start, end), gutter);
  return { start, end, sides, isInterleaved };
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

/** As in an index: two sides of one width, each with blank lines where the other has text. */
function goTheirOwnWay(rows: Row[], sides: Line[][]): boolean {
  const [width, otherWidth] = sides.map(side => widthOf(boxOf(side)));
  return (
    rows.length > 20 &&
    isNear(width, otherWidth, 0.2 * width) &&
    sides.every(side => side.length < 0.95 * rows.length)
  );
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
  const nearest = [
    pairs.map(pair => pair.before),
    pairs.map(pair => pair.after),
  ];
  const proseSides = goTheirOwnWay(core, sides)
    ? 2
    : sides.filter((side, at) => isProse(side, nearest[at])).length;
  const zone = tableAt(rows, gutter, rules);
  if (zone) {
    const readsAsTable = isDrawnByRows(zone.table)
      ? proseSides < 2 || hasHeadedRows(zone.table)
      : proseSides === 0 &&
        looksTabular(rows.slice(zone.start, zone.end), gutter);
    if (isRuled || readsAsTable) {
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
