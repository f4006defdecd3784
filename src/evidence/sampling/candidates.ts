import type { Chunk } from '../chunking/chunks';
import { findBoilerplate } from './boilerplate';
import { contentsShare } from './contents';
import { cueFactor, type SampledKind } from './cues';
import { flatten } from './phrases';
import { referenceShare } from './references';
import { recurringTopics, type Topic } from './topics';

export interface Candidate {
  chunk: Chunk;
  topics: Topic[];
  /** What its form, its place and its cues do to the weight of its topics. */
  factor: number;
}

const MOSTLY = 0.5;
const OPENING_FACTOR = 1.5;
const CLOSE_FACTOR = 1.35;
const FRAGMENTS_FACTOR = 0.5;
const TWO_SENTENCES = /(?:[.!?؟।] |[。！？]).*?(?:[.!?؟।] |[。！？])/;

/** Where the body opens and closes: after any front matter, and before references and what follows them. */
function bodyEdges(isProse: boolean[]): [number, number] {
  const quarter = Math.floor(isProse.length / 4);
  const backMatter = isProse.indexOf(false, isProse.length - quarter);
  return [
    isProse.lastIndexOf(false, quarter) + 1,
    (backMatter === -1 ? isProse.length : backMatter) - 1,
  ];
}

/** Weighs those of a document's chunks, given in order, that are prose, or all when none is. */
export function weighCandidates(
  chunks: Chunk[],
  kind: SampledKind,
): Candidate[] {
  const flats = chunks.map(chunk => flatten(chunk.text));
  const listings = chunks.map(({ text }) =>
    Math.max(contentsShare(text), referenceShare(text)),
  );
  const isProse = findBoilerplate(flats).map(
    (isBoilerplate, at) => !isBoilerplate && listings[at] < MOSTLY,
  );
  const [opening, close] = bodyEdges(isProse);
  const hasProse = isProse.includes(true);
  const kept = [...chunks.keys()].filter(at => isProse[at] || !hasProse);
  const topics = recurringTopics(kept.map(at => flats[at]));
  return kept.map((at, order) => ({
    chunk: chunks[at],
    topics: topics[order],
    factor:
      (1 - listings[at]) *
      (TWO_SENTENCES.test(flats[at]) ? 1 : FRAGMENTS_FACTOR) *
      (at === opening ? OPENING_FACTOR : 1) *
      (at === close ? CLOSE_FACTOR : 1) *
      cueFactor(flats[at], kind),
  }));
}
