import {
  byLeft,
  cutWhere,
  least,
  most,
  rowsOf,
  sharedWidth,
  widthOf,
} from './geometry';
import { isFilled, tableOf } from './tables';
import type { Box, Line, Rules, Table } from './types';

/** In points. Rules that come this close meet. */
const MEETING = 2;
/** More than this are a drawing. */
const MOST_RULES = 400;

const around = (boxes: Box[]): Box => ({
  left: least(boxes, box => box.left),
  right: most(boxes, box => box.right),
  top: least(boxes, box => box.top),
  bottom: most(boxes, box => box.bottom),
});

const transposed = ({ left, right, top, bottom }: Box): Box => ({
  left: top,
  right: bottom,
  top: left,
  bottom: right,
});

function joinAcross(rules: Box[]): Box[] {
  const levels = cutWhere(
    [...rules].sort((a, b) => a.top - b.top),
    (_, rule, [first]) => rule.top - first.top > MEETING / 2,
  );
  return levels.flatMap(level => {
    let reached = -Infinity;
    return cutWhere(level.sort(byLeft), (last, rule) => {
      reached = Math.max(reached, last.right);
      return rule.left > reached + MEETING;
    }).map(around);
  });
}

/** A table's rules are often drawn a cell at a time. */
export function joinRules({ across, down }: Rules): Rules {
  return {
    across: joinAcross(across),
    down: joinAcross(down.map(transposed)).map(transposed),
  };
}

const meets = (a: Box, b: Box) =>
  sharedWidth(a, b) > -MEETING &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > -MEETING;

/** The sets of upright rules that are joined by rules across, with the box of each set. */
function gridsOf({ across, down }: Rules) {
  let grids: { box: Box; uprights: Box[] }[] = [];
  for (const upright of down) {
    const crossing = across.filter(rule => meets(rule, upright));
    if (crossing.length >= 3) {
      const box = around([upright, ...crossing]);
      const joined = grids.filter(grid => meets(grid.box, box));
      grids = grids.filter(grid => !joined.includes(grid));
      grids.push({
        box: around([box, ...joined.map(grid => grid.box)]),
        uprights: [upright, ...joined.flatMap(grid => grid.uprights)],
      });
    }
  }
  return grids;
}

function tableIn(box: Box, uprights: Box[], inside: Line[], rules: Box[]) {
  const edges = [box.left, ...uprights.map(rule => rule.left), box.right].sort(
    (a, b) => a - b,
  );
  const columns = edges
    .slice(1)
    .map((right, at) => ({ left: edges[at] + 1, right: right - 1 }))
    .filter(column => widthOf(column) > MEETING);
  const rows = rowsOf(inside);
  const sharesCells = (row: Line[]) =>
    columns.some(
      column =>
        row.filter(phrase => sharedWidth(phrase, column) > 0).length > 1,
    );
  const isHoused = (phrase: Line) =>
    columns.some(column => sharedWidth(phrase, column) >= 0);
  // Rules may part only groups of columns.
  const partsEveryColumn =
    inside.every(isHoused) && rows.filter(sharesCells).length < rows.length / 2;
  return tableOf(rows, rules, partsEveryColumn ? columns : undefined);
}

/** Takes out the tables that are drawn with rules both ways. */
export function takeGrids(phrases: Line[], rules: Rules) {
  const tables: Table[] = [];
  let rest = phrases;
  const isDrawing = rules.across.length + rules.down.length > MOST_RULES;
  for (const { box, uprights } of isDrawing ? [] : gridsOf(rules)) {
    const isInside = (phrase: Line) =>
      phrase.baseline > box.top &&
      phrase.baseline < box.bottom + 1 &&
      sharedWidth(phrase, box) > 0.5 * widthOf(phrase);
    const inside = rest.filter(isInside);
    const isParted = uprights.some(
      ({ left }) =>
        inside.some(phrase => phrase.right <= left + 1) &&
        inside.some(phrase => phrase.left >= left - 1),
    );
    const table = isParted && tableIn(box, uprights, inside, rules.across);
    if (table && isFilled(table)) {
      tables.push(table);
      rest = rest.filter(phrase => !isInside(phrase));
    }
  }
  return { tables, rest };
}
