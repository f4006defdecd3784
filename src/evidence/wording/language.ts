import { stopWordsFor } from '../../document/fold/terms';
import { CHINESE, JAPANESE } from './lexicons/eastAsian';
import { ENGLISH } from './lexicons/english';
import { FRENCH, GERMAN, SPANISH } from './lexicons/european';
import type { Lexicon } from './lexicons/lexicon';
import { keysOf, wordsOf } from './words';

const SPACED = [ENGLISH, GERMAN, FRENCH, SPANISH];
/** For each of those, a stop word that no other language has. */
const OWN_STOP_WORDS = ['the', 'und', 'avec', 'hay'];
const UNKNOWN: Lexicon = { grammar: 'unknown', roles: new Map() };
/** At least one word in so many is a telltale, which a title quoted from another language is not enough for. */
const WORDS_PER_TELLTALE = 25;
const HAN_OR_KANA = /[\u3040-\u30FF\u3400-\u9FFF]/;
const KANA = /[\u3040-\u30FF]/;

/** In doubt it is one that knows no word, so that nothing can be left out. */
export function lexiconOf(text: string): Lexicon {
  const keys = keysOf(wordsOf(text, UNKNOWN));
  if (2 * keys.filter(key => HAN_OR_KANA.test(key)).length > keys.length) {
    return KANA.test(text) ? JAPANESE : CHINESE;
  }
  const counts = SPACED.map(
    ({ roles }) =>
      keys.filter(key =>
        key.length > 3 ? roles.has(key) : roles.get(key)?.includes('telltale'),
      ).length,
  );
  const most = Math.max(...counts);
  // Dutch shares many small words with English, and Portuguese with Spanish.
  const stopWords = stopWordsFor(text);
  const isClear =
    most > 0 &&
    most * WORDS_PER_TELLTALE >= keys.length &&
    OWN_STOP_WORDS.some(word => stopWords.has(word));
  return isClear ? SPACED[counts.indexOf(most)] : UNKNOWN;
}
