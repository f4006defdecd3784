import {
  baselineOf,
  isNear,
  isSameSize,
  lengthOf,
  pitchesOf,
  quantile,
  rowsOf,
  sizeOf,
} from './geometry';
import { endsSentence, startsSmall, wordCount } from './textClues';
import type { Line, Page, Row, Sheet } from './types';

/** A row near the top or the foot of a page, with space between it and the rest. */
export interface EdgeRow {
  phrases: Row;
  text: string;
  /** Each phrase without its numbers. */
  patterns: string[];
  /** Numbers that stand by themselves at either end. */
  folios: number[];
  edge: 'top' | 'bottom';
  /** From that edge, in points and as a share of the page. */
  distance: number;
  depth: number;
  size: number;
  isOutermost: boolean;
  /** Whether the page has text besides such rows. */
  hasBody: boolean;
  isOnPicture: boolean;
  /** Set once it is known to be a header or footer. */
  isRunning?: boolean;
}

/** The edge rows of another page, and how many pages later that is. */
export interface Neighbour {
  rows: EdgeRow[];
  offset: number;
}

const MOST_ROWS = 4;
/** Shares of the page's height. Body text seldom comes as near to the edge as `MARGIN`. */
const ZONE = 0.2;
const MARGIN = 0.075;

const ROMAN = '(?=[ivxl])l?x{0,3}(?:ix|iv|v?i{0,3})';
const NUMBERS = new RegExp(`\\d+|\\b${ROMAN}\\b`, 'gi');
const PAGE_NUMBER = new RegExp(
  `^(?:(?:page|seite|p[aá]gina|p\\.) )?[-–—[(]? ?(?:(?:[A-Z]{1,2}-)?\\d{1,3}|${ROMAN})(?: ?(?:/|of|von|de|sur) ?\\d+)? ?[-–—\\]]?$`,
  'i',
);

const patternOf = ({ text }: Line) =>
  text.replace(NUMBERS, '#').replaceAll(' ', '').toLowerCase();

function foliosOf(row: Row): number[] {
  const ends = [
    /^(?:page )?(\d{1,5})(?:$| [|·•/–—-])/i.exec(row[0].text),
    /(?:^|page |[|·•–—] )(\d{1,5})(?: ?(?:\/|of) ?\d+)?$/i.exec(
      row[row.length - 1].text,
    ),
  ];
  return ends.flatMap(match => (match ? Number(match[1]) : []));
}

/** How many of the rows, counted from an edge, are set apart from the others. */
function countApart(
  rows: Row[],
  leading: number,
  isInZone: (row: Row) => boolean,
) {
  let count = 0;
  for (let at = 0; at < MOST_ROWS && rows[at] && isInZone(rows[at]); at++) {
    const next = rows[at + 1];
    const pitch = next
      ? Math.abs(baselineOf(next) - baselineOf(rows[at]))
      : Infinity;
    const isOtherType = next && !isSameSize(sizeOf(next), sizeOf(rows[at]));
    if (
      pitch >
      (isOtherType ? Math.min(leading, 1.6 * sizeOf(next)) : 1.3 * leading)
    ) {
      count = at + 1;
    }
  }
  return count;
}

function edgeRowsOfSheet({ phrases, paper }: Sheet, page: Page): EdgeRow[] {
  const rows = rowsOf(phrases);
  const height = paper.bottom - paper.top;
  const isSparse = rows.length <= MOST_ROWS;
  const leading = isSparse
    ? 1.3 * sizeOf(rows[0])
    : quantile(pitchesOf(rows), 0.5);
  const zone = isSparse && page.isPictured ? 0.5 : ZONE;
  const found = (['top', 'bottom'] as const).flatMap(edge => {
    const inward = edge === 'top' ? rows : [...rows].reverse();
    const distanceOf = (row: Row) => Math.abs(baselineOf(row) - paper[edge]);
    const count = countApart(
      inward,
      Math.max(leading, 1.15 * sizeOf(inward[0])),
      row => distanceOf(row) < zone * height,
    );
    return inward.slice(0, count).map((row, index) => ({
      phrases: row,
      text: row.map(phrase => phrase.text).join(' '),
      patterns: row.map(patternOf),
      folios: foliosOf(row),
      edge,
      distance: distanceOf(row),
      depth: distanceOf(row) / height,
      size: sizeOf(row),
      isOutermost: index === 0,
      isOnPicture: page.isPictured,
    }));
  });
  const hasBody =
    page.sheets[0].phrases !== phrases ||
    rows.length > found.length ||
    (rows.length > 1 &&
      found.some(row => row.depth > MARGIN && endsSentence(row.text)));
  return found.map(row => ({ ...row, hasBody }));
}

