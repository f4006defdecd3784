import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message when it appears. A browser does that for the `alert` and `status` roles. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
