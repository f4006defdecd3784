import { createMemoryKeyValues } from '../../dev/node/memoryKeyValues';
import { nodeHasher } from '../../dev/node/nodeHasher';
import { PdfError } from '../../src/types/errors';
import { createMemoryFiles } from './memoryFiles';
import { createStandInModel } from './standInModel';

const COPIES_DIR = '/picked';

function createMemoryPicker(files) {
  const picks = [];
  const pdfs = new Map();

  function pickedFile({ name, content = '%PDF', size, ...pdf }) {
    const bytes = Buffer.from(content);
    return {
      name,
      size: size === undefined ? bytes.length : size,
      async copy() {
        const path = `${COPIES_DIR}/${pdfs.size}`;
        pdfs.set(path, pdf);
        await files.makeDir(COPIES_DIR);
        await files.write(path, bytes);
        return path;
      },
    };
  }

  return {
    queuePick: (...picked) => picks.push(picked.map(pickedFile)),
    picker: {
      pick: async () => picks.shift() ?? [],
      async clearCopies() {
        if (await files.exists(COPIES_DIR)) {
          await files.remove(COPIES_DIR);
        }
      },
    },
    pdfText: {
      async open(path) {
        const { pages, locked } = pdfs.get(path);
        if (!pages) {
          throw new PdfError(locked ? 'locked' : 'damaged');
        }
        return {
          pageCount: pages.length,
          readPage: async index => pages[index],
          close: async () => {},
        };
      },
    },
  };
}

/**
 * A whole `Device` in memory. Giving it to new services is a relaunch.
 *
 * `queuePick(...files)` sets what the picker returns next. A file is
 * `{name, content}` with a string or bytes, `{name, pages}` for a PDF, or
 * `{name, locked: true}`; `size` overrides the size that the picker reports.
 * `copied`, `sharedTexts`, `sharedFiles` and `launchAppearances` record what left the app.
 */
export function createMemoryDevice({ platform = 'ios', ...overrides } = {}) {
  const { files, disk, halfDone } = createMemoryFiles(platform);
  const storedValues = new Map();
  const copied = [];
  const sharedTexts = [];
  const sharedFiles = [];
  const launchAppearances = [];
  let lastId = 0;

  return {
    ...createStandInModel({}),
    ...createMemoryPicker(files),
    files,
    hasher: { ...nodeHasher },
    keyValues: createMemoryKeyValues(storedValues),
    shareSheet: {
      async shareText(text) {
        sharedTexts.push(text);
      },
      async shareMarkdownFile(path) {
        sharedFiles.push({ path, text: disk.get(path).toString() });
      },
    },
    async copyText(text) {
      copied.push(text);
    },
    rememberLaunchAppearance(appearance) {
      launchAppearances.push(appearance);
    },
    newId: () =>
      `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`,
    now: () => new Date(),

    platform,
    disk,
    halfDone,
    storedValues,
    copied,
    sharedTexts,
    sharedFiles,
    launchAppearances,
    ...overrides,
  };
}
