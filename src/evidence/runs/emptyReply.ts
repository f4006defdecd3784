const EMPTY_LIST = /\[\s*\]/;
const UNFINISHED_ENTRY = /"(?:quote|claim)"\s*:\s*"[^"]/;
const NOTHING_FOUND =
  /\b(?:passages?|document|text)\b.{0,20}(?: not|n['’]t) (?:\w+ly )?(?:contain|mention|say|provide|include|specify|state|answer|define)\b|\b(?:there (?:is|are) no|not find|couldn['’]t find|not (?:mentioned|found|stated|specified))\b|^\W*(?:no \w|none\b)/i;
const APOLOGY =
  /\b(?:sorry|apologi[sz]e|I can ?not|I can['’]t|I won['’]t|unable to|not able to)\b|tut mir leid|leider|désolé|lo siento|desculp|mi dispiace|извин|抱歉|对不起|對不起|无法|申し訳|죄송/i;
/** A refusal opens with its apology. Later on, those words may be the document's. */
const OPENING_LENGTH = 120;

/** What a reply that holds no claim means. */
export function emptyReplyMeaning(
  reply: string,
): 'nothingFound' | 'declined' | 'unreadable' {
  if (UNFINISHED_ENTRY.test(reply)) {
    return 'unreadable';
  }
  const opening = reply.slice(0, OPENING_LENGTH);
  if (EMPTY_LIST.test(reply) || NOTHING_FOUND.test(opening)) {
    return 'nothingFound';
  }
  return APOLOGY.test(opening) ? 'declined' : 'unreadable';
}
