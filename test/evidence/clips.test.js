import { placesMessage } from '../../src/constants/messages/clips';
import { topicsOf, visibleClips } from '../../src/evidence/clips/boardFilter';
import {
  clipBytes,
  fitsOnBoard,
  serializeClips,
} from '../../src/evidence/clips/capacity';
import { createClip, withNotes } from '../../src/evidence/clips/createClip';
import {
  noteProblem,
  passageProblem,
  topicProblem,
} from '../../src/evidence/clips/fieldRules';
import { readQuote } from '../../src/evidence/clips/quoteAsRead';
import {
  findQuote,
  withVerification,
} from '../../src/evidence/clips/verification';
import { ExplainedError } from '../../src/types/errors';
import { aClip, HASH } from '../support/clips';
import { markdownFile, pdfText, textFile } from '../support/sourceTexts';

const NOW = new Date('2027-02-01T08:30:00.000Z');
const MIB = 1_048_576;

describe('field rules count code points', () => {
  test.each([
    ['passage', passageProblem, 3, 2],
    ['topic', topicProblem, 60, 61],
    ['note', noteProblem, 2000, 2001],
  ])('%s', (_, problem, allowed, refused) => {
    expect(problem('🌊'.repeat(allowed))).toBeUndefined();
    expect(problem('🌊'.repeat(refused))).toContain(
      allowed.toLocaleString('en-US'),
    );
  });
});

describe('making a clip', () => {
  const source = {
    ...pdfText(['One lamp.', 'Two lamps.']),
    id: 'document',
    title: 'Harbor report',
    textHash: HASH,
  };
  const draft = {
    quote: 'lamp',
    sourceHash: source.textHash,
    occurrenceIndex: 2,
    topic: 'Cost ',
    note: 'n',
  };
  const create = change =>
    createClip({ ...draft, ...change }, source, { id: 'clip', now: NOW });

  test('records the chosen occurrence, unchecked', () => {
    expect(create()).toEqual(
      aClip({
        occurrenceIndex: 2,
        start: 15,
        end: 19,
        page: 2,
        topic: 'Cost',
        note: 'n',
        createdAt: NOW.toISOString(),
        updatedAt: NOW.toISOString(),
      }),
    );
  });

  test.each([
    [{ quote: 'la' }, 'at least 3'],
    [{ quote: 'Lamp' }, 'No exact match (case-sensitive)'],
    [{ sourceHash: 'of an earlier text' }, 'has just been replaced'],
    [{ occurrenceIndex: 0 }, 'No exact match'],
    [{ occurrenceIndex: 3 }, 'No exact match'],
    [{ topic: 't'.repeat(61) }, 'topic'],
  ])('refuses %j', (change, message) => {
    expect(() => create(change)).toThrow(ExplainedError);
    expect(() => create(change)).toThrow(message);
  });

  test('an edit changes the topic, the note and the time alone', () => {
    const notes = { topic: 'Cost', note: 'Ask the port.' };
    expect(withNotes(aClip(), { ...notes, quote: 'other' }, NOW)).toEqual(
      aClip({ ...notes, updatedAt: NOW.toISOString() }),
    );
    expect(() =>
      withNotes(aClip(), { topic: '', note: 'n'.repeat(2001) }, NOW),
    ).toThrow('note');
  });
});

test.each([
  ['1. Pay |the **toll**.\n2. Cross| the weir.', 'the toll.\n2. Cross'],
  ['Rules\n\n|1. Pay the *toll*|.\n2. Cross.', '1. Pay the toll'],
  ['1. |Pay the *toll*|.\n2. Cross.', 'Pay the toll'],
  ['|- [x] Paint\n- [ ] Dredge|', '☑ Paint\n☐ Dredge'],
  ['It is |~~not~~| safe.', '~~not~~'],
])('the quote in %j reads as %j', (marked, words) => {
  const range = {
    start: marked.indexOf('|'),
    end: marked.lastIndexOf('|') - 1,
  };

  expect(readQuote(markdownFile(marked.replaceAll('|', '')), range)).toBe(
    words,
  );
});

