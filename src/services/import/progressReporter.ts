import type { ImportOptions, ImportProgress } from '../../types/importing';
import type { OnProgress } from '../storage/slices';

/** Throws once the import is cancelled. Reports each percent once, however many pages it spans. */
export function progressReporter(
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
