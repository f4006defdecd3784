import { MAX_OCCURRENCES } from '../../constants/limits';
import type { Snippet, SourceText } from '../../types/document';
import { snippetAt } from '../text/snippet';

/** Such a passage could only match half of a character. */
const BROKEN_EDGE = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/;

/** Visits exact, non-overlapping matches from left to right, and returns how many. */
function scan(
  text: string,
  passage: string,
  limit: number,
  visit?: (start: number) => void,
): number {
  if (passage === '' || BROKEN_EDGE.test(passage)) {
    return 0;
  }
  let count = 0;
  for (let from = 0; count < limit; count++) {
    const start = text.indexOf(passage, from);
    if (start < 0) {
      break;
    }
    visit?.(start);
    from = start + passage.length;
  }
  return count;
}

export function countOccurrences(text: string, passage: string): number {
  return scan(text, passage, Infinity);
}

export function findOccurrences(
  source: SourceText,
  passage: string,
): { occurrences: Snippet[]; hasMore: boolean } {
  const found: Snippet[] = [];
  scan(source.text, passage, MAX_OCCURRENCES + 1, start =>
    found.push(snippetAt(source, { start, end: start + passage.length })),
  );
  return {
    occurrences: found.slice(0, MAX_OCCURRENCES),
    hasMore: found.length > MAX_OCCURRENCES,
  };
}
