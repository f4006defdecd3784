import type { Snippet, SourceText, TextRange } from '../../types/document';
import { codePointEdge } from '../../document/codePoints';
import { pageAt } from '../../document/pages';

export const CONTEXT_LENGTH = 40;

/** The range with up to `margin` more on each side. */
export function widen(
  text: string,
  { start, end }: TextRange,
  margin: number,
): TextRange {
  return {
    start: codePointEdge(text, Math.max(0, start - margin)),
    end: codePointEdge(text, Math.min(text.length, end + margin)),
  };
}

export function snippetAt(
  { text, pageStarts }: SourceText,
  { start, end }: TextRange,
  context = widen(text, { start, end }, CONTEXT_LENGTH),
): Snippet {
  return {
    start,
    end,
    page: pageAt(pageStarts, start),
    before: text.slice(context.start, start),
    excerpt: text.slice(start, end),
    words: text.slice(start, end),
    after: text.slice(end, context.end),
  };
}
