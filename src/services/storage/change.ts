import { serializeRecord } from './format';
import { encodeUtf8, type OnProgress } from './slices';

export interface FileWrite {
  path: string;
  slices: Uint8Array[];
  /** It drops words that the user has deleted or replaced, so no damaged copy of the file may stay. */
  purges?: boolean;
  /** Other files hold all that it does, so it can go for a while to make room. */
  isRedundant?: boolean;
  onProgress?: OnProgress;
}

export type Purging = Pick<FileWrite, 'purges'>;

/** One part of a commit. The parts take effect together or not at all. */
export interface Change {
  writes?: FileWrite[];
  removals?: string[];
  /** Brings what is held in memory up to date. */
  onCommit?(): void;
}

export async function recordWrite(
  path: string,
  record: object,
  options?: Omit<FileWrite, 'path' | 'slices'>,
): Promise<FileWrite> {
  return {
    ...options,
    path,
    slices: await encodeUtf8(serializeRecord(record)),
  };
}
