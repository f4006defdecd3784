import { startsInLowerCase } from '../sentenceBreaks';
import { isRightToLeft } from './direction';
import {
  boxOf,
  byOrder,
  cutWhere,
  isAligned,
  isNear,
  least,
  median,
  rowsOf,
  sharedWidth,
  widthOf,
} from './geometry';
import { takeGrids } from './grids';
import { guttersOf } from './gutters';
import { joinPhrases } from './lines';
import { proseShare } from './prose';
import { tableOf } from './tables';
import { endsClause, isMarker } from './textClues';
import type { Box, Extent, Line, Row, Rules, Table } from './types';
import { zoneAt, type Zone } from './zones';

export type Item = Line | Table;

/** A part of the page that is read in one go. */
interface Region extends Box {
  items: Item[];
  order: number;
}

/** These bound the work on a page such as a map, which then keeps the file's order. */
const MOST_REGIONS = 300;
const MOST_GUTTERS = 12;
const DEEPEST = 12;

function isOneLine(a: Line, b: Line): boolean {
  const precedes = ({ words }: Line, { order }: Line) =>
    words.some(word => word.order === order - 1);
  const gap = (b.left - a.right) / b.size;
  return (
    gap > -0.5 &&
    (precedes(a, b) ||
      precedes(b, a) ||
      a.text.endsWith(':') ||
      gap < (isMarker(a.text) ? 4 : 0.8))
  );
}

/** Stretches of lines that the file draws one below the other. */
function stacksOf(rows: Row[]): Region[] {
  const lines = rows
    .flatMap(row => cutWhere(row, (a, b) => !isOneLine(a, b)).map(joinPhrases))
    .sort(byOrder);
  return cutWhere(
    lines,
    (a, b) =>
      b.baseline <= a.baseline ||
      b.baseline - a.baseline > 1.9 * b.size ||
      sharedWidth(a, b) <= 0,
  ).map(items => ({ ...boxOf(items), items, order: items[0].order }));
}

/** Whether a sentence runs from the foot of one column to the head of the one to its right. */
function leadsInto(a: Region, b: Region): boolean {
  const [last, first] = [a.items[a.items.length - 1], b.items[0]];
  return (
    a.right < b.left &&
    a.items.length > 1 &&
    isLine(last) &&
    isLine(first) &&
    isNear(a.top, b.top, first.size) &&
    startsInLowerCase(first.text) &&
    !endsClause(last.text)
  );
}

/** The file's order, except that nothing comes before what stands above it. */
function inOrder(unordered: Region[]): Item[] {
  const regions = [...unordered].sort(byOrder);
  if (regions.length > MOST_REGIONS) {
    return regions.flatMap(region => region.items);
  }
  const precedes = (a: Region, b: Region) =>
    a.top < b.bottom && b.top < a.bottom
      ? leadsInto(a, b) || (a.order < b.order && !leadsInto(b, a))
      : a.bottom <= b.top && sharedWidth(a, b) > 0;
  const waits = regions.map(b => regions.filter(a => precedes(a, b)).length);
  const ordered: Region[] = [];
  let next = 0;
  while (regions.length > 0) {
    next = waits[next] === 0 ? next : Math.max(0, waits.indexOf(0));
    const [region] = regions.splice(next, 1);
    waits.splice(next, 1);
    regions.forEach((other, at) => {
      waits[at] -= precedes(region, other) ? 1 : 0;
    });
    ordered.push(region);
  }
  return ordered.flatMap(region => region.items);
}

const asRegion = (table: Table): Region => ({ ...table, items: [table] });

function regionsIn(zone: Zone, rules: Box[], depth: number): Region[] {
  if ('table' in zone) {
    return [asRegion(zone.table)];
  }
  const phrases = zone.sides.flat();
  const sides = isRightToLeft(phrases.map(phrase => phrase.text).join(''))
    ? [...zone.sides].reverse()
    : zone.sides;
  const [first, second] = sides.map(side => regionsOf(side, rules, depth));
  const orderOf = (side: Region[]) => least(side, region => region.order);
  const [turn, otherTurn] = sides.map(side =>
    median(side.map(line => line.order)),
  );
  const [width, otherWidth] = sides.map(side => median(side.map(widthOf)));
  const isBackwards =
    turn > otherTurn &&
    isNear(width, otherWidth, 0.25 * width) &&
    sides.some(side => proseShare(rowsOf(side)) > 0.3);
  return zone.isInterleaved || isBackwards
    ? [
        {
          ...boxOf(phrases),
          items: [...inOrder(first), ...inOrder(second)],
          order: Math.min(orderOf(first), orderOf(second)),
        },
      ]
    : [...first, ...second];
}

function regionsOf(phrases: Line[], rules: Box[], depth: number): Region[] {
  const rows = rowsOf(phrases);
  const gutters = depth < DEEPEST ? guttersOf(rows) : [];
  for (const gutter of gutters.slice(0, MOST_GUTTERS)) {
    const zone = zoneAt(rows, gutter, rules);
    if (zone) {
      return [
        ...regionsOf(rows.slice(0, zone.start).flat(), rules, depth + 1),
        ...regionsIn(zone, rules, depth + 1),
        ...regionsOf(rows.slice(zone.end).flat(), rules, depth + 1),
      ];
    }
  }
  return stacksOf(rows);
}

export const isTable = (item: Item) => 'cells' in item;
export const isLine = (item: Item) => 'words' in item;

/** The last rows of a table can leave a whole column empty, which only the page before shows. */
function withTableContinued(
  items: Item[],
  [topRow]: Row[],
  columns: Extent[],
  rules: Box[],
): Item[] {
  const [first] = items;
  const rows = isTable(first) ? rowsOf(first.cells.flat(2)) : [topRow];
  const fitsColumn = (line: Line) => {
    const under = columns.filter(column => sharedWidth(column, line) > 0);
    return under.length === 1 && isAligned(line, under[0], line.size);
  };
  const isShortOfColumns = isTable(first)
    ? first.columns.length < columns.length
    : topRow.length > 1 && joinPhrases(topRow).text === first.text;
  return isShortOfColumns && rows.flat().every(fitsColumn)
    ? [tableOf(rows, rules, columns), ...items.slice(1)]
    : items;
}

/** A page's lines and tables, as a person would read them. `columns` are of a table that ended the page before. */
export function inReadingOrder(
  phrases: Line[],
  rules: Rules,
  columns?: Extent[],
): Item[] {
  const { tables, rest } = takeGrids(phrases, rules);
  const items = inOrder([
    ...tables.map(asRegion),
    ...regionsOf(rest, rules.across, 0),
  ]);
  return columns && items.length > 0
    ? withTableContinued(items, rowsOf(phrases), columns, rules.across)
    : items;
}
