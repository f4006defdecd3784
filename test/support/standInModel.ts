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
import { asksForNote, standInReply } from './standInReply';

const LIMITS: ModelLimits = { contextTokens: 4096, replyTokens: 500 };
const PIECES = 4;
const DOWNLOAD_STEPS = [0.25, 0.5, 0.75, 1];

interface StandInOptions {
  mode?: 'stand-in' | 'off' | 'unsupported' | 'slow' | 'declined';
  /** For the requests that write claims, used up in order. After them, replies are built from the prompt. */
  replies?: string[];
  /** The same for the reading passes. */
  notes?: string[];
  delayMs?: number;
  offReason?: OffReason;
  /** Awaited before each line of claims and before their end, in place of a delay. */
  pace?(): Promise<void>;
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
  notes = [],
  delayMs = 0,
  offReason = 'disabled',
  pace,
}: StandInOptions = {}): { model: LocalModel; modelSupport: ModelSupport } {
  const canned = [...replies];
  const cannedNotes = [...notes];
  let availability: Availability =
    mode === 'off' || mode === 'unsupported' ? mode : 'available';

  async function stream(
    reply: string,
    { signal, onText }: Required<GenerateOptions>,
  ) {
    const lines = reply.split('\n');
    const count = pace ? lines.length : PIECES;
    for (let done = 1; done <= count; done++) {
      signal.throwIfAborted();
      await (pace?.() ?? wait(delayMs / count, signal));
      onText(
        pace
          ? lines.slice(0, done).join('\n')
          : reply.slice(0, (reply.length * done) / count),
      );
    }
    await pace?.();
    return reply;
  }

  async function request(prompt: string, options: Required<GenerateOptions>) {
    if (availability !== 'available') {
      throw new ModelError('unavailable');
    }
    if (mode === 'slow') {
      await wait(2 * RUN_TIME_LIMIT_MS, options.signal);
    }
    if (mode === 'declined') {
      await wait(delayMs, options.signal);
      throw new ModelError('declined');
    }
    return asksForNote(prompt)
      ? (cannedNotes.shift() ?? standInReply(prompt))
      : stream(canned.shift() ?? standInReply(prompt), options);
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
      warmUp() {},
      countTokens: async () => null,
      offReason: async () => (availability === 'off' ? offReason : null),
      requestDownload,
    },
  };
}
