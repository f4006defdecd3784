import {
  arrangementsOf,
  descriptionsStated,
  subjectMovedForward,
} from './arrangements';
import type { Lexicon } from './lexicons/lexicon';
import { withStandIns } from './standIns';
import { afterSpeaker, antecedent } from './subjects';
import { is, keysOf, wordsOf, type Word } from './words';

export interface CitedSentence {
  /** The whole sentence, as it reads. */
  sentence: string;
  speaker: string | null;
}

/** A cited sentence, ready to be compared. */
export interface Source {
  sentence: string;
  /** The passage up to it. */
  before: string;
  speaker: Word[];
  words: Word[];
  /** Each harmless order of its words. */
  forms: Word[][];
  /** The same, for a claim that opens with who said them. */
  reportedForms: Word[][];
}

const QUOTE_MARKS = /["“”]/g;
const QUOTED_FIRST_PERSON = /["“][^"”]*\b(?:[Ww]e|[Oo]ur|I)\b/;

/** "Ann said" already tells that it is only what she thinks. */
function withoutOpinion(words: Word[]): Word[] {
  const start = words.findIndex(word => !is(word, 'spare', 'and'));
  const opening = keysOf(words.slice(start, start + 3)).join(' ');
  const opinion = /^i (?:think|believe)\b(?: that$)?/.exec(opening)?.[0];
  return opinion ? words.slice(start + opinion.split(' ').length) : words;
}

function formsOf(words: Word[]): Word[][] {
  return [...arrangementsOf(words), ...descriptionsStated(words)];
}

export function sourceOf(
  { sentence, speaker: name }: CitedSentence,
  passage: string,
  lexicon: Lexicon,
): Source {
  const speaker = wordsOf(name ?? '', lexicon);
  const labelled = wordsOf(sentence, lexicon);
  const isLabelled = labelled[speaker.length]?.pause === ':';
  const words = (isLabelled && afterSpeaker(labelled, speaker)) || labelled;
  const at = passage.indexOf(sentence);
  const isPlaced = at !== -1 && at === passage.lastIndexOf(sentence);
  const before = isPlaced ? passage.slice(0, at) : '';
  const source = { sentence, before, speaker, words };
  if (lexicon.grammar !== 'english') {
    const forms = [words, ...subjectMovedForward(words)];
    return { ...source, forms, reportedForms: forms };
  }
  const paragraph = before.slice(before.lastIndexOf('\n') + 1);
  const people = {
    speaker: name === null ? null : keysOf(speaker),
    subject: antecedent(words, before),
    isQuoted:
      QUOTED_FIRST_PERSON.test(sentence) ||
      (paragraph.match(QUOTE_MARKS)?.length ?? 0) % 2 === 1,
  };
  const reported = withStandIns(words, { ...people, isReported: true });
  return {
    ...source,
    forms: formsOf(withStandIns(words, { ...people, isReported: false })),
    reportedForms: [reported, withoutOpinion(reported)].flatMap(formsOf),
  };
}
