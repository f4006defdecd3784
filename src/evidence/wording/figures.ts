const UNITS =
  `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMERAL = new RegExp(
  `\\b(?:(?:${TENS.join('|')})(?:[- ](?:${UNITS.slice(1, 10).join('|')}))?|${UNITS.join('|')})\\b`,
  'gi',
);
const HUNDREDS = /\b(\d) hundred(?: (?:and )?(\d\d?)\b)?/g;
const SCALED = /(\d+(?:\.\d+)?) (thousand|million|billion)\b/g;
/** Without a currency, "5m" may be metres. */
const SCALED_MONEY = /(?<=[$€£])(\d+(?:\.\d+)?)(k|m|bn)\b/gi;
const POWERS_OF_TEN: Record<string, number> = { t: 3, k: 3, m: 6, b: 9 };
const NAMED_MONEY = /(\d+(?:\.\d+)?) (dollar|euro)s?\b/gi;
const PERCENT = /\b(?:per ?cent|prozent|pour cent|por ciento)\b/gi;

function valueOf(numeral: string): number {
  const [first, unit = 'zero'] = numeral.toLowerCase().split(/[- ]/);
  return TENS.includes(first)
    ? 20 + 10 * TENS.indexOf(first) + UNITS.indexOf(unit)
    : UNITS.indexOf(first);
}

function scaled(_: string, digits: string, scale: string): string {
  return String(Number(`${digits}e${POWERS_OF_TEN[scale[0].toLowerCase()]}`));
}

function ungrouped(text: string, grouped: RegExp): string {
  return text
    .replace(grouped, figure => figure.replace(/\D/g, ''))
    .replace(PERCENT, '%');
}

/** One spelling for each value: "75 000", "75,000" and "seventy-five thousand" agree. */
export function englishFigures(text: string): string {
  return ungrouped(text, /(?<![\d.,])[1-9]\d{0,2}(?:[, ]\d{3})+(?!\d)/g)
    .replace(NUMERAL, numeral => String(valueOf(numeral)))
    .replace(HUNDREDS, (_, hundreds, rest = 0) =>
      String(100 * Number(hundreds) + Number(rest)),
    )
    .replace(SCALED, scaled)
    .replace(SCALED_MONEY, scaled)
    .replace(
      NAMED_MONEY,
      (_, digits, name) => (/^d/i.test(name) ? '$' : '€') + digits,
    );
}

/** The same where a comma is the decimal mark. Numbers in words must be copied. */
export function continentalFigures(text: string): string {
  return ungrouped(text, /(?<![\d.,])[1-9]\d{0,2}(?:[. ]\d{3})+(?!\d)/g);
}
