import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_TEXT } from '../../../assets/sample/sample';
import { finishRun, textsOf } from '../../support/scriptedRun';
import { textFile } from '../../support/sourceTexts';

const fixture = name =>
  readFileSync(join(__dirname, '../../fixtures/replies', name), 'utf8');
const GERMAN = fixture('german-minutes.txt');

/** Each JSON file holds SmolLM3-3B's unedited replies in one run, the repair's last. */
async function replay(name, text, request) {
  const script = JSON.parse(fixture(`${name}.json`));
  const run = await finishRun({ script, source: textFile(text), ...request });
  expect(run.requests).toHaveLength(script.length);
  return {
    ...run,
    excerpts: run.items.map(item => item.citations[0]?.excerpt),
  };
}

test('a summary has its reworded quote repaired, from a reply that repeats itself', async () => {
  const run = await replay('sample-summary', SAMPLE_TEXT);
  expect(run.excerpts.map(excerpt => excerpt.slice(0, 19))).toEqual([
    'The town, the trial',
    'The trial found tha',
    'Shop and restaurant',
    'The committee voted',
    'The dissenting memb',
    'The committee judge',
    '- The harbor office',
  ]);
  expect(textsOf(run).at(-1)).toBe(
    'The harbor office will request floodlight shielding from the ferry company before September 15.',
  );
});

test('an invented quote stays unverified when the repair finds only another matter', async () => {
  const { items } = await replay('sample-outline', SAMPLE_TEXT, {
    kind: 'outline',
  });
  expect(items.map(item => item.doubt)).toEqual([
    ...Array(7).fill(null),
    'noQuote',
  ]);
  expect(items.at(-1).text).toMatch(/^Purpose: /);
});

test('action items are cited from their list', async () => {
  const { items } = await replay('sample-action-items', SAMPLE_TEXT, {
    kind: 'actionItems',
  });
  const list = SAMPLE_TEXT.indexOf('## Action items');
  expect(items.map(item => item.citations[0].start > list)).toEqual(
    Array(5).fill(true),
  );
});

test('German quotes are found across wrapped lines, and "45 %" in "45 Prozent"', async () => {
  const { excerpts } = await replay('german-summary', GERMAN);
  expect(excerpts.filter(Boolean)).toHaveLength(5);
  expect(excerpts[1]).toContain('drei Jahren\num 45 Prozent');
});

test('an answer given twice, with "None" after it, is one answer', async () => {
  const { excerpts } = await replay('german-answer', GERMAN, {
    question: 'Was kostet der Bau?',
  });
  expect(excerpts).toEqual([expect.stringContaining('12.400 Euro')]);
});

test('a question that the text does not answer has an empty result', async () => {
  const run = await replay('german-unanswered', GERMAN, {
    question: 'Wann wurde der Verein gegründet?',
  });
  expect(run).toMatchObject({ items: [], contextChunkIndexes: [0] });
});

test('a glossary gives each term with its definition', async () => {
  const run = await replay('sample-glossary', SAMPLE_TEXT, {
    kind: 'glossary',
  });
  expect(
    run.items
      .slice(-6)
      .map(({ text, citations }) => [text.split(':')[0], citations[0].before]),
  ).toEqual(
    [
      'Fledging season',
      'Grounding',
      'Full shield',
      'Control block',
      'Skyglow',
      'Payback period',
    ].map(term => [term, `${term}: `]),
  );
});

test('Chinese claims may give in digits what the text spells out', async () => {
  const run = await replay('chinese-summary', fixture('chinese-notice.txt'));
  expect(run.excerpts.filter(Boolean)).toHaveLength(6);
  expect(textsOf(run).at(-1)).toContain('12月1日');
  expect(run.excerpts.at(-1)).toContain('十二月一日');
});

test('a right answer under the wrong quote is repaired with its own sentence', async () => {
  const run = await replay('sample-answer', SAMPLE_TEXT, {
    question: 'How long does a new lamp take to pay for itself?',
  });
  expect(textsOf(run)).toEqual([
    'A new lamp takes seven years to pay for itself.',
  ]);
  expect(run.excerpts[0]).toContain('pays for itself in seven years');
});
