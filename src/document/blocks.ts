import type { SourceText, TextRange } from '../types/document';
import type { Block } from '../types/reading';
import { overlaps } from './ranges';
import { readingOf, rewrite, spanAt } from './reading';

/** The whole blocks that overlap the range. */
export function blocksIn({ text }: SourceText, range: TextRange): Block[] {
  return Array.from(text.matchAll(/[^]+?(?:\n\n+|$)/g))
    .map(({ 0: { length }, index }) => ({ start: index, end: index + length }))
    .filter(block => overlaps(block, range))
    .map(block => {
      const raw = readingOf([spanAt(text, block)]);
      const edits = Array.from(
        raw.text.matchAll(/^\s+|\s+$|(\s*\n\s*)/g),
        match => ({
          start: match.index,
          end: match.index + match[0].length,
          text: match[1] ? ' ' : '',
        }),
      );
      const reading = rewrite(raw, edits);
      const kind = reading.text ? 'paragraph' : 'aside';
      return {
        ...block,
        ...reading,
        kind,
        level: 0,
        marker: null,
        continues: false,
        direction: 'ltr',
      };
    });
}
