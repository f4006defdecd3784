import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PdfText } from '../../src/types/pdf';
import { PdfError } from '../../src/types/errors';
import { pageText } from './pageText';

interface PdfjsSetup {
  /** pdf.js takes the buffer over, so each call must return one of its own. */
  readBytes(path: string): Promise<Uint8Array>;
  /** The folder or URL of the pdfjs-dist package, ending in a slash. */
  packageRoot: string;
  /** Left out under Node, where pdf.js finds its worker itself. */
  workerSrc?: string;
}

function rethrowAsPdfError(cause: unknown): never {
  const isLocked = cause instanceof Error && cause.name === 'PasswordException';
  throw new PdfError(isLocked ? 'locked' : 'damaged', { cause });
}

async function readPage(pdf: PDFDocumentProxy, index: number) {
  const page = await pdf.getPage(index + 1);
  const { items } = await page.getTextContent();
  page.cleanup();
  return pageText(items.filter(item => 'str' in item));
}

export function createPdfjsText({
  readBytes,
  packageRoot,
  workerSrc,
}: PdfjsSetup): PdfText {
  return {
    async open(path) {
      const [pdfjs, data] = await Promise.all([
        import('pdfjs-dist/legacy/build/pdf.mjs'),
        readBytes(path),
      ]);
      if (workerSrc) {
        pdfjs.GlobalWorkerOptions.workerSrc = workerSrc;
      }
      const loading = pdfjs.getDocument({
        data,
        cMapUrl: `${packageRoot}cmaps/`,
        standardFontDataUrl: `${packageRoot}standard_fonts/`,
        isEvalSupported: false,
        verbosity: pdfjs.VerbosityLevel.ERRORS,
      });
      const pdf = await loading.promise.catch(async cause => {
        await loading.destroy();
        return rethrowAsPdfError(cause);
      });
      return {
        pageCount: pdf.numPages,
        readPage: index => readPage(pdf, index).catch(rethrowAsPdfError),
        close: () => loading.destroy(),
      };
    },
  };
}
