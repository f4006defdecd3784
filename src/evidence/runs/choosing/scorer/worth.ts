import type { SourceText } from '../../../../types/document';
import type { Steps } from '../../../sampling/steps';
import { SENTENCES_A_TURN, type Candidate } from '../candidates';
import { traitsOf } from '../traits/traits';
import layers from './layers.json';
import { isInVocabulary, wordTraits } from './vocabulary';

/** Logarithms of odds. Only their differences within one document mean anything. */
export interface Worth {
  asClaim: number;
  asLead: number;
}

/** `start` plus each row times its input. */
function weighed(start: number[], rows: number[][], inputs: number[]) {
  const sums = start.slice();
  inputs.forEach((input, at) => {
    if (input === 0) {
      return;
    }
    const row = rows[at];
    for (let column = 0, { length } = row; column < length; column++) {
      sums[column] += input * row[column];
    }
  });
  return sums;
}

/** Scores candidates with a small fitted network, which docs/scorer.md describes. */
export function* worthOf(source: SourceText, all: Candidate[]): Steps<Worth[]> {
  const inputs = yield* traitsOf(source, all);
  const readsWords = isInVocabulary(all);
  for (let at = 0; at < all.length; at++) {
    const { words, heading } = all[at];
    inputs[at] = inputs[at].concat(
      readsWords ? wordTraits(words, heading?.words) : wordTraits([]),
    );
    if (at % SENTENCES_A_TURN === 0) {
      yield;
    }
  }
  // The mean sentence tells what kind of document this is.
  const mean = weighed(
    inputs[0].map(() => 0),
    inputs,
    all.map(() => 1 / all.length),
  );
  const setting = weighed(layers.bias, layers.document, mean);
  const worths: Worth[] = [];
  for (let at = 0; at < all.length; at++) {
    const hidden = weighed(setting, layers.sentence, inputs[at]);
    const active = hidden.map(sum => (sum > 0 ? sum : 0));
    const scores = weighed([0, 0], layers.scores, active);
    worths.push({ asClaim: scores[0], asLead: scores[1] });
    if (at % SENTENCES_A_TURN === 0) {
      yield;
    }
  }
  return worths;
}
