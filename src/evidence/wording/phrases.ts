import { is, keysOf, type Word } from './words';

const IRREGULAR_PAST = new Set(
  `ate became began blew bought broke brought built burst came caught chose cut
  drank drew drove dug fed fell felt fled flew fought froze gave got grew heard
  held hid hit kept knew laid led left lent lost made met paid put ran rebuilt
  repaid rode rose sang sank sat saw sent set shook shot shrank shut slept sold
  spent spoke stole stood struck swam swept taught threw took tore went withdrew
  woke won wore`.split(/\s+/),
);
const SUBJECT = /^(?:i|we|you|he|she|it|they)$/;

/** A word that says something, as opposed to one that holds the sentence together. */
export function isContent(word: Word | undefined): boolean {
  return (
    word !== undefined &&
    !is(word, 'article', 'determiner', 'preposition', 'binding', 'opener') &&
    !is(word, 'and', 'auxiliary', 'modal', 'spare', 'degree')
  );
}

/** Whether the word is clearly a verb. Many verbs are missed, so `false` proves nothing. */
export function isVerb(words: Word[], at: number): boolean {
  const [before, word, after] = [words[at - 1], words[at], words[at + 1]];
  if (is(word, 'auxiliary', 'modal')) {
    return true;
  }
  if (!isContent(word) || is(before, 'article', 'preposition') || !before) {
    return false;
  }
  const takesObject =
    is(after, 'article') ||
    (/[^s]s$/.test(word.key) &&
      is(after, 'determiner', 'figure', 'symbol') &&
      !is(after, 'time'));
  return (
    SUBJECT.test(before.key) ||
    IRREGULAR_PAST.has(word.key) ||
    is(word, 'finding', 'saying') ||
    (is(word, 'participle') && word.key.endsWith('ed')) ||
    (after?.pause === '' && isPlain(word) && takesObject)
  );
}

/** "Had been closed" counts as one. */
export function countVerbs(words: Word[]): number {
  return words.filter((_, at) => isVerb(words, at) && !isVerb(words, at - 1))
    .length;
}

export function hasVerb(words: Word[]): boolean {
  return words.some((_, at) => isVerb(words, at));
}

/** Whether the words have a verb that tells what happened or will happen, and not what holds in general. */
export function isEvent(words: Word[]): boolean {
  return words.some(
    ({ key }, at) =>
      (/ed$|^(?:will|found|had|been)$/.test(key) || IRREGULAR_PAST.has(key)) &&
      isVerb(words, at),
  );
}

/** "Last month", "on Friday" or "in 2021". */
export function isDate(words: Word[]): boolean {
  const rest = words.slice(is(words[0], 'scoping') ? 1 : 0);
  return (
    rest.length > 0 &&
    is(words[0], 'scoping', 'time') &&
    rest.every(word => is(word, 'time', 'period') || /^\d{4}$/.test(word.key))
  );
}

/** A noun or an adjective, for all that can be told. */
export function isPlain(word: Word): boolean {
  return word.roles.every(role => role === 'name' || role === 'participle');
}

export function isPlural({ key }: Word): boolean {
  return /[^su]s$|^(?:mice|men|women|children|people|police|staff)$/.test(key);
}

/** A full stop inside one sentence only ends an abbreviation. */
export function followsPause(word: Word): boolean {
  return word.pause !== '' && word.pause !== '.';
}

/** The runs of words between commas, colons and dashes. */
export function phrasesOf(words: Word[]): Word[][] {
  const phrases: Word[][] = [];
  for (const word of words) {
    if (phrases.length === 0 || followsPause(word)) {
      phrases.push([]);
    }
    phrases[phrases.length - 1].push(word);
  }
  return phrases;
}

export function lastPhrase(words: Word[]): Word[] {
  return phrasesOf(words).at(-1) ?? [];
}

/** The last phrase, from after any "that". */
export function lastClause(words: Word[]): Word[] {
  const phrase = lastPhrase(words);
  return phrase.slice(keysOf(phrase).lastIndexOf('that') + 1);
}

/** It does not change what its sentence states. */
export function isIdle(word: Word): boolean {
  return word.isBracketed || is(word, 'spare', 'degree');
}

/** Without the words that `drops` picks, whose punctuation passes to the next word. */
export function without(words: Word[], drops: (word: Word) => boolean): Word[] {
  const kept: Word[] = [];
  let pause: Word['pause'] = '';
  for (const word of words) {
    if (!drops(word)) {
      kept.push(pause && !followsPause(word) ? { ...word, pause } : word);
      pause = '';
    } else if (followsPause(word) && !word.isBracketed) {
      pause = word.pause;
    }
  }
  return kept;
}

export function withPause(
  [first, ...rest]: Word[],
  pause: Word['pause'],
): Word[] {
  return [{ ...first, pause }, ...rest];
}
