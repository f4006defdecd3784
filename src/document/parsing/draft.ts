import type { TextRange } from '../../types/document';
import type { Block, BlockKind, Reading, Span } from '../../types/reading';
import { readingOf, sliceReading } from '../reading';

/** In a draft, "\n" is only wrapping. These stand for a break that was meant and for a cell's edge. */
export const KEPT_BREAK = '\r';
export const CELL_BREAK = '\u001F';

export interface Turn {
  speaker: string | null;
  /** It is a subtitle, which ends when its time is up and not with its sentence. */
  isCue: boolean;
}

/** A block as its source finds it, with the white space of the stored text. */
export interface Draft extends Pick<Block, 'kind' | 'level' | 'marker'> {
  reading: Reading;
  turn: Turn | null;
}

export interface ParsedBlock extends Block {
  /** What its sentences are made of. */
  live: Reading;
  turn: Turn | null;
  /** It continues the block before it in the middle of a line as it reads. */
  resumesLine: boolean;
}

export function draftOf(
  kind: BlockKind,
  spans: Span[],
  level = 0,
  marker: string | null = null,
): Draft {
  return { kind, level, marker, reading: readingOf(spans), turn: null };
}

/** The range less the white space at its ends. */
export function trimmed(text: string, { start, end }: TextRange): TextRange {
  const rest = text.slice(start, end).trimStart();
  const from = end - rest.length;
  return { start: from, end: from + rest.trimEnd().length };
}

export function trimmedReading(
  reading: Reading,
  range: TextRange = { start: 0, end: reading.text.length },
): Reading {
  const words = trimmed(reading.text, range);
  return words.end - words.start === reading.text.length
    ? reading
    : sliceReading(reading, words);
}

export function readingFrom(reading: Reading, start: number): Reading {
  return sliceReading(reading, { start, end: reading.text.length });
}

/** The ranges between the separators, within a range of the text. */
export function splitRange(
  text: string,
  range: TextRange,
  separator: string,
): TextRange[] {
  let next = range.start;
  return text
    .slice(range.start, range.end)
    .split(separator)
    .map(({ length }) => {
      const start = next;
      next += length + separator.length;
      return { start, end: start + length };
    });
}
