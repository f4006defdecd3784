import { ExplainedError } from '../../types/errors';

const UNEXPECTED = 'Something went wrong. Please try again.';

export const DOCUMENT_GONE = 'This document is no longer in your library.';

export function messageOf(error: unknown): string {
  return error instanceof ExplainedError ? error.message : UNEXPECTED;
}
