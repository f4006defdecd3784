export interface OpenPdf {
  pageCount: number;
  /** The text of one page, counted from 0. A page without text gives "". */
  readPage(index: number): Promise<string>;
  close(): Promise<void>;
}

/** Rejects with a `PdfError`. */
export interface PdfText {
  open(path: string): Promise<OpenPdf>;
}
