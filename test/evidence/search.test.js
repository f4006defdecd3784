import fc from 'fast-check';
import {
  findInText,
  prepareForSearch,
} from '../../src/evidence/search/findInText';
import { searchForm } from '../../src/evidence/search/query';
import { titleMatches } from '../../src/evidence/search/titleMatches';
import { awkwardText, SEEDED, splitsPair } from '../support/awkwardText';
import { pdfText, textFile } from '../support/sourceTexts';

const find = async (source, query) =>
  findInText(await prepareForSearch(source), query);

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
    ['tide came', 'tide\n> came'],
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
    const hit = await find(textFile(`İ ﬁ  ß — ${printed} / end`), query);
    expect(hit.excerpt).toBe(printed);
  });

  test.each([
    ['nowhere', 'now here'],
    ['heat', 'the attack'],
    ['1020', '10-\n20'],
    ['102', '10²'],
    ['a.c', 'abc'],
    ['a*', 'aaa'],
    ['\\d', '5'],
    ['', 'anything'],
    [' \n', 'two words'],
  ])('%j does not find %j', async (query, text) => {
    expect(await find(textFile(text), query)).toBeNull();
  });
});

test('the hit is the first one, with its page and 40 characters either side', async () => {
  const source = pdfText(['x'.repeat(50), `Tide${'y'.repeat(50)}`, 'tide']);
  expect(await find(source, 'tide')).toEqual({
    start: 52,
    end: 56,
    page: 2,
    before: `${'x'.repeat(38)}\n\n`,
    excerpt: 'Tide',
    after: 'y'.repeat(40),
  });
});

test('a phrase is found at its exact range wherever it lies in a long text', async () => {
  const phrase = 'Zebra  inspec-\ntion ofﬁce';
  await fc.assert(
    fc.asyncProperty(awkwardText(900), awkwardText(), async (before, after) => {
      const text = `${before}; ${phrase} ${after}`;
      const searchable = await prepareForSearch(textFile(text));
      const hit = findInText(searchable, 'zebra inspection office');
      expect(searchable.form).toBe(searchForm(text));
      expect([hit.start, hit.excerpt]).toEqual([before.length + 2, phrase]);
      expect(splitsPair(text, hit.start - hit.before.length)).toBe(false);
      expect(splitsPair(text, hit.end + hit.after.length)).toBe(false);
    }),
    SEEDED,
  );
});

test('a phrase at the very end is found at any length of text', async () => {
  for (let length = 990; length < 1010; length++) {
    const hit = await find(textFile(`${'x'.repeat(length)} \n a`), 'x a');
    expect(hit.excerpt).toBe('x \n a');
  }
});

test('preparing a long text pauses, and stops when a pause rejects', async () => {
  const pause = jest.fn().mockResolvedValueOnce().mockRejectedValue('stopped');
  await expect(
    prepareForSearch(textFile('a'.repeat(500_000)), pause),
  ).rejects.toBe('stopped');
  expect(pause).toHaveBeenCalledTimes(2);
});

test.each([
  ['Harbor Report', 'bor rep', true],
  ['harbor-lights_2026', 'harbor lights 2026', true],
  ['harbor-lights_2026', 'harbor-lights_', true],
  ['Re\u0301sume\u0301', 'RÉSUMÉ', true],
  ['v1.2 (final)', '(final', true],
  ['v102 final', 'v1.2', false],
])('the title %j matches %j: %j', (title, query, matches) => {
  expect(titleMatches(title, query)).toBe(matches);
});
