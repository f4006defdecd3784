import { isAddition, leansBack, type Cut } from './cuts';
import { isScope } from './scope';
import {
  countVerbs,
  followsPause,
  hasVerb,
  isDate,
  isContent,
  isPlain,
  isVerb,
  lastPhrase,
  phrasesOf,
} from '../phrases';
import { has, is, keysOf, type Word } from '../words';

/** "The trial found that", but not "The trial aims to show that". */
function isFinding(phrase: Word[]): boolean {
  const frame = phrase.at(-1)?.key === 'that' ? phrase.slice(0, -1) : [];
  return (
    is(frame.at(-1), 'finding') &&
    !is(frame.at(-2), 'preposition') &&
    !has(frame, 'modal') &&
    !keysOf(frame).includes('that')
  );
}

const POINTER = /^(?:both|either|these|those|such|former|latter)$/;

/** Whether the rest of a sentence needs a phrase to say what "both" or "he" is. */
function isPointedAt(phrase: Word[], rest: Word[]): boolean {
  return (
    !isDate(phrase) &&
    ((phrase.some(isPlain) && rest.some(({ key }) => POINTER.test(key))) ||
      (is(rest[0], 'pronoun') && hasVerb(phrase)))
  );
}

/** What comes before the words that a claim starts with: a setting, a label, a finding's frame or a whole clause. */
export function canOmitOpening({ gap, after, grammar }: Cut): boolean {
  const [next] = after;
  const joint = gap[gap.length - 1];
  if (next.pause === ';' || (is(joint, 'and', 'contrast') && gap.length > 1)) {
    // After "dreamt the bank was robbed and", the dream may go on.
    const mayBeInner =
      is(joint, 'and') &&
      !is(joint, 'contrast') &&
      (countVerbs(gap) > 1 ||
        (!followsPause(joint) && has(gap.slice(0, -1), 'opener')));
    return hasVerb(gap) && !keysOf(gap).includes('that') && !mayBeInner;
  }
  // The scope can lie deep, as in "In a trial of two diets for older men,".
  const setsScope = (phrase: Word[]) =>
    phrase.some(
      (word, at) =>
        (at === 0 ||
          (is(word, 'among') && phrase[at + 1]?.roles.length === 0)) &&
        isScope({ before: [], gap: phrase.slice(at), after, grammar }),
    );
  const isSetting = (phrase: Word[]) =>
    phrase.length === 1
      ? is(phrase[0], 'time', 'label', 'and')
      : !is(phrase[0], 'indefinite') &&
        (isAddition(phrase) ||
          (has(phrase, 'time', 'period') && !hasVerb(phrase))) &&
        !setsScope(phrase) &&
        !isPointedAt(phrase, after) &&
        !(is(phrase[0], 'scoping') && has(after, 'modal', 'negation'));
  const phrases = phrasesOf(gap);
  const last = phrases.pop() ?? [];
  const startsSubject =
    is(next, 'article', 'pronoun') && isContent(joint) && !hasVerb(last);
  const endsThere =
    next.pause === ',' ||
    (is(last[0], 'preposition') && (isDate(last) || startsSubject)) ||
    (last.length === 1 &&
      (is(last[0], 'label')
        ? next.pause !== ''
        : !is(last[0], 'narrowing', 'determiner')));
  return (
    phrases.every(isSetting) &&
    (isFinding(last) || (endsThere && isSetting(last)))
  );
}

/** As "its owner boasts" is, which would make the rest of its sentence hearsay. Only English shows its verbs well enough to rule that out. */
function mayBeClause(words: Word[], grammar: Cut['grammar']): boolean {
  const last = words.length - 1;
  return (
    grammar !== 'english' ||
    has(words, 'auxiliary', 'modal', 'saying') ||
    isVerb(words, last) ||
    (isContent(words[0]) &&
      !is(words[0], 'time', 'figure') &&
      (is(words[0], 'participle') || is(words[1], 'article'))) ||
    (last > 0 &&
      !has(words, 'preposition') &&
      (hasVerb(words) || words[last].key.endsWith('s')))
  );
}

/** A sentence's last phrase is where it says whose words it gives, so that one must be a plain addition. */
export function canOmitClose({ gap, grammar }: Cut): boolean {
  const last = lastPhrase(gap);
  return (
    isAddition(last) ||
    has(last, 'and') ||
    /[;:]/.test(gap[0].pause) ||
    !mayBeClause(last, grammar)
  );
}

/** Whole phrases between commas. */
export function canOmitInsertion({
  before,
  gap,
  after,
  grammar,
}: Cut): boolean {
  const [next] = after;
  if (is(next, 'and')) {
    const sharesFigure =
      !isAddition(gap) && has([...before, ...after], 'figure');
    return !hasVerb(gap) && !sharesFigure;
  }
  const resumes =
    is(next, 'auxiliary', 'modal') ||
    (isContent(next) && !next.key.endsWith('ing'));
  return (
    (isAddition(gap) || !mayBeClause(gap, grammar)) &&
    !leansBack(after) &&
    (resumes || (is(gap[0], 'preposition') && !hasVerb(gap)))
  );
}

/** With no spaces to show its words, a sentence loses only a clause that dates it, or its closing clauses. */
export function canOmitClauses({ before, gap, after }: Cut): boolean {
  const opens = before.length === 0 || followsPause(gap[0]);
  return after.length === 0
    ? opens
    : opens &&
        after[0].pause === ',' &&
        !has(after, 'condition') &&
        phrasesOf(gap).every(phrase => has(phrase, 'time'));
}
