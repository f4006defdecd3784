import type { Files } from './files';
import type { LocalModel, ModelSupport } from './model';
import type { PdfText } from './pdf';
import type { Appearance } from './settings';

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
