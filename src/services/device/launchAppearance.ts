import { Platform, Settings } from 'react-native';
import NativeLaunchThemeAndroid from '../../../specs/NativeLaunchThemeAndroid';
import type { Appearance } from '../../types/settings';

export function rememberLaunchAppearance(appearance: Appearance): void {
  if (Platform.OS === 'ios') {
    // SceneDelegate.swift reads this from UserDefaults.
    Settings.set({ launchAppearance: appearance });
  } else {
    NativeLaunchThemeAndroid?.remember(appearance);
  }
}
