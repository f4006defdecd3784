import type { SourceText } from '../types/document';
import type { Heading } from '../types/reading';
import { blocksIn } from './blocks';

export async function headingsOf(
  source: SourceText,
  pause?: () => Promise<void>,
): Promise<Heading[]> {
  await pause?.();
  return blocksIn(source, { start: 0, end: source.text.length }).filter(
    block => block.kind === 'heading',
  );
}

/** The pages, from 1, that have nothing to read. */
export function pagesWithoutText({ text, pageStarts }: SourceText): number[] {
  return pageStarts.flatMap((start, i) =>
    /\S/.test(text.slice(start, pageStarts[i + 1])) ? [] : i + 1,
  );
}
