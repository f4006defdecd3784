import { useMemo, useState } from 'react';
import { passageProblem } from '../evidence/clips/fieldRules';
import { createOccurrenceFinder } from '../evidence/clips/occurrences';
import type { SourceText } from '../types/document';

/** The places that hold a passage as it is typed, and which of them is meant. */
export function useOccurrences(
  source: SourceText,
  passage: string,
  firstChoice: number | null,
) {
  const find = useMemo(() => createOccurrenceFinder(source), [source]);
  const [chosenStart, choose] = useState(firstChoice);
  const found = useMemo(
    () => (passageProblem(passage) ? null : find(passage)),
    [find, passage],
  );
  const occurrences = found?.occurrences ?? [];
  return {
    occurrences,
    noMatch: found?.occurrences.length === 0,
    hasMore: found?.hasMore,
    chosen: occurrences.find(
      ({ start }) => start === chosenStart || occurrences.length === 1,
    ),
    choose,
  };
}
