import { firstWhere } from '../../document/offsets';
import { overlaps } from '../../document/ranges';
import type { TextRange } from '../../types/document';

/** Up to `length` of the indexes below `count`, evenly spaced from the first to the last. */
export function evenlySpaced(count: number, length: number): number[] {
  const step = count <= length ? 1 : (count - 1) / Math.max(1, length - 1);
  return Array.from({ length: Math.min(count, length) }, (_, at) =>
    Math.round(at * step),
  );
}

/** What is left of the gaps once a range is covered. */
export function gapsAfter(gaps: TextRange[], range: TextRange): TextRange[] {
  return gaps.flatMap(gap =>
    overlaps(gap, range)
      ? [
          { start: gap.start, end: range.start },
          { start: range.end, end: gap.end },
        ].filter(({ start, end }) => start < end)
      : gap,
  );
}

/** The fewest of the offered chunks that leave no gap wider than `widest`, as far as they can. */
function chunksNeeded(
  gaps: TextRange[],
  offered: TextRange[],
  widest: number,
): number {
  let needed = 0;
  for (const gap of gaps) {
    for (let reached = gap.start; gap.end - reached > widest; needed += 1) {
      const first = firstWhere(offered, ({ end }) => end > reached);
      const tooFar = firstWhere(
        offered,
        ({ start }) => start > reached + widest,
      );
      const next = offered[Math.max(first, tooFar - 1)];
      if (!next || next.start >= gap.end) {
        break;
      }
      reached = next.end;
    }
  }
  return needed;
}

export interface Spread {
  /** A test of whether taking a chunk now leaves enough turns to cover the rest evenly. */
  allowed(): (chunk: TextRange) => boolean;
  take(chunk: TextRange): void;
}

/** Keeps `turns` choices among the offered chunks, given in order, spread over the unread gaps. If that needs wider gaps than asked, it allows them. */
export function createSpread(
  unread: TextRange[],
  offered: TextRange[],
  { turns, widestGap }: { turns: number; widestGap: number },
): Spread {
  let gaps = unread;
  let left = turns;
  let widest = Math.max(1, widestGap);
  const needed = (some: TextRange[]) => chunksNeeded(some, offered, widest);
  while (needed(gaps) > left) {
    widest *= 1.05;
  }
  return {
    allowed() {
      const spare = left - needed(gaps);
      return chunk => {
        if (spare > 0) {
          return true;
        }
        const touched = gaps.filter(gap => overlaps(gap, chunk));
        return needed(gapsAfter(touched, chunk)) < needed(touched);
      };
    },
    take(chunk) {
      gaps = gapsAfter(gaps, chunk);
      left -= 1;
    },
  };
}
