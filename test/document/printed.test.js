import { flowsIn } from '../../src/document/flows';
import { headingsOf, pagesWithoutText } from '../../src/document/outline';
import { rangeOf, said, shown, WRAPPED } from '../support/asRead';
import { markdownFile, markedPdf, wholeOf } from '../support/sourceTexts';

const REPORT = markedPdf([
  '⟦heading2:The Pier⟧\n\nIt costs ⟦struck:$400⟧ $450⟦noteMark:²⟧ for 10⁶ visits. We found no sign that the old tim-\n\n⟦footnote:⟦noteMark:²⟧ As it did in the⟧\n\n⟦aside:1⟧',
  '⟦aside:Annual Report⟧\n\nTable 1: Nests\n\n⟦table:Site\tNests\tEggs\nQuarry\t\t8⟧\n\nber pier is safe.\n\n• Close it\nnow.\n\n⟦footnote:year 2019.⟧',
]);

test("a PDF's marks give its blocks", () => {
  expect(shown(REPORT)).toEqual([
    { heading2: 'The Pier' },
    'It costs $400 $450² for 10⁶ visits. We found no sign that the old tim-',
    { 'footnote 2': 'As it did in the' },
    { aside: '1' },
    { aside: 'Annual Report' },
    'Table 1: Nests',
    { tableRow: 'Site | Nests | Eggs' },
    { tableRow: 'Quarry | | 8' },
    'ber pier is safe.',
    { 'listItem1 •': 'Close it now.' },
    { footnote: 'year 2019.' },
  ]);
});

test("a sentence runs on past footnotes, asides, a page's edge and a table", () => {
  expect(said(REPORT)).toEqual([
    'The Pier',
    'It costs $450 for 10⁶ visits.',
    'We found no sign that the old timber pier is safe.',
    'As it did in the year 2019.',
    'Table 1: Nests',
    'Site | Nests | Eggs',
    'Quarry | | 8',
    'Close it now.',
  ]);
  expect(said(REPORT, rangeOf(REPORT, 'pier is safe'))).toEqual([
    'We found no sign that the old timber pier is safe.',
  ]);
});

test('the body is one flow, and what it passes over follows', () => {
  const flows = (range, options) =>
    flowsIn(REPORT, range, options).map(flow => flow.text);
  const live = flows(wholeOf(REPORT));
  expect(live).toEqual([
    'The Pier\nIt costs $450 for 10⁶ visits. We found no sign that the old timber pier is safe.\nClose it now.',
    'As it did in the year 2019.',
    'Table 1: Nests',
    'Site | Nests | Eggs',
    'Quarry | | 8',
  ]);
  expect(flows(wholeOf(REPORT), { withAsides: true })).toEqual([
    ...live,
    '$400',
    '²',
    '1',
    'Annual Report',
  ]);
  expect(flows(rangeOf(REPORT, 'is safe'))[0]).toContain(
    'no sign that the old timber pier',
  );
});

test.each([
  ['The lamps were first tried out in', 'Port Wrenlow.'],
  ['The number of nests rose to', '12.'],
  ['The pier was built by the mayor, Ann', 'Reed.'],
  ['The rise in Fig. 3', 'is small.'],
  ['The records were kept by Dr.', 'Hale.'],
  [
    'Die Stadt prüfte ein ganzes Jahr lang, ob die gedimmten\nLampen am Hafen die vielen dort brütenden und seltenen',
    'Seevögel schützen.',
  ],
])('%j goes on over the page in %j', (...pages) => {
  expect(said(markedPdf(pages))).toEqual([pages.join(' ').replace('\n', ' ')]);
});

test.each([
  ['The pier is shut.', 'mRNA was found.'],
  ['Harbor Lighting Committee', 'The trial ran for a year.'],
  ['They had oil, wicks, etc.', 'The trial ran for a year.'],
  [WRAPPED[0], '⟦heading1:Costs⟧'],
  [WRAPPED[0], 'Figure 2: The pier.'],
])('%j does not go on in %j', (...pages) => {
  expect(said(markedPdf(pages))).toHaveLength(2);
});

test('short halves of sentences are not taken for the labels of a figure', () => {
  const pages = [
    'They found that the pier is not',
    'safe for cars. The ramp is not',
    'open. The gate is not\n\nSource: the survey of 2019.',
    'locked.',
  ];
  expect(said(markedPdf(pages))).toEqual([
    'They found that the pier is not safe for cars.',
    'The ramp is not open.',
    'The gate is not locked.',
    'Source: the survey of 2019.',
  ]);
});

test('a formula in the middle of a sentence is not passed over', () => {
  const source = markedPdf([
    'The load on each of the piles of the pier is given by\n\nL = w / n\n\nwhere n is the number of piles.',
  ]);
  expect(said(source)).toEqual([
    'The load on each of the piles of the pier is given by L = w / n where n is the number of piles.',
  ]);
});

describe("a hyphen at a line's end", () => {
  test.each([
    ['The inspec-\ntion failed.', '', 'The inspection failed.'],
    ['It is long-\nterm work.', 'A Long-term plan.', 'It is long-term work.'],
    [
      'The light-\nhouse stood.',
      'A light in a house is no lighthouse.',
      'The lighthouse stood.',
    ],
    ['It is well-\nknown.', 'All is well, as is known.', 'It is well-known.'],
    [
      'An Anglo-\nSaxon, DNA-\nbased, 12-\nvolt lamp.',
      '',
      'An Anglo-Saxon, DNA-based, 12-volt lamp.',
    ],
    ['THE INSPEC-\nTION.', '', 'THE INSPECTION.'],
    ['Both pre-\nand post-war.', '', 'Both pre- and post-war.'],
    ['The in\u00ADspec\u00AD\ntion failed.', '', 'The inspection failed.'],
    ['It failed -\nagain—\ntwice.', '', 'It failed - again—twice.'],
  ])('in %j, with %j elsewhere, reads %j', (printed, elsewhere, sentence) => {
    expect(said(markedPdf([printed, elsewhere]))[0]).toBe(sentence);
  });

  test('goes by the pages nearby in a long document', () => {
    const filler = Array(1500).fill(WRAPPED.join('\n'));
    const source = markedPdf([
      ...filler,
      'A co-op.',
      'The co-\nop shut.',
      ...filler,
      ...filler,
    ]);
    expect(said(source, rangeOf(source, 'shut'))).toEqual(['The co-op shut.']);
  });
});

test('a page with only asides or unmapped glyphs lacks text', () => {
  const pages = [
    'It held.',
    '',
    '⟦aside:Scanned by Ann⟧',
    '\uE001\uE002 \uFFFD.'.repeat(200),
    '⟦table:1\t2⟧',
  ];
  expect(pagesWithoutText(markedPdf(pages))).toEqual([2, 3, 4]);
});

describe('the headings', () => {
  const source = markdownFile(
    `# The *Pier*\n\n${'It held.\n\n'.repeat(4000)}## Costs`,
  );

  test('come in order, with their levels and places', async () => {
    expect(await headingsOf(source)).toMatchObject([
      { text: 'The Pier', level: 1, start: 2 },
      { text: 'Costs', level: 2, ...rangeOf(source, 'Costs') },
    ]);
  });

  test('arrive as they are found, until they are no longer wanted', async () => {
    const closed = new AbortController();
    const options = { signal: closed.signal, onPartial: () => closed.abort() };
    expect(await headingsOf(source, options)).toHaveLength(1);
  });
});
