import { durationMs, type Speed } from '../../src/evidence/runs/model/pace';
import type { Clock } from '../../src/evidence/runs/model/timedModel';
import { createLocalModel } from '../../src/services/model/createLocalModel';
import type { LocalModel } from '../../src/types/model';

/** Apple's figures for an iPhone 15 Pro. */
export const FAST_PHONE: Speed = { reads: 1670, writes: 30 };

interface Replies {
  replyTo(prompt: string, maxChars: number): Promise<string>;
  tokensIn(text: string): Promise<number>;
  betweenTokens?(): Promise<unknown>;
}

/** Gives the replies token by token, on a clock that moves only as a phone of this speed would work. */
export function createPhoneModel(
  { replyTo, tokensIn, betweenTokens }: Replies,
  speed: Speed,
): { model: LocalModel; clock: Clock; idle(): void } {
  let nowMs = 0;
  const timers = new Set<{ dueMs: number; call(): void }>();

  function moveTo(ms: number) {
    nowMs = ms;
    for (const timer of timers) {
      if (timer.dueMs <= nowMs && timers.delete(timer)) {
        timer.call();
      }
    }
  }

  const spend = (promptTokens: number, replyTokens: number) =>
    moveTo(nowMs + durationMs({ promptTokens, replyTokens }, speed));

  return {
    /** Skips to the next timer, for a run that does nothing but wait. */
    idle: () => moveTo(Math.min(...[...timers].map(timer => timer.dueMs))),
    clock: {
      nowMs: () => nowMs,
      after(ms, call) {
        const timer = { dueMs: nowMs + ms, call };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    },
    model: createLocalModel({
      isAvailable: async () => 'available',
      async request(prompt, { maxChars, signal, onText }) {
        const reply = await replyTo(prompt, maxChars);
        const tokens = await tokensIn(reply);
        spend(await tokensIn(prompt), 0);
        for (let done = 1; done <= tokens && !signal.aborted; done++) {
          spend(0, 1);
          onText(reply.slice(0, (reply.length * done) / tokens));
          if (betweenTokens) {
            await betweenTokens();
          }
        }
        return reply;
      },
    }),
  };
}
