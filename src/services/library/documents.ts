import type { DocumentInfo } from '../../types/document';
import { verifyingClipsOf } from '../board/verifyClips';
import type { StorageParts } from '../storage/parts';
import type { OnProgress } from '../storage/slices';
import { readRuns, withLead } from './runFiles';
import type { EncodedText } from './texts';

export type NewDocument = EncodedText & Omit<DocumentInfo, 'importedAt'>;

/** Adds the document, or replaces the one with its id. Call it inside a turn. */
export async function saveDocument(
  parts: StorageParts,
  { text, pageStarts, printMarks, slices, ...details }: NewDocument,
  onProgress?: OnProgress,
): Promise<void> {
  const { device, store, catalog, texts } = parts;
  const info = { ...details, importedAt: device.now().toISOString() };
  await store.commit(
    await texts.saving(
      info,
      { kind: info.kind, text, pageStarts, printMarks, slices },
      onProgress,
    ),
    await catalog.adding(withLead(info, await readRuns(store, info))),
    await verifyingClipsOf(parts, info.id, { text, hash: info.textHash }),
  );
}

/** Call it inside a turn. */
export async function removeDocument(
  parts: StorageParts,
  id: string,
): Promise<void> {
  const { store, catalog, texts } = parts;
  if (await catalog.find(id)) {
    await store.commit(
      texts.removing(id),
      await catalog.removing(id),
      await verifyingClipsOf(parts, id, null),
    );
  }
}
