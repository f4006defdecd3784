import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { codePointEdge } from '../../document/codePoints';
import type { Files } from '../../types/files';
import { createPause } from '../pacing';

/** Bytes or characters handled in one task. */
export const SLICE_LENGTH = 512 * 1024;

/** Gets the share done, from 0 to 1. It stops the work by throwing. */
export type OnProgress = (fraction: number) => void;

export const byteLengthOf = (slices: Uint8Array[]) =>
  slices.reduce((sum, slice) => sum + slice.length, 0);

export async function readSlices(
  files: Files,
  path: string,
  onSlice: (bytes: Uint8Array, fraction: number) => void,
): Promise<void> {
  const pause = createPause();
  const size = await files.size(path);
  for (let position = 0; position < size;) {
    const length = Math.min(SLICE_LENGTH, size - position);
    const bytes = await files.read(path, position, length);
    if (bytes.length === 0) {
      throw new Error('The file is shorter than its size.');
    }
    position += bytes.length;
    onSlice(bytes, position / size);
    await pause();
  }
}

export async function writeSlices(
  files: Files,
  path: string,
  slices: Uint8Array[],
  onProgress?: OnProgress,
): Promise<void> {
  const pause = createPause();
  for (const [index, bytes] of slices.entries()) {
    await (index === 0 ? files.write(path, bytes) : files.append(path, bytes));
    onProgress?.((index + 1) / slices.length);
    await pause();
  }
}

export async function encodeUtf8(text: string): Promise<Uint8Array[]> {
  const pause = createPause();
  const slices: Uint8Array[] = [];
  for (let start = 0; start < text.length;) {
    const end = codePointEdge(text, start + SLICE_LENGTH);
    slices.push(utf8fromString(text.slice(start, end)));
    start = end;
    await pause();
  }
  return slices;
}

/** Reads back exactly what `encodeUtf8` was given, and rejects any other bytes. */
export async function decodeUtf8(slices: Uint8Array[]): Promise<string> {
  const pause = createPause();
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  const pieces: string[] = [];
  for (const [index, bytes] of slices.entries()) {
    pieces.push(decoder.decode(bytes, { stream: index < slices.length - 1 }));
    await pause();
  }
  return pieces.join('');
}
