import { finishRun, numberedProse, textsOf } from '../../support/scriptedRun';
import { textFile } from '../../support/sourceTexts';
import { createStandInModel } from '../../support/standInModel';

test.each([
  [{ kind: 'summary' }, /^The trial found that shielded amber lamps cut/],
  [{ kind: 'keyPoints' }, /41% less electricity/],
  [{ kind: 'actionItems' }, /must install low handrail lights/],
  [{ kind: 'outline' }, /^The committee voted/m],
  [{ kind: 'glossary' }, /^Skyglow: the brightening/m],
  [{ question: 'What does each lamp cost?' }, /^Each new lamp cost \$420/],
])(
  'on the sample, %j gets fitting, cited claims',
  async (request, expected) => {
    const run = await finishRun(request);
    expect(textsOf(run).join('\n')).toMatch(expected);
    expect(run.items.filter(item => !item.supported)).toEqual([]);
  },
);

test.each([
  [
    'Chinese',
    '港口把路灯换成了琥珀色，坠落的海鸟因此少了很多。居民说他们睡得更好了。',
  ],
  [
    'Hebrew',
    'העירייה החליפה את פנסי הנמל בפנסים כתומים. התושבים ישנים טוב יותר מאז.',
  ],
  ['Thai', 'เมืองเปลี่ยนไฟถนนที่ท่าเรือเป็นสีเหลืองอำพัน นกทะเลตกลงมาน้อยลงมาก'],
  ['a short list', '- order more lamps\n- call the ferry company'],
  ['one long line', numberedProse(50_000, () => '港口的灯🌊照着海鸟。')],
])('%s gets a cited summary', async (_, text) => {
  const { items } = await finishRun({ source: textFile(text) });
  expect([...new Set(items.map(item => item.supported))]).toEqual([true]);
});

test('a story has no action items', async () => {
  const source = textFile(
    'The keeper climbed the stairs. He lit the lamp and watched the sea.',
  );
  expect((await finishRun({ kind: 'actionItems', source })).items).toEqual([]);
});

test('canned replies are used up in order', async () => {
  const { model } = createStandInModel({ replies: ['first', 'second'] });
  const ask = () =>
    model.generate('Hello', {
      maxChars: 100,
      signal: new AbortController().signal,
    });
  expect([await ask(), await ask(), await ask()]).toEqual([
    'first',
    'second',
    'None',
  ]);
});

test('a download makes a downloadable model available', async () => {
  const { model, modelSupport } = createStandInModel({
    mode: 'off',
    offReason: 'downloadable',
  });
  const onProgress = jest.fn();
  expect(await modelSupport.offReason()).toBe('downloadable');
  await modelSupport.requestDownload(onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(await model.isAvailable()).toBe('available');
  expect(await modelSupport.offReason()).toBeNull();
});
