import { RUN_TIME_LIMIT_MS } from '../../../constants/limits';
import { ModelError } from '../../../types/errors';
import type { LocalModel, ModelErrorCode } from '../../../types/model';

const BUSY_WAIT_MS = 2000;
/** A longer wait would leave no time to use the answer. */
const LONGEST_WAIT_SHARE = 0.5;
/** Generous, so that the platform's token limit is what ends a long reply. */
const REPLY_CHARS_PER_TOKEN = 6;

export interface Clock {
  nowMs(): number;
  /** Returns what cancels the call. */
  after(ms: number, call: () => void): () => void;
}

interface AskOptions {
  replyTokens: number;
  /** Sees the reply as it grows, and once when it is whole. True ends it there. */
  isEnough(soFar: string): boolean;
}

/** The model for the length of one run. */
export interface TimedModel {
  /** Tries once more when the model is busy, after the wait that it asks for. */
  ask(prompt: string, options: AskOptions): Promise<string>;
  /** Rejects as soon as the run is stopped or out of time. */
  untilStopped<T>(start: () => Promise<T>): Promise<T>;
  elapsedMs(): number;
  release(): void;
}

export function hasCode(
  error: unknown,
  code: ModelErrorCode,
): error is ModelError {
  return error instanceof ModelError && error.code === code;
}

export function startTimedModel(
  model: LocalModel,
  clock: Clock,
  signal: AbortSignal,
): TimedModel {
  const startedAt = clock.nowMs();
  const elapsedMs = () => clock.nowMs() - startedAt;
  const run = new AbortController();
  const stop = () => run.abort();
  const stopped = new Promise(resolve =>
    run.signal.addEventListener('abort', resolve),
  );
  const timers = [clock.after(RUN_TIME_LIMIT_MS, stop)];
  signal.addEventListener('abort', stop);

  function throwIfStopped() {
    if (signal.aborted || run.signal.aborted) {
      throw new ModelError(signal.aborted ? 'cancelled' : 'timeout');
    }
  }

  async function untilStopped<T>(start: () => Promise<T>): Promise<T> {
    throwIfStopped();
    const work = start();
    await Promise.race([work, stopped]).finally(throwIfStopped);
    return work;
  }

  function stream(prompt: string, { replyTokens, isEnough }: AskOptions) {
    const request = new AbortController();
    run.signal.addEventListener('abort', () => request.abort());
    return new Promise<string>((resolve, reject) => {
      function take(text: string, isWhole = false) {
        // A fault in here would otherwise surface inside the platform's event handler.
        try {
          if (!request.signal.aborted && (isEnough(text) || isWhole)) {
            resolve(text);
            request.abort();
          }
        } catch (error) {
          reject(error);
          request.abort();
        }
      }
      model
        .generate(prompt, {
          maxChars: replyTokens * REPLY_CHARS_PER_TOKEN,
          signal: request.signal,
          onText: soFar => take(soFar),
        })
        .then(reply => take(reply, true), reject);
    });
  }

  async function ask(prompt: string, options: AskOptions) {
    const attempt = () => untilStopped(() => stream(prompt, options));
    try {
      return await attempt();
    } catch (error) {
      const waitMs = hasCode(error, 'busy')
        ? (error.retryAfterMs ?? BUSY_WAIT_MS)
        : Infinity;
      if (waitMs > (RUN_TIME_LIMIT_MS - elapsedMs()) * LONGEST_WAIT_SHARE) {
        throw error;
      }
      await untilStopped(
        () => new Promise<void>(go => timers.push(clock.after(waitMs, go))),
      );
      return attempt();
    }
  }

  return {
    ask,
    untilStopped,
    elapsedMs,
    release() {
      timers.forEach(cancel => cancel());
      signal.removeEventListener('abort', stop);
    },
  };
}
