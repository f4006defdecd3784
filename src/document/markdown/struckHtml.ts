import type { SourceText, TextRange } from '../../types/document';
import type { Draft } from '../parsing/draft';
import { widen } from '../ranges';
import { rangesOf, readRangeOf, rewrite } from '../reading';
import { enclosuresIn } from './enclosures';

const REACH = 4000;
const SIGNS = ['</del>', '</s>', '</strike>', 'line-through'];
const STRUCK =
  /^<(del|s|strike)>[^]*?<\/\1>|<(span|p|div)\b[^<>]*line-through[^<>]*>[^]*?<\/\2>/gm;

/** Strikes out what HTML does by a style, or by a tag around whole paragraphs. */
export function withStruckHtml(
  source: SourceText,
  range: TextRange,
  drafts: Draft[],
): Draft[] {
  const { start: from, end: to } = widen(source.text, range, REACH);
  const nearby = source.text.slice(from, to);
  if (!nearby.includes('</') || !SIGNS.some(sign => nearby.includes(sign))) {
    return drafts;
  }
  const struck = rangesOf(nearby, STRUCK)
    .map(({ start, end }) => ({ start: from + start, end: from + end }))
    .filter(
      ({ start }) => enclosuresIn(source, { start, end: start }).length === 0,
    );
  return drafts.map(draft => {
    const edits = struck
      .map(stretch => ({
        ...readRangeOf(draft.reading, stretch),
        style: 'struck' as const,
      }))
      .filter(({ start, end }) => start < end);
    return { ...draft, reading: rewrite(draft.reading, edits) };
  });
}
