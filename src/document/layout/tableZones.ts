import { isCaption, startsInLowerCase } from '../sentenceBreaks';
import {
  boxOf,
  cutWhere,
  isAligned,
  isNear,
  isSameSize,
  lastRowThat,
  least,
  lengthOf,
  median,
  most,
  pitchesOf,
  share,
  sharedWidth,
  sizeOf,
  widthOf,
} from './geometry';
import { crosses, type Gutter } from './gutters';
import { isFilled, tableOf } from './tables';
import {
  endsClause,
  isFigure,
  readsOn,
  startsWithBullet,
  wordCount,
} from './textClues';
import type { Box, Line, Row, Table } from './types';

/** The first stretch of paired rows with no heading or wide space inside. */
function firstTable(rows: Row[], gutter: Gutter): number[] | undefined {
  const paired = gutter.pairs.map(pair => pair.row);
  const usual = median(pitchesOf(paired.map(at => rows[at])));
  return cutWhere(paired, (from, to) => {
    const em = sizeOf(rows[to]);
    const stretch = rows.slice(from, to + 1);
    const widest = Math.max(...pitchesOf(stretch));
    return (
      widest > Math.max(to - from > 1 ? 2.4 * em : 3.5 * em, 1.7 * usual) ||
      stretch.slice(1, -1).some(row => sizeOf(row) > 1.12 * em)
    );
  }).find(stretch => stretch.length > 1);
}

/** Whether a row next to a table's first or last full row, `edge`, is part of it. */
function extendsTable(
  row: Row,
  pitch: number,
  edge: Row,
  core: Row[],
): boolean {
  const [first] = row;
  const em = sizeOf(edge);
  const isBelow = first.baseline > edge[0].baseline;
  const rowPitch = Math.max(...pitchesOf(core));
  const spansCells = (phrase: Line) =>
    edge.filter(cell => sharedWidth(cell, phrase) > 0).length > 1;
  if (
    row.some(spansCells) ||
    isCaption(first.text) ||
    !isSameSize(sizeOf(row), em)
  ) {
    return false;
  }
  const isWrapped =
    pitch < 0.95 * em ||
    (pitch < 1.5 * em && startsInLowerCase((isBelow ? first : edge[0]).text));
  const isFirstCell =
    isBelow &&
    isNear(pitch, rowPitch, 0.05 * em) &&
    isNear(first.left, edge[0].left, 0.1 * em) &&
    first.face.isBold === edge[0].face.isBold &&
    !endsClause(first.text);
  const isLaterCell =
    row.length > 1 ||
    (first.left > edge[0].right && first.left < boxOf(core.flat()).right);
  return isWrapped || isFirstCell || (isLaterCell && pitch < 1.2 * rowPitch);
}

/** For each edge between rows, how many lines the cells have whose sentences run across it. */
function linesCut({ cells }: Table): number[] {
  const leading = median(
    cells.flat().flatMap(cell => pitchesOf(cell.map(line => [line]))),
  );
  const widths = cells[0].map((_, at) =>
    most(
      cells.flatMap(row => row[at]),
      widthOf,
    ),
  );
  const isCut = (
    last: Line | undefined,
    next: Line | undefined,
    width: number,
  ) =>
    last &&
    next &&
    wordCount(last.text) > 2 &&
    readsOn(last.text, next.text) &&
    widthOf(last) > 0.65 * width &&
    next.baseline - last.baseline < 1.15 * (leading ?? 2.2 * last.size);
  return cells.slice(1).map(
    (row, at) =>
      row.flatMap((cell, column) => {
        const above = cells[at][column];
        return isCut(above.at(-1), cell[0], widths[column])
          ? [...above, ...cell]
          : [];
      }).length,
  );
}

/** Columns and margin notes can be drawn like cells. One line over another may be a list in lower case. */
function cutsSentences(table: Table): boolean {
  const cuts = linesCut(table);
  return share(cuts, lines => lines > (cuts.length > 1 ? 2 : 0)) > 0.3;
}

/** What tells a table with running text in its cells from columns of text. */
export function hasHeadedRows(table: Table): boolean {
  const { cells } = table;
  return (
    cells.length > 2 &&
    cells[0].every(cell => lengthOf(cell) < 30) &&
    share(cells.flat(), ([line]) => startsInLowerCase(line?.text ?? '')) <
      0.3 &&
    share(linesCut(table), Boolean) < 0.3
  );
}

/** The loose words of justified lines do not. */
function linesUp({ cells }: Table): boolean {
  const standsUnder = (a: Line, b: Line) =>
    a !== b &&
    (isAligned(a, b, 0.17 * a.size) || (isFigure(a.text) && isFigure(b.text)));
  const aligned = cells[0].flatMap((_, column) =>
    cells
      .flatMap(row => row[column])
      .map((line, __, lines) => lines.some(other => standsUnder(line, other))),
  );
  return share(aligned, Boolean) >= 0.6;
}

/** The table that a gutter runs through, if its rows can be read as one. */
export function tableAt(rows: Row[], gutter: Gutter, rules: Box[]) {
  const paired = firstTable(rows, gutter);
  if (!paired) {
    return null;
  }
  const [first, last] = [paired[0], paired[paired.length - 1]];
  const core = rows.slice(first, last + 1);
  const endFrom = (edge: number, step: 1 | -1) =>
    lastRowThat(
      rows,
      edge,
      step,
      (row, pitch) =>
        !crosses(row, gutter) && extendsTable(row, pitch, rows[edge], core),
    );
  const start = endFrom(first, -1);
  const end = endFrom(last, 1) + 1;
  const table = tableOf(rows.slice(start, end), rules);
  return isFilled(table) && linesUp(table) && !cutsSentences(table)
    ? { start, end, table }
    : null;
}

/** Of text drawn one column after the other, which is seldom a table. */
export function looksTabular(rows: Row[], { pairs }: Gutter): boolean {
  const phrases = rows.flat();
  const isPaired = share(rows, row => row.length > 1) >= 0.6;
  const hasValues =
    share(
      pairs,
      ({ before, after }) =>
        before.text.endsWith(':') ||
        isFigure(after.text) ||
        isFigure(before.text),
    ) >= 0.5;
  const hasShortCells =
    (share(rows, row => row.length > 2) >= 0.5 ||
      rows.every(row => row.length > 1)) &&
    share(phrases, ({ text }) => wordCount(text) <= 3) > 0.7 &&
    share(
      phrases,
      ({ text }) => startsWithBullet(text) || /, \d+$/.test(text),
    ) < 0.3;
  return isPaired && (hasValues || hasShortCells);
}

export function isDrawnByRows({ cells }: Table): boolean {
  const follows = (row: Line[][], at: number) =>
    least(row.flat(), line => line.order) >
    most(cells[at].flat(), line => line.order);
  return share(cells.slice(1), follows) > 0.7;
}
