import {
  filesOn,
  launch,
  LIBRARY,
  sha256,
  summaryOf,
  visibleState,
} from '../../support/storedData';

const TIDES = 'Tides rise twice a day.';
const WINDS = 'Winds rise in the evening.';
const INDEX = `${LIBRARY}/index.json`;
const CLIPS = `${LIBRARY}/clips.json`;
const NEWER = '{"version":2,"shape":"unknown"}';

const DAMAGE = [
  ['cut off', '{"version":1,"docu'],
  ['empty', ''],
  ['not text', Buffer.of(0xff, 0xc3, 0x28)],
  ['of the wrong shape', '{"version":1,"documents":[null],"clips":[{"id":7}]}'],
];

let device;
let tides;
let winds;
let clip;
let healthy;

const overwrite = (path, content) =>
  device.disk.set(path, Buffer.from(content));
const inTides = name => `${LIBRARY}/documents/${tides}/${name}`;
const keptCopiesOf = path =>
  filesOn(device)
    .filter(each => each.startsWith(`${path}.damaged`))
    .map(each => device.disk.get(each));

beforeEach(async () => {
  const app = launch();
  device = app.device;
  tides = await app.importOne({ name: 'Tides.txt', content: TIDES });
  winds = await app.importOne({ name: 'Winds.txt', content: WINDS });
  await app.runs.save(summaryOf(tides, TIDES, { id: 'a', lead: 'Older.' }));
  await app.runs.save(summaryOf(tides, TIDES, { id: 'b', lead: 'Newer.' }));
  clip = await app.clip(tides, 'Tides rise');
  await app.board.verify(clip.id);
  healthy = await visibleState(app);
});

describe.each(DAMAGE)('a file that is %s', (_, damage) => {
  test('as the index is kept, and the library is rebuilt whole', async () => {
    overwrite(INDEX, damage);

    expect(await visibleState(launch(device))).toEqual({
      ...healthy,
      problems: [expect.stringContaining('rebuilt')],
    });
    expect(keptCopiesOf(INDEX)).toEqual([Buffer.from(damage)]);
    expect(await visibleState(launch(device))).toEqual(healthy);
  });

  test.each(['text.txt', 'document.json'])(
    'as %s costs only its document',
    async name => {
      overwrite(inTides(name), damage);
      const app = launch(device);

      await expect(app.library.read(tides)).rejects.toThrow(
        '“Tides” is damaged',
      );
      expect(await app.library.list()).toHaveLength(2);
      expect(Object.keys(await app.search('rise'))).toEqual([winds]);
      expect(await app.runs.list(tides)).toHaveLength(2);
      expect(await app.problems()).toEqual([
        expect.stringContaining('“Tides”'),
      ]);
      expect(device.disk.get(inTides(name))).toEqual(Buffer.from(damage));

      await app.library.remove(tides);
      expect(await app.problems()).toEqual([]);
    },
  );

  test('as a run costs only that run', async () => {
    overwrite(inTides('runs/a.json'), damage);
    const app = launch(device);

    await app.runs.save(summaryOf(tides, TIDES, { id: 'c' }));

    expect((await app.runs.list(tides)).map(run => run.id)).toEqual(['c', 'b']);
    expect(await app.problems()).toEqual([
      expect.stringContaining('A saved result for “Tides”'),
    ]);
    expect(device.disk.get(inTides('runs/a.json'))).toEqual(
      Buffer.from(damage),
    );
  });

  test('as the clips is kept, and the spare copy is shown unchecked', async () => {
    overwrite(CLIPS, damage);
    const app = launch(device);

    await app.clip(winds, 'Winds');

    expect(await app.problems()).toEqual([
      expect.stringContaining('spare copy'),
    ]);
    expect(keptCopiesOf(CLIPS)).toEqual([Buffer.from(damage)]);
    expect(await launch(device).board.list()).toMatchObject([
      { quote: 'Winds' },
      { quote: 'Tides rise', status: 'unchecked' },
    ]);
  });

  test('as both copies of the clips is never taken for an empty board', async () => {
    overwrite(CLIPS, damage);
    overwrite(`${LIBRARY}/clips.spare.json`, damage);
    const app = launch(device);

    await expect(app.board.list()).rejects.toThrow('Evidence Board is damaged');
    await expect(app.clip(winds, 'Winds')).rejects.toThrow('is damaged');
    await app.library.remove(tides);

    expect(await app.library.list()).toHaveLength(1);
    expect(device.disk.get(CLIPS)).toEqual(Buffer.from(damage));
  });
});

test('a lost index is rebuilt', async () => {
  device.disk.delete(INDEX);

  expect((await visibleState(launch(device))).documents).toEqual(
    healthy.documents,
  );
});

