import type { TextRange } from '../../../types/document';

/** Code that began further back than this is judged by its looks instead. */
const LOOK_BACK = 20_000;
const FENCE = /^[ \t]*(`{3,}|~{3,})([^`~\n]*)$/gm;

/** A bare fence between code and a blank line. */
function looksClosing(text: string, start: number, end: number): boolean {
  return text[start - 2] !== '\n' && text.slice(end, end + 2).trim() === '';
}

/** The Markdown code blocks in and shortly before the range, with their fences. */
export function fencedRanges(text: string, range: TextRange): TextRange[] {
  const origin = Math.max(0, range.start - LOOK_BACK);
  const nearby = text.slice(origin, range.end);
  if (!nearby.includes('```') && !nearby.includes('~~~')) {
    return [];
  }
  const ranges: TextRange[] = [];
  let open: { start: number; marks: string } | null = null;
  for (const match of nearby.matchAll(FENCE)) {
    const [line, marks, language] = match;
    const start = origin + match.index;
    const end = start + line.length;
    const isBare = language.trim() === '';
    if (open) {
      if (isBare && marks.startsWith(open.marks)) {
        ranges.push({ start: open.start, end });
        open = null;
      }
    } else if (!isBare || !looksClosing(text, start, end)) {
      open = { start, marks };
    }
  }
  return open ? [...ranges, { start: open.start, end: range.end }] : ranges;
}
