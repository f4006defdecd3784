import type { Snippet, SourceText, TextRange } from '../../types/document';
import { blocksAround } from './layout/blocks';
import {
  BULLET,
  endsSentence,
  groupLines,
  HEADING_MARK,
  type Line,
  opensItem,
  spanOf,
  startsInLowerCase,
} from './layout/line';
import { sentenceBreaks } from './sentenceBreaks';
import { snippetAt, widen } from './snippet';

/** How much of an endless sentence is kept on each side. */
const REACH = 500;
const LONGEST_WORD = 30;
const LEADING_MARK = new RegExp(`^(?:${BULLET}|${HEADING_MARK})\\s*`);

/** A sentence can outlast a break that looks meant, as in verse or a ragged column. */
function carriesSentenceOn(line: Line, above: Line): boolean {
  const sameProse =
    line.style === 'prose' && above.style === 'prose' && !line.standsApart;
  const brokeOff = !endsSentence(above) && /\n|[,，、]$/.test(above.text);
  return sameProse && !opensItem(line) && (startsInLowerCase(line) || brokeOff);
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

/** As far from the range as context may go, less any word that this would cut. */
function reachAround(text: string, range: TextRange): TextRange {
  const { start, end } = widen(text, range, REACH);
  const head = text.slice(start, start + LONGEST_WORD);
  const tail = text.slice(end - LONGEST_WORD, end);
  const cutWord = end === text.length ? '' : (/\s\S*$/.exec(tail)?.[0] ?? '');
  return {
    start: start === 0 ? 0 : start + head.search(/\s/) + 1,
    end: end - cutWord.length,
  };
}

/** The range inside its whole sentence, which stops at the edge of a page, heading or list item. */
export function inSentence(source: SourceText, range: TextRange): Snippet {
  const { text } = source;
  const reach = reachAround(text, range);
  const lines = blocksAround(source, reach).flatMap(block => block.lines);
  const runs = groupLines(lines, carriesSentenceOn).map(spanOf);
  const { start } = sentenceAt(text, runs, range.start);
  const { end } = sentenceAt(text, runs, range.end - 1);
  return snippetAt(source, range, {
    start: Math.min(range.start, Math.max(start, reach.start)),
    end: Math.max(range.end, Math.min(end, reach.end)),
  });
}
