import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { SHEET_FAILED } from '../../constants/messages/storage';
import { evidenceSheet } from '../../evidence/markdown/evidenceSheet';
import { explained } from '../storage/explained';
import type { StorageParts } from '../storage/parts';
import { verifyingClips } from './verifyClips';

/** The receiving app sees this name, and Android's share provider needs it in ASCII. */
const SHEET_NAME = 'citelamp-evidence.md';

export function shareSheet(parts: StorageParts, ids: string[]): Promise<void> {
  const { device, store, catalog, clipFile } = parts;
  const { files } = device;
  const path = `${files.cacheDir}/${SHEET_NAME}`;
  const readChosen = async () =>
    (await clipFile.read()).filter(clip => ids.includes(clip.id));

  /** Resolves to false if the clips have been deleted meanwhile. */
  async function verifyAndWrite(): Promise<boolean> {
    const chosen = await readChosen();
    if (chosen.length === 0) {
      return false;
    }
    await store.commit(
      await verifyingClips(parts, chosen, await catalog.entries()),
    );
    const sheet = evidenceSheet(await readChosen(), device.now());
    await files.makeDir(files.cacheDir);
    await files.write(path, utf8fromStringLoose(sheet));
    return true;
  }

  return explained(SHEET_FAILED, async () => {
    // Written within the turn, so that any deletion that follows finds the file.
    if (await store.turn(verifyAndWrite)) {
      await device.shareSheet.shareMarkdownFile(path);
    }
  });
}
