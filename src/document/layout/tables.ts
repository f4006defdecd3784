import { startsInLowerCase } from '../sentenceBreaks';
import { isRightToLeft } from './direction';
import {
  baselineOf,
  boxOf,
  byLeft,
  cutWhere,
  isNear,
  least,
  most,
  share,
  sharedWidth,
  sizeOf,
  widthOf,
} from './geometry';
import { joinPhrases, lineOf } from './lines';
import { isFigure, wordCount } from './textClues';
import type { Box, Extent, Line, Row, Table, Word } from './types';

/** One printed line of a table, with its text under each column. */
interface Band {
  row: Row;
  cells: (Line | undefined)[];
}

const isIn = (column: Extent) => (phrase: Line) =>
  sharedWidth(column, phrase) >= 0;

/** Narrow phrases place the columns, so that one which spans several joins none. */
function columnsOf(rows: Row[]): Extent[] {
  const columns: Extent[] = [];
  for (const phrase of rows.flat().sort((a, b) => widthOf(a) - widthOf(b))) {
    const under = columns.filter(column => isIn(column)(phrase));
    if (under.length === 0) {
      columns.push({ left: phrase.left, right: phrase.right });
    } else if (under.length === 1) {
      under[0].left = Math.min(under[0].left, phrase.left);
      under[0].right = Math.max(under[0].right, phrase.right);
    }
  }
  return cutWhere(columns.sort(byLeft), (a, b) => areApart(rows, a, b)).map(
    parts => ({ left: parts[0].left, right: parts[parts.length - 1].right }),
  );
}

/** A wide space in one cell, or a title set off from its figures, makes no column. */
function areApart(rows: Row[], a: Extent, b: Extent): boolean {
  const [inA, inB] = [isIn(a), isIn(b)];
  const inBoth = rows.filter(row => row.some(inA) && row.some(inB));
  const spanning = inBoth.filter(row => row.some(p => inA(p) && inB(p)));
  const isTitleAlone = (isInside: typeof inA) =>
    !rows.slice(1).some(row => row.some(isInside));
  return inBoth.length === 0
    ? !isTitleAlone(inA) && !isTitleAlone(inB)
    : 2 * spanning.length <= inBoth.length;
}

export function isRuledBetween(above: Row, row: Row, rules: Box[]): boolean {
  const top = baselineOf(above);
  const bottom = baselineOf(row) - 0.6 * sizeOf(row);
  const isUnderline = (rule: Box) =>
    rule.top < top + 0.2 * above[0].size &&
    above.some(phrase => sharedWidth(rule, phrase) > 0.9 * widthOf(rule));
  return rules.some(
    rule =>
      rule.top > top &&
      rule.top < bottom &&
      row.some(phrase => sharedWidth(rule, phrase) > 0.9 * widthOf(phrase)) &&
      !isUnderline(rule),
  );
}

const linesUnder = (bands: Band[], column: number) =>
  bands.flatMap(band => band.cells[column] ?? []);

/** Whether a band's text wraps from the cells above, where only the words can tell. */
function wraps(bands: Band[], band: Band, columns: Extent[]): boolean {
  const filled = band.cells.flatMap((line, column) =>
    line ? { line, column, above: linesUnder(bands, column) } : [],
  );
  const isFull = ({ line, column, above }: (typeof filled)[0]) =>
    widthOf(above[above.length - 1]) + widthOf(line.words[0]) + line.size >
    widthOf(columns[column]);
  const goesOn = ({ line, above }: (typeof filled)[0]) =>
    startsInLowerCase(line.text) && !startsInLowerCase(above[0].text);
  const isWordy = ({ above }: (typeof filled)[0]) =>
    wordCount(above[0].text) > 1;
  const isPartial = columns.some(
    (_, column) => !band.cells[column] && linesUnder(bands, column).length > 0,
  );
  if (filled.some(({ above }) => above.length === 0)) {
    // Cells set at the foot or in the middle of their row start below the tallest.
    const wrapped = filled.filter(({ above }) => above.length > 0);
    return wrapped.length > 0 && wrapped.every(c => goesOn(c) && isFull(c));
  }
  if (!band.cells[0]) {
    return filled.every(isFull) || filled.some(goesOn);
  }
  return isPartial
    ? filled.every(isFull) &&
        (goesOn(filled[0]) || wordCount(filled[0].above[0].text) > 4)
    : goesOn(filled[0]) && filled.every(cell => isFull(cell) && isWordy(cell));
}

