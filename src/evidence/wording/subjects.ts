import { ENGLISH } from './lexicons/english';
import {
  isContent,
  isIdle,
  isPlural,
  isVerb,
  phrasesOf,
  without,
} from './phrases';
import { has, is, keysOf, wordsOf, type Word } from './words';

/** Only for looking back at a few sentences: a wrong break there names nobody. */
const SENTENCE_END = /(?<!\b(?:[A-Z]|Mr|Mrs|Ms|Dr|St|Prof))[.!?]["”]? +|\n+/;
const LOOK_BACK = 600;
const PERSON =
  /(?:[eo]r|ist|m[ae]n|ian|[ae]nt|ee|ary|ive|ain)$|^(?:boy|girl|child|son|wife|husband|friend|lady|king|queen|judge|nurse|clerk|guard|chief|boss|pilot|guest|uncle|aunt|cousin|someone|him|her|he|she)$/;

const isName = (word: Word) => is(word, 'name');
/** What else in the sentence before each pronoun could stand for. */
const RIVALS = new Map<string, (word: Word) => boolean>([
  ['he', word => isName(word) || PERSON.test(word.key)],
  ['she', word => isName(word) || PERSON.test(word.key)],
  ['it', word => is(word, 'article', 'determiner') || word.roles.length === 0],
  ['they', isPlural],
]);

const plainWords = (words: Word[]) => without(words, isIdle);

/** The words before a sentence's verb, where they are one plain noun phrase. */
export function subjectOf(words: Word[]): Word[] {
  const verb = words.findIndex((_, at) => isVerb(words, at));
  const subject = words.slice(0, Math.max(0, verb));
  const isPlain =
    phrasesOf(subject).length === 1 &&
    subject.every(word => isContent(word) || is(word, 'article')) &&
    !has(subject, 'negation', 'condition', 'doubt', 'hedge');
  return isPlain ? subject : [];
}

/**
 * What the pronoun that opens an English sentence stands for: the subject of the
 * sentence before, when that sentence has nothing else that it could be.
 */
export function antecedent(words: Word[], textBefore: string): string[] | null {
  const [pronoun, ...predicate] = plainWords(words);
  const isRival = RIVALS.get(pronoun?.key);
  // As in "It is clear that" and "It took a year to", which stand for nothing.
  const isEmpty =
    pronoun?.key === 'it' &&
    predicate.some(({ key }) => key === 'that' || key === 'to');
  if (!isRival || isEmpty) {
    return null;
  }
  const sentences = textBefore.slice(-LOOK_BACK).split(SENTENCE_END);
  const whole = sentences.slice(textBefore.length > LOOK_BACK ? 1 : 0);
  for (const sentence of whole.filter(Boolean).reverse()) {
    const earlier = plainWords(wordsOf(sentence, ENGLISH));
    const subject = subjectOf(earlier);
    const rest = earlier.slice(subject.length + 1);
    if (
      subject.length === 0 ||
      /["“”]/.test(sentence) ||
      rest.some(
        word => (isContent(word) || is(word, 'article')) && isRival(word),
      )
    ) {
      return null;
    }
    if (subject[0].key !== pronoun.key) {
      const name = subject.filter(word => !is(word, 'article'));
      const agrees = pronoun.key === 'it' || name.slice(-1).some(isRival);
      return agrees && !has(name, 'pronoun') ? keysOf(name) : null;
    }
  }
  return null;
}

/** What follows "Ann:", "Ann said that" or "According to Ann,". Null if the words open otherwise. */
export function afterSpeaker(words: Word[], speaker: Word[]): Word[] | null {
  const isCited = words[0]?.key === 'according to';
  let at = isCited ? 1 : 0;
  at += is(words[at], 'article') ? 1 : 0;
  const start = at;
  for (const { key } of speaker) {
    at += words[at]?.key === key && words[at].pause !== ':' ? 1 : 0;
  }
  if (at === start || at === words.length) {
    return null;
  }
  if (words[at].pause === (isCited ? ',' : ':')) {
    return words.slice(at);
  }
  return is(words[at], 'saying')
    ? words.slice(at + (/^(?:that|que)$/.test(words[at + 1]?.key) ? 2 : 1))
    : null;
}
