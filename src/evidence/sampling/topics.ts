import {
  isUnspaced,
  stopWordsFor,
  termsOf,
  wordsOf,
  type StopWords,
} from '../../document/fold/terms';

/** A word, or a pair of neighbouring words, that a document keeps coming back to. */
export interface Topic {
  weight: number;
  /** What is left of its weight each time that a chosen chunk holds it. */
  fading: number;
}

interface Tally extends Topic {
  id: number;
  /** How many of the texts hold it, and the last that did. */
  texts: number;
  lastText: number;
}

/** Longer words are rarer in any language, up to about this many letters. */
const LONG_WORD = 9;
const SHORT_WORD = 3;
const WORD_FADING = 0.6;
const PAIR_FADING = 0.3;

/** Words are not stemmed, which would double the time and choose no better. */
function keyWords(text: string, stopWords: StopWords): string[] {
  const words = wordsOf(text);
  return words.some(isUnspaced)
    ? termsOf(text, stopWords)
    : words.filter(word => word.length > SHORT_WORD && !stopWords.has(word));
}

/** The recurring topics of each text. */
export function recurringTopics(texts: string[]): Topic[][] {
  const stopWords = stopWordsFor(texts[Math.floor(texts.length / 2)] ?? '');
  const tallies = new Map<string | number, Tally>();
  const held: Tally[][] = texts.map(() => []);

  function count(key: string | number, text: number, weight: number): Tally {
    let tally = tallies.get(key);
    if (!tally) {
      const fading = typeof key === 'string' ? WORD_FADING : PAIR_FADING;
      tally = { id: tallies.size, weight, fading, texts: 0, lastText: -1 };
      tallies.set(key, tally);
    }
    if (tally.lastText !== text) {
      tally.lastText = text;
      tally.texts += 1;
      held[text].push(tally);
    }
    return tally;
  }

  const sequences = texts.map((text, at) =>
    keyWords(text, stopWords).map(word =>
      count(word, at, Math.min(word.length, LONG_WORD)),
    ),
  );
  const vocabulary = tallies.size;
  tallies.forEach(word => {
    word.weight *= Math.log(word.texts);
  });
  sequences.forEach((words, text) => {
    for (let at = 1; at < words.length; at += 1) {
      const product = words[at - 1].weight * words[at].weight;
      if (product > 0) {
        const pair = words[at - 1].id * vocabulary + words[at].id;
        count(pair, text, Math.sqrt(product));
      }
    }
  });
  tallies.forEach(tally => {
    tally.weight *= tally.id < vocabulary ? 1 : Math.log(tally.texts);
  });
  return held.map(topics => topics.filter(topic => topic.weight > 0));
}

/** Weighs topics by how little of them the chunks chosen so far have covered. */
export function createTopicCoverage() {
  const left = new Map<Topic, number>();
  const weightOf = (topic: Topic) => left.get(topic) ?? topic.weight;
  return {
    worth: (topics: Topic[]) =>
      topics.reduce((sum, topic) => sum + weightOf(topic), 0),
    cover: (topics: Topic[]) =>
      topics.forEach(topic => left.set(topic, weightOf(topic) * topic.fading)),
  };
}
