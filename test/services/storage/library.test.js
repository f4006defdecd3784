import { SAMPLE_TEXT } from '../../../assets/sample/sample';
import {
  filesOn,
  launch,
  LIBRARY,
  sha256,
  summaryOf,
  visibleState,
} from '../../support/storedData';

afterEach(() => jest.restoreAllMocks());

async function libraryOf(...contents) {
  const app = launch();
  const { documentIds } = await app.importFiles(
    contents.map((content, index) => ({ name: `${index}.txt`, content })),
  );
  return { app: app.relaunch(), ids: documentIds };
}

const notes = count => Array.from({ length: count }, (_, n) => `Note ${n}`);

/** Resolves to "call path" for each file call that the work makes. */
async function fileCalls({ device }, work) {
  const original = { ...device.files };
  const calls = [];
  for (const [name, call] of Object.entries(original)) {
    if (typeof call === 'function') {
      device.files[name] = (path, ...rest) => {
        calls.push(`${name} ${path}`);
        return call(path, ...rest);
      };
    }
  }
  await work();
  Object.assign(device.files, original);
  return calls;
}

describe('launch', () => {
  test('makes the same file calls for 3 documents and 60, and reads only the index', async () => {
    const small = (await libraryOf(...notes(3))).app;
    const large = (await libraryOf(...notes(60))).app;

    const calls = await fileCalls(large, large.library.list);

    expect(calls).toEqual(await fileCalls(small, small.library.list));
    expect(calls.filter(call => call.startsWith('read'))).toEqual([
      `read ${LIBRARY}/index.json`,
    ]);
  });

  test('marks the data folder, which keeps it out of backups', async () => {
    const { app } = await libraryOf('Note');

    expect(await fileCalls(app, app.settings.read)).toContain('makeDir /data');
  });

  test('clears temporary files, picker copies and exports', async () => {
    const { app } = await libraryOf('Note');
    const before = filesOn(app.device);
    for (const dir of ['/data/pending', '/picked', '/cache']) {
      await app.device.files.makeDir(dir);
      await app.device.files.write(`${dir}/leftover`, Buffer.from('private'));
    }

    await app.library.list();

    expect(filesOn(app.device)).toEqual(before);
  });
});

describe('reading', () => {
  test('gives the same object each time, and null for an unknown id', async () => {
    const { app, ids } = await libraryOf('Note');

    const [first, second] = await Promise.all(
      [ids[0], ids[0]].map(app.library.read),
    );
    await app.runs.save(summaryOf(ids[0], 'Note', { id: 'run' }));

    expect(second).toBe(first);
    expect(await app.library.read(ids[0])).toBe(first);
    expect(await app.library.read('unknown')).toBeNull();
  });

  test('keeps the position until the text is replaced', async () => {
    const { app, ids } = await libraryOf('A long enough note');
    expect(await app.library.readPosition(ids[0])).toBe(0);

    await app.library.savePosition(ids[0], 2);
    await app.library.savePosition(ids[0], 7);
    expect(await app.relaunch().library.readPosition(ids[0])).toBe(7);

    await app.importOne({ name: '0.txt', content: 'Short' });
    expect(await app.library.readPosition(ids[0])).toBe(0);
  });

  test('saves a position with one rename, and none if it is unchanged', async () => {
    const { app, ids } = await libraryOf('A long enough note');
    const save = async (id, offset) =>
      (await fileCalls(app, () => app.library.savePosition(id, offset))).map(
        call => call.split(' ')[0],
      );
    await save(ids[0], 2);

    expect(await save(ids[0], 7)).toEqual(['exists', 'list', 'move']);
    expect(await save(ids[0], 7)).toEqual(['exists', 'list']);
    expect(await save('deleted', 7)).toEqual([]);
  });
});

