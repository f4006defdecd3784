import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

/** An open document is known by its path. */
export interface Spec extends TurboModule {
  /** Resolves to the number of pages. */
  openDocument(path: string): Promise<number>;
  /** Pages count from 0. Gives JSON: a `PrintedPage` on Android, a `PdfKitPage` on iOS. */
  readPage(path: string, index: number): Promise<string>;
  closeDocument(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePdfText');
