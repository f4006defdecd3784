import type { SourceText } from '../../types/document';

export function countBlankPages({ text, pageStarts }: SourceText): number {
  return pageStarts.filter(
    (start, i) => !/\S/.test(text.slice(start, pageStarts[i + 1])),
  ).length;
}
