import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

/** System calls that neither React Native nor the file library offers. */
export interface Spec extends TurboModule {
  /** Resolves once a file's bytes, or a folder's list of names, would survive a power cut. */
  flush(path: string): Promise<void>;
  keepScreenOn(isOn: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSystem');
