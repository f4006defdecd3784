import { POSITION_NOT_SAVED } from '../../constants/messages/storage';
import type { Library } from '../../types/services';
import { explained } from '../storage/explained';
import type { StorageParts } from '../storage/parts';
import { documentDir, positionDir } from '../storage/paths';

/**
 * The offset is the name of an empty file. Saving is then a single rename,
 * which needs no journal and cannot be left half-done.
 */
export function createPositions({
  store,
  catalog,
}: StorageParts): Pick<Library, 'readPosition' | 'savePosition'> {
  const { folder } = store;

  async function save(id: string, offset: number): Promise<void> {
    const dir = positionDir(id);
    const name = String(offset);
    // When a rename fails Android copies instead, and a kill then leaves two files.
    const [saved, ...strays] = await folder.list(dir);
    for (const stray of strays) {
      await folder.remove(`${dir}/${stray}`);
    }
    if (saved === undefined) {
      await folder.makeDir(dir);
      await folder.createMark(`${dir}/${name}`);
      await folder.flush(documentDir(id));
    } else if (saved !== name) {
      await folder.move(`${dir}/${saved}`, `${dir}/${name}`);
    }
    await folder.flush(dir);
  }

  return {
    readPosition: id =>
      store.turn(async () => {
        const [saved] = await folder.list(positionDir(id));
        return Number(saved) || 0;
      }),
    savePosition: (id, offset) =>
      store.turn(async () => {
        if (await catalog.find(id)) {
          await explained(POSITION_NOT_SAVED, () => save(id, offset));
        }
      }),
  };
}
