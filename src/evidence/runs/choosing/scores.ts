import type { StopWords } from '../../../document/fold/terms';
import { unpaged } from '../../../document/pages';
import { sentencesIn } from '../../../document/sentences';
import type { Sentence } from '../../../types/reading';
import type { Steps } from '../../sampling/steps';
import type { Candidate } from './candidates';
import { recurrence } from './recurrence';
import { closenessTo, subjectsOf } from './subjects';
import { weighed, worthOf, type Worth } from './worth';

/** What steers the choice: the model's notes and, for "Read more", the summary so far. */
export interface Guidance {
  notes: string[];
  earlier: { lead?: string; sentences: Sentence[] };
}

const NOTED = worthOf(2.6);
const NOTED_FIRST = worthOf(0, 1.2);
/** Earlier notes are not kept, so for "Read more" their sentences count as this close. */
const NOTED_BEFORE = 0.5;
const RECURRING_TERMS = worthOf(1.9, 0.3);
const RECURRING_PAIRS = worthOf(1.5, -0.7);

function firstSentenceOf(note: string): string {
  const whole = { start: 0, end: note.length };
  return sentencesIn(unpaged('text', note), whole).at(0)?.text ?? '';
}

/** Gives a candidate's whole worth: its own, and that of its subjects which are not yet `said`. */
export function* scoringSteps(
  candidates: Candidate[],
  stopWords: StopWords,
  { notes, earlier }: Guidance,
): Steps<(candidate: Candidate, said?: Set<string>) => Worth> {
  const closeness = (texts: string[]) =>
    closenessTo(subjectsOf(texts.join('\n'), stopWords), candidates);
  const toMainPoint = closeness(
    earlier.lead ? [earlier.lead] : notes.map(firstSentenceOf),
  );
  const toNotes = closeness(notes);
  const chosenBefore = new Set(earlier.sentences.map(({ start }) => start));
  yield;
  const recurringTerms = recurrence(candidates, 'terms');
  yield;
  const recurringPairs = recurrence(candidates, 'pairs');
  yield;
  return (it, said) => {
    const least = chosenBefore.has(it.sentence.start) ? NOTED_BEFORE : 0;
    return weighed([
      [it.worth, 1],
      [NOTED, Math.max(least, toNotes(it, said))],
      [NOTED_FIRST, toMainPoint(it, said)],
      [RECURRING_TERMS, recurringTerms(it, said)],
      [RECURRING_PAIRS, recurringPairs(it, said)],
    ]);
  };
}
