import type { SourceText } from '../../types/document';
import { textBefore } from '../offsets';
import { pageAt } from '../pages';
import type { ParsedBlock } from '../parsing/draft';
import { JOIN_CONTEXT } from '../parsing/lineBreaks';
import { opensItem } from '../parsing/listMarkers';
import { isPassedOver } from '../parsing/liveText';
import { widthOf } from '../plain/lines';
import { extentOf } from '../reading';
import {
  endsInAbbreviation,
  endsInStop,
  isCaption,
  isPunctuated,
  leadsOn,
  sentenceBreaks,
  startsInLowerCase,
} from '../sentenceBreaks';

const GREETING = /^.{1,40},$/;
/** No title or address has so many words in lower case in a row. */
const RUNNING_WORDS = /(?: [a-zß-ÿа-я]+,?){3} /;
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

export function isUnfinished(block: ParsedBlock): boolean {
  const { text } = block.live;
  return (
    isProse(block) &&
    text !== '' &&
    (!endsInStop(text) || endsInAbbreviation(text))
  );
}

export function mayContinue(block: ParsedBlock): boolean {
  return isProse(block) && block.marker === null && block.live.text !== '';
}

export function isFloat({ kind, live }: ParsedBlock): boolean {
  return kind === 'tableRow' || isCaption(live.text);
}

function isScrap({ kind, live }: ParsedBlock): boolean {
  return kind === 'paragraph' && live.text.length < LONGEST_LABEL;
}

export function mayBeLabel(block: ParsedBlock): boolean {
  return (
    isScrap(block) &&
    !isPunctuated(block.live.text) &&
    !leadsOn(block.live.text)
  );
}

function breaksOff(text: string): boolean {
  return leadsOn(text) || SPLIT_WORD.test(text.slice(-2));
}

/** A colon or an address can end a paragraph without a full stop. */
function endsAnyway(text: string): boolean {
  return (
    ':：;'.includes(text.slice(-1)) ||
    text.slice(text.lastIndexOf(' ') + 1).includes('://')
  );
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
function isInterrupted(
  source: SourceText,
  first: ParsedBlock,
  second: ParsedBlock,
): boolean {
  return (
    first.end < second.start ||
    isPassedOver(second.spans[0]) ||
    pageAt(source.pageStarts, first.start) !==
      pageAt(source.pageStarts, second.start) ||
    source.text
      .slice(extentOf(first.spans).end, second.spans[0].start)
      .includes('\f')
  );
}

function runsOnPastInterruption(
  source: SourceText,
  first: ParsedBlock,
  second: ParsedBlock,
): boolean {
  const [above, below] = [first.live.text, second.live.text];
  const resumesInLine =
    source.kind !== 'pdf' && source.text[second.start - 1] !== '\n';
  return (
    !isFloat(first) &&
    (startsInLowerCase(below) ||
      resumesInLine ||
      breaksOff(above) ||
      endsInAbbreviation(above) ||
      (source.kind !== 'markdown' &&
        !endsAnyway(above) &&
        isPunctuated(below) &&
        ((first.kind === 'paragraph' && RUNNING_WORDS.test(above)) ||
          endsInFullLine(source, first))))
  );
}

/** In print, the blank line may be a column's end. In a typed text it may be double spacing. */
function runsOnPastBlankLine(
  source: SourceText,
  first: ParsedBlock,
  second: ParsedBlock,
): boolean {
  const [above, below] = [first.live.text, second.live.text];
  const isPrinted = source.kind === 'pdf';
  if (endsAnyway(above) || isFloat(first)) {
    return false;
  }
  if (startsInLowerCase(below)) {
    // Notes and commands start in lower case too, but have no punctuation.
    const readsAsProse =
      breaksOff(above) ||
      isPunctuated(below) ||
      Math.min(above.length, below.length) >= WIDE_LINE;
    return (
      readsAsProse &&
      (isPrinted ||
        breaksOff(above) ||
        (first.kind === second.kind && !isScrap(first))) &&
      !GREETING.test(above)
    );
  }
  return (
    isPrinted &&
    !isScrap(first) &&
    (breaksOff(above) ||
      (first.kind === 'paragraph' &&
        widthOf(above) > 2 * WIDE_LINE &&
        isPunctuated(above) &&
        isPunctuated(below) &&
        endsInFullLine(source, first)))
  );
}

/** Whether the sentence that the first block leaves unfinished goes on in the second, its neighbour. */
export function runsOn(
  source: SourceText,
  first: ParsedBlock,
  second: ParsedBlock,
): boolean {
  const [above, below] = [
    first.live.text.slice(-JOIN_CONTEXT),
    second.live.text.slice(0, JOIN_CONTEXT),
  ];
  if (
    above.endsWith('.') &&
    sentenceBreaks(`${above} ${below}`).some(gap => gap.start === above.length)
  ) {
    return false;
  }
  if (second.turn?.isCue) {
    return (
      first.turn !== null &&
      (first.turn.isCue || first.turn.speaker !== null) &&
      [null, first.turn.speaker].includes(second.turn.speaker)
    );
  }
  const startsAnew =
    (second.kind !== 'paragraph' && second.kind !== first.kind) ||
    (second.turn?.speaker && first.turn) ||
    ((second.turn || opensItem(below)) && !breaksOff(above)) ||
    isFloat(second);
  return (
    !startsAnew &&
    (isInterrupted(source, first, second)
      ? runsOnPastInterruption
      : runsOnPastBlankLine)(source, first, second)
  );
}
