import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Files } from '../../types/files';
import { readSlices, type OnProgress } from '../storage/slices';
import { ImportRefusal } from './ImportRefusal';
import { dropByteOrderMarks, normalizeLineEndings } from './normalize';

type Decoder = InstanceType<typeof TextDecoder>;

/** Without bytes it ends the stream, which fails if a character is unfinished. */
function decode(decoder: Decoder, bytes?: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch (cause) {
    throw new ImportRefusal(bytes ? 'wrongEncoding' : 'cutOffText', { cause });
  }
}

export async function readTextFile(
  files: Files,
  path: string,
  onProgress: OnProgress,
): Promise<string> {
  const pieces: string[] = [];
  let decoder: Decoder | undefined;
  let previous = '';
  let hasText = false;

  await readSlices(files, path, (bytes, fraction) => {
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
      fatal: true,
    });
    const piece = decode(decoder, bytes);
    // UTF-16 without a mark can be valid UTF-8, but for its NULs.
    if (piece.includes('\0')) {
      throw new ImportRefusal('wrongEncoding');
    }
    const splitsCrlf = previous.endsWith('\r') && piece.startsWith('\n');
    pieces.push(normalizeLineEndings(splitsCrlf ? piece.slice(1) : piece));
    previous = piece;
    hasText ||= piece.trim() !== '';
    onProgress(fraction);
  });

  if (decoder) {
    decode(decoder);
  }
  if (!hasText) {
    throw new ImportRefusal('empty');
  }
  return dropByteOrderMarks(pieces.join(''));
}
