/**
 * Character class bodies for patterns. They are plain ranges because Hermes
 * matches those far faster than Unicode properties.
 */

/** Han and kana, which are written without spaces between words. */
export const CJK_LETTERS =
  '\\u3005-\\u3007\\u3040-\\u30FF\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uF900-\\uFAFF\\uFF66-\\uFF9F';

export const CJK_PUNCTUATION =
  '\\u3001-\\u3004\\u3008-\\u303F\\uFF01-\\uFF0F\\uFF1A-\\uFF20\\uFF5B-\\uFF65';

export const HANGUL = '\\u1100-\\u11FF\\u3130-\\u318F\\uAC00-\\uD7AF';
