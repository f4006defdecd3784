import type { TextRange } from './document';

export type PrintRole =
  'heading' | 'table' | 'code' | 'footnote' | 'aside' | 'noteMark' | 'struck';

/** What a PDF's boxes showed of a stretch of its text. Only `noteMark` and `struck` lie inside a block. */
export interface PrintMark extends TextRange {
  role: PrintRole;
  /** Of a heading, from 1. */
  level?: number;
}
