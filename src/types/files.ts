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
  /** Forces a file's bytes, or the names in a folder, to the disk. */
  flush(path: string): Promise<void>;
  /** Moves one file. iOS refuses a destination that exists. */
  move(from: string, to: string): Promise<void>;
  /** Recursive, and rejects a missing path. Android resolves even when it failed. */
  remove(path: string): Promise<void>;
  /** Makes parents too, and keeps the folder out of cloud backups. */
  makeDir(path: string): Promise<void>;
}
