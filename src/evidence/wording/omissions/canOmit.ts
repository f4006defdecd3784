import { cutOf, type Cut } from './cuts';
import { isScope } from './scope';
import type { Lexicon } from '../lexicons/lexicon';
import { holdsLimit } from './limits';
import {
  canOmitClauses,
  canOmitClose,
  canOmitInsertion,
  canOmitOpening,
} from './wholePhrases';
import { canOmitWords } from './innerWords';
import { followsPause } from '../phrases';
import { has, is, keysOf, type Word } from '../words';

function isStutter({ gap, after }: Cut): boolean {
  return gap.every(
    (word, at) => word.key === after[at]?.key && !is(word, 'figure'),
  );
}

/** What follows an "if" may be part of it, unless it opens a clause of another kind. */
function mayExtendCondition({ before, gap: [first] }: Cut): boolean {
  return (
    has(before, 'condition') && !(followsPause(first) && is(first, 'opener'))
  );
}

function onlyAdds(cut: Cut): boolean {
  const { before, gap, after, grammar } = cut;
  if (gap.length === 0 || isStutter(cut)) {
    return true;
  }
  if (keysOf(gap).join() === 'that') {
    return (
      is(before.at(-1), 'finding', 'saying', 'doubt', 'hedge') ||
      is(after[0], 'article', 'determiner', 'pronoun')
    );
  }
  if (mayExtendCondition(cut) || before.length + after.length === 0) {
    return false;
  }
  if (grammar === 'clauses') {
    return canOmitClauses(cut);
  }
  if (before.length === 0) {
    return canOmitOpening(cut);
  }
  if (isScope(cut)) {
    return false;
  }
  if (followsPause(gap[0]) && after.length === 0) {
    return canOmitClose(cut);
  }
  return followsPause(gap[0]) && followsPause(after[0])
    ? canOmitInsertion(cut)
    : canOmitWords(cut);
}

/**
 * Whether a sentence still holds without its words `from` to `to`. They must have
 * nothing that limits it, and must be shaped like something that only adds. So a
 * limiting word that no list has, as in "pretended to", still cannot be cut out.
 */
export function canOmit(
  words: Word[],
  [from, to]: [number, number],
  { grammar }: Lexicon,
): boolean {
  const bracketed = words.slice(from, to).filter(word => word.isBracketed);
  return (
    grammar !== 'unknown' &&
    !holdsLimit(words, [from, to], grammar) &&
    !isScope({ before: [], gap: bracketed, after: [], grammar }) &&
    onlyAdds(cutOf(words, [from, to], grammar))
  );
}
