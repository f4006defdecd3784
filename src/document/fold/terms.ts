import { LRUCache } from 'lru-cache';
import { CJK_LETTERS, HANGUL } from '../scripts';
import { DIGITS, SPACED_LETTERS } from '../typography';
import { lenientSpelling } from './spelling';
import { stem } from './stem';
import { STOP_WORD_LISTS } from './stopWords';

export type StopWords = ReadonlySet<string>;

/** Korean has spaces, but joins its particles to the word before. */
const SYLLABLES = `${CJK_LETTERS}${HANGUL}`;
/** Thai, Lao, Tibetan, Burmese and Khmer. */
const UNSPACED_ALPHABETS = '\\u0E00-\\u109F\\u1780-\\u17FF';
const ALPHABETS = SPACED_LETTERS.replace(HANGUL, '');
const WORD = new RegExp(
  `[${ALPHABETS}${DIGITS}]+|[${SYLLABLES}]+|[${UNSPACED_ALPHABETS}]+`,
  'g',
);
const IN_SYLLABLES = new RegExp(`^[${SYLLABLES}]`);
const UNSPACED = new RegExp(`^[${SYLLABLES}${UNSPACED_ALPHABETS}]`);

/** Whether a word or term is in a script that does not show where its words end. */
export const isUnspaced = (word: string): boolean =>
  word >= '\u0E00' && UNSPACED.test(word);

/** Runs of letters and digits in their lenient spelling, in order. */
export function wordsOf(text: string): string[] {
  return lenientSpelling(text).match(WORD) ?? [];
}

let languages: StopWords[] | undefined;

/** One word is no sign of a language, since "war" and "die" are stop words in German. */
function stopWordsAmong(words: string[]): StopWords {
  languages ??= STOP_WORD_LISTS.map(list => new Set(wordsOf(list.join(' '))));
  const opening = [...new Set(words.slice(0, 200))];
  let best = { list: languages[0], weight: 1 };
  for (const list of languages) {
    const weight = opening
      .filter(word => list.has(word))
      .reduce((sum, word) => sum + (word > 'zz' ? 2 : 1), 0);
    best = weight > best.weight ? { list, weight } : best;
  }
  return best.list;
}

/** The stop words of the language that a text seems to be in. English when in doubt. */
export function stopWordsFor(text: string): StopWords {
  return stopWordsAmong(wordsOf(text));
}

function overlapping(run: string, size: number): string[] {
  const length = Math.max(1, run.length - size + 1);
  return Array.from({ length }, (_, at) => run.slice(at, at + size));
}

const stems = new LRUCache<string, string>({ max: 5000, memoMethod: stem });

/**
 * The stems of the words that carry meaning, in order and with repeats. Without
 * spaces to go by, each few neighbouring characters are a term.
 */
export function termsOf(text: string, stopWords?: StopWords): string[] {
  const words = wordsOf(text);
  const leftAside = stopWords ?? stopWordsAmong(words);
  const terms: string[] = [];
  for (const word of words) {
    if (isUnspaced(word)) {
      const size = IN_SYLLABLES.test(word) ? 2 : 3;
      overlapping(word, size).forEach(term => terms.push(term));
    } else if (!leftAside.has(word)) {
      terms.push(stems.memo(word));
    }
  }
  return terms;
}
