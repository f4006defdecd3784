import type { Lexicon } from '../lexicons/lexicon';
import {
  followsPause,
  isEvent,
  isVerb,
  lastClause,
  lastPhrase,
} from '../phrases';
import { has, is, keysOf, type Word } from '../words';

/** ", but not in winter" and ", which is unlikely" take back what came before. */
function speaksOfRest(omitted: Word[]): boolean {
  return omitted.some(
    word =>
      is(word, 'contrast') ||
      (/^(?:which|this|that)$/.test(word.key) && followsPause(word)),
  );
}

/** The omitted words whose hedges and negations bear on what is kept, and not just on a clause of their own. */
function withinReach(words: Word[], from: number, to: number): Word[] {
  const omitted = words.slice(from, to);
  if (from === 0) {
    const isConceded =
      is(omitted.at(-1), 'contrast') ||
      (is(omitted[0], 'contrast') && is(omitted[0], 'opener'));
    const comma = omitted.findIndex(followsPause);
    return !isConceded ? omitted : comma > 0 ? omitted.slice(comma) : [];
  }
  const ownClause = omitted.findIndex(
    (word, at) =>
      !word.isBracketed &&
      (is(word, 'opener') ||
        isVerb(omitted, at) ||
        (followsPause(word) &&
          (word.key === 'with' || is(word, 'participle', 'article')))),
  );
  return ownClause === -1 || (to === words.length && speaksOfRest(omitted))
    ? omitted
    : omitted.slice(0, ownClause);
}

/** In "It flooded when a main burst", "when" sets no condition. */
function onlyDates(words: Word[], at: number): boolean {
  return (
    words[at].key === 'when' &&
    is(words[at + 1], 'article', 'pronoun', 'name') &&
    isEvent(lastClause(words.slice(0, at))) &&
    isEvent(words.slice(at)) &&
    !has(words, 'modal') &&
    !keysOf(words).includes('will')
  );
}

/** Whether the words `from` to `to` hold something that limits the rest of their sentence. */
export function holdsLimit(
  words: Word[],
  [from, to]: [number, number],
  grammar: Lexicon['grammar'],
): boolean {
  const omitted = words.slice(from, to);
  const near = grammar === 'english' ? withinReach(words, from, to) : omitted;
  const cutsBracket =
    (words[from].isBracketed && words[from - 1]?.isBracketed) ||
    (words[to - 1].isBracketed && words[to]?.isBracketed);
  // "Did not rise significantly" is not "did not rise".
  const hardensNegation =
    has(near, 'degree') &&
    has(lastPhrase(words.slice(0, from + 1)), 'negation');
  const qualifies =
    from > 0 &&
    has(omitted, 'contrast') &&
    (has(omitted, 'modal') ||
      omitted.some(({ key }) => key.endsWith('though')));
  return (
    qualifies ||
    has(omitted, 'doubt') ||
    omitted.some(
      (word, at) => is(word, 'condition') && !onlyDates(words, from + at),
    ) ||
    has(near, 'negation', 'hedge') ||
    cutsBracket ||
    hardensNegation
  );
}
