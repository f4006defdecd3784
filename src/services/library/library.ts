import type { Library } from '../../types/services';
import { createImporter } from '../import/importer';
import type { StorageParts } from '../storage/parts';
import { deleteStored } from './deletions';
import { addSample, renameDocument } from './documents';
import { createPositions } from './positions';
import { createTextSearch } from './searchText';

export function createLibrary(parts: StorageParts): Library {
  const { store, catalog, texts } = parts;

  async function read(id: string) {
    const entry = await catalog.find(id);
    return entry ? texts.read(entry) : null;
  }

  async function remove(id: string) {
    if (await catalog.find(id)) {
      await deleteStored(parts, 'document', id);
    }
  }

  return {
    ...createPositions(parts),
    ...createImporter(parts),
    list: () => store.turn(catalog.entries),
    read: async id => texts.cached(id) ?? store.turn(() => read(id)),
    remove: id => store.turn(() => remove(id)),
    rename: (id, title) => store.turn(() => renameDocument(parts, id, title)),
    addSample: () => store.turn(() => addSample(parts)),
    searchText: createTextSearch(parts),
  };
}
