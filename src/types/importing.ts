import type { DocumentInfo } from './document';

export type RefusalCause =
  'no-text' | 'locked' | 'encoding' | 'empty' | 'too-large' | 'unreadable';

export interface ImportConflict {
  /** `sameText` offers to open the existing document, `sameTitle` to replace it. */
  kind: 'sameText' | 'sameTitle';
  fileName: string;
  byteSize: number;
  existing: DocumentInfo;
}

/** `existing` is "Open existing" or "Replace existing"; `both` is "Import copy" or "Keep both". */
export type ConflictChoice = 'existing' | 'both' | 'skip';

export interface ImportProgress {
  fileName: string;
  /** From 1. */
  fileNumber: number;
  fileCount: number;
  /** Of this file, from 0 to 1. */
  fraction: number;
}

export interface ImportOptions {
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
  resolveConflict(conflict: ImportConflict): Promise<ConflictChoice>;
}

export interface ImportFailure {
  fileName: string;
  message: string;
}

/** After a cancel it holds what was finished before. */
export interface ImportReport {
  /** The documents saved, replaced or chosen to be opened. */
  documentIds: string[];
  failures: ImportFailure[];
}
