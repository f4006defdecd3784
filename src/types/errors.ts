import type { ModelErrorCode } from './model';

/** An error whose message is written for the user. Any other is shown in general words. */
export class ExplainedError extends Error {}

export class ModelError extends Error {
  readonly code: ModelErrorCode;
  /** How long the system asks the app to wait, where it says. It can be hours. */
  readonly retryAfterMs?: number;

  constructor(
    code: ModelErrorCode,
    options?: ErrorOptions & { retryAfterMs?: number },
  ) {
    super(code, options);
    this.code = code;
    this.retryAfterMs = options?.retryAfterMs;
  }
}

export type PdfErrorCode = 'locked' | 'damaged';

export class PdfError extends Error {
  readonly code: PdfErrorCode;

  constructor(code: PdfErrorCode, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
  }
}
