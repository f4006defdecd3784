import { timeoutManager } from '@tanstack/react-query';
import { colorScheme } from 'nativewind';
import { Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import '../../../global.css';
import { phone } from './phone';

setUpTests();

// Under Jest, NativeWind leaves `className` unwired. Wiring it touches
// ImageBackground, whose deprecation warning is not the app's concern.
const warn = jest.spyOn(console, 'warn').mockImplementation();
require('react-native-css-interop/dist/runtime/components');
warn.mockRestore();

// It also ignores the phone and takes 'system' to mean light.
const setSchemeUnderTest = colorScheme.set;
colorScheme.set = scheme => {
  process.env.NODE_ENV = 'development';
  setSchemeUnderTest(scheme);
  process.env.NODE_ENV = 'test';
};

// NativeWind words its request by this version, which the preset makes up.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// The query cache tidies up minutes later, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(phone.reset);
