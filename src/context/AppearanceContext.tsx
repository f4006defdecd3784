import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { StatusBar } from 'react-native';
import { palette, type Colors } from '../constants/palette';
import type { Appearance, Scheme } from '../types/settings';
import { useServices } from './ServicesContext';
import { useAppliedScheme } from './useAppliedScheme';

/** A phone that never confirms the scheme must not leave the app blank. */
const LONGEST_WAIT_MS = 1000;

const SchemeContext = createContext<Scheme>('light');

interface Props {
  appearance: Appearance;
  /** False for a default that stands in for a setting that could not be read. */
  isSaved?: boolean;
  children: ReactNode;
}

/** Draws nothing until the saved appearance is in force, so that no frame has the wrong one. */
export function AppearanceProvider({
  appearance,
  isSaved = true,
  children,
}: Props) {
  const { rememberLaunchAppearance } = useServices();
  const scheme = useAppliedScheme(appearance);
  const [started, setStarted] = useState(false);

  if (!started && (appearance === 'system' || appearance === scheme)) {
    setStarted(true);
  }

  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isSaved) {
      rememberLaunchAppearance(appearance);
    }
  }, [appearance, isSaved, rememberLaunchAppearance]);

  return (
    started && (
      <SchemeContext value={scheme}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </SchemeContext>
    )
  );
}

export const useScheme = (): Scheme => useContext(SchemeContext);

/** For props that take a colour. Everything else uses classes. */
export const useColors = (): Colors => palette[useScheme()];
