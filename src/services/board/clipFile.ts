import { BOARD_FULL } from '../../constants/messages/clips';
import {
  CLIPS_RESTORED,
  CLIPS_SALVAGED,
  SUBJECTS,
} from '../../constants/messages/storage';
import { fitsOnBoard, serializeClips } from '../../evidence/clips/capacity';
import type { Clip } from '../../types/clip';
import { ExplainedError } from '../../types/errors';
import { newestFirst } from '../library/catalog';
import type { Change, Purging } from '../storage/change';
import { salvage } from '../storage/format';
import { CLIPS_FILE, SPARE_CLIPS_FILE } from '../storage/paths';
import { isDamage, nullIfUnusable } from '../storage/problems';
import { clipFields, clipsRecord } from '../storage/records';
import { encodeUtf8 } from '../storage/slices';
import type { Store } from '../storage/store';

export type ClipFile = ReturnType<typeof createClipFile>;

const byId = (clips: Clip[]) => new Map(clips.map(clip => [clip.id, clip]));

export function withUpdates(clips: Clip[], updates: Clip[]): Clip[] {
  const updated = byId(updates);
  return clips.map(clip => updated.get(clip.id) ?? clip);
}

/** Their documents may have been deleted or replaced while the board was shut. */
function salvagedClips(...remains: Uint8Array[][]): Clip[] {
  const found = byId(remains.flatMap(each => salvage(each, clipFields)));
  return newestFirst([...found.values()], clip => clip.createdAt).map(clip => ({
    ...clip,
    status: 'unchecked',
  }));
}

/** The one file of clips. Nothing else can rebuild it, so every save also writes a spare. */
export function createClipFile(store: Store) {
  const { problems } = store;
  let loaded: Clip[] | undefined;

  async function changeTo(clips: Clip[], purging?: Purging): Promise<Change> {
    const slices = await encodeUtf8(serializeClips(clips));
    const isRedundant = !problems.has(CLIPS_FILE);
    return {
      writes: [
        { ...purging, path: CLIPS_FILE, slices },
        { ...purging, path: SPARE_CLIPS_FILE, slices, isRedundant },
      ],
      onCommit: () => (loaded = clips),
    };
  }

  async function repairedWith(clips: Clip[]): Promise<Clip[]> {
    await store.defer([await changeTo(clips)]);
    await store.tryToCatchUp();
    return clips;
  }

  async function load(): Promise<Clip[]> {
    const main = await store.readRecord(CLIPS_FILE, clipsRecord);
    if (main.fault === null) {
      return (await store.folder.exists(SPARE_CLIPS_FILE))
        ? main.value.clips
        : repairedWith(main.value.clips);
    }
    const spare = await store.readRecord(SPARE_CLIPS_FILE, clipsRecord);
    if (main.fault === 'newer' || spare.fault === 'newer') {
      throw problems.reportUnusable(CLIPS_FILE, 'newer', SUBJECTS.board);
    }
    if (spare.fault === null) {
      problems.report(CLIPS_FILE, CLIPS_RESTORED);
      return repairedWith(spare.value.clips);
    }
    if (main.fault === 'missing' && spare.fault === 'missing') {
      return [];
    }
    const clips = salvagedClips(spare.remains, main.remains);
    if (clips.length === 0) {
      problems.reportUnusable(SPARE_CLIPS_FILE, 'damaged', SUBJECTS.board);
      throw problems.reportUnusable(CLIPS_FILE, 'damaged', SUBJECTS.board);
    }
    problems.report(CLIPS_FILE, CLIPS_SALVAGED);
    problems.report(SPARE_CLIPS_FILE, CLIPS_SALVAGED);
    return repairedWith(clips);
  }

  /** Rejects with an `UnusableFile` if the clips are past saving or from a newer version. */
  const read = async () => (loaded ??= await load());

  /** For changes to documents, which such a board does not stop. */
  const readIfUsable = () => read().catch(nullIfUnusable);

  async function changeIfFits(clips: Clip[], purging?: Purging) {
    if (!fitsOnBoard(clips)) {
      throw new ExplainedError(BOARD_FULL);
    }
    return changeTo(clips, purging);
  }

  return {
    read,
    readIfUsable,
    changeIfFits,

    /** Never fails on a full board: a clip that has found a new source then keeps its old title. */
    async verifying(verified: Clip[]): Promise<Change> {
      if (verified.length === 0) {
        return {};
      }
      const before = await read();
      const after = withUpdates(before, verified);
      const titleBefore = (at: number) => before[at].documentTitle;
      const fits =
        after.every((clip, at) => clip.documentTitle === titleBefore(at)) ||
        fitsOnBoard(after);
      return changeTo(
        fits
          ? after
          : after.map((clip, at) => ({
              ...clip,
              documentTitle: titleBefore(at),
            })),
      );
    },

    async retitling(
      documentId: string,
      documentTitle: string,
    ): Promise<Change> {
      const clips = (await readIfUsable()) ?? [];
      const retitled = clips
        .filter(clip => clip.documentId === documentId)
        .map(clip => ({ ...clip, documentTitle }));
      return retitled.length > 0
        ? changeIfFits(withUpdates(clips, retitled), { purges: true })
        : {};
    },

    async removing(id: string): Promise<Change> {
      const kept = (await readIfUsable())?.filter(clip => clip.id !== id);
      return kept ? changeTo(kept, { purges: true }) : {};
    },

    async startAfresh(): Promise<void> {
      const clips = await read().catch(error =>
        isDamage(error) ? [] : Promise.reject(error),
      );
      await store.commit(await changeTo(clips));
      [CLIPS_FILE, SPARE_CLIPS_FILE].forEach(problems.forget);
    },

    forget: () => (loaded = undefined),
  };
}
