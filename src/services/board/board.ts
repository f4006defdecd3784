import { DOCUMENT_GONE } from '../../constants/messages/general';
import { CLIP_GONE } from '../../constants/messages/storage';
import { unpaged } from '../../document/pages';
import { createClip, withNotes } from '../../evidence/clips/createClip';
import {
  findQuote,
  withVerification,
  type CurrentText,
} from '../../evidence/clips/verification';
import type {
  Clip,
  ClipDraft,
  ClipNotes,
  Verification,
} from '../../types/clip';
import { ExplainedError } from '../../types/errors';
import type { Board } from '../../types/services';
import { deleteStored } from '../library/deletions';
import { createPause } from '../pacing';
import type { StorageParts } from '../storage/parts';
import { nullIfUnusable } from '../storage/problems';
import { withUpdates } from './clipFile';
import { shareSheet } from './shareSheet';
import { findSource } from './verifyClips';

export function createBoard(parts: StorageParts): Board {
  const { device, store, catalog, texts, clipFile } = parts;

  async function find(id: string): Promise<Clip> {
    const clip = (await clipFile.read()).find(each => each.id === id);
    if (!clip) {
      throw new ExplainedError(CLIP_GONE);
    }
    return clip;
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
    const clips = [clip, ...(await clipFile.read())];
    await store.commit(await clipFile.changeIfFits(clips));
    return clip;
  }

  async function edit(id: string, notes: ClipNotes): Promise<void> {
    const edited = withNotes(await find(id), notes, device.now());
    const clips = withUpdates(await clipFile.read(), [edited]);
    await store.commit(await clipFile.changeIfFits(clips, { purges: true }));
  }

  async function saveVerification(id: string) {
    const stored = await find(id);
    const current = await findSource(parts, stored, await catalog.entries());
    const clip = withVerification(stored, current, device.now());
    await store.commit(await clipFile.verifying([clip]));
    return { clip, current };
  }

  /** A text that no longer matches its own hash is searched as it is. */
  async function readForSearch({ id, text }: CurrentText) {
    const entry = await catalog.find(id);
    const source = entry && (await texts.read(entry).catch(nullIfUnusable));
    return source ?? unpaged('text', text);
  }

  async function verify(id: string): Promise<Verification> {
    const { clip, current } = await store.turn(() => saveVerification(id));
    if (!current) {
      return { status: 'unavailable' };
    }
    const currentHash = current.textHash;
    if (clip.status === 'verified') {
      return { status: 'verified', currentHash };
    }
    const source = await store.turn(() => readForSearch(current));
    const found = await findQuote(clip, source, createPause());
    return { status: 'changed', currentHash, ...found };
  }

  return {
    list: () => store.turn(clipFile.read),
    add: draft => store.turn(() => add(draft)),
    edit: (id, notes) => store.turn(() => edit(id, notes)),
    remove: id => store.turn(() => deleteStored(parts, 'clip', id)),
    verify,
    shareSheet: ids => shareSheet(parts, ids),
    startAfresh: () => store.turn(clipFile.startAfresh),
  };
}
