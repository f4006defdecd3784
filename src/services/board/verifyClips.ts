import {
  clipStatus,
  withVerification,
} from '../../evidence/clips/verification';
import type { Clip } from '../../types/clip';
import { ExplainedError } from '../../types/errors';
import type { CurrentText } from '../library/texts';
import type { Change } from '../storage/change';
import type { StorageParts } from '../storage/parts';

/** What the document's text file holds now. Null if it is gone or cannot be read. */
export async function currentTextOf(
  { catalog, texts }: StorageParts,
  documentId: string,
): Promise<CurrentText | null> {
  const entry = await catalog.find(documentId);
  return entry ? texts.readAfresh(entry) : null;
}

/** Those of the clips that come from this document, verified against its text. */
export function verifyClipsOf(
  documentId: string,
  clips: Clip[],
  current: CurrentText | null,
  now: Date,
): Clip[] {
  return clips
    .filter(clip => clip.documentId === documentId)
    .map(clip =>
      withVerification(clip, { status: clipStatus(clip, current) }, now),
    );
}

/** For a document about to be replaced or deleted. A damaged board does not stop that. */
export async function verifyingClipsOf(
  { device, clipFile }: StorageParts,
  documentId: string,
  next: CurrentText | null,
): Promise<Change> {
  const clips = await clipFile.read().catch((error): Clip[] => {
    if (error instanceof ExplainedError) {
      return [];
    }
    throw error;
  });
  const verified = verifyClipsOf(documentId, clips, next, device.now());
  return verified.length > 0 ? clipFile.updating(verified) : {};
}
