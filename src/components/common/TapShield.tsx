import { createContext, useSyncExternalStore } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function setTimer(next: typeof timer): void {
  clearTimeout(timer);
  timer = next;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** For when what lies under the finger changes, so that a double tap does not act on it too. */
export function ignoreSecondTap(): void {
  setTimer(setTimeout(() => setTimer(undefined), DOUBLE_TAP_MS));
}

export const InOverlay = createContext(false);

/** Lies over a window and takes that second tap. Each dialog and sheet is a window of its own. */
export function TapShield() {
  const raised = useSyncExternalStore(subscribe, () => timer !== undefined);
  return (
    raised && (
      <View
        onStartShouldSetResponder={() => true}
        className="absolute inset-0"
      />
    )
  );
}
