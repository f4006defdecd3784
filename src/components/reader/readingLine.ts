import type { ReaderPart } from '../../evidence/display/readerRows';

/** How far down the screen the user is taken to be reading. Jumps land there. */
export const READING_LINE = 1 / 3;

/** Where the top of the list must be: a row, and how far into it. */
export interface Landing {
  row: number;
  depth: number;
}

/** The offset of the text drawn `depth` points below the top of a row, if any is. */
export function offsetAtDepth(
  parts: ReaderPart[],
  heightOf: (part: ReaderPart) => number | undefined,
  depth: number,
): number | null {
  let top = 0;
  for (const part of parts) {
    const height = heightOf(part);
    if (height === undefined) {
      return null;
    }
    if (depth >= top && depth < top + height) {
      const length = part.kind === 'page' ? 0 : part.end - part.start;
      return part.start + Math.floor((length * (depth - top)) / height);
    }
    top += height;
  }
  return null;
}
