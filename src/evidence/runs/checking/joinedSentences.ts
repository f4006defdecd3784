import { stopWordsFor, termsOf } from '../../../document/fold/terms';
import { contains } from '../../../document/ranges';
import type { TextRange } from '../../../types/document';
import type { Statement } from '../choosing/statements';

/** Sentences that were sent as one need each other, so a quote from any of them cites them all. */
export function statementAround(quote: TextRange, sent: Statement[]) {
  return sent.find(it => it.parts !== undefined && contains(it, quote));
}

/** Whether the wording takes something from each sentence that it could not have from the others. */
export function drawsOnAll({ parts = [] }: Statement, wording: string) {
  const stopWords = stopWordsFor(wording);
  const claimed = termsOf(wording, stopWords);
  const held = parts.map(({ text }) => termsOf(text, stopWords));
  return held.every(own =>
    claimed.some(term => held.every(it => it.includes(term) === (it === own))),
  );
}
