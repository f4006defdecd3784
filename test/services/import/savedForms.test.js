import fc from 'fast-check';
import { SLICE_LENGTH } from '../../../src/services/storage/slices';
import { filesOn, launch, sha256 } from '../../support/storedData';

jest.setTimeout(60_000);

const NOTE = '# Café 潮 🌊\n\nFirst line.\nשלום  \n\tLast line.\n';
const MARK = '\uFEFF';

const utf16le = text => Buffer.from(text, 'utf16le');
const utf16be = text => utf16le(text).swap16();

/** Reads the document in a new launch, so that it comes from the disk. */
async function stored(file) {
  const app = launch();
  const id = await app.importOne(file);
  return app.relaunch().library.read(id);
}

describe('one note gives the same text and hash', () => {
  test.each([
    ['as it is', NOTE],
    ['with CRLF', NOTE.replaceAll('\n', '\r\n')],
    ['with CR', NOTE.replaceAll('\n', '\r')],
    ['with a byte order mark', MARK + NOTE],
    ['as UTF-16LE with CRLF', utf16le(MARK + NOTE.replaceAll('\n', '\r\n'))],
    ['as UTF-16BE', utf16be(MARK + NOTE)],
  ])('saved %s', async (_, content) => {
    expect(await stored({ name: 'note.md', content })).toMatchObject({
      text: NOTE,
      textHash: sha256(NOTE),
      pageStarts: [],
      byteSize: Buffer.from(content).length,
    });
  });

  test.each([
    ['UTF-8', 1, text => Buffer.from(text)],
    ['UTF-16', 2, text => utf16le(MARK + text)],
  ])('wherever a slice of %s ends', async (_, bytesPerLetter, encode) => {
    for (let shift = 1; shift <= 14; shift++) {
      const filler = 'x'.repeat(SLICE_LENGTH / bytesPerLetter - shift);
      const content = encode(`${filler}🌊\r\n\r\r\n${MARK}潮`);

      const { textHash } = await stored({ name: 'edge.txt', content });

      expect(textHash).toBe(sha256(`${filler}🌊\n\n\n${MARK}潮`));
    }
  });
});

test.each([
  ['UPPER.TXT', 'UPPER', 'text'],
  ['v1.2 draft #3 (50%).markdown', 'v1.2 draft #3 (50%)', 'markdown'],
  ['Résumé %20 潮.Md', 'Résumé %20 潮', 'markdown'],
  ['report.pdf.txt', 'report.pdf', 'text'],
  ['../index.json.txt', '../index.json', 'text'],
  ['.md', '.md', 'markdown'],
])('%s gets the title %s', async (name, title, kind) => {
  expect(await stored({ name, content: NOTE })).toMatchObject({ title, kind });
});

test('one 20 MB line without a space imports, is found and can be clipped', async () => {
  const app = launch();
  const content = `${'x'.repeat(20_000_000 - 7)}🌊end`;
  const id = await app.importOne({ name: 'line.txt', content });
  const reopened = app.relaunch();

  const clip = await reopened.clip(id, '🌊end');

  expect(clip).toMatchObject({ start: 19_999_993, end: 19_999_998 });
  expect(await reopened.board.verify(clip.id)).toEqual({
    status: 'verified',
    currentHash: sha256(content),
  });
  expect((await reopened.search('END'))[id].start).toBe(19_999_995);
});

describe('a PDF', () => {
  test('gives each page an offset of its own, blank pages too', async () => {
    const pages = ['One\r\nline', '', 'Three\r', ''];

    expect(await stored({ name: 'a.PDF', pages })).toMatchObject({
      kind: 'pdf',
      text: 'One\nline\n\n\n\nThree\n\n\n\n\n',
      pageStarts: [0, 10, 12, 20],
    });
  });

  test('with unmapped glyphs keeps its text, hash and offsets in step', async () => {
    const pages = [`${MARK}of\0ce \uD83C`, '\uDF0A next'];
    const text = 'of\uFFFDce \uFFFD\n\n\uFFFD next\n\n';

    expect(await stored({ name: 'a.pdf', pages })).toMatchObject({
      text,
      textHash: sha256(text),
      pageStarts: [0, 9],
    });
  });
});

describe('any input is stored faithfully or refused with nothing saved', () => {
  const SEEDED = { seed: 2027, numRuns: 300 };
  const awkwardText = fc.string({
    unit: fc.constantFrom(...'a \r\n\0潮🌊', MARK, '\uD83C', '\uDF0A'),
  });
  const bytes = fc.oneof(
    fc.uint8Array(),
    fc
      .tuple(
        awkwardText,
        fc.constantFrom(Buffer.from, utf16le, utf16be),
        fc.nat(30),
      )
      .map(([text, encode, length]) => encode(MARK + text).subarray(0, length)),
  );

  async function check(file) {
    const app = launch();
    const { documentIds, failures } = await app.importFiles([file]);
    if (failures.length > 0) {
      expect(failures[0].message).toMatch(/empty|encoding|no selectable text/);
      expect(filesOn(app.device)).toEqual([]);
      return;
    }
    const source = await app.relaunch().library.read(documentIds[0]);
    expect(source).toEqual(await app.library.read(documentIds[0]));
    expect(source.textHash).toBe(sha256(source.text));
    expect(source.text).not.toMatch(/^\uFEFF|[\r\0]|\p{Surrogate}/u);
    expect(new Set(source.pageStarts).size).toBe(file.pages?.length ?? 0);
  }

  test('as bytes', () =>
    fc.assert(
      fc.asyncProperty(bytes, content => check({ name: 'a.txt', content })),
      SEEDED,
    ));

  test('as PDF pages', () =>
    fc.assert(
      fc.asyncProperty(fc.array(awkwardText), pages =>
        check({ name: 'a.pdf', pages }),
      ),
      SEEDED,
    ));
});
