import fc from 'fast-check';
import { countBlankPages } from '../../src/evidence/display/blankPages';
import {
  readerRow,
  rowCount,
  rowIndexAt,
} from '../../src/evidence/display/readerRows';
import { awkwardText, SEEDED, splitsPair } from '../support/awkwardText';
import { pdfText, textFile } from '../support/sourceTexts';

const rowsOf = source =>
  Array.from({ length: rowCount(source.text) }, (_, i) => readerRow(source, i));
const unspaced = text => text.replace(/\s/g, '');

test('rows show all of any text once, in order, with offsets that map one to one', () => {
  const sources = fc.oneof(
    awkwardText(3000).map(textFile),
    fc
      .tuple(fc.array(awkwardText(500)), fc.constantFrom('\n\n', ''))
      .map(([pages, pageEnd]) => pdfText(pages, pageEnd)),
  );
  fc.assert(
    fc.property(sources, source => {
      const { text, pageStarts } = source;
      const rows = rowsOf(source);
      const parts = rows.flat();
      const markers = parts.filter(part => part.kind === 'page');
      const paragraphs = parts.filter(part => part.kind === 'paragraph');
      expect(markers).toEqual(
        pageStarts.map((start, i) => ({ kind: 'page', page: i + 1, start })),
      );
      expect(
        unspaced(paragraphs.map(p => text.slice(p.start, p.end)).join('')),
      ).toBe(unspaced(text));
      const faulty = paragraphs.filter(
        ({ start, end, display }) =>
          display.length !== end - start ||
          splitsPair(text, start) ||
          pageStarts.some(page => start < page && page < end),
      );
      expect(faulty).toEqual([]);
      rows.forEach((row, index) => {
        const [first, last = first] = row.filter(part => part.display);
        for (const offset of first ? [first.start, last.end - 1] : []) {
          expect(rowIndexAt(source, offset)).toBe(index);
        }
      });
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test('no paragraph of ordinary length is split between rows', () => {
  const paragraph = 'The lamp held through the night. '.repeat(25).trim();
  const source = textFile(Array(30).fill(paragraph).join('\n\n'));
  const shown = rowsOf(source).flatMap(row => row.map(part => part.display));
  expect(shown).toEqual(Array(30).fill(paragraph));
});

test.each([
  ['sentences', 'The lamp held all night. ', /^The .*\. ?$/],
  ['words', 'onward ', /^(?:onward ?)+$/],
  ['right-to-left words', 'שלום ', /^(?:שלום ?)+$/],
  ['CJK sentences', '港口的灯光变暗了。', /^港.*。$/],
  ['emoji', 'a🌊', /^(?:a|🌊)+$/],
])('an endless paragraph is split between %s', (_, piece, whole) => {
  const parts = rowsOf(textFile(piece.repeat(2000))).flat();
  expect(parts.length).toBeGreaterThan(2);
  parts.forEach(part => expect(part.display).toMatch(whole));
});

test('any place in one 20 MB line lies in a short row', () => {
  const source = textFile('x'.repeat(20_000_000));
  for (const offset of [0, 13_579_246, 19_999_999]) {
    const [part] = readerRow(source, rowIndexAt(source, offset));
    expect(part.start <= offset && offset < part.end).toBe(true);
    expect(part.display).toHaveLength(2000);
  }
});

test('a text of line breaks alone has empty rows', () => {
  const source = textFile('\n'.repeat(5000));
  expect(rowsOf(source)).toEqual([[], [], []]);
  expect(rowIndexAt(source, 5000)).toBe(2);
});

test.each(['\n\n', ''])(
  'blank pages ending in %j are marked and counted',
  end => {
    const source = pdfText(['', 'Two.', ' ', '', 'Five.', ''], end);
    const shown = readerRow(source, 0).map(part => part.page ?? part.display);
    expect(shown).toEqual([1, 2, 'Two.', 3, 4, 5, 'Five.', 6]);
    expect(countBlankPages(source)).toBe(4);
    expect(countBlankPages(textFile(' '))).toBe(0);
  },
);
