import type { TextRange } from '../types/document';
import { codePointEdge } from './codePoints';

export function overlaps(a: TextRange, b: TextRange): boolean {
  return a.start < b.end && b.start < a.end;
}

export function contains(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** In order, with ranges that touch or overlap as one. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

/** The range with up to `margin` more of the text on each side. */
export function widen(
  text: string,
  { start, end }: TextRange,
  margin: number,
): TextRange {
  return {
    start: codePointEdge(text, Math.max(0, start - margin)),
    end: codePointEdge(text, Math.min(text.length, end + margin)),
  };
}
