import type { SourceText, TextRange } from '../../types/document';
import type { RunKind } from '../../types/run';
import { chunkAt, chunkCount, type Chunk } from '../chunking/chunks';
import { rankChunks } from '../ranking/rankChunks';
import { sampleChunks } from '../sampling/sampleChunks';
import type { RunInput } from './job';
import { passageLines, passagesOf } from './passages';
import { estimateTokens } from './tokens';

/** More than a phone can read in the time of one run. */
const MAX_CHUNKS = 32;
/** Where the document is tasted to learn what a chunk of it costs. */
const PROBES = [0.1, 0.3, 0.5, 0.7, 0.9];

/** What the model is given to read. */
export interface Context {
  /** In document order. */
  chunks: Chunk[];
  passages: string[][];
  tokens: number;
}

function contextOf(chunks: Chunk[]): Context {
  const passages = passagesOf(chunks);
  return { chunks, passages, tokens: estimateTokens(passageLines(passages)) };
}

/** Takes fewer chunks until they fit. One is always sent, since the budget is an estimate. */
function fit(
  take: (count: number) => Chunk[],
  count: number,
  budget: number,
): Context {
  const context = contextOf(take(Math.max(1, count)));
  const { chunks, tokens } = context;
  return tokens <= budget || chunks.length <= 1
    ? context
    : fit(take, Math.floor(chunks.length * (budget / tokens)), budget);
}

function bestThatFit(ranked: Chunk[], budget: number): Context {
  const take = (count: number) =>
    ranked.slice(0, count).sort((a, b) => a.index - b.index);
  return fit(take, ranked.length, budget);
}

function sampleThatFits(
  source: SourceText,
  options: { kind: Exclude<RunKind, 'answer'>; alreadyRead: TextRange[] },
  budget: number,
): Context {
  const total = chunkCount(source.text);
  if (total === 0) {
    return contextOf([]);
  }
  const probeTokens = PROBES.reduce(
    (sum, at) =>
      sum + contextOf([chunkAt(source, Math.floor(at * total))]).tokens,
    0,
  );
  const likely = Math.floor((budget * PROBES.length) / probeTokens);
  // Touching chunks cost less, so a short document is first tried whole.
  const count = Math.min(total <= 2 * likely ? total : likely, MAX_CHUNKS);
  return fit(
    size => sampleChunks(source, { ...options, count: size }),
    count,
    budget,
  );
}

/** Gives as much as fits a budget of tokens. */
export type ChunkChooser = (budget: number) => Context;

export async function createChunkChooser(
  { kind, question, source, earlier }: RunInput,
  pause: () => Promise<void>,
): Promise<ChunkChooser> {
  if (kind === 'answer') {
    const ranked = await rankChunks(source, question ?? '', pause);
    return budget => bestThatFit(ranked, budget);
  }
  const alreadyRead = earlier.flatMap(outcome => outcome.contextRanges);
  return budget => sampleThatFits(source, { kind, alreadyRead }, budget);
}
