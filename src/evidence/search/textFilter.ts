import { flowsIn } from '../../document/flows';
import { LENIENT, LENIENT_GAPS } from '../../document/fold/fold';
import { isUnspaced, wordsOf } from '../../document/fold/terms';
import { readRangeOf } from '../../document/reading';
import { HYPHENS } from '../../document/typography';
import type { SourceText } from '../../types/document';
import { parseQuery } from './query';
import { cutUp, withRoomFor } from './scan';

/**
 * A Bloom filter of the short runs of letters in a document's words, as they
 * read. A document whose filter lacks a run of the query need not be opened.
 */
export type TextFilter = Uint8Array;

/** The first byte. Raise it when texts come to read or fold differently, and stored filters are made again. */
const VERSION = 1;

const RUN_LENGTHS = [1, 2, 3, 4, 6];
const UNSPACED_RUN_LENGTHS = [1, 2];
const BITS_PER_RUN = 4;
const BYTES_PER_LETTER = 0.75;
const SLICE_LENGTH = 8000;

/** The gaps that a query may leave out of a word. */
const JOINTS = new RegExp(
  `[${HYPHENS}]|[${LENIENT_GAPS}](?<=[^\\0-\\u0DFF][^])[${LENIENT_GAPS}]*`,
  'g',
);

/* eslint-disable no-bitwise -- Hashes and a bit set. */

/** Visits the FNV-1a hash of each run. */
function forEachRun(word: string, visit: (hash: number) => void): void {
  const lengths = isUnspaced(word) ? UNSPACED_RUN_LENGTHS : RUN_LENGTHS;
  for (let start = 0; start < word.length; start++) {
    let hash = 0x811c9dc5;
    let end = start;
    for (let next = 0; next < lengths.length && end < word.length;) {
      hash = Math.imul(hash ^ word.charCodeAt(end++), 0x01000193);
      if (end - start === lengths[next]) {
        visit(hash >>> 0);
        next++;
      }
    }
  }
}

/** Sets or tests the bits of a run. Returns whether all of them were set before. */
function touch(filter: TextFilter, hash: number, set: boolean): boolean {
  const bitCount = 8 * (filter.length - 1);
  const step = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) >>> 0;
  let wereSet = true;
  for (let i = 0; i < BITS_PER_RUN; i++) {
    const bit = 8 + ((hash + i * step) % bitCount);
    const mask = 1 << (bit & 7);
    wereSet &&= (filter[bit >> 3] & mask) !== 0;
    if (set) {
      filter[bit >> 3] |= mask;
    }
  }
  return wereSet;
}

/* eslint-enable no-bitwise */

export async function buildFilter(
  source: SourceText,
  pause?: () => Promise<void>,
): Promise<TextFilter> {
  const words = new Set<string>();
  const whole = { start: 0, end: source.text.length };
  for (const slice of cutUp(whole, SLICE_LENGTH)) {
    const range = withRoomFor(source, slice, Math.max(...RUN_LENGTHS));
    for (const flow of flowsIn(source, range, { withAsides: true })) {
      const { start, end } = readRangeOf(flow, range);
      const text = LENIENT.spell(flow.text.slice(start, end));
      wordsOf(text.replace(JOINTS, '')).forEach(word => words.add(word));
    }
    await pause?.();
  }
  let letters = 0;
  words.forEach(word => (letters += word.length));
  const filter = new Uint8Array(64 + Math.ceil(letters * BYTES_PER_LETTER));
  filter[0] = VERSION;
  let count = 0;
  for (const word of words) {
    forEachRun(word, hash => touch(filter, hash, true));
    if (++count % 200 === 0) {
      await pause?.();
    }
  }
  return filter;
}

export const isCurrent = (filter: TextFilter): boolean => filter[0] === VERSION;

/** Gives a test that is false only for a document without a hit. */
export function filterTest(typed: string): (filter: TextFilter) => boolean {
  const hashes: number[] = [];
  for (const word of parseQuery(typed).words) {
    forEachRun(word, hash => hashes.push(hash));
  }
  return filter => hashes.every(hash => touch(filter, hash, false));
}
