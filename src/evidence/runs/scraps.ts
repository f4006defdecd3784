import { countWords, keyTerms, sharedShare } from './wording';

/** In a transcript, the speaker's name is no part of what was said. */
const SPEAKER = /^[A-Z]\w*(?: [A-Z]\w*){0,3}: /;
const MIN_QUOTE_WORDS = 3;
const MIN_SENTENCE_TERMS = 5;
const QUESTION = /[?？](?:$|["”])/;
/** With fewer full sentences than this, the scraps are the document, as on slides. */
const ENOUGH_SENTENCES = 14;

/** A word or two are evidence only for a claim that says little more, as on a to-do list. */
export function isSlight(excerpt: string, claim: string): boolean {
  const said = excerpt.replace(SPEAKER, '');
  return (
    keyTerms(said).size === 0 ||
    (countWords(said) < MIN_QUOTE_WORDS &&
      sharedShare(keyTerms(claim), keyTerms(excerpt)) <= 0.5)
  );
}

function isScrap(sentence: string): boolean {
  return (
    QUESTION.test(sentence) ||
    keyTerms(sentence.replace(SPEAKER, '')).size < MIN_SENTENCE_TERMS
  );
}

/** A small model quotes small talk as readily as findings. A document read whole stays whole. */
export function withoutScraps(passages: string[][]): string[][] {
  const full = passages
    .map(sentences => sentences.filter(sentence => !isScrap(sentence)))
    .filter(sentences => sentences.length > 0);
  return passages.length > 1 && full.flat().length >= ENOUGH_SENTENCES
    ? full
    : passages;
}
