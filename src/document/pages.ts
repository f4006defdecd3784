import type { DocumentKind, SourceText, TextRange } from '../types/document';
import { countUpTo } from './offsets';

/** The physical page, from 1, that holds the offset. Null for a text without pages. */
export function pageAt(pageStarts: number[], offset: number): number | null {
  return countUpTo(pageStarts, offset) || null;
}

export function unpaged(kind: DocumentKind, text: string): SourceText {
  return { kind, text, pageStarts: [], printMarks: null };
}

/** The page with this index, from 0. A text without pages is one page. */
export function pageRange(
  { text, pageStarts }: SourceText,
  index: number,
): TextRange {
  return {
    start: pageStarts[index] ?? 0,
    end: pageStarts[index + 1] ?? text.length,
  };
}

export function pageAround(source: SourceText, offset: number): TextRange {
  return pageRange(source, countUpTo(source.pageStarts, offset) - 1);
}
