import type { TextRange } from '../../types/document';

/** Up to `length` of the items, evenly spaced from the first to the last. */
export function evenlySpaced(count: number, length: number): number[] {
  const step = count <= length ? 1 : (count - 1) / Math.max(1, length - 1);
  return Array.from({ length: Math.min(count, length) }, (_, at) =>
    Math.round(at * step),
  );
}

/** The stretches of a text that none of the ranges, given in order, covers. */
function gapsBetween(ranges: TextRange[], length: number): TextRange[] {
  let reached = 0;
  return [...ranges, { start: length, end: length }].map(({ start, end }) => {
    const gap = { start: reached, end: start };
    reached = Math.max(reached, end);
    return gap;
  });
}

/** What is covered of a text, and the chunks, in order, that could cover more. */
export interface Spread {
  length: number;
  covered: TextRange[];
  offered: TextRange[];
}

/** The fewest more chunks that leave no gap wider than `widest`, as far as those offered can. */
export function chunksNeeded(
  { length, covered, offered }: Spread,
  widest: number,
): number {
  const ordered = [...covered].sort((a, b) => a.start - b.start);
  let needed = 0;
  let next = 0;
  for (const gap of gapsBetween(ordered, length)) {
    let reached = gap.start;
    while (gap.end - reached > widest) {
      while (
        offered[next]?.end <= reached ||
        offered[next + 1]?.start <= reached + widest
      ) {
        next += 1;
      }
      if (next === offered.length || offered[next].start >= gap.end) {
        break;
      }
      reached = offered[next].end;
      needed += 1;
    }
  }
  return needed;
}
