jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset freezes these. React Native's own code runs instead, over a fake native side.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/AppState/useAppState');
jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  default: require('./nativeAppearance').nativeAppearance,
}));
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  __esModule: true,
  default: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
    addListener() {},
    removeListeners() {},
  },
}));
