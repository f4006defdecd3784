import type { SourceText, TextRange } from '../../types/document';
import {
  chunkAt,
  chunkCount,
  chunksWithin,
  type Chunk,
} from '../chunking/chunks';
import { weighCandidates, type Candidate } from './candidates';
import type { SampledKind } from './cues';
import { cutIntoStretches, offeredByStretch } from './stretches';

interface SampleOptions {
  count: number;
  alreadyRead?: TextRange[];
  kind?: SampledKind;
}

/** What is left of a topic's weight once a chosen chunk holds it. */
const COVERED_FACTOR = 0.6;

function unreadIndexes(source: SourceText, alreadyRead: TextRange[]): number[] {
  const read = new Set(
    alreadyRead
      .flatMap(range => chunksWithin(source, range))
      .map(chunk => chunk.index),
  );
  return [...Array(chunkCount(source.text)).keys()].filter(
    index => !read.has(index),
  );
}

function mostInformative(candidates: Candidate[]): Candidate {
  const scores = candidates.map(
    ({ topics, factor }) =>
      factor * topics.reduce((sum, topic) => sum + topic.weight, 0),
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** When a stretch has no prose, the stretches are cut afresh from the prose alone. */
function candidatesByStretch(
  source: SourceText,
  offered: number[][],
  kind: SampledKind,
): Candidate[][] {
  const chunks = offered.flat().map(index => chunkAt(source, index));
  const candidates = weighCandidates(chunks, kind);
  const stretches = offered.map(indexes =>
    candidates.filter(({ chunk }) => indexes.includes(chunk.index)),
  );
  return stretches.every(stretch => stretch.length > 0)
    ? stretches
    : cutIntoStretches(candidates, offered.length);
}

/** The best of all is taken first, and each later choice favours what is not yet covered. */
function chooseOneOfEach(stretches: Candidate[][]): Chunk[] {
  const chosen: Chunk[] = [];
  let open = stretches;
  while (open.length > 0) {
    const best = mostInformative(open.flat());
    chosen.push(best.chunk);
    for (const topic of best.topics) {
      topic.weight *= COVERED_FACTOR;
    }
    open = open.filter(stretch => !stretch.includes(best));
  }
  return chosen.sort((a, b) => a.index - b.index);
}

/**
 * Up to `count` unread chunks in document order: all of them if they fit, else the
 * most informative of each of `count` even stretches.
 */
export function sampleChunks(
  source: SourceText,
  { count, alreadyRead = [], kind = 'summary' }: SampleOptions,
): Chunk[] {
  const unread = unreadIndexes(source, alreadyRead);
  if (unread.length <= count) {
    return unread.map(index => chunkAt(source, index));
  }
  const offered = offeredByStretch(unread, count);
  return chooseOneOfEach(candidatesByStretch(source, offered, kind));
}
