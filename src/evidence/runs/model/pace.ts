import { RUN_TIME_LIMIT_MS } from '../../../constants/limits';

export interface Speed {
  /** Tokens a second. */
  reads: number;
  writes: number;
}

export interface RequestSize {
  promptTokens: number;
  replyTokens: number;
}

/** Google's figures for a Pixel 9 Pro. */
export const SLOW_PHONE: Speed = { reads: 510, writes: 11 };

/** The rest of the time limit is left for what the plan cannot foresee. */
export const PLANNED_MS = RUN_TIME_LIMIT_MS - 5000;

export function durationMs(size: RequestSize, speed = SLOW_PHONE): number {
  return (
    1000 * (size.promptTokens / speed.reads + size.replyTokens / speed.writes)
  );
}

/** Plans a run's reading from the speed measured so far, so that writing keeps its time. */
export function createPace(writing: RequestSize) {
  let expectedMs = 0;
  let measuredMs = 0;
  return {
    measure(size: RequestSize, ms: number): void {
      expectedMs += durationMs(size);
      measuredMs += ms;
    },

    /** How long a prompt there is still time to read, given its reply. */
    affordableTokens(elapsedMs: number, replyTokens: number): number {
      const slowness = expectedMs === 0 ? 1 : measuredMs / expectedMs;
      // A phone that reads fast may still write slowly, so only bad news moves the writing.
      const writingMs = durationMs(writing) * Math.max(1, slowness);
      const leftMs = PLANNED_MS - writingMs - elapsedMs;
      const replyMs = durationMs({ promptTokens: 0, replyTokens });
      return leftMs <= 0
        ? 0
        : ((leftMs / slowness - replyMs) * SLOW_PHONE.reads) / 1000;
    },
  };
}
