import { questionProblem } from '../../../src/evidence/runs/questionRule';
import { ModelError } from '../../../src/types/errors';
import {
  finishRun,
  numberedProse,
  replyOf,
  startRun,
  textsOf,
} from '../../support/scriptedRun';
import { textFile } from '../../support/sourceTexts';

const BIRDS = ['amber lamps cut seabird groundings', 'Groundings fell by 68%.'];
const VOTE = [
  'The committee voted eight to one',
  'The committee backed the plan.',
];
const MISQUOTED = [
  'a lamp repays itself in seven years',
  'A lamp pays for itself in seven years.',
];
const REQUOTED = [
  'a lamp pays for itself in seven years',
  'Each lamp pays for itself in 7 years.',
];

const never = () => new Promise(() => {});
const after = (ms, reply) => () =>
  new Promise(resolve => setTimeout(resolve, ms, reply));
const codeOf = ({ outcome }) => outcome.catch(error => error.code);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test('a run whose quotes are all found takes one request', async () => {
  const run = await finishRun({ script: [replyOf(BIRDS, VOTE)] });
  expect(textsOf(run)).toEqual([BIRDS[1], VOTE[1]]);
  expect(run.requests).toHaveLength(1);
  expect(run.progress.map(step => step.stage)).toEqual(['reading', 'checking']);
  expect(run).toMatchObject(run.progress[0].coverage);
});

describe('repair', () => {
  const first = replyOf(MISQUOTED, BIRDS, VOTE);
  const UNREPAIRED = [
    { supported: true },
    { supported: true },
    { text: MISQUOTED[1], doubt: 'noQuote' },
  ];

  test('a mended claim keeps its rank, and only its own sentence is sent again', async () => {
    const run = await finishRun({ script: [first, replyOf(REQUOTED)] });
    expect(textsOf(run)).toEqual([REQUOTED[1], BIRDS[1], VOTE[1]]);
    expect(run.items[0].citations[0].excerpt).toBe(REQUOTED[0]);
    expect(run.progress.at(-1).stage).toBe('repairing');
    expect(run.requests[1].prompt).toContain(REQUOTED[0]);
    expect(run.requests[1].prompt).not.toContain(BIRDS[0]);
    expect(run.requests[1].prompt).not.toContain(MISQUOTED[0]);
  });

  test.each([
    ['the same wrong quote', replyOf(MISQUOTED)],
    [
      'a claim on another matter',
      replyOf([
        'Older residents were the least convinced',
        'Elders had doubts.',
      ]),
    ],
    ['a refusal', "I'm sorry, I can't."],
    ['an error', new ModelError('failed')],
  ])('%s leaves the result as it was', async (_, second) => {
    const run = await finishRun({ script: [first, second] });
    expect(run.items).toMatchObject(UNREPAIRED);
    expect(run.requests).toHaveLength(2);
  });

  test('one that outlasts the 60 s is stopped, and the result stands', async () => {
    const { outcome, requests } = startRun({
      script: [after(30_000, first), never],
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await outcome).items).toMatchObject(UNREPAIRED);
    expect(requests[1].signal.aborted).toBe(true);
  });

  test('none is tried when the time left is too short', async () => {
    const { outcome, requests } = startRun({ script: [after(55_000, first)] });
    await jest.advanceTimersByTimeAsync(55_000);
    expect((await outcome).items).toMatchObject(UNREPAIRED);
    expect(requests).toHaveLength(1);
  });
});

describe('stopping', () => {
  test('a run times out at 60 s, and stops the model', async () => {
    const run = startRun({ script: [new ModelError('busy'), never] });
    const code = codeOf(run);
    await jest.advanceTimersByTimeAsync(59_999);
    expect(run.requests[1].signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(await code).toBe('timeout');
    expect(run.requests[1].signal.aborted).toBe(true);
  });

  test.each([
    ['the first request', [never]],
    ['the wait for a busy model', [new ModelError('busy')]],
    ['the repair', [replyOf(MISQUOTED), never]],
  ])('Cancel during %s discards the run', async (_, script) => {
    const run = startRun({ script });
    await jest.advanceTimersByTimeAsync(100);
    run.cancel();
    expect(await codeOf(run)).toBe('cancelled');
    expect(run.requests).toHaveLength(script.length);
    expect(run.requests.at(-1).signal.aborted).toBe(true);
  });

  test('a run cancelled beforehand never reaches the model', async () => {
    const run = startRun({ signal: AbortSignal.abort() });
    expect(await codeOf(run)).toBe('cancelled');
    expect(run.requests).toEqual([]);
  });
});

describe('failures', () => {
  test('a busy model gets one more try', async () => {
    const busy = new ModelError('busy');
    const once = finishRun({ script: [busy, replyOf(BIRDS)] });
    const twice = codeOf(startRun({ script: [busy, busy] }));
    await jest.advanceTimersByTimeAsync(5000);
    expect(textsOf(await once)).toEqual([BIRDS[1]]);
    expect(await twice).toBe('busy');
  });

  test.each([
    [new ModelError('declined'), 'declined'],
    [new ModelError('language'), 'language'],
    ["I'm sorry, but I can't help with that.", 'declined'],
    ['This is a report on lamps.', 'failed'],
    ['[]', 'failed'],
  ])('a summary that gets %s ends as %s', async (step, code) => {
    expect(await codeOf(startRun({ script: [step] }))).toBe(code);
  });
});

test.each(['keyPoints', 'actionItems', 'outline', 'glossary'])(
  'an empty list of %s is a result',
  async kind => {
    const run = await finishRun({ kind, script: ['[]'] });
    expect(run.items).toEqual([]);
    expect(run.contextRanges).toHaveLength(run.chunkCount);
  },
);

test('a question that matches nothing never reaches the model', async () => {
  const run = await finishRun({ question: 'Xylophones?' });
  expect(run).toMatchObject({ items: [], contextRanges: [], requests: [] });
});

test('a question has 1 to 500 code points', () => {
  expect(questionProblem(' \n')).toBe('Type a question.');
  expect(questionProblem('?')).toBeUndefined();
  expect(questionProblem('🌊'.repeat(500))).toBeUndefined();
  expect(questionProblem('a'.repeat(501))).toContain('500');
});

test('Read more reads every chunk once and repeats no claim', async () => {
  const source = textFile(numberedProse(30_000));
  const earlier = [];
  let run = await finishRun({ source });
  while (run.contextRanges.length > 0) {
    earlier.push(run);
    run = await finishRun({ source, earlier });
  }
  const read = earlier
    .flatMap(part => part.contextChunkIndexes)
    .sort((a, b) => a - b);
  const claims = earlier.flatMap(textsOf);
  expect(read).toEqual([...Array(run.chunkCount).keys()]);
  expect(claims).toEqual([...new Set(claims)]);
  expect(claims.length).toBeGreaterThan(12);
  expect(run.requests).toEqual([]);
});
