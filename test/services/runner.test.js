import { createServices } from '../../src/services/createServices';
import { ModelError } from '../../src/types/errors';
import { createMemoryDevice } from '../support/memoryDevice';
import { createStandInModel } from '../support/standInModel';

const never = () => new Promise(() => {});

/** Lets the stand-in write so many lines, and then does `next`. */
function afterLines(count, next = never) {
  let left = count;
  return { pace: () => (left-- > 0 ? Promise.resolve() : next()) };
}

async function setUp(standIn) {
  const device = createMemoryDevice(createStandInModel(standIn));
  const services = createServices(device);
  const { runner } = services;
  const documentId = await services.library.addSample();

  function start(kind, onEnd) {
    const request = { documentId, kind, question: null, continuesRunId: null };
    const active = () => runner.activeIn(request);
    const until = test =>
      new Promise(resolve =>
        runner.subscribe(() => active() && test(active()) && resolve()),
      );
    return {
      active,
      writing: until(({ stage }) => stage === 'writing'),
      twoClaims: until(({ outcome }) => outcome.items.length === 2),
      over: runner.start(request, onEnd),
    };
  }

  return {
    device,
    services,
    documentId,
    start,
    saved: () => services.runs.list(documentId),
    afterRelaunch: () => createServices(device).runs.list(documentId),
  };
}

test('a run that is stopped while it waits leaves nothing, also after a relaunch', async () => {
  const { start, afterRelaunch } = await setUp(afterLines(0));
  const [first, queued] = [start('summary'), start('outline')];
  await first.writing;
  expect(queued.active().stage).toBe('waiting');
  queued.active().stop();
  await queued.over;
  expect((await afterRelaunch()).map(({ kind }) => kind)).toEqual(['summary']);
  first.active().stop();
});

test('a run stopped with no claim is discarded, and frees the model', async () => {
  const { start, saved } = await setUp(afterLines(0));
  const [first, second] = [start('summary'), start('keyPoints')];
  await first.writing;
  first.active().stop();
  await Promise.all([first.over, second.writing]);
  expect(await saved()).toMatchObject([{ kind: 'keyPoints' }]);
  second.active().stop();
});

test('claims survive Stop, and the screen may sleep again', async () => {
  const { device, start, saved } = await setUp(afterLines(2));
  const run = start('summary');
  await run.twoClaims;
  const { id, outcome, stop } = run.active();
  expect(device.awakeHolds()).toBe(1);
  stop();
  await run.over;
  expect(await saved()).toMatchObject([
    { id, status: 'done', ending: 'stopped', items: outcome.items },
  ]);
  expect([run.active(), device.awakeHolds()]).toEqual([null, 0]);
});

test('claims survive an error, which keeps its cause', async () => {
  const cause = new Error('the service died');
  const { start, saved } = await setUp(
    afterLines(2, () => Promise.reject(new ModelError('failed', { cause }))),
  );
  const onEnd = jest.fn();
  await start('summary', onEnd).over;
  expect(await saved()).toMatchObject([{ status: 'failed', items: [{}, {}] }]);
  expect(onEnd.mock.calls[0][0].error.cause).toBe(cause);
});

test('claims survive a kill', async () => {
  const { start, saved, afterRelaunch } = await setUp(afterLines(2));
  const run = start('summary');
  await run.twoClaims;
  await saved();
  expect(await afterRelaunch()).toMatchObject([
    { error: expect.stringMatching(/^Interrupted/), items: [{}, {}] },
  ]);
  run.active().stop();
});

test('a fault of our own is named, without its message', async () => {
  const { device, start, saved } = await setUp();
  device.modelSupport.limits = () => Promise.reject(new RangeError('secret'));
  await start('summary').over;
  expect((await saved())[0].error).toBe(
    'Citelamp ran into a fault of its own (RangeError).',
  );
});

test('a second start in the same slot does nothing', async () => {
  const { start, saved } = await setUp();
  await Promise.all([start('summary').over, start('summary').over]);
  expect(await saved()).toHaveLength(1);
});

test('a discarded run keeps none of its claims', async () => {
  const { services, start, saved } = await setUp(afterLines(2));
  const run = start('summary');
  await run.twoClaims;
  services.runner.discard(() => true);
  await run.over;
  expect(await saved()).toEqual([]);
});

test('a run whose document is deleted meanwhile leaves nothing behind', async () => {
  const { services, documentId, start, saved } = await setUp(afterLines(2));
  const run = start('summary');
  await run.twoClaims;
  await services.library.remove(documentId);
  run.active().stop();
  await run.over;
  expect(await saved()).toEqual([]);
  expect(await services.library.list()).toEqual([]);
});
