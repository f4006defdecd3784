import { verifyingClipsWithout } from '../board/verifyClips';
import type { Change } from '../storage/change';
import type { StorageParts } from '../storage/parts';
import { documentFile, ROOT_DIR, runFile } from '../storage/paths';

interface Deletion {
  changes: Change[];
  doomedFile?: string;
}

/** Each can be worked out again when part of it is already done. */
const DELETIONS = {
  document: async (parts: StorageParts, [id]: string[]): Promise<Deletion> => ({
    changes: [
      parts.texts.removing(id),
      await parts.catalog.changeTo(parts.catalog.allBut(id), { purges: true }),
      await verifyingClipsWithout(parts, id),
    ],
    doomedFile: documentFile(id),
  }),

  async run(
    { catalog, runFiles }: StorageParts,
    [documentId, runId]: string[],
  ): Promise<Deletion> {
    const entry = await catalog.find(documentId);
    return {
      changes: entry ? await runFiles.removing(entry, runId) : [],
      doomedFile: runFile(documentId, runId),
    };
  },

  async clip({ clipFile }: StorageParts, [id]: string[]): Promise<Deletion> {
    const change = await clipFile.removing(id);
    return {
      changes: [change],
      doomedFile: change.writes?.find(write => write.isRedundant)?.path,
    };
  },
};

type Kind = keyof typeof DELETIONS;

const MARK = 'deleting';

const isKind = (name: string): name is Kind => name in DELETIONS;

/** The commit is a file name, so it needs no free space. Call it inside a turn. */
export async function deleteStored(
  parts: StorageParts,
  kind: Kind,
  ...ids: string[]
): Promise<void> {
  const { changes, doomedFile } = await DELETIONS[kind](parts, ids);
  const mark = [MARK, kind, ...ids].join('.');
  await parts.store.defer(changes, { mark, doomedFile });
  await parts.store.tryToCatchUp();
}

/** Those that an earlier launch could not finish. */
export async function repeatDeletions(parts: StorageParts): Promise<void> {
  for (const mark of await parts.store.folder.list(ROOT_DIR)) {
    const [first, kind, ...ids] = mark.split('.');
    if (first === MARK && isKind(kind) && ids.every(Boolean)) {
      const { changes } = await DELETIONS[kind](parts, ids);
      await parts.store.defer(changes, { mark });
    }
  }
}
