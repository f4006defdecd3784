import { blocksIn } from '../../document/blocks';
import { inSentence } from '../../document/snippets';
import type { Clip } from '../../types/clip';
import type { SourceText, TextRange } from '../../types/document';

/** Unlike a sentence, a quote keeps the numbers, bullets and tick boxes of the list items in it. */
export function readQuote(source: SourceText, range: TextRange): string {
  const items = blocksIn(source, range).filter(
    ({ kind, marker, start, spans }) =>
      kind === 'listItem' &&
      marker !== null &&
      spans.some(span => span.start < range.end) &&
      source.text.slice(start, range.start).trim() === '',
  );
  return [{ start: range.start, marker: '' }, ...items]
    .map((piece, at) => {
      const start = Math.max(piece.start, range.start);
      const end = items[at]?.start ?? range.end;
      const words = start < end ? inSentence(source, { start, end }).words : '';
      // Words that are shown as they are stored have their marker already.
      const asStored = words === source.text.slice(start, end);
      return (asStored ? words : `${piece.marker} ${words}`).trim();
    })
    .filter(Boolean)
    .join('\n');
}

/** A clip stores its reading only where that says something else than its quote. */
export const wordsToKeep = (quote: string, words: string) =>
  [quote.trim(), ''].includes(words.trim()) ? undefined : words;

export const quoteAsRead = ({ words, quote }: Clip) => words ?? quote;
