/** Relative to the data folder, whose own path changes when iOS updates the app. */
export const LIBRARY_DIR = 'library';
export const INDEX_FILE = `${LIBRARY_DIR}/index.json`;
export const CLIPS_FILE = `${LIBRARY_DIR}/clips.json`;
export const SPARE_CLIPS_FILE = `${LIBRARY_DIR}/clips.spare.json`;
export const DOCUMENTS_DIR = `${LIBRARY_DIR}/documents`;

export const documentDir = (id: string) => `${DOCUMENTS_DIR}/${id}`;
export const documentFile = (id: string) => `${documentDir(id)}/document.json`;
export const textFile = (id: string) => `${documentDir(id)}/text.txt`;
export const searchFile = (id: string) => `${documentDir(id)}/search.bin`;
export const positionDir = (id: string) => `${documentDir(id)}/position`;
export const runsDir = (id: string) => `${documentDir(id)}/runs`;
export const runFile = (documentId: string, runId: string) =>
  `${runsDir(documentId)}/${runId}.json`;

export const PENDING_DIR = 'pending';
export const ERASE_MARK = 'erasing';

/** In the key-value store. */
export const SETTINGS_KEY = 'settings';
export const DAMAGED_SETTINGS_KEY = 'settings.damaged';
