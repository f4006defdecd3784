/**
 * In points from the top left corner of the page's crop box, with y running
 * down. The page's own rotation need not be applied.
 */
export interface PdfBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Text in one font on one baseline: a line, a word or a single glyph. */
export interface PdfRun {
  /** In the order of reading. Spaces between runs may be given or left out. */
  text: string;
  /** Where the baseline starts: its left end with the text upright, also in right-to-left text. */
  x: number;
  y: number;
  /** The length along the baseline. */
  width: number;
  /** The font's size as printed. */
  size: number;
  /** Degrees clockwise that the baseline is turned: 90 for text that runs down, vertical writing too. */
  angle?: number;
  /** The font's PostScript name, such as "ABCDEF+Times-Bold". */
  font?: string;
}

/** A form field with its text, or whether its box is ticked. */
export interface PdfField extends PdfBox {
  value: string | boolean;
}

export interface PrintedPage {
  width: number;
  height: number;
  /** In the order of the file, less those in a layer that is switched off. */
  runs: PdfRun[];
  fields?: PdfField[];
  /** Straight strokes and filled rectangles, at most `MAX_RULE_THICKNESS` thick. */
  rules?: PdfBox[];
  /** What strike-out annotations cover, a box for each line. */
  strikeOuts?: PdfBox[];
  /** Whether one picture covers half of the page or more, as in a scan. */
  isPictured?: boolean;
}

export const MAX_RULE_THICKNESS = 3;

/** The text alone where an engine knows no boxes. */
export type PdfPage = PrintedPage | string;

export interface OpenPdf {
  pageCount: number;
  /** Pages count from 0. */
  readPage(index: number): Promise<PdfPage>;
  close(): Promise<void>;
}

/** Rejects with a `PdfError`. */
export interface PdfText {
  open(path: string): Promise<OpenPdf>;
}
