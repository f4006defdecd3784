import { codePointEdge } from '../codePoints';
import {
  CURRENCIES,
  DIGITS,
  HYPHENS,
  INVISIBLES,
  SHORT_DASHES,
  SINGLE_QUOTES,
  SOFT_HYPHEN,
  SPACED_LETTERS,
} from '../typography';

const UNSEEN = `[${INVISIBLES}${SOFT_HYPHEN}]*`;
const LETTER = `[${SPACED_LETTERS}]`;
const DIGIT = `[${DIGITS}]`;
const WORD = `[${SPACED_LETTERS}${DIGITS}]`;
/** Accents, and the marks of Thai, kana and emoji, which belong to the character before. */
const COMBINING =
  '[\\u0300-\\u036F\\u0E31\\u0E34-\\u0E3A\\u0E47-\\u0E4E\\u3099\\u309A\\uFE0F\\uFF9E\\uFF9F]';
const RAISED = '[²³¹\\u2070-\\u209F]';
const HAN_NUMERAL = '[〇零一二三四五六七八九十百千万萬亿億兆]';
const SPACE = '[ \\u00A0\\u2009\\u202F]';

/** Matches at each place between the parts, where they occur in a row. */
function within(...parts: string[]): string {
  return parts
    .slice(1)
    .map((_, i) => {
      const before = parts.slice(0, i + 1).join(UNSEEN);
      const after = parts.slice(i + 1).join(UNSEEN);
      return `(?<=${before}${UNSEEN})${UNSEEN}${after}`;
    })
    .join('|');
}

function anyOf(...patterns: string[]): (text: string, at: number) => boolean {
  const pattern = new RegExp(patterns.join('|'), 'y');
  return (text, at) => {
    pattern.lastIndex = at;
    return pattern.test(text);
  };
}

/** Whether a space at this place would split a word or a number. */
export const insideWord = anyOf(
  COMBINING,
  within(WORD, WORD),
  // non-toxic, 5–10, can't, m/s, 10^2, R&D, snake_case
  within(WORD, `(?:[${SHORT_DASHES}${SINGLE_QUOTES}/^&@]|[*_]{1,3})`, WORD),
  within(WORD, `[${HYPHENS}${SOFT_HYPHEN}]`, ' *\\n\\s*', WORD),
  // example.org
  within(WORD, '\\.', '[a-z]'),
  // 1.5, 1,500, 10:30, .5
  within(DIGIT, '[.,:·．٫٬]', DIGIT),
  within('(?<![^\\s(=<>+-])\\.', DIGIT),
);

/** Whether a cut at this place would part a number from its sign, exponent or unit. */
const insideQuantity = anyOf(
  // -5, -$5, <5, $ 5
  within(
    `(?:(?<!-)[${SHORT_DASHES}]|[+±<>≤≥~≈＋＜＞负負])`,
    `[${CURRENCIES}.]?${DIGIT}`,
  ),
  within(`(?<!${DIGIT}${SPACE}?)[${CURRENCIES}−]`, `${SPACE}?`, DIGIT),
  // 5%, 5 %, 5°C, 5 €, 5½, 18+, C++
  within(
    DIGIT,
    `${SPACE}?`,
    `(?:[%‰％°℃℉′″¼-¾⅐-⅞]|[${CURRENCIES}](?! ?${DIGIT}))`,
  ),
  within('°', '[CFK]'),
  within(`(?:${WORD}|\\+)`, `[+#](?!${WORD})`),
  // 10 000
  within('(?<![\\d.,])\\d{1,3}', SPACE, '\\d{3}(?!\\d)'),
  // 10^-3, 10², km². After a longer word, a raised digit marks a footnote.
  within(WORD, '\\^', `[${SHORT_DASHES}({]`),
  within(`(?:${DIGIT}|${RAISED}|(?<!${LETTER})${LETTER}{1,2})`, RAISED),
  // 十五, 5万
  within(`(?:${DIGIT}|${HAN_NUMERAL})`, HAN_NUMERAL),
);

/** Whether a quote may start or end here. */
export function isCleanEdge(text: string, at: number): boolean {
  return (
    codePointEdge(text, at) === at &&
    !insideWord(text, at) &&
    !insideQuantity(text, at)
  );
}
