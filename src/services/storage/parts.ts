import type { Device } from '../../types/device';
import type { ClipFile } from '../board/clipFile';
import type { Catalog } from '../library/catalog';
import type { DerivedFiles } from '../library/derivedFiles';
import type { RunFiles } from '../library/runFiles';
import type { Texts } from '../library/texts';
import type { Store } from './store';

/** The owners of the stored files, which the services share. */
export interface StorageParts {
  device: Device;
  store: Store;
  catalog: Catalog;
  texts: Texts;
  runFiles: RunFiles;
  derived: DerivedFiles;
  clipFile: ClipFile;
}
