import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Settings } from 'react-native';
import Share from 'react-native-share';
import launchTheme from '../../../specs/NativeLaunchThemeAndroid';
import system from '../../../specs/NativeSystem';
import { createPhoneDevice } from '../../../src/services/device/phoneDevice';
import {
  APPLE_MODEL,
  GEMINI_NANO,
} from '../../../src/services/model/phoneModels';

jest.mock('react-native', () => ({
  Platform: {},
  Settings: { set: jest.fn() },
}));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('../../../specs/NativeInboxAndroid', () => null);
jest.mock('../../../specs/NativeSystem', () => ({ keepScreenOn: jest.fn() }));
jest.mock('../../../specs/NativePdfText', () => ({}));
jest.mock('../../../specs/NativeLocalModel', () => ({
  contextTokens: async () => 32_768,
}));
jest.mock('../../../specs/NativeLaunchThemeAndroid', () => ({
  remember: jest.fn(),
}));

function deviceOn(os) {
  Platform.OS = os;
  return createPhoneDevice();
}

afterEach(() => jest.clearAllMocks());

test.each([
  ['ios', APPLE_MODEL],
  ['android', GEMINI_NANO],
])("on %s the limits are its own model's", async (os, limits) => {
  expect(await deviceOn(os).modelSupport.limits()).toEqual(limits);
});

test('settings stay in the store that earlier releases wrote to', () => {
  deviceOn('ios');
  expect(createAsyncStorage).toHaveBeenCalledWith('citelamp');
});

test('parts are hashed as one text', async () => {
  const parts = ['a', '', 'bc'].map(part => new TextEncoder().encode(part));
  expect(await deviceOn('ios').hasher.sha256(parts)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('each id is a new UUID', () => {
  const { newId } = deviceOn('ios');
  expect(newId()).toMatch(/^[0-9a-f-]{36}$/);
  expect(newId()).not.toBe(newId());
});

test('copies text to the clipboard', async () => {
  await deviceOn('ios').copyText('> A quote');
  expect(Clipboard.setString).toHaveBeenCalledWith('> A quote');
});

test('shares text and files so that dismissing the sheet is no error', async () => {
  const { shareText, shareMarkdownFile } = deviceOn('ios').shareSheet;
  await shareText('A summary');
  await shareMarkdownFile('/cache/100% #1.md');
  expect(Share.open.mock.calls.flat()).toEqual([
    { message: 'A summary', failOnCancel: false },
    {
      url: 'file:///cache/100%25%20%231.md',
      type: 'text/markdown',
      failOnCancel: false,
    },
  ]);
});

test('the launch appearance goes to UserDefaults on iOS, and to the system on Android', () => {
  deviceOn('ios').rememberLaunchAppearance('dark');
  deviceOn('android').rememberLaunchAppearance('system');
  expect(Settings.set.mock.calls).toEqual([[{ launchAppearance: 'dark' }]]);
  expect(launchTheme.remember.mock.calls).toEqual([['system']]);
});

test('the screen stays on until the last holder lets go, however often another does', () => {
  const { keepAwake } = deviceOn('ios');
  const [endRun, endImport] = [keepAwake(), keepAwake()];
  endRun();
  endRun();
  expect(system.keepScreenOn.mock.calls).toEqual([[true]]);
  endImport();
  expect(system.keepScreenOn.mock.calls).toEqual([[true], [false]]);
});
