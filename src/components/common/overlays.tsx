import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;
/** iOS drops a window that is presented while another is still leaving. */
const BETWEEN_WINDOWS_MS = 80;

const listeners = new Set<() => void>();
let openCount = 0;
let shieldTimer: ReturnType<typeof setTimeout> | undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setShieldTimer(next: typeof shieldTimer): void {
  clearTimeout(shieldTimer);
  shieldTimer = next;
  listeners.forEach(listener => listener());
}

/** For when what lies under the finger changes, so that a double tap does not act on it too. */
export function ignoreSecondTap(): void {
  setShieldTimer(setTimeout(() => setShieldTimer(undefined), DOUBLE_TAP_MS));
}

/** Returns what to call when it closes. */
export function overlayOpened(): () => void {
  const count = (change: number) => {
    openCount += change;
    ignoreSecondTap();
  };
  count(1);
  return () => count(-1);
}

export const InOverlay = createContext(false);

export const useIsOverlaid = () =>
  useSyncExternalStore(subscribe, () => openCount > 0);

/** Lies over a window and takes that second tap. Each dialog and sheet is a window of its own. */
export function TapShield() {
  const raised = useSyncExternalStore(
    subscribe,
    () => shieldTimer !== undefined,
  );
  return (
    raised && (
      <View
        onStartShouldSetResponder={() => true}
        className="absolute inset-0"
      />
    )
  );
}

/** Holds a dialog back until every other dialog and sheet has closed. */
export function AfterOverlays({ children }: { children: ReactNode }) {
  const overlaid = useIsOverlaid();
  const [due, setDue] = useState(!overlaid && shieldTimer === undefined);

  useEffect(() => {
    if (!overlaid) {
      const timer = setTimeout(() => setDue(true), BETWEEN_WINDOWS_MS);
      return () => clearTimeout(timer);
    }
  }, [overlaid]);

  return due && children;
}
