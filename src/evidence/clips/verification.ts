import type { Clip, Verification } from '../../types/clip';
import { countOccurrences } from './occurrences';

/** `current` is null when the clip's document is gone. */
export function verifyClip(
  { quote, start, end, sourceHash }: Clip,
  current: { text: string; hash: string } | null,
): Verification {
  if (!current) {
    return { status: 'unavailable' };
  }
  const { text, hash: currentHash } = current;
  return currentHash === sourceHash && text.slice(start, end) === quote
    ? { status: 'verified', currentHash }
    : { status: 'changed', currentHash, places: countOccurrences(text, quote) };
}

/** The range and hash stay as clipped: a changed clip is never moved by itself. */
export function withVerification(
  clip: Clip,
  { status }: Verification,
  now: Date,
): Clip {
  return { ...clip, status, lastVerifiedAt: now.toISOString() };
}
