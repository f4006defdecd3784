import { Platform } from 'react-native';
import NativePdfText from '../../../specs/NativePdfText';
import type { PdfPage, PdfText } from '../../types/pdf';
import { PdfError } from '../../types/errors';
import { PDF_ERROR_CODES, rejectionCode } from './bridgeWords';
import { fromPdfKit } from './pdfKitPage';

function parsePage(json: string): PdfPage {
  const page = JSON.parse(json);
  return Platform.OS === 'ios' ? fromPdfKit(page) : page;
}

function throwPdfError(error: unknown): never {
  const code = rejectionCode(error, PDF_ERROR_CODES) ?? 'damaged';
  throw new PdfError(code, { cause: error });
}

export const phonePdfText: PdfText = {
  open: async path => ({
    pageCount: await NativePdfText.openDocument(path).catch(throwPdfError),
    readPage: index =>
      NativePdfText.readPage(path, index).then(parsePage).catch(throwPdfError),
    close: () => NativePdfText.closeDocument(path).catch(throwPdfError),
  }),
};
