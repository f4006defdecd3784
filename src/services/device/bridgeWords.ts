import type { PdfErrorCode } from '../../types/errors';
import type { ModelErrorCode, OffReason } from '../../types/model';

// `npm run check:native` compares these lists with the Swift and the Kotlin.

/** A model's status is one of these, "available" or "unsupported". */
export const OFF_REASONS: OffReason[] = [
  'disabled',
  'preparing',
  'downloadable',
];

export const MODEL_ERROR_CODES: ModelErrorCode[] = [
  'declined',
  'overflow',
  'language',
  'busy',
  'background',
  'unavailable',
  'cancelled',
  'failed',
];

export const PDF_ERROR_CODES: PdfErrorCode[] = ['locked', 'damaged'];

/** The code of a native module's rejection, if it is one of those given. */
export function rejectionCode<Code extends string>(
  error: unknown,
  codes: Code[],
): Code | undefined {
  return error instanceof Object && 'code' in error
    ? codes.find(code => code === error.code)
    : undefined;
}
