import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks on a phone. A browser does that for the `alert`, `status` and `log` roles. */
export function announce(message: string) {
  if (Platform.OS === 'ios') {
    // VoiceOver would otherwise cut off whatever it is saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Speaks a message when it appears. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      announce(message);
    }
  }, [message]);
}
