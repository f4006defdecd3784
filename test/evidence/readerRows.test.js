import fc from 'fast-check';
import { blocksIn } from '../../src/document/blocks';
import {
  stretchAfter,
  stretchBefore,
  stretchesAround,
} from '../../src/evidence/display/readerRows';
import { cellsOf, columnsOf } from '../../src/evidence/display/tables';
import { awkwardText, SEEDED } from '../support/awkwardText';
import {
  markdownFile,
  markedPdf,
  pdfText,
  textFile,
  wholeOf,
} from '../support/sourceTexts';

/** The rows met by opening at an offset and scrolling to both ends. */
function rowsFrom(source, offset = 0) {
  const stretches = stretchesAround(source, offset);
  while (stretches[0].start > 0) {
    stretches.unshift(stretchBefore(source, stretches[0].start));
  }
  while (stretches.at(-1).end < source.text.length) {
    stretches.push(stretchAfter(source, stretches.at(-1).end));
  }
  return stretches.flatMap(stretch => stretch.rows);
}

const shown = row => row.text ?? [row.page, row.lastBlankPage];

test('from any offset, scrolling meets every block and page once, in order', () => {
  const sources = fc
    .oneof(
      awkwardText(2000).map(textFile),
      awkwardText(2000).map(markdownFile),
      fc
        .tuple(
          fc.array(fc.oneof(awkwardText(400), fc.constant(''))),
          fc.constantFrom('\n\n', ''),
        )
        .map(([pages, pageEnd]) => pdfText(pages, pageEnd)),
    )
    .filter(({ text }) => text !== '');
  fc.assert(
    fc.property(sources, fc.nat(), (source, seed) => {
      const rows = rowsFrom(source, seed % (source.text.length + 1));
      const pages = rows
        .filter(row => row.kind === 'page')
        .flatMap(({ page, lastBlankPage }) =>
          source.pageStarts.slice(page - 1, lastBlankPage ?? page),
        );
      expect(pages).toEqual(source.pageStarts);
      expect(rows.filter(row => row.text).map(shown)).toEqual(
        blocksIn(source, wholeOf(source)).map(shown).filter(Boolean),
      );
      const starts = rows.map(row => row.start);
      expect(starts).toEqual([...starts].sort((a, b) => a - b));
    }),
    { ...SEEDED, numRuns: 90 },
  );
});

test.each([
  ['one line', 'x'],
  ['short items', '- a\n'],
])('any place in 20 MB of %s opens with little to draw', (_, piece) => {
  const source = textFile(piece.repeat(20_000_000 / piece.length));
  for (const offset of [0, 13_579_246, 19_999_999]) {
    const rows = stretchesAround(source, offset).flatMap(part => part.rows);
    expect(rows.some(row => row.start <= offset && offset < row.end)).toBe(
      true,
    );
    expect(rows.length).toBeLessThanOrEqual(60);
    expect(rows.map(shown).join('').length).toBeLessThan(40_000);
  }
});

test('one step passes any amount of white space', () => {
  const source = textFile(`First.${'\n'.repeat(1_000_000)}Last.`);
  const [opening] = stretchesAround(source, 0);
  expect(stretchAfter(source, opening.end).rows.map(shown)).toEqual(['Last.']);
  const ending = stretchesAround(source, source.text.length - 1).at(-1);
  expect(stretchBefore(source, ending.start).rows.map(shown)).toEqual([
    'First.',
  ]);
});

test.each(['\n\n', ''])('a run of blank pages ending in %j is one row', end => {
  const source = pdfText(['', 'Two.', ' ', '', '', 'Six.', '', ''], end);
  expect(rowsFrom(source).map(shown)).toEqual([
    [1, 1],
    [2, null],
    'Two.',
    [3, 5],
    [6, null],
    'Six.',
    [7, 8],
  ]);
});

test('a page with only a stamp is named as lacking text', () => {
  const source = markedPdf(['One.', '⟦aside:Received 4 May⟧']);
  expect(rowsFrom(source).slice(2).map(shown)).toEqual([
    [2, 2],
    'Received 4 May',
  ]);
});

test('the rows of a table share its columns, and keep their empty cells', () => {
  const source = markdownFile(
    '| Site | Note |\n|-|-|\n| | Flooded twice |\n| Embankment | |\n\nThen:\n\n| A | B |\n|-|-|\n',
  );
  const rows = rowsFrom(source).filter(row => row.kind === 'tableRow');
  expect(cellsOf(rows[1]).map(cell => cell.text)).toEqual([
    '',
    'Flooded twice',
  ]);
  const first = [
    { longestWord: 10, longestCell: 10 },
    { longestWord: 7, longestCell: 13 },
  ];
  const second = Array(2).fill({ longestWord: 1, longestCell: 1 });
  expect(rows.map(row => columnsOf(source, row))).toEqual([
    first,
    first,
    first,
    second,
  ]);
});
