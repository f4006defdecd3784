import { MAX_PDF_CHARACTERS, MAX_PDF_PAGES } from '../../constants/limits';
import { createLayout } from '../../document/layout/createLayout';
import { pagesWithoutText } from '../../document/outline';
import type { SourceText } from '../../types/document';
import type { OpenPdf, PdfPage, PdfText } from '../../types/pdf';
import { createPause } from '../pacing';
import type { OnProgress } from '../storage/slices';
import { ImportRefusal } from './ImportRefusal';
import { dropByteOrderMarks, normalizeLineEndings } from './normalize';

function characterCount(page: PdfPage): number {
  if (typeof page === 'string') {
    return page.length;
  }
  const { runs, fields = [] } = page;
  return (
    runs.reduce((count, { text }) => count + text.length, 0) +
    fields.reduce((count, { value }) => count + String(value).length, 0)
  );
}

async function readPages(
  pdf: OpenPdf,
  onProgress: OnProgress,
): Promise<SourceText> {
  if (pdf.pageCount > MAX_PDF_PAGES) {
    throw new ImportRefusal('tooManyPages');
  }
  const pause = createPause();
  const layout = createLayout();
  let characters = 0;

  for (let index = 0; index < pdf.pageCount; index++) {
    const page = await pdf.readPage(index);
    characters += characterCount(page);
    if (characters > MAX_PDF_CHARACTERS) {
      throw new ImportRefusal('tooMuchText');
    }
    layout.addPage(
      typeof page === 'string'
        ? normalizeLineEndings(dropByteOrderMarks(page))
        : page,
    );
    onProgress((index + 1) / pdf.pageCount);
    await pause();
  }

  const source = layout.finish();
  if (pagesWithoutText(source).length === pdf.pageCount) {
    throw new ImportRefusal('textlessPdf');
  }
  return source;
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
