import type { PagedRange, SourceText, TextRange } from '../../types/document';
import { pageAt } from '../../document/pages';
import { chunkEdge } from './chunkEdge';

export type Chunk = PagedRange & { index: number; text: string };

const LENGTH = 1200;
const MAX_CHUNK_LENGTH = 1300;
const OVERLAP = 150;
/** How far an edge may move to reach a break. */
const REACH = 90;

export function chunkCount(text: string): number {
  const steps = Math.ceil((text.length - OVERLAP) / (LENGTH - OVERLAP));
  return text === '' ? 0 : Math.max(1, steps);
}

/** Chunks lie on an even grid, so each is found without the others and the last is no stub. */
function stride(text: string): number {
  return (text.length - OVERLAP) / chunkCount(text);
}

function chunkStart(text: string, index: number): number {
  if (index === 0) {
    return 0;
  }
  const target = Math.round(index * stride(text));
  return chunkEdge(text, target, {
    start: target - REACH,
    end: target + REACH,
  });
}

function chunkEnd(text: string, index: number, start: number): number {
  if (index === chunkCount(text) - 1) {
    return text.length;
  }
  const target = chunkStart(text, index + 1) + OVERLAP;
  const limit = start + MAX_CHUNK_LENGTH;
  return chunkEdge(text, Math.min(target, limit), {
    start: target - REACH,
    end: Math.min(target + REACH, limit),
  });
}

export function chunkAt(
  { text, pageStarts }: SourceText,
  index: number,
): Chunk {
  const start = chunkStart(text, index);
  const end = chunkEnd(text, index, start);
  const page = pageAt(pageStarts, start);
  return { index, start, end, page, text: text.slice(start, end) };
}

/** The chunks that lie wholly inside a range. */
export function chunksWithin(source: SourceText, range: TextRange): Chunk[] {
  const first = Math.floor(range.start / stride(source.text));
  const last = Math.floor(range.end / stride(source.text));
  const length = Math.min(last + 1, chunkCount(source.text)) - first;
  return Array.from({ length }, (_, at) => chunkAt(source, first + at)).filter(
    chunk => range.start <= chunk.start && chunk.end <= range.end,
  );
}
