import {
  baselineOf,
  byLeft,
  isNear,
  middleOf,
  share,
  sharedWidth,
  widthOf,
} from './geometry';
import type { Extent, Line, Row } from './types';

/** An upright strip of white with text on both sides. */
export interface Gutter extends Extent {
  /** The rows that have text on both sides, with the phrases next to the strip. */
  pairs: { row: number; before: Line; after: Line }[];
}

/** In ems. */
const NARROWEST = 0.2;

/** The cells of a row, or two columns, need not share a baseline. */
function withOverlapping(rows: Row[], index: number): Row {
  const row = rows[index];
  const above = rows[index - 1];
  return above && baselineOf(row) - baselineOf(above) < 0.95 * row[0].size
    ? [...above, ...row].sort(byLeft)
    : row;
}

/** What is left of a strip beside a row's text. */
function narrowed(gutter: Extent, row: Row): Extent {
  let { left, right } = gutter;
  for (const phrase of row) {
    if (phrase.right > left && phrase.left < right) {
      if (phrase.left - left > right - phrase.right) {
        right = phrase.left;
      } else {
        left = phrase.right;
      }
    }
  }
  return { left, right };
}

/** Wide spaces of a paragraph can lie above each other by chance, but the words beside them do not line up. */
function isMeant(gutter: Gutter): boolean {
  const { pairs } = gutter;
  const em = pairs[0].after.size;
  const linesUp = (edge: (pair: Gutter['pairs'][0]) => number) =>
    share(pairs.slice(1), (pair, at) =>
      isNear(edge(pair), edge(pairs[at]), 0.1 * em),
    ) >= 0.5;
  return (
    pairs.length > 1 &&
    (pairs.length > 4 ||
      widthOf(gutter) > 2 * em ||
      linesUp(({ after }) => after.left) ||
      linesUp(({ after }) => middleOf(after)) ||
      (widthOf(gutter) > em && linesUp(({ after }) => after.right)))
  );
}

/** The tallest comes first. */
export function guttersOf(rows: Row[]): Gutter[] {
  const gutters: Gutter[] = [];
  let open: Gutter[] = [];
  rows.forEach((row, index) => {
    open = open.filter(gutter => {
      const rest = narrowed(gutter, row);
      const goesOn = widthOf(rest) >= NARROWEST * row[0].size;
      return goesOn && Object.assign(gutter, rest);
    });
    withOverlapping(rows, index).reduce((before, after) => {
      const gap = { left: before.right, right: after.left };
      if (widthOf(gap) >= NARROWEST * after.size) {
        const pair = { row: index, before, after };
        const passing = open.filter(gutter => sharedWidth(gutter, gap) > 0);
        passing.forEach(gutter => gutter.pairs.push(pair));
        if (passing.length === 0) {
          const gutter = { ...gap, pairs: [pair] };
          open.push(gutter);
          gutters.push(gutter);
        }
      }
      return after.right > before.right ? after : before;
    });
  });
  const heightOf = ({ pairs }: Gutter) =>
    pairs[pairs.length - 1].row - pairs[0].row;
  return gutters
    .filter(isMeant)
    .sort((a, b) => heightOf(b) - heightOf(a) || widthOf(b) - widthOf(a));
}

export const crosses = (row: Row, gutter: Extent) =>
  widthOf(narrowed(gutter, row)) <= 0;

export function sidesOf(rows: Row[], gutter: Extent): [Line[], Line[]] {
  const phrases = rows.flat();
  const isBefore = (phrase: Line) =>
    phrase.left < gutter.left || middleOf(phrase) < middleOf(gutter);
  return [
    phrases.filter(isBefore),
    phrases.filter(phrase => !isBefore(phrase)),
  ];
}
