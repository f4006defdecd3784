import type { Files } from './files';
import type { LocalModel, ModelSupport } from './model';
import type { PdfText } from './pdf';
import type { Appearance } from './settings';

export interface PickedFile {
  name: string;
  /** The MIME type that the system reports. */
  type: string | null;
  size: number | null;
  /** Resolves to the path of a private copy that `Files` and `PdfText` can read. */
  copy(): Promise<string>;
  /** Removes this file's private copy, which can exist even if `copy` was never called. */
  discard(): Promise<void>;
}

export interface Picker {
  /** Resolves to nothing when the user cancels. */
  pick(): Promise<PickedFile[]>;
  /**
   * Removes the copies of all files picked or taken from the inbox, in earlier
   * launches too. Files that still wait in the inbox stay.
   */
  clearCopies(): Promise<void>;
}

/** Files that other apps hand over, by "Open in Citelamp" or Share. */
export interface Inbox {
  /** Gives each waiting file once, also those that came before the app's code ran. */
  take(): Promise<PickedFile[]>;
  /** Says that files may be waiting. Returns the way to stop listening. */
  onArrival(listener: () => void): () => void;
}

export interface Hasher {
  /** SHA-256 of the parts joined, as hex. */
  sha256(parts: Uint8Array[]): Promise<string>;
}

/** Dismissing the sheet is not an error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareMarkdownFile(path: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything the app needs from the device that it runs on. */
export interface Device {
  files: Files;
  picker: Picker;
  inbox: Inbox;
  pdfText: PdfText;
  hasher: Hasher;
  shareSheet: ShareSheet;
  keyValues: KeyValueStore;
  model: LocalModel;
  modelSupport: ModelSupport;
  copyText(text: string): Promise<void>;
  /** Lets the next launch be drawn in this appearance before the app's code runs. */
  rememberLaunchAppearance(appearance: Appearance): void;
  /** Keeps the screen on until every caller has called the release that it was given. */
  keepAwake(): () => void;
  newId(): string;
  now(): Date;
}
