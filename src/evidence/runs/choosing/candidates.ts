import { stopWordsFor, wordsOf } from '../../../document/fold/terms';
import { overlaps } from '../../../document/ranges';
import type { SourceText } from '../../../types/document';
import type { Sentence } from '../../../types/reading';
import type { KeySection } from '../../sampling/sections';
import type { Steps } from '../../sampling/steps';
import { surveyOf } from '../../sampling/survey';
import { countWords } from '../../wording/countWords';
import { statementsAmong } from '../reading/sentenceList';
import { subjectsOf, type Subjects } from './subjects';

export interface Candidate extends Subjects {
  sentence: Sentence;
  /** Its text, without a speaker's name. */
  said: string;
  words: string[];
  wordCount: number;
  heading: Candidate | null;
  section: KeySection | undefined;
  /** It is in one paragraph with the candidate before it. */
  followsOn: boolean;
}

export const SENTENCES_A_TURN = 60;
const WITHIN_PARAGRAPH = /^[^\S\n]{0,20}\n?[^\S\n]{0,20}$/;
/** Further on, a heading that was not read may lie between. */
const HEADING_REACH = 1500;

export function withoutSpeaker({ text, speaker }: Sentence): string {
  const label = `${speaker}: `;
  return text.startsWith(label) ? text.slice(label.length) : text;
}

export function stopWordsOf(sentences: Sentence[]) {
  const middle = Math.floor(sentences.length / 2);
  const taste = sentences.slice(Math.max(0, middle - 4), middle + 4);
  return stopWordsFor(taste.map(({ text }) => text).join(' '));
}

/** Those of the sentences, given in document order, that a claim could rest on. */
export function* candidatesAmong(
  source: SourceText,
  sentences: Sentence[],
): Steps<Candidate[]> {
  const { sections } = surveyOf(source, 'summary');
  const stopWords = stopWordsOf(sentences);
  const statements = new Set(statementsAmong(sentences));
  const candidates: Candidate[] = [];
  let heading: Candidate | null = null;
  for (let at = 0; at < sentences.length; at++) {
    const sentence = sentences[at];
    const before = sentences[at - 1];
    const said = withoutSpeaker(sentence);
    const words = wordsOf(said);
    const { terms, pairs } = subjectsOf(words, stopWords);
    if (heading && sentence.start - heading.sentence.end > HEADING_REACH) {
      heading = null;
    }
    const candidate: Candidate = {
      terms,
      pairs,
      sentence,
      said,
      words,
      heading,
      section: sections.filter(it => overlaps(it, sentence)).at(-1),
      wordCount: countWords(said),
      followsOn:
        before?.kind === sentence.kind &&
        WITHIN_PARAGRAPH.test(source.text.slice(before.end, sentence.start)),
    };
    if (statements.has(sentence)) {
      candidates.push(candidate);
    } else {
      heading = candidate;
    }
    if (at % SENTENCES_A_TURN === 0) {
      yield;
    }
  }
  return candidates;
}
