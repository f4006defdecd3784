import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export type OfferedFile = {
  uri: string;
  name: string | null;
  type: string | null;
  size: number | null;
};

/** Files that belong to other apps. iOS needs no such module: it hands over copies. */
export interface Spec extends TurboModule {
  /** Gives each file that was opened in the app or shared to it, once. */
  take(): Promise<OfferedFile[]>;
  /** Copies the first `maxBytes` of another app's file, and refuses one of this app's. */
  copy(uri: string, path: string, maxBytes: number): Promise<void>;
  readonly onArrival: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeInboxAndroid');
