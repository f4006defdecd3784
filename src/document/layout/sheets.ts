import type { PdfRun, PrintedPage } from '../../types/pdf';
import { withAccentsJoined, withSignsJoined } from './accents';
import { withFields } from './fields';
import { isNear, lengthOf, median, share, widthOf } from './geometry';
import { joinRules } from './grids';
import { phrasesOf } from './phrases';
import { withStrikes } from './strikes';
import { exactAngle, runsByAngle, uprightBox } from './turning';
import type { Box, Page, Sheet } from './types';
import { joinPieces, piecesOf } from './words';

/** The invisible fonts of programs that recognise text. */
const RECOGNISED = /glyphless|ocr/i;

/** So many rules are no table. */
const A_DRAWING = 12_000;

const isAcross = (rule: Box) => widthOf(rule) > rule.bottom - rule.top;

/** A damaged file can give any numbers, and its words are kept all the same. */
function withSoundBox(run: PdfRun): PdfRun {
  const { text, x, y, width, size, angle = 0 } = run;
  return Number.isFinite(x + y + width + size + angle) && size > 0 && width >= 0
    ? run
    : { text, x: 0, y: 0, width: 0, size: 1 };
}

/** Text that was recognised in a scan has a guessed size on every line. */
function withEvenSizes({ runs, isPictured }: PrintedPage): PdfRun[] {
  if (!isPictured && !RECOGNISED.test(runs[0]?.font ?? '')) {
    return runs;
  }
  const size = median(runs.map(run => run.size));
  const isEven = share(runs, run => run.size === size) > 0.7;
  return isEven
    ? runs
    : runs.map(run =>
        isNear(run.size, 1.05 * size, 0.22 * size) ? { ...run, size } : run,
      );
}

function sheetOf(page: PrintedPage, roundAngle: number): Sheet {
  const angle = exactAngle(page.runs, roundAngle);
  const {
    width,
    height,
    runs,
    fields = [],
    rules = [],
    strikeOuts = [],
  } = page;
  const turnedRules =
    rules.length > A_DRAWING ? [] : rules.map(rule => uprightBox(rule, angle));
  const strokes = turnedRules.filter(isAcross);
  const { across, down } = joinRules({
    across: strokes,
    down: turnedRules.filter(rule => !isAcross(rule)),
  });
  const pieces = withStrikes(
    withSignsJoined(withAccentsJoined(piecesOf(runs, angle))),
    strokes,
    strikeOuts.map(box => uprightBox(box, angle)),
  );
  return {
    angle: roundAngle,
    paper: uprightBox({ x: 0, y: 0, width, height }, angle),
    phrases: phrasesOf(withFields(joinPieces(pieces), fields, angle), down),
    rules: { across, down },
  };
}

/** From an engine's runs, of whatever length, to phrases. */
export function pageOf(page: PrintedPage): Page {
  const groups = [...runsByAngle(withEvenSizes(page).map(withSoundBox))].sort(
    (a, b) => lengthOf(b[1]) - lengthOf(a[1]),
  );
  const [[mainAngle, mainRuns] = [0, []], ...others] = groups;
  const sheets = [
    sheetOf({ ...page, runs: mainRuns }, mainAngle),
    ...others.map(([angle, runs]) =>
      sheetOf({ width: page.width, height: page.height, runs }, angle),
    ),
  ];
  return {
    sheets: sheets.filter(sheet => sheet.phrases.length > 0),
    isPictured: page.isPictured ?? false,
  };
}
