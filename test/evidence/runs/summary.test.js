import { FAST_PHONE } from '../../../dev/evaluate/phoneModel';
import { shownText } from '../../../src/document/snippets';
import { countWords } from '../../../src/evidence/wording/countWords';
import { ModelError } from '../../../src/types/errors';
import {
  finishRun,
  numberedProse,
  replyOf,
  textsOf,
  tokensIn,
} from '../../support/scriptedRun';
import { textFile } from '../../support/sourceTexts';

const LONG = textFile(
  numberedProse(
    200_000,
    n =>
      `On night ${n} the keeper of the northern light counted the seabirds that had come down on the wet stones of the quay. `,
  ),
);
const copies = (...sentences) => replyOf(...sentences.map(it => [it, it]));
const BIRDS = 'Far fewer birds came down under the new lamps.';
const LEAD = copies(
  'The trial found that shielded amber lamps cut seabird groundings by 68%',
);
const passagesRead = run => run.contextRanges.length;

test('a note brings in the sentence that says it, and is never shown', async () => {
  const note = 'Many grounded birds fell within 200 meters of the floodlights.';
  const [usual, run] = await Promise.all([
    finishRun(),
    finishRun({ notes: [note] }),
  ]);
  expect(usual.prompts.at(-1)).not.toContain('200 meters');
  expect(run.prompts.at(-1)).toContain('200 meters');
  expect(run.items[0].text).toMatch(/^The trial found that shielded/);
  expect(textsOf(run)).not.toContain(note);
  expect(run.prompts.at(-1)).not.toContain(note);
});

test.each([
  ['slow', undefined, 22, 55],
  ['fast', FAST_PHONE, 55, 35],
])(
  'a %s phone reads what it has time for',
  async (_, speed, least, seconds) => {
    const run = await finishRun({ source: LONG, speed });
    expect(run.error).toBeUndefined();
    expect(passagesRead(run)).toBeGreaterThanOrEqual(least);
    expect(run.ms).toBeLessThan(1000 * seconds);
    expect(run.prompts.length).toBeLessThanOrEqual(10);
    for (const prompt of run.prompts) {
      expect(await tokensIn(prompt)).toBeLessThan(4000);
    }
  },
);

test('a phone that proves slower reads less, so that it can still write', async () => {
  const run = await finishRun({
    source: LONG,
    speed: { reads: 340, writes: 8 },
  });
  expect(run.error).toBeUndefined();
  expect(run.prompts).toHaveLength(2);
  expect(run.items.length).toBeGreaterThanOrEqual(4);
});

test('claims are shown one by one, and none moves', async () => {
  const run = await finishRun();
  const steps = run.progress.filter(({ outcome }) => outcome.items.length > 0);
  expect(new Set(steps.map(step => step.atMs)).size).toBeGreaterThanOrEqual(4);
  for (const { outcome } of steps) {
    expect(outcome.items).toEqual(run.items.slice(0, outcome.items.length));
  }
});

test('a passage that counts as read was sent whole, its shortest sentence too', async () => {
  const text = `${numberedProse(3000)}The motion failed. Why? ${numberedProse(3000)}`;
  const run = await finishRun({ source: textFile(text) });
  expect(passagesRead(run)).toBe(run.chunkCount);
  expect(run.prompts[0]).toContain('\n- The motion failed.\n- Why?\n');
});

test.each([
  ['Sales rose in the spring.', 'Sales fell in the spring.'],
  ['The roof cost $5,000.', 'The roof cost $5,000,000.'],
])('%j and %j are both kept, each once', async (first, second) => {
  const run = await finishRun({
    source: textFile(`${first} ${second} Nobody knows why.`),
    script: [copies(first, first, second)],
  });
  expect(textsOf(run)).toEqual([first, second, 'Nobody knows why.']);
});

