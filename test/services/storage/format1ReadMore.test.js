import SHOWN_IN_FORMAT_1 from '../../fixtures/format-1-read-more/shown.json';
import {
  deviceWithFixture,
  filesHolding,
  filesOn,
  launch,
  visibleState,
} from '../../support/storedData';

describe('a library with Read more runs, marks and a shared title', () => {
  let app;
  let old;
  let state;

  beforeEach(async () => {
    old = deviceWithFixture('format-1-read-more');
    app = launch(deviceWithFixture('format-1-read-more'));
    state = await visibleState(app);
  });

  test('keeps every text byte for byte, and every clip Verified', async () => {
    const texts = ({ disk }) =>
      filesOn(old)
        .filter(path => path.endsWith('.txt'))
        .map(path => disk.get(path));
    expect(texts(app.device)).toEqual(texts(old));
    expect(state.clips).toHaveLength(6);
    for (const { id } of state.clips) {
      expect(await app.board.verify(id)).toMatchObject({ status: 'verified' });
    }
    expect(state.problems).toEqual([]);
  });

  test('gives each run all that format 1 showed for it, unchecked and on its words', () => {
    expect(state.documents.flatMap(({ runs }) => runs)).toHaveLength(6);
    for (const { source, runs } of state.documents) {
      for (const { id, items, contextChunkIndexes, contextRanges } of runs) {
        const { claims, passages } = SHOWN_IN_FORMAT_1[id];
        expect(items).toMatchObject(
          claims.map(text => ({ text, wording: 'unchecked', leftOut: false })),
        );
        expect(contextChunkIndexes).toEqual(passages);
        expect(contextRanges).toHaveLength(passages.length);
        for (const { start, end, excerpt } of items.flatMap(
          claim => claim.citations,
        )) {
          expect(source.text.slice(start, end)).toBe(excerpt);
        }
      }
    }
  });

  test('shows citations and clips as they read', () => {
    const cited = state.documents
      .flatMap(({ runs }) => runs.flatMap(run => run.items))
      .flatMap(claim =>
        claim.citations.map(
          ({ before, words, after }) => `${before}[${words}]${after}`,
        ),
      );

    expect(cited).toEqual(
      expect.arrayContaining([
        'Divers [examined all forty piles during the yearly inspection in March].',
        '[The gate is never locked before dusk].',
        '[Read the watering rota before you take a hose].',
      ]),
    );
    expect(state.clips.map(clip => clip.words)).toEqual(
      expect.arrayContaining([
        'gate is never locked',
        'the yearly inspection in March',
      ]),
    );
  });

  test('numbers the second of two titles, in its clip too', () => {
    expect(state.documents.map(({ source }) => source.title)).toEqual([
      'River log',
      'Allotment rules (2)',
      'Allotment rules',
      'Pier inspection',
    ]);
    expect(state.clips[1].documentTitle).toBe('Allotment rules (2)');
  });

  test('drops the deleted clip that lingered in the spare copy', () => {
    expect(filesHolding(old, 'A note that was deleted')).toHaveLength(1);
    expect(filesHolding(app.device, 'A note that was deleted')).toEqual([]);
  });
});
