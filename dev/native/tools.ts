import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns what the program printed. A failure throws, with its error output. */
export function run(program: string, args: string[]): string {
  return execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function reactNative(args: string[]): string {
  return run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

export function inScratchDir<Result>(work: (dir: string) => Result): Result {
  const dir = mkdtempSync(join(tmpdir(), 'citelamp-'));
  try {
    return work(dir);
  } finally {
    rmSync(dir, { recursive: true });
  }
}
