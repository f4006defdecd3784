import { HANGUL } from '../../document/scripts';
import { FILLER_WORDS } from './fillerWords';

/** A word, or a pair of neighbouring words, that a document may keep coming back to. */
export interface Topic {
  weight: number;
}

interface Tally extends Topic {
  id: number;
  /** How many of the texts hold it. */
  texts: number;
}

const WORD = new RegExp(
  [
    // Alphabets, where a word under four letters says little.
    '[a-z\\u00DF-\\u0DFF\\u10A0-\\u10FF\\u1200-\\u135F\\u1E00-\\u1FFF\\uFB00-\\uFB06]{4,}',
    // Where spaces do not mark a word's stem, a few characters stand for one:
    // Han and Hangul, katakana, then Thai, Lao, Tibetan, Burmese and Khmer.
    `[\\u3400-\\u9FFF${HANGUL}]{2}`,
    '[\\u30A1-\\u30FC]{2,}',
    '[\\u0E00-\\u109F\\u1780-\\u17FF]{4}',
  ].join('|'),
  'g',
);

/** Longer words are rarer in any language, up to about this many letters. */
const LONG_WORD = 9;

function specificity(word: string): number {
  return FILLER_WORDS.has(word) ? 0 : Math.min(word.length, LONG_WORD);
}

function tallyOf<Key>(tallies: Map<Key, Tally>, key: Key): Tally {
  let tally = tallies.get(key);
  if (!tally) {
    tally = { id: tallies.size, texts: 0, weight: 0 };
    tallies.set(key, tally);
  }
  return tally;
}

function countOncePerText(lists: Tally[][]): Tally[][] {
  return lists.map(list => {
    const distinct = [...new Set(list)];
    for (const tally of distinct) {
      tally.texts += 1;
    }
    return distinct;
  });
}

function pairsIn(
  words: Tally[],
  pairs: Map<number, Tally>,
  vocabulary: number,
): Tally[] {
  const found: Tally[] = [];
  for (let at = 1; at < words.length; at += 1) {
    const product = words[at - 1].weight * words[at].weight;
    if (product > 0) {
      const pair = tallyOf(pairs, words[at - 1].id * vocabulary + words[at].id);
      pair.weight = Math.sqrt(product);
      found.push(pair);
    }
  }
  return found;
}

/**
 * The recurring topics of each lower-case text. Texts that share a topic share its
 * object, so lowering its weight lowers it for all of them.
 */
export function recurringTopics(texts: string[]): Topic[][] {
  const words = new Map<string, Tally>();
  const sequences = texts.map(text =>
    (text.match(WORD) ?? []).map(word => tallyOf(words, word)),
  );
  const wordsByText = countOncePerText(sequences);
  words.forEach((tally, word) => {
    tally.weight =
      tally.texts > 1 ? Math.log(tally.texts) * specificity(word) : 0;
  });

  const pairs = new Map<number, Tally>();
  const pairsByText = countOncePerText(
    sequences.map(sequence => pairsIn(sequence, pairs, words.size)),
  );
  pairs.forEach(tally => {
    tally.weight *= Math.log(tally.texts);
  });

  return wordsByText.map((held, at) =>
    held.concat(pairsByText[at]).filter(topic => topic.weight > 0),
  );
}
