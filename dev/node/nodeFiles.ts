import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Files } from '../../src/types/files';

export function createNodeFiles(rootDir: string): Files {
  return {
    dataDir: resolve(rootDir, 'data'),
    cacheDir: resolve(rootDir, 'cache'),
    exists: async path => existsSync(path),
    list: dir => fs.readdir(dir),
    size: async path => (await fs.stat(path)).size,
    async read(path, position, length) {
      const file = await fs.open(path);
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await file.read(bytes, 0, length, position);
        return bytes.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    write: (path, bytes) => fs.writeFile(path, bytes),
    append: (path, bytes) => fs.appendFile(path, bytes),
    async flush(path) {
      const file = await fs.open(path);
      await file.sync().finally(() => file.close());
    },
    move: (from, to) => fs.rename(from, to),
    remove: path => fs.rm(path, { recursive: true }),
    async makeDir(path) {
      await fs.mkdir(path, { recursive: true });
    },
  };
}
