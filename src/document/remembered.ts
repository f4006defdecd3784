import type { SourceText } from '../types/document';

const MAX_SOURCES = 6;
const MAX_RESULTS = 512;

/**
 * Keeps recent results for each source object, and lets them go with it. A full
 * store is emptied, so that searching a whole library leaves little behind.
 */
export function remembered<Result>(
  compute: (source: SourceText, key: number) => Result,
): (source: SourceText, key?: number) => Result {
  let stores = new WeakMap<SourceText, Map<number, Result>>();
  let sourceCount = 0;
  return (source, key = 0) => {
    let store = stores.get(source);
    if (!store) {
      if (++sourceCount % MAX_SOURCES === 0) {
        stores = new WeakMap();
      }
      store = new Map();
      stores.set(source, store);
    }
    let result = store.get(key);
    if (result === undefined) {
      result = compute(source, key);
      if (store.size >= MAX_RESULTS) {
        store.clear();
      }
      store.set(key, result);
    }
    return result;
  };
}
