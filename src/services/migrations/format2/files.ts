import { newestFirst } from '../../library/catalog';
import { freeTitle, titleKey, titleKeysOf } from '../../library/titles';
import { createPause } from '../../pacing';
import { recordWrite } from '../../storage/change';
import { documentFile, INDEX_FILE, runFile } from '../../storage/paths';
import type { Store } from '../../storage/store';
import { migratedClips } from './clips';
import {
  documentRecord,
  indexRecord,
  runRecord,
  type Details,
  type Info,
  type RunRecord,
} from './records';
import { migratedRuns } from './runs';

/** Format 1 let documents share a title. The oldest keeps it. */
async function numberSharedTitles(infos: Info[], pause: () => Promise<void>) {
  const taken = titleKeysOf(infos);
  const seen = new Set<string>();
  for (const info of newestFirst(infos, each => each.importedAt).reverse()) {
    if (seen.has(titleKey(info.title))) {
      Object.assign(info, freeTitle(info.title, taken));
    }
    seen.add(titleKey(info.title));
    taken.add(titleKey(info.title));
    await pause();
  }
}

/** A file that is damaged is left as it is, to be reported when it is needed. */
export async function filesToFormat2(store: Store): Promise<void> {
  const pause = createPause();

  async function write(path: string, record: object): Promise<void> {
    const file = await recordWrite(path, { ...record, version: 2 });
    await store.defer([{ writes: [file] }]);
    await pause();
  }

  const index = (await store.readRecord(INDEX_FILE, indexRecord)).value;
  const ids = await store.documentIds();
  const documents = new Map<string, Details & { version?: number }>(
    index?.documents.map(info => [info.id, { info, pageStarts: [] }]),
  );
  for (const id of ids) {
    const { value } = await store.readRecord(documentFile(id), documentRecord);
    if (value) {
      documents.set(id, value);
    }
    await pause();
  }
  const infos = [...documents.values()].map(({ info }) => info);
  await numberSharedTitles(infos, pause);

  for (const id of ids) {
    const details = documents.get(id);
    if (details?.version === 1) {
      await write(documentFile(id), { ...details, printMarks: null });
    }
    const records: RunRecord[] = [];
    for (const path of await store.runPaths(id)) {
      const { value } = await store.readRecord(path, runRecord);
      records.push(...(value ? [value] : []));
    }
    for (const run of await migratedRuns(records, details?.info, pause)) {
      await write(runFile(id, run.id), { run });
    }
  }

  const board = await migratedClips(store, documents);
  for (const path of board?.paths ?? []) {
    await write(path, { clips: board?.clips });
  }

  if (index?.version === 1) {
    const entries = index.documents.map(entry => {
      const details = documents.get(entry.id);
      const pageCount = details?.pageStarts.length || null;
      return { ...entry, ...details?.info, pageCount };
    });
    await write(INDEX_FILE, { documents: entries });
  }
}
