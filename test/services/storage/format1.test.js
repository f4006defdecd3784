import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeFiles } from '../../../dev/node/nodeFiles';
import { createMemoryDevice } from '../../support/memoryDevice';
import { fillDisk, FULL_DISKS } from '../../support/memoryDisks';
import {
  deviceWithFixture,
  filesHolding,
  filesOn,
  launch,
  LIBRARY,
  visibleState,
} from '../../support/storedData';

const INDEX = `${LIBRARY}/index.json`;
const CLIPS = `${LIBRARY}/clips.json`;

const readJson = ({ disk }, path) => JSON.parse(disk.get(path));
const writeJson = ({ disk }, path, value) =>
  disk.set(path, Buffer.from(JSON.stringify(value)));

let app;

beforeEach(() => {
  app = launch(deviceWithFixture('format-1'));
});

const NOTES = {
  entry: { title: 'Café notes', kind: 'markdown', byteSize: 91, lead: null },
  source: { text: expect.stringContaining('抹茶ラテ 🍵'), pageStarts: [] },
  position: 0,
  runs: [],
};

const SUMMARY = {
  kind: 'summary',
  status: 'done',
  contextRanges: [{ start: 0, end: 194, page: 1 }],
  items: [
    { citations: [{ start: 23, end: 57, page: 1, before: 'Volunteers ' }] },
    { citations: [{ start: 135, end: 181, page: 3, after: ' in autumn.' }] },
    { text: 'Frogs are back.', supported: false },
  ],
};

const SURVEY = {
  entry: {
    title: 'Pond survey',
    kind: 'pdf',
    pageCount: 3,
    importedAt: '2027-01-04T09:00:01.000Z',
    lead: 'The north pond held 42 newts.',
  },
  source: { pageStarts: [0, 122, 124], printMarks: null },
  position: 124,
  runs: [
    { kind: 'glossary', status: 'failed', error: 'Interrupted' },
    { continuesRunId: expect.any(String), status: 'failed', items: [] },
    { kind: 'answer', question: 'What happened to the south pond?' },
    SUMMARY,
  ],
};

test('a library written in format 1 opens whole', async () => {
  expect(await visibleState(app)).toMatchObject({
    documents: [NOTES, SURVEY],
    clips: [
      {
        occurrenceIndex: 2,
        note: 'Two lines\nof "notes"',
        status: 'unchecked',
      },
      { documentTitle: 'Old list', status: 'unavailable' },
      { quote: 'open at eight', status: 'changed' },
      { topic: 'Habitat', page: 3, status: 'verified' },
    ],
    settings: {
      appearance: 'dark',
      sampleHidden: true,
      showAllEvidence: false,
    },
    problems: [],
  });
});

test('its clips still verify against its texts', async () => {
  const clips = await app.board.list();

  expect(
    await Promise.all(clips.map(clip => app.board.verify(clip.id))),
  ).toMatchObject([
    { status: 'verified' },
    { status: 'unavailable' },
    { status: 'changed', places: 0 },
    { status: 'verified' },
  ]);
});

test('a change that format 1 had committed and not finished is finished first', async () => {
  const { device } = app;
  const { clips } = readJson(device, CLIPS);
  await device.files.makeDir('/data/pending');
  writeJson(device, '/data/pending/0.tmp', {
    version: 1,
    clips: [{ ...clips[0], note: 'Last words' }],
  });
  writeJson(device, '/data/pending/journal.json', {
    version: 1,
    moves: [
      {
        from: 'pending/0.tmp',
        to: 'library/clips.json',
        oldTo: 'library/clips.spare.json',
      },
    ],
    removals: [],
  });

  expect(await app.board.list()).toMatchObject([{ note: 'Last words' }]);
});

test('documents that format 1 had dropped from its index come back', async () => {
  const whole = await visibleState(launch(deviceWithFixture('format-1')));
  writeJson(app.device, INDEX, { version: 1, documents: [] });

  expect(await visibleState(app)).toEqual(whole);
});

