import { serializeRecord } from './format';
import type { FileWrite } from './journal';
import { encodeUtf8 } from './slices';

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
): Promise<FileWrite> {
  return { path, slices: await encodeUtf8(serializeRecord(record)) };
}
