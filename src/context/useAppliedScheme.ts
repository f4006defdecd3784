import { colorScheme, useColorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme as useDeviceScheme } from 'react-native';
import type { Appearance, Scheme } from '../types/settings';

/**
 * Applies the setting and returns the scheme that classes are drawn in.
 * That is NativeWind's value: React Native's own flips while iOS takes its
 * app-switcher pictures.
 */
export function useAppliedScheme(appearance: Appearance): Scheme {
  const deviceScheme = useDeviceScheme() === 'dark' ? 'dark' : 'light';
  // In a browser NativeWind takes 'system' to mean light.
  const wanted =
    Platform.OS === 'web' && appearance === 'system'
      ? deviceScheme
      : appearance;

  useLayoutEffect(() => colorScheme.set(wanted), [wanted]);

  return useColorScheme().colorScheme ?? deviceScheme;
}
