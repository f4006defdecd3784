import type { TextRange } from '../../types/document';
import { codePointEdge } from '../../document/codePoints';

/** Best kind first. Each match ends where the next sentence or word begins. */
const BREAKS = [
  /\n\s*\n|[.!?…؟।]["'”’»)\]]*\s+(?=[^\sa-z\d])|[。！？]+[」』”’）]*/g,
  /\s+|[，、；：]/g,
];

/** Infinity when nothing matches. */
function nearestMatchEnd(
  text: string,
  pattern: RegExp,
  target: number,
): number {
  let nearest = Infinity;
  pattern.lastIndex = 0;
  while (
    pattern.lastIndex <= target &&
    pattern.test(text) &&
    Math.abs(pattern.lastIndex - target) < Math.abs(nearest - target)
  ) {
    nearest = pattern.lastIndex;
  }
  return nearest;
}

/** The sentence break nearest to `target` inside `within`, else the nearest word break. */
export function chunkEdge(
  text: string,
  target: number,
  within: TextRange,
): number {
  const nearby = text.slice(within.start, within.end);
  for (const pattern of BREAKS) {
    const nearest = nearestMatchEnd(nearby, pattern, target - within.start);
    if (nearest !== Infinity) {
      return within.start + nearest;
    }
  }
  return codePointEdge(text, target);
}
