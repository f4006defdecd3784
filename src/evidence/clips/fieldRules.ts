import {
  MAX_NOTE_LENGTH,
  MAX_TOPIC_LENGTH,
  MIN_PASSAGE_LENGTH,
} from '../../constants/limits';
import {
  NOTE_TOO_LONG,
  PASSAGE_TOO_SHORT,
  TOPIC_TOO_LONG,
} from '../../constants/messages/clips';
import { codePointLength } from '../../document/codePoints';

export function passageProblem(value: string): string | undefined {
  return codePointLength(value) < MIN_PASSAGE_LENGTH
    ? PASSAGE_TOO_SHORT
    : undefined;
}

export function topicProblem(value: string): string | undefined {
  return codePointLength(value) > MAX_TOPIC_LENGTH ? TOPIC_TOO_LONG : undefined;
}

export function noteProblem(value: string): string | undefined {
  return codePointLength(value) > MAX_NOTE_LENGTH ? NOTE_TOO_LONG : undefined;
}
