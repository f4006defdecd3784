import { stopWordsFor, termsOf } from '../../document/fold/terms';
import type { Claim } from '../../types/run';
import { isBorneOut } from './isBorneOut';

type Said = Pick<Claim, 'text' | 'supported'>;

/** A longer form of an earlier claim is news when it adds a figure, or more terms than this. */
const MOST_ADDED = 2;

function follows(claim: string, sentence: string): boolean {
  return isBorneOut(claim, [{ sentence, speaker: null }], sentence);
}

/** Whether the claim adds nothing to an earlier one. Any word put in another's place makes it new. */
export function repeats(claim: Said, earlier: Said): boolean {
  if (claim.supported && !earlier.supported) {
    return false;
  }
  const stopWords = stopWordsFor(earlier.text);
  const known = new Set(termsOf(earlier.text, stopWords));
  const added = termsOf(claim.text, stopWords).filter(term => !known.has(term));
  return (
    claim.text === earlier.text ||
    (added.length <= MOST_ADDED &&
      !added.some(term => /\d/.test(term)) &&
      (follows(claim.text, earlier.text) || follows(earlier.text, claim.text)))
  );
}
