import { contains } from '../../document/ranges';
import { extentOf, readRangeOf, sliceReading } from '../../document/reading';
import { sentencesIn } from '../../document/sentences';
import type { SourceText } from '../../types/document';
import type { Sentence } from '../../types/reading';
import { chunkAt, passageCount, type Chunk } from './chunks';

function pieceIn(chunk: Chunk, sentence: Sentence): Sentence[] {
  const held = readRangeOf(sentence, chunk);
  const words = sentence.text.slice(held.start, held.end);
  const start = held.end - words.trimStart().length;
  const end = held.start + words.trimEnd().length;
  if (start >= end) {
    return [];
  }
  const piece = sliceReading(sentence, { start, end });
  return [{ ...sentence, ...piece, ...extentOf(piece.spans) }];
}

/**
 * The sentences that lie wholly in the chunk. A long one that no chunk holds whole
 * comes as the piece that this one holds, so nothing is lost and nothing lies outside.
 */
export function sentencesOfChunk(source: SourceText, chunk: Chunk): Sentence[] {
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
}
