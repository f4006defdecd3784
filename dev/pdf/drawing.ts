import type * as Pdfjs from 'pdfjs-dist';
import type { PrintedPage } from '../../src/types/pdf';
import { showGlyphs, type TextState } from './glyphRuns';
import { boxAround, IDENTITY, type Matrix } from './matrix';
import { rulesOf } from './rules';

export type Library = Pick<typeof Pdfjs, 'OPS' | 'Util' | 'AnnotationMode'>;
export type Layers = Awaited<
  ReturnType<Pdfjs.PDFDocumentProxy['getOptionalContentConfig']>
>;

interface State extends TextState {
  matrix: Matrix;
  leading: number;
}

const UNIT_SQUARE = [0, 0, 1, 1];

/**
 * Follows a page's drawing operators. pdf.js's own text content costs as much,
 * but guesses at spaces and direction, and shows no rules, layers or font names.
 */
export async function readDrawing(
  { OPS, Util, AnnotationMode }: Library,
  page: Pdfjs.PDFPageProxy,
  { width, height, transform }: Pdfjs.PageViewport,
  layers: Layers,
): Promise<PrintedPage> {
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  const drawn: Required<Omit<PrintedPage, 'fields' | 'strikeOuts'>> = {
    width,
    height,
    runs: [],
    rules: [],
    isPictured: false,
  };
  const saved: State[] = [];
  const shown: boolean[] = [];
  let state: State = {
    matrix: transform,
    font: {},
    fontSize: 0,
    charSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    rise: 0,
    leading: 0,
  };
  let lineStart = IDENTITY;
  let pen = IDENTITY;

  const moved = (matrix: Matrix, x: number, y: number): Matrix =>
    Util.transform(matrix, [1, 0, 0, 1, x, y]);

  async function setFont([id, size]: [string, number]) {
    state.fontSize = size;
    state.font = await new Promise(resolve => page.commonObjs.get(id, resolve));
  }

  for (let index = 0; index < fnArray.length; index++) {
    const args = argsArray[index];
    switch (fnArray[index]) {
      case OPS.save:
        saved.push({ ...state });
        break;
      case OPS.paintFormXObjectBegin:
        saved.push({ ...state });
        state.matrix = Util.transform(state.matrix, args[0] ?? IDENTITY);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = saved.pop() ?? state;
        break;
      case OPS.transform: {
        state.matrix = Util.transform(state.matrix, args);
        // Pictures are not decoded and so not listed, but each fills the unit square.
        const square = boxAround(state.matrix, UNIT_SQUARE);
        drawn.isPictured ||= 2 * square.width * square.height >= width * height;
        break;
      }
      case OPS.setFont:
        await setFont(args);
        break;
      case OPS.setGState:
        for (const [key, value] of args[0]) {
          if (key === 'Font') {
            await setFont(value);
          }
        }
        break;
      case OPS.setCharSpacing:
        state.charSpacing = args[0];
        break;
      case OPS.setWordSpacing:
        state.wordSpacing = args[0];
        break;
      case OPS.setHScale:
        state.horizontalScale = args[0] / 100;
        break;
      case OPS.setTextRise:
        state.rise = args[0];
        break;
      case OPS.setLeading:
        state.leading = args[0];
        break;
      case OPS.beginText:
        pen = lineStart = IDENTITY;
        break;
      case OPS.setTextMatrix:
        pen = lineStart = args[0];
        break;
      case OPS.setLeadingMoveText:
        state.leading = -args[1];
        pen = lineStart = moved(lineStart, args[0], args[1]);
        break;
      case OPS.moveText:
        pen = lineStart = moved(lineStart, args[0], args[1]);
        break;
      case OPS.nextLine:
        pen = lineStart = moved(lineStart, 0, -state.leading);
        break;
      case OPS.showText: {
        const runs = shown.includes(false) ? [] : drawn.runs;
        const matrix = Util.transform(state.matrix, pen);
        pen = moved(pen, ...showGlyphs(args[0], state, matrix, runs));
        break;
      }
      case OPS.constructPath: {
        const [paint, [path]] = args;
        if (path && paint !== OPS.endPath && !shown.includes(false)) {
          const isStroked = paint !== OPS.fill && paint !== OPS.eoFill;
          for (const rule of rulesOf(path, state.matrix, isStroked)) {
            drawn.rules.push(rule);
          }
        }
        break;
      }
      case OPS.beginMarkedContent:
      case OPS.beginMarkedContentProps:
        shown.push(args[0] !== 'OC' || Boolean(layers.isVisible(args[1])));
        break;
      case OPS.endMarkedContent:
        shown.pop();
        break;
    }
  }
  return drawn;
}
