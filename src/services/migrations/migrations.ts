import type { AnyRecord } from '../storage/format';
import type { Store } from '../storage/store';
import { filesToFormat2 } from './format2/files';

interface Migration {
  to: number;
  /**
   * Defers a new file for each of the format before, so the next migration reads
   * those. It may have been stopped earlier, and then meets files of both formats.
   */
  files(store: Store): Promise<void>;
  settings(old: AnyRecord): object;
}

/** In order. None changes a stored text, hash or range. */
const MIGRATIONS: Migration[] = [
  {
    to: 2,
    files: filesToFormat2,
    settings: old => ({ ...old, showAllEvidence: false }),
  },
];

export async function migrateFiles(store: Store): Promise<void> {
  for (const migration of MIGRATIONS) {
    await migration.files(store);
  }
}

export const migrateSettings = (stored: AnyRecord): AnyRecord =>
  MIGRATIONS.reduce(
    (record, { to, settings }) =>
      record.version === to - 1 ? { ...settings(record), version: to } : record,
    stored,
  );
