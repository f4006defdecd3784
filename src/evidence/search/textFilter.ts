import { flowsIn } from '../../document/flows';
import { isUnspaced, wordsOf } from '../../document/fold/terms';
import { readRangeOf } from '../../document/reading';
import type { SourceText } from '../../types/document';
import { joinedSpelling, parseQuery } from './query';
import { cutUp, withRoomFor } from './scan';

/**
 * A Bloom filter of the short runs of letters in a document's words, as they
 * read. A document whose filter lacks a run of the query need not be opened.
 */
export type TextFilter = Uint8Array;

/** The first byte. Raise it when texts come to read or fold differently, and stored filters are made again. */
const VERSION = 1;

/** With these, about one in a hundred documents that lack a word lets it pass. */
const LONGEST_RUN = 6;
const LONGEST_UNSPACED_RUN = 2;
const BITS_PER_RUN = 5;
const PROBES_PER_RUN = 3;

/** Reading a longer text whole would keep a phone busy for too long, so its filter lets everything pass. */
const LONGEST_FILTERED = 4_000_000;
const SLICE_LENGTH = 8000;
const RUNS_PER_PAUSE = 5000;

/* eslint-disable no-bitwise -- Hashes and a set of bits. */

/** Adds the FNV-1a hash of each of a word's runs. */
function addRuns(runs: Set<number>, word: string): void {
  const longest = isUnspaced(word) ? LONGEST_UNSPACED_RUN : LONGEST_RUN;
  for (let start = 0; start < word.length; start++) {
    const end = Math.min(word.length, start + longest);
    for (let at = start, hash = 0x811c9dc5; at < end; at++) {
      hash = Math.imul(hash ^ word.charCodeAt(at), 0x01000193);
      runs.add(hash);
    }
  }
}

function bitOf(filter: TextFilter, run: number, probe: number): number {
  const step = Math.imul(run ^ (run >>> 15), 0x2c1b3c6d) >>> 0;
  return 8 + (((run >>> 0) + probe * step) % (8 * (filter.length - 1)));
}

function add(filter: TextFilter, run: number): void {
  for (let probe = 0; probe < PROBES_PER_RUN; probe++) {
    const bit = bitOf(filter, run, probe);
    filter[bit >> 3] |= 1 << (bit & 7);
  }
}

function mayHave(filter: TextFilter, run: number): boolean {
  for (let probe = 0; probe < PROBES_PER_RUN; probe++) {
    const bit = bitOf(filter, run, probe);
    if ((filter[bit >> 3] & (1 << (bit & 7))) === 0) {
      return false;
    }
  }
  return true;
}

/* eslint-enable no-bitwise */

export async function buildFilter(
  source: SourceText,
  pause?: () => Promise<void>,
): Promise<TextFilter> {
  if (source.text.length > LONGEST_FILTERED) {
    return Uint8Array.of(VERSION, 0xff);
  }
  const words = new Set<string>();
  const runs = new Set<number>();
  const whole = { start: 0, end: source.text.length };
  for (const slice of cutUp(whole, SLICE_LENGTH)) {
    const range = withRoomFor(source, slice, LONGEST_RUN);
    for (const flow of flowsIn(source, range, { withAsides: true })) {
      const { start, end } = readRangeOf(flow, range);
      wordsOf(joinedSpelling(flow.text.slice(start, end))).forEach(word => {
        if (!words.has(word)) {
          words.add(word);
          addRuns(runs, word);
        }
      });
    }
    await pause?.();
  }
  const filter = new Uint8Array(64 + Math.ceil((runs.size * BITS_PER_RUN) / 8));
  filter[0] = VERSION;
  let count = 0;
  for (const run of runs) {
    add(filter, run);
    if (++count % RUNS_PER_PAUSE === 0) {
      await pause?.();
    }
  }
  return filter;
}

export const isCurrent = (filter: TextFilter): boolean => filter[0] === VERSION;

/** Gives a test that is false only for a document without a hit. */
export function filterTest(typed: string): (filter: TextFilter) => boolean {
  const runs = new Set<number>();
  parseQuery(typed).words.forEach(word => addRuns(runs, word));
  const sought = [...runs];
  return filter => sought.every(run => mayHave(filter, run));
}
