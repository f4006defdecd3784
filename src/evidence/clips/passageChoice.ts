import { MAX_OCCURRENCES } from '../../constants/limits';
import { contains, overlaps } from '../../document/ranges';
import { sentencesIn } from '../../document/sentences';
import type { SourceText, TextRange } from '../../types/document';
import { passageProblem } from './fieldRules';
import { findOccurrences } from './occurrences';

export interface Place extends TextRange {
  /** Among the exact matches, from 1. Null where the words are printed differently. */
  ordinal: number | null;
}

/** Exact matches and the places that differ from them only in print, in the document's order. */
export function placesToOffer(exact: TextRange[], alike: TextRange[]): Place[] {
  const others = alike
    .filter(range => !exact.some(match => overlaps(match, range)))
    .slice(0, MAX_OCCURRENCES - exact.length);
  return [
    ...exact.map(({ start, end }, i) => ({ start, end, ordinal: i + 1 })),
    ...others.map(({ start, end }) => ({ start, end, ordinal: null })),
  ].sort((a, b) => a.start - b.start);
}

const spanOf = (ranges: TextRange[]): TextRange => ({
  start: Math.min(...ranges.map(({ start }) => start)),
  end: Math.max(...ranges.map(({ end }) => end)),
});

/**
 * The passage that a sheet opens with. Words too short or too common to be
 * listed at their own place grow to their sentence, so that they can be saved.
 */
export function openingPassage(
  source: SourceText,
  pointedAt: TextRange,
): TextRange | null {
  const slice = source.text.slice(pointedAt.start, pointedAt.end);
  const words = slice.trim();
  if (words === '') {
    return null;
  }
  const start = pointedAt.start + slice.indexOf(words);
  const range = { start, end: start + words.length };
  const listed =
    !passageProblem(words) &&
    findOccurrences(source, words).occurrences.some(at => at.start === start);
  return listed ? range : spanOf([range, ...sentencesIn(source, range)]);
}

/**
 * A passage is one stretch, so a tap outside it extends it, one on either end
 * takes that sentence off, and one in its middle starts again from there.
 */
export function afterTapOn(
  sentence: TextRange,
  picked: TextRange | null,
  sentences: TextRange[],
): TextRange | null {
  if (!picked || !contains(picked, sentence)) {
    return spanOf([picked ?? sentence, sentence]);
  }
  const rest = sentences.filter(
    other => other !== sentence && contains(picked, other),
  );
  if (rest.length === 0) {
    return null;
  }
  return spanOf(contains(spanOf(rest), sentence) ? [sentence] : rest);
}
