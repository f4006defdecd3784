import type { KeyValueStore } from '../../src/types/device';

export function createMemoryKeyValues(
  values = new Map<string, string>(),
): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
