import type { SourceText, TextRange } from '../types/document';
import type { Block } from '../types/reading';
import { firstWhere } from './offsets';
import { draftOf, type ParsedBlock } from './parsing/draft';
import { picturesIn } from './parsing/imageData';
import { parseWindow } from './parsing/parseWindow';
import { windowAt } from './parsing/windows';
import { overlaps } from './ranges';
import { extentOf } from './reading';
import { remembered } from './remembered';

interface Parsed extends TextRange {
  blocks: ParsedBlock[];
}

/** An embedded picture is a window of its own however long it is, and is never parsed. */
function locate(source: SourceText, offset: number) {
  const range = windowAt(source, offset);
  for (const spans of source.kind === 'pdf' ? [] : picturesIn(source, range)) {
    const picture = extentOf(spans);
    if (picture.end <= offset) {
      range.start = picture.end;
    } else if (picture.start > offset) {
      range.end = Math.min(range.end, picture.start);
    } else {
      return { range: picture, drafts: [draftOf('aside', spans)] };
    }
  }
  return { range };
}

const parsedFrom = remembered((source, start): Parsed => {
  const { range, drafts } = locate(source, start);
  return { start, end: range.end, blocks: parseWindow(source, range, drafts) };
});

const latestOf = remembered((): { parsed?: Parsed } => ({}));

function parsedAt(source: SourceText, offset: number): Parsed {
  const latest = latestOf(source);
  if (
    !latest.parsed ||
    offset < latest.parsed.start ||
    offset >= latest.parsed.end
  ) {
    latest.parsed = parsedFrom(source, locate(source, offset).range.start);
  }
  return latest.parsed;
}

/** Null outside the text. */
export function blockAt(
  source: SourceText,
  offset: number,
): ParsedBlock | null {
  if (offset < 0 || offset >= source.text.length) {
    return null;
  }
  const { blocks } = parsedAt(source, offset);
  return blocks[firstWhere(blocks, block => block.end > offset)];
}

export function parsedBlocksIn(
  source: SourceText,
  range: TextRange,
): ParsedBlock[] {
  const found: ParsedBlock[] = [];
  const end = Math.min(
    Math.max(range.end, range.start + 1),
    source.text.length,
  );
  for (let offset = Math.max(0, range.start); offset < end;) {
    const parsed = parsedAt(source, offset);
    found.push(...parsed.blocks.filter(block => overlaps(block, range)));
    offset = parsed.end;
  }
  return found;
}

/** The whole blocks that overlap the range. They are the same whatever range is asked for. */
export const blocksIn: (source: SourceText, range: TextRange) => Block[] =
  parsedBlocksIn;
