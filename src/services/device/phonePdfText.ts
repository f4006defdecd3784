import NativePdfText from '../../../specs/NativePdfText';
import type { PdfText } from '../../types/pdf';
import { PdfError } from '../../types/errors';
import { PDF_ERROR_CODES, rejectionCode } from './bridgeWords';

function throwPdfError(error: unknown): never {
  const code = rejectionCode(error, PDF_ERROR_CODES) ?? 'damaged';
  throw new PdfError(code, { cause: error });
}

export const phonePdfText: PdfText = {
  open: async path => ({
    pageCount: await NativePdfText.openDocument(path).catch(throwPdfError),
    readPage: index => NativePdfText.readPage(path, index).catch(throwPdfError),
    close: () => NativePdfText.closeDocument(path).catch(throwPdfError),
  }),
};
