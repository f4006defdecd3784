import { Platform } from 'react-native';
import { useScheme } from '../../context/AppearanceContext';

/** What every scrolling view in the app shares. */
export function useScrollProps() {
  return {
    indicatorStyle: useScheme() === 'dark' ? 'white' : 'black', // eslint-disable-line no-restricted-syntax -- iOS's names for its two styles
    keyboardShouldPersistTaps: 'handled',
    // Lets a browser's keyboard scroll it.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
  } as const;
}
