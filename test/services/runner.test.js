import { createServices } from '../../src/services/createServices';
import { createMemoryDevice } from '../support/memoryDevice';
import { createStandInModel } from '../support/standInModel';

async function setUp(standIn) {
  const device = createMemoryDevice(createStandInModel(standIn));
  const modelCalls = jest.spyOn(device.model, 'generate');
  const services = createServices(device);
  const documentId = await services.library.addSample();

  function start(kind) {
    const controller = new AbortController();
    let onProgress;
    const reading = new Promise(resolve => {
      onProgress = ({ stage }) => stage === 'reading' && resolve();
    });
    const over = services.generate(
      { documentId, kind, question: null, continuesRunId: null },
      { signal: controller.signal, onProgress },
    );
    return { reading, over, cancel: () => controller.abort() };
  }

  const saved = async () =>
    (await services.runs.list(documentId)).map(
      ({ kind, status }) => `${kind} ${status}`,
    );
  return { services, documentId, modelCalls, start, saved };
}

test('runs take turns at the model, and one cancelled while it waits never starts', async () => {
  const { modelCalls, start, saved } = await setUp({ delayMs: 20 });
  const runs = ['summary', 'outline', 'glossary'].map(start);
  await runs[0].reading;
  runs[1].cancel();
  await runs[1].over;
  expect(modelCalls).toHaveBeenCalledTimes(1);
  await runs[2].over;
  expect((await saved()).sort()).toEqual(['glossary done', 'summary done']);
});

test('a cancelled run is discarded and frees the model', async () => {
  const { start, saved } = await setUp({ mode: 'slow' });
  const [first, second] = ['summary', 'outline'].map(start);
  await first.reading;
  first.cancel();
  await second.reading;
  expect(await saved()).toEqual(['outline pending']);
  second.cancel();
});

test('a run whose document is deleted meanwhile leaves nothing behind', async () => {
  const { services, documentId, start, saved } = await setUp({ delayMs: 20 });
  const run = start('summary');
  await run.reading;
  await services.library.remove(documentId);
  await run.over;
  expect(await saved()).toEqual([]);
  expect(await services.library.list()).toEqual([]);
});
