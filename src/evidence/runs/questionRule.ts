import { MAX_QUESTION_LENGTH } from '../../constants/limits';
import { QUESTION_MESSAGES } from '../../constants/messages/model';
import { codePointLength } from '../../document/codePoints';

export function questionProblem(value: string): string | undefined {
  if (value.trim() === '') {
    return QUESTION_MESSAGES.empty;
  }
  return codePointLength(value) > MAX_QUESTION_LENGTH
    ? QUESTION_MESSAGES.tooLong
    : undefined;
}
