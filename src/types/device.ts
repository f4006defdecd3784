import type { LocalModel, ModelSupport } from './model';
import type { Appearance } from './settings';

/** Paths are absolute, with no scheme and no percent escapes. */
export interface Files {
  /** The app's own folder for what the user keeps. It may not exist yet. */
  dataDir: string;
  /** The app's own folder for exports, which the system may empty. It may not exist yet. */
  cacheDir: string;
  exists(path: string): Promise<boolean>;
  /** The names in a folder. */
  list(dir: string): Promise<string[]>;
  size(path: string): Promise<number>;
  read(path: string, position: number, length: number): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves one file. iOS refuses a destination that exists. */
  move(from: string, to: string): Promise<void>;
  /** Recursive, and rejects a missing path. Android resolves even when it failed. */
  remove(path: string): Promise<void>;
  /** Makes parents too, and keeps the folder out of cloud backups. */
  makeDir(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number | null;
  /** Resolves to the path of a private copy that `Files` and `PdfText` can read. */
  copy(): Promise<string>;
}

export interface Picker {
  /** Resolves to nothing when the user cancels. */
  pick(): Promise<PickedFile[]>;
  /** Removes every private copy, those of earlier launches too. */
  clearCopies(): Promise<void>;
}

export interface OpenPdf {
  pageCount: number;
  /** The text of one page, counted from 0. A page without text gives "". */
  readPage(index: number): Promise<string>;
  close(): Promise<void>;
}

/** Rejects with a `PdfError`. */
export interface PdfText {
  open(path: string): Promise<OpenPdf>;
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
  pdfText: PdfText;
  hasher: Hasher;
  shareSheet: ShareSheet;
  keyValues: KeyValueStore;
  model: LocalModel;
  modelSupport: ModelSupport;
  copyText(text: string): Promise<void>;
  /** Lets the next launch be drawn in this appearance before the app's code runs. */
  rememberLaunchAppearance(appearance: Appearance): void;
  newId(): string;
  now(): Date;
}
