import type { Device } from '../../types/device';

/** The system has one switch, and a run and an import can overlap. */
export function createKeepAwake(
  keepScreenOn: (isOn: boolean) => void,
): Device['keepAwake'] {
  const holders = new Set<symbol>();
  return () => {
    const holder = Symbol();
    holders.add(holder);
    if (holders.size === 1) {
      keepScreenOn(true);
    }
    return () => {
      if (holders.delete(holder) && holders.size === 0) {
        keepScreenOn(false);
      }
    };
  };
}
