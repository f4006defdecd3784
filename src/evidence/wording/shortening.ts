import type { Lexicon } from './lexicons/lexicon';
import { canOmit } from './omissions/canOmit';
import { is, type Word } from './words';

/** Whether a claim may have this word where its sentence goes on with `next`. */
function canAdd(claim: Word[], at: number, next?: Word): boolean {
  const word = claim[at];
  if (word.key === 'that') {
    return is(claim[at - 1], 'finding', 'saying', 'doubt', 'hedge');
  }
  // "A cause" is not "the cause".
  const makesUnique = at > 0 && word.key === 'the' && is(next, 'indefinite');
  return (is(word, 'article') && !makesUnique) || word.key === 'also';
}

/** How many words of the claim, from `at`, can stand for one word of the sentence. */
function matchLengths(claim: Word[], at: number, word: Word): number[] {
  // Brackets make an accountant's figure negative, and a comma makes "staff who are late" all staff.
  if (
    (is(word, 'figure') && word.isBracketed !== claim[at].isBracketed) ||
    (word.key === 'who' && word.pause !== claim[at].pause)
  ) {
    return [];
  }
  return [[word.key], ...word.standIns]
    .filter(keys => keys.every((key, step) => claim[at + step]?.key === key))
    .map(keys => keys.length);
}

/** Whether the claim is the sentence's own words, in order, less some that can be spared. */
export type ShorteningTest = (claim: Word[], sentence: Word[]) => boolean;

/** A sentence that repeats one word has countless cuts. Past this many, the answer is no. */
const MOST_CUTS = 400;

export function createShorteningTest(lexicon: Lexicon): ShorteningTest {
  let cuts = 0;
  return (claim, sentence) => {
    const tried = new Set<number>();

    function canSkip(from: number, to: number): boolean {
      cuts += from < to ? 1 : 0;
      return (
        from === to ||
        (cuts <= MOST_CUTS && canOmit(sentence, [from, to], lexicon))
      );
    }

    function fits(at: number, from: number): boolean {
      if (at === claim.length) {
        return from > 0 && canSkip(from, sentence.length);
      }
      const state = at * (sentence.length + 1) + from;
      if (tried.has(state) || cuts > MOST_CUTS) {
        return false;
      }
      tried.add(state);
      for (let to = from; to < sentence.length; to += 1) {
        const lengths = matchLengths(claim, at, sentence[to]);
        if (
          lengths.length > 0 &&
          canSkip(from, to) &&
          lengths.some(length => fits(at + length, to + 1))
        ) {
          return true;
        }
      }
      return canAdd(claim, at, sentence[from]) && fits(at + 1, from);
    }

    const known = new Set(
      sentence.flatMap(word => [word.key, ...word.standIns.flat()]),
    );
    return (
      claim.every((word, at) => known.has(word.key) || canAdd(claim, at)) &&
      fits(0, 0)
    );
  };
}
