import type { Snippet, SourceText, TextRange } from '../../types/document';
import { type Block, blocksAround } from './layout/blocks';
import { BULLET, HEADING_MARK } from './layout/lines';
import { startsInLowerCase } from './layout/wrapping';
import { sentenceBreaks, wordBreaks } from './sentenceBreaks';
import { snippetAt, widen } from './snippet';

/** How much of an endless sentence is kept on each side. */
const REACH = 500;
const LEADING_MARK = new RegExp(`^(?:${BULLET}|${HEADING_MARK}|> (?!\\d))\\s*`);

/** The parts of a block that no sentence leaves. In prose, a line in lower case goes on from the one above. */
function runsOf(text: string, { style, lines }: Block): TextRange[] {
  const runs: TextRange[] = [];
  for (const { start, end } of lines) {
    const last = runs.at(-1);
    if (last && style === 'prose' && startsInLowerCase({ text: text[start] })) {
      last.end = end;
    } else {
      runs.push({ start, end });
    }
  }
  return runs;
}

function sentenceAt(text: string, runs: TextRange[], at: number): TextRange {
  const run = runs.find(({ start, end }) => start <= at && at < end);
  if (!run) {
    return { start: at, end: at };
  }
  const breaks = sentenceBreaks(text, run);
  const mark = LEADING_MARK.exec(text.slice(run.start, run.end))?.[0] ?? '';
  return {
    start:
      breaks.filter(({ start }) => start <= at).at(-1)?.end ??
      run.start + mark.length,
    end: breaks.find(({ end }) => end > at)?.start ?? run.end,
  };
}

/** The range inside its whole sentence, which stops at the edge of a page, heading or list item. */
export function inSentence(source: SourceText, range: TextRange): Snippet {
  const { text } = source;
  const limit = widen(text, range, REACH);
  const runs = blocksAround(source, limit).flatMap(block =>
    runsOf(text, block),
  );
  let { start } = sentenceAt(text, runs, range.start);
  let { end } = sentenceAt(text, runs, range.end - 1);
  if (start < limit.start) {
    const spaces = wordBreaks(text, { start: limit.start, end: range.start });
    start = spaces.at(0)?.end ?? limit.start;
  }
  if (end > limit.end) {
    const spaces = wordBreaks(text, { start: range.end, end: limit.end });
    end = spaces.at(-1)?.start ?? limit.end;
  }
  return snippetAt(source, range, {
    start: Math.min(start, range.start),
    end: Math.max(end, range.end),
  });
}
