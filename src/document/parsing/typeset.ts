import type { SourceText, TextRange } from '../../types/document';
import type { Reading } from '../../types/reading';
import { offsetsOfToken, textBefore } from '../offsets';
import {
  type Edit,
  rewrite,
  rewriteAll,
  sliceReading,
  swapped,
} from '../reading';
import { SOFT_HYPHEN } from '../typography';
import { CELL_BREAK, type Draft, KEPT_BREAK, trimmed } from './draft';
import { JOIN_CONTEXT, joinOfLines, surelyJoinsWithSpace } from './lineBreaks';

const BREAKS = ['\n', '\t', '\f', '\v', KEPT_BREAK, CELL_BREAK];
const BLANKS = new Set([' ', ...BREAKS]);
const UNEVEN = ['  ', ...BREAKS];
const SOFT_HYPHENS = new RegExp(SOFT_HYPHEN, 'g');
/** The dots that lead to a page number would fill several lines of a phone. */
const LEADER = /\.(?: ?\.){5,}/g;
const AFTER_CONTENTS_ENTRY = /\n(?<=… ?[\w-]{1,6}\n)/g;

/** The white space that touches the offset. */
export function gapAround(text: string, offset: number): TextRange {
  let start = offset;
  let end = offset;
  while (BLANKS.has(text[start - 1])) {
    start--;
  }
  while (BLANKS.has(text[end])) {
    end++;
  }
  return { start, end };
}

/** All white space but single spaces between words, and line breaks that plainly read as one. */
function unevenGaps(text: string): TextRange[] {
  const offsets: number[] = [];
  const last = text.length - 1;
  if (text[0] === ' ' || text[last] === ' ') {
    offsets.push(0, text.length);
  }
  for (let i = 0; i < UNEVEN.length; i++) {
    const token = UNEVEN[i];
    for (
      let at = text.indexOf(token);
      at >= 0;
      at = text.indexOf(token, at + token.length)
    ) {
      const before = text[at - 1];
      const isPlainBreak =
        token === '\n' &&
        before > ' ' &&
        text[at + 1] > ' ' &&
        surelyJoinsWithSpace(before);
      if (
        !isPlainBreak &&
        before !== '\n' &&
        !(before === ' ' && token === '  ')
      ) {
        offsets.push(at);
      }
    }
  }
  const gaps: TextRange[] = [];
  let done = -1;
  offsets
    .sort((a, b) => a - b)
    .forEach(offset => {
      const gap = offset > done ? gapAround(text, offset) : null;
      if (gap && gap.start < gap.end) {
        gaps.push(gap);
        done = gap.end;
      }
    });
  return gaps;
}

/** The edit that joins the two lines of a reading on either side of the gap. */
export function joinLines(
  source: SourceText,
  { text, spans }: Reading,
  { start, end }: TextRange,
): Edit {
  const join = surelyJoinsWithSpace(text[start - 1])
    ? 'space'
    : joinOfLines(
        source,
        spans[0].start,
        textBefore(text, start, JOIN_CONTEXT),
        text.slice(end, end + JOIN_CONTEXT),
      );
  return {
    start: join === 'splitWord' ? start - 1 : start,
    end,
    text: join === 'space' ? ' ' : '',
  };
}

/** One bar for each cell's edge, so that an empty cell keeps its place. */
function cellEdges(text: string, gap: TextRange): Edit[] {
  const edges = offsetsOfToken(text.slice(gap.start, gap.end), CELL_BREAK);
  return edges.map((edge, i) => {
    const start = i === 0 ? gap.start : gap.start + edge;
    const end = i === edges.length - 1 ? gap.end : gap.start + edges[i + 1];
    const before = i === 0 && start > 0 ? ' ' : '';
    return {
      start,
      end,
      text: `${before}|${end < text.length ? ' ' : ''}`,
      style: 'cellEdge',
    };
  });
}

function editsOfGap(
  source: SourceText,
  reading: Reading,
  gap: TextRange,
): Edit | Edit[] {
  const { start, end } = gap;
  const blanks = reading.text.slice(start, end);
  if (blanks.includes(CELL_BREAK)) {
    return cellEdges(reading.text, gap);
  }
  if (start === 0 || end === reading.text.length) {
    return { start, end, text: '' };
  }
  if (blanks.includes(KEPT_BREAK)) {
    return { start, end, text: '\n' };
  }
  return blanks.includes('\n')
    ? joinLines(source, reading, gap)
    : { start, end, text: ' ' };
}

function withShortLeaders(reading: Reading): Reading {
  if (!reading.text.includes('....') && !reading.text.includes('. . . .')) {
    return reading;
  }
  const shortened = rewriteAll(reading, LEADER, { text: '…' });
  return rewriteAll(shortened, AFTER_CONTENTS_ENTRY, { text: KEPT_BREAK });
}

/** Code keeps its spacing, less the blank lines around it. */
function typesetCode(reading: Reading): Reading {
  const lines = swapped(reading, KEPT_BREAK, '\n');
  const { start, end } = trimmed(lines.text, {
    start: 0,
    end: lines.text.length,
  });
  return sliceReading(lines, {
    start: lines.text.lastIndexOf('\n', start) + 1,
    end,
  });
}

/** The draft as it is shown: lines joined, split words mended and spaces evened. */
export function typeset(source: SourceText, draft: Draft): Reading {
  if (draft.kind === 'code') {
    return typesetCode(draft.reading);
  }
  const raw = withShortLeaders(draft.reading);
  const edits = unevenGaps(raw.text).flatMap(gap =>
    editsOfGap(source, raw, gap),
  );
  const shown = rewrite(swapped(raw, '\n', ' '), edits);
  return shown.text.includes(SOFT_HYPHEN)
    ? rewriteAll(shown, SOFT_HYPHENS, { text: '' })
    : shown;
}
