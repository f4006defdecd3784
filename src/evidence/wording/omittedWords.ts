import { leansBack, type Cut } from './cuts';
import { canOmitClose } from './omittedPhrases';
import {
  followsPause,
  hasVerb,
  isContent,
  isVerb,
  lastPhrase,
  phrasesOf,
} from './phrases';
import { has, is, keysOf, type Word } from './words';

/** "[The size of] the catch" falls when the catch does, and a vote of "[8 to 1]" is a vote. */
const DETAIL = /^(?:(?:size|amount|level|number|use|total) of|\d+ to \d+)$/;

function isDetail({ gap, after: [next] }: Cut): boolean {
  const words = keysOf(gap).join(' ');
  const isPerfect =
    /^ha(?:s|ve|d)$/.test(words) && next?.key.endsWith('ed') === true;
  const endsPhrase = !next || followsPause(next) || !isContent(next);
  const isDate = endsPhrase && gap.every(word => is(word, 'time'));
  return (
    isPerfect ||
    isDate ||
    (DETAIL.test(words) && (endsPhrase || !is(gap[0], 'figure')))
  );
}

/** "A [wooden] pier", but not "the [treated] mice" or "[elderly] patients". */
function isAdjective({ before, gap, after: [noun, ...rest] }: Cut): boolean {
  const opening = before.at(-1);
  const isPlain = (word: Word) =>
    word.roles.every(role => role === 'name' || role === 'participle');
  if (
    !noun ||
    !is(opening, 'article', 'determiner') ||
    gap.length > 3 ||
    ![...gap, noun].every(isPlain) ||
    gap.some(word => /[^su]s$/.test(word.key)) ||
    hasVerb([...gap, noun])
  ) {
    return false;
  }
  // After "the", an adjective can be what tells one part of a whole from another.
  const picksOut =
    gap.length > 1 ||
    /[^su]s$|^(?:mice|men|women|children|people)$/.test(noun.key) ||
    keysOf([...before, ...rest]).includes(noun.key) ||
    has(before.slice(-4), 'figure');
  return is(opening, 'indefinite') || !picksOut;
}

/** "They built a pump [that runs on wind]" is still a pump that they built. */
function isDescription(cut: Cut): boolean {
  const [first, second] = cut.gap;
  const phrase = lastPhrase(cut.before);
  const article = phrase.filter(word => is(word, 'article')).at(-1);
  return (
    cut.after.length === 0 &&
    (is(first, 'binding') ||
      (is(first, 'participle') && is(second, 'preposition', 'article'))) &&
    !is(first, 'preposition') &&
    article !== undefined &&
    is(article, 'indefinite') &&
    hasVerb(phrase.slice(0, phrase.indexOf(article) + 1)) &&
    !has(phrase, 'modal') &&
    (phrasesOf(cut.gap).length === 1 || canOmitClose(cut))
  );
}

/** One of several things joined by "and". Those that share a figure cannot be parted. */
function isConjunct({ before, gap, after }: Cut): boolean {
  const words = [...before, ...gap, ...after];
  if (is(gap[0], 'and') && after.length === 0) {
    return hasVerb(gap) || !has(lastPhrase(before), 'figure');
  }
  return (
    is(gap.at(-1), 'and') &&
    isVerb(words, before.length) &&
    isVerb(words, before.length + gap.length) &&
    !hasVerb(before) &&
    !gap.some((_, at) => at > 0 && isVerb(gap, at)) &&
    !has(gap, 'modal', 'opener') &&
    (!is(gap[0], 'auxiliary') || is(after[0], 'auxiliary', 'modal'))
  );
}

/** A phrase that opens with a preposition, or a closing clause such as "because it rained". */
function isAdjunct(cut: Cut): boolean {
  const { before, gap, after } = cut;
  const [first] = gap;
  const isShare = is(first, 'binding') && is(before.at(-1), 'figure', 'symbol');
  // A rule names whom it binds, and on what terms.
  const limitsRule = has(lastPhrase(before), 'modal')
    ? is(first, 'terms')
    : has(after, 'modal') && !hasVerb(before);
  const isContrasted =
    is(first, 'preposition') && has([...gap, ...after], 'contrast');
  if (
    gap.length < 2 ||
    !isContent(before.at(-1)) ||
    isShare ||
    limitsRule ||
    isContrasted
  ) {
    return false;
  }
  if (after.length === 0) {
    const opens =
      is(first, 'preposition') ||
      (is(first, 'opener') && !is(first, 'binding'));
    return opens && canOmitClose(cut);
  }
  const endsPhrase =
    followsPause(after[0]) ||
    !isContent(after[0]) ||
    is(after[0], 'time') ||
    isVerb([...gap, ...after], gap.length) ||
    !hasVerb(before);
  return (
    is(first, 'preposition') &&
    (first.key !== 'to' || !leansBack(gap)) &&
    phrasesOf(gap).length === 1 &&
    !has(gap, 'opener', 'and') &&
    !hasVerb(gap) &&
    isContent(gap.at(-1)) &&
    endsPhrase &&
    !leansBack(after)
  );
}

/** Words from inside a phrase. */
export function canOmitWords(cut: Cut): boolean {
  const { before, gap, after } = cut;
  const phrase = lastPhrase(before);
  const rest = after[0] && !followsPause(after[0]) ? phrasesOf(after)[0] : [];
  const verb = phrase.findIndex((_, at) => isVerb(phrase, at));
  // "No effect on the heart" does not bear out "No effect".
  const claimsMore =
    has(phrase.slice(Math.max(0, verb)), 'narrowing') ||
    has([...phrase, ...rest], 'negation');
  return (
    (!claimsMore || gap[0].key === 'during') &&
    [isDetail, isAdjective, isDescription, isConjunct, isAdjunct].some(test =>
      test(cut),
    )
  );
}
