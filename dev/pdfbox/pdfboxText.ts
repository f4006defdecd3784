import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PdfError } from '../../src/types/errors';
import type { PdfText } from '../../src/types/pdf';
import { buildDesktopReader } from './build';

/** Main.kt exits with it. */
const LOCKED_STATUS = 2;

/** The Android app's own page reader, on a desktop JVM. */
export const pdfboxText: PdfText = {
  async open(path) {
    const { stdout } = await promisify(execFile)(
      'java',
      [...buildDesktopReader(), path],
      { maxBuffer: Infinity },
    ).catch(cause => {
      const code = cause.code === LOCKED_STATUS ? 'locked' : 'damaged';
      throw new PdfError(code, { cause });
    });
    const pages = stdout.split('\n').filter(Boolean);
    return {
      pageCount: pages.length,
      readPage: async index => JSON.parse(pages[index]),
      close: async () => {},
    };
  },
};
