import type { PrintMark } from './printMarks';

/** Zero-based, end-exclusive UTF-16 offsets into a document's stored text. */
export interface TextRange {
  start: number;
  end: number;
}

export interface PagedRange extends TextRange {
  /** The physical PDF page, from 1. Null for text files. */
  page: number | null;
}

/** Some words with what stands on either side, all as they read. */
export interface WordsInContext {
  before: string;
  words: string;
  after: string;
}

export interface Snippet extends PagedRange, WordsInContext {
  /** The stored text's own slice, which reads as `words`. */
  excerpt: string;
}

export type DocumentKind = 'pdf' | 'text' | 'markdown';

export interface SourceText {
  kind: DocumentKind;
  text: string;
  /** The offset of each PDF page. Empty for text files. */
  pageStarts: number[];
  /** Ordered by start. Null where there were no boxes, so that the text alone shows its structure. */
  printMarks: PrintMark[] | null;
}

export interface DocumentInfo {
  id: string;
  title: string;
  /** "Notes", where the app has made that "Notes (2)". */
  unnumberedTitle?: string;
  kind: DocumentKind;
  isSample: boolean;
  importedAt: string;
  /** SHA-256 of the text in UTF-8, as hex. */
  textHash: string;
  /** The size of the imported file. */
  byteSize: number;
}

export interface SourceDocument extends DocumentInfo, SourceText {}

export interface LibraryEntry extends DocumentInfo {
  /** The lead sentence of the newest summary of the current text. */
  lead: string | null;
  /** Null for text files. */
  pageCount: number | null;
}
