import { readFileSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

export type Platform = 'ios' | 'android';
export const PLATFORMS: Platform[] = ['ios', 'android'];

export interface Source {
  path: string;
  text: string;
}

const SOURCE_FILE = /\.(swift|mm?|kt)$/;
const NOT_OURS = /^(Pods|build|\..*)$/;

function sourcesIn(dir: string): Source[] {
  return readdirSync(dir, { withFileTypes: true }).flatMap(entry => {
    const path = join(dir, entry.name);
    if (entry.isDirectory()) {
      return NOT_OURS.test(entry.name) ? [] : sourcesIn(path);
    }
    return SOURCE_FILE.test(path)
      ? [{ path, text: readFileSync(path, 'utf8') }]
      : [];
  });
}

export function readNativeSources(): Source[] {
  return PLATFORMS.flatMap(sourcesIn);
}

function bare(code: string): string {
  return code.replace(/\/\/.*|\/\*[^]*?\*\/|\s/g, '').replaceAll(',)', ')');
}

/** Whether any of the files holds this code, layout and comments aside. */
export function holds(sources: Source[], code: string): boolean {
  return sources.some(({ text }) => bare(text).includes(bare(code)));
}

/** The files in the folder of the class that implements a module's spec. */
export function moduleSources(
  sources: Source[],
  module: string,
  platform: Platform,
): Source[] {
  const conformance =
    platform === 'ios' ? `<${module}Spec>` : `: ${module}Spec(`;
  const main = sources.find(source => holds([source], conformance));
  return sources.filter(
    ({ path }) => main && dirname(path) === dirname(main.path),
  );
}
