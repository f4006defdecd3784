import type { PdfRun, PrintedPage } from '../../types/pdf';
import { withAccentsJoined } from './accents';
import { withFields } from './fields';
import { lengthOf, widthOf } from './geometry';
import { joinRules } from './grids';
import { phrasesOf } from './phrases';
import { withStrikes } from './strikes';
import { runsByAngle, uprightBox } from './turning';
import type { Box, Page, Sheet } from './types';
import { joinPieces, piecesOf } from './words';

const isAcross = (rule: Box) => widthOf(rule) > rule.bottom - rule.top;

/** A damaged file can give any numbers, and its words are kept all the same. */
function withSoundBox(run: PdfRun): PdfRun {
  const { text, x, y, width, size, angle = 0 } = run;
  return Number.isFinite(x + y + width + size + angle) && size > 0 && width >= 0
    ? run
    : { text, x: 0, y: 0, width: 0, size: 1 };
}

function sheetOf(page: PrintedPage, angle: number): Sheet {
  const {
    width,
    height,
    runs,
    fields = [],
    rules = [],
    strikeOuts = [],
  } = page;
  const turnedRules = rules.map(rule => uprightBox(rule, angle));
  const across = turnedRules.filter(isAcross);
  const down = turnedRules.filter(rule => !isAcross(rule));
  const pieces = withStrikes(
    withAccentsJoined(piecesOf(runs, angle)),
    across,
    strikeOuts.map(box => uprightBox(box, angle)),
  );
  return {
    angle,
    paper: uprightBox({ x: 0, y: 0, width, height }, angle),
    phrases: phrasesOf(withFields(joinPieces(pieces), fields, angle), down),
    rules: joinRules({ across, down }),
  };
}

/** From an engine's runs, of whatever length, to phrases. */
export function pageOf(page: PrintedPage): Page {
  const groups = [...runsByAngle(page.runs.map(withSoundBox))].sort(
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
