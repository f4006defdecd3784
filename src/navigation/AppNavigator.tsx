import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenBoundary } from '../components/common/ScreenBoundary';
import { ImportHost, ImportsProvider } from '../components/library/ImportHost';
import { palette } from '../constants/palette';
import { useScheme } from '../context/AppearanceContext';
import { rootNavigation } from '../hooks/rootNavigation';
import { AiPanelScreen } from '../screens/AiPanelScreen';
import { BoardScreen } from '../screens/BoardScreen';
import { ClipDetailScreen } from '../screens/ClipDetailScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { Routes } from '../types/navigation';
import type { Scheme } from '../types/settings';

const Stack = createStackNavigator<Routes>();

function navigationTheme(scheme: Scheme): Theme {
  const { accent, ground, card, ink, line, danger } = palette[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: accent,
      background: ground,
      card,
      text: ink,
      border: line,
      notification: danger,
    },
  };
}

const THEMES = {
  light: navigationTheme('light'),
  dark: navigationTheme('dark'),
};

const withImports = ({
  state,
  children,
}: {
  state: { index: number };
  children: ReactNode;
}) => <ImportHost inLibrary={state.index === 0}>{children}</ImportHost>;

/** Takes its children from outside, so that a change of scheme does not redraw them. */
function ThemedNavigation({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={THEMES[useScheme()]}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}

export function AppNavigator() {
  const still = useReducedMotion();
  return (
    <ImportsProvider>
      <ThemedNavigation>
        <Stack.Navigator
          // In a browser a detached list loses its place.
          detachInactiveScreens={Platform.OS !== 'web'}
          layout={withImports}
          screenLayout={ScreenBoundary}
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            animation: still ? 'none' : undefined,
          }}
        >
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen
            name="AiPanel"
            component={AiPanelScreen}
            getId={({ params }) => params.documentId}
          />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Board" component={BoardScreen} />
          <Stack.Screen name="ClipDetail" component={ClipDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </ThemedNavigation>
    </ImportsProvider>
  );
}
