import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { announceScheme, appearanceState } from './nativeAppearance';

/** The phone around the app. Each test starts with a light one, and the app in front. */
export const phone = {
  /** Changes the system setting to 'light' or 'dark'. */
  async setColorScheme(scheme) {
    appearanceState.deviceScheme = scheme;
    await act(async () => announceScheme());
  },

  /** Moves the app to 'active', 'inactive' or 'background'. */
  async setAppState(state) {
    await act(async () =>
      DeviceEventEmitter.emit('appStateDidChange', { app_state: state }),
    );
  },

  /** What was passed to `Appearance.setColorScheme`, oldest first. */
  appearanceRequests: () => [...appearanceState.requests],

  async reset() {
    appearanceState.requests = [];
    await phone.setColorScheme('light');
    await phone.setAppState('active');
  },
};
