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

  /** As SceneDelegate.swift leaves a cold launch: the window is styled, and no event will follow. */
  async startScene(appearance) {
    appearanceState.requests = [appearance];
    await act(async () => announceScheme());
    await phone.setAppState('inactive');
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
