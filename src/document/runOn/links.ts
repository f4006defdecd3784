import type { SourceText } from '../../types/document';
import { blockAt } from '../blocks';
import type { ParsedBlock } from '../parsing/draft';
import { remembered } from '../remembered';
import { startsInLowerCase } from '../sentenceBreaks';
import {
  isFloat,
  isUnfinished,
  mayBeLabel,
  mayContinue,
  runsOn,
} from './rules';

type Step = 1 | -1;

/** How much a sentence can pass over: a page of footnotes or tables. */
const REACH = 8000;
const MAX_FLOATS = 120;

function beside(source: SourceText, block: ParsedBlock, step: Step) {
  return blockAt(source, step > 0 ? block.end : block.start - 1);
}

/** The next block of the body, or for a footnote the next footnote. */
function neighbour(
  source: SourceText,
  block: ParsedBlock,
  step: Step,
): ParsedBlock | null {
  let passed = 0;
  let other = beside(source, block, step);
  for (; other && passed < REACH; other = beside(source, other, step)) {
    if (
      other.live.text &&
      (other.kind === 'footnote') === (block.kind === 'footnote')
    ) {
      return other;
    }
    passed += other.text.length || other.end - other.start;
  }
  return null;
}

/** The other half of a sentence that a table or a figure with its caption was printed into. */
function pastFloats(
  source: SourceText,
  block: ParsedBlock,
  step: Step,
): ParsedBlock | null {
  const isHalf = (half: ParsedBlock, side: number) =>
    half.kind !== 'footnote' &&
    (side > 0
      ? isUnfinished(half) && !half.live.text.endsWith(':')
      : mayContinue(half) && startsInLowerCase(half.live.text));
  const isPassed = (other: ParsedBlock) => isFloat(other) || mayBeLabel(other);
  if (source.kind !== 'pdf' || !isHalf(block, step) || isPassed(block)) {
    return null;
  }
  const passed: ParsedBlock[] = [];
  let other = neighbour(source, block, step);
  for (; other && isPassed(other); other = neighbour(source, other, step)) {
    if (passed.push(other) > MAX_FLOATS) {
      return null;
    }
  }
  // What goes on in lower case is the sentence itself, whatever it looks like.
  const opening = passed.at(step > 0 ? 0 : -1)?.live.text ?? '';
  return other &&
    passed.some(isFloat) &&
    !startsInLowerCase(opening) &&
    isHalf(other, -step)
    ? other
    : null;
}

function linked(
  source: SourceText,
  block: ParsedBlock,
  step: Step,
): ParsedBlock | null {
  const far = pastFloats(source, block, step);
  const near = far ? null : neighbour(source, block, step);
  if (!near) {
    return far;
  }
  const [first, second] = step > 0 ? [block, near] : [near, block];
  const isLinked =
    isUnfinished(first) &&
    mayContinue(second) &&
    !second.continues &&
    runsOn(source, first, second) &&
    !pastFloats(source, near, step > 0 ? -1 : 1);
  return isLinked ? near : null;
}

/** A search asks about the same blocks again and again. */
function rememberedLink(step: Step) {
  return remembered((source, start) => {
    const block = blockAt(source, start);
    return block && linked(source, block, step);
  });
}

const linkAfter = rememberedLink(1);
const linkBefore = rememberedLink(-1);

function wasOneLine(
  first: ParsedBlock | null,
  second: ParsedBlock | null,
): boolean {
  return Boolean(second?.resumesLine && second.live.text && first?.live.text);
}

/** The block in which this one's last sentence goes on. */
export function runsOnTo(
  source: SourceText,
  block: ParsedBlock,
): ParsedBlock | null {
  const isOpen = isUnfinished(block);
  const next =
    isOpen || source.text[block.end - 1] !== '\n'
      ? beside(source, block, 1)
      : null;
  if (wasOneLine(block, next)) {
    return next;
  }
  return isOpen ? linkAfter(source, block.start) : null;
}

/** The block whose last sentence goes on in this one. */
export function runsOnFrom(
  source: SourceText,
  block: ParsedBlock,
): ParsedBlock | null {
  const previous = block.resumesLine ? beside(source, block, -1) : null;
  if (previous && wasOneLine(previous, block)) {
    return runsOnTo(source, previous) && previous;
  }
  return mayContinue(block) ? linkBefore(source, block.start) : null;
}
