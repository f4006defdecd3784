/** The index of the first item that passes a test which all later ones pass too, or the length. */
export function firstWhere<Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** How many of the ascending offsets lie at or before `offset`. */
export function countUpTo(offsets: number[], offset: number): number {
  return firstWhere(offsets, other => other > offset);
}
