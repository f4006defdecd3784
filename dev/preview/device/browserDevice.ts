import { toHex } from '@exodus/bytes/hex.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../../../src/types/device';
import { createPdfjsText } from '../../pdf/pdfjsText';
import { createBrowserPicker } from './browserPicker';
import { createBrowserShareSheet } from './browserShareSheet';
import { createBrowserFiles, readWhole } from './files/browserFiles';
import { rememberLaunchAppearance } from './launchAppearance';

async function sha256(parts: Uint8Array[]) {
  const joined = await new Blob(parts as BlobPart[]).arrayBuffer();
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', joined)));
}

export function createBrowserDevice(
  modelSeams: Pick<Device, 'model' | 'modelSupport'>,
  libraryLost: Promise<void>,
): Device {
  const files = createBrowserFiles(libraryLost);
  const pdfjsRoot = new URL('pdfjs/', document.baseURI).href;
  return {
    ...modelSeams,
    files,
    picker: createBrowserPicker(files),
    pdfText: createPdfjsText({
      readBytes: path => readWhole(files, path),
      packageRoot: pdfjsRoot,
      workerSrc: `${pdfjsRoot}worker.mjs`,
    }),
    hasher: { sha256 },
    shareSheet: createBrowserShareSheet(files),
    keyValues: createAsyncStorage('citelamp'),
    copyText: text => navigator.clipboard.writeText(text),
    rememberLaunchAppearance,
    newId: () => crypto.randomUUID(),
    now: () => new Date(),
  };
}
