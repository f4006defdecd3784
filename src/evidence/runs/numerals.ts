const UNITS =
  `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ENGLISH = new RegExp(
  `\\b(?:(?:${TENS.join('|')})(?:[- ](?:${UNITS.slice(1, 10).join('|')}))?|${UNITS.join('|')})\\b`,
  'g',
);

const HAN_DIGITS = '〇一二三四五六七八九';
const HAN = new RegExp(
  `[${HAN_DIGITS}]?十[${HAN_DIGITS}]?|[${HAN_DIGITS}]`,
  'g',
);

/** Arabic, Persian, Devanagari and Bengali. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;

function englishValue(words: string): number {
  const [first, unit = 'zero'] = words.split(/[- ]/);
  return TENS.includes(first)
    ? 20 + 10 * TENS.indexOf(first) + UNITS.indexOf(unit)
    : UNITS.indexOf(first);
}

function hanValue(numeral: string): number {
  const [first, unit] = numeral
    .split('十')
    .map(digit => HAN_DIGITS.indexOf(digit));
  return unit === undefined ? first : 10 * (first || 1) + unit;
}

function digitValue(digit: string): number {
  const code = digit.charCodeAt(0);
  return code - Math.max(...ZEROS.filter(zero => zero <= code));
}

/** Writes in digits the numbers under 100 of a lower-case text, and the digits of other scripts. */
export function inDigits(text: string): string {
  return text
    .replace(ENGLISH, words => String(englishValue(words)))
    .replace(HAN, numeral => String(hanValue(numeral)))
    .replace(OTHER_DIGITS, digit => String(digitValue(digit)));
}
