export const MAX_FILE_BYTES = 20_000_000;

/** A small PDF can unpack to far more text than its size suggests. */
export const MAX_PDF_PAGES = 10_000;
export const MAX_PDF_CHARACTERS = 20_000_000;

/** Typed limits count code points. */
export const MIN_PASSAGE_LENGTH = 3;
export const MAX_TOPIC_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 255;
export const MAX_QUESTION_LENGTH = 500;

export const MAX_OCCURRENCES = 32;
/** Of a changed clip's places, how many the Reader steps through. */
export const MAX_PLACES_VISITED = 1000;
export const MAX_CLIPS = 256;
export const MAX_CLIP_BYTES = 1_048_576;

export const RUN_TIME_LIMIT_MS = 60_000;
