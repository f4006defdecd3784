import { isDeepStrictEqual } from 'node:util';
import { ERASE_UNFINISHED } from '../../../src/constants/messages/storage';
import { ExplainedError } from '../../../src/types/errors';
import { createMemoryDevice } from '../../support/memoryDevice';
import { withFaults } from '../../support/memoryDeviceFaults';
import {
  filesOn,
  launch,
  summaryOf,
  visibleState,
} from '../../support/storedData';

const NOTES = 'Tides rise twice a day. Tides fall twice a day.';
const TWO_SLICES = 'Long waves. '.repeat(50_000);

jest.setTimeout(120_000);

let seeded;
let ids;

beforeAll(async () => {
  const app = launch();
  const notes = await app.importOne({ name: 'notes.txt', content: NOTES });
  const atlas = await app.importOne({
    name: 'atlas.pdf',
    pages: ['North', 'South'],
  });
  await app.runs.save(summaryOf(notes, NOTES, { id: 'first' }));
  await app.runs.save(
    summaryOf(notes, NOTES, { id: 'more', continuesRunId: 'first' }),
  );
  const clip = (await app.clip(notes, 'Tides rise')).id;
  const otherClip = (await app.clip(atlas, 'South')).id;
  await app.board.verify(clip);
  await app.library.savePosition(notes, 24);
  await app.settings.update({ appearance: 'dark' });
  seeded = app.device;
  ids = { notes, atlas, clip, otherClip };
});

const CHANGES = {
  'import a text': app =>
    app.importOne({ name: 'long.md', content: TWO_SLICES }),
  'import a PDF': app => app.importOne({ name: 'new.pdf', pages: ['One', ''] }),
  'add the sample': app => app.library.addSample(),
  'replace a document': app =>
    app.importOne({ name: 'notes.txt', content: 'Tides rise daily.' }),
  'delete a document': app => app.library.remove(ids.notes),
  'save a run': app =>
    app.runs.save(summaryOf(ids.notes, NOTES, { id: 'second', lead: 'New.' })),
  'finish a run': app =>
    app.runs.save(summaryOf(ids.notes, NOTES, { id: 'first', lead: 'Done.' })),
  'delete a run': app => app.runs.remove(ids.notes, 'first'),
  'save a clip': app => app.clip(ids.notes, 'Tides fall'),
  'edit a clip': app =>
    app.board.edit(ids.clip, { topic: 'Sea', note: 'Why?' }),
  'verify a clip': app => app.board.verify(ids.otherClip),
  'delete a clip': app => app.board.remove(ids.clip),
  'save a first position': app => app.library.savePosition(ids.atlas, 7),
  'save a later position': app => app.library.savePosition(ids.notes, 3),
  'change a setting': app => app.settings.update({ sampleHidden: true }),
  'delete all data': app => app.deleteAllData(),
};

const EVERYWHERE = ['error', 'lastingError', 'killBefore', 'killDuring'];
const FAULTS = { ios: EVERYWHERE, android: [...EVERYWHERE, 'silentRemove'] };

/** Ids and times repeat on each copy, so that a change always gives the same new state. */
function copyOf(original, platform) {
  let lastId = 0;
  const device = createMemoryDevice({
    platform,
    newId: () => `new-${++lastId}`,
    now: () => new Date('2040-01-01'),
  });
  original.disk.forEach((bytes, path) => device.disk.set(path, bytes));
  original.storedValues.forEach((value, key) =>
    device.storedValues.set(key, value),
  );
  return device;
}

async function reopen(device) {
  const copy = copyOf(device, device.platform);
  const state = await visibleState(launch(copy));
  // A stray position file is empty, and goes at the next save instead of at launch.
  const files = filesOn(copy).filter(path => !path.includes('/position/'));
  return { ...state, files };
}

async function oldAndNewState(change, platform) {
  const device = copyOf(seeded, platform);
  const before = await reopen(device);
  await change(launch(device));
  const after = await reopen(device);
  expect(after).not.toEqual(before);
  expect([...before.problems, ...after.problems]).toEqual([]);
  return { before, after };
}

/** Runs `work` once for each of its storage calls, with that call struck. Resolves to their number. */
async function atEveryCall(original, platform, fault, work, check) {
  for (let point = 0; ; point++) {
    const device = withFaults(copyOf(original, platform));
    const app = launch(device);
    device.arm(fault, point);
    const outcome = await Promise.race([
      work(app).then(
        () => 'done',
        error => error,
      ),
      device.killed.then(() => 'killed'),
    ]);
    if (!device.wasStruck()) {
      return point;
    }
    await check(app, outcome);
  }
}

function expectOldOrNew(state, { before, after }) {
  expect(state).toEqual(isDeepStrictEqual(state, before) ? before : after);
}

/** A failed move on Android can leave its destination, and an empty file is then whole. */
const mayOutliveItsError = (name, platform) =>
  name === 'save a later position' && platform === 'android';

let pointsTried = 0;

afterAll(() => {
  if (process.env.COUNT_FAULT_POINTS) {
    process.stderr.write(`${pointsTried} fault points tried\n`);
  }
});

describe.each(['ios', 'android'])('under the file rules of %s', platform => {
  describe.each(Object.entries(CHANGES))('%s', (name, change) => {
    test.each(FAULTS[platform])('is all or nothing at each %s', async fault => {
      const states = await oldAndNewState(change, platform);

      const points = await atEveryCall(
        seeded,
        platform,
        fault,
        change,
        async (app, outcome) => {
          const reopened = await reopen(app.device);
          if (outcome === 'killed' || mayOutliveItsError(name, platform)) {
            expectOldOrNew(reopened, states);
            return;
          }
          // The caller was told the truth, and the running app agrees with the disk.
          expect(outcome === 'done' || outcome instanceof ExplainedError).toBe(
            true,
          );
          const happened =
            outcome === 'done' || outcome.message === ERASE_UNFINISHED;
          expect(reopened).toEqual(happened ? states.after : states.before);
          app.device.mend();
          expect(reopened).toMatchObject(await visibleState(app));
        },
      );

      // Some changes remove nothing.
      expect(points > 0 || fault === 'silentRemove').toBe(true);
      pointsTried += points;
    });
  });

  test.each(['replace a document', 'delete all data'])(
    '%s survives a second kill during recovery',
    async name => {
      const states = await oldAndNewState(CHANGES[name], platform);
      const recover = app => app.library.list();

      await atEveryCall(
        seeded,
        platform,
        'killDuring',
        CHANGES[name],
        async killed => {
          const points = await atEveryCall(
            killed.device,
            platform,
            'killDuring',
            recover,
            async app => expectOldOrNew(await reopen(app.device), states),
          );
          pointsTried += points;
        },
      );
    },
  );
});
