import { readReply } from '../../src/evidence/runs/readReply';
import { inSentence } from '../../src/evidence/text/sentence';
import type { Claim } from '../../src/types/run';
import type { Summarizer } from './summarizer';

/** As much English as the pipeline fits into a phone's window. */
const CHUNKS = 9;
const CHUNK_LENGTH = 1200;
const INSTRUCTION =
  'Summarize the document above in 4 to 7 claims, 150 words at most. Reply with only a JSON array of objects with the keys "claim" and "quote", where the quote is an exact excerpt from the document that supports the claim.';

function atFixedStride(text: string): string[] {
  const stride = Math.max(CHUNK_LENGTH, Math.floor(text.length / CHUNKS));
  return Array.from({ length: CHUNKS }, (_, index) =>
    text.slice(index * stride, index * stride + CHUNK_LENGTH),
  ).filter(chunk => chunk !== '');
}

/**
 * The obvious way to do the job: a fixed stride, one plain prompt and `indexOf`.
 * It shares the app's reply reader, so that it loses nothing to broken JSON.
 */
export const baseline: Summarizer = async (source, model) => {
  const chunks = atFixedStride(source.text);
  const reply = await model.generate([...chunks, INSTRUCTION].join('\n\n'), {
    maxChars: Infinity,
    signal: new AbortController().signal,
  });
  const drafts = readReply(reply);
  const items = drafts.map(({ quote, claim }): Claim => {
    const start = quote === '' ? -1 : source.text.indexOf(quote);
    const supported = start !== -1;
    const range = { start, end: start + quote.length };
    return {
      text: claim,
      citations: supported ? [inSentence(source, range)] : [],
      supported,
      wording: 'unchecked',
      term: null,
      leftOut: false,
    };
  });
  return {
    items,
    firstQuotes: new Map(
      drafts.map(({ quote }, index) => [quote, items[index].supported]),
    ),
    chunksRead: chunks.length,
  };
};
