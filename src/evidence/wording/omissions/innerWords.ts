import { leansBack, type Cut } from './cuts';
import { canOmitClose } from './wholePhrases';
import {
  followsPause,
  hasVerb,
  isContent,
  isDate,
  isEvent,
  isPlain,
  isPlural,
  isVerb,
  lastClause,
  lastPhrase,
  phrasesOf,
} from '../phrases';
import { has, is, keysOf, type Word } from '../words';

/** "[The size of] the catch" falls when the catch does, and a vote of "[8 to 1]" is a vote. */
const DETAIL =
  /^(?:(?:size|amount|level|number|use|total) of|both|\d+ to \d+)$/;

/** What raises one kind of cost need not raise costs. */
const CHANGE =
  /^(?:(?:reduc|increas|decreas|rais|lower|improv|boost|halv|doubl|worsen)ed|cut)$/;

/** In "rejected the bill [by a wide margin]", these cannot be about the bill. */
const OF_THE_VERB = /^(?:by|after|because|despite)$/;

function restOfClause(words: Word[]): Word[] {
  const end = words.findIndex(
    word => followsPause(word) || is(word, 'condition', 'opener', 'and'),
  );
  return end === -1 ? words : words.slice(0, end);
}

function isDetail({ before, gap, after: [next] }: Cut): boolean {
  const words = keysOf(gap).join(' ');
  const isPerfect =
    /^ha(?:s|ve|d)$/.test(words) && next?.key.endsWith('ed') === true;
  const isCounted =
    /^of (?:its|their|his|her)$/.test(words) &&
    /^\d+$/.test(before[before.length - 1].key) &&
    next !== undefined;
  const endsPhrase = !next || followsPause(next) || !isContent(next);

  return (
    isPerfect ||
    isCounted ||
    (endsPhrase && isDate(gap) && !is(gap[0], 'preposition')) ||
    (DETAIL.test(words) && (endsPhrase || !is(gap[0], 'figure')))
  );
}

