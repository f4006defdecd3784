import type { z } from 'zod';
import { damagedMessage } from '../../constants/messages/storage';
import type { Folder } from './folder';
import { parseRecord } from './format';
import { faultFrom, type Problems, type Reading } from './problems';

interface StoredFile {
  path: string;
  /** What the file is to the user. */
  subject: string;
  /** Whether its absence is damage. */
  required?: boolean;
}

/** Reads stored files, and reports those that cannot be used. */
export function createReader(folder: Folder, problems: Problems) {
  /** A read is tried twice, so that one passing error does not count as damage. */
  async function attempt<T>(
    { path, subject }: StoredFile,
    load: () => Promise<T>,
  ): Promise<Reading<T>> {
    try {
      return { fault: null, value: await load().catch(load) };
    } catch (error) {
      return (await folder.exists(path))
        ? faultFrom(error, subject)
        : { fault: 'missing', message: damagedMessage(subject) };
    }
  }

  async function read<T>(file: StoredFile, load: () => Promise<T>) {
    const reading = await attempt(file, load);
    if (reading.fault === null) {
      problems.forget(file.path);
    } else if (reading.fault !== 'missing' || file.required) {
      problems.report(file.path, reading.message);
    }
    return reading;
  }

  return {
    readText: (file: StoredFile) => read(file, () => folder.read(file.path)),
    readRecord: <T>(file: StoredFile, schema: z.ZodType<T>) =>
      read(file, async () =>
        parseRecord((await folder.read(file.path)).text, schema),
      ),
  };
}
