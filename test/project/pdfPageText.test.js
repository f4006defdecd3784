import { pageText } from '../../dev/pdf/pageText';

const SIZE = 10;
const LETTER_WIDTH = 5;

const across = (str, x, y, more) => ({
  str,
  dir: 'ltr',
  transform: [SIZE, 0, 0, SIZE, x, y],
  width: str.length * LETTER_WIDTH,
  height: SIZE,
  hasEOL: false,
  ...more,
});

const down = (str, x, y) =>
  across(str, x, y, { dir: 'ttb', width: SIZE, height: str.length * SIZE });

const sideways = (str, x, y) =>
  across(str, x, y, { transform: [0, SIZE, -SIZE, 0, x, y] });

test.each([
  [
    'keeps a word whole across a change of font',
    [across('Sci', 0, 700), across('Docs', 15, 700)],
    'SciDocs',
  ],
  [
    'keeps a raised mark on its line',
    [across('note', 0, 700), across('*', 20, 704)],
    'note*',
  ],
  [
    'gives one break, without spaces, where pdf.js marks several',
    [
      across('one ', 0, 700, { hasEOL: true }),
      across('', 0, 686, { hasEOL: true }),
      across('two', 0, 686),
    ],
    'one\ntwo',
  ],
  [
    'puts a stamped page number on a line of its own',
    [across('12', 300, 50), across('percent', 0, 700)],
    '12\npercent',
  ],
  [
    'parts words that only a gap separates',
    [across('left', 0, 700), across('right', 200, 700)],
    'left right',
  ],
  [
    'adds no second space where pdf.js gave one',
    [across('a', 0, 700), across(' ', 5, 700), across('b', 10, 700)],
    'a b',
  ],
  [
    'keeps a right-to-left word whole',
    [across('של', 100, 700), across('ום', 90, 700)],
    'שלום',
  ],
  [
    'gives each column of vertical writing a line',
    [down('春の', 500, 700), down('朝', 500, 680), down('秋の夜', 483, 700)],
    '春の朝\n秋の夜',
  ],
  [
    'follows the lines of a page set sideways',
    [sideways('land', 50, 0), sideways('scape', 50, 20), sideways('b', 64, 0)],
    'landscape\nb',
  ],
])('the text of a PDF page %s', (_behaviour, items, expected) => {
  expect(pageText(items)).toBe(expected);
});