describe("the board's capacity", () => {
  const unavailable = clip => withVerification(clip, null, NOW);

  /** One clip, mostly of three-byte characters, whose file has this size once it is verified. */
  function clipOfBytes(bytes) {
    const room = bytes - clipBytes([unavailable(aClip({ quote: '' }))]);
    return aClip({
      quote: '灯'.repeat(Math.floor(room / 3)) + 'a'.repeat(room % 3),
    });
  }

  test('is 256 clips', () => {
    expect(fitsOnBoard(Array(256).fill(aClip()))).toBe(true);
    expect(fitsOnBoard(Array(257).fill(aClip()))).toBe(false);
  });

  test('counts the UTF-8 bytes of the stored file', () => {
    const clips = [aClip({ note: 'é灯🌊"\n\uD83C' })];
    expect(JSON.parse(serializeClips(clips))).toEqual({ version: 2, clips });
    expect(clipBytes(clips)).toBe(Buffer.byteLength(serializeClips(clips)));
  });

  test('is 1,048,576 bytes and not one more', () => {
    const full = [unavailable(clipOfBytes(MIB))];
    expect(Buffer.byteLength(serializeClips(full))).toBe(MIB);
    expect(fitsOnBoard(full)).toBe(true);
    expect(fitsOnBoard([unavailable(clipOfBytes(MIB + 1))])).toBe(false);
  });

  test('keeps room for a verification to come', () => {
    const tooLargeOnceVerified = [clipOfBytes(MIB + 1)];
    expect(clipBytes(tooLargeOnceVerified)).toBeLessThan(MIB);
    expect(fitsOnBoard(tooLargeOnceVerified)).toBe(false);
    expect(fitsOnBoard([clipOfBytes(MIB)])).toBe(true);
  });
});

describe('verification', () => {
  const current = (text, textHash) => ({
    id: 'document',
    title: 'Harbor report',
    text,
    textHash,
  });

  test.each([
    ['a missing document', null, 'unavailable'],
    ['the same text', current('The lamp', HASH), 'verified'],
    ['a new hash', current('The lamp', 'new'), 'changed'],
    ['a different slice', current('A lamp', HASH), 'changed'],
  ])(
    'of %s records the status and time, and never moves the clip',
    (_, text, status) => {
      expect(withVerification(aClip(), text, NOW)).toEqual(
        aClip({ status, lastVerifiedAt: NOW.toISOString() }),
      );
    },
  );

  test.each([
    ['The Lamp', 0, 0],
    ['lamp '.repeat(40), 40, 40],
    ['lamp '.repeat(1200), 1200, 1000],
  ])(
    'counts every place, and lists up to 1,000 (%#)',
    async (text, places, listed) => {
      const found = await findQuote(aClip(), textFile(text));

      expect(found.places).toBe(places);
      expect(found.ranges).toHaveLength(listed);
    },
  );

  test('reports the places in words', () => {
    expect([0, 1, 1200].map(placesMessage)).toEqual([
      'Quote not found',
      'Quote found at 1 place',
      'Quote found at 1,200 places',
    ]);
  });
});

describe('the visible board', () => {
  const clips = [
    aClip({
      id: 'a',
      topic: 'methods ',
      quote: 'yearly inspec-\ntion',
      words: 'yearly inspection',
    }),
    aClip({ id: 'b', topic: 'costs', note: 'Inspection (fees)' }),
    aClip({ id: 'c', topic: 'Methods' }),
    aClip({ id: 'd' }),
  ];

  test('lists each topic once whatever its case, as first spelled, in alphabetical order', () => {
    expect(topicsOf(clips)).toEqual(['costs', 'Methods']);
  });

  test.each([
    ['', null, 'abcd'],
    [' ', 'Methods', 'ac'],
    ['inspection', null, 'ab'],
    ['inspection', 'Methods', 'a'],
    ['METH', null, 'ac'],
    ['(fee', null, 'b'],
    ['Harbor', null, ''],
  ])('for %j in topic %j is %j', (query, topic, ids) => {
    const visible = visibleClips(clips, { query, topic });
    expect(visible.map(clip => clip.id).join('')).toBe(ids);
  });
});
