import { ModelError } from '../../types/errors';
import type {
  Availability,
  GenerateOptions,
  LocalModel,
} from '../../types/model';

interface ModelBackend {
  isAvailable(): Promise<Availability>;
  /** Stops its work when the signal aborts. How it then settles is ignored. */
  request(prompt: string, options: Required<GenerateOptions>): Promise<string>;
}

/** A cut, or a piece of a stream, can end between the two halves of a surrogate pair. */
const HALF_CHARACTER = /[\uD800-\uDBFF]$/;

function asModelError(error: unknown): ModelError {
  return error instanceof ModelError
    ? error
    : new ModelError('failed', { cause: error });
}

/** Passes the reply on as it grows, and stops the backend once it is `maxChars` long. */
function streamReply(
  backend: ModelBackend,
  prompt: string,
  { maxChars, onText }: GenerateOptions,
  request: AbortController,
): Promise<string> {
  const { signal } = request;
  let soFar = '';
  let settled = false;

  return new Promise<string>((resolve, reject) => {
    function take(text: string, isWhole: boolean) {
      if (settled || signal.aborted) {
        return;
      }
      const capped = text.slice(0, maxChars).replace(HALF_CHARACTER, '');
      try {
        if (capped !== soFar) {
          soFar = capped;
          onText?.(capped);
        }
      } catch (error) {
        // Thrown into a native event's listener, it would end the app.
        reject(error);
        request.abort();
      }
      if (isWhole) {
        resolve(capped);
      } else if (text.length >= maxChars) {
        resolve(capped);
        request.abort();
      }
    }

    signal.addEventListener('abort', () => reject(new ModelError('cancelled')));
    backend
      .request(prompt, { maxChars, signal, onText: text => take(text, false) })
      .then(reply => take(reply, true), reject);
  }).finally(() => (settled = true));
}

/** Gives every model the same behaviour on streaming, cancelling, late replies, long replies and errors. */
export function createLocalModel(backend: ModelBackend): LocalModel {
  const inFlight = new Set<AbortController>();

  async function generate(
    prompt: string,
    options: GenerateOptions,
  ): Promise<string> {
    const { signal } = options;
    if (signal.aborted) {
      throw new ModelError('cancelled');
    }
    const request = new AbortController();
    const abort = () => request.abort();
    signal.addEventListener('abort', abort);
    inFlight.add(request);
    try {
      return await streamReply(backend, prompt, options, request);
    } catch (error) {
      throw asModelError(error);
    } finally {
      signal.removeEventListener('abort', abort);
      inFlight.delete(request);
    }
  }

  return {
    isAvailable: () => backend.isAvailable().catch(() => 'off'),
    generate,
    cancel: () => inFlight.forEach(request => request.abort()),
  };
}
