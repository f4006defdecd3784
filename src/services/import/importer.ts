import { Mutex } from 'async-mutex';
import { messageOf } from '../../constants/messages/general';
import {
  HAND_OVER_FAILED,
  PICKER_FAILED,
} from '../../constants/messages/importing';
import type { PickedFile } from '../../types/device';
import type {
  ImportConflict,
  ImportOptions,
  ImportProgress,
  ImportReport,
} from '../../types/importing';
import type { Library } from '../../types/services';
import { explained, tryAgainLater } from '../storage/explained';
import type { StorageParts } from '../storage/parts';
import type { OnProgress } from '../storage/slices';
import { importFile } from './importFile';

/** Throws once the import is cancelled. Reports each percent once, however many pages it spans. */
function progressReporter(
  { signal, onProgress }: ImportOptions,
  file: Omit<ImportProgress, 'fraction'>,
): OnProgress {
  let reported: number | undefined;
  return done => {
    signal.throwIfAborted();
    const fraction = Math.floor(done * 100) / 100;
    if (fraction !== reported) {
      reported = fraction;
      onProgress({ ...file, fraction });
    }
  };
}

/** One import runs at a time, wherever its files come from. */
export function createImporter(
  parts: StorageParts,
): Pick<Library, 'importPicked' | 'importHandedOver' | 'onHandOver'> {
  const { device, store } = parts;
  const imports = new Mutex();

  /** The screen may sleep while a question waits for its answer. */
  async function importAwake(
    file: PickedFile,
    { resolveConflict }: ImportOptions,
    advance: OnProgress,
  ) {
    let release = device.keepAwake();
    async function ask(conflict: ImportConflict) {
      release();
      const choice = await resolveConflict(conflict);
      release = device.keepAwake();
      return choice;
    }
    return importFile(parts, file, ask, advance).finally(() => release());
  }

  async function importAll(
    first: PickedFile[],
    options: ImportOptions,
  ): Promise<ImportReport> {
    const files = [...first];
    const ids = new Set<string | null>();
    const failures: ImportReport['failures'] = [];
    for (let index = 0; index < files.length; index++) {
      const file = files[index];
      const advance = progressReporter(options, {
        fileName: file.name,
        fileNumber: index + 1,
        fileCount: files.length,
      });
      try {
        ids.add(await importAwake(file, options, advance));
      } catch (error) {
        if (!options.signal.aborted) {
          failures.push({ fileName: file.name, message: messageOf(error) });
        }
      }
      await file.discard().catch(tryAgainLater);
      // Files handed over meanwhile join this import, which then ends in one report.
      if (!options.signal.aborted) {
        files.push(...(await device.inbox.take().catch(() => [])));
      }
    }
    return { documentIds: [...ids].filter(id => id !== null), failures };
  }

  // Launch clears the copies of files, so it must be over before there are new ones.
  return {
    async importPicked(options) {
      await store.recovered();
      const files = await explained(PICKER_FAILED, () => device.picker.pick());
      return imports.runExclusive(() => importAll(files, options));
    },
    importHandedOver: options =>
      imports.runExclusive(async () => {
        await store.recovered();
        const take = () => device.inbox.take();
        return importAll(await explained(HAND_OVER_FAILED, take), options);
      }),
    onHandOver: listener => device.inbox.onArrival(listener),
  };
}
