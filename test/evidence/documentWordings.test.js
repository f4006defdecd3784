import fc from 'fast-check';
import { documentWordings } from '../../src/evidence/clips/documentWording';
import { awkwardText, SEEDED, splitsPair } from '../support/awkwardText';
import { markdownFile, markedPdf, textFile } from '../support/sourceTexts';

async function wordingsOf(source, typed) {
  const places = await documentWordings(source, typed);
  return places.map(({ start, end }) => source.text.slice(start, end));
}

test.each([
  ['the tide came in', 'the tide\n  came in'],
  ['the tide ', 'the\ntide '],
  ['yearly inspection', 'yearly inspec-\ntion'],
  ['yearly in-\nspection', 'yearly inspec-\ntion'],
  ['the\ntide came', 'the tide\ncame'],
  ['the office', 'the ofﬁce'],
  ['it can\'t be "safe"', 'it can’t be “safe”'],
  ['灯光变暗', '灯光\n变暗'],
])('the wording for %j is %j', async (typed, printed) => {
  const source = textFile(`ﬁrst,  ${printed}; last`);
  expect(await wordingsOf(source, typed)).toEqual([printed]);
});

test.each(['The Tide', 'the tides', 'thetide', 'thé tide', '', '   '])(
  'there is none for %j',
  async typed => {
    expect(await wordingsOf(textFile('So the\ntide came.'), typed)).toEqual([]);
  },
);

test('every place is given, also inside a word', async () => {
  const source = textFile('low tide, low\ntide, Low tide, slow  tides');
  expect(await wordingsOf(source, 'low tide')).toEqual([
    'low tide',
    'low\ntide',
    'low  tide',
  ]);
});

test('a wording runs through Markdown marks, typed or not', async () => {
  const source = markdownFile('It is **never**\nlocked.');
  for (const typed of ['is never locked', 'is **never** locked']) {
    expect(await wordingsOf(source, typed)).toEqual(['is **never**\nlocked']);
  }
});

test('a wording runs over the edge of a page', async () => {
  const source = markedPdf(['So the\n\n⟦aside:Page 1⟧', 'tide came.']);
  expect(await wordingsOf(source, 'the tide')).toEqual([
    'the\n\nPage 1\n\ntide',
  ]);
});

test('one is found at each end of a long document that is full of its words', async () => {
  const filler = 'The yearly inspection of the harbor office failed.\n';
  const printed = 'yearly inspec-\ntion of the ofﬁce failed';
  const source = textFile(`${printed}. ${filler.repeat(40_000)}${printed}`);
  expect(
    await wordingsOf(source, 'yearly inspection of the office failed'),
  ).toEqual([printed, printed]);
});

test('one is found in a long CJK document when it crosses several lines', async () => {
  const printed =
    '小镇用一年的时间试验较暗的路灯能否保\n护海鸟同时又不让街道变得不安全志愿者每\n晚巡查两次';
  const source = textFile('港口的灯光在夜间变暗。\n'.repeat(50_000) + printed);
  expect(await wordingsOf(source, printed.replaceAll('\n', ''))).toEqual([
    printed,
  ]);
});

test('a wording is never empty and splits no character', async () => {
  let found = 0;
  await fc.assert(
    fc.asyncProperty(awkwardText(200), awkwardText(2), async (text, typed) => {
      const places = await documentWordings(markdownFile(text), typed);
      for (const { start, end } of places) {
        found++;
        expect(end).toBeGreaterThan(start);
        expect(splitsPair(text, start) || splitsPair(text, end)).toBe(false);
      }
    }),
    SEEDED,
  );
  expect(found).toBeGreaterThan(10);
});