test('an unverified claim never leads, and is not shown until the end', async () => {
  const run = await finishRun({
    script: [replyOf(['tourism doubled', 'Tourism doubled.'], [BIRDS, BIRDS])],
  });
  expect(run.items.slice(0, 2)).toMatchObject([
    { text: expect.stringMatching(/^The trial found/), wording: 'document' },
    { text: BIRDS, wording: 'model' },
  ]);
  expect(textsOf(run).at(-1)).toBe('Tourism doubled.');
  expect(run.progress.at(-1).outcome.items).toEqual(run.items.slice(0, -1));
});

describe.each([
  ['ends too soon', { script: [LEAD] }],
  ['breaks off', { script: [`${LEAD}\n{"quote": "For one`] }],
  ['loops', { script: [`${LEAD}\n{"quote": "${'or lamps '.repeat(300)}`] }],
  ['is too slow for one claim', { speed: { reads: 510, writes: 1.3 } }],
])('a reply that %s', (_, options) => {
  test("gives a whole summary in time, finished in the document's words", async () => {
    const [usual, run] = await Promise.all([finishRun(), finishRun(options)]);
    const sentencesOf = ({ items }) =>
      items.map(item => shownText(item.citations[0]));
    expect(run).toMatchObject({ error: undefined, ending: 'complete' });
    expect(run.ms).toBeLessThan(56_000);
    expect(sentencesOf(run)).toEqual(sentencesOf(usual));
    expect(run.items.at(-1).wording).toBe('document');
  });
});

describe('out of quota', () => {
  const quota = () => new ModelError('busy', { retryAfterMs: 3_600_000 });

  test('a later pass ends the reading, and only what was answered counts', async () => {
    const run = await finishRun({ source: LONG, notes: ['Birds.', quota()] });
    expect(run.error).toBeUndefined();
    expect(passagesRead(run)).toBe(12);
    expect(run.items.length).toBeGreaterThanOrEqual(4);
  });

  test("the chosen sentences stand in the document's words", async () => {
    const run = await finishRun({ script: [quota()] });
    expect(run.error).toBeUndefined();
    expect(run.items.length).toBeGreaterThanOrEqual(4);
    expect(new Set(run.items.map(it => it.wording))).toEqual(
      new Set(['document']),
    );
  });
});

describe('Read more', () => {
  test('reads new passages, and gives one summary of all', async () => {
    const earlier = await finishRun({ source: LONG });
    const run = await finishRun({ source: LONG, earlier });
    expect(run.contextRanges.slice(0, passagesRead(earlier))).toEqual(
      earlier.contextRanges,
    );
    expect(new Set(run.contextChunkIndexes).size).toBeGreaterThanOrEqual(44);
    expect(run.items.length).toBeLessThanOrEqual(7);
    expect(countWords(textsOf(run).join(' '))).toBeLessThanOrEqual(150);
  });

  test('does not bring back what was left out, however often', async () => {
    let run = await finishRun({ source: LONG });
    const [unwanted, ...rest] = run.items;
    run = { ...run, items: [{ ...unwanted, leftOut: true }, ...rest] };
    for (let times = 0; times < 2; times++) {
      run = await finishRun({ source: LONG, earlier: run });
      expect(textsOf(run)).not.toContain(unwanted.text);
    }
  });
});

test('a claim from a transcript names its speaker', async () => {
  const view = 'The pump is far too small for the field.';
  const { items } = await finishRun({
    source: textFile(
      `Ana: Hello.\n\nBen: Hello. ${view}\n\nAna: It is not.\n\nBen: It is.\n`,
    ),
    script: [copies(view)],
  });
  expect(items[0]).toMatchObject({ term: 'Ben', text: view });
});

test('Read more keeps the lead, and takes in what the model newly notes', async () => {
  const news =
    'The storm of January tore the copper roof from the signal tower.';
  const source = textFile(`${LONG.text.slice(0, 9000)}. ${news}`);
  const first = await finishRun({
    source,
    notes: ['The keeper counted seabirds.'],
  });
  const earlier = {
    ...first,
    items: first.items.filter(({ text }) => text !== news),
    contextRanges: first.contextRanges.slice(0, -1),
  };
  const run = await finishRun({ source, earlier, notes: [news] });
  expect(textsOf(run)[0]).toBe(textsOf(earlier)[0]);
  expect(textsOf(run)).toContain(news);
});
