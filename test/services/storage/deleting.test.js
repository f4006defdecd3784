import { fillDisk, FULL_DISKS } from '../../support/memoryDisks';
import {
  copyOf,
  filesHolding,
  launch,
  LIBRARY,
  summaryOf,
  visibleState,
} from '../../support/storedData';

const TEXT = 'The ledger shows a secret-text entry.';
const FILE = { name: 'secret-title.txt', content: TEXT };

let app;
let id;
let clip;

const nextTask = () => new Promise(setImmediate);

/** Every file that can be repaired has been, so each has a damaged copy with all its words. */
beforeEach(async () => {
  app = launch();
  await app.importOne({ name: 'Other.txt', content: 'Another text.' });
  id = await app.importOne(FILE);
  await app.runs.save(summaryOf(id, TEXT, { id: 'run', lead: 'secret-claim' }));
  await app.clip(id, 'ledger');
  clip = await app.clip(id, 'shows', {
    topic: 'secret-topic',
    note: 'secret-note',
  });
  await app.settings.update({ appearance: 'dark' });

  const { disk } = app.device;
  for (const name of [
    'index.json',
    'clips.json',
    'clips.spare.json',
    `documents/${id}/document.json`,
    `documents/${id}/text.txt`,
  ]) {
    const path = `${LIBRARY}/${name}`;
    disk.set(path, Buffer.concat([disk.get(path), Buffer.of(0xff)]));
    if (name !== 'clips.json') {
      app = app.relaunch();
      await app.importOne(FILE);
      await app.board.shareSheet([clip.id]);
    }
  }
  await nextTask();
  expect(
    [...disk.keys()].filter(path => path.includes('damaged')),
  ).toHaveLength(5);
});

async function expectGone(work, secrets) {
  const found = () =>
    secrets.filter(words => filesHolding(app.device, words).length > 0);
  expect(found()).toEqual(secrets);
  await work();
  expect(found()).toEqual([]);
}

const DELETIONS = [
  ['a clip', () => app.board.remove(clip.id), ['secret-topic', 'secret-note']],
  ['a run', () => app.runs.remove(id, 'run'), ['secret-claim']],
  ['a document', () => app.library.remove(id), ['secret-text', 'secret-claim']],
  ['all data', () => app.deleteAllData(), ['secret']],
];

describe.each(DELETIONS)('deleting %s', (_, remove, secrets) => {
  test('leaves its words in no file', () => expectGone(remove, secrets));

  test.each(['no byte is free', 'not even an empty file fits'])(
    'leaves its words in no file where %s',
    kind => {
      fillDisk(app.device, kind);
      return expectGone(remove, secrets);
    },
  );

  test.each(Object.keys(FULL_DISKS))(
    'lasts, and keeps the rest, with nothing else to clear where %s',
    async kind => {
      const { device } = app;
      [...device.disk.keys()]
        .filter(path => /damaged|cache/.test(path))
        .forEach(path => device.disk.delete(path));
      device.now = () => new Date('2040-01-01');
      app = launch(copyOf(device));
      await remove();
      const expected = await visibleState(app);
      app = launch(device);
      const makeRoom = fillDisk(device, kind);

      await (FULL_DISKS[kind].regains ? expectGone(remove, secrets) : remove());

      expect(await visibleState(app)).toEqual(expected);
      expect(await visibleState(app.relaunch())).toEqual(expected);
      makeRoom();
      expect(await visibleState(app.relaunch())).toEqual(expected);
      expect(secrets.flatMap(words => filesHolding(device, words))).toEqual([]);
    },
  );
});

test.each([
  [
    'a text',
    () => app.importOne({ ...FILE, content: 'The ledger is closed.' }),
    ['secret-text'],
  ],
  ['a title', () => app.library.rename(id, 'Ledger'), ['secret-title']],
  [
    'a note',
    () => app.board.edit(clip.id, { topic: '', note: '' }),
    ['secret-topic', 'secret-note'],
  ],
])('replacing %s leaves the old words in no file', (_, replace, secrets) =>
  expectGone(replace, secrets),
);

describe('Delete all data', () => {
  const allFiles = () => [...app.device.disk].filter(([, bytes]) => bytes);

  test('leaves no file, setting or waiting file, and the app as it was installed', async () => {
    app.device.handOver({ name: 'Waiting.txt', content: 'Not imported yet' });

    await app.deleteAllData();

    expect(allFiles()).toEqual([]);
    expect(app.device.storedValues.size).toBe(0);
    expect(await app.device.inbox.take()).toEqual([]);
    expect(await visibleState(app)).toEqual(await visibleState(launch()));
  });

  test('takes a sheet that is being shared with it', async () => {
    const { write } = app.device.files;
    app.device.files.write = (...args) => nextTask().then(() => write(...args));
    app.device.shareSheet.shareMarkdownFile = nextTask;

    await Promise.all([
      app.board.shareSheet([clip.id]),
      app.deleteAllData(),
      app.board.shareSheet([clip.id]),
    ]);

    expect(allFiles()).toEqual([]);
  });
});
