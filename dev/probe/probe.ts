import { createInterface } from 'node:readline';
import { answer } from './answer';

async function replyTo(line: string): Promise<object> {
  try {
    return await answer(JSON.parse(line));
  } catch (error) {
    return { error: String(error) };
  }
}

/** Answers each JSON line on standard input with one on standard output. */
async function serve(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') {
      process.stdout.write(`${JSON.stringify(await replyTo(line))}\n`);
    }
  }
}

serve();
