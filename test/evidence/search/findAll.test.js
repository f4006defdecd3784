import { findAll } from '../../../src/evidence/search/findAll';
import { containsQuery } from '../../../src/evidence/search/query';
import { markdownFile, markedPdf, textFile } from '../../support/sourceTexts';

async function hitsOf(source, query, options) {
  const places = await findAll(source, query, options);
  return places.map(({ start, end }) => source.text.slice(start, end));
}

async function startsOf(source, query, options) {
  return (await findAll(source, query, options)).map(place => place.start);
}

describe('search finds what the user sees', () => {
  test.each([
    ['inspection', 'inspec-\ntion'],
    ['inspec-tion', 'inspec-\n   tion'],
    ['inspection', 'in\u00ADspec\u00AD\ntion'],
    ['well-known', 'well-\nknown'],
    ['covid-19', 'COVID-\n19'],
    ['office', 'ofﬁce'],
    ['ofﬁce', 'office'],
    ['the tide came', 'The  TIDE\ncame'],
    ['p > 0.05', 'p\n> 0.05'],
    ['p>0.05', 'p > 0.05'],
    ['peer to peer', 'peer-to-peer'],
    ['peer-to-peer', 'peer to peer'],
    ['email', 'e-mail'],
    ['-5', '−5'],
    ['co2', 'CO₂'],
    ['km2', 'km²'],
    ['10^6', '10⁶'],
    ['10^-3', '10⁻³'],
    ['schifffahrt', 'Schiﬀ-\nfahrt'],
    ['cafe in zurich', 'Café in Zürich'],
    ['lodz', 'Łódź'],
    ['كتاب', 'كِتَاب'],
    ['کتاب یوسف', 'كتاب يوسف'],
    ['می خواهم', 'می\u200Cخواهم'],
    ['1402', '۱۴۰۲'],
    ['ガス', 'ｶﾞｽ'],
    ['x > 5', 'x > 5'],
    ['  tide ', 'tide'],
    ["can't", 'can’t'],
    ['"low fuel"', '‘‘LOW FUEL’’'],
    ['1990-1995', '1990–1995'],
    ['CAFÉ', 'cafe\u0301'],
    ['cafe\u0301', 'Café'],
    ['istanbul', 'İSTANBUL'],
    ['strasse', 'Straße'],
    ['ΟΔΟΣ', 'οδος'],
    ['灯光变暗', '灯光\n变暗'],
    ['15%', '１５％'],
    ['항구', '항구'.normalize('NFD')],
    ['שלום לכולם', 'שלום\u200F\nלכולם'],
    ['🌊', '🌊'],
    ['f(x', 'f(x'],
    ['c:\\d*', 'C:\\d*'],
  ])('%j finds %j', async (query, printed) => {
    const source = textFile(`İ ﬁ  ß — ${printed} / end`);
    expect(await hitsOf(source, query)).toEqual([printed]);
  });

  test.each([
    ['nowhere', 'now here'],
    ['heat', 'the attack'],
    ['1020', '10-\n20'],
    ['102', '10²'],
    ['now here', 'nowhere'],
    ['1.5', 'in 1. 5 left'],
    ['-5', 'up 5'],
    ['x = 5', 'x ≠ 5'],
    ['カス', 'ガス'],
    ['never locked', '**never** locked'],
    ['a.c', 'abc'],
    ['a*', 'aaa'],
    ['\\d', '5'],
    ['', 'anything'],
    [' \n', 'two words'],
  ])('%j does not find %j', async (query, text) => {
    expect(await hitsOf(textFile(text), query)).toEqual([]);
  });
});

