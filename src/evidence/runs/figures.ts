import { inDigits } from './numerals';

/** Each as a power of ten. */
const SCALES: Record<string, number> = {
  hundred: 2,
  thousand: 3,
  million: 6,
  billion: 9,
  trillion: 12,
  百: 2,
  千: 3,
  万: 4,
  亿: 8,
  億: 8,
};
const SCALE = new RegExp(`(?:${Object.keys(SCALES).join('|')})`, 'g');

const MINUS = '(?:(?<![^\\s(=])-)?';
/** The digits of a name, as in "CO2" or "COVID-19", are no figure. */
const NOT_IN_A_NAME = '(?<![a-z\\d]|[a-z]-)';
const DIGITS = '(?:\\d+|(?<!\\S)\\.\\d+)(?:[.,]\\d+)*';
const FIGURE = new RegExp(
  `(${MINUS}${NOT_IN_A_NAME}${DIGITS})((?: ?${SCALE.source})*)`,
  'g',
);
const PERCENT = /%|per ?cent\b|prozent|pour ?cent|por ?ci?ento|процент|百分之/;

const A_BEFORE_SCALE = new RegExp(`\\ba(?= ${SCALE.source})`, 'g');
/** On its own, "one" is more often a pronoun or an article than a figure. */
const LONE_ONE = new RegExp(
  `(?:(?<!ty[- ])\\bone\\b|(?<![十〇])一(?![十〇]))(?! ?${SCALE.source})`,
  'g',
);

/** One spelling for each value: "25 hundred", "2,500" and "2500.0" agree. */
function canonical(number: string, scales: string): string {
  const digits = number.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.');
  const exponent = Array.from(scales.matchAll(SCALE)).reduce(
    (sum, [scale]) => sum + SCALES[scale],
    0,
  );
  const value = Number(`${digits}e${exponent}`);
  return Number.isNaN(value) ? number : String(value);
}

function plain(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(A_BEFORE_SCALE, 'one');
}

function figuresIn(text: string): string[] {
  const figures = Array.from(
    inDigits(text).matchAll(FIGURE),
    ([, number, scales]) => canonical(number, scales),
  );
  return PERCENT.test(text) ? [...figures, '%'] : figures;
}

/** Whether the evidence has every figure that the claim states. */
export function hasFiguresOf(claim: string, evidence: string): boolean {
  const stated = plain(claim).replace(LONE_ONE, '');
  const known = figuresIn(plain(evidence));
  return figuresIn(stated).every(figure => known.includes(figure));
}
