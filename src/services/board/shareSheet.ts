import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { SHEET_FAILED } from '../../constants/messages/storage';
import { evidenceSheet } from '../../evidence/markdown/evidenceSheet';
import type { Clip } from '../../types/clip';
import { explained } from '../storage/explained';
import type { StorageParts } from '../storage/parts';
import { currentTextOf, verifyClipsOf } from './verifyClips';

/** The receiving app sees this name, and Android's share provider needs it in ASCII. */
const SHEET_NAME = 'citelamp-evidence.md';

/** Reads and hashes each document once, and holds one text at a time. */
async function verifyAll(parts: StorageParts, ids: string[]): Promise<Clip[]> {
  const { device, store, clipFile } = parts;
  const readChosen = async () =>
    (await clipFile.read()).filter(clip => ids.includes(clip.id));

  const chosen = await readChosen();
  const verified: Clip[] = [];
  for (const id of new Set(chosen.map(clip => clip.documentId))) {
    const current = await currentTextOf(parts, id);
    verified.push(...verifyClipsOf(id, chosen, current, device.now()));
  }
  await store.commit(await clipFile.updating(verified));
  return readChosen();
}

export async function shareSheet(
  parts: StorageParts,
  ids: string[],
): Promise<void> {
  const { device, store } = parts;
  const clips = await store.turn(() => verifyAll(parts, ids));
  await explained(SHEET_FAILED, async () => {
    const { files } = device;
    const path = `${files.cacheDir}/${SHEET_NAME}`;
    const sheet = evidenceSheet(clips, device.now());
    await files.makeDir(files.cacheDir);
    await files.write(path, utf8fromStringLoose(sheet));
    await device.shareSheet.shareMarkdownFile(path);
  });
}
