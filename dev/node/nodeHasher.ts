import { createHash } from 'node:crypto';
import { createPause } from '../../src/services/pacing';
import type { Hasher } from '../../src/types/device';

export const nodeHasher: Hasher = {
  async sha256(parts) {
    const pause = createPause();
    const hash = createHash('sha256');
    for (const part of parts) {
      hash.update(part);
      await pause();
    }
    return hash.digest('hex');
  },
};
