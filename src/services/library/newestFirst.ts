/** Equal times are ordered by id, so that the order is the same at every launch. */
export function newestFirst<T extends { id: string }>(
  items: T[],
  isoTimeOf: (item: T) => string,
): T[] {
  const key = (item: T) => isoTimeOf(item) + item.id;
  return [...items].sort((a, b) => (key(a) < key(b) ? 1 : -1));
}
