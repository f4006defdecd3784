import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  remember(appearance: string): void;
}

// Codegen leaves a module whose name ends in "Android" out of the iOS build.
export default TurboModuleRegistry.get<Spec>('NativeLaunchThemeAndroid');
