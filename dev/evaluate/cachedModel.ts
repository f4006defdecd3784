import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LocalModel } from '../../src/types/model';

/** A server's fault must end the evaluation, and not count as a bad summary. */
function giveUp(cause: Error): never {
  throw new Error(
    `The model server gave no reply (${cause.message}). docs/summaries.md says how to start it.`,
    { cause },
  );
}

/** Keeps each reply on disk under its prompt's hash, since a reply takes minutes. */
export function cachedModel(model: LocalModel, dir: string): LocalModel {
  mkdirSync(dir, { recursive: true });
  return {
    ...model,
    async generate(prompt, options) {
      const hash = createHash('sha256').update(prompt).digest('hex');
      const path = join(dir, `${hash}.txt`);
      if (!existsSync(path)) {
        writeFileSync(
          path,
          await model.generate(prompt, options).catch(giveUp),
        );
      }
      return readFileSync(path, 'utf8');
    },
  };
}
