import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export type DownloadProgress = { doneBytes: number; totalBytes: number };

/** The words that cross this bridge are listed in src/services/device/bridgeWords.ts. */
export interface Spec extends TurboModule {
  status(): Promise<string>;
  /** The model's window, for prompt and reply together. */
  contextTokens(): Promise<number>;
  /** Answers in a context of its own, which holds nothing from earlier requests. */
  generate(
    requestId: string,
    prompt: string,
    maxTokens: number,
    temperature: number,
  ): Promise<string>;
  cancel(requestId: string): void;
  /** Asks the system to fetch its model, and resolves when it has. */
  download(): Promise<void>;
  readonly onDownloadProgress: CodegenTypes.EventEmitter<DownloadProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLocalModel');
