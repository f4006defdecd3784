import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import NativeLocalModel from '../../../specs/NativeLocalModel';
import NativeSystem from '../../../specs/NativeSystem';
import type { Device } from '../../types/device';
import { createNativeModel } from '../model/nativeModel';
import { APPLE_MODEL, GEMINI_NANO } from '../model/phoneModels';
import { createKeepAwake } from './keepAwake';
import { rememberLaunchAppearance } from './launchAppearance';
import { phoneFiles } from './phoneFiles';
import { phoneHasher } from './phoneHasher';
import { createPhoneInbox } from './phoneInbox';
import { phonePdfText } from './phonePdfText';
import { phonePicker } from './phonePicker';
import { phoneShareSheet } from './phoneShareSheet';

export function createPhoneDevice(): Device {
  const mostToAsk = Platform.OS === 'ios' ? APPLE_MODEL : GEMINI_NANO;
  return {
    files: phoneFiles,
    picker: phonePicker,
    inbox: createPhoneInbox(),
    pdfText: phonePdfText,
    hasher: phoneHasher,
    shareSheet: phoneShareSheet,
    keyValues: createAsyncStorage('citelamp'),
    ...createNativeModel(NativeLocalModel, mostToAsk),
    copyText: async text => Clipboard.setString(text),
    rememberLaunchAppearance,
    keepAwake: createKeepAwake(isOn => NativeSystem.keepScreenOn(isOn)),
    newId: () => randomUUID(),
    now: () => new Date(),
  };
}
