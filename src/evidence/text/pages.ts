/** The physical page, from 1, that holds the offset. Null for a text without pages. */
export function pageAt(pageStarts: number[], offset: number): number | null {
  let low = 0;
  let high = pageStarts.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (pageStarts[middle] <= offset) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low === 0 ? null : low;
}
