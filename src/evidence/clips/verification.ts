import type { Clip, Verification } from '../../types/clip';
import { countOccurrences } from './occurrences';

/** The clip's document as it is now, or null when it is gone. */
type Current = { text: string; hash: string } | null;

/** Takes no longer on a large document, unlike `verifyClip`. */
export function clipStatus(
  { quote, start, end, sourceHash }: Clip,
  current: Current,
): Verification['status'] {
  if (!current) {
    return 'unavailable';
  }
  return current.hash === sourceHash && current.text.slice(start, end) === quote
    ? 'verified'
    : 'changed';
}

/** In a changed document it also searches for the quote. */
export function verifyClip(clip: Clip, current: Current): Verification {
  if (!current) {
    return { status: 'unavailable' };
  }
  const { text, hash: currentHash } = current;
  return clipStatus(clip, current) === 'verified'
    ? { status: 'verified', currentHash }
    : {
        status: 'changed',
        currentHash,
        places: countOccurrences(text, clip.quote),
      };
}

/** The range and hash stay as clipped: a changed clip is never moved by itself. */
export function withVerification(
  clip: Clip,
  { status }: Pick<Verification, 'status'>,
  now: Date,
): Clip {
  return { ...clip, status, lastVerifiedAt: now.toISOString() };
}
