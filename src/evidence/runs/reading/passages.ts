import { overlaps } from '../../../document/ranges';
import type { SourceText } from '../../../types/document';
import type { Sentence } from '../../../types/reading';
import type { Chunk } from '../../chunking/chunks';
import { sentencesOfChunk } from '../../chunking/sentencesOfChunk';
import type { RunState } from '../runState';

/** What one request gives the model to read. */
export interface Passages {
  chunks: Chunk[];
  /** All of theirs, once each, in document order. */
  sentences: Sentence[];
  prompt: string;
  tokens: number;
}

interface Fitting {
  /** Up to so many chunks, in document order. */
  take(count: number): Chunk[] | Promise<Chunk[]>;
  count: number;
  promptFor(sentences: Sentence[]): string;
  budget: number;
}

/** What is left of a budget after the model found its prompt too long. */
export const SHRINK_AFTER_OVERFLOW = 0.7;

export function inOrder(sentences: Sentence[]): Sentence[] {
  const byStart = new Map(sentences.map(each => [each.start, each]));
  return [...byStart.values()].sort((a, b) => a.start - b.start);
}

export function sentencesOfChunks(source: SourceText, chunks: Chunk[]) {
  return inOrder(chunks.flatMap(chunk => sentencesOfChunk(source, chunk)));
}

/** Takes fewer chunks until their prompt fits. One is always sent, since the budget may be an estimate. */
export async function fitPassages(
  run: RunState,
  fitting: Fitting,
): Promise<Passages> {
  const { take, count, promptFor, budget } = fitting;
  await run.pause();
  const chunks = await take(Math.max(1, count));
  const sentences = sentencesOfChunks(run.source, chunks);
  const prompt = promptFor(sentences);
  const tokens = chunks.length === 0 ? 0 : await run.countTokens(prompt);
  return tokens <= budget || chunks.length <= 1
    ? { chunks, sentences, prompt, tokens }
    : fitPassages(run, {
        ...fitting,
        count: Math.floor(chunks.length * (budget / tokens)),
      });
}

/** A list goes on past its entries, and a summary past what the user left out. */
export function notCitedBefore(run: RunState, sentences: Sentence[]) {
  const cited = (run.earlier?.items ?? [])
    .filter(claim => run.task.isList || claim.leftOut)
    .flatMap(claim => claim.citations);
  return sentences.filter(each => !cited.some(range => overlaps(each, range)));
}