test('a damaged index on a full disk still opens the library', async () => {
  overwrite(INDEX, '{');
  jest.spyOn(device.files, 'write').mockRejectedValue(new Error('ENOSPC'));

  expect(await launch(device).library.list()).toHaveLength(2);
  expect(device.disk.get(INDEX).toString()).toBe('{');
});

test('a file that cannot be removed does not keep the library shut', async () => {
  const remove = jest.spyOn(device.files, 'remove').mockResolvedValue();
  await launch(device).library.remove(tides);
  const app = launch(device);

  expect(await app.library.read(winds)).toMatchObject({ text: WINDS });
  expect(await app.board.list()).toMatchObject([{ status: 'unavailable' }]);
  await expect(app.clip(winds, 'Winds')).rejects.toThrow('could not be saved');

  remove.mockRestore();
  await app.clip(winds, 'Winds');
  expect(device.disk.has(inTides('text.txt'))).toBe(false);
});

test('the very first clip has a spare copy too', async () => {
  const app = launch();
  await app.clip(
    await app.importOne({ name: 'a.txt', content: TIDES }),
    'Tides',
  );
  app.device.disk.delete(CLIPS);

  expect(await app.relaunch().board.list()).toMatchObject([{ quote: 'Tides' }]);
});

test('Verify hashes the file afresh, even while the text is in memory', async () => {
  const app = launch(device);
  await app.library.read(tides);
  overwrite(inTides('text.txt'), 'Tides rise. Tides rise.');

  expect(await app.board.verify(clip.id)).toEqual({
    status: 'changed',
    currentHash: sha256('Tides rise. Tides rise.'),
    places: 2,
  });
  await expect(app.library.read(tides)).rejects.toThrow('is damaged');
});

test('a clip whose text file is lost is unavailable', async () => {
  device.disk.delete(inTides('text.txt'));
  const app = launch(device);

  expect(await app.board.verify(clip.id)).toEqual({ status: 'unavailable' });
  expect(await app.problems()).toEqual([expect.stringContaining('“Tides”')]);
});

test('importing the same file again repairs a damaged document', async () => {
  overwrite(inTides('text.txt'), 'Tides r');
  const app = launch(device);

  expect(await app.importOne({ name: 'Tides.txt', content: TIDES })).toBe(
    tides,
  );

  expect(await launch(device).library.read(tides)).toMatchObject({
    text: TIDES,
  });
  expect(await app.board.verify(clip.id)).toMatchObject({ status: 'verified' });
  expect(keptCopiesOf(inTides('text.txt'))).toEqual([Buffer.from('Tides r')]);
  expect(await app.problems()).toEqual([]);
});

test('damaged settings give the defaults, and are kept at the next change', async () => {
  device.storedValues.set('settings', '{"appear');
  const app = launch(device);

  expect(await app.settings.read()).toEqual(healthy.settings);
  expect(await app.problems()).toEqual([expect.stringContaining('settings')]);

  await app.settings.update({ appearance: 'dark' });
  expect(await app.settings.read()).toMatchObject({ appearance: 'dark' });
  expect(device.storedValues.get('settings.damaged')).toBe('{"appear');
});

describe('data from a newer version', () => {
  const refused = promise => expect(promise).rejects.toThrow('newer version');

  test('as the index leaves every file untouched', async () => {
    overwrite(INDEX, NEWER);
    const before = new Map(device.disk);
    const app = launch(device);

    await refused(app.library.list());
    await refused(app.library.addSample());
    await refused(app.library.remove(tides));
    await refused(app.importOne({ name: 'new.txt', content: 'New' }));
    await refused(app.runs.remove(tides, 'a'));
    await refused(app.board.verify(clip.id));

    expect(await app.problems()).toEqual([expect.stringContaining('newer')]);
    expect(device.disk).toEqual(before);
  });

  test('as the clips closes only the board', async () => {
    overwrite(CLIPS, NEWER);
    const app = launch(device);

    await refused(app.board.list());
    await refused(app.clip(winds, 'Winds'));
    await app.library.remove(tides);

    expect(device.disk.get(CLIPS).toString()).toBe(NEWER);
  });

  test('as an unfinished change is not carried out or cleared', async () => {
    await device.files.makeDir('/data/pending');
    overwrite('/data/pending/journal.json', NEWER);
    const before = new Map(device.disk);

    await refused(launch(device).library.list());

    expect(device.disk).toEqual(before);
  });

  test('as the settings is not overwritten', async () => {
    device.storedValues.set('settings', NEWER);

    await refused(launch(device).settings.update({ appearance: 'dark' }));

    expect(device.storedValues.get('settings')).toBe(NEWER);
  });

  test('goes with Delete all data', async () => {
    overwrite(INDEX, NEWER);
    const app = launch(device);
    await refused(app.library.list());

    await app.deleteAllData();

    expect(await visibleState(app)).toMatchObject({
      documents: [],
      problems: [],
    });
  });
});
