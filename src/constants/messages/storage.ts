export const READ_FAILED =
  'Citelamp could not read its stored files just now. Nothing was changed. Try again.';
export const SAVE_FAILED =
  'This could not be saved, so nothing was changed. Check that this device has free space, then try again.';
export const SHEET_FAILED =
  'The evidence sheet could not be shared. Check that this device has free space, then try again.';
export const POSITION_NOT_SAVED =
  'Your place in this document could not be saved.';
export const DELETE_FAILED = 'This could not be deleted. Try again.';
export const ERASE_FAILED = 'Your data could not be deleted. Try again.';
export const ERASE_UNFINISHED =
  'Some data could not be deleted yet. Citelamp will finish deleting it the next time it opens.';

export const CLIP_GONE = 'This clip is no longer on the Evidence Board.';
export const RUN_INTERRUPTED = 'Interrupted';

export const INDEX_REBUILT =
  'The library list was damaged, so it was rebuilt from your documents.';
export const CLIPS_RESTORED =
  'The Evidence Board’s file was damaged, so its clips were restored from the spare copy.';
export const CLIPS_SALVAGED =
  'The Evidence Board’s file and its spare copy were damaged. The board shows the clips that were still whole, and others may be missing.';

export const detailsRestored = (title: string) =>
  `The details of “${title}” were damaged, but its text is whole. If it had page numbers, import the file again to get them back.`;
export const recoveredTitle = (opening: string) =>
  opening ? `Recovered: ${opening}` : 'Recovered document';

/** What each stored file is to the user. */
export const SUBJECTS = {
  library: 'The library',
  board: 'The Evidence Board',
  settings: 'The settings file',
  document: (title: string) => `“${title}”`,
  run: (title: string) => `A saved result for “${title}”`,
};

export const damagedMessage = (subject: string) =>
  `${subject} is damaged and cannot be opened. What remains of it has been kept.`;

export const newerMessage = (subject: string) =>
  `${subject} was saved by a newer version of Citelamp and has been left untouched. Update the app to open it.`;
