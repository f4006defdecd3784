import './global.css';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from './src/components/common/overlays';
import { Toasts } from './src/components/common/Toasts';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { useSettings, useStoredSettings } from './src/hooks/useSettings';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Device } from './src/types/device';

/** Takes its children from outside, so that a change of setting does not redraw them. */
function SavedAppearance({ children }: PropsWithChildren) {
  const settings = useSettings();
  const isSaved = useStoredSettings().data !== undefined;
  return (
    settings && (
      <AppearanceProvider appearance={settings.appearance} isSaved={isSaved}>
        {children}
      </AppearanceProvider>
    )
  );
}

export default function App({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider device={device}>
            <SavedAppearance>
              <AppNavigator />
              <Toasts />
              <TapShield />
            </SavedAppearance>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
