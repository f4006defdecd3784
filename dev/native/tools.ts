import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns what the program printed. A failure throws, with its error output. */
export function run(program: string, args: string[], cwd?: string): string {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(`${args.join(' ')} failed:\n${stderr || stdout}`);
  }
  return stdout;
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
