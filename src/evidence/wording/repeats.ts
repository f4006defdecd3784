import { stem } from '../../document/fold/stem';
import type { Claim } from '../../types/run';
import { arrangementsOf } from './arrangements';
import { is, lexiconOf, wordsOf, type Word } from './words';

type Said = Pick<Claim, 'text' | 'supported'>;

/** A claim that has all of an earlier one's words must add more than this share to be news. */
const LEAST_ADDED = 0.25;

const termOf = ({ key }: Word) => stem(key);
const isFact = (word: Word) =>
  is(word, 'figure', 'symbol', 'name') || turnsMeaning(word);
const turnsMeaning = (word: Word) => is(word, 'negation', 'condition');

function meaningful(words: Word[]): Word[] {
  return words.filter(
    word =>
      !is(word, 'article', 'spare', 'degree') &&
      !['that', 'this'].includes(word.key),
  );
}

/** The words that `longer` has besides all those of `shorter` in their order. Null if it lacks one. */
function surplus(longer: Word[], shorter: Word[]): Word[] | null {
  const terms = shorter.map(termOf);
  let matched = 0;
  const extra = longer.filter(word => {
    const isShared = termOf(word) === terms[matched];
    matched += isShared ? 1 : 0;
    return !isShared;
  });
  return matched === terms.length ? extra : null;
}

function addsNothing(words: Word[], earlier: Word[]): boolean {
  const dropped = surplus(earlier, words);
  const added = surplus(words, earlier);
  return dropped
    ? !dropped.some(turnsMeaning)
    : added !== null &&
        !added.some(isFact) &&
        added.length <= LEAST_ADDED * earlier.length;
}

/** Whether the claim adds nothing to an earlier one. Any word put in another's place makes it new. */
export function repeats(claim: Said, earlier: Said): boolean {
  if (claim.supported && !earlier.supported) {
    return false;
  }
  const lexicon = lexiconOf(`${claim.text} ${earlier.text}`);
  const [ours, theirs] = [claim, earlier].map(({ text }) =>
    arrangementsOf(wordsOf(text, lexicon)).map(meaningful),
  );
  return ours.some(words => theirs.some(other => addsNothing(words, other)));
}
