import type { SourceText } from '../../../../types/document';
import type { Steps } from '../../../sampling/steps';
import { SENTENCES_A_TURN, type Candidate } from '../candidates';
import { formOf } from './form';
import { placesOf } from './place';
import { recurrence } from './recurrence';

/**
 * All that the scorer knows of each candidate but its words. Its weights
 * go by their order, so any change to a trait needs `npm run fit`.
 */
export function* traitsOf(
  source: SourceText,
  all: Candidate[],
): Steps<number[][]> {
  const terms = recurrence(all, 'terms');
  yield;
  const pairs = recurrence(all, 'pairs');
  const placeAt = placesOf(source, all);
  const traits: number[][] = [];
  for (let at = 0; at < all.length; at++) {
    if (at % SENTENCES_A_TURN === 0) {
      yield;
    }
    traits.push(
      Object.values(formOf(all[at])).concat(
        Object.values(placeAt(at)),
        terms[at],
        pairs[at],
      ),
    );
  }
  return traits;
}
