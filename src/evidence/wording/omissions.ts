import type { Lexicon } from './lexicons/lexicon';
import {
  followsPause,
  hasVerb,
  isContent,
  isVerb,
  phrasesOf,
  without,
} from './phrases';
import { has, is, keysOf, type Word } from './words';

/** A sentence cut in three around the words that a claim leaves out. */
interface Cut {
  before: Word[];
  gap: Word[];
  after: Word[];
}

/** "The size of the catch" falls when the catch does. */
const MEASURE = /^(?:size|amount|level|number|use|total) of$/;

const isLimit = (word: Word) => is(word, 'negation', 'condition', 'limit');
const isIdle = (word: Word) => word.isBracketed || is(word, 'spare', 'degree');
const lastPhrase = (words: Word[]) => phrasesOf(words).at(-1) ?? [];

/** "In mice" and "under 12" say whom a statement holds for. "In the valley" and "in June" only place it. */
function isScope(
  [first, second]: Word[],
  grammar: Lexicon['grammar'],
): boolean {
  if (is(second, 'figure', 'symbol')) {
    return is(first, 'threshold');
  }
  const isPlaced =
    is(second, 'article', 'determiner', 'pronoun') ||
    (grammar === 'english' && is(second, 'name'));
  return is(first, 'scoping') && !isPlaced;
}

/** Whether a phrase opens as one that only adds to its sentence. */
function isAddition([first, second]: Word[]): boolean {
  return (
    is(first, 'preposition', 'opener', 'and', 'indefinite') ||
    (is(first, 'participle') &&
      (first.key.endsWith('ing') || is(second, 'preposition')))
  );
}

/** Whether the words that follow would attach themselves to the wrong thing. */
function leansBack([next, second]: Word[]): boolean {
  const isInfinitive = next.key === 'to' && second?.roles.length === 0;
  return is(next, 'binding') || isInfinitive;
}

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

function canOmitOpening(
  { gap, after }: Cut,
  grammar: Lexicon['grammar'],
): boolean {
  const phrases = phrasesOf(gap);
  const last = phrases[phrases.length - 1];
  if (after[0].pause === ';' || (is(last.at(-1), 'and') && gap.length > 1)) {
    return hasVerb(gap) && !keysOf(gap).includes('that');
  }
  const isSetting = (phrase: Word[]) =>
    phrase.length === 1
      ? is(phrase[0], 'time', 'label', 'and')
      : !is(phrase[0], 'indefinite') &&
        (isAddition(phrase) || is(phrase[0], 'time')) &&
        !isScope(phrase, grammar) &&
        !(is(phrase[0], 'scoping') && has(after, 'modal', 'negation'));
  const endsPhrase =
    (last.length === 1 && is(last[0], 'time', 'and')) ||
    after[0].pause === (is(last[0], 'label') ? after[0].pause || ':' : ',');
  return (
    phrases.slice(0, -1).every(isSetting) &&
    (isFinding(last) ||
      (endsPhrase &&
        isSetting(last) &&
        (followsPause(after[0]) || !is(last[0], 'narrowing', 'determiner'))))
  );
}

/** Whole phrases between commas, or from a comma to the end. */
function canOmitPhrases({ gap, after }: Cut): boolean {
  const last = lastPhrase(gap);
  if (after.length === 0) {
    // What is left is where a sentence says whose words it gives.
    return isAddition(last) || has(last, 'and') || gap[0].pause !== ',';
  }
  const resumes =
    is(after[0], 'auxiliary', 'modal', 'and') ||
    (isContent(after[0]) && !after[0].key.endsWith('ing'));
  const isPlain = is(gap[0], 'preposition') && !hasVerb(gap);
  return (
    (isAddition(gap) || !hasVerb(gap)) &&
    !(is(after[0], 'and') && hasVerb(gap)) &&
    !leansBack(after) &&
    (resumes || isPlain)
  );
}

/** "The [entire] waterfront", but not "the [treated] mice" or "[elderly] patients". */
function isAdjective({ before, gap, after }: Cut): boolean {
  const [noun] = after;
  const article = before.at(-1);
  const isNamedTwice = keysOf([...before, ...after.slice(1)]).includes(
    noun?.key,
  );
  return (
    is(article, 'article') &&
    gap.length <= 2 &&
    gap.every(word => word.roles.length === 0 && !word.key.endsWith('s')) &&
    noun?.roles.length === 0 &&
    !isNamedTwice &&
    (is(article, 'indefinite') || (gap.length === 1 && !noun.key.endsWith('s')))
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
    !hasVerb(gap) &&
    !has(gap, 'modal', 'opener') &&
    (!is(gap[0], 'auxiliary') || is(after[0], 'auxiliary', 'modal'))
  );
}

