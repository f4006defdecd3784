import { ExplainedError } from '../../types/errors';

/** Gives a failure this message, unless it already has one for the user. */
export async function explained<T>(
  message: string,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    throw cause instanceof ExplainedError
      ? cause
      : new ExplainedError(message, { cause });
  }
}

/** For work that is tried again later and must not hold up what the user asked for. */
export function tryAgainLater(): void {}
