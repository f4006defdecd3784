import { blocksIn } from '../../document/blocks';
import { countUpTo } from '../../document/offsets';
import { pageHasText } from '../../document/outline';
import type { SourceText, TextRange } from '../../types/document';
import type { Block } from '../../types/reading';

/** The start of a page, or a whole run of blank ones. */
export interface PageRow {
  kind: 'page';
  start: number;
  page: number;
  lastBlankPage: number | null;
}

export type ReaderRow = PageRow | Block;

/** The rows that start in a range: about a screenful, which is quick to draw. */
export interface Stretch extends TextRange {
  rows: ReaderRow[];
}

const STRETCH_LENGTH = 800;
const MOST_BLOCKS = 20;
const BLANK_STEP = 16_384;

const isShown = (block: Block) => block.text !== '' || block.marker !== null;

function nextInk(text: string, from: number): number {
  for (let at = from; at < text.length; at += BLANK_STEP) {
    const slice = text.slice(at, at + BLANK_STEP);
    const rest = slice.trimStart();
    if (rest) {
      return at + slice.length - rest.length;
    }
  }
  return text.length;
}

function endOfInk(text: string, upTo: number): number {
  for (let at = upTo; at > 0; at -= BLANK_STEP) {
    const start = Math.max(0, at - BLANK_STEP);
    const rest = text.slice(start, at).trimEnd();
    if (rest) {
      return start + rest.length;
    }
  }
  return 0;
}

function pageRows(source: SourceText, range: TextRange) {
  const { text, pageStarts } = source;
  const isBlank = (page: number) =>
    !text.slice(pageStarts[page - 1], pageStarts[page]).trim();
  // Blank last pages can start at the very end of the text.
  const end = range.end < text.length ? range.end - 1 : text.length;
  const lastPage = countUpTo(pageStarts, end);
  const rows: PageRow[] = [];
  let page = countUpTo(pageStarts, range.start - 1) + 1;
  for (; page <= lastPage; page++) {
    const start = pageStarts[page - 1];
    if (!isBlank(page)) {
      // A page with only a stamp lacks text, but its stamp still shows.
      const lastBlankPage = pageHasText(source, page - 1) ? null : page;
      rows.push({ kind: 'page', start, page, lastBlankPage });
    } else if (page === 1 || !isBlank(page - 1)) {
      let last = page;
      while (last < pageStarts.length && isBlank(last + 1)) {
        last += 1;
      }
      rows.push({ kind: 'page', start, page, lastBlankPage: last });
    }
  }
  return rows;
}

function stretchOf(
  source: SourceText,
  range: TextRange,
  blocks: Block[],
): Stretch {
  const placeOf = (row: ReaderRow) =>
    row.kind === 'page' ? row.start - 0.5 : row.start;
  const rows = [...pageRows(source, range), ...blocks];
  return { ...range, rows: rows.sort((a, b) => placeOf(a) - placeOf(b)) };
}

export function stretchAfter(source: SourceText, start: number): Stretch {
  const { text } = source;
  const from = nextInk(text, start);
  const reach = Math.min(text.length, from + STRETCH_LENGTH);
  const blocks =
    from < reach ? blocksIn(source, { start: from, end: reach }) : [];
  const shown = blocks.filter(isShown);
  const end = shown.at(MOST_BLOCKS)?.start ?? blocks.at(-1)?.end ?? reach;
  return stretchOf(source, { start, end }, shown.slice(0, MOST_BLOCKS));
}

export function stretchBefore(source: SourceText, end: number): Stretch {
  const to = endOfInk(source.text, end);
  const reach = Math.max(0, to - STRETCH_LENGTH);
  const blocks = reach < to ? blocksIn(source, { start: reach, end: to }) : [];
  const shown = blocks.filter(isShown);
  const start = shown.at(-MOST_BLOCKS - 1)?.end ?? blocks.at(0)?.start ?? reach;
  return stretchOf(source, { start, end }, shown.slice(-MOST_BLOCKS));
}

/** Enough to fill a phone's screen around an offset, however far into the text it lies. */
export function stretchesAround(source: SourceText, offset: number): Stretch[] {
  const start = Math.min(offset, source.text.length - 1);
  const [block] = blocksIn(source, { start, end: start + 1 });
  const middle = stretchAfter(source, block.start);
  const reach = STRETCH_LENGTH / 2;
  return [
    ...(middle.start > Math.max(0, offset - reach)
      ? [stretchBefore(source, middle.start)]
      : []),
    middle,
    ...(middle.end < Math.min(source.text.length, offset + reach)
      ? [stretchAfter(source, middle.end)]
      : []),
  ];
}
