import { MAX_PLACES_VISITED } from '../../constants/limits';
import type { Clip, Whereabouts } from '../../types/clip';
import type { SourceDocument, SourceText } from '../../types/document';
import { documentWordings } from './documentWording';
import { countOccurrences, exactRanges } from './occurrences';

/** A document's text as it is now, hashed afresh. */
export type CurrentText = Pick<
  SourceDocument,
  'id' | 'title' | 'text' | 'textHash'
>;

/** The range and hash stay as clipped: a changed clip is never moved by itself. */
export function withVerification(
  clip: Clip,
  current: CurrentText | null,
  now: Date,
): Clip {
  const lastVerifiedAt = now.toISOString();
  if (!current) {
    return { ...clip, status: 'unavailable', lastVerifiedAt };
  }
  const isInPlace =
    current.textHash === clip.sourceHash &&
    current.text.slice(clip.start, clip.end) === clip.quote;
  return {
    ...clip,
    documentId: current.id,
    documentTitle: current.title,
    status: isInPlace ? 'verified' : 'changed',
    lastVerifiedAt,
  };
}

export async function findQuote(
  { quote }: Clip,
  source: SourceText,
  pause?: () => Promise<void>,
): Promise<Whereabouts> {
  const limit = MAX_PLACES_VISITED;
  const places = countOccurrences(source.text, quote);
  return {
    places,
    ranges:
      places > 0
        ? exactRanges(source.text, quote, limit)
        : await documentWordings(source, quote, { pause, limit }),
  };
}
