import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { MAX_PDF_CHARACTERS, MAX_PDF_PAGES } from '../../constants/limits';
import type { OpenPdf, PdfText } from '../../types/pdf';
import type { SourceText } from '../../types/document';
import { createPause } from '../pacing';
import type { OnProgress } from '../storage/slices';
import { ImportRefusal } from './ImportRefusal';
import { dropByteOrderMarks, normalizeLineEndings } from './normalize';

/** Keeps the words of two pages apart, and gives a blank page an offset of its own. */
const PAGE_END = '\n\n';
const LEGIBLE = /[^\s\uFFFD]/;

/**
 * Engines give NULs and lone surrogates for glyphs that they cannot map. Both
 * become U+FFFD before offsets are taken, so the text reads back as it was hashed.
 */
function storablePage(raw: string): string {
  const wellFormed = utf8toString(utf8fromStringLoose(raw));
  const withoutNuls = wellFormed.replaceAll('\0', '\uFFFD');
  return normalizeLineEndings(dropByteOrderMarks(withoutNuls));
}

async function readPages(
  pdf: OpenPdf,
  onProgress: OnProgress,
): Promise<SourceText> {
  if (pdf.pageCount > MAX_PDF_PAGES) {
    throw new ImportRefusal('tooManyPages');
  }
  const pause = createPause();
  const pages: string[] = [];
  const pageStarts: number[] = [];
  let length = 0;
  let hasText = false;

  for (let index = 0; index < pdf.pageCount; index++) {
    const given = await pdf.readPage(index);
    const raw =
      typeof given === 'string'
        ? given
        : given.runs.map(run => run.text).join(' ');
    if (length + raw.length > MAX_PDF_CHARACTERS) {
      throw new ImportRefusal('tooMuchText');
    }
    const page = storablePage(raw) + PAGE_END;
    pages.push(page);
    pageStarts.push(length);
    length += page.length;
    hasText ||= LEGIBLE.test(page);
    onProgress((index + 1) / pdf.pageCount);
    await pause();
  }

  if (!hasText) {
    throw new ImportRefusal('textlessPdf');
  }
  return { kind: 'pdf', text: pages.join(''), pageStarts, printMarks: null };
}

export async function readPdfFile(
  pdfText: PdfText,
  path: string,
  onProgress: OnProgress,
): Promise<SourceText> {
  const pdf = await pdfText.open(path);
  try {
    return await readPages(pdf, onProgress);
  } finally {
    await pdf.close();
  }
}
