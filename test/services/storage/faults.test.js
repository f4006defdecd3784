import {
  ERASE_UNFINISHED,
  POSITION_NOT_SAVED,
  READ_FAILED,
} from '../../../src/constants/messages/storage';
import { ExplainedError } from '../../../src/types/errors';
import {
  asJson,
  atEveryCall,
  expectSame,
  expectState,
  LONGEST_BURST,
  pointsTried,
  reopen,
} from '../../support/faultRuns';
import { fillDisk } from '../../support/memoryDisks';
import {
  copyOf,
  deviceWithFixture,
  filesOn,
  launch,
  filesHolding,
  smallLibrary,
  summaryOf,
  TIDES,
  visibleState,
} from '../../support/storedData';

let seeded;
let ids;

beforeAll(async () => {
  ({ device: seeded, ids } = await smallLibrary());
  // Nobody reads the stacks of the errors that are caught, and they take half the time.
  Error.stackTraceLimit = 0;
});

afterAll(() => {
  if (process.env.COUNT_FAULT_POINTS) {
    process.stderr.write(`${pointsTried} fault points tried\n`);
  }
});

const DELETIONS = {
  'delete a document': app => app.library.remove(ids.tides),
  'delete a run': app => app.runs.remove(ids.tides, 'b'),
  'delete a clip': app => app.board.remove(ids.clip),
  'delete all data': app => app.deleteAllData(),
};

const CHANGES = {
  'import a PDF': app => app.importOne({ name: 'new.pdf', pages: ['One', ''] }),
  'replace a document': app =>
    app.importOne({ name: 'Tides.txt', content: 'Tides rise daily.' }),
  'rename a document': app => app.library.rename(ids.tides, 'Sea'),
  'save a first run': app =>
    app.runs.save(summaryOf(ids.atlas, 'North', { id: 'c' })),
  'finish a run': app =>
    app.runs.save(summaryOf(ids.tides, TIDES, { id: 'b', lead: 'Done.' })),
  'save a clip': app => app.clip(ids.tides, 'Tides fall'),
  'edit a clip': app =>
    app.board.edit(ids.clip, { topic: 'Sea', note: 'Why?' }),
  'verify a clip': app => app.board.verify(ids.otherClip),
  'save a first position': app => app.library.savePosition(ids.atlas, 7),
  'save a later position': app => app.library.savePosition(ids.tides, 3),
  'change a setting': app => app.settings.update({ sampleHidden: true }),
  ...DELETIONS,
};

/** Only Android can leave a move half-done, and only iOS refuses to move onto a file. */
const FAULTS = [
  ['failedReads', 'ios'],
  ['lastingError', 'ios'],
  ['powerCutLosingBytes', 'ios'],
  ['powerCutLosingNames', 'ios'],
  ['error', 'android'],
  ['killDuring', 'android'],
  ['silentRemove', 'android'],
];

async function oldAndNewState(original, change) {
  const device = copyOf(original);
  const before = await reopen(device);
  await change(launch(device));
  const after = await reopen(device);
  expect(after.shown).not.toBe(before.shown);
  expect(JSON.parse(after.shown).problems).toEqual([]);
  return { before, after };
}

/** The caller was told the truth, and an app that is still running agrees with the disk. */
async function expectAllOrNothing(
  { before, after },
  kind,
  app,
  outcome,
  length,
) {
  const reopened = await reopen(app.device);
  // A place is one rename with no journal, which can take effect and still report an error.
  if (outcome === 'killed' || outcome.message === POSITION_NOT_SAVED) {
    expectState(reopened, before, after);
    return;
  }
  if (outcome !== 'done' && !(outcome instanceof ExplainedError)) {
    throw outcome;
  }
  const happened = outcome === 'done' || outcome.message === ERASE_UNFINISHED;
  expectState(reopened, happened ? after : before);
  if (length === 1 && !/kill|power/.test(kind)) {
    expectSame(asJson(await visibleState(app)), reopened.shown);
  }
}