describe('in Markdown', () => {
  test.each([
    ['is never locked', 'is **never** locked'],
    ['unbelievable', 'un*believ*able'],
    ['the plan and', 'the [plan](plans/2026.md) and'],
    ['the plans', 'the [plan](a.md)s'],
    ['the notes say', 'the [[Wardens|notes]] say'],
    ['max_depth', 'max\\_depth'],
    ['R&D', 'R&amp;D'],
    ['ecole', '&Eacute;cole'],
    ['h2o', 'H<sub>2</sub>O'],
    ['rent is $950', 'rent is ~~$900~~ $950'],
  ])('%j finds %j', async (query, printed) => {
    const source = markdownFile(`So ${printed}.`);
    expect(await hitsOf(source, query)).toEqual([printed]);
  });

  test('struck words are found, and the target of a link is not', async () => {
    const source = markdownFile('An ~~otter~~ [seal](heron.md).');
    expect(await hitsOf(source, 'otter')).toEqual(['otter']);
    expect(await hitsOf(source, 'heron')).toEqual([]);
  });
});

test.each(['⟦struck:old⟧', '⟦struck:ＷＸ⟧', '⟦noteMark:w⟧'])(
  'a phrase is found past %s',
  async mark => {
    const source = markedPdf([`So the ${mark} wall leans.`]);
    expect(await startsOf(source, 'the wall')).toEqual([3]);
  },
);

test('a phrase is found past a footnote and a header, and so are they', async () => {
  const source = markedPdf([
    `So the east-\n\n⟦footnote:¹ The wall is old.${' It leans.'.repeat(300)}⟧`,
    '⟦aside:Wall Survey⟧\n\nern wall is not safe.',
  ]);
  expect(await hitsOf(source, 'the eastern wall')).toEqual([
    expect.stringMatching(/^the east-[^]+ern wall$/),
  ]);
  expect(await hitsOf(source, 'wall')).toEqual(['wall', 'Wall', 'wall']);
});

test.each([
  ['²', `${'2'.repeat(30)}3`],
  ['ａ', `${'a'.repeat(30)}b`],
  ['ﬀ', `${'f'.repeat(30)}x`],
  ['a\n', `${'a '.repeat(20)}b`],
])('a text that repeats %j is searched to its end', async (piece, query) => {
  const source = textFile(`${piece.repeat(1000)}. So ${query}`);
  expect(await hitsOf(source, query)).toEqual([query]);
});

describe('in a long text', () => {
  const line = `An otter slept. ${'Gulls flew by. '.repeat(332)}Hm\n\n`;
  const source = textFile(line.repeat(60));
  const starts = Array.from({ length: 60 }, (_, i) => i * line.length + 3);

  test('each hit is found once, and none overlap', async () => {
    expect(await startsOf(source, 'otter')).toEqual(starts);
    expect(await findAll(source, 'hm an otter')).toHaveLength(59);
    expect(await startsOf(textFile('aaaaa'), 'aa')).toEqual([0, 2]);
  });

  test('the search starts where it is told to, goes round, and stops at its limit', async () => {
    const from = starts[58] + 1;
    expect(await startsOf(source, 'otter', { from })).toEqual(starts);
    expect(await startsOf(source, 'otter', { from, limit: 2 })).toEqual([
      starts[0],
      starts[59],
    ]);
    expect(await findAll(source, 'l')).toHaveLength(10_000);
  });

  test('hits come back when a mistyped letter is taken away', async () => {
    const counts = [];
    for (const typed of ['ott', 'ottx', 'ottxe', 'ott', 'otter']) {
      counts.push((await findAll(source, typed)).length);
    }
    expect(counts).toEqual([60, 0, 0, 60, 60]);
  });

  test('the first hit is reported before the rest is searched', async () => {
    const onPartial = jest.fn();
    await findAll(source, 'otter', { onPartial });
    expect(onPartial.mock.calls[0]).toEqual([[{ start: 3, end: 8 }]]);
  });

  test('an aborted search rejects at its next pause', async () => {
    const controller = new AbortController();
    const pause = jest.fn(async () => controller.abort());
    await expect(
      findAll(source, 'zebra', { pause, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(pause).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['Harbor Report', 'bor rep', true],
  ['harbor-lights_2026', 'harbor lights 2026', true],
  ['harbor-lights_2026', 'harbor-lights_', true],
  ['Re\u0301sume\u0301', 'RÉSUMÉ', true],
  ['v1.2 (final)', '(final', true],
  ['v102 final', 'v1.2', false],
])('the title %j matches %j: %j', (title, query, matches) => {
  expect(containsQuery(title, query)).toBe(matches);
});
