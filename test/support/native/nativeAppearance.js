import { DeviceEventEmitter } from 'react-native';

export const appearanceState = { deviceScheme: 'light', requests: [] };

let announcedScheme = 'light';

function schemeInForce() {
  const request = appearanceState.requests.at(-1);
  return ['light', 'dark'].includes(request)
    ? request
    : appearanceState.deviceScheme;
}

/** A phone sends an event only when the scheme in force has changed. */
export function announceScheme() {
  const colorScheme = schemeInForce();
  if (colorScheme !== announcedScheme) {
    announcedScheme = colorScheme;
    DeviceEventEmitter.emit('appearanceChanged', { colorScheme });
  }
}

export const nativeAppearance = {
  getColorScheme: () => announcedScheme,
  setColorScheme(request) {
    appearanceState.requests.push(request);
    // On a phone the change comes after this call has returned.
    Promise.resolve().then(announceScheme);
  },
  addListener() {},
  removeListeners() {},
};
