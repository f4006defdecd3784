import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createPdfjsText } from './pdfjsText';

export const nodePdfText = createPdfjsText({
  // pdf.js refuses a Buffer.
  readBytes: async path => new Uint8Array(await readFile(path)),
  packageRoot: `${dirname(require.resolve('pdfjs-dist/package.json'))}/`,
});
