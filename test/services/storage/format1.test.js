import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeFiles } from '../../../dev/node/nodeFiles';
import { createMemoryDevice } from '../../support/memoryDevice';
import { launch, visibleState } from '../../support/storedData';

// These files stand for what is on users' phones. Never edit or regenerate them.
const FIXTURE = join(__dirname, '../../fixtures/format-1');

let root;
let app;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'citelamp-'));
  cpSync(FIXTURE, root, { recursive: true });
  const device = createMemoryDevice({ files: createNodeFiles(root) });
  device.storedValues.set(
    'settings',
    readFileSync(join(root, 'settings.json'), 'utf8'),
  );
  app = launch(device);
});

afterEach(() => rmSync(root, { recursive: true }));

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
    { text: 'Frogs are back.', supported: false, doubt: 'noQuote' },
  ],
};

const SURVEY = {
  entry: {
    title: 'Pond survey',
    kind: 'pdf',
    importedAt: '2027-01-04T09:00:01.000Z',
    lead: 'The north pond held 42 newts.',
  },
  source: { pageStarts: [0, 122, 124] },
  position: 124,
  runs: [
    { kind: 'glossary', status: 'failed', error: 'Interrupted' },
    { continuesRunId: expect.any(String), status: 'failed' },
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
    settings: { appearance: 'dark', sampleHidden: true },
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
