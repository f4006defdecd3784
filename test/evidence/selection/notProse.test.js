import { referenceShare } from '../../../src/evidence/sampling/references';
import { sampleChunks } from '../../../src/evidence/sampling/sampleChunks';
import { textFile } from '../../support/sourceTexts';
import { fill, prose } from './documents';

const LICENCE_CLAUSE =
  'Copyright in the harbor charts stays with the owner. Use under this License is hereby allowed without warranty or liability. ';

const NOT_PROSE = {
  'contents with leaders': n =>
    `${n}. Harbor sediment transport ........ A-${n}\n`,
  'contents without leaders': n => `Harbor sediment transport ${3 * n + 1}\n`,
  'Markdown contents': n => `- [Harbor sediment transport](#part-${n})\n`,
  'an index': n => `Harbor sediment transport, ${(n * 37) % 200}, ${n % 9}\n`,
  'numbered references': n =>
    `[${n}] A. Keel and B. Mast, “Harbor sediment transport,” Journal of Tides, vol. 4, pp. 11–19, 2019.\n`,
  'author and year references': () =>
    'Keel, A., & Mast, B. (2019). Harbor sediment transport. Tidal Review, 4(2), 11–19.\n',
  'medical references': n =>
    `${n}. Keel AB, Mast C, Rudder D. Harbor sediment transport. Tidal Rev. 2019;4:11-19.\n`,
  'conference references': () =>
    'Ann Keel and Bo Mast. 2019. Harbor sediment\ntransport in winter. In Proceedings of the Tidal\nConference, pages 11–19.\n',
  'a licence': () => LICENCE_CLAUSE,
};

const LOOKS_LIKE_IT = {
  'a manuscript with line numbers': n =>
    `The channel was dredged again. It filled with sand and ${n + 1}\n`,
  'prose full of citations': () =>
    'Sand moves most in winter (Keel et al., 2019; Mast and Rudder, 2020), as dredging shows. ',
  'dated notes': n => `The channel was dredged on May ${(n % 28) + 1}, 2020.\n`,
  'minutes full of links': n =>
    `- 2021-02-16: agreed to dredge. See https://example.org/${n}\n`,
  'a price list': n =>
    `Mooring for a small boat, by the night ${(n * 37) % 90}\n`,
  'advice about licences': () =>
    'Choose a license early, since copyright is hard to sort out later. ',
};

/** The sampled chunks that lie wholly in an ending made of these entries. */
function sampledFromEnding(entry) {
  const body = `${prose(20_000)}\n`;
  const chunks = sampleChunks(textFile(body + fill(10_000, entry)), {
    count: 8,
  });
  expect(chunks).toHaveLength(8);
  return chunks.filter(chunk => chunk.start >= body.length);
}

test.each(Object.entries(NOT_PROSE))(
  '%s gives its turns to prose',
  (_, entry) => {
    expect(sampledFromEnding(entry)).toEqual([]);
  },
);

test.each(Object.entries(LOOKS_LIKE_IT))('%s keeps its turns', (_, entry) => {
  expect(sampledFromEnding(entry).length).toBeGreaterThanOrEqual(2);
});

test.each(Object.entries(NOT_PROSE))(
  'a document that is only %s is still read',
  (_, entry) => {
    expect(
      sampleChunks(textFile(fill(8000, entry)), { count: 4 }),
    ).toHaveLength(4);
  },
);

test('a licence with a plain preamble is read to its end', () => {
  const text = prose(2500) + fill(30_000, () => LICENCE_CLAUSE);
  const chunks = sampleChunks(textFile(text), { count: 8 });
  expect(chunks).toHaveLength(8);
  expect(chunks.at(-1).start).toBeGreaterThan(27_000);
});

test('room to spare is not filled with references', () => {
  const body = `${prose(3000)}\n`;
  const text = body + fill(9000, NOT_PROSE['numbered references']);
  const chunks = sampleChunks(textFile(text), { count: 8 });
  expect(chunks.map(chunk => chunk.index)).toEqual([0, 1, 2]);
});

test('dated entries in any style are references when a heading says so', () => {
  const entries = 'Keel, Sand (1998)\nMast, Silt (2004)\nRudder, Mud (2019)\n';
  expect(referenceShare(entries)).toBe(0);
  expect(referenceShare(`## 7. References\n${entries}`)).toBe(1);
  expect(referenceShare(`See the References\n${entries}`)).toBe(0);
});
