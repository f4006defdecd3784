/**
 * What the fakes share: the words of a reply, spread over `delayMs`, with an error in place
 * of the last. A `deaf` one carries on after it is told to stop, as a real model may.
 */
function answerLater(
  { reply = '', error, delayMs = 0, deaf },
  stopError,
  onPart,
) {
  const parts = reply.split(/(?<= )/);
  let stop;
  const answer = new Promise((resolve, reject) => {
    const timer = setInterval(() => {
      const part = parts.shift();
      if (parts.length > 0 || !error) {
        onPart(part);
      }
      if (parts.length === 0) {
        clearInterval(timer);
        return error ? reject(error) : resolve(reply);
      }
    }, delayMs / parts.length);
    stop = () => {
      if (!deaf) {
        clearInterval(timer);
        reject(stopError);
      }
    };
  });
  return { answer, stop };
}

export function nativeRejection(code, userInfo = null) {
  return Object.assign(new Error(code), { code, userInfo });
}

/** Stands in for a native module's `EventEmitter`. */
export function createFakeEvent() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  const emit = value => listeners.forEach(listener => listener(value));
  return Object.assign(subscribe, { emit, listeners });
}

/** Stands in for specs/NativeLocalModel.ts. */
export function createFakeBridge({
  status = 'available',
  errorCode,
  ...work
} = {}) {
  const stoppers = new Map();
  const onReplyText = createFakeEvent();
  const onDownloadProgress = createFakeEvent();
  const ifAvailable = async value => {
    if (status !== 'available') {
      throw nativeRejection('unavailable');
    }
    return value;
  };
  return {
    status: jest.fn(async () => status),
    contextTokens: jest.fn(async () => 4096),
    countTokens: jest.fn(prompt => ifAvailable(prompt.split(' ').length)),
    warmUp: jest.fn(ifAvailable),
    generate: jest.fn(requestId => {
      const code = status === 'available' ? errorCode : 'unavailable';
      let soFar = '';
      const { answer, stop } = answerLater(
        { ...work, error: code && nativeRejection(code) },
        nativeRejection('cancelled'),
        part => onReplyText.emit({ requestId, soFar: (soFar += part) }),
      );
      stoppers.set(requestId, stop);
      return answer;
    }),
    cancel: jest.fn(requestId => stoppers.get(requestId)()),
    download: jest.fn(async () => {}),
    onReplyText,
    onDownloadProgress,
    emitProgress: (doneBytes, totalBytes) =>
      onDownloadProgress.emit({ doneBytes, totalBytes }),
  };
}

/** Stands in for Chrome's `LanguageModel`, which streams only the new part each time. */
export function createFakeLanguageModel({
  availability = 'available',
  errorName,
  ...work
}) {
  const session = {
    promptStreaming(_, { signal }) {
      signal.throwIfAborted();
      return new ReadableStream({
        start(stream) {
          const { answer, stop } = answerLater(
            { ...work, error: errorName && new DOMException('', errorName) },
            new DOMException('', 'AbortError'),
            part => stream.enqueue(part),
          );
          signal.addEventListener('abort', stop);
          answer.then(
            () => stream.close(),
            error => stream.error(error),
          );
        },
      });
    },
    measureContextUsage: async prompt => prompt.split(' ').length,
    destroy() {},
  };
  return {
    availability: jest.fn(async () => availability),
    create: jest.fn(async () => session),
  };
}
