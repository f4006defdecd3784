import { fillDisk } from '../../support/memoryDisks';
import {
  copyOf,
  filesOn,
  launch,
  LIBRARY,
  sha256,
  smallLibrary,
  summaryOf,
  TIDES,
  visibleState,
} from '../../support/storedData';

const INDEX = `${LIBRARY}/index.json`;
const CLIPS = `${LIBRARY}/clips.json`;
const SPARE = `${LIBRARY}/clips.spare.json`;
const JOURNAL = '/data/pending/journal.json';

const DAMAGE = [
  ['cut off', '{"version":2,"docu'],
  ['empty', ''],
  ['not text', Buffer.of(0xff, 0xc3, 0x28)],
  ['of the wrong shape', '{"version":2,"documents":[null],"clips":[{"id":7}]}'],
];

let device;
let tides;
let atlas;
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
  ({
    device,
    ids: { tides, atlas, clip },
  } = await smallLibrary());
  healthy = await visibleState(launch(device));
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

  test('as a text costs only its document', async () => {
    overwrite(inTides('text.txt'), damage);
    const app = launch(device);

    await expect(app.library.read(tides)).rejects.toThrow('“Tides” is damaged');
    expect(await app.library.list()).toHaveLength(2);
    expect(Object.keys(await app.search('rise'))).toEqual([atlas]);
    expect(await app.runs.list(tides)).toHaveLength(2);
    expect(await app.problems()).toEqual([expect.stringContaining('“Tides”')]);
    expect(device.disk.get(inTides('text.txt'))).toEqual(Buffer.from(damage));

    await app.library.remove(tides);
    expect(await app.problems()).toEqual([]);
  });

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

  test('as the details of a PDF is kept, and costs its page numbers until it is imported again', async () => {
    const details = `${LIBRARY}/documents/${atlas}/document.json`;
    overwrite(details, damage);
    const app = launch(device);

    expect(await app.library.read(atlas)).toEqual({
      ...healthy.documents[0].source,
      pageStarts: [],
    });
    expect(await app.problems()).toEqual([
      expect.stringContaining('page numbers'),
    ]);

    await app.importOne({
      name: 'Any name.pdf',
      pages: ['North winds rise', 'South'],
    });
    expect((await visibleState(app)).documents).toEqual(healthy.documents);
    expect(await app.problems()).toEqual([]);
    expect(keptCopiesOf(details)).toEqual([Buffer.from(damage)]);
  });

  test('as both the index and the details leaves the text listed, readable and deletable', async () => {
    overwrite(INDEX, damage);
    overwrite(inTides('document.json'), damage);
    await launch(device).library.list();
    const app = launch(device);

    expect(await app.library.read(tides)).toMatchObject({
      title: expect.stringMatching(/^Recovered: Tides rise/),
      text: TIDES,
    });
    expect(await app.board.verify(clip)).toMatchObject({ status: 'verified' });

    await app.library.remove(tides);
    expect(filesOn(device).filter(path => path.includes(tides))).toEqual([]);
  });

  test('as the clips is kept, and the spare copy has every clip', async () => {
    overwrite(CLIPS, damage);

    expect(await visibleState(launch(device))).toEqual({
      ...healthy,
      problems: [expect.stringContaining('spare copy')],
    });
    expect(keptCopiesOf(CLIPS)).toEqual([Buffer.from(damage)]);
    expect(await visibleState(launch(device))).toEqual(healthy);
  });

  test('as both copies of the clips is no empty board until the user starts one', async () => {
    overwrite(CLIPS, damage);
    overwrite(SPARE, damage);
    const app = launch(device);

    await expect(app.board.list()).rejects.toThrow('Evidence Board is damaged');
    await expect(app.clip(atlas, 'North')).rejects.toThrow('is damaged');
    await app.library.remove(tides);
    expect(await app.library.list()).toHaveLength(1);

    await app.board.startAfresh();
    await app.clip(atlas, 'North');
    expect(await app.relaunch().board.list()).toHaveLength(1);
    expect(await app.problems()).toEqual([]);
    expect([CLIPS, SPARE].flatMap(keptCopiesOf)).toEqual([
      Buffer.from(damage),
      Buffer.from(damage),
    ]);
  });

  test('as the journal does not keep the library shut', async () => {
    await device.files.makeDir('/data/pending');
    overwrite(JOURNAL, damage);

    expect(await visibleState(launch(device))).toEqual(healthy);
    expect(device.disk.has(JOURNAL)).toBe(false);
  });

  test('as the journal of a half-finished change lets it finish', async () => {
    const { move } = device.files;
    device.files.move = (from, to) =>
      to === inTides('document.json')
        ? Promise.reject(new Error('EIO'))
        : move(from, to);
    await launch(device).importOne({ name: 'Tides.txt', content: 'Revised.' });
    device = copyOf(device);
    expect(device.disk.has(JOURNAL)).toBe(true);
    overwrite(JOURNAL, damage);

    expect(await visibleState(launch(device))).toMatchObject({
      documents: [{ source: { title: 'Tides', text: 'Revised.' } }, {}],
      clips: [{}, { status: 'changed' }],
      problems: [],
    });
  });
});

