import type { Lexicon } from '../lexicons/lexicon';
import {
  followsPause,
  hasVerb,
  isEvent,
  isIdle,
  isPlural,
  lastPhrase,
  without,
} from '../phrases';
import { has, is, type Word } from '../words';

/** A sentence in three parts, around the words that a claim leaves out. */
export interface Cut {
  before: Word[];
  gap: Word[];
  after: Word[];
  grammar: Lexicon['grammar'];
}

/** Idle words, and articles at the gap's edges, do not bear on its shape. */
export function cutOf(
  words: Word[],
  [from, to]: [number, number],
  grammar: Lexicon['grammar'],
): Cut {
  const liveBefore = (end: number) =>
    words.slice(0, end).filter(word => !isIdle(word)).length;
  const live = without(words, isIdle);
  let [start, end] = [liveBefore(from), liveBefore(to)];
  if (end > start && is(live[end - 1], 'article')) {
    end -= 1;
  }
  if (start > 0 && start < end && !followsPause(live[start])) {
    start += is(live[start], 'article') ? 1 : 0;
  }
  return {
    before: live.slice(0, start),
    gap: live.slice(start, end),
    after: live.slice(end),
    grammar,
  };
}

/** "In mice" and "under 12" say whom a statement holds for, while "in the valley" and "in June" only place it. */
export function isScope({ before, gap, after, grammar }: Cut): boolean {
  const [first, second] = gap;
  const clause = lastPhrase(before);
  const last = clause.at(-1);
  const followsVerb =
    last !== undefined && (after.length === 0 || hasVerb(clause));
  // A state can hold at one time or place alone: "Entry is free on Sunday".
  if (/^(?:is|are)$/.test(clause.at(-2)?.key ?? '')) {
    return is(first, 'scoping', 'threshold');
  }
  if (is(second, 'figure', 'symbol')) {
    return (
      is(first, 'threshold') &&
      (!followsVerb || isPlural(last) || is(last, 'name'))
    );
  }
  // "Under the bill," and "For its fans," open another world, and what "fell below the target" need not have fallen.
  if (
    (last ? /^(?:above|below|behind)$/ : /^(?:under|for)$/).test(first?.key)
  ) {
    return !has(gap, 'period', 'time');
  }
  const isPlaced =
    is(second, 'article', 'determiner', 'pronoun', 'time', 'period') ||
    (grammar === 'english' &&
      is(second, 'name') &&
      !second.key.endsWith('days'));
  if (isPlaced || !followsVerb) {
    return is(first, 'scoping') && !isPlaced;
  }
  const isGeneral = grammar === 'english' && !isEvent(clause);
  return is(first, 'among')
    ? isGeneral || !second?.key.endsWith('ing')
    : isGeneral && /^(?:at|with|under|during)$/.test(first.key);
}

/** Whether a phrase opens as one that only adds to its sentence. */
export function isAddition([first, second]: Word[]): boolean {
  return (
    is(first, 'preposition', 'opener', 'and', 'indefinite') ||
    (is(first, 'participle') &&
      (first.key.endsWith('ing') || is(second, 'preposition')))
  );
}

/** Whether the words belong to whatever stands before them, so that a cut would give them another owner. */
export function leansBack([next, second]: Word[]): boolean {
  const isInfinitive = next.key === 'to' && second?.roles.length === 0;
  return is(next, 'binding') || isInfinitive;
}
