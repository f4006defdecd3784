import type { SourceText } from '../../types/document';
import { remembered } from '../remembered';
import { startsInLowerCase } from '../sentenceBreaks';
import { CJK, DASHES, HYPHENS, SOFT_HYPHEN } from '../typography';

/** What a line break reads as. A `splitWord` loses the hyphen before the break too. */
export type LineJoin = 'space' | 'nothing' | 'splitWord';

/** How much of each line `joinOfLines` needs. */
export const JOIN_CONTEXT = 40;

/** Of the scripts that split words: Latin, Greek, Cyrillic and Armenian. */
const LETTERS = '[a-zA-ZÀ-ÖØ-öø-\\u0588ﬀ-ﬆ]+';
/** A word that a line's end splits is matched whole, so that its halves do not count as words. */
const WORD = new RegExp(
  `${LETTERS}(?:[${HYPHENS}${SOFT_HYPHEN}]\\s*${LETTERS})*[${HYPHENS}]?`,
  'g',
);
const HYPHEN = new RegExp(`[${HYPHENS}]`);
const FIRST_HALF = new RegExp(
  `(?<=([${HYPHENS}]?)(${LETTERS})[${HYPHENS}])`,
  'y',
);
const SECOND_HALF = new RegExp(`^${LETTERS}`);
/** As in "pre- and post-war". */
const SUSPENDED = /^(?:(?:and|or|to) \w+-\w|(?:und|oder|bzw)\b)/;
const ENDS_TIGHT = new RegExp(
  `(?<=[^\\s${DASHES}][${DASHES}]{1,2}|${SOFT_HYPHEN}|\\w/)`,
  'y',
);
const UNSPACED = new RegExp(`[${CJK}\\uD840-\\uD8BF]`);
/** Chinese shares these with Latin text. */
const SHARED_PUNCTUATION = /[“”‘’…—·]/;

/** A long document's spelling is judged from this many stretches of it, and from the text nearby. */
const SAMPLES = 8;
const SAMPLE_LENGTH = 16_000;
const NEARBY = 8000;

const isSampled = (text: string) => text.length > SAMPLES * SAMPLE_LENGTH;

/** Its words in lower case, and each two that it joins with a hyphen. */
const vocabularyOf = remembered(({ text }) => {
  const sample = isSampled(text)
    ? Array.from({ length: SAMPLES }, (_, i) => {
        const start = Math.floor((i * text.length) / SAMPLES);
        return text.slice(start, start + SAMPLE_LENGTH);
      }).join(' ')
    : text;
  // Patterns are slow on Hermes, so repeats go first.
  const distinct = Array.from(new Set(sample.split(' '))).join(' ');
  const words = new Set(distinct.toLowerCase().match(WORD));
  words.forEach(word => {
    if (HYPHEN.test(word)) {
      const parts = word.split(HYPHEN);
      parts.slice(1).forEach((part, i) => words.add(`${parts[i]}-${part}`));
    }
  });
  return words;
});

function onlySplitsWord(
  source: SourceText,
  offset: number,
  first: string,
  second: string,
  isInCompound: boolean,
): boolean {
  const words = vocabularyOf(source);
  const nearby = isSampled(source.text)
    ? source.text.slice(Math.max(0, offset - NEARBY), offset + NEARBY)
    : '';
  const isWord = (word: string) => words.has(word.toLowerCase());
  for (const isSpelled of [isWord, (word: string) => nearby.includes(word)]) {
    if (isSpelled(first + second)) {
      return true;
    }
    if (isSpelled(`${first}-${second}`)) {
      return false;
    }
  }
  // No word turns to a capital in its middle, as "Anglo-Saxon" does, or from capitals, as "DNA-based" does.
  const endsSmall = startsInLowerCase(first, first.length - 1);
  const changesCase = endsSmall !== startsInLowerCase(second);
  return !changesCase && !(isWord(second) && (isInCompound || isWord(first)));
}

/** How the break reads between a line that ends in `left` and one that starts with `right`, near an offset. */
export function joinOfLines(
  source: SourceText,
  offset: number,
  left: string,
  right: string,
): LineJoin {
  FIRST_HALF.lastIndex = ENDS_TIGHT.lastIndex = left.length;
  if (ENDS_TIGHT.test(left)) {
    const first = FIRST_HALF.exec(left);
    const second = SECOND_HALF.exec(right);
    if (!first || !second) {
      return 'nothing';
    }
    if (SUSPENDED.test(right)) {
      return 'space';
    }
    return onlySplitsWord(source, offset, first[2], second[0], first[1] !== '')
      ? 'splitWord'
      : 'nothing';
  }
  const sides = [Array.from(left.slice(-2)).pop() ?? '', right.charAt(0)];
  const isUnspaced =
    sides.some(side => UNSPACED.test(side)) &&
    sides.every(side => UNSPACED.test(side) || SHARED_PUNCTUATION.test(side));
  return isUnspaced ? 'nothing' : 'space';
}

/** A quick test that spares most lines the work above. */
export function surelyJoinsWithSpace(last: string): boolean {
  return (
    last < '\u2000' && last !== '-' && last !== '/' && last !== SOFT_HYPHEN
  );
}
