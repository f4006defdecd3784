import type { SourceText, TextRange } from '../../types/document';
import type { Block, Reading } from '../../types/reading';
import { markdownDrafts } from '../markdown/markdownDrafts';
import { textBefore } from '../offsets';
import { pageAround } from '../pages';
import { plainDrafts } from '../plain/plainDrafts';
import { contains, overlaps } from '../ranges';
import {
  extentOf,
  readingOf,
  readRangeOf,
  rewriteAll,
  sliceReading,
} from '../reading';
import { RAISED_NOTE_MARK } from '../smallDigits';
import { piecesOf } from './cuts';
import { type Draft, draftOf, KEPT_BREAK, type ParsedBlock } from './draft';
import { liveTextOf } from './liveText';
import { printedDrafts } from './printed';
import { withTurns } from './transcripts';
import { gapAround, typeset } from './typeset';
import { contextStart } from './windows';

/** The Reader lays out a block in one go. */
const LONGEST_BLOCK = 2400;
/** Enough lines on either side of a window to tell how wide the column is. */
const CONTEXT = 240;
const LONGEST_TITLE = 100;
const PROSE_START = /^ {0,6}[A-Z"“‘'\u0370-\uD7FF]/;

const RIGHT_TO_LEFT_WORD = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]+/g;
const LEFT_TO_RIGHT_WORD =
  /[A-Za-zÀ-\u058F\u0900-\u1FFF\u3040-\uD7FF][^\s\u0590-\u08FF]*/g;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const DIRECTION_SAMPLE = 160;

/** Goes by most of the words, since a Hebrew or Arabic paragraph can start with a Latin name. */
function directionOf(text: string): Block['direction'] {
  const sample = text.slice(0, DIRECTION_SAMPLE);
  const first = sample.search(RIGHT_TO_LEFT);
  if (first < 0) {
    return 'ltr';
  }
  const count = (words: RegExp) => sample.match(words)?.length ?? 0;
  const weight = first < sample.search(LEFT_TO_RIGHT_WORD) ? 2 : 1;
  return weight * count(RIGHT_TO_LEFT_WORD) >= count(LEFT_TO_RIGHT_WORD)
    ? 'rtl'
    : 'ltr';
}

/** The window with what is needed to judge its edges. Between two paragraphs of prose, nothing is. */
function withContext(
  { text, printMarks }: SourceText,
  { start, end }: TextRange,
  page: TextRange,
): TextRange {
  const startsPlainly =
    text.endsWith('\n\n', start) &&
    (printMarks || PROSE_START.test(text.slice(start, start + 8)));
  const endsPlainly =
    text.endsWith('\n\n', end) &&
    (printMarks || !textBefore(text, end - 1, LONGEST_TITLE).includes('\n\n'));
  return {
    start: startsPlainly
      ? start
      : contextStart(text, start, CONTEXT, page.start),
    end: endsPlainly ? end : Math.min(page.end, end + CONTEXT),
  };
}

/** They may reach past the window, where it cuts a block. */
function draftsAround(source: SourceText, range: TextRange): Draft[] {
  if (source.kind === 'markdown') {
    return markdownDrafts(source, range);
  }
  const page = pageAround(source, range.start);
  const context = withContext(source, range, page);
  return source.printMarks
    ? printedDrafts(source.text, source.printMarks, page, context)
    : plainDrafts(source, context);
}

function withRaisedNoteMarks(draft: Draft): Draft {
  const reading = rewriteAll(draft.reading, RAISED_NOTE_MARK, {
    style: 'noteMark',
  });
  return reading === draft.reading || draft.kind === 'code'
    ? draft
    : { ...draft, reading };
}

/** `cut` is the white space at which it was cut from the block before it, if it was. */
function blockOf(
  source: SourceText,
  draft: Draft,
  shown: Reading,
  cut: string | null,
): ParsedBlock {
  return {
    start: 0,
    end: 0,
    kind: draft.kind,
    level: draft.level,
    marker: cut === null ? draft.marker : null,
    continues: cut !== null,
    direction: draft.kind === 'code' ? 'ltr' : directionOf(shown.text),
    text: shown.text,
    spans: shown.spans,
    live: liveTextOf(source, draft.kind, shown),
    turn: draft.turn,
    resumesLine:
      cut !== null &&
      !cut.includes(KEPT_BREAK) &&
      !(draft.kind === 'code' && cut.includes('\n')),
  };
}

function cutAt(text: string, offset: number): string | null {
  const { start, end } = gapAround(text, offset);
  return start === 0 ? null : text.slice(start, end);
}

function blocksOfDraft(
  source: SourceText,
  draft: Draft,
  range: TextRange,
): ParsedBlock[] {
  const { reading } = draft;
  const inside = contains(range, extentOf(reading.spans))
    ? null
    : readRangeOf(reading, range);
  const cut = inside && cutAt(reading.text, inside.start);
  const shown = typeset(
    source,
    inside
      ? { ...draft, reading: within(sliceReading(reading, inside), range) }
      : draft,
  );
  const { text } = shown;
  if (text.length <= LONGEST_BLOCK) {
    return [blockOf(source, draft, shown, cut)];
  }
  return piecesOf(text, { start: 0, end: text.length }, LONGEST_BLOCK).map(
    ({ start, end }) =>
      blockOf(
        source,
        draft,
        sliceReading(shown, { start, end: gapAround(text, end).start }),
        start === 0 ? cut : text[start - 1].replace('\n', KEPT_BREAK),
      ),
  );
}

/** A span that stands for a whole range, such as an entity, goes to the window in which it starts. */
function within({ spans }: Reading, range: TextRange): Reading {
  return readingOf(
    spans
      .filter(span => span.start >= range.start)
      .map(span => (span.end > range.end ? { ...span, end: range.end } : span)),
  );
}

/** Gives every character to a block. Each starts with the line of its first words, marks included. */
function tile(
  text: string,
  blocks: ParsedBlock[],
  range: TextRange,
): ParsedBlock[] {
  blocks.forEach((block, i) => {
    block.start = range.start;
    block.end = range.end;
    if (i > 0) {
      const from = extentOf(blocks[i - 1].spans).end;
      const hidden = text.slice(from, block.spans[0].start);
      blocks[i - 1].end = block.start = from + hidden.lastIndexOf('\n') + 1;
    }
  });
  return blocks;
}

/** The blocks that tile a window. */
export function parseWindow(
  source: SourceText,
  range: TextRange,
  drafts = draftsAround(source, range),
): ParsedBlock[] {
  const isInside = ({ reading }: Draft) =>
    reading.text !== '' && overlaps(extentOf(reading.spans), range);
  const blocks = withTurns(source, drafts)
    .filter(isInside)
    .map(draft => (source.printMarks ? draft : withRaisedNoteMarks(draft)))
    .flatMap(draft => blocksOfDraft(source, draft, range))
    .filter(block => block.text.trim() !== '');
  if (blocks.length === 0) {
    const blank = draftOf('aside', []);
    blocks.push(blockOf(source, blank, blank.reading, null));
  }
  return tile(source.text, blocks, range);
}