/** A phrase that opens with a preposition, or a closing clause such as "because it rained". */
function isAdjunct({ before, gap, after }: Cut): boolean {
  const [first] = gap;
  const clause = [...lastPhrase(before), ...(phrasesOf(after)[0] ?? [])];
  const isShare = is(first, 'binding') && is(before.at(-1), 'figure', 'symbol');
  if (
    gap.length < 2 ||
    isShare ||
    !isContent(before.at(-1)) ||
    (has(clause, 'modal') && is(first, 'scoping', 'opener')) ||
    (is(first, 'preposition') && has([...gap.slice(1), ...after], 'contrast'))
  ) {
    return false;
  }
  if (after.length === 0) {
    const isRestrictive = is(first, 'binding') && !is(first, 'preposition');
    return (
      is(first, 'preposition', 'opener') &&
      !isRestrictive &&
      canOmitPhrases({ before, gap, after })
    );
  }
  const words = [...before, ...gap, ...after];
  const endsPhrase =
    followsPause(after[0]) ||
    !isContent(after[0]) ||
    isVerb(words, before.length + gap.length) ||
    !hasVerb(before);
  return (
    is(first, 'preposition') &&
    (first.key !== 'to' || gap[1].roles.length > 0) &&
    phrasesOf(gap).length === 1 &&
    !has(gap, 'opener', 'and') &&
    !hasVerb(gap) &&
    isContent(gap.at(-1)) &&
    endsPhrase &&
    !leansBack(after)
  );
}

/** Words from inside a phrase. */
function canOmitWords(cut: Cut): boolean {
  const { before, gap, after } = cut;
  const phrase = lastPhrase(before);
  const rest = after[0] && !followsPause(after[0]) ? phrasesOf(after)[0] : [];
  // "No effect in children" does not bear out "No effect".
  const claimsMore =
    has(phrase, 'narrowing') || has([...phrase, ...rest], 'negation');
  if (claimsMore && gap[0].key !== 'during') {
    return false;
  }
  return (
    MEASURE.test(keysOf(gap).join(' ')) ||
    isAdjective(cut) ||
    isConjunct(cut) ||
    isAdjunct(cut)
  );
}

/** With no spaces to show its words, a sentence loses only an opening that dates it, or its closing clauses. */
function canOmitClauses({ before, gap, after }: Cut): boolean {
  const opens = before.length === 0 || followsPause(gap[0]);
  return after.length === 0
    ? opens
    : opens &&
        after[0].pause === ',' &&
        !has(after, 'condition') &&
        phrasesOf(gap).every(phrase => has(phrase, 'time'));
}

function isStutter({ gap, after }: Cut): boolean {
  return gap.every(
    (word, at) => word.key === after[at]?.key && !is(word, 'figure'),
  );
}

/** Takes out what does not bear on the shape of the cut. */
function tidyCut(words: Word[], from: number, to: number): Cut {
  const count = (end: number) =>
    words.slice(0, end).filter(word => !isIdle(word)).length;
  const live = without(words, isIdle);
  let [start, end] = [count(from), count(to)];
  while (end > start && is(live[end - 1], 'article')) {
    end -= 1;
  }
  while (start > 0 && start < end && !followsPause(live[start])) {
    if (!is(live[start], 'article')) {
      break;
    }
    start += 1;
  }
  return {
    before: live.slice(0, start),
    gap: live.slice(start, end),
    after: live.slice(end),
  };
}

/**
 * Whether a sentence still holds without its words `from` to `to`. They must hold
 * nothing that limits it, and must have the shape of something that only adds. So a
 * limiting word that no list has, as in "pretended to", still cannot be cut out.
 */
export function canOmit(
  words: Word[],
  [from, to]: [number, number],
  { grammar }: Lexicon,
): boolean {
  if (from === to) {
    return true;
  }
  const omitted = words.slice(from, to);
  const bracketed = omitted.filter(word => word.isBracketed);
  const cutsBracket =
    (omitted[0].isBracketed && words[from - 1]?.isBracketed) ||
    (words[to - 1].isBracketed && words[to]?.isBracketed);
  // "Not very safe" and "did not fall significantly" need their adverbs.
  const weakensNegation =
    has(lastPhrase(words.slice(0, from + 1)), 'negation') &&
    omitted.some(word => is(word, 'degree'));
  if (
    grammar === 'unknown' ||
    omitted.some(isLimit) ||
    cutsBracket ||
    weakensNegation ||
    isScope(bracketed, grammar)
  ) {
    return false;
  }
  const cut = tidyCut(words, from, to);
  const { before, gap, after } = cut;
  if (gap.length === 0 || isStutter(cut)) {
    return true;
  }
  if (keysOf(gap).join() === 'that') {
    return is(before.at(-1), 'finding', 'saying', 'limit');
  }
  if (has(before, 'condition') || before.length + after.length === 0) {
    return false;
  }
  if (grammar === 'clauses') {
    return canOmitClauses(cut);
  }
  if (before.length === 0) {
    return canOmitOpening(cut, grammar);
  }
  if (isScope(gap, grammar)) {
    return false;
  }
  const isWhole =
    followsPause(gap[0]) && (after.length === 0 || followsPause(after[0]));
  return isWhole ? canOmitPhrases(cut) : canOmitWords(cut);
}
