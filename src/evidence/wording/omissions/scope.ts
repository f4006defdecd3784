import {
  followsPause,
  hasVerb,
  isEvent,
  isPlain,
  isPlural,
  lastClause,
} from '../phrases';
import { has, is } from '../words';
import type { Cut } from './cuts';

/** "Under the bill," and "For its fans," open a world of their own. */
const SUPPOSING = /^(?:under|for)$/;
/** What "fell below the target" need not have fallen. */
const RANKING = /^(?:above|below|behind)$/;
/** A general truth can hang on these: "at high doses". */
const CIRCUMSTANCE = /^(?:at|with|under|during)$/;

/** "In mice" and "under 12" say whom a statement holds for, while "in the valley" and "in June" only place it. */
export function isScope({ before, gap, after, grammar }: Cut): boolean {
  const [first, second] = gap;
  if (!second || !is(first, 'preposition')) {
    return false;
  }
  const clause = lastClause(before);
  const last = before.at(-1);
  const qualifiesSubject =
    !last || (after.length > 0 && !hasVerb(clause) && !followsPause(first));
  // A state or a habit can hold at one time or place alone: "Entry is free on Sunday".
  if (
    /^(?:is|are)$/.test(clause.at(-2)?.key ?? '') ||
    /.days$/.test(second.key)
  ) {
    return is(first, 'scoping', 'threshold');
  }
  if (is(second, 'figure', 'symbol')) {
    return (
      is(first, 'threshold') &&
      (qualifiesSubject || isPlural(last) || is(last, 'name')) &&
      !(isEvent(clause) && is(gap[2], 'period'))
    );
  }
  if ((last ? RANKING : SUPPOSING).test(first.key)) {
    return !has(gap, 'period', 'time');
  }
  if (
    !is(first, 'scoping') ||
    is(second, 'article', 'determiner', 'pronoun', 'time', 'period')
  ) {
    return false;
  }
  const mayBeScope = qualifiesSubject || is(first, 'among');
  if (grammar !== 'english' || is(second, 'name')) {
    return mayBeScope && grammar !== 'english';
  }
  const end = gap.findIndex((word, at) => at > 0 && !isPlain(word));
  const noun = gap.slice(1, end === -1 ? undefined : end);
  // What happened at all still happened, unless it was to one kind of thing.
  return isEvent(hasVerb(clause) ? clause : [...clause, ...after])
    ? mayBeScope && noun.some(isPlural) && !second.key.endsWith('ing')
    : mayBeScope || CIRCUMSTANCE.test(first.key);
}
