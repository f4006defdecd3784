/** Relative to the data folder, whose own path changes when iOS updates the app. */
export const ROOT_DIR = '';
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

/** How the names of a file's damaged copies begin. */
export const setAsidePrefix = (path: string) => `${path}.damaged-`;

export const PENDING_DIR = 'pending';
export const ERASE_MARK = 'erasing';

/** In the key-value store. */
export const SETTINGS_KEY = 'settings';
export const DAMAGED_SETTINGS_KEY = 'settings.damaged';

export const parentOf = (path: string) =>
  path.slice(0, Math.max(0, path.lastIndexOf('/')));
export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const foldersAbove = (path: string): string[] =>
  path === ROOT_DIR ? [] : [parentOf(path), ...foldersAbove(parentOf(path))];

export const isWithin = (path: string, fileOrFolder: string) =>
  path === fileOrFolder || path.startsWith(`${fileOrFolder}/`);
