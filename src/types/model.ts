export type Availability = 'available' | 'off' | 'unsupported';

export interface GenerateOptions {
  /** Caps the reply. */
  maxChars: number;
  signal: AbortSignal;
  /** Gets the whole reply so far each time it grows, and nothing once `generate` has settled. */
  onText?(soFar: string): void;
}

/** The device's built-in model. `generate` rejects with a `ModelError`. */
export interface LocalModel {
  isAvailable(): Promise<Availability>;
  generate(prompt: string, options: GenerateOptions): Promise<string>;
  cancel(): void;
}

export interface ModelLimits {
  /** For prompt and reply together. */
  contextTokens: number;
  replyTokens: number;
}

/**
 * `preparing`: the system is fetching its model. `downloadable`: it waits to be asked.
 * `unanswered`: asking failed, which may pass.
 */
export type OffReason =
  'disabled' | 'preparing' | 'downloadable' | 'unanswered';

export interface ModelSupport {
  limits(): Promise<ModelLimits>;
  /** Asks the system to load its model ahead of a request. Never fails, and never downloads. */
  warmUp(): void;
  /** By the model's own count. Null where the system has none, or the count fails. */
  countTokens(prompt: string): Promise<number | null>;
  /** Null unless the model is `off`. */
  offReason(): Promise<OffReason | null>;
  /** Asks the system to fetch its built-in model. Progress runs from 0 to 1. */
  requestDownload(onProgress: (fraction: number) => void): Promise<void>;
}

export type ModelErrorCode =
  | 'declined'
  | 'overflow'
  | 'language'
  | 'busy'
  | 'background'
  | 'unavailable'
  | 'cancelled'
  | 'timeout'
  | 'failed';

/** Availability, with `off` told apart by its reason. */
export type ModelState = Exclude<Availability, 'off'> | OffReason;
