import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '../types/navigation';

/** For work that outlives the screen that started it. */
export const rootNavigation = createNavigationContainerRef<Routes>();
