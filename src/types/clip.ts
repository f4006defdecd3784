import type { PagedRange } from './document';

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
  createdAt: string;
  updatedAt: string;
  status: ClipStatus;
  lastVerifiedAt: string | null;
}

export type Verification =
  | { status: 'verified'; currentHash: string }
  | { status: 'changed'; currentHash: string; places: number }
  | { status: 'unavailable' };

export interface BoardFilter {
  query: string;
  /** Null shows every topic. */
  topic: string | null;
}