test('any one damaged file is kept, and costs the migration no other', async () => {
  const whole = await visibleState(app);
  for (const path of filesOn(app.device).filter(
    each => !each.includes('/position/') && !each.includes('spare'),
  )) {
    const { device, library, runs, board, problems } = launch(
      deviceWithFixture('format-1'),
    );
    device.disk.set(path, Buffer.from('{"cut'));

    expect((await library.list()).map(({ title }) => title)).toEqual([
      'Café notes',
      'Pond survey',
    ]);
    for (const { source, runs: all } of whole.documents) {
      const text = await library.read(source.id).then(
        read => read.text,
        () => null,
      );
      expect(text).toBe(
        path.endsWith(`${source.id}/text.txt`) ? null : source.text,
      );
      expect(await runs.list(source.id)).toEqual(
        all.filter(run => !path.includes(run.id)),
      );
    }
    // The spare of format 1 was one save behind.
    expect(await board.list()).toHaveLength(path === CLIPS ? 3 : 4);
    expect(await problems()).toHaveLength(1);
    expect(filesHolding(device, '{"cut')).toHaveLength(1);
    expect(filesHolding(device, '"version":1')).toEqual([]);
  }
});

test.each(Object.keys(FULL_DISKS))(
  'it opens and deletes on a disk where %s, and is written once there is room',
  async kind => {
    const whole = await visibleState(app);
    const device = deviceWithFixture('format-1');
    const makeRoom = fillDisk(device, kind);
    const full = launch(device);

    expect(await visibleState(full)).toEqual(whole);
    expect(filesHolding(device, '"version":2')).toEqual([]);

    await full.library.remove(whole.documents[0].entry.id);
    expect(filesHolding(device, 'sells best')).toEqual([]);
    expect((await visibleState(launch(device))).documents).toEqual(
      whole.documents.slice(1),
    );

    makeRoom();
    expect((await visibleState(launch(device))).documents).toEqual(
      whole.documents.slice(1),
    );
    expect(filesHolding(device, '"version":1')).toEqual([]);
  },
);

test('a board that was full to the byte stays within its limit', async () => {
  const [clip] = readJson(app.device, CLIPS).clips;
  const clips = Array.from({ length: 200 }, (_, n) => ({
    ...clip,
    id: `clip-${n}`,
    quote: 'so\non '.repeat(680),
  }));
  writeJson(app.device, CLIPS, { version: 1, clips });

  expect(await app.board.list()).toMatchObject(clips);
  expect(app.device.disk.get(CLIPS).length).toBeLessThanOrEqual(1_048_576);
});

test('a library of 1,000 documents goes on from where a kill stopped it', async () => {
  const root = mkdtempSync(join(tmpdir(), 'citelamp-'));
  const [, survey] = readJson(app.device, INDEX).documents;
  const files = filesOn(app.device).filter(
    path => path.includes(survey.id) && /(document|4).json$/.test(path),
  );
  const documents = Array.from({ length: 1000 }, (_, n) => ({
    ...survey,
    id: `copy-${n}`,
  }));
  for (const { id } of documents) {
    mkdirSync(`${root}${LIBRARY}/documents/${id}/runs`, { recursive: true });
    for (const path of files) {
      writeFileSync(
        root + path.replace(survey.id, id),
        String(app.device.disk.get(path)).replace(survey.id, id),
      );
    }
  }
  writeFileSync(root + INDEX, JSON.stringify({ version: 1, documents }));

  const onDisk = { ...createNodeFiles(root), flush: async () => {} };
  let writes = 0;
  const launchCounting = onKill =>
    launch(
      createMemoryDevice({
        files: {
          ...onDisk,
          write: (...args) =>
            ++writes === 1050 ? new Promise(onKill) : onDisk.write(...args),
        },
      }),
    );
  await new Promise(onKill => launchCounting(onKill).library.list());
  const again = launchCounting();
  const entries = await again.library.list();
  const runs = await again.runs.list('copy-999');
  rmSync(root, { recursive: true });

  expect(new Set(entries.map(({ title }) => title)).size).toBe(1000);
  expect(entries.every(({ pageCount }) => pageCount === 3)).toBe(true);
  expect(runs).toMatchObject([SUMMARY]);
  expect(writes).toBeLessThan(2150);
});
