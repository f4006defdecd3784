import {
  withVerification,
  type CurrentText,
} from '../../evidence/clips/verification';
import type { Clip } from '../../types/clip';
import type { DocumentInfo } from '../../types/document';
import type { Change } from '../storage/change';
import type { StorageParts } from '../storage/parts';

/** The stored text of the clip's document or, if that is gone, of any with the clip's hash. */
export async function findSource(
  { texts }: StorageParts,
  { documentId, sourceHash }: Clip,
  library: DocumentInfo[],
): Promise<CurrentText | null> {
  const own = library.find(({ id }) => id === documentId);
  const current = own && (await texts.readAfresh(own));
  if (current) {
    return current;
  }
  for (const twin of library) {
    if (twin !== own && twin.textHash === sourceHash) {
      const found = await texts.readAfresh(twin);
      if (found?.textHash === sourceHash) {
        return found;
      }
    }
  }
  return null;
}

/** Reads and hashes a source once for all its clips, and holds one text at a time. */
export async function verifyingClips(
  parts: StorageParts,
  clips: Clip[],
  library: DocumentInfo[],
): Promise<Change> {
  const sourceKey = (clip: Clip) => clip.documentId + clip.sourceHash;
  const verified: Clip[] = [];
  for (const key of new Set(clips.map(sourceKey))) {
    const group = clips.filter(clip => sourceKey(clip) === key);
    const current = await findSource(parts, group[0], library);
    const now = parts.device.now();
    verified.push(...group.map(clip => withVerification(clip, current, now)));
  }
  return parts.clipFile.verifying(verified);
}

/** For a document that is about to be deleted. */
export async function verifyingClipsWithout(
  parts: StorageParts,
  documentId: string,
): Promise<Change> {
  const clips = (await parts.clipFile.readIfUsable()) ?? [];
  return verifyingClips(
    parts,
    clips.filter(clip => clip.documentId === documentId),
    parts.catalog.allBut(documentId),
  );
}

/** For a text that is about to be saved: its document's clips, and those that have lost this very text. */
export async function verifyingClipsAgainst(
  { device, clipFile }: StorageParts,
  next: CurrentText,
): Promise<Change> {
  const concerned = ((await clipFile.readIfUsable()) ?? []).filter(
    ({ documentId, status, sourceHash }) =>
      documentId === next.id ||
      (status === 'unavailable' && sourceHash === next.textHash),
  );
  return clipFile.verifying(
    concerned.map(clip => withVerification(clip, next, device.now())),
  );
}
