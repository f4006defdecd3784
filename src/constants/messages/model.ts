import { ModelError } from '../../types/errors';
import type { ModelErrorCode } from '../../types/model';
import { MAX_QUESTION_LENGTH, RUN_TIME_LIMIT_MS } from '../limits';

const MODEL_ERROR_MESSAGES: Record<ModelErrorCode, string> = {
  declined: 'The model declined this request.',
  overflow: 'Even one passage of this document is too long for the model.',
  language: 'The model on this device does not support this language.',
  busy: 'The model is busy or has reached its usage limit. Try again later.',
  background:
    'The model stopped when you left Citelamp. Keep the app open and try again.',
  unavailable: 'The model on this device is not available right now.',
  cancelled: 'The request was canceled.',
  timeout: `The model did not finish within ${RUN_TIME_LIMIT_MS / 1000} seconds.`,
  failed: 'The model did not give a usable reply.',
};

/** A fault of ours is not blamed on the model. Only its name is given, as its message could hold a document's words. */
export function runFailureMessage(error: Error): string {
  return error instanceof ModelError
    ? MODEL_ERROR_MESSAGES[error.code]
    : `Citelamp ran into a fault of its own (${error.name}).`;
}

export const QUESTION_MESSAGES = {
  empty: 'Type a question.',
  tooLong: `Shorten the question to ${MAX_QUESTION_LENGTH} characters or fewer.`,
};
