import { randomUUID } from 'node:crypto';
import { basename, resolve } from 'node:path';
import type { Device, PickedFile } from '../../src/types/device';
import { createStandInModel } from '../../test/support/standInModel';
import { nodePdfText } from '../pdf/nodePdfText';
import { pdfboxText } from '../pdfbox/pdfboxText';
import { createMemoryKeyValues } from './memoryKeyValues';
import { createNodeFiles } from './nodeFiles';
import { nodeHasher } from './nodeHasher';

interface NodeDevice extends Device {
  /** Sets the files that the picker returns next. */
  queuePick(paths: string[]): void;
}

const ignore = async () => {};

/** The file is read where it lies, so there is no copy to clear. */
export function pickedFileAt(path: string): PickedFile {
  return {
    name: basename(path),
    type: null,
    size: null,
    copy: async () => resolve(path),
    discard: ignore,
  };
}

/** Files are kept under `rootDir`. Settings last as long as the device object. */
export function createNodeDevice(rootDir: string): NodeDevice {
  const picks: string[][] = [];
  return {
    ...createStandInModel({}),
    files: createNodeFiles(rootDir),
    picker: {
      pick: async () => (picks.shift() ?? []).map(pickedFileAt),
      clearCopies: ignore,
    },
    inbox: { take: async () => [], onArrival: () => ignore },
    queuePick: paths => picks.push(paths),
    pdfText: process.env.PDF_READER === 'pdfbox' ? pdfboxText : nodePdfText,
    hasher: nodeHasher,
    shareSheet: { shareText: ignore, shareMarkdownFile: ignore },
    keyValues: createMemoryKeyValues(),
    copyText: ignore,
    rememberLaunchAppearance: ignore,
    keepAwake: () => ignore,
    newId: randomUUID,
    now: () => new Date(),
  };
}
