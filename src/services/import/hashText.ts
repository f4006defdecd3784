import type { Hasher } from '../../types/device';
import { encodeUtf8 } from '../storage/slices';

/** The hash is taken of the very bytes that will be stored. */
export async function hashText(
  hasher: Hasher,
  text: string,
): Promise<{ textHash: string; slices: Uint8Array[] }> {
  const slices = await encodeUtf8(text);
  return { textHash: await hasher.sha256(slices), slices };
}
