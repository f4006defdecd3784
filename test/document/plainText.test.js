import { blocksIn } from '../../src/document/blocks';
import { PARAGRAPH, said, shown, styled, WRAPPED } from '../support/asRead';
import { pdfText, textFile, wholeOf } from '../support/sourceTexts';

const shownText = (...lines) => shown(textFile(lines.join('\n')));
const shownPage = (...lines) => shown(pdfText([lines.join('\n')]));

const BIRDS = ['gulls', 'terns', 'auks', 'skuas'];
/** A page's worth of lines that no other page has. */
const bodyOf = birds =>
  Array.from(
    { length: 30 },
    (_, i) =>
      `On night ${i} the ${birds} that came down on the quay were all picked up.`,
  ).join('\n');

describe('in a PDF without marks', () => {
  test('a short last line ends a paragraph, with no blank line to say so', () => {
    expect(shownPage(...WRAPPED, ...WRAPPED)).toEqual([PARAGRAPH, PARAGRAPH]);
  });

  test.each([
    ['Findings', 2],
    ['TERMS OF USE', 1],
    ['3. Source Code.', 1],
    ['2.1 Power, Cost and Upkeep of the Lamps on the Waterfront', 2],
  ])('%j between paragraphs is a heading of level %i', (heading, level) => {
    expect(shownPage(...WRAPPED, heading, ...WRAPPED)).toEqual([
      PARAGRAPH,
      { [`heading${level}`]: heading },
      PARAGRAPH,
    ]);
  });

  test('a list item wraps like a paragraph', () => {
    expect(
      shownPage(
        'The committee asked the council to take all of these steps:',
        '\uF0B7 Replace every white lamp on the waterfront before the next',
        'season begins',
        '(a) Ask the ferry company first.',
      ),
    ).toEqual([
      'The committee asked the council to take all of these steps:',
      {
        'listItem1 •':
          'Replace every white lamp on the waterfront before the next season begins',
      },
      { 'listItem1 (a)': 'Ask the ferry company first.' },
    ]);
  });

  test.each([
    [
      'The number of birds that were found on the last night rose to',
      '12. Volunteers walked every block twice a night and wrote it',
      'all down.',
    ],
    [
      'The number of birds that were found on the last night was',
      'checked against the records that were kept by Dr.',
      'Hale of the harbor office, and the two were found to agree.',
    ],
    [
      'במשך שנה בדקה העיר אם תאורת רחוב עמומה',
      'יכולה להגן על עופות הים, בלי לפגוע כלל',
      'בבטיחות.',
    ],
  ])('%j wraps', (...lines) => {
    expect(shownPage(...lines)).toEqual([lines.join(' ')]);
  });

  test('rows of figures keep their lines', () => {
    const rows = ['Amber blocks 94 17 41.5%', 'White blocks 294 19 70.0%'];
    expect(shownPage(...WRAPPED, ...rows)).toEqual([
      PARAGRAPH,
      ...rows.map(tableRow => ({ tableRow })),
    ]);
  });

  test('entries of a contents page keep their lines and lose their dots', () => {
    const dots = '.'.repeat(60);
    expect(shownPage(`Methods ${dots} 2`, `Findings ${dots} 7`)).toEqual([
      'Methods … 2\nFindings … 7',
    ]);
  });

  test('a sentence runs on past a footnote, a page number and a running header', () => {
    const source = pdfText(
      BIRDS.map((birds, i) =>
        [
          `Harbor Lighting Committee, page ${i + 4}`,
          `pier is safe for ${birds}.`,
          bodyOf(birds),
          `The keeper of the ${birds}${i + 1} has found no sign at all that the old timber`,
          `${i + 1} She has counted the ${birds} since the year 2019.`,
          `B-${i + 1}`,
        ].join('\n'),
      ),
    );
    const sentences = said(source);
    expect(sentences).toContain(
      'The keeper of the terns has found no sign at all that the old timber pier is safe for auks.',
    );
    expect(sentences).toContain(
      'She has counted the terns since the year 2019.',
    );
    expect(sentences.join(' ')).not.toMatch(/Committee|B-/);
  });

  test.each([
    [
      'a title that some slides share',
      ['Oil', 'Costs', 'Costs', 'Costs', 'Birds', 'Tides'].map(
        (title, i) => `${title}\n• point ${'abcdef'[i]}`,
      ),
    ],
    [
      'a letter sent to several people',
      BIRDS.map(
        birds =>
          `Notice to all keepers\n${WRAPPED.join('\n')}\n${bodyOf(birds)}`,
      ),
    ],
    [
      'a title on the cover and the title page',
      [
        'Harbor Lights\nAnn Reed',
        'Harbor Lights\nAnn Reed\nMay 2027',
        ...BIRDS.map(bodyOf),
      ],
    ],
    ['one line a page', BIRDS.map((_, i) => `Words on page ${i + 1}`)],
    [
      'a question a page, and a total',
      BIRDS.map((birds, i) => `Question ${i + 1}\n${bodyOf(birds)}\n${i * 17}`),
    ],
  ])('%s is no aside', (_, pages) => {
    expect(shown(pdfText(pages)).filter(block => block.aside)).toEqual([]);
  });

  test.each([
    (line, number) => `${number} ${line}`,
    (line, number) => `${line} ${number}`,
  ])("the margin's line numbers are in no sentence", numbered => {
    const lines = [
      ...WRAPPED,
      'After the first frost of the autumn the wardens of the har-',
      'bor went out once more along the sea wall and there planted',
      'seedlings in every plot.',
    ];
    const source = pdfText([
      lines.map((line, i) => numbered(line, i + 6)).join('\n'),
    ]);
    expect(said(source).at(-1)).toBe(
      'After the first frost of the autumn the wardens of the harbor went out once more along the sea wall and there planted seedlings in every plot.',
    );
    expect(styled(source, 'aside')).toHaveLength(lines.length);
  });
});