/** A page turned for a wide table keeps its header upright. */
export function edgeRowsOf(page: Page): EdgeRow[] {
  return page.sheets
    .filter((sheet, index) => index === 0 || sheet.angle === 0)
    .flatMap(sheet => edgeRowsOfSheet(sheet, page));
}

const isInSamePlace = (a: EdgeRow, b: EdgeRow) =>
  a.edge === b.edge &&
  isNear(a.distance, b.distance, (a.isOnPicture ? 1.5 : 0.5) * a.size) &&
  isNear(a.size, b.size, 0.2 * a.size);

function hasSameWords(a: EdgeRow, b: EdgeRow, offset: number): boolean {
  const numbersOf = ({ text }: Line) => (text.match(/\d+/g) ?? []).map(Number);
  const repeated = a.phrases.filter((phrase, at) =>
    b.phrases.some((other, otherAt) => {
      if (a.patterns[at] !== b.patterns[otherAt]) {
        return false;
      }
      const others = numbersOf(other);
      return numbersOf(phrase).every((number, index) =>
        [number, number + offset, undefined].includes(others[index]),
      );
    }),
  );
  return lengthOf(repeated) >= 0.6 * lengthOf(a.phrases);
}

function isRepeated(row: EdgeRow, neighbours: Neighbour[], bodySize: number) {
  const pagesWith = (test: (other: EdgeRow, offset: number) => boolean) =>
    neighbours.filter(({ rows, offset }) =>
      rows.some(other => isInSamePlace(row, other) && test(other, offset)),
    );
  const isInMargin = row.depth < MARGIN;
  const isSmall = row.size < 0.95 * bodySize;
  const isLarge =
    row.size > 1.14 * bodySize || (!isSmall && row.phrases[0].face.isBold);
  const isStamp = row.isOnPicture && !row.hasBody;
  const readsAsBody =
    (endsSentence(row.text) ||
      startsSmall(row.text) ||
      wordCount(row.text) > 9) &&
    row.phrases.length === 1 &&
    (!isSmall || /^[\d⁰¹²³⁴-⁹*†]/.test(row.text));
  if (readsAsBody && !isInMargin && !isStamp) {
    return false;
  }
  const counted = pagesWith((other, offset) =>
    row.folios.some(folio => other.folios.includes(folio + offset)),
  );
  if (counted.length >= Math.min(2, neighbours.length || 1)) {
    return true;
  }
  const same = pagesWith(
    (other, offset) =>
      (row.hasBody || other.hasBody || isInMargin || isStamp) &&
      hasSameWords(
        row,
        other,
        isLarge && row.edge === 'top' && !isInMargin ? 0 : offset,
      ),
  );
  if (isLarge && row.edge === 'top' && !isStamp) {
    // A title that several slides share is a heading. One on every page is a heading once.
    return (
      same.length >= 0.5 * neighbours.length &&
      same.length > 0 &&
      (row.size <= 1.14 * bodySize ||
        (same.length === neighbours.length &&
          same.some(({ offset }) => offset < 0)))
    );
  }
  return (
    same.length > 0 ||
    (!readsAsBody &&
      pagesWith(
        other =>
          other.isRunning === true &&
          isSameSize(row.size, other.size) &&
          other.isOutermost === row.isOutermost,
      ).length > 1)
  );
}

/** What shows by itself that it is no part of the text. */
function standsOutside(row: EdgeRow, bodySize: number): boolean {
  if (PAGE_NUMBER.test(row.text)) {
    return (
      (row.isOutermost || row.depth < 1.5 * MARGIN) && row.size < 1.4 * bodySize
    );
  }
  if (row.hasBody) {
    return (
      row.depth < MARGIN &&
      row.size < 0.95 * bodySize &&
      row.isOutermost &&
      !endsSentence(row.text) &&
      !/^[⁰¹²³⁴-⁹*†]/.test(row.text)
    );
  }
  const isSmallPrint = row.size <= 14 && wordCount(row.text) <= 16;
  return row.isOnPicture
    ? isSmallPrint && row.depth < 1.5 * MARGIN
    : isSmallPrint && row.depth < MARGIN && row.edge === 'bottom';
}

/** Marks a page's running headers and footers, page numbers and stamps. */
export function markRunning(
  rows: EdgeRow[],
  neighbours: Neighbour[],
  bodySize: number,
) {
  for (const row of rows) {
    row.isRunning =
      standsOutside(row, bodySize) || isRepeated(row, neighbours, bodySize);
  }
}
