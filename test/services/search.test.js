import { launch, LIBRARY, sha256 } from '../support/storedData';

afterEach(() => jest.restoreAllMocks());

const fileOf = (id, name) => `${LIBRARY}/documents/${id}/${name}`;

/** Filters are made in the background. */
async function untilFiltered({ device }, ids) {
  const isThere = id => device.disk.get(fileOf(id, 'search.bin'))?.length > 100;
  do {
    await new Promise(resolve => setTimeout(resolve, 0));
  } while (!ids.every(isThere));
}

/** A library just after a launch. */
async function libraryOf(...contents) {
  const app = launch();
  const { documentIds: ids } = await app.importFiles(
    contents.map((content, index) => ({ name: `${index}.md`, content })),
  );
  await untilFiltered(app, ids);
  return { app: app.relaunch(), ids };
}

const ANIMALS = [
  'An otter slept.',
  'A **grey** heron fished.',
  'A seal dived.',
];

/** The ids of the documents with a hit, and of those whose text was read. */
async function searched(app, query) {
  const read = jest.spyOn(app.device.files, 'read');
  const hits = Object.keys(await app.search(query));
  const paths = new Set(read.mock.calls.map(([path]) => path));
  read.mockRestore();
  const opened = [...paths]
    .filter(path => path.endsWith('text.txt'))
    .map(path => path.split('/').at(-2));
  return { hits, opened };
}

function failReadsOf({ device: { files } }, name) {
  const { read } = files;
  return jest
    .spyOn(files, 'read')
    .mockImplementation((path, ...rest) =>
      path.endsWith(name)
        ? Promise.reject(new Error('EIO'))
        : read(path, ...rest),
    );
}

test('a hit has its stored range, and its words as they read', async () => {
  const { app, ids } = await libraryOf(...ANIMALS);

  expect(await app.search('GREY heron')).toEqual({
    [ids[1]]: {
      start: 4,
      end: 16,
      page: null,
      excerpt: 'grey** heron',
      before: 'A ',
      words: 'grey heron',
      after: ' fished.',
    },
  });
});

test('only a document that can have a hit is opened, and only once', async () => {
  const { app, ids } = await libraryOf(...ANIMALS);

  expect(await searched(app, 'heron')).toEqual({
    hits: [ids[1]],
    opened: [ids[1]],
  });
  expect(await searched(app, 'fish')).toEqual({ hits: [ids[1]], opened: [] });
});

test('a replaced text is searched at once, and the old one no more', async () => {
  const { app, ids } = await libraryOf(...ANIMALS);
  await app.search('otter');
  await app.importOne({ name: '0.md', content: 'A zebra ran.' });

  expect(Object.keys(await app.search('zebra'))).toEqual([ids[0]]);
  expect(await app.search('otter')).toEqual({});
});

/** A well-sealed filter of another version, which would rule out every word. */
function oldFilter() {
  const filter = Buffer.alloc(8);
  const seal = sha256(Buffer.concat([Buffer.from(sha256(ANIMALS[0])), filter]));
  return Uint8Array.from(Buffer.concat([Buffer.from(seal), filter]));
}

test.each([
  ['missing', (disk, path) => disk.delete(path)],
  ['torn', (disk, path) => disk.set(path, disk.get(path).slice(0, 80))],
  ['of another version', (disk, path) => disk.set(path, oldFilter())],
])('a filter that is %s loses no hit and is made again', async (_, spoil) => {
  const { app, ids } = await libraryOf(...ANIMALS);
  spoil(app.device.disk, fileOf(ids[0], 'search.bin'));

  expect((await searched(app, 'otter')).hits).toEqual([ids[0]]);
  await untilFiltered(app, ids);
  expect((await searched(app.relaunch(), 'zebra')).opened).toEqual([]);
});

test('a filter that cannot be read loses no hit', async () => {
  const { app, ids } = await libraryOf(...ANIMALS);
  failReadsOf(app, 'search.bin');

  expect(Object.keys(await app.search('otter'))).toEqual([ids[0]]);
});

test('a text that cannot be read fails the search, until it can', async () => {
  const { app, ids } = await libraryOf(...ANIMALS);
  const failing = failReadsOf(app, 'text.txt');

  await expect(app.search('otter')).rejects.toThrow(/read/);
  failing.mockRestore();
  expect(Object.keys(await app.search('otter'))).toEqual([ids[0]]);
});

test('the first hit is reported at once, and an aborted search rejects', async () => {
  const { app, ids } = await libraryOf(...ANIMALS);
  const controller = new AbortController();
  const onPartial = jest.fn(() => controller.abort());

  await expect(
    app.search('a', { signal: controller.signal, onPartial }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect(onPartial.mock.calls.map(([hits]) => Object.keys(hits))).toEqual([
    [ids[2]],
  ]);
});
