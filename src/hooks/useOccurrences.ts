import { useMemo, useState } from 'react';
import { documentWordings } from '../evidence/clips/documentWording';
import { passageProblem } from '../evidence/clips/fieldRules';
import { createOccurrenceFinder } from '../evidence/clips/occurrences';
import { placesToOffer } from '../evidence/clips/passageChoice';
import type { SourceText } from '../types/document';
import { useRested } from './useRested';

/** In a longer text, words that are printed differently are looked for only once the typing rests. */
const SEARCHED_AT_EVERY_KEY = 100_000;
const TYPING_REST_MS = 250;

/** The places that hold a passage as it is typed, and which of them is meant. */
export function useOccurrences(
  source: SourceText,
  passage: string,
  firstChoice: number | null,
) {
  const find = useMemo(() => createOccurrenceFinder(source), [source]);
  const [chosenStart, choose] = useState(firstChoice);
  const rested = useRested(passage, TYPING_REST_MS) !== null;
  const searched = rested || source.text.length <= SEARCHED_AT_EVERY_KEY;

  const found = useMemo(
    () => (passageProblem(passage) ? null : find(passage)),
    [find, passage],
  );
  const places = useMemo(() => {
    const alike = found && searched ? documentWordings(source, passage) : [];
    return placesToOffer(found?.occurrences ?? [], alike);
  }, [found, searched, source, passage]);

  // A lone match is taken as meant only when no other place is known to read the same.
  const alone = searched && places.length === 1;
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
