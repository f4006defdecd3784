import { z } from 'zod';
import type { Spec as ModelBridge } from '../../../specs/NativeLocalModel';
import { ModelError } from '../../types/errors';
import type {
  Availability,
  GenerateOptions,
  LocalModel,
  ModelLimits,
  ModelSupport,
  OffReason,
} from '../../types/model';
import {
  MODEL_ERROR_CODES,
  OFF_REASONS,
  rejectionCode,
} from '../device/bridgeWords';
import { createLocalModel } from './createLocalModel';

/** Low, for faithful quotes. At 0, Regenerate would repeat itself. */
const TEMPERATURE = 0.2;
/** Assumed when the system does not say. */
const SMALLEST_WINDOW = 4096;
/** The status can lag behind the end of a download. */
const CHECKS_AFTER_DOWNLOAD = 30;
const CHECK_EVERY_MS = 1000;

const retryAdvice = z.object({
  userInfo: z.object({ retryAfterMs: z.number().positive() }),
});

function offReasonOf(status: string): OffReason | null {
  return OFF_REASONS.find(reason => reason === status) ?? null;
}

function availabilityOf(status: string): Availability {
  if (status === 'available') {
    return status;
  }
  return offReasonOf(status) ? 'off' : 'unsupported';
}

function throwModelError(error: unknown): never {
  const code = rejectionCode(error, MODEL_ERROR_CODES) ?? 'failed';
  throw new ModelError(code, {
    cause: error,
    ...retryAdvice.safeParse(error).data?.userInfo,
  });
}

/** The phone's built-in model, reached through the app's native module. */
export function createNativeModel(
  bridge: ModelBridge,
  mostToAsk: ModelLimits,
): { model: LocalModel; modelSupport: ModelSupport } {
  const { contextTokens, replyTokens } = mostToAsk;
  let requestCount = 0;

  function request(
    prompt: string,
    { maxChars, signal, onText }: Required<GenerateOptions>,
  ) {
    const requestId = String(++requestCount);
    // A token is a character or more, so tokens past `maxChars` would only be cut off.
    const maxTokens = Math.min(replyTokens, maxChars);
    signal.addEventListener('abort', () => bridge.cancel(requestId));
    const stream = bridge.onReplyText(reply => {
      if (reply.requestId === requestId) {
        onText(reply.soFar);
      }
    });
    return bridge
      .generate(requestId, prompt, maxTokens, TEMPERATURE)
      .catch(throwModelError)
      .finally(() => stream.remove());
  }

  async function limits(): Promise<ModelLimits> {
    const reported = await bridge.contextTokens().catch(() => 0);
    return {
      contextTokens: Math.min(reported || SMALLEST_WINDOW, contextTokens),
      replyTokens,
    };
  }

  /** A phone without the system's service says so by an error. Any other error may pass. */
  const currentStatus = () =>
    bridge.status().catch(error => {
      if (rejectionCode(error, ['unavailable'])) {
        return 'unsupported';
      }
      throw error;
    });
  const isAvailable = () => currentStatus().then(availabilityOf);
  const offReason = () =>
    currentStatus().then(offReasonOf, (): OffReason => 'unanswered');
  const model = createLocalModel({ isAvailable, request });

  async function requestDownload(onProgress: (fraction: number) => void) {
    const progress = bridge.onDownloadProgress(({ doneBytes, totalBytes }) =>
      onProgress(totalBytes > 0 ? Math.min(doneBytes / totalBytes, 1) : 0),
    );
    await bridge
      .download()
      .catch(throwModelError)
      .finally(() => progress.remove());
    for (let check = 0; check < CHECKS_AFTER_DOWNLOAD; check++) {
      if ((await model.isAvailable()) === 'available') {
        return;
      }
      await new Promise<void>(resolve => setTimeout(resolve, CHECK_EVERY_MS));
    }
  }

  return {
    model,
    modelSupport: {
      limits,
      offReason,
      requestDownload,
      warmUp() {
        bridge.warmUp().catch(() => {});
      },
      countTokens: prompt => bridge.countTokens(prompt).catch(() => null),
    },
  };
}
