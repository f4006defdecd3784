import type { PickedFile } from '../../types/device';
import type { DocumentInfo } from '../../types/document';
import type { ImportConflict, ImportOptions } from '../../types/importing';
import { saveDocument, type IncomingDocument } from '../library/documents';
import { saveSearchFilter } from '../library/searchFilters';
import { titleKey } from '../library/titles';
import type { StorageParts } from '../storage/parts';
import { nullIfUnusable } from '../storage/problems';
import type { OnProgress } from '../storage/slices';
import { hashText } from './hashText';
import { readPickedFile } from './readPickedFile';

/** Of the progress shown. The rest is for saving. */
const READING_SHARE = 0.75;

function findConflict(
  library: DocumentInfo[],
  { title, kind, textHash }: IncomingDocument,
): Pick<ImportConflict, 'kind' | 'existing'> | null {
  const sameText = library.find(entry => entry.textHash === textHash);
  if (sameText) {
    return { kind: 'sameText', existing: sameText };
  }
  const isSame = (other = '') => titleKey(other) === titleKey(title);
  const ofKind = library.filter(entry => entry.kind === kind);
  const sameTitle =
    ofKind.find(entry => isSame(entry.title)) ??
    ofKind.find(entry => isSame(entry.unnumberedTitle));
  return sameTitle ? { kind: 'sameTitle', existing: sameTitle } : null;
}

/** Whether the stored document opens, and has all that the file would give it. */
async function isWhole(
  { store, texts }: StorageParts,
  existing: DocumentInfo,
  { pageStarts, printMarks }: IncomingDocument,
): Promise<boolean> {
  const stored = await store
    .turn(() => texts.read(existing))
    .catch(nullIfUnusable);
  return (
    stored !== null &&
    stored.pageStarts.length >= pageStarts.length &&
    (stored.printMarks !== null || printMarks === null)
  );
}

/** Resolves to the document to open, or null if the user skips the file. */
export async function importFile(
  parts: StorageParts,
  file: PickedFile,
  resolveConflict: ImportOptions['resolveConflict'],
  advance: OnProgress,
): Promise<string | null> {
  const { device, store, catalog } = parts;
  advance(0);
  const content = await readPickedFile(device, file, fraction =>
    advance(fraction * READING_SHARE),
  );
  const hashed = await hashText(device.hasher, content.text);
  const incoming = { ...content, ...hashed, isSample: false };
  advance(READING_SHARE);

  const conflict = findConflict(await store.turn(catalog.entries), incoming);
  const choice =
    conflict &&
    (await resolveConflict({
      ...conflict,
      fileName: file.name,
      byteSize: content.byteSize,
    }));
  if (choice === 'skip') {
    return null;
  }
  const chosen = choice === 'existing' ? conflict : null;
  const id = chosen?.existing.id ?? device.newId();
  if (
    chosen?.kind === 'sameText' &&
    (await isWhole(parts, chosen.existing, incoming))
  ) {
    return id;
  }
  await store.turn(() =>
    saveDocument(parts, id, incoming, fraction =>
      advance(READING_SHARE + fraction * (1 - READING_SHARE)),
    ),
  );
  // Not awaited, so that the document opens meanwhile.
  saveSearchFilter(parts, { id });
  return id;
}
