import { createHash } from 'node:crypto';
import { createDataServices } from '../../src/services/createDataServices';
import { ExplainedError } from '../../src/types/errors';
import { createMemoryDevice } from './memoryDevice';

export const LIBRARY = '/data/library';

export const sha256 = text => createHash('sha256').update(text).digest('hex');

/** Starts the data services, with short forms of the calls that need options. */
export function launch(device = createMemoryDevice()) {
  const services = createDataServices(device);

  function importFiles(files, options) {
    device.queuePick(...files);
    return services.library.importPicked({
      signal: new AbortController().signal,
      onProgress: () => {},
      resolveConflict: async () => 'existing',
      ...options,
    });
  }

  return {
    ...services,
    device,
    importFiles,
    relaunch: () => launch(device),
    /** Resolves to the document's id. A file with a known title replaces that document. */
    async importOne(file, options) {
      const { documentIds, failures } = await importFiles([file], options);
      if (failures.length > 0) {
        throw new ExplainedError(failures[0].message);
      }
      return documentIds[0];
    },
    clip: async (documentId, quote, more) =>
      services.board.add({
        documentId,
        sourceHash: (await services.library.list()).find(
          ({ id }) => id === documentId,
        )?.textHash,
        quote,
        occurrenceIndex: 1,
        topic: '',
        note: '',
        ...more,
      }),
    search: (query, options) =>
      services.library.searchText(query, {
        signal: new AbortController().signal,
        ...options,
      }),
  };
}

/** A finished summary of `text` whose lead cites the text's opening. */
export function summaryOf(documentId, text, { lead = 'A lead.', ...more }) {
  const range = { start: 0, end: 5, page: null };
  const citation = {
    ...range,
    before: '',
    excerpt: text.slice(0, 5),
    words: text.slice(0, 5),
    after: '',
  };
  return {
    documentId,
    kind: 'summary',
    question: null,
    continuesRunId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    sourceHash: sha256(text),
    status: 'done',
    error: null,
    items: [
      {
        text: lead,
        citations: [citation],
        supported: true,
        wording: 'model',
        term: null,
        leftOut: false,
      },
    ],
    contextChunkIndexes: [0],
    contextRanges: [{ ...range, end: text.length }],
    chunkCount: 1,
    ending: 'complete',
    ...more,
  };
}

/** Everything that the screens could show. */
export async function visibleState({
  library,
  runs,
  board,
  settings,
  problems,
}) {
  const documents = [];
  for (const entry of await library.list()) {
    documents.push({
      entry,
      source: await library.read(entry.id),
      position: await library.readPosition(entry.id),
      runs: await runs.list(entry.id),
    });
  }
  return {
    documents,
    clips: await board.list(),
    settings: await settings.read(),
    problems: await problems(),
  };
}

export const filesOn = ({ disk }) =>
  [...disk.keys()].filter(path => disk.get(path) !== null).sort();
