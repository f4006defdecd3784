import type { Device } from '../types/device';
import type { DataServices } from '../types/services';
import { createBoard } from './board/board';
import { createClipFile } from './board/clipFile';
import { createCatalog } from './library/catalog';
import { createDerivedFiles } from './library/derivedFiles';
import { createLibrary } from './library/library';
import { openLibrary } from './library/openLibrary';
import { createRunFiles } from './library/runFiles';
import { createRuns } from './library/runs';
import { createTexts } from './library/texts';
import { tryAgainLater } from './storage/explained';
import type { StorageParts } from './storage/parts';
import { createSettingsStore } from './storage/settingsStore';
import { createStore } from './storage/store';

export function createDataServices(device: Device): DataServices {
  const store = createStore(device, open);
  const catalog = createCatalog();
  const parts: StorageParts = {
    device,
    store,
    catalog,
    texts: createTexts(store, device.hasher),
    runFiles: createRunFiles(store, catalog),
    derived: createDerivedFiles(store, catalog, device.hasher),
    clipFile: createClipFile(store),
  };

  function forgetAll(): void {
    catalog.hold([]);
    parts.texts.forget();
    parts.runFiles.forget();
    parts.clipFile.forget();
  }

  /** An earlier try may have failed half-way. */
  function open(): Promise<void> {
    forgetAll();
    return openLibrary(parts);
  }

  return {
    library: createLibrary(parts),
    runs: createRuns(parts),
    board: createBoard(parts),
    settings: createSettingsStore(device.keyValues, store),
    async problems() {
      await store.turn(catalog.entries).catch(tryAgainLater);
      return store.problems.list();
    },
    deleteAllData: () => store.erase(forgetAll),
  };
}