describe.each(Object.entries(CHANGES))('%s', (_, change) => {
  test.each(FAULTS)(
    'is all or nothing at each %s on %s',
    async (kind, platform) => {
      const states = await oldAndNewState(seeded, change);
      await atEveryCall(
        () => copyOf(seeded, platform),
        kind,
        change,
        (...result) => expectAllOrNothing(states, kind, ...result),
      );
    },
  );
});

describe.each(Object.entries(DELETIONS))('%s on a full disk', (_, change) => {
  test.each(['killBefore', 'killDuring', 'powerCutLosingNames'])(
    'is all or nothing at each %s',
    async kind => {
      const states = await oldAndNewState(seeded, change);
      function fullDevice() {
        const device = copyOf(seeded);
        fillDisk(device, 'not even an empty file fits');
        return device;
      }
      await atEveryCall(fullDevice, kind, change, (...result) =>
        expectAllOrNothing(states, kind, ...result),
      );
    },
  );
});

const open = app => app.library.list();

test.each(['replace a document', 'delete a document', 'delete all data'])(
  '%s survives a second kill during recovery',
  async name => {
    const { before, after } = await oldAndNewState(seeded, CHANGES[name]);
    await atEveryCall(
      () => copyOf(seeded, 'android'),
      'killDuring',
      CHANGES[name],
      killed =>
        atEveryCall(
          () => copyOf(killed.device),
          'killDuring',
          open,
          async app => expectState(await reopen(app.device), before, after),
        ),
    );
  },
);

test.each([...FAULTS, ['killBefore', 'ios'], ['falseAbsences', 'ios']])(
  'the migration from format 1 loses nothing at each %s on %s',
  async (kind, platform) => {
    const old = deviceWithFixture('format-1');
    const migrated = await reopen(old);
    expect(JSON.parse(migrated.shown).documents).toHaveLength(2);

    await atEveryCall(
      () => copyOf(old, platform),
      kind,
      open,
      (...result) =>
        expectAllOrNothing(
          { before: migrated, after: migrated },
          kind,
          ...result,
        ),
    );
  },
);

test('a migration with room for only a file or two at a time survives a kill at each step', async () => {
  const old = deviceWithFixture('format-1-read-more');
  const migrated = await reopen(old);
  const versions = new Set();
  function crampedDevice() {
    const device = copyOf(old);
    fillDisk(device, 'no byte is free', 16_000);
    return device;
  }

  await atEveryCall(crampedDevice, 'killDuring', open, async ({ device }) => {
    versions.add(filesHolding(device, '"version":1').length);
    expectState(await reopen(device), migrated);
  });

  expect(versions.size).toBeGreaterThan(5);
});

test.each(Object.keys(LONGEST_BURST))(
  'Try again gets everything after a burst of %s at any call, and writes nothing',
  async kind => {
    const { shown } = await reopen(seeded);
    const contents = device =>
      filesOn(device).map(path => device.disk.get(path));
    const healthy = contents(seeded);

    const retrying = read => id =>
      read(id).catch(error =>
        error.message === READ_FAILED
          ? retrying(read)(id)
          : Promise.reject(error),
      );

    async function lookUntilItWorks(app) {
      for (const service of [app.library, app.runs, app.board, app.settings]) {
        Object.keys(service).forEach(
          name => (service[name] = retrying(service[name])),
        );
      }
      expectSame(asJson(await visibleState(app)), shown);
    }

    await atEveryCall(
      () => copyOf(seeded),
      kind,
      lookUntilItWorks,
      ({ device }, outcome) => {
        const now = contents(device);
        if (
          outcome !== 'done' ||
          healthy.length !== now.length ||
          now.some((bytes, at) => bytes !== healthy[at])
        ) {
          throw new Error(`A file was written, or the outcome was: ${outcome}`);
        }
      },
    );
    expect(JSON.parse(shown).clips).toHaveLength(2);
  },
);
