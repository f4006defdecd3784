import type { SourceText, TextRange } from '../types/document';
import type { Reading, Sentence } from '../types/reading';
import { blockAt, parsedBlocksIn } from './blocks';
import { piecesOf } from './parsing/cuts';
import { type ParsedBlock, readingFrom, trimmedReading } from './parsing/draft';
import { isOneSentence } from './parsing/liveText';
import { overlaps } from './ranges';
import { extentOf, readingOf, sliceReading } from './reading';
import { remembered } from './remembered';
import { appendRunOn, continuationOf } from './runOn/joining';
import { runsOnFrom, runsOnTo } from './runOn/links';
import { sentenceBreaks } from './sentenceBreaks';

/** A longer one is cut, at a semicolon or comma if it has one. */
const LONGEST_SENTENCE = 1200;
/** Text that runs on without end starts afresh at these intervals, so that it is never followed far. */
const FRESH_START = 1024;
/** Automatic subtitles have no punctuation, so a run of them is taken to be endless sooner. */
const ENDLESS_SPEECH = 500;

function splitAtBreaks({ kind }: ParsedBlock, reading: Reading): Reading[] {
  let start = 0;
  const parts = (isOneSentence(kind) ? [] : sentenceBreaks(reading.text)).map(
    gap => {
      const part = sliceReading(reading, { start, end: gap.start });
      start = gap.end;
      return part;
    },
  );
  parts.push(start === 0 ? reading : readingFrom(reading, start));
  return parts;
}

/** The sentences of a block by itself. Its first and last may be parts of longer ones. */
const partsAt = remembered((source, offset): Reading[] => {
  const block = blockAt(source, offset);
  return block?.live.text ? splitAtBreaks(block, block.live) : [];
});

function startsAfresh(
  source: SourceText,
  previous: ParsedBlock,
  block: ParsedBlock,
): boolean {
  if (
    Math.floor(previous.start / FRESH_START) ===
    Math.floor(block.start / FRESH_START)
  ) {
    return false;
  }
  const endless = block.turn?.isCue ? ENDLESS_SPEECH : LONGEST_SENTENCE;
  let length = 0;
  let other: ParsedBlock | null = previous;
  while (other) {
    const parts = partsAt(source, other.start);
    length += parts[parts.length - 1].text.length;
    other =
      parts.length === 1 && length <= endless
        ? runsOnFrom(source, other)
        : null;
  }
  return length > endless;
}

function blockBefore(
  source: SourceText,
  block: ParsedBlock,
): ParsedBlock | null {
  const previous = runsOnFrom(source, block);
  return previous && !startsAfresh(source, previous, block) ? previous : null;
}

/** The block's last part, with what the blocks after it add to that sentence. */
function completed(
  source: SourceText,
  block: ParsedBlock,
  part: Reading,
): Reading[] {
  const spans = [...part.spans];
  let last = block;
  let next = runsOnTo(source, block);
  while (next && !startsAfresh(source, last, next)) {
    const parts = partsAt(source, next.start);
    appendRunOn(
      source,
      spans,
      next,
      continuationOf({ ...next, live: parts[0] }),
    );
    last = next;
    next = parts.length === 1 ? runsOnTo(source, next) : null;
  }
  return last === block ? [part] : splitAtBreaks(block, readingOf(spans));
}

function sentencesOf({ kind, turn }: ParsedBlock, whole: Reading): Sentence[] {
  const sentences: Sentence[] = [];
  piecesOf(
    whole.text,
    { start: 0, end: whole.text.length },
    LONGEST_SENTENCE,
  ).forEach(piece => {
    const { text, spans } = trimmedReading(whole, piece);
    if (text && kind !== 'aside') {
      const { start, end } = extentOf(spans);
      sentences.push({
        start,
        end,
        text,
        spans,
        kind,
        speaker: turn?.speaker ?? null,
      });
    }
  });
  return sentences;
}

/** The block in which the sentence that ends this block starts. */
function startOfLast(source: SourceText, block: ParsedBlock): ParsedBlock {
  const previous =
    partsAt(source, block.start).length === 1
      ? blockBefore(source, block)
      : null;
  return previous ? startOfLast(source, previous) : block;
}

/**
 * The whole sentences that overlap the range, ordered by start. One that only
 * passes over the range's blocks, as over a footnote, is not among them.
 */
export function sentencesIn(source: SourceText, range: TextRange): Sentence[] {
  const blocks = parsedBlocksIn(source, range);
  const found: Sentence[] = [];
  const addLast = (block: ParsedBlock) => {
    const parts = partsAt(source, block.start);
    completed(source, block, parts[parts.length - 1]).forEach(whole =>
      found.push(...sentencesOf(block, whole)),
    );
  };
  blocks.forEach(block => {
    const parts = partsAt(source, block.start);
    parts.forEach((part, i) => {
      const isLast = i === parts.length - 1;
      const { start, end } = extentOf(part.spans);
      if ((end <= range.start && !isLast) || (start >= range.end && i > 0)) {
        return;
      }
      const previous = i === 0 ? blockBefore(source, block) : null;
      if (previous) {
        if (previous.start < blocks[0].start) {
          addLast(startOfLast(source, previous));
        }
      } else if (isLast) {
        addLast(block);
      } else {
        found.push(...sentencesOf(block, part));
      }
    });
  });
  return found
    .filter(sentence => overlaps(sentence, range))
    .sort((a, b) => a.start - b.start);
}
