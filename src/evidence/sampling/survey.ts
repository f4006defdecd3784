import { firstWhere } from '../../document/offsets';
import { overlaps } from '../../document/ranges';
import type { SourceText, TextRange } from '../../types/document';
import {
  chunkAt,
  chunksOverlapping,
  passageCount,
  type Chunk,
} from '../chunking/chunks';
import { countFormulas, findBoilerplate } from './boilerplate';
import { contentsShare } from './contents';
import { referenceShare } from './references';
import { keySectionsOf } from './sections';
import { evenlySpaced } from './spread';
import { recurringTopics, type Topic } from './topics';

/**
 * `opening` and `ending` stand in where a document has no summary or conclusion.
 * `apparatus` is its contents, index, references or licence.
 */
export type Section =
  'summary' | 'conclusion' | 'opening' | 'ending' | 'apparatus';

export type SampledChunk = Chunk & { section: Section | null };

export interface Candidate {
  chunk: SampledChunk;
  topics: Topic[];
  /** How much of it is prose, from 0 to 1. */
  proseShare: number;
}

/** What a look at some of a document's chunks shows of it. */
export interface Survey {
  /** In document order. */
  candidates: Candidate[];
  /** The chunks that open its key sections, and then those that complete them. */
  essential: SampledChunk[];
  desirable: SampledChunk[];
  apparatus: TextRange[];
}

/** Weighing a chunk takes time, so no more are weighed however long the document. */
const SURVEYED = 72;
const MOSTLY = 0.5;
/** The first few sentences of a section. */
const SECTION_OPENING = 550;

function proseShare({ text }: Chunk): number {
  return 1 - Math.max(contentsShare(text), referenceShare(text));
}

/** The body's edge between a chunk of prose and one that is not. */
function lastProse(source: SourceText, prose: Chunk, other?: Chunk): Chunk {
  const distance = (other ?? prose).index - prose.index;
  const indexes = Array.from(
    { length: Math.abs(distance) - 1 },
    (_, at) => prose.index + (at + 1) * Math.sign(distance),
  );
  const past = firstWhere(indexes, index => {
    const chunk = chunkAt(source, index);
    return proseShare(chunk) <= MOSTLY || countFormulas(chunk.text) > 0;
  });
  return past === 0 ? prose : chunkAt(source, indexes[past - 1]);
}

/** The first and last chunks of the body: after any front matter, and before references or a licence and what follows them. */
function bodyEdges(source: SourceText, chunks: Chunk[], isProse: boolean[]) {
  const first = isProse.indexOf(true);
  const backMatter = isProse.findIndex(
    (prose, at) => at > chunks.length / 2 && !prose && !isProse[at + 1],
  );
  const last = isProse.lastIndexOf(true, backMatter > first ? backMatter : -1);
  return {
    opening: lastProse(source, chunks[first], chunks[first - 1]),
    ending: lastProse(source, chunks[last], chunks[last + 1]),
  };
}

/** The fewest chunks that hold the range. */
function chunksHolding(source: SourceText, range: TextRange): Chunk[] {
  return chunksOverlapping(source, range)
    .filter((_, at, all) => !(all[at + 1]?.start <= range.start))
    .filter((_, at, all) => !(all[at - 1]?.end >= range.end));
}

function keyChunks(source: SourceText, opening: Chunk, ending: Chunk) {
  const { summaries, conclusion } = keySectionsOf(source, ending.end);
  const whole = (range: TextRange | null | undefined, section: Section) =>
    (range ? chunksHolding(source, range) : []).map(chunk => ({
      ...chunk,
      section,
    }));
  const head = ({ start }: TextRange, section: Section) =>
    whole({ start, end: start + SECTION_OPENING }, section);
  const essential: SampledChunk[] = [
    ...(summaries[0] ? head(summaries[0], 'summary') : []),
    ...(conclusion ? head(conclusion, 'conclusion') : []),
    ...(summaries[0] ? [] : [{ ...opening, section: 'opening' as const }]),
    ...(conclusion ? [] : [{ ...ending, section: 'ending' as const }]),
  ];
  const desirable = [
    ...whole(summaries[0], 'summary'),
    ...whole(conclusion, 'conclusion'),
    ...whole(summaries[1], 'summary'),
  ];
  const isFirst = (chunk: SampledChunk) =>
    [...essential, ...desirable].find(({ index }) => index === chunk.index) ===
    chunk;
  return {
    essential: essential.filter(isFirst),
    desirable: desirable.filter(isFirst),
  };
}

function makeSurvey(source: SourceText): Survey {
  const chunks = evenlySpaced(passageCount(source), SURVEYED).map(index =>
    chunkAt(source, index),
  );
  const shares = chunks.map(proseShare);
  const found = findBoilerplate(chunks.map(chunk => chunk.text)).map(
    (isBoilerplate, at) => !isBoilerplate && shares[at] > MOSTLY,
  );
  // A document that is all contents or references has them for its body.
  const isProse = found.includes(true) ? found : found.map(() => true);
  const { opening, ending } = bodyEdges(source, chunks, isProse);
  const { essential, desirable } = keyChunks(source, opening, ending);
  const key = [...essential, ...desirable];
  const others = chunks.flatMap((chunk, at) =>
    isProse[at] && !key.some(({ index }) => index === chunk.index)
      ? { chunk: { ...chunk, section: null }, proseShare: shares[at] }
      : [],
  );
  const weighed = [
    ...key.map(chunk => ({ chunk, proseShare: 1 })),
    ...others,
  ].sort((a, b) => a.chunk.index - b.chunk.index);
  const topics = recurringTopics(weighed.map(({ chunk }) => chunk.text));
  return {
    candidates: weighed.map((each, at) => ({ ...each, topics: topics[at] })),
    essential,
    desirable,
    apparatus: chunks.flatMap(({ start, end }, at) =>
      isProse[at]
        ? []
        : { start, end: isProse[at + 1] === false ? chunks[at + 1].end : end },
    ),
  };
}

const surveys = new WeakMap<SourceText, Survey>();

/** The source must have a passage. */
export function surveyOf(source: SourceText): Survey {
  const survey = surveys.get(source) ?? makeSurvey(source);
  surveys.set(source, survey);
  return survey;
}

/** A chunk that the survey did not weigh. */
export function unweighed(source: SourceText, index: number): Candidate {
  const chunk = chunkAt(source, index);
  const middle = (chunk.start + chunk.end) / 2;
  const isApparatus = surveyOf(source).apparatus.some(range =>
    overlaps(range, { start: middle, end: middle }),
  );
  return {
    chunk: { ...chunk, section: isApparatus ? 'apparatus' : null },
    topics: [],
    proseShare: 1,
  };
}
