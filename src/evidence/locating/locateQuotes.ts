import { unpaged } from '../../document/pages';
import type { TextRange } from '../../types/document';
import { locateQuote } from './locateQuote';

/** @deprecated Use `locateQuote`. */
export function locateQuotes(
  text: string,
  given: TextRange[],
  quotes: string[],
): (TextRange | null)[] {
  const source = unpaged('markdown', text);
  return quotes.map(quote => locateQuote(source, given, quote)[0] ?? null);
}
