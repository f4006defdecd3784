import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Hasher } from '../../types/device';
import type { DocumentInfo } from '../../types/document';
import { tryAgainLater } from '../storage/explained';
import { searchFile } from '../storage/paths';
import { byteLengthOf } from '../storage/slices';
import type { Store } from '../storage/store';
import type { Catalog } from './catalog';

export type DerivedFiles = ReturnType<typeof createDerivedFiles>;

type TextVersion = Pick<DocumentInfo, 'id' | 'textHash'>;

const SEAL_LENGTH = 64;

function joined(slices: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(byteLengthOf(slices));
  let at = 0;
  for (const slice of slices) {
    whole.set(slice, at);
    at += slice.length;
  }
  return whole;
}

/**
 * What search derives from each text. It can be made again, so it needs no journal:
 * a hash at its start gives away one that is torn, damaged or of another text.
 */
export function createDerivedFiles(
  store: Store,
  catalog: Catalog,
  hasher: Hasher,
) {
  const { folder } = store;

  const sealOf = async ({ textHash }: TextVersion, bytes: Uint8Array) =>
    utf8fromString(await hasher.sha256([utf8fromString(textHash), bytes]));

  return {
    /** Null unless it holds just what was saved for this text. Needs no turn. */
    async read(version: TextVersion): Promise<Uint8Array | null> {
      const sealed = joined((await folder.read(searchFile(version.id))) ?? []);
      const bytes = sealed.slice(SEAL_LENGTH);
      const seal = await sealOf(version, bytes);
      return seal.every((byte, at) => byte === sealed[at]) ? bytes : null;
    },

    /** Takes its own turn. Does nothing once the text is gone, or on a full disk. */
    save: (version: TextVersion, bytes: Uint8Array): Promise<void> =>
      store
        .turn(async () => {
          const entry = await catalog.find(version.id);
          if (entry?.textHash === version.textHash) {
            const seal = await sealOf(version, bytes);
            await folder.write(searchFile(version.id), [seal, bytes]);
          }
        })
        .catch(tryAgainLater),
  };
}
