import { pageAt } from './pages';

/** How many of the ascending offsets lie at or before `offset`. */
export function countUpTo(offsets: number[], offset: number): number {
  return pageAt(offsets, offset) ?? 0;
}
