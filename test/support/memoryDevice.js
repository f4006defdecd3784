import { createMemoryKeyValues } from '../../dev/node/memoryKeyValues';
import { nodeHasher } from '../../dev/node/nodeHasher';
import { PdfError } from '../../src/types/errors';
import { createMemoryFiles } from './memoryFiles';
import { createStandInModel } from './standInModel';

const COPIES_DIR = '/picked';

function createIncomingFiles(files) {
  const picks = [];
  const waiting = [];
  const listeners = new Set();
  const pdfs = new Map();

  async function removeIfPresent(path) {
    if (await files.exists(path)) {
      await files.remove(path);
    }
  }

  function pickedFile({ name, type = null, content = '%PDF', size, ...pdf }) {
    const bytes = Buffer.from(content);
    const path = `${COPIES_DIR}/${pdfs.size}`;
    pdfs.set(path, pdf);
    return {
      name,
      type,
      size: size === undefined ? bytes.length : size,
      async copy() {
        await files.makeDir(COPIES_DIR);
        await files.write(path, bytes);
        return path;
      },
      discard: () => removeIfPresent(path),
    };
  }

  return {
    queuePick: (...picked) => picks.push(picked.map(pickedFile)),
    handOver(...handed) {
      waiting.push(...handed.map(pickedFile));
      listeners.forEach(listener => listener());
    },
    picker: {
      pick: async () => picks.shift() ?? [],
      clearCopies: () => removeIfPresent(COPIES_DIR),
    },
    inbox: {
      take: async () => waiting.splice(0),
      onArrival(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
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
 * `queuePick(...files)` sets what the picker returns next, and
 * `handOver(...files)` puts files in the inbox. A file is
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
  const holds = new Set();
  let lastId = 0;

  return {
    ...createStandInModel({}),
    ...createIncomingFiles(files),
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
    keepAwake() {
      const release = () => holds.delete(release);
      holds.add(release);
      return release;
    },
    awakeHolds: () => holds.size,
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
