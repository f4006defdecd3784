import type {
  DocumentKind,
  Snippet,
  SourceText,
  TextRange,
  WordsInContext,
} from '../types/document';
import type { Reading } from '../types/reading';
import { blocksIn } from './blocks';
import { flowsIn } from './flows';
import { pageAt, unpaged } from './pages';
import { draftOf, KEPT_BREAK } from './parsing/draft';
import { BULLET } from './parsing/listMarkers';
import { printedRow } from './parsing/printed';
import { typeset } from './parsing/typeset';
import { overlaps, widen } from './ranges';
import {
  extentOf,
  readingOf,
  readRangeOf,
  rewriteAll,
  sourceRangeOf,
  spanAt,
} from './reading';
import { sentencesIn } from './sentences';
import { CJK } from './typography';

const CONTEXT_LENGTH = 40;
/** Enough stored text to show that much, though marks and link targets are hidden. */
const STORED_CONTEXT = 200;
/** What may be only part of a word. Unspaced text is cut where it falls. */
const FRAGMENT = `[^ ${CJK}]{0,20}`;
const OPENING_FRAGMENT = new RegExp(`^(?:${FRAGMENT} )?`);
const CLOSING_FRAGMENT = new RegExp(` ${FRAGMENT}$|$`);

const SIGN_OR_NUMBER = /^\s*(?:[>+-] *[$€£.]?\d|\d+[.)]\s|# of )/;
const MEANT_BREAK = new RegExp(
  `\\n(?=\\s*(?:\\n|${BULLET}))|\\n(?=.*\\S\\t)`,
  'g',
);

function showsWords(source: SourceText, range: TextRange): boolean {
  return (
    source.text.slice(range.start, range.end).trim() !== '' &&
    blocksIn(source, range).some(({ spans }) =>
      spans.some(
        span =>
          overlaps(span, range) &&
          span.text.trim() !== '' &&
          !span.styles.includes('noteMark'),
      ),
    )
  );
}

/**
 * The flow that has both ends of the range. Words that are in none, such as
 * struck ones or a link's target, are shown as they are stored, marks and all.
 */
function readingAround(
  source: SourceText,
  range: TextRange,
  context: TextRange,
): Reading {
  const holdsRange = (flow: Reading) => {
    const words = readRangeOf(flow, range);
    const { start, end } = sourceRangeOf(flow, words);
    return (
      flow.text.slice(words.start, words.end).trim() !== '' &&
      !showsWords(source, { start: range.start, end: start }) &&
      !showsWords(source, { start: end, end: range.end })
    );
  };
  return (
    flowsIn(source, context).find(holdsRange) ??
    readingOf([spanAt(source.text, context)])
  );
}

function partsOf(
  { text }: Reading,
  words: TextRange,
  all: TextRange,
): WordsInContext {
  return {
    before: text.slice(all.start, words.start),
    words: text.slice(words.start, words.end),
    after: text.slice(words.end, all.end),
  };
}

function wordsIn(
  source: SourceText,
  range: TextRange,
  context: TextRange,
): WordsInContext {
  const reading = readingAround(source, range, context);
  return partsOf(
    reading,
    readRangeOf(reading, range),
    readRangeOf(reading, context),
  );
}

function snippetOf(
  { text, pageStarts }: SourceText,
  { start, end }: TextRange,
  words: WordsInContext,
): Snippet {
  return {
    start,
    end,
    page: pageAt(pageStarts, start),
    excerpt: text.slice(start, end),
    ...words,
  };
}

/** The range on one line with a few words on each side, and an ellipsis where they are cut. */
export function snippetAt(source: SourceText, range: TextRange): Snippet {
  const reading = readingAround(
    source,
    range,
    widen(source.text, range, STORED_CONTEXT),
  );
  const marked = readRangeOf(reading, range);
  const all = widen(reading.text, marked, CONTEXT_LENGTH);
  const [before, words, after] = Object.values(
    partsOf(reading, marked, all),
  ).map(part => part.replace(/\s+/g, ' '));
  return snippetOf(source, range, {
    before:
      all.start > 0
        ? before.replace(OPENING_FRAGMENT, '…')
        : before.trimStart(),
    words,
    after:
      all.end < reading.text.length
        ? after.replace(CLOSING_FRAGMENT, '…')
        : after.trimEnd(),
  });
}

/** The range inside its whole sentences. */
export function inSentence(source: SourceText, range: TextRange): Snippet {
  const reading = readingAround(source, range, range);
  // The range may pass over a footnote, whose sentences are not its own.
  const own = sentencesIn(source, range).filter(({ spans }) =>
    spans.some(span => {
      const { start, end } = readRangeOf(reading, span);
      return overlaps(span, range) && start < end;
    }),
  );
  const { start, end } = own.length > 0 ? extentOf(own) : range;
  const context = {
    start: Math.min(start, range.start),
    end: Math.max(end, range.end),
  };
  return snippetOf(source, range, wordsIn(source, range, context));
}

/** How stored slices read without their document, which may be gone. */
export function readFragment(
  kind: DocumentKind,
  { before, excerpt, after }: Pick<Snippet, 'before' | 'excerpt' | 'after'>,
): WordsInContext {
  const text = before + excerpt + after;
  const words = { start: before.length, end: text.length - after.length };
  if (kind === 'markdown') {
    // A fragment can start in mid-line, where ">" or "2019." is no mark.
    const lead = SIGN_OR_NUMBER.test(text) ? 'x ' : '';
    const shifted = ({ start, end }: TextRange) => ({
      start: start + lead.length,
      end: end + lead.length,
    });
    return wordsIn(
      unpaged(kind, lead + text),
      shifted(words),
      shifted({ start: 0, end: text.length }),
    );
  }
  // The widths of a few cut lines tell nothing, so only a blank line, a bullet or a table keeps a break.
  const stored = readingOf([spanAt(text, { start: 0, end: text.length })]);
  const lines = rewriteAll(stored, MEANT_BREAK, { text: KEPT_BREAK });
  const { spans } = kind === 'pdf' ? printedRow(lines) : lines;
  const reading = typeset(unpaged(kind, text), draftOf('paragraph', spans));
  return partsOf(reading, readRangeOf(reading, words), {
    start: 0,
    end: reading.text.length,
  });
}

export function shownText({ before, words, after }: WordsInContext): string {
  return before + words + after;
}
