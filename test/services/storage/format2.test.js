import {
  deviceWithFixture,
  launch,
  visibleState,
} from '../../support/storedData';

let app;

beforeEach(() => {
  app = launch(deviceWithFixture('format-2'));
});

const PIER = {
  entry: {
    title: 'Pier inspection',
    pageCount: 2,
    lead: expect.stringMatching(/^Divers examined/),
  },
  source: {
    pageStarts: [0, 176],
    printMarks: [
      { role: 'heading', start: 0, end: 8, level: 1 },
      { role: 'aside' },
      { role: 'heading' },
      { role: 'aside' },
    ],
  },
  position: 176,
  runs: [
    { kind: 'keyPoints', ending: 'stopped' },
    { kind: 'glossary', items: [{ term: 'fender' }] },
    {
      kind: 'summary',
      items: [
        { wording: 'model', leftOut: true },
        {
          wording: 'document',
          citations: [
            {
              start: 17,
              end: 72,
              words: expect.stringMatching(/yearly inspection$/),
            },
          ],
        },
        { citations: [{ page: 2 }] },
        { supported: false },
      ],
    },
  ],
};

test('a library written in format 2 opens whole', async () => {
  expect(await visibleState(app)).toMatchObject({
    documents: [
      { source: { title: 'Café notes (2)', unnumberedTitle: 'Café notes' } },
      { source: { title: 'Café notes', printMarks: null } },
      PIER,
    ],
    clips: [
      { documentTitle: 'Old list' },
      { quote: '**抹茶ラテ** 🍵', words: '抹茶ラテ 🍵', status: 'unchecked' },
      { quote: 'open at eight' },
      { documentTitle: 'Pier inspection', note: 'Two lines\nof "notes"' },
    ],
    settings: { appearance: 'dark', sampleHidden: true, showAllEvidence: true },
    problems: [],
  });
});

test('its clips still verify, and its texts are found by search', async () => {
  const clips = await app.board.list();
  const verified = await Promise.all(
    clips.map(({ id }) => app.board.verify(id)),
  );

  expect(verified.map(({ status }) => status)).toEqual([
    'unavailable',
    'verified',
    'changed',
    'verified',
  ]);
  expect(Object.values(await app.search('yearly inspection'))).toMatchObject([
    { start: 53, end: 72 },
  ]);
});
