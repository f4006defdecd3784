import type { Candidate } from '../candidates';

const PROSE = ['paragraph', 'listItem', 'quote'];
const WORDS = { few: 10, many: 35 };
const FULL_STOP = /[.!?。！？।؟]["”“’'»)」』\]]*$/;
/** Its last few characters are enough, and a pattern tries every place. */
const endOf = (said: string) => said.slice(-6);

export const isFinished = ({ said }: Candidate) => FULL_STOP.test(endOf(said));
export const isQuestion = ({ said }: Candidate) => /[?？؟]/.test(endOf(said));

/** What a sentence looks like, in any language and whatever it is about. */
export function formOf(candidate: Candidate) {
  const { said, words, wordCount, sentence } = candidate;
  const count = (signs: RegExp) => said.match(signs)?.length ?? 0;
  const share = (signs: RegExp) =>
    Math.min(1, (3 * count(signs)) / (said.length + 1));
  const opening = said.replace(/^["“„‘'«([]+/, '').charAt(0);
  return {
    length: Math.log(1 + wordCount),
    short: Math.max(0, 1 - wordCount / WORDS.few),
    long: Math.min(2, Math.max(0, wordCount / WORDS.many - 1)),
    listItem: +(sentence.kind === 'listItem'),
    notProse: +!PROSE.includes(sentence.kind),
    spoken: +(sentence.speaker !== null),
    finished: +isFinished(candidate),
    question: +isQuestion(candidate),
    opensInLowerCase: +(opening !== opening.toUpperCase()),
    quoted: +/["“”„«»「]/.test(said),
    dialogueTag: +/[,!?]["”»“] \w/.test(said),
    colon: +/[:：]/.test(said),
    digits: share(/\d/g),
    capitals: share(/[A-Z]/g),
    brackets: Math.min(3, count(/[([（]/g)),
    symbols: Math.min(3, count(/[=<>±/@©_{|]/g)),
    repeatedWords: (words.length - new Set(words).size) / (words.length + 1),
  };
}
