import {
  MAX_PDF_CHARACTERS,
  MAX_PDF_PAGES,
} from '../../../src/constants/limits';
import { createMemoryDevice } from '../../support/memoryDevice';
import { filesOn, launch, visibleState } from '../../support/storedData';

const note = (name, content = `Text of ${name}`) => ({ name, content });
const titles = async app =>
  (await app.relaunch().library.list()).map(({ title }) => title);

describe('a refused file gets a message that names the cause, and saves nothing', () => {
  test.each([
    ['empty', note('a.txt', ''), 'This file is empty.'],
    [
      'only blank lines',
      note('a.md', '\uFEFF \r\n\t\n'),
      'This file is empty.',
    ],
    ['an empty PDF', note('a.pdf', ''), 'This file is empty.'],
    ['binary', note('a.txt', [0x89, 0x50, 0x4e, 0x47, 0]), 'binary'],
    [
      'Windows-1252',
      note('a.txt', Buffer.from('café au lait', 'latin1')),
      'Save it as UTF-8',
    ],
    [
      'UTF-16 with no mark',
      note('a.txt', Buffer.from('plain', 'utf16le')),
      'encoding',
    ],
    ['UTF-32', note('a.txt', [0xff, 0xfe, 0, 0, 0x61, 0, 0, 0]), 'encoding'],
    [
      'cut off',
      note('a.txt', Buffer.from('tide 潮').subarray(0, -1)),
      'cut off',
    ],
    ['of another type', note('a.docx'), 'Only .pdf, .txt'],
    ['without an extension', note('txt'), 'Only .pdf, .txt'],
    ['a damaged PDF', note('a.pdf'), 'damaged, cut off or not a PDF'],
    ['locked', { name: 'a.pdf', locked: true }, 'password'],
    [
      'scanned',
      { name: 'a.pdf', pages: ['', ' \n', '\0'] },
      'This PDF has no selectable text.',
    ],
  ])('%s', async (_, file, message) => {
    const app = launch();

    await expect(app.importOne(file)).rejects.toThrow(message);

    expect(filesOn(app.device)).toEqual([]);
  });

  test.each([
    ['before it is copied', undefined, 0],
    ['before it is read when the picker gives no size', null, 1],
  ])('one byte over 20 MB, %s', async (_, size, copies) => {
    const app = launch();
    const read = jest.spyOn(app.device.files, 'read');
    const write = jest.spyOn(app.device.files, 'write');
    const file = { ...note('a.txt', Buffer.alloc(20_000_001, 'x')), size };

    await expect(app.importOne(file)).rejects.toThrow('larger than 20 MB');

    expect(write.mock.calls).toHaveLength(copies);
    expect(read).not.toHaveBeenCalled();
  });

  test.each([
    [0, 'This file is empty.'],
    [12, 'could not be read'],
  ])('of %i bytes that the picker cannot copy', async (size, message) => {
    const app = launch();
    const copy = () => Promise.reject(new Error('No data'));
    app.device.picker.pick = async () => [
      { name: 'a.txt', size, copy, discard: async () => {} },
    ];

    await expect(app.importOne(note('a.txt'))).rejects.toThrow(message);
  });

  test.each([
    ['10,000 pages', MAX_PDF_PAGES + 1, 1, 0],
    ['20 million characters', 500, MAX_PDF_CHARACTERS / 2, 3],
  ])(
    'a PDF of more than %s, read no further',
    async (limit, pageCount, pageLength, pagesRead) => {
      const pdf = {
        pageCount,
        readPage: jest.fn(async () => 'x'.repeat(pageLength)),
        close: jest.fn(async () => {}),
      };
      const app = launch(
        createMemoryDevice({ pdfText: { open: async () => pdf } }),
      );

      await expect(app.importOne(note('a.pdf'))).rejects.toThrow(limit);

      expect(pdf.readPage).toHaveBeenCalledTimes(pagesRead);
      expect(pdf.close).toHaveBeenCalledTimes(1);
    },
  );
});

test('one bad file does not stop the others', async () => {
  const app = launch();

  const report = await app.importFiles([
    note('a.txt'),
    note('b.txt', ''),
    note('c.md'),
  ]);

  expect(report.documentIds).toHaveLength(2);
  expect(report.failures).toEqual([
    { fileName: 'b.txt', message: 'This file is empty.' },
  ]);
  expect(await titles(app)).toEqual(['c', 'a']);
});

test('closing the picker imports nothing', async () => {
  expect(await launch().importFiles([])).toEqual({
    documentIds: [],
    failures: [],
  });
});

describe('a conflict', () => {
  const SAME_TEXT = note('Other.md', 'First\r\n');
  const SAME_TITLE = note('Cafe\u0301.txt', 'Second');

  test.each([
    ['sameText', 'existing', SAME_TEXT, ['First\n'], 'the old id'],
    ['sameText', 'both', SAME_TEXT, ['First\n', 'First\n'], 'a new id'],
    ['sameText', 'skip', SAME_TEXT, ['First\n'], undefined],
    ['sameTitle', 'existing', SAME_TITLE, ['Second'], 'the old id'],
    ['sameTitle', 'both', SAME_TITLE, ['Second', 'First\n'], 'a new id'],
    ['sameTitle', 'skip', SAME_TITLE, ['First\n'], undefined],
  ])('of %s answered with %s', async (kind, choice, file, texts, opens) => {
    const app = launch();
    const oldId = await app.importOne(note('Caf\u00e9.txt', 'First\n'));
    const resolveConflict = jest.fn(async () => choice);

    const id = await app.importOne(file, { resolveConflict });

    expect(resolveConflict.mock.calls).toMatchObject([
      [{ kind, fileName: file.name, existing: { id: oldId } }],
    ]);
    expect(id && (id === oldId ? 'the old id' : 'a new id')).toBe(opens);
    const { documents } = await visibleState(app.relaunch());
    expect(documents.map(({ source }) => source.text)).toEqual(texts);
  });
});

describe('a long import', () => {
  const FILES = [
    note('a.txt'),
    note('long.txt', 'wave '.repeat(300_000)),
    note('c.txt'),
  ];

  async function progressOfLongFile() {
    const steps = [];
    await launch().importFiles(FILES, { onProgress: step => steps.push(step) });
    return steps.filter(step => step.fileName === 'long.txt');
  }

  test('shows progress that rises from 0 to 1', async () => {
    const steps = await progressOfLongFile();

    const fractions = steps.map(step => step.fraction);
    expect(steps[0]).toMatchObject({
      fileNumber: 2,
      fileCount: 3,
      fraction: 0,
    });
    expect(fractions).toEqual([...fractions].sort());
    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions.at(-1)).toBe(1);
  });

  test('can be cancelled at each step, and keeps only the files finished before', async () => {
    for (const { fraction } of (await progressOfLongFile()).slice(0, -1)) {
      const app = launch();
      const controller = new AbortController();

      const report = await app.importFiles(FILES, {
        signal: controller.signal,
        onProgress: step =>
          step.fileNumber === 2 &&
          step.fraction === fraction &&
          controller.abort(),
      });

      expect(report).toEqual({
        documentIds: [expect.any(String)],
        failures: [],
      });
      expect(filesOn(app.device)).toHaveLength(3);
      expect(await titles(app)).toEqual(['a']);
    }
  });
});