test.each([
  ['cut in half', bytes => bytes.subarray(0, bytes.length / 2)],
  ['emptied', () => Buffer.alloc(0)],
  ['overwritten', () => Buffer.of(0xff, 0xc3, 0x28)],
  ['lost', () => undefined],
])(
  'with any two files %s, everything that another file holds is there',
  async (_, damaged) => {
    const files = filesOn(device).filter(path => !path.includes('/position/'));
    const pairs = files.flatMap((first, at) =>
      files.slice(at + 1).map(second => [first, second]),
    );
    expect(pairs).toHaveLength(36);

    for (const pair of pairs) {
      const copy = copyOf(device);
      const remains = pair.map(path => damaged(copy.disk.get(path)));
      pair.forEach((path, at) =>
        remains[at] ? copy.disk.set(path, remains[at]) : copy.disk.delete(path),
      );
      const isHit = (...names) =>
        names.every(name => pair.some(path => path.endsWith(name)));

      // The second launch finds what the first has repaired.
      for (const app of [launch(copy), launch(copy)]) {
        const listed = (await app.library.list()).map(({ id }) => id);
        for (const { source, position, runs } of healthy.documents) {
          const { id, text, textHash } = source;
          expect(listed).toContain(id);
          expect(await app.library.readPosition(id)).toBe(position);
          expect(await app.runs.list(id)).toEqual(
            runs.filter(run => !isHit(`/${run.id}.json`)),
          );
          if (!isHit(`${id}/text.txt`)) {
            expect(await app.library.read(id)).toMatchObject(
              isHit(`${id}/document.json`) ? { text, textHash } : source,
            );
          }
        }
        if (!isHit(CLIPS, SPARE)) {
          expect(await app.board.list()).toEqual(healthy.clips);
        }
      }
      remains
        .filter(Boolean)
        .forEach(bytes =>
          expect([...copy.disk.values()]).toContainEqual(bytes),
        );
    }
  },
);

test('with both copies of the clips damaged, those that are whole in either are saved', async () => {
  await launch(device).board.edit(clip, {
    topic: '',
    note: 'Odd {"id":"x"}] \\ text {',
  });
  const clips = await launch(device).board.list();
  const bytes = device.disk.get(CLIPS);
  overwrite(CLIPS, bytes.subarray(0, -20));
  overwrite(SPARE, Buffer.from(bytes).fill(0xff, 0, 40));
  const app = launch(device);

  expect(await app.board.list()).toEqual(
    clips.map(each => ({ ...each, status: 'unchecked' })),
  );
  expect(await app.problems()).toEqual([
    expect.stringContaining('still whole'),
  ]);
});

test('a title that is whole in a damaged index is kept', async () => {
  overwrite(INDEX, device.disk.get(INDEX).subarray(0, -1));
  overwrite(inTides('document.json'), '');

  expect((await visibleState(launch(device))).documents).toEqual(
    healthy.documents,
  );
});

test('a lost index is rebuilt', async () => {
  device.disk.delete(INDEX);

  expect((await visibleState(launch(device))).documents).toEqual(
    healthy.documents,
  );
});

test('a damaged index on a full disk still opens the library', async () => {
  overwrite(INDEX, '{');
  fillDisk(device);

  expect(await launch(device).library.list()).toHaveLength(2);
  expect(device.disk.get(INDEX).toString()).toBe('{');
});

test('a file that cannot be removed does not keep the library shut', async () => {
  const remove = jest.spyOn(device.files, 'remove').mockResolvedValue();
  await launch(device).library.remove(tides);
  const app = launch(device);

  expect(await app.library.read(atlas)).toMatchObject({ title: 'Atlas' });
  expect(await app.board.list()).toMatchObject([{}, { status: 'unavailable' }]);
  await expect(app.clip(atlas, 'North')).rejects.toThrow('could not be saved');

  remove.mockRestore();
  await app.clip(atlas, 'North');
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

  expect(await app.board.verify(clip)).toMatchObject({
    status: 'changed',
    currentHash: sha256('Tides rise. Tides rise.'),
    places: 2,
  });
  await expect(app.library.read(tides)).rejects.toThrow('is damaged');
});

test('a clip whose text file is lost is unavailable', async () => {
  device.disk.delete(inTides('text.txt'));
  const app = launch(device);

  expect(await app.board.verify(clip)).toEqual({ status: 'unavailable' });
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
  expect(await app.board.verify(clip)).toMatchObject({ status: 'verified' });
  expect(keptCopiesOf(inTides('text.txt'))).toEqual([Buffer.from('Tides r')]);
  expect(await app.problems()).toEqual([]);
});

test('damaged settings give the defaults, and are kept at the next change', async () => {
  device.storedValues.set('settings', '{"appear');
  const app = launch(device);

  expect(await app.settings.read()).toMatchObject({ appearance: 'system' });
  expect(await app.problems()).toEqual([expect.stringContaining('settings')]);

  await app.settings.update({ appearance: 'dark' });
  expect(await app.settings.read()).toMatchObject({ appearance: 'dark' });
  expect(device.storedValues.get('settings.damaged')).toBe('{"appear');
});