/** Groups printed lines into the table's rows. */
function tableRows(
  bands: Band[],
  columns: Extent[],
  rules: Box[],
  isGrid: boolean,
): Band[][] {
  const pitchOver = (at: number) =>
    (baselineOf(bands[at].row) - baselineOf(bands[at - 1].row)) /
    sizeOf(bands[at].row);
  const edges = bands.slice(1).map((band, at) => ({
    pitch: pitchOver(at + 1),
    isRuled: isRuledBetween(bands[at].row, band.row, rules),
  }));
  const leading = Math.min(
    1.5,
    least(edges, ({ pitch }) => (pitch < 0.95 ? 2 * pitch : pitch)),
  );
  const isMarked = ({ pitch, isRuled }: (typeof edges)[0]) =>
    isRuled || pitch > 1.15 * leading;
  const isFigureUnderFigure = (above: Band, band: Band) =>
    band.cells.some(
      (line, column) =>
        line &&
        isFigure(line.text) &&
        isFigure(above.cells[column]?.text ?? ''),
    );
  const isComplete = ({ cells }: Band) =>
    cells.every(line => line && !startsInLowerCase(line.text));
  // Rules or space may part every row, or only groups of rows.
  const marksEveryRow =
    edges.slice(1).some(isMarked) &&
    edges.every(
      (edge, at) =>
        isMarked(edge) ||
        !(
          isFigureUnderFigure(bands[at], bands[at + 1]) ||
          (at > 0 && bands[at].cells[0] && isComplete(bands[at + 1]))
        ),
    );
  const ruledEdges = edges.filter(edge => edge.isRuled).length;
  const figureEdges = edges.filter(
    (edge, at) =>
      !edge.isRuled && isFigureUnderFigure(bands[at], bands[at + 1]),
  ).length;
  if (
    ruledEdges >= 2 &&
    (marksEveryRow || (isGrid && 2 * figureEdges < ruledEdges))
  ) {
    return cutWhere(bands, (_, band, [first]) =>
      isRuledBetween(first.row, band.row, rules),
    );
  }

  return cutWhere(bands, (_, band, row, at) => {
    const edge = edges[at - 1];
    if (
      isMarked(edge) ||
      row.slice(-3).some(above => isFigureUnderFigure(above, band))
    ) {
      return true;
    }
    const rowEnd = most(row[0].row, phrase => phrase.order);
    const isDrawnWithin =
      least(band.row, phrase => phrase.order) < rowEnd &&
      rowEnd < least(bands[bands.length - 1].row, phrase => phrase.order);
    return !(
      edge.pitch < 0.95 ||
      (marksEveryRow && (band.cells.includes(undefined) || !row[0].cells[0])) ||
      isDrawnWithin ||
      wraps(row, band, columns)
    );
  });
}

/** In a tight table, the widest cells stand no further apart than words do. */
function cutAtColumns(phrase: Line, columns: Extent[]): Line[] {
  const spanned = columns.filter(column => isIn(column)(phrase));
  if (spanned.length < 2) {
    return [phrase];
  }
  const startsCell = (a: Word, b: Word) => (column: Extent) =>
    a.right < column.left &&
    sharedWidth(b, column) > 0 &&
    (isNear(b.left, column.left, 0.1 * b.size) ||
      b.left - a.right > 0.35 * b.size);
  return cutWhere(phrase.words, (a, b) => spanned.some(startsCell(a, b))).map(
    lineOf,
  );
}

export function isFilled({ cells }: Table): boolean {
  const hasTwo = (row: Line[][]) =>
    row.filter(cell => cell.length > 0).length > 1;
  return cells.length > 1 && share(cells, hasTwo) >= 0.5;
}

/** `grid` gives the columns where they are known. */
export function tableOf(rows: Row[], rules: Box[], grid?: Extent[]): Table {
  const phrases = rows.flat();
  const extents = grid ?? columnsOf(rows);
  const columns = isRightToLeft(phrases.map(phrase => phrase.text).join(''))
    ? [...extents].reverse()
    : extents;
  const bands = rows.map(printed => {
    const row = printed.flatMap(phrase => cutAtColumns(phrase, columns));
    const homes = row.map(phrase =>
      columns.findIndex(column => isIn(column)(phrase)),
    );
    const cells = columns.map((_, column) => {
      const inside = row.filter((__, at) => homes[at] === column);
      return inside.length > 0 ? joinPhrases(inside) : undefined;
    });
    return { row, cells };
  });
  return {
    ...boxOf(phrases),
    columns: extents,
    order: least(phrases, phrase => phrase.order),
    cells: tableRows(bands, columns, rules, Boolean(grid)).map(row =>
      columns.map((_, column) => linesUnder(row, column)),
    ),
  };
}
