import { useDeferredValue, useMemo, useState } from 'react';
import { passageProblem } from '../evidence/clips/fieldRules';
import { findOccurrences } from '../evidence/clips/occurrences';
import type { SourceText } from '../types/document';

/** The places that hold a passage as it is typed, and which of them is meant. */
export function useOccurrences(
  source: SourceText,
  typed: string,
  firstChoice: number | null,
) {
  const passage = useDeferredValue(typed);
  const [chosenStart, choose] = useState(firstChoice);
  const found = useMemo(
    () => (passageProblem(passage) ? null : findOccurrences(source, passage)),
    [source, passage],
  );
  const occurrences = found?.occurrences ?? [];
  return {
    passage,
    occurrences,
    noMatch: found?.occurrences.length === 0,
    hasMore: found?.hasMore,
    chosen: occurrences.find(
      ({ start }) => start === chosenStart || occurrences.length === 1,
    ),
    choose,
  };
}
