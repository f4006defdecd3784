import type { Appearance } from '../../../src/types/settings';

/** index.html reads it under the same name. */
const LAUNCH_APPEARANCE_KEY = 'citelamp.launchAppearance';

/** localStorage is the only store that can be read before the first paint. */
export function rememberLaunchAppearance(appearance: Appearance) {
  localStorage.setItem(LAUNCH_APPEARANCE_KEY, appearance);
}
