import { toHex } from '@exodus/bytes/hex.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeepAwake } from '../../../src/services/device/keepAwake';
import type { Device } from '../../../src/types/device';
import { createPdfjsText } from '../../pdf/pdfjsText';
import { createBrowserInbox, createBrowserPicker } from './browserPicker';
import { createBrowserShareSheet } from './browserShareSheet';
import { createBrowserFiles, readWhole } from './files/browserFiles';
import { rememberLaunchAppearance } from './launchAppearance';

async function sha256(parts: Uint8Array[]) {
  const joined = await new Blob(parts as BlobPart[]).arrayBuffer();
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', joined)));
}

let wakeLock: Promise<WakeLockSentinel | null> | undefined;

/** A browser may refuse, as it does for a hidden page. The work goes on without. */
function keepScreenOn(isOn: boolean) {
  wakeLock?.then(lock => lock?.release());
  wakeLock = isOn
    ? navigator.wakeLock?.request('screen').catch(() => null)
    : undefined;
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
    inbox: createBrowserInbox(files),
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
    keepAwake: createKeepAwake(keepScreenOn),
    newId: () => crypto.randomUUID(),
    now: () => new Date(),
  };
}
