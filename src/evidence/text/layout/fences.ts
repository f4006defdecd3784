import type { TextRange } from '../../../types/document';

/** Code that began further back than this is judged by its looks instead. */
const LOOK_BACK = 20_000;
const FENCE = /^[ \t]*(`{3,}|~{3,})([^`~\n]*)$/gm;

/** A bare fence between code and a blank line. */
function looksClosing(text: string, start: number, end: number): boolean {
  return text[start - 2] !== '\n' && text.slice(end, end + 2) === '\n\n';
}

/** Where the Markdown code blocks in and shortly before the range start and end, in turn. */
export function fenceEdges(text: string, range: TextRange): number[] {
  const origin = Math.max(0, range.start - LOOK_BACK);
  const nearby = text.slice(origin, range.end);
  if (!nearby.includes('```') && !nearby.includes('~~~')) {
    return [];
  }
  const edges: number[] = [];
  let opener = '';
  for (const match of nearby.matchAll(FENCE)) {
    const [line, marks, language] = match;
    const start = origin + match.index;
    const end = start + line.length;
    const isBare = language.trim() === '';
    if (opener && isBare && marks.startsWith(opener)) {
      edges.push(end);
      opener = '';
    } else if (!opener && !(isBare && looksClosing(text, start, end))) {
      edges.push(start);
      opener = marks;
    }
  }
  return edges;
}
