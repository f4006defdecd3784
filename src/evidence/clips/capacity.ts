import { utf8fromString } from '@exodus/bytes/utf8.js';
import { MAX_CLIP_BYTES, MAX_CLIPS } from '../../constants/limits';
import { FORMAT_VERSION } from '../../constants/version';
import type { Clip } from '../../types/clip';

const LONGEST_VERIFICATION: Pick<Clip, 'status' | 'lastVerifiedAt'> = {
  status: 'unavailable',
  lastVerifiedAt: new Date(0).toISOString(),
};

/** The content of the stored clips file. */
export function serializeClips(clips: object[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, clips });
}

export function clipBytes(clips: object[]): number {
  return utf8fromString(serializeClips(clips)).length;
}

/** Leaves room for every clip's verification, so that Verify never fails on a full board. */
export function fitsOnBoard(clips: object[]): boolean {
  const atLongest = clips.map(clip => ({ ...clip, ...LONGEST_VERIFICATION }));
  return clips.length <= MAX_CLIPS && clipBytes(atLongest) <= MAX_CLIP_BYTES;
}
