import { checkClaims } from '../../../src/evidence/runs/checkClaims';
import { hasFiguresOf } from '../../../src/evidence/runs/figures';
import { pdfText } from '../../support/sourceTexts';

const source = pdfText([
  'It was one of the trials. The ferry has 12 floodlights.',
  'Amber lamps cut groundings by 68% in the autumn. Nobody objected.\n\nOrder shields\n\n我们可以把港口的灯光调暗。',
]);
const whole = [{ start: 0, end: source.text.length }];
const check = (quote, claim, given = whole) =>
  checkClaims(source, given, [{ quote, claim }])[0];

test("a located quote is cited as the source's own words, inside their sentence", () => {
  const start = source.text.indexOf('lamps cut');
  expect(check('“Lamps  cut groundings”', 'Groundings fell 68%.')).toEqual({
    text: 'Groundings fell 68%.',
    supported: true,
    doubt: null,
    citations: [
      {
        start,
        end: start + 20,
        page: 2,
        before: 'Amber ',
        excerpt: 'lamps cut groundings',
        after: ' by 68% in the autumn.',
      },
    ],
  });
});

test.each([
  ['Amber lamps ended groundings', 'Groundings ended.', 'noQuote'],
  ['', 'Groundings fell.', 'noQuote'],
  ['the', 'Groundings fell.', 'slightQuote'],
  ['the autumn', 'Groundings fell in autumn.', 'slightQuote'],
  ['It was one of the', 'There were several trials.', 'slightQuote'],
  ['我们可以', '港口的灯光可以调暗。', 'slightQuote'],
  ['Amber lamps cut groundings', 'Groundings fell 86%.', 'figure'],
  [
    'Amber lamps cut groundings',
    'Groundings fell near 12 floodlights.',
    'figure',
  ],
])('%j leaves %j unverified: %s', (quote, text, doubt) => {
  expect(check(quote, text)).toEqual({
    text,
    citations: [],
    supported: false,
    doubt,
  });
});

test('two words support a claim that says no more', () => {
  expect(check('Order shields', 'Order the shields.').supported).toBe(true);
});

test('a quote from outside the given text is not found', () => {
  const firstPage = [{ start: 0, end: source.pageStarts[1] }];
  expect(
    check('Amber lamps cut groundings', 'They fell.', firstPage).doubt,
  ).toBe('noQuote');
});

test.each([
  ['It cost $218400.', 'would cost $218,400.'],
  ['It fell 68 percent.', 'by 68%'],
  ['From 44% to 73%.', 'from 44 to 73 per cent'],
  ['It pays back in 7 years.', 'in seven\nyears'],
  ['Twenty-five lamps failed.', '25 lamps'],
  ['200 birds fell.', 'two hundred birds'],
  ['100 birds fell.', 'a hundred birds'],
  ['It cost 1.1 million.', 'cost 1,100,000'],
  ['It weighs 2.5 kg.', '2.50 kg'],
  ['p was 0.05.', 'p = .05'],
  ['It takes 3 to 5 days.', '3–5 days'],
  ['It was -5 degrees.', 'at −5 °C'],
  ['Es sind 1,5 Meter.', 'etwa 1,5 m'],
  ['有9000只鸟。', '约９０００只鸟'],
  ['在12月1日晚上10点前。', '十二月一日晚上十点前'],
  ['这是一个试验。', '试验开始了。'],
  ['One lamp cut CO2 during COVID-19.', 'A lamp cut emissions.'],
])('%j has its figures in %j', (claim, sentence) => {
  expect(hasFiguresOf(claim, sentence)).toBe(true);
});

test.each([
  ['It fell 5%.', 'by 15%'],
  ['It fell 5%.', 'by 5 birds'],
  ['It is 1 meter.', '1.5 meters'],
  ['It is 15 meters.', '1,5 meters'],
  ['It is 5 meters.', 'only .5 meters'],
  ['It was -5 degrees.', 'at 5 °C'],
  ['It cost 3 billion.', 'cost 3 million'],
  ['It takes five years.', 'within three years'],
  ['It ends in 2031.', 'ends next year'],
  ['有900只鸟。', '约9000只鸟'],
  ['سقط ٩٤ طائرا', 'سقط ٤٩ طائرا'],
])('%j states a figure that %j lacks', (claim, sentence) => {
  expect(hasFiguresOf(claim, sentence)).toBe(false);
});
