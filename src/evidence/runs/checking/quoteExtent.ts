import { stopWordsFor, termsOf } from '../../../document/fold/terms';
import { contains, overlaps } from '../../../document/ranges';
import { readRangeOf, sourceRangeOf } from '../../../document/reading';
import type { TextRange } from '../../../types/document';
import type { Sentence } from '../../../types/reading';
import { countWords } from '../../wording/countWords';

/** The model is asked for five, and does not count well. */
const MOST_OPENING_WORDS = 6;
const CLAUSE_END = / ?[,;:.!?]+(?= |$)|[，；：。！？]|$/g;

/**
 * To save time the model quotes only a sentence's first words. Such a quote is carried
 * on to the end of the clause by which the sentence has said all that the claim takes from it.
 */
export function carriedOn(
  quote: TextRange,
  sent: Sentence[],
  claim: string,
): TextRange {
  const sentence = sent.find(
    each => contains(each, quote) && each.spans.some(it => overlaps(it, quote)),
  );
  if (!sentence) {
    return quote;
  }
  const { text, speaker } = sentence;
  const read = readRangeOf(sentence, quote);
  const upTo = (end: number) => text.slice(0, end);
  const stopWords = stopWordsFor(text);
  const claimed = new Set(termsOf(claim, stopWords));
  const sharedUpTo = (end: number) =>
    new Set(termsOf(upTo(end), stopWords).filter(term => claimed.has(term)))
      .size;
  const shared = sharedUpTo(text.length);
  const isOpening =
    countWords(upTo(read.end)) <=
    MOST_OPENING_WORDS + countWords(speaker ?? '');
  if (!isOpening || sharedUpTo(read.end) === shared) {
    return quote;
  }
  const end = Array.from(text.matchAll(CLAUSE_END), ({ index }) => index).find(
    at => at >= read.end && sharedUpTo(at) === shared,
  );
  return sourceRangeOf(sentence, { ...read, end: end ?? text.length });
}
