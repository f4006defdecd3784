import type { Clip, ClipDraft, ClipNotes, Verification } from './clip';
import type { Inbox } from './device';
import type { LibraryEntry, Snippet, SourceDocument } from './document';
import type { ImportOptions, ImportReport } from './importing';
import type { AiRun } from './run';
import type { Settings } from './settings';

/** The first hit in each document's text, by document id. */
export type TextHits = Record<string, Snippet>;

export interface Library {
  /** Newest first. Reads no text. */
  list(): Promise<LibraryEntry[]>;
  /** Null when there is no such document. */
  read(id: string): Promise<SourceDocument | null>;
  /** Removes its runs too, and verifies its clips. */
  remove(id: string): Promise<void>;
  /** Its clips follow. A title that another document has gets a number. */
  rename(id: string, title: string): Promise<void>;
  /** Opens the system picker and imports what the user picks. */
  importPicked(options: ImportOptions): Promise<ImportReport>;
  /** Imports what other apps have handed over, unless an import under way takes it along. */
  importHandedOver(options: ImportOptions): Promise<ImportReport>;
  onHandOver: Inbox['onArrival'];
  /** Adds the bundled sample unless it is there, and resolves to its id. */
  addSample(): Promise<string>;
  /** `onPartial` gets the hits so far while a large library is read. */
  searchText(
    query: string,
    options: { signal: AbortSignal; onPartial?(hits: TextHits): void },
  ): Promise<TextHits>;
  /** The offset at which the user left the current text, else 0. */
  readPosition(id: string): Promise<number>;
  savePosition(id: string, offset: number): Promise<void>;
}

export interface Runs {
  /** Newest first. A run left pending by an earlier launch comes back failed. */
  list(documentId: string): Promise<AiRun[]>;
  /** Adds the run, or replaces the one with its id. Does nothing once the document is gone. */
  save(run: AiRun): Promise<void>;
  remove(documentId: string, runId: string): Promise<void>;
}

export interface Board {
  /** Newest first. */
  list(): Promise<Clip[]>;
  add(draft: ClipDraft): Promise<Clip>;
  edit(id: string, notes: ClipNotes): Promise<void>;
  remove(id: string): Promise<void>;
  verify(id: string): Promise<Verification>;
  /** Verifies these clips, then shares them as a Markdown file. */
  shareSheet(ids: string[]): Promise<void>;
  /** For a board that is damaged past saving: sets its files aside and begins an empty one. */
  startAfresh(): Promise<void>;
}

export interface SettingsStore {
  read(): Promise<Settings>;
  update(change: Partial<Settings>): Promise<void>;
}

/** A failed change rejects with an `ExplainedError` and leaves the previous state. */
export interface DataServices {
  library: Library;
  runs: Runs;
  board: Board;
  settings: SettingsStore;
  /** One message for each file found so far that is damaged or from a newer version. */
  problems(): Promise<string[]>;
  deleteAllData(): Promise<void>;
}
