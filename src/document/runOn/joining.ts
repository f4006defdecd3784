import type { SourceText } from '../../types/document';
import type { Reading, Span } from '../../types/reading';
import { type ParsedBlock, readingFrom } from '../parsing/draft';
import {
  JOIN_CONTEXT,
  joinOfLines,
  type LineJoin,
} from '../parsing/lineBreaks';
import { readingOf, sliceReading, spanOf } from '../reading';
import { SOFT_HYPHEN } from '../typography';

/** The block's live text as it goes on from another. Subtitles name the speaker again in mid-sentence. */
export function continuationOf({
  live,
  turn,
  continues,
}: ParsedBlock): Reading {
  const name = turn?.speaker && !continues ? `${turn.speaker}: ` : '';
  return name && live.text.startsWith(name)
    ? readingFrom(live, name.length)
    : live;
}

function joinOfBlocks(
  source: SourceText,
  last: Span,
  block: ParsedBlock,
  rest: Reading,
): LineJoin {
  const gap = source.text.slice(
    last.end,
    Math.min(rest.spans[0].start, last.end + JOIN_CONTEXT),
  );
  if (gap.startsWith(SOFT_HYPHEN)) {
    return 'nothing';
  }
  if (block.resumesLine && !gap.includes('\n')) {
    return /\s/.test(gap) ? 'space' : 'nothing';
  }
  return joinOfLines(
    source,
    last.end,
    last.text.slice(-JOIN_CONTEXT),
    rest.text.slice(0, JOIN_CONTEXT),
  );
}

/** Adds to the spans of a sentence its `rest`, which stands in the block that it runs on to. */
export function appendRunOn(
  source: SourceText,
  spans: Span[],
  block: ParsedBlock,
  rest: Reading,
): void {
  const last = spans[spans.length - 1];
  const join = joinOfBlocks(source, last, block, rest);
  if (join === 'space') {
    spans.push(spanOf({ start: last.end, end: last.end }, ' '));
  } else if (join === 'splitWord') {
    spans.splice(
      -1,
      1,
      ...sliceReading(readingOf([last]), {
        start: 0,
        end: last.text.length - 1,
      }).spans,
    );
  }
  spans.push(...rest.spans);
}
