import { isPlain } from '../../document/fold/spelling';
import { CJK_LETTERS } from '../../document/scripts';
import { CJK } from '../../document/typography';

/** Thai, Lao, Tibetan, Burmese and Khmer. */
const UNSPACED = '\\u0E00-\\u109F\\u1780-\\u17FF';
const WORD = new RegExp(
  `[${CJK_LETTERS}]{1,2}|[${UNSPACED}]{1,5}|[^\\s${CJK}${UNSPACED}]+`,
  'g',
);
const PLAIN_WORD = /\S+/g;

/** Where no space ends a word, as many characters count as one as a word tends to have. */
export function countWords(text: string): number {
  return text.match(isPlain(text) ? PLAIN_WORD : WORD)?.length ?? 0;
}
