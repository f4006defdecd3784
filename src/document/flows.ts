import type { SourceText, TextRange } from '../types/document';
import type { Reading, Span } from '../types/reading';
import { parsedBlocksIn } from './blocks';
import type { ParsedBlock } from './parsing/draft';
import { isPlaceholder } from './parsing/imageData';
import { isPassedOver } from './parsing/liveText';
import { contains, overlaps } from './ranges';
import { extentOf, readingOf, spanOf } from './reading';
import { appendRunOn, continuationOf } from './runOn/joining';
import { runsOnFrom, runsOnTo } from './runOn/links';

/** How much of a sentence that runs on out of the range is followed. */
const FOLLOWED = 500;

function withRunOn(source: SourceText, blocks: ParsedBlock[]): ParsedBlock[] {
  const inner = extentOf(blocks);
  const outer = { ...inner };
  [runsOnFrom, runsOnTo].forEach(follow =>
    blocks.forEach(block => {
      let other = follow(source, block);
      for (let length = 0; other && !overlaps(other, inner);) {
        outer.start = Math.min(outer.start, other.start);
        outer.end = Math.max(outer.end, other.end);
        length += other.live.text.length;
        other = length < FOLLOWED ? follow(source, other) : null;
      }
    }),
  );
  return contains(inner, outer) ? blocks : parsedBlocksIn(source, outer);
}

/** Each stretch of the block that is shown but is in no sentence. */
function asidesOf({ spans, live }: ParsedBlock): Span[][] {
  const stretches: Span[][] = [[]];
  (spans === live.spans ? [] : spans).forEach(span => {
    if ((live.text === '' || isPassedOver(span)) && !isPlaceholder(span)) {
      stretches[stretches.length - 1].push(span);
    } else {
      stretches.push([]);
    }
  });
  return stretches.filter(stretch => stretch.length > 0);
}

/**
 * The live text of the whole blocks in and around the range. The first flow is
 * the body, with "\n" between blocks that do not run on. The others are what it
 * passes over: footnotes, tables and captions inside a sentence and, if asked
 * for, asides and struck words.
 */
export function flowsIn(
  source: SourceText,
  range: TextRange,
  { withAsides = false } = {},
): Reading[] {
  const inRange = parsedBlocksIn(source, range);
  const blocks = inRange.length > 0 ? withRunOn(source, inRange) : [];
  const body: Span[] = [];
  const flows = [body];
  /** By the start of the block in which each goes on. */
  const unfinished = new Map<number, Span[]>();
  let bodyResumes = 0;

  blocks.forEach(block => {
    if (block.live.text === '') {
      return;
    }
    let flow = unfinished.get(block.start);
    if (flow) {
      appendRunOn(source, flow, block, continuationOf(block));
    } else if (block.kind === 'footnote' || block.start < bodyResumes) {
      flows.push((flow = [...block.live.spans]));
    } else {
      flow = body;
      if (body.length > 0) {
        const { end } = body[body.length - 1];
        body.push(spanOf({ start: end, end }, '\n'));
      }
      body.push(...block.live.spans);
    }
    const next = runsOnTo(source, block);
    if (next) {
      unfinished.set(next.start, flow);
      bodyResumes = flow === body ? next.start : bodyResumes;
    }
  });
  return flows
    .concat(withAsides ? blocks.flatMap(asidesOf) : [])
    .map(readingOf);
}
