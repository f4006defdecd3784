import { firstWhere } from '../../document/offsets';
import { overlaps } from '../../document/ranges';
import { extentOf } from '../../document/reading';
import { remembered } from '../../document/remembered';
import type { SourceText, TextRange } from '../../types/document';
import {
  byIndex,
  chunkAt,
  chunksOverlapping,
  passageCount,
  type Chunk,
} from '../chunking/chunks';
import { findBoilerplate, type FormulaCounter } from './boilerplate';
import { contentsShare } from './contents';
import { cueFactor, type SampledKind } from './cues';
import { referenceShare } from './references';
import { keySectionsOf, type KeySection } from './sections';
import { evenlySpaced, gapsAfter } from './spread';
import { atOnce, type Steps } from './steps';
import { recurringTopics, type Topics } from './topics';

export interface SampledChunk extends Chunk {
  /** `apparatus` is a document's contents, index, references or licence. */
  section: KeySection['name'] | 'apparatus' | null;
}

export interface Candidate {
  chunk: SampledChunk;
  topics: number[];
  /** What its form, its place and its cues do to the weight of its topics. */
  factor: number;
}

/** What a look at some of a document's chunks shows of it. */
export interface Survey {
  /** In document order. */
  candidates: Candidate[];
  /** Those that open its key sections, the most needed first. */
  essential: Candidate[];
  /** All of the text but its apparatus. */
  body: TextRange[];
  sections: KeySection[];
  topics: Topics;
}

/** Weighing a chunk takes time, so no more are weighed however long the document. */
const SURVEYED = 72;
const MOSTLY = 0.5;
const KEY_SECTION_FACTOR = 2;
/** The first few sentences of a section. */
const SECTION_OPENING = 550;
/** A text with no summary takes longer to say what it is about. */
const TEXT_OPENING = 1600;

function proseShare({ text }: Chunk): number {
  return 1 - Math.max(contentsShare(text), referenceShare(text));
}

/** The first and last chunks of the body: after any front matter, and before references or a licence and what follows them. */
function bodyEdges(
  source: SourceText,
  chunks: Chunk[],
  isProse: boolean[],
  countFormulas: FormulaCounter,
) {
  function lastProse(prose: Chunk, other = prose): Chunk {
    const distance = other.index - prose.index;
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
  const first = isProse.indexOf(true);
  const backMatter = isProse.findIndex(
    (prose, at) => at > chunks.length / 2 && !prose && !isProse[at + 1],
  );
  const last = isProse.lastIndexOf(true, backMatter > first ? backMatter : -1);
  return {
    opening: lastProse(chunks[first], chunks[first - 1]),
    ending: lastProse(chunks[last], chunks[last + 1]),
  };
}

/** The fewest chunks that hold the range. */
function chunksHolding(source: SourceText, range: TextRange): Chunk[] {
  return chunksOverlapping(source, range)
    .filter((_, at, all) => !(all[at + 1]?.start <= range.start))
    .filter((_, at, all) => !(all[at - 1]?.end >= range.end));
}

/** The chunks that open the key sections, and those that complete them. */
function keyChunks(source: SourceText, sections: KeySection[]) {
  const chunksOf = (section: KeySection): SampledChunk[] =>
    chunksHolding(source, section).map(chunk => ({
      ...chunk,
      section: section.name,
    }));
  const headOf = ({ name, start, end }: KeySection) =>
    name === 'ending'
      ? { name, start: Math.max(start, end - SECTION_OPENING), end }
      : {
          name,
          start,
          end: start + (name === 'opening' ? TEXT_OPENING : SECTION_OPENING),
        };
  const [opens, closes, ...others] = sections.map(section =>
    chunksOf(headOf(section)),
  );
  return {
    heads: [
      ...opens.splice(0, 1),
      ...closes.splice(0, 1),
      ...opens,
      ...closes,
      ...others.flat(),
    ],
    rest: sections.flatMap(chunksOf),
  };
}

/** A text says what it is about soon after it opens. */
function placeFactor({ index, section }: SampledChunk, opening: Chunk): number {
  return section
    ? KEY_SECTION_FACTOR
    : 1 + 0.2 * Math.exp(-Math.abs(index - opening.index) / 3);
}

/** Apparatus runs on from one surveyed chunk of it to the next. */
function bodyOf(chunks: Chunk[], isProse: boolean[]): TextRange[] {
  return chunks
    .flatMap(({ start, end }, at) =>
      isProse[at]
        ? []
        : { start, end: isProse[at + 1] === false ? chunks[at + 1].end : end },
    )
    .reduce(gapsAfter, [extentOf(chunks)]);
}

function* makeSurvey(source: SourceText, kind: SampledKind): Steps<Survey> {
  const chunks = evenlySpaced(passageCount(source), SURVEYED).map(index =>
    chunkAt(source, index),
  );
  const shares = chunks.map(proseShare);
  const { boilerplate, countFormulas } = findBoilerplate(
    chunks.map(chunk => chunk.text),
  );
  const found = boilerplate.map(
    (isBoilerplate, at) => !isBoilerplate && shares[at] > MOSTLY,
  );
  // A document that is all contents or references has them for its body.
  const isProse = found.includes(true) ? found : found.map(() => true);
  const { opening, ending } = bodyEdges(source, chunks, isProse, countFormulas);
  yield;
  const sections = yield* keySectionsOf(
    source,
    extentOf([opening, ending]),
    countFormulas,
  );
  const { heads, rest } = keyChunks(source, sections);
  const others = chunks
    .filter((_, at) => isProse[at])
    .map(chunk => ({ ...chunk, section: null }));
  const weighed = [...heads, ...rest, ...others]
    .sort(byIndex)
    .filter(({ index }, at, all) => index !== all[at - 1]?.index);
  const topics = yield* recurringTopics(weighed.map(chunk => chunk.text));
  const candidates = weighed.map((chunk, at) => ({
    chunk,
    topics: topics.ofText[at],
    factor:
      (shares[chunks.findIndex(({ index }) => index === chunk.index)] ?? 1) *
      placeFactor(chunk, opening) *
      cueFactor(chunk.text, kind),
  }));
  return {
    candidates,
    essential: heads.flatMap(({ index }) =>
      candidates.filter(({ chunk }) => chunk.index === index),
    ),
    body: bodyOf(chunks, isProse),
    sections,
    topics,
  };
}

const surveys = remembered((): Partial<Record<SampledKind, Survey>> => ({}));

/** The source must have a passage. */
export function* surveySteps(
  source: SourceText,
  kind: SampledKind,
): Steps<Survey> {
  return (surveys(source)[kind] ??= yield* makeSurvey(source, kind));
}

export function surveyOf(source: SourceText, kind: SampledKind): Survey {
  return surveys(source)[kind] ?? atOnce(surveySteps(source, kind));
}

/** A chunk that the survey did not weigh. */
export function unweighed(chunk: Chunk, { body }: Survey): Candidate {
  const isBody = body.some(range => overlaps(range, chunk));
  const section = isBody && proseShare(chunk) > MOSTLY ? null : 'apparatus';
  return { chunk: { ...chunk, section }, topics: [], factor: 1 };
}
