export const APP_VERSION = '1.3.0';

/** Of every stored file. docs/storage.md describes it. */
export const FORMAT_VERSION = 2;
