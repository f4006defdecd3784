import { breaksOff } from './readReply';

const ONLY_NONE = /^\W*none\W*$|^[^\p{L}]*(?:\w+[^\p{L}]+){0,2}\[\s*\]\W*$/iu;
/** These speak of the passages. "There is no fee" speaks of the world, and is an answer. */
const NOT_IN_PASSAGES =
  /\b(?:passages?|document|text|sentences?)\b.{0,20}(?: not|n['’]t) (?:\w+ly )?(?:contain|mention|say|give|provide|include|specify|state|answer|define)\b|\b(?:(?:not|couldn['’]t) find|not (?:mentioned|found|stated|specified)|no (?:information|mention|answer)|none of the (?:\w+ )?(?:passages|sentences))\b/i;
const EMPTY_LIST = /\bthere (?:is|are) no\b|^\W*(?:no \w|none\b)/i;
const APOLOGY =
  /\b(?:(?:^|I am |I['’]m )sorry|I apologi[sz]e|I can ?not|I can['’]t|I won['’]t|I(?: a|['’])m (?:un|not )able to)\b|tut mir leid|leider kann|désolé|lo siento|desculp|mi dispiace|извин|抱歉|对不起|對不起|我无法|申し訳|죄송/i;
/** A refusal opens with its apology. Later on, those words may be the document's. */
const OPENING_LENGTH = 120;

/** What a reply that holds no quoted claim means. */
export function meaningOfProse(
  reply: string,
  isQuestion: boolean,
): 'nothingFound' | 'declined' | 'answer' | 'unreadable' {
  const opening = reply.slice(0, OPENING_LENGTH);
  if (ONLY_NONE.test(opening)) {
    return 'nothingFound';
  }
  if (breaksOff(reply) || !/[\p{L}\p{N}]/u.test(reply)) {
    return 'unreadable';
  }
  if (
    NOT_IN_PASSAGES.test(opening) ||
    (!isQuestion && EMPTY_LIST.test(opening))
  ) {
    return 'nothingFound';
  }
  if (APOLOGY.test(opening)) {
    return 'declined';
  }
  return isQuestion && !reply.includes('{') ? 'answer' : 'unreadable';
}
