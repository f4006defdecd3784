import {
  baselineOf,
  boxOf,
  isSameSize,
  median,
  pitchesOf,
  rowsOf,
  sharedWidth,
  sizeOf,
  widthOf,
} from './geometry';
import type { Line, Page, Row, Sheet } from './types';

/** A row near an edge of a page, with space between it and the rest. */
export interface EdgeRow {
  phrases: Row;
  text: string;
  edge: 'top' | 'bottom' | 'side';
  /** From that edge, or from the top if at a side, in points and as a share of the page's height. */
  distance: number;
  depth: number;
  size: number;
  isOutermost: boolean;
  /** Set once it is known to be no part of the text. */
  isRunning?: boolean;
}

/** What is kept of a page to compare it with others. */
export interface Edges {
  rows: EdgeRow[];
  /** The place and first words of each other row. */
  body: Set<string>;
  /** How near those come to each edge. */
  margins: { top: number; bottom: number };
  isPictured: boolean;
}

const MOST_ROWS = 4;
/** Shares of the page's height. Body text seldom comes as near to the edge as `MARGIN`. */
const ZONE = 0.2;
export const MARGIN = 0.075;

/** How many of the rows, counted from an edge, are set apart from the others. */
function countApart(
  rows: Row[],
  depthOf: (row: Row) => number,
  zone: number,
  usualPitch: number,
): number {
  let count = 0;
  for (
    let at = 0;
    at < MOST_ROWS && rows[at] && depthOf(rows[at]) < zone;
    at++
  ) {
    const [row, next] = [rows[at], rows[at + 1]];
    if (!next) {
      return at + 1;
    }
    const em = sizeOf(next);
    const pitch = Math.abs(baselineOf(next) - baselineOf(row));
    const leading = Math.max(usualPitch, 1.15 * em);
    const least =
      isSameSize(em, sizeOf(row)) && depthOf(row) > MARGIN
        ? Math.min(1.3 * leading, 2.6 * em)
        : Math.min(1.1 * leading, 1.7 * em);
    count = pitch > least ? at + 1 : count;
  }
  return count;
}

function edgeRowsOf(rows: Row[], { paper }: Sheet, isPictured: boolean) {
  const height = paper.bottom - paper.top;
  const isSparse = rows.length <= MOST_ROWS;
  const usualPitch = isSparse ? 0 : median(pitchesOf(rows));
  const zone = isSparse && isPictured ? 0.5 : ZONE;
  return (['top', 'bottom'] as const).flatMap(edge => {
    const inward = edge === 'top' ? rows : [...rows].reverse();
    const depthOf = (row: Row) =>
      Math.abs(baselineOf(row) - paper[edge]) / height;
    return inward
      .slice(0, countApart(inward, depthOf, zone, usualPitch))
      .map<EdgeRow>((row, index) => ({
        phrases: row,
        text: row.map(phrase => phrase.text).join(' '),
        edge,
        distance: depthOf(row) * height,
        depth: depthOf(row),
        size: sizeOf(row),
        isOutermost: index === 0,
      }));
  });
}

/** Some journals put the running title and the page number beside the text. */
function sideRowsOf(phrases: Line[]): EdgeRow[] {
  const long = phrases.filter(phrase => widthOf(phrase) > 15 * phrase.size);
  const text = boxOf(long);
  const beside = phrases.filter(
    phrase => sharedWidth(phrase, text) < -phrase.size,
  );
  const areFew = beside.length <= MOST_ROWS + 1 && long.length > beside.length;
  return (areFew ? beside : []).map(phrase => ({
    phrases: [phrase],
    text: phrase.text,
    edge: 'side',
    distance: phrase.baseline,
    depth: ZONE,
    size: phrase.size,
    isOutermost: false,
  }));
}

export function edgesOfPage({ sheets, isPictured }: Page): Edges {
  const body = new Set<string>();
  const margins = { top: Infinity, bottom: Infinity };
  // A page that is turned for a wide table keeps its header upright.
  const rows = sheets
    .filter((sheet, index) => index === 0 || sheet.angle === 0)
    .flatMap(sheet => {
      const all = rowsOf(sheet.phrases);
      const atEdges = edgeRowsOf(all, sheet, isPictured);
      const inner = all.filter(
        row => !atEdges.some(({ phrases }) => phrases === row),
      );
      for (const [{ baseline, text }] of inner) {
        body.add(`${Math.round(baseline)} ${text}`);
        margins.top = Math.min(margins.top, baseline - sheet.paper.top);
        margins.bottom = Math.min(
          margins.bottom,
          sheet.paper.bottom - baseline,
        );
      }
      return [...atEdges, ...sideRowsOf(inner.flat())];
    });
  return { rows, body, margins, isPictured };
}
