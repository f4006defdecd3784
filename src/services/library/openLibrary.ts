import {
  INDEX_REBUILT,
  recoveredTitle,
  SUBJECTS,
} from '../../constants/messages/storage';
import { libraryLead } from '../../evidence/results/lead';
import type { DocumentInfo, LibraryEntry } from '../../types/document';
import { migrateFiles } from '../migrations/migrations';
import { salvage } from '../storage/format';
import type { StorageParts } from '../storage/parts';
import {
  documentDir,
  documentFile,
  INDEX_FILE,
  textFile,
} from '../storage/paths';
import { documentInfo, documentRecord, indexRecord } from '../storage/records';
import { byteLengthOf } from '../storage/slices';
import { newestFirst } from './catalog';
import { repeatDeletions } from './deletions';

const OPENING_WORDS = /[\p{L}\p{N}].{0,39}/u;

/** For a document of which no title, kind or hash is left. Null for an empty folder. */
async function infoFromText(
  { device, store }: StorageParts,
  id: string,
): Promise<DocumentInfo | null> {
  if ((await store.folder.list(documentDir(id))).length === 0) {
    return null;
  }
  const { text = '', slices = [] } =
    (await store.readText(textFile(id))).value ?? {};
  return {
    id,
    title: recoveredTitle(
      OPENING_WORDS.exec(text.slice(0, 1000))?.[0].trim() ?? '',
    ),
    kind: 'text',
    isSample: false,
    importedAt: device.now().toISOString(),
    textHash: text && (await device.hasher.sha256(slices)),
    byteSize: byteLengthOf(slices),
  };
}

async function entriesFromFolders(
  parts: StorageParts,
  ids: string[],
  remainsOfIndex: Uint8Array[],
): Promise<LibraryEntry[]> {
  const { store, runFiles } = parts;
  const stillListed = salvage(remainsOfIndex, documentInfo);
  const entries: LibraryEntry[] = [];
  for (const id of ids) {
    const record = await store.readRecord(documentFile(id), documentRecord);
    if (record.fault === 'newer') {
      throw store.problems.reportUnusable(
        INDEX_FILE,
        'newer',
        SUBJECTS.library,
      );
    }
    const known =
      record.fault === null
        ? [record.value.info]
        : [...salvage(record.remains, documentInfo), ...stillListed];
    const info =
      known.find(each => each.id === id) ?? (await infoFromText(parts, id));
    if (info) {
      entries.push({
        ...info,
        lead: libraryLead(await runFiles.read(info), info.textHash),
        pageCount: record.value?.pageStarts.length || null,
      });
    }
  }
  return entries;
}

async function loadCatalog(parts: StorageParts): Promise<void> {
  const { store, catalog } = parts;
  const readIndex = () => store.readRecord(INDEX_FILE, indexRecord);
  const stored = await readIndex();
  if (stored.fault === null) {
    catalog.hold(stored.value.documents);
    return;
  }
  if (stored.fault === 'newer') {
    throw store.problems.reportUnusable(INDEX_FILE, 'newer', SUBJECTS.library);
  }

  // Without a sound and current index, any file may be older and any folder unlisted.
  await migrateFiles(store);
  const index = await readIndex();
  const listed = index.value?.documents ?? [];
  const listedIds = new Set(listed.map(({ id }) => id));
  const found = await entriesFromFolders(
    parts,
    (await store.documentIds()).filter(id => !listedIds.has(id)),
    index.fault === null ? [] : index.remains,
  );
  catalog.hold(listed);
  if (index.fault === 'damaged') {
    store.problems.report(INDEX_FILE, INDEX_REBUILT);
  }
  if (index.fault === 'damaged' || found.length > 0) {
    const all = newestFirst([...listed, ...found], entry => entry.importedAt);
    await store.defer([await catalog.changeTo(all)]);
  }
}

/** It only reads and defers, so one that fails leaves the files as they were. */
export async function openLibrary(parts: StorageParts): Promise<void> {
  await loadCatalog(parts);
  await repeatDeletions(parts);
}
