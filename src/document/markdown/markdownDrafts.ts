import type { SourceText, TextRange } from '../../types/document';
import { textBefore } from '../offsets';
import { type Draft, draftOf, KEPT_BREAK } from '../parsing/draft';
import { picturesIn } from '../parsing/imageData';
import { contextStart } from '../parsing/windows';
import { contains } from '../ranges';
import { extentOf, readingOf, spanAt, swapped } from '../reading';
import { type Enclosure, enclosuresIn } from './enclosures';
import { parsedDrafts } from './parsedDrafts';
import { withStruckHtml } from './struckHtml';

/** Where a window cuts a paragraph, this much more is parsed, so that marks across the cut still pair up. */
const CONTEXT = 600;
const BLOCK_START = /\n[ \t>]*\n$/;
const OPENS_BLOCK = /^(?:[ \t]*(?:[-*+]|\d{1,9}[.)]|#{1,6}) |\|)/;
const INDENTED_ITEM = /^[ \t]*(?:[-*+]|\d{1,9}[.)]) +/gm;
const LIST_LOOK_BACK = 4000;

function isBlockStart(text: string, offset: number): boolean {
  return (
    offset === 0 ||
    offset === text.length ||
    (text[offset - 1] === '\n' &&
      (BLOCK_START.test(textBefore(text, offset, 12)) ||
        OPENS_BLOCK.test(text.slice(offset, offset + 60))))
  );
}

/** The items in which an indented line lies, as empty ones. */
function openItems(text: string, start: number): string {
  const from = contextStart(text, start, LIST_LOOK_BACK);
  const items = text.slice(from, start).match(INDENTED_ITEM) ?? [];
  let indent = text.slice(start, start + 60).search(/\S|$/);
  let leadIn = '';
  for (const item of items.reverse()) {
    if (item.search(/\S/) < indent) {
      indent = item.search(/\S/);
      leadIn = `${item}.\n\n${leadIn}`;
    }
  }
  // The outermost ones began too far back to be seen.
  return items.length > 0 && indent > 0
    ? `${'- '.repeat(Math.ceil(indent / 4))}.\n\n${leadIn}`
    : leadIn;
}

/** Markdown that opens the table or list in which the offset lies. */
function leadInAt(text: string, start: number): string {
  if (text[start] === '|' && /\|[^\n]*\n$/.test(textBefore(text, start, 200))) {
    return '|.|\n|-|\n';
  }
  return text[start - 1] === '\n' && /[ \t]/.test(text[start])
    ? openItems(text, start)
    : '';
}

function contextOf(source: SourceText, range: TextRange): TextRange {
  const { text } = source;
  const context = {
    start: isBlockStart(text, range.start)
      ? range.start
      : contextStart(text, range.start, CONTEXT),
    end: isBlockStart(text, range.end)
      ? range.end
      : Math.min(text.length, range.end + CONTEXT),
  };
  for (const picture of contains(range, context)
    ? []
    : picturesIn(source, context).map(extentOf)) {
    if (picture.end <= range.start) {
      context.start = picture.end;
    } else {
      context.end = Math.min(context.end, picture.start);
    }
  }
  return context;
}

function enclosedDraft(
  text: string,
  { kind, content }: Enclosure,
  context: TextRange,
): Draft {
  // With some text from before the window, the block is known to continue.
  const part = {
    start: Math.max(content.start, context.start - CONTEXT),
    end: Math.min(content.end, context.end),
  };
  return draftOf(
    kind,
    swapped(readingOf([spanAt(text, part)]), '\n', KEPT_BREAK).spans,
  );
}

/** The blocks in and around a window of a Markdown file. */
export function markdownDrafts(source: SourceText, range: TextRange): Draft[] {
  const context = contextOf(source, range);
  const drafts: Draft[] = [];
  let { start } = context;
  const parseTo = (end: number) => {
    if (start < end) {
      drafts.push(
        ...parsedDrafts(source, { start, end }, leadInAt(source.text, start)),
      );
    }
  };
  enclosuresIn(source, context)
    .filter(enclosure => !enclosure.isStandard || !contains(context, enclosure))
    .forEach(enclosure => {
      parseTo(enclosure.start);
      drafts.push(enclosedDraft(source.text, enclosure, context));
      start = enclosure.end;
    });
  parseTo(context.end);
  return withStruckHtml(source, range, drafts);
}
