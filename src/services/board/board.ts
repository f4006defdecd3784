import { BOARD_FULL } from '../../constants/messages/clips';
import { DOCUMENT_GONE } from '../../constants/messages/general';
import { CLIP_GONE } from '../../constants/messages/storage';
import { fitsOnBoard } from '../../evidence/clips/capacity';
import { createClip, withNotes } from '../../evidence/clips/createClip';
import {
  verifyClip,
  withVerification,
} from '../../evidence/clips/verification';
import type { Clip, ClipDraft, ClipNotes } from '../../types/clip';
import { ExplainedError } from '../../types/errors';
import type { Board } from '../../types/services';
import type { StorageParts } from '../storage/parts';
import { withUpdates } from './clipFile';
import { shareSheet } from './shareSheet';
import { currentTextOf } from './verifyClips';

export function createBoard(parts: StorageParts): Board {
  const { device, store, catalog, texts, clipFile } = parts;

  async function find(id: string): Promise<Clip> {
    const clip = (await clipFile.read()).find(each => each.id === id);
    if (!clip) {
      throw new ExplainedError(CLIP_GONE);
    }
    return clip;
  }

  async function saveIfFits(clips: Clip[]): Promise<void> {
    if (!fitsOnBoard(clips)) {
      throw new ExplainedError(BOARD_FULL);
    }
    await store.commit(await clipFile.changeTo(clips));
  }

  async function add(draft: ClipDraft): Promise<Clip> {
    const entry = await catalog.find(draft.documentId);
    if (!entry) {
      throw new ExplainedError(DOCUMENT_GONE);
    }
    const clip = createClip(draft, await texts.read(entry), {
      id: device.newId(),
      now: device.now(),
    });
    await saveIfFits([clip, ...(await clipFile.read())]);
    return clip;
  }

  async function edit(id: string, notes: ClipNotes): Promise<void> {
    const edited = withNotes(await find(id), notes, device.now());
    await saveIfFits(withUpdates(await clipFile.read(), [edited]));
  }

  async function remove(id: string): Promise<void> {
    const kept = (await clipFile.read()).filter(clip => clip.id !== id);
    await store.commit(await clipFile.changeTo(kept));
  }

  async function verify(id: string) {
    const clip = await find(id);
    const current = await currentTextOf(parts, clip.documentId);
    const verification = verifyClip(clip, current);
    const verified = withVerification(clip, verification, device.now());
    await store.commit(await clipFile.updating([verified]));
    return verification;
  }

  return {
    list: () => store.turn(clipFile.read),
    add: draft => store.turn(() => add(draft)),
    edit: (id, notes) => store.turn(() => edit(id, notes)),
    remove: id => store.turn(() => remove(id)),
    verify: id => store.turn(() => verify(id)),
    shareSheet: ids => shareSheet(parts, ids),
  };
}
