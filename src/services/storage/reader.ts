import type { z } from 'zod';
import type { Folder } from './folder';
import { parseRecord } from './format';
import { DOCUMENTS_DIR, runsDir } from './paths';
import { faultFrom, type Fault } from './problems';
import { decodeUtf8 } from './slices';

type Stored<T> =
  | { fault: null; value: T }
  | { fault: Fault; value: null; remains: Uint8Array[] };

const ID = /^[\w-]+$/;

/** Says what stored files hold. Each call rejects with a `FailedRead` if that is not known. */
export function createReader({ read, list }: Pick<Folder, 'read' | 'list'>) {
  async function readAs<T>(
    path: string,
    parse: (text: string, slices: Uint8Array[]) => T,
  ): Promise<Stored<T>> {
    const slices = await read(path);
    if (!slices) {
      return { fault: 'missing', value: null, remains: [] };
    }
    try {
      return { fault: null, value: parse(await decodeUtf8(slices), slices) };
    } catch (error) {
      return { fault: faultFrom(error), value: null, remains: slices };
    }
  }

  return {
    readText: (path: string) =>
      readAs(path, (text, slices) => ({ text, slices })),
    readRecord: <T>(path: string, schema: z.ZodType<T>) =>
      readAs(path, json => parseRecord(json, schema)),
    documentIds: async () =>
      (await list(DOCUMENTS_DIR)).filter(name => ID.test(name)),
    runPaths: async (documentId: string) =>
      (await list(runsDir(documentId)))
        .filter(name => name.endsWith('.json'))
        .map(name => `${runsDir(documentId)}/${name}`),
  };
}
