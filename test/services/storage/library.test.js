import { SAMPLE_TEXT } from '../../../assets/sample/sample';
import {
  filesOn,
  launch,
  LIBRARY,
  sha256,
  smallLibrary,
  summaryOf,
  visibleState,
} from '../../support/storedData';

afterEach(() => jest.restoreAllMocks());

async function libraryOf(...contents) {
  const app = launch();
  const { documentIds } = await app.importFiles(
    contents.map((content, index) => ({ name: `${index}.txt`, content })),
  );
  await app.search('note');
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

    expect(await save(ids[0], 7)).toEqual(['list', 'move', 'flush']);
    expect(await save(ids[0], 7)).toEqual(['list', 'flush']);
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

describe('titles', () => {
  const keepBoth = { resolveConflict: async () => 'both' };
  const titles = async app =>
    (await app.relaunch().library.list()).map(({ title }) => title);

  test('Import copy and Keep both number the later document', async () => {
    const app = launch();
    for (const content of ['First', 'First', 'Second']) {
      await app.importOne({ name: 'Notes.txt', content }, keepBoth);
    }

    expect(await titles(app)).toEqual(['Notes (3)', 'Notes (2)', 'Notes']);
  });

  test('notes.md never replaces notes.pdf, and its next version still finds it', async () => {
    const app = launch();
    const resolveConflict = jest.fn(async () => 'existing');
    await app.importOne({ name: 'notes.pdf', pages: ['Printed'] });

    const id = await app.importOne(
      { name: 'notes.md', content: 'Typed' },
      { resolveConflict },
    );
    expect(resolveConflict).not.toHaveBeenCalled();

    await app.importOne(
      { name: 'notes.md', content: 'Typed again' },
      { resolveConflict },
    );
    expect(resolveConflict.mock.calls).toMatchObject([
      [{ kind: 'sameTitle', byteSize: 11, existing: { id, byteSize: 5 } }],
    ]);
    expect(await titles(app)).toEqual(['notes (2)', 'notes']);
  });

  test('a number that the user gave is no sign of a copy', async () => {
    const app = launch();
    await app.importOne({ name: 'Budget (2).txt', content: 'Part two' });
    await app.importOne({ name: 'Budget.txt', content: 'Part one' });

    expect(await titles(app)).toEqual(['Budget', 'Budget (2)']);
  });

  test('a new title reaches the text, its clips and a rebuilt index, and changes nothing else', async () => {
    const { device, ids } = await smallLibrary();
    const app = launch(device);
    const before = JSON.stringify(await visibleState(app));

    await app.library.rename(ids.tides, '  Sea / "levels"\n2027 ');

    const title = JSON.stringify('Sea / "levels" 2027');
    const expected = JSON.parse(before.replace(/(?<=itle":)"Tides"/g, title));
    expect(await visibleState(app)).toEqual(expected);
    device.disk.delete(`${LIBRARY}/index.json`);
    expect(await visibleState(app.relaunch())).toEqual(expected);
  });

  test('a new title is numbered if it is taken, and refused if blank or too long', async () => {
    const { app, ids } = await libraryOf('One', 'Two');

    await expect(app.library.rename(ids[1], ' ')).rejects.toThrow(
      'Enter a title',
    );
    await expect(app.library.rename(ids[1], 't'.repeat(256))).rejects.toThrow(
      'Shorten',
    );
    await app.library.rename(ids[1], '0');

    expect(await titles(app)).toEqual(['0 (2)', '0']);
  });
});

test('the index has the page count of a PDF, and none for a text', async () => {
  const { device } = await smallLibrary();

  expect(await launch(device).library.list()).toMatchObject([
    { pageCount: 2 },
    { pageCount: null },
  ]);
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
    showAllEvidence: false,
  });
});
