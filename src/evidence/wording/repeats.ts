import { stopWordsFor, termsOf } from '../../document/fold/terms';
import type { Claim } from '../../types/run';
import { isBorneOut } from './isBorneOut';
import { lexiconOf } from './language';
import { has, keysOf, wordsOf } from './words';

type Said = Pick<Claim, 'text' | 'supported'>;

/** A longer form of an earlier claim is news when it adds a figure, or more terms than this. */
const MOST_ADDED = 2;

function follows(claim: string, sentence: string): boolean {
  return isBorneOut(claim, [{ sentence, speaker: null }], sentence);
}

/** "Lamps cut groundings" does not follow from "Amber lamps cut bird groundings", but is no news after it. */
function isVaguer(claim: string, earlier: string): boolean {
  const lexicon = lexiconOf(earlier);
  const keys = keysOf(wordsOf(claim, lexicon));
  let shared = 0;
  const dropped = wordsOf(earlier, lexicon).filter(({ key }) => {
    const isShared = key === keys[shared];
    shared += isShared ? 1 : 0;
    return !isShared;
  });
  return (
    lexicon.grammar === 'english' &&
    shared === keys.length &&
    !has(dropped, 'negation', 'condition', 'doubt', 'narrowing', 'symbol')
  );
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
      (isVaguer(claim.text, earlier.text) ||
        follows(claim.text, earlier.text) ||
        follows(earlier.text, claim.text)))
  );
}
