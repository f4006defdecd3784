import type { PrintRole } from '../../types/printMarks';

/** Positions are in points, on the page as turned so that its text is upright. */
export interface Extent {
  left: number;
  right: number;
}

export interface Box extends Extent {
  top: number;
  bottom: number;
}

export interface Face {
  isBold: boolean;
  isItalic: boolean;
  isMonospace: boolean;
  name: string;
}

export interface Placed extends Extent {
  text: string;
  baseline: number;
  size: number;
  face: Face;
  /** Its place in the file. */
  order: number;
}

/** A word, or the part of one that has one size. Its text runs from left to right in any script. */
export interface Word extends Placed {
  /** Whether the file has a space before it. */
  isSpaced: boolean;
  isStruck: boolean;
}

/** A printed line, or a phrase: the part of one between wide gaps. */
export interface Line extends Placed {
  words: Word[];
  /** The text with `STRUCK` on both sides of what is struck out. */
  marked: string;
}

/** The phrases on one baseline, from left to right. */
export type Row = Line[];

export interface Table extends Box {
  /** The lines of each cell of each row. */
  cells: Line[][][];
  /** From left to right. */
  columns: Extent[];
  order: number;
}

export interface Rules {
  across: Box[];
  down: Box[];
}

/** The text of a page that runs at one angle. */
export interface Sheet {
  angle: number;
  paper: Box;
  phrases: Line[];
  rules: Rules;
}

export interface Page {
  /** The one with most text comes first. */
  sheets: Sheet[];
  isPictured: boolean;
}

export interface PageBlock extends Box {
  role: Exclude<PrintRole, 'noteMark' | 'struck'> | 'paragraph';
  lines: Line[];
  /** As in `Line`. */
  marked: string;
  /** Of a table. */
  columns?: Extent[];
}
