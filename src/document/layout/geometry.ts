import type { Box, Extent, Line, Placed, Row } from './types';

export const widthOf = ({ left, right }: Extent) => right - left;
export const middleOf = ({ left, right }: Extent) => (left + right) / 2;
export const byLeft = (a: Extent, b: Extent) => a.left - b.left;
export const byBaseline = (a: Placed, b: Placed) => a.baseline - b.baseline;
export const byOrder = (a: { order: number }, b: { order: number }) =>
  a.order - b.order;

export const isNear = (a: number, b: number, tolerance: number) =>
  Math.abs(a - b) <= tolerance;

export const isAligned = (a: Extent, b: Extent, tolerance: number) =>
  isNear(a.left, b.left, tolerance) ||
  isNear(a.right, b.right, tolerance) ||
  isNear(middleOf(a), middleOf(b), tolerance);

export const isSameSize = (a: number, b: number) =>
  isNear(a, b, 0.07 * Math.max(a, b));

/** Below zero it is the gap between the two. */
export const sharedWidth = (a: Extent, b: Extent) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export function most<T>(items: T[], measure: (item: T) => number): number {
  return items.reduce((max, item) => Math.max(max, measure(item)), -Infinity);
}

export function least<T>(items: T[], measure: (item: T) => number): number {
  return items.reduce((min, item) => Math.min(min, measure(item)), Infinity);
}

export function sum<T>(items: T[], measure: (item: T) => number): number {
  return items.reduce((total, item) => total + measure(item), 0);
}

export function share<T>(
  items: T[],
  test: (item: T, index: number) => boolean,
): number {
  return items.filter(test).length / Math.max(1, items.length);
}

export function quantile(values: number[], fraction: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.floor(fraction * (sorted.length - 1))];
}

export const median = (values: number[]) => quantile(values, 0.5);

export const lengthOf = (items: { text: string }[]) =>
  sum(items, item => item.text.length);

/** Cuts a list wherever `isCut` holds of an item and the group so far. */
export function cutWhere<T>(
  items: T[],
  isCut: (previous: T, item: T, group: T[], index: number) => boolean,
): T[][] {
  const groups: T[][] = [];
  let group: T[] = [];
  items.forEach((item, index) => {
    if (index === 0 || isCut(items[index - 1], item, group, index)) {
      group = [];
      groups.push(group);
    }
    group.push(item);
  });
  return groups;
}

export function groupBy<T, Key>(
  items: T[],
  keyOf: (item: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  items.forEach(item => {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

/** In ems above the baseline. */
const CAP_HEIGHT = 0.7;

export function boxOf(items: Placed[]): Box {
  return {
    left: least(items, item => item.left),
    right: most(items, item => item.right),
    top: least(items, item => item.baseline - CAP_HEIGHT * item.size),
    bottom: most(items, item => item.baseline),
  };
}

/** True also of a raised or lowered word and its line. */
export function isLevel(a: Placed, b: Placed): boolean {
  const small = Math.min(a.size, b.size);
  const large = Math.max(a.size, b.size);
  const isScript = small < 0.93 * large && small > 0.45 * large;
  const reach = isScript ? 0.6 * large : 0.4 * small;
  return isNear(a.baseline, b.baseline, reach);
}

/** From top to bottom. */
export function rowsOf(phrases: Line[]): Row[] {
  return cutWhere(
    [...phrases].sort(byBaseline),
    (_, phrase, row) => !isLevel(row[0], phrase),
  ).map(row => row.sort(byLeft));
}

export const baselineOf = (row: Row) => most(row, phrase => phrase.baseline);
export const sizeOf = (row: Row) => most(row, phrase => phrase.size);

/** The distance from each row to the next. */
export const pitchesOf = (rows: Row[]) =>
  rows.slice(1).map((row, index) => baselineOf(row) - baselineOf(rows[index]));

/** Goes by `step` from the row `from`, for as long as rows belong. */
export function lastRowThat(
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
