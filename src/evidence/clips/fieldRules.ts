import {
  MAX_NOTE_LENGTH,
  MAX_TOPIC_LENGTH,
  MIN_PASSAGE_LENGTH,
} from '../../constants/limits';
import {
  NOTE_TOO_LONG,
  PASSAGE_BLANK,
  PASSAGE_TOO_SHORT,
  TOPIC_TOO_LONG,
} from '../../constants/messages/clips';
import { codePointLength } from '../../document/codePoints';

/** Anything but white space and characters that print nothing. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

export function passageProblem(value: string): string | undefined {
  if (codePointLength(value) < MIN_PASSAGE_LENGTH) {
    return PASSAGE_TOO_SHORT;
  }
  return VISIBLE.test(value) ? undefined : PASSAGE_BLANK;
}

export function topicProblem(value: string): string | undefined {
  return codePointLength(value) > MAX_TOPIC_LENGTH ? TOPIC_TOO_LONG : undefined;
}

export function noteProblem(value: string): string | undefined {
  return codePointLength(value) > MAX_NOTE_LENGTH ? NOTE_TOO_LONG : undefined;
}
