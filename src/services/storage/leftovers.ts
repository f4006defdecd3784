import type { Device } from '../../types/device';
import { removeIfPresent } from './folder';

/** An export outlives its share sheet, because the receiving app may read it late. */
export async function clearCopiesAndExports({
  files,
  picker,
}: Device): Promise<void> {
  await removeIfPresent(files, files.cacheDir);
  await picker.clearCopies();
}
