import { flowsIn } from '../../document/flows';
import { contains, mergeRanges, overlaps } from '../../document/ranges';
import { extentOf, readRangeOf, sliceReading } from '../../document/reading';
import type { SourceText, TextRange } from '../../types/document';
import type { Reading, Span } from '../../types/reading';

/** Only a pasted clip is longer. Reading it through would hold up the screen, so all of it is marked. */
const LONGEST_READ = 20_000;

export interface Run {
  spans: Span[];
  isMarked: boolean;
}

/**
 * What to mark of a range. Words that read on as one flow are marked without
 * the asides, footnotes and struck words between them. Empty if nothing of the
 * range is shown, as with a link's target.
 */
export function rangesToMark(
  source: SourceText,
  range: TextRange,
): TextRange[] {
  if (range.end - range.start > LONGEST_READ) {
    return [range];
  }
  const flows = flowsIn(source, range, { withAsides: true })
    .map(flow => sliceReading(flow, readRangeOf(flow, range)))
    .filter(words => words.text.trim() !== '')
    .map(words => mergeRanges(words.spans));
  const shown = mergeRanges(flows.flat());
  return flows.find(flow => contains(extentOf(flow), extentOf(shown))) ?? shown;
}

const isTooSlightForAGap = ({ text, styles }: Span) =>
  text.trim() === '' || styles.includes('noteMark');

/** Splits a reading into what lies in the marked ranges and what lies between. */
export function markedRuns(reading: Reading, marks: TextRange[]): Run[] {
  const spansOf = (start: number, end: number) =>
    sliceReading(reading, { start, end }).spans;
  const runs: Run[] = [];
  let done = 0;
  for (const mark of marks) {
    if (reading.text === '' || !overlaps(mark, extentOf(reading.spans))) {
      continue;
    }
    const shown = readRangeOf(reading, mark);
    const start = Math.max(done, shown.start);
    const gap = spansOf(done, start);
    const words = spansOf(start, shown.end);
    const last = runs.at(-1);
    if (last && gap.every(isTooSlightForAGap)) {
      last.spans.push(...gap, ...words);
    } else if (words.length > 0) {
      runs.push(
        { spans: gap, isMarked: false },
        { spans: words, isMarked: true },
      );
    } else {
      continue;
    }
    done = Math.max(start, shown.end);
  }
  runs.push({ spans: spansOf(done, reading.text.length), isMarked: false });
  return runs;
}
