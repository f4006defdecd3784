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

/** Every offset of the token. On Hermes this is many times quicker than a pattern. */
export function offsetsOfToken(text: string, token: string): number[] {
  const offsets: number[] = [];
  let at = text.indexOf(token);
  for (; at >= 0; at = text.indexOf(token, at + token.length)) {
    offsets.push(at);
  }
  return offsets;
}

/** Up to `length` characters that end at the offset. */
export function textBefore(
  text: string,
  offset: number,
  length: number,
): string {
  return text.slice(offset > length ? offset - length : 0, offset);
}

/** Splits items into runs, each of which goes on for as long as `continues` holds. */
export function runsOf<Item>(
  items: Item[],
  continues: (item: Item, above: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, i) => {
    if (i > 0 && continues(item, items[i - 1])) {
      runs[runs.length - 1].push(item);
    } else {
      runs.push([item]);
    }
  });
  return runs;
}
