import { CLIPS_RESTORED, SUBJECTS } from '../../constants/messages/storage';
import { serializeClips } from '../../evidence/clips/capacity';
import type { Clip } from '../../types/clip';
import { ExplainedError } from '../../types/errors';
import type { Change } from '../storage/change';
import { CLIPS_FILE, SPARE_CLIPS_FILE } from '../storage/paths';
import { clipsRecord } from '../storage/records';
import { encodeUtf8 } from '../storage/slices';
import type { Store } from '../storage/store';

export type ClipFile = ReturnType<typeof createClipFile>;

export function withUpdates(clips: Clip[], updates: Clip[]): Clip[] {
  const byId = new Map(updates.map(clip => [clip.id, clip]));
  return clips.map(clip => byId.get(clip.id) ?? clip);
}

/** The one file of clips. Nothing else can rebuild it, so the save before stays as a spare. */
export function createClipFile(store: Store) {
  let loaded: Clip[] | undefined;

  const readAt = (path: string) =>
    store.readRecord({ path, subject: SUBJECTS.board }, clipsRecord);

  async function load(): Promise<Clip[]> {
    const current = await readAt(CLIPS_FILE);
    if (current.fault === null) {
      return current.value.clips;
    }
    const spare = await readAt(SPARE_CLIPS_FILE);
    if (current.fault === 'missing' && spare.fault === 'missing') {
      return [];
    }
    if (current.fault === 'newer' || spare.fault !== null) {
      throw new ExplainedError(current.message);
    }
    store.problems.report(CLIPS_FILE, CLIPS_RESTORED);
    // The lost save may have been a verification.
    return spare.value.clips.map(clip => ({ ...clip, status: 'unchecked' }));
  }

  /** Rejects with an `ExplainedError` if the clips are damaged or from a newer version. */
  const read = async () => (loaded ??= await load());

  async function changeTo(clips: Clip[]): Promise<Change> {
    const slices = await encodeUtf8(serializeClips(clips));
    // An empty spare would make a damaged board look like an empty one.
    const wasEmpty = (await read()).length === 0;
    return {
      writes: wasEmpty
        ? [CLIPS_FILE, SPARE_CLIPS_FILE].map(path => ({ path, slices }))
        : [{ path: CLIPS_FILE, slices, keepOldAs: SPARE_CLIPS_FILE }],
      onCommit: () => (loaded = clips),
    };
  }

  return {
    read,
    changeTo,
    updating: async (updates: Clip[]) =>
      changeTo(withUpdates(await read(), updates)),
    forget: () => (loaded = undefined),
  };
}
