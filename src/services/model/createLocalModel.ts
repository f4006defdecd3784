import { codePointEdge } from '../../document/codePoints';
import { ModelError } from '../../types/errors';
import type {
  Availability,
  GenerateOptions,
  LocalModel,
} from '../../types/model';

interface ModelBackend {
  isAvailable(): Promise<Availability>;
  /** Stops its work when the signal aborts. How it then settles is ignored. */
  request(prompt: string, options: GenerateOptions): Promise<string>;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new ModelError('cancelled'))),
  );
}

function asModelError(error: unknown): ModelError {
  return error instanceof ModelError
    ? error
    : new ModelError('failed', { cause: error });
}

/** Gives every model the same behaviour on cancelling, late replies, long replies and errors. */
export function createLocalModel(backend: ModelBackend): LocalModel {
  const inFlight = new Set<AbortController>();

  async function generate(
    prompt: string,
    { maxChars, signal }: GenerateOptions,
  ): Promise<string> {
    if (signal.aborted) {
      throw new ModelError('cancelled');
    }
    const request = new AbortController();
    const abort = () => request.abort();
    signal.addEventListener('abort', abort);
    inFlight.add(request);
    try {
      const reply = await Promise.race([
        rejectOnAbort(request.signal),
        backend.request(prompt, { maxChars, signal: request.signal }),
      ]);
      return reply.slice(0, codePointEdge(reply, maxChars));
    } catch (error) {
      throw asModelError(error);
    } finally {
      signal.removeEventListener('abort', abort);
      inFlight.delete(request);
    }
  }

  return {
    isAvailable: () => backend.isAvailable().catch(() => 'unsupported'),
    generate,
    cancel: () => inFlight.forEach(request => request.abort()),
  };
}
