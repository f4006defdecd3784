export const READ_FAILED =
  'Citelamp could not reach its stored files. Check that this device has free space, then try again.';
export const SAVE_FAILED =
  'This could not be saved, so nothing was changed. Check that this device has free space, then try again.';
export const SHEET_FAILED =
  'The evidence sheet could not be shared. Check that this device has free space, then try again.';
export const POSITION_NOT_SAVED =
  'Your place in this document could not be saved.';
export const ERASE_FAILED = 'Your data could not be deleted. Try again.';
export const ERASE_UNFINISHED =
  'Some data could not be deleted yet. Citelamp will finish deleting it the next time it opens.';

export const CLIP_GONE = 'This clip is no longer on the Evidence Board.';
export const RUN_INTERRUPTED = 'Interrupted';

export const INDEX_REBUILT =
  'The library list was damaged, so it was rebuilt from your documents.';
export const CLIPS_RESTORED =
  'The Evidence Board’s file was damaged and has been kept. These clips come from its spare copy, which may lack your last change.';

/** What each stored file is to the user. */
export const SUBJECTS = {
  library: 'The library',
  board: 'The Evidence Board',
  settings: 'The settings file',
  unknownDocument: 'A document',
  document: (title: string) => `“${title}”`,
  run: (title: string) => `A saved result for “${title}”`,
};

export const damagedMessage = (subject: string) =>
  `${subject} is damaged and cannot be opened. What remains of it has been kept.`;

export const newerMessage = (subject: string) =>
  `${subject} was saved by a newer version of Citelamp and has been left untouched. Update the app to open it.`;
