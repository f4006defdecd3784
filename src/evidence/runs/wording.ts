import { FILLER_WORDS } from '../sampling/fillerWords';
import { CJK_LETTERS } from '../../document/scripts';
import { CJK } from '../../document/typography';

/** Thai, Lao, Tibetan, Burmese and Khmer. */
const UNSPACED = '\\u0E00-\\u109F\\u1780-\\u17FF';
/** Where no space ends a word, as many characters count as one as a word tends to have. */
const WORD = new RegExp(
  `[${CJK_LETTERS}]{1,2}|[${UNSPACED}]{1,5}|[^\\s${CJK}${UNSPACED}]+`,
  'g',
);
const NOT_LETTERS = /[^\p{L}\p{M}\p{N}]+/u;
const UNSPACED_AND_NEXT = new RegExp(
  `[${CJK_LETTERS}${UNSPACED}](?=([${CJK_LETTERS}${UNSPACED}]?))`,
  'g',
);
const SHORT_FILLERS = new Set(
  `a all an and any are as at be but by can d did do for had has he her him his how i if in is it
  its ll m may me my no not of oh on one or our out re s she so t the to uh um up us ve was we who yes you`.split(
    /\s+/,
  ),
);
/** Enough of a word to tell it from others and to lose most endings. */
const STEM_LENGTH = 5;

function isFiller(word: string): boolean {
  return SHORT_FILLERS.has(word) || FILLER_WORDS.has(word);
}

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

/** The stems of the words that carry meaning. In scripts without spaces, each pair of characters. */
export function keyTerms(text: string): Set<string> {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(UNSPACED_AND_NEXT, ' $&$1 ')
    .split(NOT_LETTERS)
    .filter(word => word !== '' && !isFiller(word));
  return new Set(
    words.map(word => word.replace(/s$/, '').slice(0, STEM_LENGTH)),
  );
}

/** The share of `terms` that `others` has too. */
export function sharedShare(terms: Set<string>, others: Set<string>): number {
  const shared = [...terms].filter(term => others.has(term));
  return shared.length / Math.max(1, terms.size);
}
