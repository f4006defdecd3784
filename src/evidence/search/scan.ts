import { flowsIn } from '../../document/flows';
import { mergeRanges, widen } from '../../document/ranges';
import { readRangeOf } from '../../document/reading';
import type { SourceText, TextRange } from '../../types/document';
import { REACH, WINDOW, type Sieve } from './sieve';

export interface ScanOptions {
  pause?(): Promise<void>;
  /** An aborted scan rejects, so that part of a result is never taken for the whole. */
  signal?: AbortSignal;
  /** Gets the places so far: at the first, and then now and again. */
  onPartial?(places: TextRange[]): void;
  /** The scan starts here, and goes round to the top. */
  from?: number;
  /** The scan ends once it has this many places. */
  limit?: number;
}

export interface Sought {
  /** Of the typed text. */
  length: number;
  sieves: Sieve[];
  placesIn(source: SourceText, range: TextRange): TextRange[];
}

const PART_LENGTH = 128_000;
const MAX_PLACES = 10_000;
const PARTIAL_EVERY_MS = 150;
const SCREENFUL = 8;

/** In order, without those that repeat or run out of the one before. A footnote's may lie inside another. */
export function distinctPlaces(places: TextRange[]): TextRange[] {
  let last: TextRange | undefined;
  return [...places]
    .sort((a, b) => a.start - b.start)
    .filter(place => {
      const isApart = !last || place.start >= last.end;
      const isInside = last && last.start < place.start && place.end < last.end;
      last = isApart ? place : last;
      return isApart || isInside;
    });
}

/** Calls `report` when there is more to report: for the first hit, for the first screenful, and then now and again. */
export function createReporter(report: () => void): (count: number) => void {
  let reported = { count: 0, at: -Infinity };
  return count => {
    const isDue =
      Date.now() - reported.at >= PARTIAL_EVERY_MS ||
      (reported.count < SCREENFUL && count >= SCREENFUL);
    if (isDue && count > reported.count) {
      report();
      reported = { count, at: Date.now() };
    }
  };
}

/** The range with room for a typed text that starts in it, also past what reading leaves out. */
export function withRoomFor(
  source: SourceText,
  range: TextRange,
  length: number,
): TextRange {
  const needed = 2 * length + 40;
  const { start } = widen(source.text, range, Math.min(needed, WINDOW));
  for (let margin = 2 * needed; ; margin *= 2) {
    const { end } = widen(source.text, range, margin);
    const after = { start: range.end, end };
    if (end === source.text.length || margin >= REACH + needed) {
      return { start, end };
    }
    const read = readRangeOf(flowsIn(source, { start, end })[0], after);
    if (read.end - read.start >= needed) {
      return { start, end };
    }
  }
}

export function cutUp({ start, end }: TextRange, length: number): TextRange[] {
  return Array.from({ length: Math.ceil((end - start) / length) }, (_, i) => ({
    start: start + i * length,
    end: Math.min(end, start + (i + 1) * length),
  }));
}

/** Parts lie on a grid, so that a sieve meets the same ones wherever a scan starts. */
function partsFrom(length: number, from: number): TextRange[] {
  const parts = cutUp({ start: 0, end: length }, PART_LENGTH);
  return [
    ...parts.map(({ start, end }) => ({ start: Math.max(start, from), end })),
    ...parts.map(({ start, end }) => ({ start, end: Math.min(end, from) })),
  ].filter(({ start, end }) => start < end);
}

/** Every place in a document, in order. Only what passes a sieve is read. */
export async function scan(
  source: SourceText,
  { length, sieves, placesIn }: Sought,
  { pause, signal, onPartial, from = 0, limit = MAX_PLACES }: ScanOptions,
): Promise<TextRange[]> {
  const found = new Map<number, TextRange>();
  const soFar = () => distinctPlaces([...found.values()].slice(0, limit));
  const report = createReporter(() => onPartial?.(soFar()));
  async function rest(): Promise<void> {
    await pause?.();
    signal?.throwIfAborted();
    report(found.size);
  }

  for (const part of partsFrom(source.text.length, from)) {
    await rest();
    const likely = mergeRanges(sieves.flatMap(sieve => sieve(source, part)));
    for (const range of likely.flatMap(each => cutUp(each, WINDOW))) {
      const places = placesIn(source, withRoomFor(source, range, length));
      distinctPlaces(places)
        .filter(place => place.end > range.start && place.start < range.end)
        .forEach(place => found.set(place.start, place));
      if (found.size >= limit) {
        return soFar();
      }
      report(found.size);
      await rest();
    }
  }
  return soFar();
}
