import { wordsOf } from '../../../document/fold/terms';
import { unpaged } from '../../../document/pages';
import { sentencesIn } from '../../../document/sentences';
import type { SourceText } from '../../../types/document';
import type { Sentence } from '../../../types/reading';
import type { Steps } from '../../sampling/steps';
import { candidatesAmong, stopWordsOf, type Candidate } from './candidates';
import { worthOf, type Worth } from './scorer/worth';
import { closenessTo, subjectsOf } from './subjects';

/** What steers the choice: the model's notes and, for "Read more", the summary so far. */
export interface Guidance {
  notes: string[];
  earlier: { lead?: string; sentences: Sentence[] };
  /** False for a sentence that must not be chosen, though it tells of the others. */
  isOpen(sentence: Sentence): boolean;
}

export interface Scored extends Worth {
  own: Candidate;
}

const NOTED = 1.2;
const NOTED_FOR_LEAD = 0.5;
/** A standfirst can be coy, but a story has few other sentences that tell of all of it. */
const STANDFIRST = 3;
/** Earlier notes are not kept, so for "Read more" their sentences count as this close. */
const NOTED_BEFORE = 0.5;

function firstSentenceOf(note: string): string {
  const whole = { start: 0, end: note.length };
  return sentencesIn(unpaged('text', note), whole).at(0)?.text ?? '';
}

/** The candidates in document order, each with its own worth and that of saying what was noted. */
export function* scoringSteps(
  source: SourceText,
  sentences: Sentence[],
  { notes, earlier }: Guidance,
): Steps<Scored[]> {
  if (sentences.length === 0) {
    return [];
  }
  const all = yield* candidatesAmong(source, sentences);
  const worths = yield* worthOf(source, all);
  const stopWords = stopWordsOf(sentences);
  const closeness = (texts: string[]) =>
    closenessTo(subjectsOf(wordsOf(texts.join('\n')), stopWords), all);
  const toNotes = closeness(notes);
  yield;
  const toMainPoint = closeness(
    earlier.lead ? [earlier.lead] : notes.map(firstSentenceOf),
  );
  const chosenBefore = new Set(earlier.sentences.map(({ start }) => start));
  return all.map((own, at) => {
    const least = chosenBefore.has(own.sentence.start) ? NOTED_BEFORE : 0;
    const noted = Math.max(least, toNotes[at]);
    return {
      own,
      asClaim: worths[at].asClaim + NOTED * noted,
      asLead:
        worths[at].asLead +
        NOTED_FOR_LEAD * (noted + toMainPoint[at]) +
        (own.section?.name === 'standfirst' ? STANDFIRST : 0),
    };
  });
}
