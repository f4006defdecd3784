import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createDataServices } from '../../src/services/createDataServices';
import { ExplainedError } from '../../src/types/errors';
import { createMemoryDevice } from './memoryDevice';

export const LIBRARY = '/data/library';

export const sha256 = text => createHash('sha256').update(text).digest('hex');

/** Starts the data services, with short forms of the calls that need options. */
export function launch(device = createMemoryDevice()) {
  const services = createDataServices(device);

  function importFiles(files, options) {
    device.queuePick(...files);
    return services.library.importPicked({
      signal: new AbortController().signal,
      onProgress: () => {},
      resolveConflict: async () => 'existing',
      ...options,
    });
  }

  return {
    ...services,
    device,
    importFiles,
    relaunch: () => launch(device),
    /** Resolves to the document's id. A file with a known title replaces that document. */
    async importOne(file, options) {
      const { documentIds, failures } = await importFiles([file], options);
      if (failures.length > 0) {
        throw new ExplainedError(failures[0].message);
      }
      return documentIds[0];
    },
    clip: async (documentId, quote, more) =>
      services.board.add({
        documentId,
        sourceHash: (await services.library.list()).find(
          ({ id }) => id === documentId,
        )?.textHash,
        quote,
        occurrenceIndex: 1,
        topic: '',
        note: '',
        ...more,
      }),
    search: (query, options) =>
      services.library.searchText(query, {
        signal: new AbortController().signal,
        ...options,
      }),
  };
}

/** A finished summary of `text` whose lead cites the text's opening. */
export function summaryOf(documentId, text, { lead = 'A lead.', ...more }) {
  const range = { start: 0, end: 5, page: null };
  const citation = {
    ...range,
    before: '',
    excerpt: text.slice(0, 5),
    words: text.slice(0, 5),
    after: '',
  };
  return {
    documentId,
    kind: 'summary',
    question: null,
    continuesRunId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    sourceHash: sha256(text),
    status: 'done',
    error: null,
    items: [
      {
        text: lead,
        citations: [citation],
        supported: true,
        wording: 'model',
        term: null,
        leftOut: false,
      },
    ],
    contextChunkIndexes: [0],
    contextRanges: [{ ...range, end: text.length }],
    chunkCount: 1,
    ending: 'complete',
    ...more,
  };
}

/** Everything that the screens could show. */
export async function visibleState({
  library,
  runs,
  board,
  settings,
  problems,
}) {
  const documents = [];
  for (const entry of await library.list()) {
    documents.push({
      entry,
      source: await library.read(entry.id),
      position: await library.readPosition(entry.id),
      runs: await runs.list(entry.id),
    });
  }
  return {
    documents,
    clips: await board.list(),
    settings: await settings.read(),
    problems: await problems(),
  };
}

/** Search makes its own files in the background, so they are left out. */
export const filesOn = ({ disk }) =>
  [...disk.keys()]
    .filter(path => disk.get(path) !== null && !path.endsWith('/search.bin'))
    .sort();

export const filesHolding = ({ disk }, words) =>
  [...disk.keys()].filter(path => disk.get(path)?.includes(words));

/** Ids and times repeat on each copy, so that a change always gives the same new state. */
export function copyOf(original, platform = original.platform) {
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

/** A device that holds a folder of test/fixtures. Those stand for users' phones: never edit one. */
export function deviceWithFixture(name) {
  const root = resolve(__dirname, '../fixtures', name);
  const device = createMemoryDevice();
  function copyIn(path) {
    const source = join(root, path);
    if (statSync(source).isDirectory()) {
      device.disk.set(path, null);
      readdirSync(source).forEach(child => copyIn(`${path}/${child}`));
    } else {
      device.disk.set(path, readFileSync(source));
    }
  }
  copyIn('/data');
  device.storedValues.set(
    'settings',
    readFileSync(join(root, 'settings.json'), 'utf8'),
  );
  return device;
}

export const TIDES = 'Tides rise twice a day. Tides fall twice a day.';

/** A text and a PDF, with runs, clips, a reading place and a setting. */
export async function smallLibrary() {
  let seconds = 0;
  const app = launch(
    createMemoryDevice({
      now: () => new Date(Date.UTC(2027, 0, 1, 0, 0, ++seconds)),
    }),
  );
  const tides = await app.importOne({ name: 'Tides.txt', content: TIDES });
  const atlas = await app.importOne({
    name: 'Atlas.pdf',
    pages: ['North winds rise', 'South'],
  });
  await app.runs.save(summaryOf(tides, TIDES, { id: 'a', lead: 'Older.' }));
  await app.runs.save(summaryOf(tides, TIDES, { id: 'b', lead: 'Newer.' }));
  const clip = (await app.clip(tides, 'Tides rise', { note: 'At the ford.' }))
    .id;
  const otherClip = (await app.clip(atlas, 'South')).id;
  await app.board.verify(clip);
  await app.library.savePosition(tides, 24);
  await app.settings.update({ appearance: 'dark' });
  await app.search('rise');
  return { device: app.device, ids: { tides, atlas, clip, otherClip } };
}
