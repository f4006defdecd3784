import { ModelError } from '../../types/errors';
import type {
  LocalModel,
  ModelErrorCode,
  ModelLimits,
} from '../../types/model';

const BUSY_WAIT_MS = 2000;
/** Generous, so that the platform's token limit is what ends a long reply. */
const REPLY_CHARS_PER_TOKEN = 6;

export interface ModelAccess {
  model: LocalModel;
  limits: ModelLimits;
  signal: AbortSignal;
  now(): Date;
}

/** The model for the length of one run. */
export interface TimedModel {
  /** Tries once more when the model is busy. */
  ask(prompt: string): Promise<string>;
  /** The share of the run's time that has passed. */
  timeUsed(): number;
  throwIfStopped(): void;
  release(): void;
}

export function hasCode(error: unknown, code: ModelErrorCode): boolean {
  return error instanceof ModelError && error.code === code;
}

export function startTimedModel(
  { model, limits, signal, now }: ModelAccess,
  timeLimitMs: number,
): TimedModel {
  const startedAt = now().getTime();
  const requests = new AbortController();
  const stopped = new Promise(resolve =>
    requests.signal.addEventListener('abort', resolve),
  );
  const stop = () => requests.abort();
  const timers = [setTimeout(stop, timeLimitMs)];
  signal.addEventListener('abort', stop);

  function throwIfStopped() {
    if (signal.aborted || requests.signal.aborted) {
      throw new ModelError(signal.aborted ? 'cancelled' : 'timeout');
    }
  }

  async function untilStopped<T>(start: () => Promise<T>): Promise<T> {
    throwIfStopped();
    const work = start();
    await Promise.race([work, stopped]).finally(throwIfStopped);
    return work;
  }

  const generate = (prompt: string) =>
    untilStopped(() =>
      model.generate(prompt, {
        maxChars: limits.replyTokens * REPLY_CHARS_PER_TOKEN,
        signal: requests.signal,
      }),
    );

  const waitWhileBusy = () =>
    new Promise<void>(resolve =>
      timers.push(setTimeout(resolve, BUSY_WAIT_MS)),
    );

  async function ask(prompt: string) {
    try {
      return await generate(prompt);
    } catch (error) {
      if (!hasCode(error, 'busy')) {
        throw error;
      }
      await untilStopped(waitWhileBusy);
      return generate(prompt);
    }
  }

  return {
    ask,
    throwIfStopped,
    timeUsed: () => (now().getTime() - startedAt) / timeLimitMs,
    release() {
      timers.forEach(timer => clearTimeout(timer));
      signal.removeEventListener('abort', stop);
    },
  };
}
