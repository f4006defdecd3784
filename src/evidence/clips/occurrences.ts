import { MAX_OCCURRENCES } from '../../constants/limits';
import { pageAt } from '../../document/pages';
import type { PagedRange, SourceText, TextRange } from '../../types/document';

/** Such a passage could only match nothing, or half of a character. */
const UNMATCHABLE = /^$|^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/;

const ANYWHERE: TextRange = { start: 0, end: Infinity };

interface Occurrences {
  occurrences: PagedRange[];
  hasMore: boolean;
}

/** Visits exact, non-overlapping matches that begin in `starts`, from left to right, and returns how many. */
function scan(
  text: string,
  passage: string,
  starts: TextRange,
  limit: number,
  visit?: (start: number) => void,
): number {
  if (UNMATCHABLE.test(passage)) {
    return 0;
  }
  let count = 0;
  for (let from = starts.start; from < starts.end && count < limit; count++) {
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
  return scan(text, passage, ANYWHERE, Infinity);
}

export function exactRanges(
  text: string,
  passage: string,
  limit: number,
  starts = ANYWHERE,
): TextRange[] {
  const ranges: TextRange[] = [];
  scan(text, passage, starts, limit, start =>
    ranges.push({ start, end: start + passage.length }),
  );
  return ranges;
}

export function findOccurrences(
  { text, pageStarts }: SourceText,
  passage: string,
  starts = ANYWHERE,
): Occurrences {
  const found = exactRanges(text, passage, MAX_OCCURRENCES + 1, starts);
  return {
    occurrences: found
      .slice(0, MAX_OCCURRENCES)
      .map(range => ({ ...range, page: pageAt(pageStarts, range.start) })),
    hasMore: found.length > MAX_OCCURRENCES,
  };
}

/** For a passage that is being typed: as it grows, it can begin only among its earlier matches. */
export function createOccurrenceFinder(source: SourceText) {
  let earlier = { passage: '', starts: ANYWHERE };
  return (passage: string): Occurrences => {
    const hasGrown =
      passage.startsWith(earlier.passage) && !UNMATCHABLE.test(earlier.passage);
    const found = findOccurrences(
      source,
      passage,
      hasGrown ? earlier.starts : ANYWHERE,
    );
    const start = found.occurrences[0]?.start ?? 0;
    const end = found.hasMore ? Infinity : (found.occurrences.at(-1)?.end ?? 0);
    earlier = { passage, starts: { start, end } };
    return found;
  };
}
