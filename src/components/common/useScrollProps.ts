import { Platform } from 'react-native';
import { useScheme } from '../../context/AppearanceContext';

// A browser's keyboard must reach a list to scroll it. A phone's must get out of its way.
const KEYBOARD_PROPS =
  Platform.OS === 'web'
    ? ({ tabIndex: 0 } as const)
    : ({ keyboardDismissMode: 'on-drag' } as const);

// Only iOS has to be told. Elsewhere a change of scheme then redraws no list.
const useIndicatorScheme = Platform.OS === 'ios' ? useScheme : () => null;

/** What every scrolling view in the app shares. */
export function useScrollProps() {
  const isDark = useIndicatorScheme() === 'dark';
  return {
    indicatorStyle: isDark ? 'white' : 'black', // eslint-disable-line no-restricted-syntax -- iOS's names for its two styles
    keyboardShouldPersistTaps: 'handled',
    ...KEYBOARD_PROPS,
  } as const;
}