/** "They built a [wooden] pier", but not "the [treated] mice lived" or "[elderly] patients should rest". */
function isAdjective({
  before,
  gap,
  after: [noun, ...rest],
  grammar,
}: Cut): boolean {
  const clause = lastClause(before);
  const opening = clause
    .slice(-3)
    .filter(word => !isPlain(word) || isVerb(clause, clause.indexOf(word)))
    .at(-1);

  if (
    grammar !== 'english' ||
    !noun ||
    gap.length > 3 ||
    ![...gap, noun].every(isPlain) ||
    gap.some(isPlural) ||
    hasVerb([...gap, noun])
  ) {
    return false;
  }
  if (is(opening, 'indefinite')) {
    return true;
  }
  // Elsewhere an adjective can be what tells one part of a whole from another.
  const picksOut =
    gap.length > 1 ||
    keysOf([...before, ...rest]).includes(noun.key) ||
    (has(clause.slice(-4), 'figure') && has(clause.slice(-2), 'binding'));
  const isObject =
    isEvent(clause) && !clause.some(({ key }) => CHANGE.test(key));
  return (
    !picksOut &&
    (is(opening, 'article', 'determiner')
      ? isObject || !isPlural(noun)
      : isObject &&
        !is(gap[0], 'participle') &&
        isVerb(clause, clause.length - 1))
  );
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

/** How or when it happened: "voted [narrowly] to sell", "was found [two days later]". */
function isManner(cut: Cut): boolean {
  const { before, gap, after } = cut;
  const isAdverb =
    gap[0].roles.length === 0 &&
    /^(?!un|in|im|il|ir|mis|dis|non).{4,}ly$/.test(gap[0].key);
  const isLapse =
    is(gap[0], 'figure', 'indefinite') &&
    is(gap[1], 'period') &&
    /^(?:after|before|ago|earlier)$/.test(gap[2]?.key);
  return (
    isEvent(lastClause(before)) &&
    isContent(before.at(-1)) &&
    ((isAdverb && gap.length === 1 && !isContent(after[0])) ||
      (isLapse &&
        after.length === 0 &&
        canOmitClose({ ...cut, gap: gap.slice(2) })))
  );
}

/** One of several things joined by "and". Those that share a figure cannot be parted. */
function isConjunct({ before, gap, after }: Cut): boolean {
  const words = [...before, ...gap, ...after];
  if (is(gap[0], 'and') && after.length === 0) {
    const startsAfresh =
      gap.length > 1 &&
      isPlain(gap[1]) &&
      has([...before.slice(-1), ...gap], 'figure');
    return hasVerb(gap) || startsAfresh || !has(lastPhrase(before), 'figure');
  }
  if (
    gap.every(word => is(word, 'and') || isPlain(word)) &&
    !hasVerb([...before.slice(-1), ...gap])
  ) {
    return (
      has([gap[0], gap[gap.length - 1]], 'and') &&
      hasVerb(before) &&
      !has(words, 'figure')
    );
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
  const { before, gap, after, grammar } = cut;
  const [first] = gap;
  // As in "40% [of voters]", "5 [to 10] days" and "1 [in 500]".
  const isShare =
    is(before.at(-1), 'figure', 'symbol') &&
    ((is(first, 'binding') && gap[1]?.key !== 'them') ||
      (/^(?:to|in|a|à)$/.test(first.key) &&
        is(gap[1], 'figure', 'symbol') &&
        !isDate(gap.slice(0, 2)) &&
        !(first.key === 'in' && is(gap[2], 'period'))));
  // Who "resigned [as chair]" may still be mayor, and what costs "less [to run]" may cost more.
  const saysInWhatWay =
    first.key === 'as'
      ? !hasVerb(gap)
      : first.key === 'to' &&
        /^(?:more|less)$/.test(before[before.length - 1].key);
  // A rule names whom it binds, and on what terms.
  const limitsRule = has(lastPhrase(before), 'modal')
    ? is(first, 'terms')
    : has(restOfClause(after), 'modal') && !hasVerb(before);
  const isContrasted =
    is(first, 'preposition') && has([...gap, ...after], 'contrast');
  if (
    gap.length < 2 ||
    !(
      isContent(before.at(-1)) ||
      (grammar !== 'english' && after.length > 0)
    ) ||
    isShare ||
    saysInWhatWay ||
    limitsRule ||
    isContrasted
  ) {
    return false;
  }
  if (after.length === 0) {
    const opens =
      is(first, 'preposition', 'condition') ||
      (is(first, 'opener') && !is(first, 'binding'));
    return opens && canOmitClose(cut);
  }
  // "Rose [to a record] 73%" would be another rise.
  const endsPhrase =
    !is(after[0], 'figure', 'symbol') ||
    is(gap.at(-1), 'name', 'time', 'period');
  return (
    is(first, 'preposition') &&
    (first.key !== 'to' || !leansBack(gap)) &&
    !gap.some(followsPause) &&
    // In "to 5% [from 3%] in 2019", the year may be that of either figure.
    !(has(gap, 'figure') && is(after[0], 'scoping')) &&
    !has(gap, 'opener', 'and') &&
    !hasVerb(gap) &&
    isContent(gap.at(-1)) &&
    endsPhrase &&
    (isDate(gap) ? !is(after[0], 'binding') : !leansBack(after))
  );
}

/** Words from inside a phrase. */
export function canOmitWords(cut: Cut): boolean {
  const { before, gap, after } = cut;
  const phrase = lastPhrase(before);

  const verb = phrase.findIndex((_, at) => isVerb(phrase, at));
  // "No effect on the heart" does not bear out "No effect".
  const claimsMore =
    phrase.some(
      (word, at) =>
        at >= verb &&
        is(word, 'narrowing') &&
        !is(phrase[at - 1], 'indefinite') &&
        !is(phrase[at + 1], 'time') &&
        !(at === verb && isEvent(phrase) && OF_THE_VERB.test(gap[0].key)),
    ) || has([...phrase, ...restOfClause(after)], 'negation');
  return (
    (!claimsMore || gap[0].key === 'during') &&
    [
      isDetail,
      isAdjective,
      isDescription,
      isManner,
      isConjunct,
      isAdjunct,
    ].some(test => test(cut))
  );
}
