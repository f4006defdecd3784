import type { SourceText, TextRange } from '../../types/document';
import { chunkEdge } from '../chunking/chunkEdge';
import { blocksAround } from '../text/layout/blocks';
import type { BlockStyle } from '../text/layout/line';
import { countUpTo } from '../../document/offsets';
import { widen } from '../text/snippet';
import { typesetBlock } from './reflow';

export type ReaderPart =
  | { kind: 'page'; page: number; start: number }
  | (TextRange & {
      kind: 'paragraph';
      style: BlockStyle;
      /** As long as the range, so that offsets map one to one. */
      display: string;
    });

/** Rows lie on a grid, so that each is found without reading those before it. */
const ROW_LENGTH = 2000;
/** How far an edge may move to reach a break. Under half a row, so edges keep their order. */
const REACH = 950;

export function rowCount(text: string): number {
  return Math.max(1, Math.ceil(text.length / ROW_LENGTH));
}

function rowStart(source: SourceText, index: number): number {
  const { text } = source;
  if (index <= 0 || index >= rowCount(text)) {
    return index <= 0 ? 0 : text.length;
  }
  const target = index * ROW_LENGTH;
  const reach = widen(text, { start: target, end: target }, REACH);
  const nearest = (offsets: number[]) =>
    offsets
      .filter(offset => reach.start < offset && offset < reach.end)
      .sort((a, b) => Math.abs(a - target) - Math.abs(b - target))
      .at(0);
  const blocks = blocksAround(source, reach);
  return (
    nearest(blocks.map(block => block.start)) ??
    nearest(blocks.flatMap(block => block.lines.map(line => line.start))) ??
    chunkEdge(text, target, reach)
  );
}

export function rowIndexAt(source: SourceText, offset: number): number {
  const last = rowCount(source.text) - 1;
  const index = Math.min(last, Math.round(offset / ROW_LENGTH));
  return Math.max(0, offset < rowStart(source, index) ? index - 1 : index);
}

function pageMarkers(pageStarts: number[], row: TextRange): ReaderPart[] {
  const pagesBefore = countUpTo(pageStarts, row.start - 1);
  return pageStarts
    .slice(pagesBefore, countUpTo(pageStarts, row.end - 1))
    .map((start, i) => ({ kind: 'page', page: pagesBefore + i + 1, start }));
}

function paragraphs(source: SourceText, row: TextRange): ReaderPart[] {
  return blocksAround(source, row).flatMap(block => {
    const start = Math.max(block.start, row.start);
    const end = Math.min(block.end, row.end);
    if (start >= end) {
      return [];
    }
    const display = typesetBlock(source.text, block).slice(
      start - block.start,
      end - block.start,
    );
    return { kind: 'paragraph', start, end, style: block.style, display };
  });
}

export function readerRow(source: SourceText, index: number): ReaderPart[] {
  const start = rowStart(source, index);
  const end = rowStart(source, index + 1);
  // Blank last pages start at the very end of the text.
  const isLast = index === rowCount(source.text) - 1;
  return [
    ...pageMarkers(source.pageStarts, { start, end: isLast ? end + 1 : end }),
    ...paragraphs(source, { start, end }),
  ].sort((a, b) => a.start - b.start);
}
