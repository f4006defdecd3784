import {
  stopWordsFor,
  termsOf,
  type StopWords,
} from '../../../document/fold/terms';
import type { Sentence } from '../../../types/reading';
import { countWords } from '../../wording/countWords';
import { lexiconOf } from '../../wording/language';
import type { RunState } from '../runState';
import { fitness, highestFitness, placeOf, type Place } from './fitness';

/** The terms of some words, and each pair of neighbouring ones. */
export interface Subjects {
  terms: string[];
  pairs: string[];
}

interface Statement extends Subjects {
  sentence: Sentence;
  /** The sentence without its speaker's name. */
  said: string;
  words: number;
  place: Place;
}

export interface Candidate extends Statement {
  /** What it is worth whatever the model noted. The first call is slow. */
  worth(): number;
  highestWorth: number;
}

const RECURRING_TERMS = 0.7;
const RECURRING_PAIRS = 1.1;
/** With fewer terms, a sentence may hold little but a recurring name. */
const FULL_STATEMENT = 9;
export const SENTENCES_A_TURN = 100;

export function subjectsOf(text: string, stopWords: StopWords): Subjects {
  const all = termsOf(text, stopWords).filter(
    term => term.length > 2 || term > 'zz' || !/^\w+$/.test(term),
  );
  const pairs = all.slice(1).map((term, at) => all[at] + ' ' + term);
  return { terms: [...new Set(all)], pairs: [...new Set(pairs)] };
}

/** From 0 to 1, how much of each sentence the others come back to. */
function recurrence(statements: Statement[], key: keyof Subjects): number[] {
  const uses = new Map<string, number>();
  statements.forEach(statement =>
    statement[key].forEach(it => uses.set(it, (uses.get(it) ?? 0) + 1)),
  );
  const scores = statements.map(
    statement =>
      statement[key].reduce((sum, it) => sum + Math.log(uses.get(it) ?? 1), 0) /
      (statement.words + 8),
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
  const statements: Statement[] = [];
  for (const sentence of sentences) {
    const label = `${sentence.speaker}: `;
    const said = sentence.text.slice(
      sentence.text.startsWith(label) ? label.length : 0,
    );
    const words = countWords(said);
    const place = placeOf(run, sentence);
    const { terms, pairs } = subjectsOf(said, stopWords);
    statements.push({ terms, pairs, sentence, said, words, place });
    if (statements.length % SENTENCES_A_TURN === 0) {
      await run.pause();
    }
  }
  const terms = recurrence(statements, 'terms');
  await run.pause();
  const pairs = recurrence(statements, 'pairs');
  await run.pause();
  const candidates = statements.map((statement, at): Candidate => {
    const { sentence, said, words, place } = statement;
    const recurring =
      (RECURRING_TERMS * terms[at] + RECURRING_PAIRS * pairs[at]) *
      Math.min(1, statement.terms.length / FULL_STATEMENT);
    let fit: number | undefined;
    return Object.assign(statement, {
      highestWorth: place.worth + highestFitness(sentence, words) + recurring,
      worth() {
        fit ??= fitness({ ...sentence, text: said }, words, lexicon);
        return place.worth + fit + recurring;
      },
    });
  });
  return { candidates, stopWords };
}
