import { codePointEdge } from '../text/codePoints';
import { CJK_LETTERS } from '../text/scripts';
import {
  HYPHENS,
  INVISIBLES,
  SHORT_DASHES,
  SINGLE_QUOTES,
  SOFT_HYPHEN,
} from '../text/typography';

/** Chinese, Japanese, Thai, Lao, Burmese and Khmer show no edges between words. */
const UNSPACED = `${CJK_LETTERS}\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u{20000}-\\u{3FFFF}`;

const UNSEEN = `[${INVISIBLES}${SOFT_HYPHEN}]*`;
const WORD = `(?![${UNSPACED}])[\\p{L}\\p{M}\\p{Nd}]`;
const DIGIT = '\\p{Nd}';
const RAISED = '[²³¹\\u2070-\\u209F]';
const NUMERAL = '[〇零一二三四五六七八九十百千万萬亿億兆]';
const THIN_SPACE = '[ \\u00A0\\u2009\\u202F]';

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
  const pattern = new RegExp(patterns.join('|'), 'uy');
  return (text, at) => {
    pattern.lastIndex = at;
    return pattern.test(text);
  };
}

/** Whether a space at this place would split a word or a number. */
export const insideWord = anyOf(
  '[\\p{M}\\uFF9E\\uFF9F]',
  within(WORD, WORD),
  // non-toxic, 5–10, can't, m/s, 10^2, R&D, snake_case
  within(WORD, `(?:[${SHORT_DASHES}${SINGLE_QUOTES}/^*&@]|_+)`, WORD),
  within(WORD, `[${HYPHENS}${SOFT_HYPHEN}]`, ' *\\n\\s*', WORD),
  // example.org
  within(WORD, '\\.', '\\p{Ll}'),
  // 1.5, 1,500, 10:30 and .5
  within(DIGIT, '[.,:·．٫٬]', DIGIT),
  within('(?<![\\p{L}\\p{Pe}\\p{Pf}."])\\.', DIGIT),
);

const insideQuantity = anyOf(
  // -5, $5, <5, 10^-3
  within(
    `(?:(?<!-)[${SHORT_DASHES}]|[+±<>≤≥~≈＋＜＞负負])`,
    `[\\p{Sc}.]?${DIGIT}`,
  ),
  within(`(?<!${DIGIT} ?)[\\p{Sc}−]`, `${THIN_SPACE}?`, DIGIT),
  within(WORD, '\\^', `[${SHORT_DASHES}({]`),
  // 5%, 5 %, 5°C, 5 €, 5½, 18+, C++
  within(DIGIT, `${THIN_SPACE}?`, `(?:[%‰％°℃℉′″¼-¾⅐-⅞]|\\p{Sc}(?!${DIGIT}))`),
  within('°', '[CFK]'),
  within('\\+', '\\+'),
  within(WORD, `[+#](?!${WORD})`),
  // 10 000
  within(`(?<![\\d.,])\\d{1,3}`, THIN_SPACE, '\\d{3}(?!\\d)'),
  // 10² and km². After a longer word, a raised digit marks a footnote.
  within(`(?:${DIGIT}|${RAISED}|(?<!\\p{L})(?:${WORD}){1,2})`, RAISED),
  within(`(?:${DIGIT}|${NUMERAL})`, NUMERAL),
);

/** Whether a quote may start or end here. */
export function isCleanEdge(text: string, at: number): boolean {
  return (
    codePointEdge(text, at) === at &&
    !insideWord(text, at) &&
    !insideQuantity(text, at)
  );
}
