import { CJK_LETTERS, HANGUL } from '../scripts';
import { DIGITS, SPACED_LETTERS } from '../typography';
import { isPlain, lenientSpelling } from './spelling';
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
/** The same for plain text, and twice as quick. */
const PLAIN_WORD = /[a-z\d]+/g;
const IN_SYLLABLES = new RegExp(`^[${SYLLABLES}]`);
const UNSPACED = new RegExp(`^[${SYLLABLES}${UNSPACED_ALPHABETS}]`);

/** Whether a word or term is in a script that does not show where its words end. */
export const isUnspaced = (word: string): boolean =>
  word >= '\u0E00' && UNSPACED.test(word);

/** Runs of letters and digits in their lenient spelling, in order. */
export function wordsOf(text: string): string[] {
  const words = isPlain(text)
    ? text.toLowerCase().match(PLAIN_WORD)
    : lenientSpelling(text).match(WORD);
  return words ?? [];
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

const KEPT_STEMS = 10_000;
/** On Hermes, looking into an `LRUCache` takes about as long as stemming. */
const stems = new Map<string, string>();

function newStem(word: string): string {
  if (stems.size >= KEPT_STEMS) {
    stems.clear();
  }
  const stemmed = stem(word);
  stems.set(word, stemmed);
  return stemmed;
}

/**
 * The stems of the words that carry meaning, in order and with repeats. Without
 * spaces to go by, each few neighbouring characters are a term.
 */
export function termsAmong(
  words: string[],
  leftAside = stopWordsAmong(words),
): string[] {
  const terms: string[] = [];
  for (const word of words) {
    if (isUnspaced(word)) {
      const size = IN_SYLLABLES.test(word) ? 2 : 3;
      for (let at = 0; at === 0 || at + size <= word.length; at++) {
        terms.push(word.slice(at, at + size));
      }
    } else if (!leftAside.has(word)) {
      terms.push(stems.get(word) ?? newStem(word));
    }
  }
  return terms;
}

export function termsOf(text: string, stopWords?: StopWords): string[] {
  return termsAmong(wordsOf(text), stopWords);
}
