import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { Platform } from './sources';
import { inScratchDir, reactNative, run } from './tools';

export interface ReleaseBundle {
  code: string;
  /** Relative to the project's root. */
  modules: string[];
  bytecodeBytes: number;
}

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const HERMESC_DIR = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIR}/hermesc`;

function modulesIn({ sections }: IndexedSourceMap): string[] {
  return sections
    .flatMap(section => section.map.sources)
    .map(path => relative('.', path));
}

/** Bundles and compiles as the phone builds do. Throws if Metro or Hermes refuses. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  return inScratchDir(dir => {
    const [script, map, bytecode] = ['js', 'map', 'hbc'].map(extension =>
      join(dir, `index.${extension}`),
    );
    reactNative([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${script}`,
      `--sourcemap-output=${map}`,
    ]);
    run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
    return {
      code: readFileSync(script, 'utf8'),
      modules: modulesIn(JSON.parse(readFileSync(map, 'utf8'))),
      bytecodeBytes: statSync(bytecode).size,
    };
  });
}
