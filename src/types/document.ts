/** Zero-based, end-exclusive UTF-16 offsets into a document's stored text. */
export interface TextRange {
  start: number;
  end: number;
}

export interface PagedRange extends TextRange {
  /** The physical PDF page, from 1. Null for text files. */
  page: number | null;
}

/** Exact words of the source with the source's own text on either side. */
export interface Snippet extends PagedRange {
  before: string;
  excerpt: string;
  after: string;
}

export interface SourceText {
  text: string;
  /** The offset of each PDF page. Empty for text files. */
  pageStarts: number[];
}

export type DocumentKind = 'pdf' | 'text' | 'markdown';

export interface DocumentInfo {
  id: string;
  title: string;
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
}
