import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { MAX_OCCURRENCES } from '../constants/limits';
import { documentWordings } from '../evidence/clips/documentWording';
import { passageProblem } from '../evidence/clips/fieldRules';
import { createOccurrenceFinder } from '../evidence/clips/occurrences';
import { placesToOffer } from '../evidence/clips/passageChoice';
import { createPause } from '../services/pacing';
import type { SourceDocument } from '../types/document';
import { useRested } from './useRested';

/** For this long the last keystroke's result stands in, so that rows and Save do not blink. */
const GRACE_MS = 150;

/** The places that read as the passage does, however they are printed. Undefined until they are known. */
function useWordings(source: SourceDocument, passage: string, wanted: boolean) {
  const { data, isPlaceholderData } = useQuery({
    queryKey: ['wordings', source.textHash, passage],
    queryFn: ({ signal }) =>
      documentWordings(source, passage, {
        signal,
        pause: createPause(),
        limit: MAX_OCCURRENCES,
      }),
    enabled: wanted,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const outdated = useRested(isPlaceholderData, GRACE_MS);
  return wanted && !outdated ? data : undefined;
}

/** The places that hold a passage as it is typed, and which of them is meant. */
export function useOccurrences(
  source: SourceDocument,
  passage: string,
  firstChoice: number | null,
) {
  const find = useMemo(() => createOccurrenceFinder(source), [source]);
  const [chosenStart, choose] = useState(firstChoice);
  const found = useMemo(
    () => (passageProblem(passage) ? null : find(passage)),
    [find, passage],
  );
  const alike = useWordings(source, passage, found !== null && !found.hasMore);
  const places = placesToOffer(found?.occurrences ?? [], alike ?? []);

  // A lone match is taken as meant only once no other place is known to read the same.
  const alone = alike && places.length === 1;
  return {
    places,
    noMatch: found?.occurrences.length === 0,
    hasMore: found?.hasMore,
    chosen: places.find(
      ({ start, ordinal }) => ordinal && (alone || start === chosenStart),
    ),
    choose,
  };
}