describe('in a text file', () => {
  test('hard-wrapped paragraphs flow, indented or quoted in a mail', () => {
    const prefixed = prefix => WRAPPED.map(line => prefix + line);
    expect(shownText(...prefixed('      '), '', ...prefixed('> '))).toEqual([
      PARAGRAPH,
      { quote1: PARAGRAPH },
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
    '1 lamp\n2 wicks\n3 ropes\n4 oars\n5 nets\n6 pots',
    '> 100 kg needs a second ticket\n> 200 kg needs a third',
  ])('each line of %j is kept, and is a sentence', text => {
    expect(shownText(text)).toEqual([text]);
    expect(said(textFile(text))).toEqual(text.split('\n'));
  });

  test.each([
    '# of deaths fell.',
    '> 100 kg needs a second ticket.',
    '- 5 degrees was the lowest.',
    '*Not* bold, ~~not~~ struck &amp; <b>no</b> [link](x).',
    'The difference between the two stretches of the quay was small (p\n> 0.05) in both of the years that the survey covered.',
    'The temperature on the north quay in the night of the storm fell to\n- 5 degrees before dawn.',
  ])('%j keeps its signs', text => {
    expect(said(textFile(text))).toEqual([text.replace('\n', ' ')]);
  });

  test('headings, lists, code and diagrams are told by their looks', () => {
    const box = ['+------+', '| lamp |--> quay', '+------+'];
    expect(
      shownText(
        ...[
          'Costs',
          '=====',
          '',
          '- lamps',
          '  - 2 amber',
          '1. Order',
          '',
          '    make all',
          '      make test',
          '',
          'It is wired so:',
          '',
        ],
        ...box,
      ),
    ).toEqual([
      { heading1: 'Costs' },
      { 'listItem1 •': 'lamps' },
      { 'listItem2 •': '2 amber' },
      { 'listItem1 1.': 'Order' },
      { code: 'make all\n  make test' },
      'It is wired so:',
      { code: box.join('\n') },
    ]);
  });

  test.each([
    'Site         Nests   Eggs\n----------   -----   ----\nNorth pool      14\nOld quarry              8',
    'Site\tNests\tEggs\nNorth pool\t14\t\nOld quarry\t\t8',
    '+---+---+---+\n| Site | Nests | Eggs |\n+---+---+---+\n| North pool | 14 | |\n| Old quarry | | 8 |\n+---+---+---+',
  ])('a value beside an empty cell keeps its column in %j', table => {
    expect(said(textFile(table))).toEqual([
      'Site | Nests | Eggs',
      'North pool | 14 |',
      'Old quarry | | 8',
    ]);
  });

  test('a sentence runs on past a form feed with its footer and header', () => {
    const pages = BIRDS.map(
      (birds, i) =>
        `\nLamp Standard          May 2027\n\nPort Wrenlow by ${birds}.\n\n${bodyOf(birds)}\n\nNo nest of ${birds} was built in\n\n\nReed          [Page ${i + 1}]\n`,
    );
    const sentences = said(textFile(pages.join('\f')));
    expect(sentences).toContain(
      'No nest of terns was built in Port Wrenlow by auks.',
    );
    expect(sentences.join(' ')).not.toMatch(/Standard|Page/);
  });

  test.each([
    ['WiFi הוא שירות חינם בנמל', 'rtl'],
    ['الميناء مغلق Port Wrenlow Ferry', 'rtl'],
    ['The word שלום means peace', 'ltr'],
    ['שלום is a word that means peace', 'ltr'],
  ])('%j runs %s', (text, direction) => {
    expect(blocksIn(textFile(text), wholeOf({ text }))).toMatchObject([
      { direction },
    ]);
  });
});
