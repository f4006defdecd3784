import { createLayout } from '../../../src/document/layout/createLayout';
import { fromPdfKit } from '../../../src/services/device/pdfKitPage';

const box = (x, y, width, height) => ({ x, y, width, height });

/** `places` holds each word's box and its first letter's, or nothing for a word without. */
function pageOf(text, places, extras) {
  const words = [...text.matchAll(/\S+/g)].map((match, index) => ({
    start: match.index,
    end: match.index + match[0].length,
    box: places[index]?.[0],
    firstLetter: places[index]?.[1],
    size: 9,
  }));
  return {
    width: 600,
    height: 800,
    text,
    words,
    fields: [],
    strikeOuts: [],
    ...extras,
  };
}

const LEVEL = box(100, 200, 40, 10);
const UPRIGHT = box(100, 200, 10, 40);

test.each([
  ['level', 'tide', LEVEL, box(100, 200, 10, 10), 0, 100, 208],
  ['upside-down', 'tide', LEVEL, box(130, 200, 10, 10), 180, 140, 202],
  ['falling', 'tide', UPRIGHT, box(100, 200, 10, 10), 90, 102, 200],
  ['rising', 'tide', UPRIGHT, box(100, 230, 10, 10), 270, 108, 240],
  ['right-to-left', 'שלום', LEVEL, box(130, 200, 10, 10), 0, 100, 208],
  ['Arabic-digit', '١٢٣٤', LEVEL, box(100, 200, 10, 10), 0, 100, 208],
  [
    'bracketed right-to-left',
    '(של)',
    LEVEL,
    box(130, 200, 10, 10),
    0,
    100,
    208,
  ],
])('a %s word gets its baseline', (_, text, whole, first, angle, x, y) => {
  expect(fromPdfKit(pageOf(text, [[whole, first]])).runs).toEqual([
    { text, x, y, width: 40, size: 9, angle },
  ]);
});

test('a word of one letter turns with its own line', () => {
  const letter = box(100, 230, 10, 10);
  const { runs } = fromPdfKit(
    pageOf('A tide\nI rise', [
      [letter, letter],
      [UPRIGHT, letter],
      [letter, letter],
      [LEVEL, box(100, 200, 10, 10)],
    ]),
  );
  expect(runs.map(run => run.angle)).toEqual([270, 270, 270, 0, 0, 0]);
});

test("a font size that does not fit the box gives way to the box's", () => {
  const page = pageOf('tide', [[box(0, 0, 60, 46)]]);
  expect(fromPdfKit(page).runs[0].size).toBeCloseTo(40);
});

test.each([0, 7, 19])('word %i is kept although it has no box', missing => {
  const words = Array.from({ length: 20 }, (_, index) => `w${index}`);
  const places = words.map((_, index) => (index === missing ? [] : [LEVEL]));
  const { runs } = fromPdfKit(pageOf(words.join(' '), places));
  expect(runs.map(run => run.text).join('')).toBe(words.join(' '));
});

test('the layout reads loosely set words as one line, and a raised digit as raised', async () => {
  const places = [0, 25, 50].map(x => [box(100 + x, 200, 20, 10)]);
  const page = pageOf('Up to 10\n6', [...places, [box(170, 199, 4, 7)]]);
  page.words[3].size = 6;
  const layout = createLayout();
  layout.addPage(fromPdfKit(page));
  expect((await layout.finish()).text).toBe('Up to 10⁶\n\n');
});

const FIELDS = [
  { box: LEVEL, text: 'North quay' },
  { box: LEVEL, text: '' },
  { box: UPRIGHT, isTicked: false },
];

test('filled fields and tick boxes are passed on', () => {
  expect(fromPdfKit(pageOf('', [], { fields: FIELDS })).fields).toEqual([
    { ...LEVEL, value: 'North quay' },
    { ...UPRIGHT, value: false },
  ]);
});

test('a page whose words mostly lack boxes is given as text, with its form values', () => {
  expect(
    fromPdfKit(pageOf('Your berth is:', [[LEVEL]], { fields: FIELDS })),
  ).toBe('Your berth is:\n\nNorth quay');
});
