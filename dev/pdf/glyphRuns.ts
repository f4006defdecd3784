import { RIGHT_TO_LEFT } from '../../src/document/layout/direction';
import type { PdfRun } from '../../src/types/pdf';
import { apply, type Matrix } from './matrix';

interface Font {
  name?: string;
  fontMatrix?: Matrix;
  bbox?: number[];
  vertical?: boolean;
  isType3Font?: boolean;
  defaultVMetrics?: number[];
}

interface Glyph {
  unicode: string;
  width: number;
  isSpace: boolean;
  vmetric?: number[];
}

/** The text state of ISO 32000, section 9.3. */
export interface TextState {
  font: Font;
  fontSize: number;
  charSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  rise: number;
}

const GLYPH_UNIT = 0.001;
/** In ems. Glyphs that lie closer are sent as one run. */
const TOUCHING = 0.08;

/** A font of drawn glyphs can have any scale, which then only its box shows. */
function emOf({ font, fontSize }: TextState): number {
  const { isType3Font, bbox, fontMatrix } = font;
  const height =
    isType3Font && bbox && fontMatrix
      ? Math.abs((bbox[3] - bbox[1]) * fontMatrix[3])
      : 1;
  return Math.abs(fontSize) * (height > 4 ? height : 1);
}

/** Adds the runs that one operator shows, and gives how far it moves the pen in text space. */
export function showGlyphs(
  glyphs: (Glyph | number)[],
  state: TextState,
  matrix: Matrix,
  runs: PdfRun[],
): [number, number] {
  const { font, fontSize, charSpacing, wordSpacing, rise } = state;
  const [alongX, alongY] = font.vertical ? [0, -1] : [state.horizontalScale, 0];
  const [x, y] = apply(matrix, 0, rise);
  const stepX = matrix[0] * alongX + matrix[2] * alongY;
  const stepY = matrix[1] * alongX + matrix[3] * alongY;
  const step = Math.hypot(stepX, stepY);
  const area = Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]);
  const em = emOf(state);
  const size = (em * area) / Math.hypot(matrix[0], matrix[1]);
  const sign = Math.sign(fontSize);
  const angle = (Math.atan2(sign * stepY, sign * stepX) * 180) / Math.PI;
  const unit = fontSize * (font.fontMatrix?.[0] ?? GLYPH_UNIT);
  const spacingSign = font.vertical ? -1 : 1;

  let pen = 0;
  let open: PdfRun | null = null;
  let openStart = 0;
  let openEnd = 0;
  for (const glyph of glyphs) {
    if (typeof glyph === 'number') {
      pen -= spacingSign * glyph * fontSize * GLYPH_UNIT;
      continue;
    }
    const text = glyph.unicode;
    const metrics = font.vertical && (glyph.vmetric ?? font.defaultVMetrics);
    const standsAlone = RIGHT_TO_LEFT.test(text);
    if (!open || standsAlone || Math.abs(pen - openEnd) > TOUCHING * em) {
      open = {
        text: '',
        x: x + pen * stepX,
        y: y + pen * stepY,
        width: 0,
        size,
        angle,
        font: font.name,
      };
      openStart = pen;
      runs.push(open);
    }
    openEnd = pen + (metrics ? -metrics[0] : glyph.width) * unit;
    open.text += text;
    open.width = Math.abs(openEnd - openStart) * step;
    pen =
      openEnd + spacingSign * (charSpacing + (glyph.isSpace ? wordSpacing : 0));
    if (standsAlone || text === ' ') {
      open = null;
    }
  }
  return [pen * alongX, pen * alongY];
}
