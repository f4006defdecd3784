import fc from 'fast-check';
import {
  chunkAt,
  chunksOverlapping,
} from '../../../src/evidence/chunking/chunks';
import { rankChunks } from '../../../src/evidence/ranking/rankChunks';
import {
  markdownFile,
  markedPdf,
  textFile,
  wholeOf,
} from '../../support/sourceTexts';
import { anyText, prose, SEEDED } from '../selection/documents';

const amidProse = (...sentences) =>
  textFile(['', ...sentences, ''].join(` ${prose(3000)}`));

test.each([
  ['a plural', 'Which batteries?', 'One battery failed.'],
  ['a singular', 'Which city?', 'Two cities flooded.'],
  ['a tense', 'Who is dredging?', 'They dredged it.'],
  ['a doubled consonant', 'Who was running?', 'They run it.'],
  ['a German compound', 'Welche Gebühr?', 'Die Hafengebühren steigen.'],
  ['a Russian case', 'Где река?', 'Мост через реку закрыт.'],
  ['a Greek accent that moves', 'Ποιο πρόβλημα;', 'Τα προβλήματα λύθηκαν.'],
  ['a Turkish capital', 'izmir nerede?', 'İZMİR limanı kapalı.'],
  ['an Arabic article', 'أين الميناء؟', 'وصلنا لميناء صغير.'],
  ['Chinese', '港口的预算是多少？', '今年预算为三百万元。'],
  ['a Chinese word of one character', '猫在哪里？', '那只猫睡了。'],
  ['Japanese', 'フェリーはいつ？', '朝のフェリーが出る。'],
  ['Latin letters inside Chinese', '什么是GPS？', '船用GPS定位。'],
  ['a Korean particle', '예산은 얼마입니까?', '올해 예산이 늘었다.'],
  ['Thai', 'งบประมาณเท่าไร', 'ปีนี้งบประมาณเพิ่มขึ้น'],
  ['a ligature', 'Which office?', 'The ofﬁce shut.'],
  ['a hyphen at a line end', 'Which inspection?', 'An in-\nspection followed.'],
  ['a soft hyphen', 'Which inspection?', 'An in\u00ADspection followed.'],
  ['a space for a hyphen', 'Is it peer to peer?', 'It is peer-to-peer.'],
  ['a hyphen left out', 'Which email?', 'Her e-mail bounced.'],
  ['Persian letter forms', 'کتاب', 'هذا كِتَاب جديد.'],
  ['a name that is a stop word too', 'What is in May?', 'Otters come in May.'],
  ['an accent left out', 'Zurich?', 'She left Zürich.'],
  [
    'signs that mean something in a pattern',
    'What is (\\d+ [tonnage*?',
    'Its tonnage rose.',
  ],
])('finds the passage despite %s', async (_, question, sentence) => {
  const [best] = await rankChunks(amidProse(sentence), question);
  expect(best.text).toContain(sentence);
});

test.each([
  ['unknown words', 'Zebra stripes?'],
  ['stop words and an unknown word', 'When is the zebra on it?'],
  ['no words', '?! 😀'],
  ['a short word inside another', 'art'],
  ['a number inside another', '19'],
])('a question of %s matches nothing', async (_, question) => {
  expect(
    await rankChunks(amidProse('The chart dates from 1919.'), question),
  ).toEqual([]);
});

test.each([
  ['Wann ist die Frist?', 'Die Fähre ist alt, und wann sie fährt, ist offen.'],
  ['Où est le délai ?', 'Le bac est vieux, et on ne sait pas où il est.'],
  ['¿Cuál es el plazo?', 'El barco es viejo y no se sabe cuál sale.'],
  ['Когда был срок?', 'Когда паром был новым, он ходил часто.'],
  ['猫是什么？', '这是什么船的灯？'],
])('%j matches nothing in %j', async (question, text) => {
  expect(await rankChunks(textFile(text), question)).toEqual([]);
});

test('words such as "when" do not push out the passage with the answer', async () => {
  const source = amidProse(
    ...Array(7).fill('When it is wet, when it is dark, when is it for?'),
    'We must receive comments by September 21.',
  );
  const chunks = await rankChunks(source, 'When is the deadline for comments?');
  expect(chunks[0].text).toContain('September 21');
});

test('asides, struck words and link targets do not score', async () => {
  const page = `⟦aside:Otter Survey⟧\n\n${prose(3000)}`;
  const pages = [...Array(20).fill(page), `${page} An otter slept.`];
  const chunks = await rankChunks(markedPdf(pages), 'otter');
  expect(chunks.map(({ text }) => text.includes('slept'))).toEqual([true]);
  const note = markdownFile('A ~~otter~~ [seal](otter.md). <!-- otter -->');
  expect(await rankChunks(note, 'otter')).toEqual([]);
});

test.each([
  markedPdf(['We saw the inspec-\n\n⟦aside:Page 1⟧', 'tion end.']),
  markdownFile('We saw the **in**spection end.'),
])('finds a word that only reading puts together, in $kind', async source => {
  expect(await rankChunks(source, 'Which inspection?')).toHaveLength(1);
});

test('a rare word outweighs common ones', async () => {
  const [best] = await rankChunks(
    amidProse('An otter slept.'),
    'Has the keeper painted the otter on a wet day?',
  );
  expect(best.text).toContain('otter');
});

test('two of the words outweigh one repeated', async () => {
  const source = amidProse(
    'otter '.repeat(5),
    'An otter met a heron.',
    'heron '.repeat(5),
  );
  const [best] = await rankChunks(source, 'otter heron');
  expect(best.text).toContain('An otter met a heron.');
});

test('gives six chunks at most, the earlier of equals first', async () => {
  const source = amidProse(...Array(9).fill('An otter slept.'));
  const holders = chunksOverlapping(source, wholeOf(source)).filter(chunk =>
    chunk.text.includes('otter'),
  );
  expect(await rankChunks(source, 'otter')).toEqual(holders.slice(0, 6));
});

test('a long scan pauses at least every 20,000 characters', async () => {
  const pause = jest.fn(async () => {});
  await rankChunks(textFile(prose(400_000)), 'ferry', pause);
  expect(pause.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test('a pause that rejects ends the scan', async () => {
  const pause = jest.fn().mockRejectedValue(new Error('cancelled'));
  await expect(
    rankChunks(textFile(prose(400_000)), 'ferry', pause),
  ).rejects.toThrow('cancelled');
  expect(pause).toHaveBeenCalledTimes(1);
});

test('any question on any text gives distinct chunks of that text', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyText,
      fc.string({ unit: 'binary' }),
      async (text, noise) => {
        const source = textFile(text);
        const chunks = await rankChunks(
          source,
          `${noise} ${text.slice(0, 30)}`,
        );
        const indexes = [...new Set(chunks.map(chunk => chunk.index))].slice(
          0,
          6,
        );
        expect(chunks).toEqual(indexes.map(index => chunkAt(source, index)));
      },
    ),
    { ...SEEDED, numRuns: 50 },
  );
});
