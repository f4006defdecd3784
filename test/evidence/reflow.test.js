import { readerRow } from '../../src/evidence/display/readerRows';
import { reflowSnippet } from '../../src/evidence/display/reflow';
import { pdfText, textFile } from '../support/sourceTexts';

/** The paragraphs as a reader sees them. Any style but prose is named. */
function shown(source) {
  return readerRow(source, 0)
    .filter(part => part.kind === 'paragraph')
    .map(({ style, display }) => {
      const seen = display.replaceAll('\u200B', '');
      return style === 'prose' ? seen : { [style]: seen };
    });
}

const shownText = (...lines) => shown(textFile(lines.join('\n')));
const shownPage = (...lines) => shown(pdfText([lines.join('\n')]));

const WRAPPED = [
  'For one year the town tested whether dimmer street lights in',
  'Port Wrenlow could protect its seabirds and still be safe.',
  'Volunteers walked every block twice a night and wrote down',
  'what they found.',
];
const PARAGRAPH = WRAPPED.join(' ');

describe('in a PDF', () => {
  test('a short last line ends a paragraph, with no blank line to say so', () => {
    expect(shownPage(...WRAPPED, ...WRAPPED)).toEqual([PARAGRAPH, PARAGRAPH]);
  });

  test.each([
    'Findings',
    'TERMS OF USE',
    '3. Source Code.',
    '2.1 Power, Cost and Upkeep of the Lamps on the Waterfront',
  ])('%j between paragraphs is a heading', heading => {
    expect(shownPage(...WRAPPED, heading, ...WRAPPED)).toEqual([
      PARAGRAPH,
      { heading },
      PARAGRAPH,
    ]);
  });

  test('each list item is a paragraph, and wraps like one', () => {
    expect(
      shownPage(
        'The committee asked the council to take all of these steps:',
        '\uF0B7 Replace every white lamp on the waterfront before the next',
        'season begins',
        '• Shield the lights that stand around the old ferry terminal;',
        '(a) Ask the ferry company first.',
      ),
    ).toEqual([
      'The committee asked the council to take all of these steps:',
      '• Replace every white lamp on the waterfront before the next season begins',
      '• Shield the lights that stand around the old ferry terminal;',
      '(a) Ask the ferry company first.',
    ]);
  });

  test('a number that a sentence carries to a new line opens no item', () => {
    const lines = [
      'The number of birds that were found on the last night rose to',
      '12. Volunteers walked every block twice a night and wrote it',
      'all down.',
    ];
    expect(shownPage(...lines)).toEqual([lines.join(' ')]);
  });

  test('an abbreviation at the end of a line ends no paragraph', () => {
    const lines = [
      'The number of birds that were found on the last night was',
      'checked against the records that were kept by Dr.',
      'Hale of the harbor office, and the two were found to agree.',
    ];
    expect(shownPage(...lines)).toEqual([lines.join(' ')]);
  });

  test('rows of figures keep their lines', () => {
    const rows = ['Amber blocks 94 17 41.5%', 'White blocks 294 19 70.0%'];
    expect(shownPage(...WRAPPED, ...rows)).toEqual([
      PARAGRAPH,
      { verbatim: rows.join('\n') },
    ]);
  });

  test('entries of a contents page keep their lines and lose their dots', () => {
    const dots = '.'.repeat(60);
    expect(shownPage(`Methods ${dots} 2`, `Findings ${dots} 7`)).toEqual([
      'Methods … 2\nFindings … 7',
    ]);
  });

  test('running headers and page numbers stand apart from the text', () => {
    const pages = ['gulls', 'terns', 'auks'].map(
      (birds, i) =>
        `Harbor Lighting Committee, Final Report on the Trial, part ${i}\n` +
        `and the ${birds} that came down on the quay were all picked up.\n${i}`,
    );
    expect(shown(pdfText(pages)).slice(3, 6)).toEqual([
      {
        verbatim:
          'Harbor Lighting Committee, Final Report on the Trial, part 1',
      },
      'and the terns that came down on the quay were all picked up.',
      { verbatim: '1' },
    ]);
  });

  test('a break after a hyphen or between CJK characters has no width', () => {
    expect(shownPage('The yearly inspec-', 'tion failed.')).toEqual([
      'The yearly inspec-tion failed.',
    ]);
    const lines = [
      '小镇用一年的时间试验较暗的路灯能否保护',
      '海鸟，同时又不让街道变得不安全。志愿者',
      '每晚巡查两次。',
    ];
    expect(shownPage(...lines)).toEqual([lines.join('')]);
  });

  test('right-to-left text wraps without letter case to go by', () => {
    const lines = [
      'במשך שנה בדקה העיר אם תאורת רחוב עמומה',
      'יכולה להגן על עופות הים, בלי לפגוע כלל',
      'בבטיחות.',
    ];
    expect(shownPage(...lines)).toEqual([lines.join(' ')]);
  });
});

