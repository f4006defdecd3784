import type { DocumentKind, SourceText } from '../types/document';
import { countUpTo } from './offsets';

/** The physical page, from 1, that holds the offset. Null for a text without pages. */
export function pageAt(pageStarts: number[], offset: number): number | null {
  return countUpTo(pageStarts, offset) || null;
}

export function unpaged(kind: DocumentKind, text: string): SourceText {
  return { kind, text, pageStarts: [], printMarks: null };
}
