import { containsQuery } from './query';

/** A title is a file name, in which hyphens and underscores often stand for spaces. */
export function titleMatches(title: string, query: string): boolean {
  return (
    containsQuery(title, query) ||
    containsQuery(title.replace(/[-_]/g, ' '), query)
  );
}
