/** Weighing a chunk takes time, so a long stretch offers only some of its chunks. */
const MOST_PER_STRETCH = 6;
const MOST_IN_ALL = 60;
/** An abstract or summary lies near the start, so the first stretch offers these too. */
const OPENING_CHUNKS = 8;

/**
 * Cuts items into `count` stretches, or one each when there are fewer. The opening
 * and the close say most, so their stretches are shorter: each inner one takes up to
 * half an item more than its share, which still leaves no gap longer than two shares.
 */
export function cutIntoStretches<Item>(items: Item[], count: number): Item[][] {
  const total = items.length;
  if (total <= count) {
    return items.map(item => [item]);
  }
  const width = Math.min((total - 1) / (count - 1), total / count + 0.5);
  const edge = (at: number) => Math.round(total / 2 + (at - count / 2) * width);
  return Array.from({ length: count }, (_, at) =>
    items.slice(
      at === 0 ? 0 : edge(at),
      at === count - 1 ? total : edge(at + 1),
    ),
  );
}

function spread(indexes: number[], length: number): number[] {
  if (indexes.length <= length) {
    return indexes;
  }
  const step = (indexes.length - 1) / (length - 1);
  return Array.from({ length }, (_, at) => indexes[Math.round(at * step)]);
}

/** The chunk indexes that each of `count` stretches offers. */
export function offeredByStretch(indexes: number[], count: number): number[][] {
  const share = Math.max(2, Math.floor(MOST_IN_ALL / count));
  const length = Math.min(share, MOST_PER_STRETCH);
  return cutIntoStretches(indexes, count).map((stretch, at) => {
    const opening = at === 0 ? OPENING_CHUNKS : 0;
    return [
      ...stretch.slice(0, opening),
      ...spread(stretch.slice(opening), length),
    ];
  });
}
