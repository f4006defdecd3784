import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export type DownloadProgress = { doneBytes: number; totalBytes: number };
export type ReplyText = { requestId: string; soFar: string };

/** The words that cross this bridge are listed in src/services/device/bridgeWords.ts. */
export interface Spec extends TurboModule {
  status(): Promise<string>;
  /** The model's window, for prompt and reply together. */
  contextTokens(): Promise<number>;
  /** Rejects where the system cannot count. */
  countTokens(prompt: string): Promise<number>;
  warmUp(): Promise<void>;
  /**
   * Answers in a context of its own, which holds nothing from earlier requests.
   * A rejection's `userInfo` can hold `retryAfterMs`.
   */
  generate(
    requestId: string,
    prompt: string,
    maxTokens: number,
    temperature: number,
  ): Promise<string>;
  cancel(requestId: string): void;
  /** Asks the system to fetch its model, and resolves when it has. */
  download(): Promise<void>;
  readonly onReplyText: CodegenTypes.EventEmitter<ReplyText>;
  readonly onDownloadProgress: CodegenTypes.EventEmitter<DownloadProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLocalModel');
