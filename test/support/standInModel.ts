import { RUN_TIME_LIMIT_MS } from '../../src/constants/limits';
import { createLocalModel } from '../../src/services/model/createLocalModel';
import { ModelError } from '../../src/types/errors';
import type {
  Availability,
  GenerateOptions,
  LocalModel,
  ModelLimits,
  ModelSupport,
  OffReason,
} from '../../src/types/model';
import { standInReply } from './standInReply';

const LIMITS: ModelLimits = { contextTokens: 4096, replyTokens: 500 };
const DOWNLOAD_STEPS = [0.25, 0.5, 0.75, 1];

interface StandInOptions {
  mode?: 'stand-in' | 'off' | 'unsupported' | 'slow' | 'declined';
  /** Used up in order. After them, replies are built from the prompt. */
  replies?: string[];
  delayMs?: number;
  offReason?: OffReason;
}

/** Sets no timer for no delay, and leaves none behind when aborted. */
async function wait(ms: number, signal?: AbortSignal): Promise<void> {
  if (ms > 0) {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, ms);
      signal?.addEventListener('abort', () => clearTimeout(timer));
    });
  }
}

export function createStandInModel({
  mode = 'stand-in',
  replies = [],
  delayMs = 0,
  offReason = 'disabled',
}: StandInOptions = {}): { model: LocalModel; modelSupport: ModelSupport } {
  const canned = [...replies];
  let availability: Availability =
    mode === 'off' || mode === 'unsupported' ? mode : 'available';

  async function request(prompt: string, { signal }: GenerateOptions) {
    if (availability !== 'available') {
      throw new ModelError('unavailable');
    }
    await wait(mode === 'slow' ? 2 * RUN_TIME_LIMIT_MS : delayMs, signal);
    if (mode === 'declined') {
      throw new ModelError('declined');
    }
    return canned.shift() ?? standInReply(prompt);
  }

  async function requestDownload(onProgress: (fraction: number) => void) {
    if (offReason !== 'downloadable') {
      throw new ModelError('unavailable');
    }
    for (const fraction of DOWNLOAD_STEPS) {
      await wait(delayMs / DOWNLOAD_STEPS.length);
      onProgress(fraction);
    }
    availability = 'available';
  }

  return {
    model: createLocalModel({ isAvailable: async () => availability, request }),
    modelSupport: {
      limits: async () => LIMITS,
      offReason: async () => (availability === 'off' ? offReason : null),
      requestDownload,
    },
  };
}
