import type { Lexicon } from '../lexicons/lexicon';
import { followsPause, isIdle, without } from '../phrases';
import { is, type Word } from '../words';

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

/** Whether a phrase opens as one that only adds to its sentence. */
export function isAddition([first, second]: Word[]): boolean {
  return (
    is(first, 'preposition', 'opener', 'condition', 'and', 'indefinite') ||
    (is(first, 'participle') &&
      (first.key.endsWith('ing') || is(second, 'preposition')))
  );
}

/** Whether the words belong to whatever stands before them, so that a cut would give them another owner. */
export function leansBack([next, second]: Word[]): boolean {
  const isInfinitive = next.key === 'to' && second?.roles.length === 0;
  return is(next, 'binding') || isInfinitive;
}
