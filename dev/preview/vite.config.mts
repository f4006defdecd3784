import { join } from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { reactNative } from './vite/reactNative.mts';
import { staticFiles } from './vite/staticFiles.mts';

const projectRoot = join(import.meta.dirname, '../..');

export default defineConfig({
  root: import.meta.dirname,
  base: './',
  appType: 'mpa',
  plugins: [reactNative(), staticFiles(projectRoot)],
  css: {
    postcss: {
      plugins: [tailwindcss(join(projectRoot, 'tailwind.config.ts'))],
    },
  },
  // The library belongs to the origin, so another port would show an empty one.
  server: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: join(projectRoot, 'build/preview'),
    emptyOutDir: true,
    // The app is one bundle, as on a phone, and is served from this computer.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
