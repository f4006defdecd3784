import type { Library } from '../../types/services';
import { importPicked } from '../import/importPicked';
import type { StorageParts } from '../storage/parts';
import { removeDocument } from './documents';
import { createPositions } from './positions';
import { addSample } from './sample';
import { createTextSearch } from './searchText';

export function createLibrary(parts: StorageParts): Library {
  const { store, catalog, texts } = parts;

  async function read(id: string) {
    const entry = await catalog.find(id);
    return entry ? texts.read(entry) : null;
  }

  return {
    ...createPositions(parts),
    list: () => store.turn(catalog.entries),
    read: async id => texts.cached(id) ?? store.turn(() => read(id)),
    remove: id => store.turn(() => removeDocument(parts, id)),
    importPicked: options => importPicked(parts, options),
    addSample: () => store.turn(() => addSample(parts)),
    searchText: createTextSearch(parts),
  };
}
