import type { SourceText } from '../types/document';
import type { Reading, Span } from '../types/reading';
import { blockAt } from './blocks';
import { textBefore } from './offsets';
import { pageAt } from './pages';
import { type ParsedBlock, readingFrom } from './parsing/draft';
import { JOIN_CONTEXT, joinOfLines, type LineJoin } from './parsing/lineBreaks';
import { opensItem } from './parsing/listMarkers';
import { isPassedOver } from './parsing/liveText';
import { widthOf } from './plain/lines';
import { extentOf, readingOf, sliceReading, spanOf } from './reading';
import {
  endsInAbbreviation,
  endsInStop,
  isPunctuated,
  leadsOn, sentenceBreaks, startsInLowerCase,
} from './sentenceBreaks';
import { SOFT_HYPHEN } from './typography';

type Step = 1 | -1;

/** How much a sentence can pass over: a page of footnotes or tables. */
const REACH = 8000;
const MAX_FLOATS = 120;
const CAPTION =
  /^(?:Fig(?:ure|ura|\.)?|Tab(?:le|elle|leau|la|\.)|Abb(?:ildung|\.)|Chart|Exhibit|Listing|Box|Source|图|図|表) ?(?:[A-Z]?[\d.–-]*\d|[IVX]+|(?=:))(?:[.:：]| [-–—|]| [^a-z]|$)/i;
const GREETING = /^.{1,40},$/;
const SPLIT_WORD = /[^\s\d-][-\u2010]$/;
/** Shorter text that reaches no full stop may be a label in a figure. */
const LONGEST_LABEL = 40;
const WIDE_LINE = 55;
const NARROWEST_COLUMN = 28;
const FULL = 0.8;

function isProse({ kind }: ParsedBlock): boolean {
  return (
    kind === 'paragraph' ||
    kind === 'listItem' ||
    kind === 'quote' ||
    kind === 'footnote'
  );
}

function isUnfinished(block: ParsedBlock): boolean {
  const { text } = block.live;
  return (
    isProse(block) &&
    text !== '' &&
    (!endsInStop(text) || endsInAbbreviation(text))
  );
}

function mayContinue(block: ParsedBlock): boolean {
  return isProse(block) && block.marker === null && block.live.text !== '';
}

function isFloat({ kind, live }: ParsedBlock): boolean {
  return (
    kind === 'tableRow' ||
    (!startsInLowerCase(live.text) && CAPTION.test(live.text))
  );
}

function mayBeLabel({ kind, live }: ParsedBlock): boolean {
  return (
    kind === 'paragraph' &&
    live.text.length < LONGEST_LABEL &&
    !endsInStop(live.text)
  );
}

function breaksOff(text: string): boolean {
  return leadsOn(text) || SPLIT_WORD.test(text.slice(-2));
}

/** A colon or an address can end a paragraph without a full stop. */
function endsAnyway(text: string): boolean {
  return ':：;'.includes(text.slice(-1)) || text.slice(text.lastIndexOf(' ') + 1).includes('://');
}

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

/** Whether its last line is as long as a line that the column's edge ended. */
function endsInFullLine({ text }: SourceText, block: ParsedBlock): boolean {
  const { start, end } = extentOf(block.live.spans);
  const [last, above] = textBefore(text, end, Math.min(end - start, 400))
    .split('\n')
    .reverse()
    .map(line => widthOf(line.trim()));
  return last >= (above ? Math.max(NARROWEST_COLUMN, FULL * above) : WIDE_LINE);
}

/** Whether something other than the author's own blank line parts the two. */
function isInterrupted(source: SourceText, first: ParsedBlock, second: ParsedBlock): boolean {
  return (
    first.end < second.start ||
    isPassedOver(second.spans[0]) ||
    pageAt(source.pageStarts, first.start) !== pageAt(source.pageStarts, second.start) ||
    source.text.slice(extentOf(first.spans).end, second.spans[0].start).includes('\f')
  );
}

function runsOnPastInterruption(source: SourceText, first: ParsedBlock, second: ParsedBlock): boolean {
  const [above, below] = [first.live.text, second.live.text];
  const resumesInLine = source.kind !== 'pdf' && source.text[second.start - 1] !== '\n';
  return (
    !isFloat(first) &&
    (startsInLowerCase(below) ||
      resumesInLine ||
      breaksOff(above) ||
      (source.kind !== 'markdown' && !endsAnyway(above) && isPunctuated(below) && endsInFullLine(source, first)))
  );
}

/** In print, the blank line may be a column's end. In a typed text it may be double spacing. */
function runsOnPastBlankLine(source: SourceText, first: ParsedBlock, second: ParsedBlock): boolean {
  const [above, below] = [first.live.text, second.live.text];
  const isPrinted = source.kind === 'pdf';
  if (endsAnyway(above) || isFloat(first)) {
    return false;
  }
  if (startsInLowerCase(below)) {
    // Notes and commands start in lower case too, but have no punctuation.
    const readsAsProse = breaksOff(above) || isPunctuated(below) || Math.min(above.length, below.length) >= WIDE_LINE;
    return readsAsProse && (isPrinted || breaksOff(above) || (first.kind === second.kind && !mayBeLabel(first))) && !GREETING.test(above);
  }
  return (
    isPrinted &&
    !mayBeLabel(first) &&
    (breaksOff(above) ||
      (first.kind === 'paragraph' && widthOf(above) > 2 * WIDE_LINE && isPunctuated(above) && isPunctuated(below) && endsInFullLine(source, first)))
  );
}

/** Whether the sentence that the first block leaves unfinished goes on in the second, its neighbour. */
function runsOn(source: SourceText, first: ParsedBlock, second: ParsedBlock): boolean {
  const [above, below] = [first.live.text.slice(-JOIN_CONTEXT), second.live.text.slice(0, JOIN_CONTEXT)];
  if (above.endsWith('.') && sentenceBreaks(`${above} ${below}`).some(gap => gap.start === above.length)) {
    return false;
  }
  if (second.turn?.isCue) {
    return first.turn !== null && [null, first.turn.speaker].includes(second.turn.speaker);
  }
  const startsAnew =
    (second.kind !== 'paragraph' && second.kind !== first.kind) ||
    (second.turn?.speaker && first.turn) ||
    ((second.turn || opensItem(below)) && !breaksOff(above)) ||
    isFloat(second);
  return (
    !startsAnew &&
    (isInterrupted(source, first, second) ? runsOnPastInterruption : runsOnPastBlankLine)(source, first, second)
  );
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
  return other && passed.some(isFloat) && isHalf(other, -step) ? other : null;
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
  return isOpen ? linked(source, block, 1) : null;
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
  return mayContinue(block) ? linked(source, block, -1) : null;
}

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
