import type { PagedRange, TextRange } from './document';

export type ClipStatus = 'unchecked' | 'verified' | 'changed' | 'unavailable';

export interface ClipNotes {
  topic: string;
  note: string;
}

export interface ClipDraft extends ClipNotes {
  documentId: string;
  /** Of the text in which the occurrence was chosen. */
  sourceHash: string;
  quote: string;
  /** Which occurrence of the quote is meant, from 1. */
  occurrenceIndex: number;
}

export interface Clip extends ClipDraft, PagedRange {
  id: string;
  documentTitle: string;
  /** How the quote reads, where that is not how it is stored. */
  words?: string;
  createdAt: string;
  updatedAt: string;
  status: ClipStatus;
  lastVerifiedAt: string | null;
}

/** Where a clip's quote stands in a text that has changed. */
export interface Whereabouts {
  /** How many exact matches there are. */
  places: number;
  /** The first of those or, failing any, of the places that have the same words in other lines. */
  ranges: TextRange[];
}

export type Verification =
  | { status: 'verified'; currentHash: string }
  | ({ status: 'changed'; currentHash: string } & Whereabouts)
  | { status: 'unavailable' };

export interface BoardFilter {
  query: string;
  /** Null shows every topic. */
  topic: string | null;
}
