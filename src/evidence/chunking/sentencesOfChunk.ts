import { contains } from '../../document/ranges';
import {
  extentOf,
  readingOf,
  readRangeOf,
  sliceReading,
} from '../../document/reading';
import { remembered } from '../../document/remembered';
import { sentencesIn } from '../../document/sentences';
import type { SourceText } from '../../types/document';
import type { Sentence } from '../../types/reading';
import { chunkAt, passageCount, type Chunk } from './chunks';

function pieceIn(chunk: Chunk, sentence: Sentence): Sentence[] {
  const { spans } = sliceReading(sentence, readRangeOf(sentence, chunk));
  const held = readingOf(spans.filter(span => contains(chunk, span)));
  const start = held.text.search(/\S/);
  if (start === -1) {
    return [];
  }
  const piece = sliceReading(held, { start, end: held.text.trimEnd().length });
  return [{ ...sentence, ...piece, ...extentOf(piece.spans) }];
}

const sentencesAt = remembered((source, index) => {
  const chunk = chunkAt(source, index);
  return sentencesIn(source, chunk).flatMap(sentence => {
    if (contains(chunk, sentence)) {
      return [sentence];
    }
    const neighbour = chunk.index + (sentence.start < chunk.start ? -1 : 1);
    const isHeldWhole =
      neighbour >= 0 &&
      neighbour < passageCount(source) &&
      contains(chunkAt(source, neighbour), sentence);
    return isHeldWhole ? [] : pieceIn(chunk, sentence);
  });
});

/**
 * The sentences that lie wholly in the chunk. A long one that no chunk holds whole
 * comes as the piece that this one holds, so nothing is lost and nothing lies outside.
 */
export function sentencesOfChunk(source: SourceText, chunk: Chunk): Sentence[] {
  return sentencesAt(source, chunk.index);
}
