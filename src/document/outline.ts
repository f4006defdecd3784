import type { SourceText } from '../types/document';
import type { Heading } from '../types/reading';
import { blockAt, parsedBlocksIn } from './blocks';
import { pageRange } from './pages';
import { isLegible } from './plain/lines';
import { extentOf } from './reading';

export interface HeadingOptions {
  /** Awaited between slices of the work, so that the screen gets a turn. */
  pause?: () => Promise<void>;
  /** Once it aborts, the headings found so far are the result. */
  signal?: AbortSignal;
  /** Gets all the headings so far, after each slice that adds some. */
  onPartial?: (headings: Heading[]) => void;
}

const SLICE = 8000;
/** No stamp or running line is this long. */
const SURELY_TEXT = 600;

export async function headingsOf(
  source: SourceText,
  { pause, signal, onPartial }: HeadingOptions = {},
): Promise<Heading[]> {
  const headings: Heading[] = [];
  for (
    let from = 0;
    from < source.text.length && !signal?.aborted;
    from += SLICE
  ) {
    const found = parsedBlocksIn(source, { start: from, end: from + SLICE })
      .filter(
        block =>
          block.kind === 'heading' &&
          block.start >= from &&
          !block.continues &&
          block.live.text,
      )
      .map(({ live, level }) => ({
        ...extentOf(live.spans),
        text: live.text,
        level,
      }));
    if (found.length > 0) {
      headings.push(...found);
      onPartial?.(headings.slice());
    }
    await pause?.();
  }
  return headings;
}

/** Whether the page with this index, from 0, has more than asides and unmapped glyphs. */
export function pageHasText(source: SourceText, index: number): boolean {
  const { start, end } = pageRange(source, index);
  const middle = Math.floor((start + end) / 2);
  if (
    end - start > SURELY_TEXT &&
    isLegible(source.text.slice(middle, middle + 40))
  ) {
    return true;
  }
  let block = start < end ? blockAt(source, start) : null;
  while (block && !isLegible(block.live.text)) {
    block = block.end < end ? blockAt(source, block.end) : null;
  }
  return block !== null;
}

/** Their numbers, from 1. */
export function pagesWithoutText(source: SourceText): number[] {
  return source.pageStarts.flatMap((_, i) =>
    pageHasText(source, i) ? [] : i + 1,
  );
}