test('the sample is an ordinary Markdown document, added once', async () => {
  const app = launch();

  const [id, again] = await Promise.all([
    app.library.addSample(),
    app.library.addSample(),
  ]);

  expect(again).toBe(id);
  expect(await app.relaunch().library.read(id)).toMatchObject({
    kind: 'markdown',
    isSample: true,
    text: SAMPLE_TEXT,
    textHash: sha256(SAMPLE_TEXT),
    byteSize: Buffer.byteLength(SAMPLE_TEXT),
  });
});

describe('search', () => {
  test.each([
    ['inspection', 'inspec-\ntion'],
    ['office', 'ofﬁce'],
    ['ANNUAL REPORT', 'annual\nreport'],
    ['(a\\b*', '(a\\b*'],
  ])('for %j finds %j', async (query, printed) => {
    const { app, ids } = await libraryOf(
      'Nothing here',
      `See the ${printed} now`,
    );

    const hits = await app.search(query);

    expect(Object.keys(hits)).toEqual([ids[1]]);
    expect(hits[ids[1]]).toMatchObject({ start: 8, excerpt: printed });
  });

  test('reads no file the second time, and sees a replaced text', async () => {
    const { app, ids } = await libraryOf(...notes(5));
    await app.search('note');
    await app.importOne({ name: '2.txt', content: 'Revised' });

    expect(await fileCalls(app, () => app.search('other'))).toEqual([]);
    expect(Object.keys(await app.search('revised'))).toEqual([ids[2]]);
    expect(await app.search('note 2')).toEqual({});
  });

  test('keeps a bounded cache, from which it never pushes the open document', async () => {
    const { app, ids } = await libraryOf(
      ...['a', 'b'].map(letter => `${letter.repeat(9)} `.repeat(1.1e6)),
    );
    const open = await app.library.read(ids[1]);
    await app.search('bb');

    const calls = await fileCalls(app, () => app.search('bb'));

    expect(calls).toContain(`read ${LIBRARY}/documents/${ids[0]}/text.txt`);
    expect((await app.library.read(ids[1])) === open).toBe(true);
  });

  test('reports the hits so far while it is slow, and stops when aborted', async () => {
    const { app, ids } = await libraryOf(...notes(5));
    const controller = new AbortController();
    const onPartial = jest.fn(() => controller.abort());
    let clock = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (clock += 200));

    const search = app.search('note', { signal: controller.signal, onPartial });

    await expect(search).rejects.toBeDefined();
    expect(onPartial.mock.calls).toEqual([
      [{ [ids[4]]: expect.objectContaining({ excerpt: 'Note' }) }],
    ]);
  });
});

test('two quick changes of settings both survive', async () => {
  const app = launch();

  await Promise.all([
    app.settings.update({ appearance: 'dark' }),
    app.settings.update({ sampleHidden: true }),
  ]);

  expect(await app.relaunch().settings.read()).toEqual({
    appearance: 'dark',
    sampleHidden: true,
  });
});

describe('Delete all data', () => {
  let app;

  beforeEach(async () => {
    app = launch();
    const id = await app.importOne({ name: 'a.txt', content: 'Private' });
    await app.runs.save(summaryOf(id, 'Private', { id: 'run' }));
    await app.board.shareSheet([(await app.clip(id, 'Private')).id]);
    await app.settings.update({ appearance: 'dark', sampleHidden: true });
  });

  test('leaves no file or setting, and the app as it was installed', async () => {
    await app.deleteAllData();

    expect(filesOn(app.device)).toEqual([]);
    expect(app.device.storedValues.size).toBe(0);
    expect(await visibleState(app)).toEqual(await visibleState(launch()));
  });

  test('works on a disk with no room for another byte', async () => {
    const { write } = app.device.files;
    app.device.files.write = (path, bytes) =>
      bytes.length > 0
        ? Promise.reject(new Error('ENOSPC'))
        : write(path, bytes);

    await app.deleteAllData();

    expect(filesOn(app.device)).toEqual([]);
  });
});
