import { ModelError } from '../../../src/types/errors';
import {
  finishRun,
  numberedProse,
  replyOf,
  textsOf,
} from '../../support/scriptedRun';
import { textFile } from '../../support/sourceTexts';

const BIRDS = 'Far fewer birds came down under the new lamps.';
const TWO = replyOf([BIRDS, BIRDS], ['Skyglow fell', 'Skyglow fell by 12%.']);

test('Stop keeps the claims checked so far', async () => {
  const run = await finishRun({
    stopWhen: ({ outcome }) => outcome.items.length === 2,
  });
  expect(run).toMatchObject({ ending: 'stopped', error: undefined });
  expect(run.items).toHaveLength(2);
});

test.each([
  ['reading', { speed: { reads: 30, writes: 11 } }, false],
  ['writing', { kind: 'actionItems', speed: { reads: 510, writes: 2 } }, true],
])('a timeout while %s keeps the claims so far', async (_, options, hasAny) => {
  const run = await finishRun(options);
  expect(run.error.code).toBe('timeout');
  expect(run.items.length > 0).toBe(hasAny);
});

test('a reply that is still arriving is ended at 60 s', async () => {
  const speed = { reads: 510, writes: 2 };
  const run = await finishRun({ kind: 'actionItems', speed });
  expect(Math.floor(run.ms / 1000)).toBe(60);
});

test('the 60 s cover every request', async () => {
  const run = await finishRun({ speed: { reads: 40, writes: 11 } });
  expect(run.prompts).toHaveLength(2);
  expect(run.error.code).toBe('timeout');
});

test('a list that breaks off says so', async () => {
  const kind = 'keyPoints';
  const whole = await finishRun({ kind, script: [TWO] });
  const cut = await finishRun({ kind, script: [TWO.slice(0, -9)] });
  expect([whole.ending, cut.ending]).toEqual(['capped', 'cutOff']);
  expect(textsOf(cut)).toEqual([BIRDS]);
});

test("the prompt's own examples are left out when the model echoes them", async () => {
  const kind = 'actionItems';
  const { prompts } = await finishRun({ kind });
  const examples = prompts[0].match(/^\{"quote".*/gm);
  const altered = examples[0].replace('a year.', 'a year (see Table 2)');
  const script = [[...examples, altered, replyOf([BIRDS, BIRDS])].join('\n')];
  expect(examples).toHaveLength(2);
  expect(textsOf(await finishRun({ kind, script }))).toEqual([BIRDS]);
});

test('a busy model is asked again after the wait that it names', async () => {
  const busy = new ModelError('busy', { retryAfterMs: 7000 });
  const [prompt, waited] = await Promise.all([
    finishRun({ kind: 'actionItems' }),
    finishRun({ kind: 'actionItems', script: [busy] }),
  ]);
  expect(waited.items).toEqual(prompt.items);
  expect(waited.ms - prompt.ms).toBeCloseTo(7000);
});

test.each(['summary', 'actionItems'])(
  '%s reads less after an overflow',
  async kind => {
    const overflow = [new ModelError('overflow')];
    const run = await finishRun({
      kind,
      source: textFile(numberedProse(60_000)),
      [kind === 'summary' ? 'notes' : 'script']: overflow,
      countTokens: async () => null,
    });
    expect(run.error).toBeUndefined();
    expect(run.prompts[1].length).toBeLessThan(0.8 * run.prompts[0].length);
  },
);

test.each([
  [{ notes: [new ModelError('declined')] }, 'declined'],
  [{ notes: ['I’m sorry, but I can’t help with that.'] }, 'declined'],
  [{ kind: 'actionItems', script: ['I cannot assist with this.'] }, 'declined'],
  [{ kind: 'actionItems', script: ['The report is about lamps.'] }, 'failed'],
])('%j fails as %s, with nothing read', async (options, code) => {
  expect(await finishRun(options)).toMatchObject({
    error: { code },
    items: [],
    contextRanges: [],
  });
});

test('a fault of our own is not taken for one of the model', async () => {
  const fault = new TypeError('broken');
  const run = await finishRun({ countTokens: () => Promise.reject(fault) });
  expect(run.error).toBe(fault);
});
