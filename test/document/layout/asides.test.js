import { pagesWithoutText } from '../../../src/document/outline';
import {
  blocksOf,
  BOLD,
  layOut,
  line,
  page,
  paragraph,
  prose,
  read,
  run,
} from '../../support/printedPages';

const SMALL = { size: 8 };
const body = first => paragraph(prose(first, 8), 72, 120);
const pagesOf = (count, draw, more) =>
  Array.from({ length: count }, (_, at) => page(draw(at), more));
const withRole = (role, blocks) =>
  blocks
    .filter(block => block.startsWith(`⟦${role}`))
    .map(block => block.slice(block.indexOf(':') + 1, -1));
const asidesOf = pages => withRole('aside', read(...pages));

describe('asides', () => {
  test("include each chapter's header, also that of a chapter of one page", () => {
    const headers = ['Boats', 'Boats', 'Boats', 'Piers', 'Fares', 'Fares'];
    expect(
      asidesOf(pagesOf(6, at => [body(at), run(headers[at], 72, 80)])),
    ).toEqual(headers);
  });

  test('include a header that is larger than the text, and its issue in the masthead', () => {
    const header = 'Harbour News / Issue 12, May 2024';
    const pages = pagesOf(4, at => [
      at === 0
        ? run('Issue 12, May 2024', 400, 90, SMALL)
        : run(header, 72, 40, { size: 12 }),
      body(at),
    ]);
    expect(asidesOf(pages)).toEqual([
      'Issue 12, May 2024',
      header,
      header,
      header,
    ]);
  });

  test("include a printer's code, a line up the margin and a watermark", () => {
    const pages = pagesOf(2, at => [
      run('DRAFT', 150, 400, { size: 60, angle: -45 }),
      body(at),
      run('Free copy from the Harbour Board', 30, 500, { angle: 270 }),
      run(`ferry.indd ${at + 14} 03/05/24 09:12`, 72, 780, { size: 6 }),
    ]);
    expect(asidesOf(pages).slice(0, 3).sort()).toEqual([
      'DRAFT',
      'Free copy from the Harbour Board',
      'ferry.indd 14 03/05/24 09:12',
    ]);
  });

  test.each([
    [
      'headings that count the pages',
      at => [run(`Question ${at + 1}`, 72, 90, BOLD), body(at)],
    ],
    [
      'a title that some slides share',
      at => [
        run(at < 3 ? 'Fares' : `Route ${at}`, 72, 50, { size: 20 }),
        body(at),
      ],
    ],
    ['pages of one short line', at => [run(`This is page ${at + 1}.`, 72, 72)]],
    ['pages that are all the same', () => [run('Keep this ticket', 72, 72)]],
    [
      'a table that goes on over pages',
      at =>
        [0, 1, 2, 3, 4, 5].map(row => [
          run('Tern', 72, 72 + 20 * row),
          run(`${at + row}`, 200, 72 + 20 * row),
        ]),
    ],
    [
      'notes that repeat',
      at => [body(at), run(`${at + 1} Ibid.`, 72, 720, SMALL)],
    ],
    [
      "a chart's upright label",
      at => [body(at), run('Trips a week', 150, 500, { angle: 270 })],
    ],
  ])('are not seen in %s', (_, draw) => {
    expect(asidesOf(pagesOf(5, draw))).toEqual([]);
  });
});

describe('footnotes', () => {
  const MARK = { size: 6, rise: 3 };

  test('come after the text of both columns, each with its label', () => {
    const lines = paragraph(prose(0, 5), 72, 600, { width: 220 });
    const left = lines.slice(0, 4);
    const right = lines
      .slice(4)
      .map((each, at) => ({ ...each, x: 320, y: lines[at].y }));
    const notes = ['Since 1998.', 'By the tide table.'].map((text, at) =>
      line([[`${at + 1}`, MARK], ` ${text}`], 72, 690 + 10 * at, SMALL),
    );
    expect(read(page([left, notes, right]))).toEqual([
      prose(0, 5),
      '⟦footnote:⟦noteMark:¹⟧ Since 1998.⟧',
      '⟦footnote:⟦noteMark:²⟧ By the tide table.⟧',
    ]);
  });

  test('show that a raised digit after a number is a mark', () => {
    const runs = [
      body(0),
      line(['The crew numbers 14', ['3', MARK], ' in summer.'], 72, 300),
      line([['3', MARK], ' With the cook.'], 72, 700, SMALL),
    ];
    expect(read(page(runs))[1]).toBe(
      'The crew numbers 14⟦noteMark:³⟧ in summer.',
    );
  });

  test('go on from the page before, with or without their rule', () => {
    const rest = 'and was not repaired until the spring of the following year.';
    const rules = [{ x: 72, y: 688, width: 140, height: 0.5 }];
    const runs = [body(0), run(rest, 72, 700, SMALL)];
    expect(withRole('footnote', read(page(runs, { rules })))).toEqual([rest]);
    expect(withRole('footnote', read(page(runs)))).toEqual([rest]);
  });
});

describe('pages without text', () => {
  const SCAN = { isPictured: true };

  test.each([
    [
      'a stamp at the foot',
      pagesOf(1, () => [run('Scanned at the library', 400, 775, SMALL)]),
    ],
    [
      'a stamp at the head',
      pagesOf(1, () => [run('Received 3 May 2024', 72, 40)], SCAN),
    ],
    [
      'a serial number',
      pagesOf(3, at => [run(`HB-00041${at}`, 480, 740)], SCAN),
    ],
    [
      'a stamp across the middle',
      pagesOf(3, () => [run('Trial version', 200, 380, { size: 30 })], SCAN),
    ],
    [
      'private-use glyphs',
      [page([run('\uE001\uE002\uE003 \uE004\uE005', 72, 200)])],
    ],
    [
      'a font with no map',
      [page([run('7KH\u0003IHUU\\\u0003OHIW\u0003WKH\u0003TXD\\', 72, 200)])],
    ],
  ])('are those with only %s', (_, pages) => {
    expect(pagesWithoutText(layOut(pages))).toHaveLength(pages.length);
  });

  test.each([
    [
      'a title over a picture',
      page([run('The Island Ferry', 150, 380, { size: 30 })], SCAN),
    ],
    ['one line at the very top', page([run('Gone fishing', 30, 40)])],
    ['recognised text over a scan', page(body(0), SCAN)],
  ])('are not those with %s', (_, printed) => {
    expect(pagesWithoutText(layOut([printed]))).toEqual([]);
  });
});

describe('without boxes', () => {
  test('text is taken as it comes, and has no marks', () => {
    expect(layOut(['One  line\nand\0another', '', '3'])).toEqual({
      kind: 'pdf',
      text: 'One  line\nand\uFFFDanother\n\n\n\n3\n\n',
      pageStarts: [0, 23, 25],
      printMarks: null,
    });
  });

  test('one page does not cost the others their marks', () => {
    const pages = [page([body(0), run('1', 300, 760)]), 'Plain words.'];
    expect(blocksOf(layOut(pages))).toEqual([
      prose(0, 8),
      '⟦aside:1⟧',
      'Plain words.',
    ]);
  });
});
