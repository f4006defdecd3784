import { createHash } from 'react-native-quick-crypto';
import type { Hasher } from '../../types/device';
import { createPause } from '../pacing';

export const phoneHasher: Hasher = {
  async sha256(parts) {
    const hash = createHash('sha256');
    const pause = createPause();
    for (const part of parts) {
      hash.update(part);
      await pause();
    }
    return hash.digest('hex');
  },
};
