import { LRUCache } from 'lru-cache';
import { damagedMessage, SUBJECTS } from '../../constants/messages/storage';
import type { Hasher } from '../../types/device';
import type {
  DocumentInfo,
  SourceDocument,
  SourceText,
} from '../../types/document';
import { ExplainedError } from '../../types/errors';
import { recordWrite, type Change } from '../storage/change';
import {
  documentDir,
  documentFile,
  positionDir,
  searchFile,
  textFile,
} from '../storage/paths';
import { documentRecord } from '../storage/records';
import type { OnProgress } from '../storage/slices';
import type { Store } from '../storage/store';
import { createSearchCache } from './searchCache';

/** Room for the largest document. */
const CACHED_CHARACTERS = 21_000_000;

export type Texts = ReturnType<typeof createTexts>;

export interface EncodedText extends SourceText {
  /** The text in UTF-8. */
  slices: Uint8Array[];
}

export interface CurrentText {
  text: string;
  hash: string;
}

/** Each document's text and page offsets, with the recently used ones in memory. */
export function createTexts(store: Store, hasher: Hasher) {
  const cache = new LRUCache<string, SourceDocument>({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: source => source.text.length,
  });
  const searchCache = createSearchCache();

  function drop(id: string): void {
    cache.delete(id);
    searchCache.drop(id);
  }

  /** What the text file holds now, or null if it cannot be read. */
  async function readAfresh(info: DocumentInfo): Promise<CurrentText | null> {
    const path = textFile(info.id);
    const subject = SUBJECTS.document(info.title);
    const reading = await store.readText({ path, subject, required: true });
    const current =
      reading.fault === null
        ? {
            text: reading.value.text,
            hash: await hasher.sha256(reading.value.slices),
          }
        : null;
    if (current?.hash !== info.textHash) {
      store.problems.report(path, damagedMessage(subject));
      drop(info.id);
    }
    return current;
  }

  async function load(entry: DocumentInfo): Promise<SourceDocument> {
    const subject = SUBJECTS.document(entry.title);
    const record = await store.readRecord(
      { path: documentFile(entry.id), subject, required: true },
      documentRecord,
    );
    if (record.fault !== null) {
      throw new ExplainedError(record.message);
    }
    const { info, pageStarts, printMarks } = record.value;
    const current = await readAfresh(info);
    if (current?.hash !== info.textHash) {
      throw new ExplainedError(damagedMessage(subject));
    }
    return { ...info, pageStarts, printMarks, text: current.text };
  }

  return {
    searchCache,
    readAfresh,
    cached: (id: string) => cache.get(id),

    async read(entry: DocumentInfo): Promise<SourceDocument> {
      const source = cache.get(entry.id) ?? (await load(entry));
      cache.set(entry.id, source);
      return source;
    },

    /** Leaves the cache alone, so that a search does not push out the open document. */
    readInPassing: async (entry: DocumentInfo) =>
      cache.peek(entry.id) ?? load(entry),

    async saving(
      info: DocumentInfo,
      { text, pageStarts, printMarks, slices }: EncodedText,
      onProgress?: OnProgress,
    ): Promise<Change> {
      const { id } = info;
      const writes = [
        { path: textFile(id), slices, onProgress },
        await recordWrite(documentFile(id), { info, pageStarts, printMarks }),
      ];
      return {
        writes,
        removals: [positionDir(id), searchFile(id)],
        onCommit() {
          drop(id);
          cache.set(id, { ...info, pageStarts, printMarks, text });
          writes.forEach(({ path }) => store.problems.forget(path));
        },
      };
    },

    removing: (id: string): Change => ({
      removals: [documentDir(id)],
      onCommit: () => drop(id),
    }),

    forget(): void {
      cache.clear();
      searchCache.clear();
    },
  };
}
