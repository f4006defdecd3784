import { LRUCache } from 'lru-cache';
import { detailsRestored, SUBJECTS } from '../../constants/messages/storage';
import type { CurrentText } from '../../evidence/clips/verification';
import type { Hasher } from '../../types/device';
import type {
  DocumentInfo,
  SourceDocument,
  SourceText,
} from '../../types/document';
import { recordWrite, type Change, type FileWrite } from '../storage/change';
import {
  documentDir,
  documentFile,
  positionDir,
  searchFile,
  textFile,
} from '../storage/paths';
import { nullIfUnusable, UnusableFile } from '../storage/problems';
import { documentRecord } from '../storage/records';
import type { Store } from '../storage/store';
import { infoOf } from './catalog';
import { createSearchCache } from './searchCache';
import type { Titled } from './titles';

/** Room for the largest document. */
const CACHED_CHARACTERS = 21_000_000;

export type Texts = ReturnType<typeof createTexts>;

type Details = Pick<SourceText, 'pageStarts' | 'printMarks'> & {
  info: DocumentInfo;
};

export interface EncodedText extends SourceText {
  /** The text in UTF-8. */
  slices: Uint8Array[];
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

  /** What the text file holds now, or null if it is gone or is not text. */
  async function readAfresh({
    id,
    title,
    textHash,
  }: DocumentInfo): Promise<CurrentText | null> {
    const { value } = await store.readText(textFile(id));
    const current = value && {
      id,
      title,
      text: value.text,
      textHash: await hasher.sha256(value.slices),
    };
    if (current?.textHash !== textHash) {
      const subject = SUBJECTS.document(title);
      store.problems.reportUnusable(textFile(id), 'damaged', subject);
      drop(id);
    }
    return current;
  }

  /** The index has enough to open the text, though without its pages. */
  async function readDetails(entry: DocumentInfo): Promise<Details> {
    const path = documentFile(entry.id);
    const { fault, value } = await store.readRecord(path, documentRecord);
    if (fault === null) {
      return value;
    }
    if (fault === 'newer') {
      throw store.problems.reportUnusable(
        path,
        fault,
        SUBJECTS.document(entry.title),
      );
    }
    const restored = { info: infoOf(entry), pageStarts: [], printMarks: null };
    store.problems.report(path, detailsRestored(entry.title));
    await store.defer([{ writes: [await recordWrite(path, restored)] }]);
    await store.tryToCatchUp();
    return restored;
  }

  async function load(entry: DocumentInfo): Promise<SourceDocument> {
    const current = await readAfresh(entry);
    if (current?.textHash !== entry.textHash) {
      throw new UnusableFile('damaged', SUBJECTS.document(entry.title));
    }
    const { pageStarts, printMarks } = await readDetails(entry);
    return { ...infoOf(entry), pageStarts, printMarks, text: current.text };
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

    /** Leaves the cache alone, so that a search does not push out the open document. Null if it is damaged. */
    readInPassing: async (entry: DocumentInfo) =>
      cache.peek(entry.id) ?? load(entry).catch(nullIfUnusable),

    /** `purges` is for a text that replaces a different one. */
    async saving(
      info: DocumentInfo,
      { text, pageStarts, printMarks, slices }: EncodedText,
      { purges, onProgress }: Pick<FileWrite, 'purges' | 'onProgress'>,
    ): Promise<Change> {
      const { id } = info;
      const details: Details = { info, pageStarts, printMarks };
      const writes = [
        { path: textFile(id), slices, purges, onProgress },
        await recordWrite(documentFile(id), details, { purges }),
      ];
      return {
        writes,
        removals: [searchFile(id), ...(purges ? [positionDir(id)] : [])],
        onCommit() {
          drop(id);
          cache.set(id, { ...info, pageStarts, printMarks, text });
          writes.forEach(({ path }) => store.problems.forget(path));
        },
      };
    },

    async retitling(entry: DocumentInfo, titled: Titled): Promise<Change> {
      const info = { ...infoOf(entry), ...titled };
      const details = { ...(await readDetails(entry)), info };
      return {
        writes: [
          await recordWrite(documentFile(info.id), details, { purges: true }),
        ],
        onCommit: () => cache.delete(info.id),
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
