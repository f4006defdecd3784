import type { ClipStatus } from '../../types/clip';
import {
  MAX_CLIPS,
  MAX_NOTE_LENGTH,
  MAX_OCCURRENCES,
  MAX_TOPIC_LENGTH,
  MIN_PASSAGE_LENGTH,
} from '../limits';
import { counted, withCommas } from './numbers';

export const NO_EXACT_MATCH = 'No exact match (case-sensitive)';
export const TOO_MANY_MATCHES = `Showing first ${MAX_OCCURRENCES}; lengthen the passage`;
export const USE_DOCUMENT_WORDING = "Use the document's wording";

export const PASSAGE_TOO_SHORT = `Enter at least ${MIN_PASSAGE_LENGTH} characters.`;
export const PASSAGE_BLANK =
  'Enter some words. Spaces alone cannot be clipped.';
export const TOPIC_TOO_LONG = `Shorten the topic to ${MAX_TOPIC_LENGTH} characters or fewer.`;
export const NOTE_TOO_LONG = `Shorten the note to ${withCommas(MAX_NOTE_LENGTH)} characters or fewer.`;

export const TEXT_REPLACED =
  'This document has just been replaced. Open it again to clip from its new text.';

export const BOARD_EMPTY =
  'No clips yet — open a document and tap Clip evidence.';
export const BOARD_FULL = `Evidence Board is full (${MAX_CLIPS} clips / 1 MiB). Delete clips to add more.`;

export const HASH_CAPTION =
  'A hash identifies a text version and is not proof of authorship or truth.';

export const CLIP_STATUS_LABELS: Record<ClipStatus, string> = {
  unchecked: 'Unchecked',
  verified: 'Verified',
  changed: 'Changed',
  unavailable: 'Unavailable',
};

/** What a search for a clip's quote finds in a changed document. */
export function placesMessage(places: number): string {
  return places === 0
    ? 'Quote not found'
    : `Quote found at ${counted(places, 'place')}`;
}

export const sameWordsMessage = (places: number) =>
  `The same words stand at ${counted(places, 'place')}, with other line breaks or typography.`;

export const SHEET_TITLE = 'Evidence sheet';
export const NO_TOPIC = 'No topic';
