import type { PDFPageProxy } from 'pdfjs-dist';
import type { PdfText, PrintedPage } from '../../src/types/pdf';
import { PdfError } from '../../src/types/errors';
import { fieldsOf, strikeOutsOf } from './annotations';
import { readDrawing, type Layers, type Library } from './drawing';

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

async function readPage(
  pdfjs: Library,
  page: PDFPageProxy,
  layers: Layers,
): Promise<PrintedPage> {
  const viewport = page.getViewport({ scale: 1, rotation: 0 });
  const [drawn, annotations] = await Promise.all([
    readDrawing(pdfjs, page, viewport, layers),
    page.getAnnotations(),
  ]);
  page.cleanup();
  return {
    ...drawn,
    fields: fieldsOf(annotations, viewport.transform),
    strikeOuts: strikeOutsOf(annotations, viewport.transform),
  };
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
        // Nothing is drawn, so no picture is decoded and no font installed.
        maxImageSize: 0,
        disableFontFace: true,
        verbosity: pdfjs.VerbosityLevel.ERRORS,
      });
      try {
        const pdf = await loading.promise;
        const layers = await pdf.getOptionalContentConfig();
        return {
          pageCount: pdf.numPages,
          readPage: index =>
            pdf
              .getPage(index + 1)
              .then(page => readPage(pdfjs, page, layers))
              .catch(rethrowAsPdfError),
          close: () => loading.destroy(),
        };
      } catch (cause) {
        await loading.destroy();
        return rethrowAsPdfError(cause);
      }
    },
  };
}
