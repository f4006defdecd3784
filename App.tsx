import './global.css';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from './src/components/common/TapShield';
import { Toasts } from './src/components/common/Toasts';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { useSettings } from './src/hooks/useSettings';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Device } from './src/types/device';

function ThemedApp() {
  const settings = useSettings();
  return (
    settings && (
      <AppearanceProvider appearance={settings.appearance}>
        <AppNavigator />
        <Toasts />
        <TapShield />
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
            <ThemedApp />
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
