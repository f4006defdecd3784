import type { TextRange } from '../types/document';
import type { InlineStyle, Reading, Span } from '../types/reading';
import { countUpTo, firstWhere } from './offsets';

export const PLAIN: readonly InlineStyle[] = [];

/** A range of a reading's text, with other text for it, one more style, or both. */
export interface Edit extends TextRange {
  text?: string;
  style?: InlineStyle;
}

const FEW_SPANS = 24;
const knownOffsets = new WeakMap<Span[], number[]>();

export function spanOf(
  { start, end }: TextRange,
  text: string,
  styles = PLAIN,
): Span {
  return { start, end, text, styles };
}

/** A range of the stored text as it stands. */
export function spanAt(text: string, range: TextRange, styles = PLAIN): Span {
  return spanOf(range, text.slice(range.start, range.end), styles);
}

export function readingOf(spans: Span[]): Reading {
  const text =
    spans.length === 1 ? spans[0].text : spans.map(span => span.text).join('');
  return { text, spans };
}

/** From the first span's start to the last one's end. There must be one. */
export function extentOf(ranges: TextRange[]): TextRange {
  return { start: ranges[0].start, end: ranges[ranges.length - 1].end };
}

function mapsOneToOne(span: Span): boolean {
  return span.text.length === span.end - span.start;
}

/** Where each span starts in the reading's text. */
function offsetsOf(spans: Span[]): number[] {
  const isWorthKeeping = spans.length > FEW_SPANS;
  let offsets = isWorthKeeping ? knownOffsets.get(spans) : undefined;
  if (!offsets) {
    offsets = [0];
    for (let i = 1; i < spans.length; i++) {
      offsets.push(offsets[i - 1] + spans[i - 1].text.length);
    }
    if (isWorthKeeping) {
      knownOffsets.set(spans, offsets);
    }
  }
  return offsets;
}

function partOf(span: Span, from: number, to: number): Span {
  if (from <= 0 && to >= span.text.length) {
    return span;
  }
  const skipped = from > 0 ? from : 0;
  const text = span.text.slice(skipped, to);
  const isExact = mapsOneToOne(span);
  const start = isExact ? span.start + skipped : span.start;
  const end = isExact ? start + text.length : span.end;
  return { start, end, text, styles: span.styles };
}

function spansBetween(
  spans: Span[],
  start: number,
  end: number,
  offsets = offsetsOf(spans),
): Span[] {
  const parts: Span[] = [];
  let i = countUpTo(offsets, start) - 1;
  for (; start < end && i < spans.length && offsets[i] < end; i++) {
    parts.push(partOf(spans[i], start - offsets[i], end - offsets[i]));
  }
  return parts;
}

/** A range of the reading's text, as a reading of its own. */
export function sliceReading(
  { text, spans }: Reading,
  { start, end }: TextRange,
): Reading {
  return {
    text: text.slice(start, end),
    spans: spansBetween(spans, start, end),
  };
}

/** Where a range of the reading's text stands in the stored text. */
export function sourceRangeOf(
  { text, spans }: Reading,
  { start, end }: TextRange,
): TextRange {
  if (start >= text.length) {
    const last = spans.at(-1)?.end ?? 0;
    return { start: last, end: last };
  }
  const found = extentOf(spansBetween(spans, start, Math.max(end, start + 1)));
  return start < end ? found : { start: found.start, end: found.start };
}

/** The part of the reading's text that shows a range of the stored text. It is empty if none does. */
export function readRangeOf(
  { text, spans }: Reading,
  range: TextRange,
): TextRange {
  const offsets = offsetsOf(spans);
  const first = firstWhere(spans, span => span.end > range.start);
  const last = firstWhere(spans, span => span.start >= range.end) - 1;
  if (first === spans.length) {
    return { start: text.length, end: text.length };
  }
  const outside = (span: Span, length: number) =>
    mapsOneToOne(span) ? Math.max(0, length) : 0;
  const [head, tail] = [spans[first], spans[last]];
  const start = offsets[first] + outside(head, range.start - head.start);
  if (last < first || range.start === range.end) {
    return { start, end: start };
  }
  const shown = tail.text.length - outside(tail, tail.end - range.end);
  return { start, end: offsets[last] + shown };
}

/** Applies edits, which are in order, apart and not empty. What they write maps to what it replaces. */
export function rewrite(reading: Reading, edits: Edit[]): Reading {
  if (edits.length === 0) {
    return reading;
  }
  const offsets = offsetsOf(reading.spans);
  const spans: Span[] = [];
  const add = (span: Span) => spans.push(span);
  let done = 0;
  edits.forEach(({ start, end, text, style }) => {
    spansBetween(reading.spans, done, start, offsets).forEach(add);
    done = end;
    if (text === '') {
      return;
    }
    const old = spansBetween(reading.spans, start, end, offsets);
    const parts = text ? [spanOf(extentOf(old), text, old[0].styles)] : old;
    parts.forEach(part =>
      add(style ? spanOf(part, part.text, [...part.styles, style]) : part),
    );
  });
  spansBetween(reading.spans, done, reading.text.length, offsets).forEach(add);
  return readingOf(spans);
}

/** Where the pattern, which must be global, matches in the text. */
export function rangesOf(text: string, pattern: RegExp): TextRange[] {
  const ranges: TextRange[] = [];
  pattern.lastIndex = 0;
  for (let match; (match = pattern.exec(text));) {
    ranges.push({ start: match.index, end: pattern.lastIndex });
  }
  return ranges;
}

/** Makes one change wherever the pattern matches. */
export function rewriteAll(
  reading: Reading,
  pattern: RegExp,
  { text, style }: Pick<Edit, 'text' | 'style'>,
): Reading {
  return rewrite(
    reading,
    rangesOf(reading.text, pattern).map(({ start, end }) => ({
      start,
      end,
      text,
      style,
    })),
  );
}

/** Swaps one character for another throughout, which splits no span. */
export function swapped(reading: Reading, from: string, to: string): Reading {
  return reading.text.includes(from)
    ? readingOf(
        reading.spans.map(span =>
          spanOf(span, span.text.split(from).join(to), span.styles),
        ),
      )
    : reading;
}
