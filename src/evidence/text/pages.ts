import { countUpTo } from './offsets';

/** The physical page, from 1, that holds the offset. Null for a text without pages. */
export function pageAt(pageStarts: number[], offset: number): number | null {
  return countUpTo(pageStarts, offset) || null;
}
