import { MAX_PDF_CHARACTERS, MAX_PDF_PAGES } from '../../constants/limits';
import { createLayout } from '../../document/layout/createLayout';
import { characterCount } from '../../document/layout/crowdedPages';
import { pagesWithoutText } from '../../document/outline';
import type { SourceText } from '../../types/document';
import type { OpenPdf, PdfPage, PdfText } from '../../types/pdf';
import { createPause } from '../pacing';
import type { OnProgress } from '../storage/slices';
import { ImportRefusal } from './ImportRefusal';
import { dropByteOrderMarks, normalizeLineEndings } from './normalize';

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

  async function add(page: PdfPage, index: number) {
    layout.addPage(
      typeof page === 'string'
        ? normalizeLineEndings(dropByteOrderMarks(page))
        : page,
    );
    onProgress((index + 1) / pdf.pageCount);
    await pause();
  }

  const read = (index: number) =>
    index < pdf.pageCount ? pdf.readPage(index) : null;
  let page = await read(0);
  for (let index = 0; page !== null; index++) {
    characters += characterCount(page);
    if (characters > MAX_PDF_CHARACTERS) {
      throw new ImportRefusal('tooMuchText');
    }
    // The engine has a thread of its own, so it reads on during the layout.
    [page] = await Promise.all([read(index + 1), add(page, index)]);
  }

  await layout.writeHeld(pause);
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
