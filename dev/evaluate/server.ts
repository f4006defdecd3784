import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createLocalServerModel } from '../models/localServer';

/** A server's fault must end the evaluation, and not count as a bad summary. */
function giveUp(cause: unknown): never {
  console.error(
    'The model server gave no reply. docs/summaries.md says how to start it.',
    cause,
  );
  process.exit(1);
}

/** Keeps each reply on disk under its prompt's hash, since a reply takes minutes. */
export function connectToServer(port: number, dir: string) {
  const { model, modelSupport } = createLocalServerModel({ port });
  mkdirSync(dir, { recursive: true });
  return {
    support: modelSupport,
    tokensIn: async (text: string) =>
      (await modelSupport.countTokens(text)) ?? giveUp('It counts no tokens.'),
    async replyTo(prompt: string, maxChars: number): Promise<string> {
      const hash = createHash('sha256').update(prompt).digest('hex');
      const path = join(dir, `${hash}.txt`);
      if (!existsSync(path)) {
        const options = { maxChars, signal: new AbortController().signal };
        writeFileSync(
          path,
          await model.generate(prompt, options).catch(giveUp),
        );
      }
      return readFileSync(path, 'utf8');
    },
  };
}
