import { isAddition, isScope, leansBack, type Cut } from './cuts';
import type { Lexicon } from './lexicons/lexicon';
import {
  followsPause,
  hasVerb,
  isContent,
  isVerb,
  lastPhrase,
  phrasesOf,
} from './phrases';
import { has, is, keysOf, type Word } from './words';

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

/** What comes before the words that a claim starts with: a setting, a label, a finding's frame or a whole clause. */
export function canOmitOpening(
  { gap, after }: Cut,
  grammar: Lexicon['grammar'],
): boolean {
  const [next] = after;
  if (next.pause === ';' || (is(gap.at(-1), 'and') && gap.length > 1)) {
    return hasVerb(gap) && !keysOf(gap).includes('that');
  }
  const isSetting = (phrase: Word[]) =>
    phrase.length === 1
      ? is(phrase[0], 'time', 'label', 'and')
      : !is(phrase[0], 'indefinite') &&
        (isAddition(phrase) || is(phrase[0], 'time')) &&
        !isScope(phrase, grammar) &&
        !(is(phrase[0], 'scoping') && has(after, 'modal', 'negation'));
  const phrases = phrasesOf(gap);
  const last = phrases.pop() ?? [];
  const endsThere =
    next.pause === ',' ||
    (last.length === 1 &&
      (is(last[0], 'label')
        ? next.pause !== ''
        : !is(last[0], 'narrowing', 'determiner')));
  return (
    phrases.every(isSetting) &&
    (isFinding(last) || (endsThere && isSetting(last)))
  );
}

/** A sentence's last phrase is where it says whose words it gives, so that one must be a plain addition. */
export function canOmitClose({ gap }: Cut): boolean {
  const last = lastPhrase(gap);
  return isAddition(last) || has(last, 'and') || /[;:]/.test(gap[0].pause);
}

/** Whole phrases between commas. */
export function canOmitInsertion({ before, gap, after }: Cut): boolean {
  const [next] = after;
  // As in "The dam, its owner boasts, is safe".
  const mayBeClause =
    has(gap, 'auxiliary', 'modal') ||
    isVerb(gap, gap.length - 1) ||
    (gap.length > 1 &&
      !has(gap, 'preposition') &&
      (hasVerb(gap) || gap[gap.length - 1].key.endsWith('s')));
  if (is(next, 'and')) {
    const sharesFigure =
      !isAddition(gap) && has([...before, ...after], 'figure');
    return !hasVerb(gap) && !sharesFigure;
  }
  const resumes =
    is(next, 'auxiliary', 'modal') ||
    (isContent(next) && !next.key.endsWith('ing'));
  return (
    (isAddition(gap) || !(mayBeClause || is(gap[0], 'participle'))) &&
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
