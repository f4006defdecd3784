import type { Files } from '../../../../src/types/files';

export type FileOperations = Omit<Files, 'dataDir' | 'cacheDir'>;
export type OperationName = keyof FileOperations;

export interface FileRequest {
  id: number;
  name: OperationName;
  args: unknown[];
}

export type FileReply =
  { id: number; result: unknown } | { id: number; error: unknown };

/** The buffers to hand over with a message, which saves copying them. */
export function buffersOf(values: unknown[]): Transferable[] {
  return values
    .filter(value => value instanceof Uint8Array)
    .map(bytes => bytes.buffer);
}
