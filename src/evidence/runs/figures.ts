const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES: Record<string, number> = {
  hundred: 2,
  thousand: 3,
  million: 6,
  billion: 9,
  trillion: 12,
  万: 4,
  亿: 8,
  億: 8,
};

const SCALE = new RegExp(Object.keys(SCALES).join('|'), 'g');
const SIGN = '(?<![^\\s(=])-';
/** Digits that belong to a name, as in "CO2" or "COVID-19", are no figure. */
const DIGITS = `(?:${SIGN})?(?<![a-z\\d]|[a-z]-)(?:\\d{1,3}(?:,\\d{3})+(?!\\d)|\\d+|(?<!\\S)\\.\\d+)(?:[.,]\\d+)*`;
const WORDS = `\\b(?:(?:${TENS.join('|')})(?:[- ](?:${UNITS.slice(1, 10).join('|')}))?|${UNITS.join('|')})\\b`;
const FIGURE = new RegExp(
  `(${DIGITS}|${WORDS})((?: ?(?:${SCALE.source}))*)`,
  'g',
);
const A_BEFORE_SCALE = new RegExp(`\\ba(?= (?:${SCALE.source}))`, 'g');
/** On its own, "one" is more often a pronoun than a figure. */
const LONE_ONE = new RegExp(
  `(?<!ty[- ])\\bone\\b(?! (?:${SCALE.source}))`,
  'g',
);
/** Arabic and Persian digits start a row of 16 code points; Devanagari and Bengali start at its seventh. */
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;
const PERCENT =
  /%|per ?cent|prozent|pour ?cent|por ?c(?:i?ento)|процент|百分之/;

function valueOfWord(word: string): number {
  return TENS.includes(word)
    ? 20 + 10 * TENS.indexOf(word)
    : UNITS.indexOf(word);
}

/** One spelling for each value: "twenty-five hundred", "2,500" and "2500.0" agree. */
function canonical(number: string, scales: string): string {
  const digits = /\d/.test(number)
    ? number.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.')
    : number.split(/[- ]/).reduce((sum, word) => sum + valueOfWord(word), 0);
  const exponent = (scales.match(SCALE) ?? []).reduce(
    (sum: number, scale: string) => sum + SCALES[scale],
    0,
  );
  const value = Number(`${digits}e${exponent}`);
  return Number.isNaN(value) ? number : String(value);
}

function asAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String((code < 0x900 ? code : code - 6) % 16);
}

function plain(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(OTHER_DIGITS, asAsciiDigit)
    .replace(/\s+/g, ' ')
    .replace(A_BEFORE_SCALE, 'one');
}

function figuresIn(text: string): string[] {
  const figures = Array.from(text.matchAll(FIGURE), ([, number, scales]) =>
    canonical(number, scales),
  );
  return PERCENT.test(text) ? [...figures, '%'] : figures;
}

/** Whether the evidence has every figure that the claim states. */
export function hasFiguresOf(claim: string, evidence: string): boolean {
  const stated = plain(claim).replace(LONE_ONE, '');
  const known = figuresIn(plain(evidence));
  return figuresIn(stated).every(figure => known.includes(figure));
}
