import { cpSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const PDFJS = 'node_modules/pdfjs-dist';

const SOURCES_BY_URL = {
  'icon.svg': 'assets/icon.svg',
  'pdfjs/cmaps': `${PDFJS}/cmaps`,
  'pdfjs/standard_fonts': `${PDFJS}/standard_fonts`,
  'pdfjs/worker.mjs': `${PDFJS}/legacy/build/pdf.worker.min.mjs`,
};

/** Gathers the files that are served as they are into Vite's public folder. */
export function staticFiles(projectRoot: string): Plugin {
  return {
    name: 'citelamp:static-files',
    config() {
      const publicDir = join(projectRoot, 'build/preview-static');
      for (const [url, source] of Object.entries(SOURCES_BY_URL)) {
        cpSync(join(projectRoot, source), join(publicDir, url), {
          recursive: true,
        });
      }
      return { publicDir };
    },
  };
}
