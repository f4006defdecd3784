import {
  extentOf,
  readingOf,
  sliceReading,
  spanOf,
} from '../../../document/reading';
import { isUnspaced } from '../../../document/fold/terms';
import type { Sentence } from '../../../types/reading';
import { lexiconOf } from '../../wording/language';
import { withoutPreamble } from '../../wording/preamble';
import { is, wordsOf } from '../../wording/words';
import { withoutSpeaker, type Candidate } from './candidates';

/** What one claim is to rest on: a sentence, or neighbouring ones that read as one. */
export interface Statement extends Sentence {
  parts?: Sentence[];
}

const MOST_SENTENCES = 3;
/** "These effects" points back, but "this report" and "there is" do not. */
const NEEDS_NOTHING =
  /^(?:there|th(?:is|ese) (?:\S+ ){0,2}?(?:study|paper|report|document|guide|publication|specification|work|article|post|essay|chapter|lesson|analysis|review|trial|proposal|policy|agreement|meeting|session|talk|results|findings|data))\b/i;

function joined(sentences: Sentence[]): Statement {
  if (sentences.length === 1) {
    return sentences[0];
  }
  const spans = sentences.flatMap((sentence, at) => {
    const gap = { start: sentences[at - 1]?.end, end: sentence.start };
    const isSpaced = gap.start < gap.end && !isUnspaced(sentence.text);
    return isSpaced ? [spanOf(gap, ' '), ...sentence.spans] : sentence.spans;
  });
  return {
    ...sentences[0],
    ...extentOf(sentences),
    ...readingOf(spans),
    parts: sentences,
  };
}

/** Whether it opens with a word such as "he" or "but". */
function leansOn(before: Candidate, { said }: Candidate) {
  if (NEEDS_NOTHING.test(said)) {
    return false;
  }
  const lexicon = lexiconOf(`${before.said} ${said}`);
  const [first] = wordsOf(said.slice(0, 16).split(' ')[0], lexicon);
  return is(first, 'pronoun') || (is(first, 'and') && is(first, 'contrast'));
}

/** A sentence with those that it needs: the one that it leans on, or the rest of its standfirst. */
export function statementOf(all: Candidate[], own: Candidate): Statement {
  const inStandfirst = own.section?.name === 'standfirst';
  let first = all.indexOf(own);
  let end = first + 1;
  const hasRoom = () => end - first < MOST_SENTENCES;
  while (
    hasRoom() &&
    all[first].followsOn &&
    (inStandfirst || leansOn(all[first - 1], all[first]))
  ) {
    first -= 1;
  }
  while (hasRoom() && all[end]?.followsOn && inStandfirst) {
    end += 1;
  }
  return joined(all.slice(first, end).map(it => it.sentence));
}

/** The model quotes the first words, and would retype a speaker's name or a stumble. */
export function asSent(statement: Statement): Statement {
  const end = statement.text.length;
  const start = end - withoutPreamble(withoutSpeaker(statement)).length;
  return { ...statement, ...sliceReading(statement, { start, end }) };
}
