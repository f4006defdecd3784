import type { TextRange } from '../../types/document';
import { codePointEdge } from '../text/codePoints';

/** Best kind first. Each match ends where the next sentence or word begins. */
const BREAKS = [
  /\n\s*\n|[.!?…؟।]["'”’»)\]]*\s+(?=[^\sa-z\d])|[。！？]+[」』”’）]*/g,
  /\s+|[，、；：]/g,
];

/** The sentence break nearest to `target` inside `within`, else the nearest word break. */
export function chunkEdge(
  text: string,
  target: number,
  within: TextRange,
): number {
  const nearby = text.slice(within.start, within.end);
  const distance = (offset: number) => Math.abs(offset - target);
  for (const pattern of BREAKS) {
    const offsets = Array.from(
      nearby.matchAll(pattern),
      match => within.start + match.index + match[0].length,
    );
    if (offsets.length > 0) {
      return offsets.reduce((a, b) => (distance(b) < distance(a) ? b : a));
    }
  }
  return codePointEdge(text, target);
}
