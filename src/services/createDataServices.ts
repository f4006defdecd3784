import type { Device } from '../types/device';
import type { DataServices } from '../types/services';
import { createBoard } from './board/board';
import { createClipFile } from './board/clipFile';
import { createCatalog } from './library/catalog';
import { createDerivedFiles } from './library/derivedFiles';
import { createLibrary } from './library/library';
import { createRuns } from './library/runs';
import { createTexts } from './library/texts';
import { tryAgainLater } from './storage/explained';
import { createSettingsStore } from './storage/settingsStore';
import { createStore } from './storage/store';

export function createDataServices(device: Device): DataServices {
  const store = createStore(device);
  const catalog = createCatalog(store);
  const texts = createTexts(store, device.hasher);
  const clipFile = createClipFile(store);
  const derived = createDerivedFiles(store, catalog, device.hasher);
  const parts = { device, store, catalog, texts, derived, clipFile };

  return {
    library: createLibrary(parts),
    runs: createRuns(parts),
    board: createBoard(parts),
    settings: createSettingsStore(device.keyValues, store),
    async problems() {
      await store.turn(catalog.entries).catch(tryAgainLater);
      return store.problems.list();
    },
    deleteAllData: () =>
      store.erase(() => {
        catalog.forget();
        texts.forget();
        clipFile.forget();
      }),
  };
}
