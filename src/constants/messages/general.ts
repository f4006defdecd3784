import { ExplainedError } from '../../types/errors';
import { MAX_TITLE_LENGTH } from '../limits';

const UNEXPECTED = 'Something went wrong. Please try again.';

export const DOCUMENT_GONE = 'This document is no longer in your library.';
export const TITLE_BLANK = 'Enter a title.';
export const TITLE_TOO_LONG = `Shorten the title to ${MAX_TITLE_LENGTH} characters or fewer.`;

export function messageOf(error: unknown): string {
  return error instanceof ExplainedError ? error.message : UNEXPECTED;
}