describe('in a text or Markdown file', () => {
  test('hard-wrapped paragraphs flow, indented or quoted', () => {
    const prefixed = prefix => WRAPPED.map(line => prefix + line);
    expect(shownText(...prefixed('      '), '', ...prefixed('> '))).toEqual([
      PARAGRAPH,
      `> ${PARAGRAPH}`,
    ]);
  });

  test('paragraphs of one long line each stay apart', () => {
    expect(shownText(PARAGRAPH, PARAGRAPH)).toEqual([PARAGRAPH, PARAGRAPH]);
  });

  test.each([
    'milk\neggs\nlamp oil',
    'call the harbor office about the lamps\nbuy oil and rope for the north quay\nbook the hall',
    'Harbor Office\n12 Quay Street\nPort Wrenlow',
    'The lamps arrive at the harbor on Monday.\nThe crew will fit them over the next week.',
    '2027-01-05 10:00 lamp 12 on the north quay reported a fault in its sensor\n2027-01-05 10:05 lamp 12 on the north quay was restarted by the night crew',
  ])('the lines of %j are kept', text => {
    expect(shownText(text)).toEqual([text]);
  });

  test('headings, lists, tables and code keep their own lines', () => {
    const table = ['| Part | Cost |', '|---|---|', '| Lamp | 420 |'];
    const code = ['```sh', '# not a heading', ...WRAPPED, '```'];
    expect(
      shownText(
        ...['## Findings', ...WRAPPED, '- lamps', '  - amber', '1. Order'],
        ...[...table, ...code, '', '    make all', '      make test', ''],
        ...['Costs', '====='],
      ),
    ).toEqual([
      { heading: 'Findings' },
      PARAGRAPH,
      '- lamps',
      '  - amber',
      '1. Order',
      { verbatim: [...table, ...code].join('\n') },
      { verbatim: 'make all\n  make test' },
      { heading: 'Costs' },
      { verbatim: '=====' },
    ]);
  });

  test('code is known as code in a row far from its fence', () => {
    const source = textFile(`\`\`\`\n${'# a comment\n'.repeat(900)}\`\`\`\n`);
    expect(readerRow(source, 3).map(part => part.style)).toEqual(['verbatim']);
  });
});

describe('a snippet', () => {
  test.each([
    ['so the\n|tide\n   came| in\nearly', 'so the |tide came| in early'],
    ['The\n|Port Wrenlow| ferry', 'The |Port Wrenlow| ferry'],
    ['an inspec-|\ntion of\n|it', 'an inspec-|tion of |it'],
    ['|It held.\nThen it failed|.', '|It held. Then it failed|.'],
    ['港口的\n|灯光\n变暗|了', '港口的|灯光变暗|了'],
    ['Buy:\n|- oil\n- rope|', 'Buy:\n|- oil\n- rope|'],
    ['|1. Buy oil\n2. Light it|', '|1. Buy oil\n2. Light it|'],
    ['|held.\nCosts\nEach lamp|', '|held.\nCosts\nEach lamp|'],
    ['|## Costs\nEach lamp|', '|## Costs\nEach lamp|'],
    ['|# of birds ....... 94|', '|# of birds ....... 94|'],
    ['|one\n\ntwo|', '|one\n\ntwo|'],
    ['||', '||'],
  ])('%j is shown as %j', (source, expected) => {
    const [before, excerpt, after] = source.split('|');
    const parts = reflowSnippet({ before, excerpt, after });
    expect(Object.values(parts).join('|')).toBe(expected);
  });
});
