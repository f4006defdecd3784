import {
  stopWordsFor,
  termsOf,
  type StopWords,
} from '../../../document/fold/terms';
import type { Sentence } from '../../../types/reading';
import { countWords } from '../../wording/countWords';
import { lexiconOf } from '../../wording/language';
import type { RunState } from '../runState';
import { fitness, placeOf, type Place } from './fitness';

/** The terms of some words, and each pair of neighbouring ones. */
export interface Subjects {
  terms: string[];
  pairs: string[];
}

export interface Candidate extends Subjects {
  sentence: Sentence;
  words: number;
  place: Place;
  /** What it is worth whatever the model noted. */
  worth: number;
}

const RECURRING_TERMS = 0.7;
const RECURRING_PAIRS = 1.1;
/** With fewer terms, a sentence may hold little but a recurring name. */
const FULL_STATEMENT = 9;
const SENTENCES_A_TURN = 40;

export function subjectsOf(text: string, stopWords: StopWords): Subjects {
  const all = termsOf(text, stopWords).filter(term => !/^\w\w?$/.test(term));
  const pairs = all.slice(1).map((term, at) => `${all[at]} ${term}`);
  return { terms: [...new Set(all)], pairs: [...new Set(pairs)] };
}

/** From 0 to 1, how much of each sentence the others come back to. */
function recurrence(candidates: Candidate[], key: keyof Subjects): number[] {
  const uses = new Map<string, number>();
  candidates.forEach(candidate =>
    candidate[key].forEach(it => uses.set(it, (uses.get(it) ?? 0) + 1)),
  );
  const scores = candidates.map(
    candidate =>
      candidate[key].reduce((sum, it) => sum + Math.log(uses.get(it) ?? 1), 0) /
      (candidate.words + 8),
  );
  // The very highest are often one formula said again.
  const high = [...scores].sort((a, b) => b - a)[2] || 1;
  return scores.map(score => Math.min(1, score / high));
}

export async function weighSentences(run: RunState, sentences: Sentence[]) {
  const middle = Math.floor(sentences.length / 2);
  const taste = sentences
    .slice(Math.max(0, middle - 4), middle + 4)
    .map(({ text }) => text)
    .join(' ');
  const stopWords = stopWordsFor(taste);
  const lexicon = lexiconOf(taste);
  const candidates: Candidate[] = [];
  for (const sentence of sentences) {
    const label = `${sentence.speaker}: `;
    const said = sentence.text.slice(
      sentence.text.startsWith(label) ? label.length : 0,
    );
    const words = countWords(said);
    const place = placeOf(run, sentence);
    const worth =
      place.worth + fitness({ ...sentence, text: said }, words, lexicon);
    const subjects = subjectsOf(said, stopWords);
    if (
      candidates.push({ ...subjects, sentence, words, place, worth }) %
        SENTENCES_A_TURN ===
      0
    ) {
      await run.pause();
    }
  }
  const terms = recurrence(candidates, 'terms');
  const pairs = recurrence(candidates, 'pairs');
  candidates.forEach((candidate, at) => {
    candidate.worth +=
      (RECURRING_TERMS * terms[at] + RECURRING_PAIRS * pairs[at]) *
      Math.min(1, candidate.terms.length / FULL_STATEMENT);
  });
  return { candidates, stopWords };
}
