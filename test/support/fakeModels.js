/**
 * What the fakes share: a reply or an error after `delayMs`.
 * A `deaf` one carries on after it is told to stop, as a real model may.
 */
function answerLater({ reply = '', error, delayMs = 0, deaf }, stopError) {
  let stop;
  const answer = new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => (error ? reject(error) : resolve(reply)),
      delayMs,
    );
    stop = () => {
      if (!deaf) {
        clearTimeout(timer);
        reject(stopError);
      }
    };
  });
  return { answer, stop };
}

export function nativeRejection(code) {
  return Object.assign(new Error(code), { code });
}

/** Stands in for specs/NativeLocalModel.ts. */
export function createFakeBridge({
  status = 'available',
  errorCode,
  ...work
} = {}) {
  const stoppers = new Map();
  const listeners = new Set();
  return {
    status: jest.fn(async () => status),
    contextTokens: jest.fn(async () => 4096),
    generate: jest.fn(requestId => {
      const code = status === 'available' ? errorCode : 'unavailable';
      const { answer, stop } = answerLater(
        { ...work, error: code && nativeRejection(code) },
        nativeRejection('cancelled'),
      );
      stoppers.set(requestId, stop);
      return answer;
    }),
    cancel: jest.fn(requestId => stoppers.get(requestId)()),
    download: jest.fn(async () => {}),
    onDownloadProgress(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitProgress: (doneBytes, totalBytes) =>
      listeners.forEach(listener => listener({ doneBytes, totalBytes })),
  };
}

/** Stands in for Chrome's `LanguageModel`. */
export function createFakeLanguageModel({
  availability = 'available',
  errorName,
  ...work
}) {
  const session = {
    prompt(_, { signal }) {
      signal.throwIfAborted();
      const { answer, stop } = answerLater(
        { ...work, error: errorName && new DOMException('', errorName) },
        new DOMException('', 'AbortError'),
      );
      signal.addEventListener('abort', stop);
      return answer;
    },
    destroy() {},
  };
  return {
    availability: async () => availability,
    create: async () => session,
  };
}
