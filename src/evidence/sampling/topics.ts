import {
  isUnspaced,
  stopWordsFor,
  termsOf,
  wordsOf,
} from '../../document/fold/terms';
import type { Steps } from './steps';

/** The words, and pairs of neighbouring words, that a document keeps coming back to. A topic is an index into `weights`. */
export interface Topics {
  ofText: number[][];
  weights: number[];
  firstPair: number;
}

/** Longer words are rarer in any language, up to about this many letters. */
const LONG_WORD = 9;
const SHORT_WORD = 3;
/** What is left of a topic's weight each time that a chosen chunk holds it. */
const WORD_FADING = 0.6;
const PAIR_FADING = 0.3;

/** Plain loops over numbers, since Hermes runs this on ten thousand words. */
export function* recurringTopics(texts: string[]): Steps<Topics> {
  const stopWords = stopWordsFor(texts[Math.floor(texts.length / 2)]);
  const ids = new Map<string | number, number>();
  const weights: number[] = [];
  const textCounts: number[] = [];
  const lastTexts: number[] = [];
  const held = texts.map((): number[] => []);

  function count(key: string | number, text: number, weight: number): number {
    let id = ids.get(key);
    if (id === undefined) {
      id = weights.push(weight) - 1;
      ids.set(key, id);
      textCounts[id] = 0;
    }
    if (lastTexts[id] !== text) {
      lastTexts[id] = text;
      textCounts[id] += 1;
      held[text].push(id);
    }
    return id;
  }

  function weighByRecurrence(first: number): void {
    for (let id = first; id < weights.length; id += 1) {
      weights[id] *= Math.log(textCounts[id]);
    }
  }

  const sequences: number[][] = [];
  for (const [at, text] of texts.entries()) {
    // Stemming is slow, so `termsOf` serves only where no space ends a word.
    const words = wordsOf(text);
    const keys = words.some(isUnspaced)
      ? termsOf(text, stopWords).filter(term => term.length > 1)
      : words.filter(word => word.length > SHORT_WORD && !stopWords.has(word));
    sequences.push(
      keys.map(key => count(key, at, Math.min(key.length, LONG_WORD))),
    );
    yield;
  }
  const firstPair = weights.length;
  weighByRecurrence(0);
  for (const [text, words] of sequences.entries()) {
    for (let at = 1; at < words.length; at += 1) {
      const product = weights[words[at - 1]] * weights[words[at]];
      if (product > 0) {
        count(words[at - 1] * firstPair + words[at], text, Math.sqrt(product));
      }
    }
    yield;
  }
  weighByRecurrence(firstPair);
  const ofText = held.map(topics => topics.filter(id => weights[id] > 0));
  return { ofText, weights, firstPair };
}

/** Weighs topics by how little the chunks chosen so far have covered them. */
export function createTopicCoverage({ weights, firstPair }: Topics) {
  const left = weights.slice();
  return {
    worth(topics: number[]): number {
      let sum = 0;
      for (let at = 0, { length } = topics; at < length; at += 1) {
        sum += left[topics[at]];
      }
      return sum;
    },
    cover(topics: number[]): void {
      topics.forEach(id => {
        left[id] *= id < firstPair ? WORD_FADING : PAIR_FADING;
      });
    },
  };
}
