import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { finishRun, textsOf } from '../../support/scriptedRun';
import { textFile } from '../../support/sourceTexts';

const fixture = name =>
  readFileSync(join(__dirname, '../../fixtures/replies', name), 'utf8');
const GERMAN = textFile(fixture('german-minutes.txt'));

/** Each JSON file holds SmolLM3-3B's unedited replies in one run. */
const replay = (name, request) =>
  finishRun({ ...JSON.parse(fixture(`${name}.json`)), ...request });

test("the sample's summary leads with the trial's result", async () => {
  const { items } = await replay('sample-summary');
  expect(items[0].text).toMatch(/cut seabird groundings by 68%/);
  expect(items[0].citations[0].excerpt).toMatch(/^The trial found .* crime$/);
  expect(items.map(item => item.supported)).toEqual(Array(6).fill(true));
});

test('all six action items of the sample are found', async () => {
  const run = await replay('sample-action-items', { kind: 'actionItems' });
  expect(run.items.map(item => item.supported)).toEqual(Array(6).fill(true));
  expect(textsOf(run)[1]).toMatch(/handrail lights/);
});

test('a spliced German quote gives way to its sentence, cited across wrapped lines', async () => {
  const { items } = await replay('german-summary', { source: GERMAN });
  expect(items.map(item => item.wording)).toEqual([
    'model',
    'model',
    'model',
    'document',
  ]);
  expect(items[3].citations[0].excerpt).toContain('drei Jahren\num 45 Prozent');
});

test('Chinese claims that run on from their quotes get no space', async () => {
  const source = textFile(fixture('chinese-notice.txt'));
  const run = await replay('chinese-summary', { source });
  expect(textsOf(run)).toContain(
    '今年三月至八月松林社区图书馆把闭馆时间从下午六点推迟到晚上十点。',
  );
});
