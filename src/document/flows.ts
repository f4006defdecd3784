import type { SourceText, TextRange } from '../types/document';
import type { Reading } from '../types/reading';
import { blocksIn } from './blocks';
import { extentOf, PLAIN, readingOf } from './reading';

/** The live text of the blocks that overlap the range as one flow, then what it passes over. */
export function flowsIn(
  source: SourceText,
  range: TextRange,
  { withAsides = false } = {},
): Reading[] {
  const blocks = blocksIn(source, range).filter(block => block.text);
  const spans = blocks
    .filter(block => block.kind !== 'aside')
    .flatMap(block => {
      const { end } = extentOf(block.spans);
      return [...block.spans, { start: end, end, text: '\n', styles: PLAIN }];
    });
  const asides = blocks.filter(block => withAsides && block.kind === 'aside');
  return [readingOf(spans.slice(0, -1)), ...asides];
}
