import type { SourceText, TextRange } from '../../types/document';
import { enclosuresIn } from '../markdown/enclosures';
import { pageAround } from '../pages';
import { remembered } from '../remembered';
import { bestCut, type Cut, CUTS } from './cuts';

/**
 * A text is read in windows. Each cell of a grid offers its best cut as an edge,
 * so a window is found without reading what comes before it.
 */
const CELL = 640;
/** A cut gives way to a better one this many cells off, nearest first, so ordinary blocks stay whole. */
const RIVALS = [1, 2, 3, 4, 5, 6].flatMap(cells => [cells, -cells]);
const STRETCH = 3 * CELL;
const SHORT_ENCLOSURE = 8000;
/** Without marks, a page's footnotes and line numbers show only in the whole of it. */
const LONGEST_PAGE = 12_000;

const TEXT_CUTS = [/\n[ \t]*\n/, ...CUTS];
const MARKDOWN_CUTS = [
  /\n(?:[ \t]*\n(?=\S)|(?=#{1,6} |[-*+] ))/,
  /\n(?=\d{1,9}[.)] |\|(?! ?:?-))/,
  /\n(?:[ \t>]*\n|(?=[ \t]+[-*+] ))/,
  ...CUTS,
];

const cutOfCell = remembered((source, start): Cut => {
  const page = pageAround(source, start);
  if (start === page.start || start + CELL >= page.end) {
    return { offset: start === page.start ? start : page.end, rank: 0 };
  }
  const patterns = source.kind === 'markdown' ? MARKDOWN_CUTS : TEXT_CUTS;
  return bestCut(source.text, { start, end: start + CELL }, patterns);
});

function splitsShortEnclosure(source: SourceText, offset: number): boolean {
  return (
    source.kind === 'markdown' &&
    enclosuresIn(source, { start: offset, end: offset }).some(
      ({ start, end }) => end - start < SHORT_ENCLOSURE,
    )
  );
}

function edgeOfCell(
  source: SourceText,
  page: TextRange,
  cell: number,
): number | null {
  const { offset, rank } = cutOfCell(source, cell);
  const isRivalled = (test: (rival: number, rivalRank: number) => boolean) =>
    RIVALS.some(step => {
      const rival = cell + step * CELL;
      return (
        rival >= page.start &&
        rival < page.end &&
        test(rival, cutOfCell(source, rival).rank)
      );
    });
  // A cut through a block shows in the Reader, so of equal ones only the first in a stretch is made.
  const stretch = cell - ((cell - page.start) % STRETCH);
  const givesWay =
    rank > 0 &&
    isRivalled(
      (rival, rivalRank) =>
        rivalRank < rank ||
        (rivalRank === rank && stretch <= rival && rival < cell),
    );
  return givesWay || splitsShortEnclosure(source, offset) ? null : offset;
}

/** Windows tile each page, and are the same whichever is asked for first. */
export function windowAt(source: SourceText, offset: number): TextRange {
  const page = pageAround(source, offset);
  if (
    source.kind === 'pdf' &&
    !source.printMarks &&
    page.end - page.start <= LONGEST_PAGE
  ) {
    return page;
  }
  const nearestEdge = (step: number) => {
    let cell = offset - ((offset - page.start) % CELL);
    for (; cell >= page.start && cell < page.end; cell += step) {
      const edge = edgeOfCell(source, page, cell);
      if (edge !== null && edge > offset === step > 0) {
        return edge;
      }
    }
    return step > 0 ? page.end : page.start;
  };
  return { start: nearestEdge(-CELL), end: nearestEdge(CELL) };
}

/** A start up to `margin` before the offset, which is a line's start if there is one. */
export function contextStart(
  text: string,
  offset: number,
  margin: number,
  floor = 0,
): number {
  const start = offset - margin;
  return start <= floor
    ? floor
    : start + text.slice(start, offset - 1).indexOf('\n') + 1;
}
