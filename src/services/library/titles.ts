import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { TITLE_BLANK, TITLE_TOO_LONG } from '../../constants/messages/general';
import { codePointLength } from '../../document/codePoints';
import type { DocumentInfo } from '../../types/document';

export type Titled = Pick<DocumentInfo, 'title' | 'unnumberedTitle'>;

/** File providers disagree on whether the accents in a name are composed. */
export const titleKey = (title: string) => title.normalize();

export const titleKeysOf = (documents: Titled[]) =>
  new Set(documents.map(({ title }) => titleKey(title)));

/** The title, with the first free number from 2 if it is taken. */
export function freeTitle(wanted: string, takenKeys: Set<string>): Titled {
  let title = wanted;
  for (let number = 2; takenKeys.has(titleKey(title)); number++) {
    title = `${wanted} (${number})`;
  }
  return { title, unnumberedTitle: title === wanted ? undefined : wanted };
}

export function titleProblem(typed: string): string | undefined {
  if (typed.trim() === '') {
    return TITLE_BLANK;
  }
  return codePointLength(typed) > MAX_TITLE_LENGTH ? TITLE_TOO_LONG : undefined;
}
