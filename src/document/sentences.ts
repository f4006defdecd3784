import type { SourceText, TextRange } from '../types/document';
import type { Sentence } from '../types/reading';
import { blocksIn } from './blocks';
import { overlaps } from './ranges';
import { extentOf, sliceReading } from './reading';
import { sentenceBreaks } from './sentenceBreaks';

/** The whole sentences that overlap the range, ordered by start. */
export function sentencesIn(source: SourceText, range: TextRange): Sentence[] {
  return blocksIn(source, range).flatMap(block => {
    const { kind, text } = block;
    if (kind === 'aside') {
      return [];
    }
    const breaks = sentenceBreaks(text, { start: 0, end: text.length });
    return [0, ...breaks.map(gap => gap.end)]
      .map((start, i) =>
        sliceReading(block, { start, end: breaks[i]?.start ?? text.length }),
      )
      .filter(reading => reading.text)
      .map(reading => ({
        ...reading,
        ...extentOf(reading.spans),
        kind,
        speaker: null,
      }))
      .filter(sentence => overlaps(sentence, range));
  });
}
