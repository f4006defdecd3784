import { blocksIn } from '../../document/blocks';
import { unpaged } from '../../document/pages';
import type { DocumentKind } from '../../types/document';

const MAYBE_MARKDOWN = /[*_`[\\&=]/;
/** After a word, "7." or ">" opens no list or block quote, and so is not lost. */
const LEADING_WORD = 'a ';

/**
 * The quote as it was typed and, for a Markdown document, as its own inline
 * marks read. Marks that would hide its words, such as ~~ or a tag, stay.
 */
export function quoteForms(kind: DocumentKind, quote: string): string[] {
  if (kind !== 'markdown' || !MAYBE_MARKDOWN.test(quote)) {
    return [quote];
  }
  const line = LEADING_WORD + quote.replace(/\s+/g, ' ');
  const spans = blocksIn(unpaged(kind, line), {
    start: 0,
    end: line.length,
  }).flatMap(block => block.spans);
  const read = spans
    .map(span => span.text)
    .join('')
    .slice(LEADING_WORD.length)
    .replaceAll('`', '');
  const count = (text: string) => text.match(/[<~%]/g)?.length ?? 0;
  return read === quote || count(read) < count(quote) ? [quote] : [quote, read];
}
