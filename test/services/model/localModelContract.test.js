import { createBrowserModel } from '../../../dev/models/browserModel';
import { createNativeModel } from '../../../src/services/model/nativeModel';
import { GEMINI_NANO } from '../../../src/services/model/phoneModels';
import { ModelError } from '../../../src/types/errors';
import {
  createFakeBridge,
  createFakeLanguageModel,
} from '../../support/fakeModels';
import { createStandInModel } from '../../support/standInModel';

const DELAY_MS = 1000;
const REPLY = 'A reply.';
const LONG_REPLY = 'The lamps were replaced today. '.repeat(10).trim();

const MODELS = {
  'the native adapter': ({ mode, ...work }) => {
    const bridge = createFakeBridge({
      ...work,
      status: { off: 'downloadable', unsupported: 'unsupported' }[mode],
      errorCode: { declined: 'declined' }[mode],
    });
    return createNativeModel(bridge, GEMINI_NANO);
  },
  "the browser's adapter": ({ mode, ...work }) => {
    global.LanguageModel = createFakeLanguageModel({
      ...work,
      availability: { off: 'downloadable', unsupported: 'unavailable' }[mode],
      errorName: { declined: 'NotReadableError' }[mode],
    });
    return createBrowserModel();
  },
  'the stand-in': ({ mode, reply, delayMs }) =>
    createStandInModel({
      mode,
      delayMs,
      replies: [reply, reply, reply],
      offReason: 'downloadable',
    }),
};

/** Records how a promise settles, so that a test can also see that it has not. */
function watch(promise) {
  const watched = { outcome: 'pending' };
  promise.then(
    reply => (watched.outcome = { reply }),
    error =>
      (watched.outcome = { code: error instanceof ModelError && error.code }),
  );
  return watched;
}

function ask(
  model,
  { maxChars = 100, controller = new AbortController(), onText } = {},
) {
  const texts = [];
  const request = watch(
    model.generate('A prompt.', {
      maxChars,
      signal: controller.signal,
      onText: onText ?? (soFar => texts.push(soFar)),
    }),
  );
  return Object.assign(request, { texts, abort: () => controller.abort() });
}

const pass = ms => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(Object.entries(MODELS))('%s', (_, create) => {
  const setUp = options =>
    create({ reply: REPLY, delayMs: DELAY_MS, ...options });

  test.each([
    [undefined, 'available', null],
    ['off', 'off', 'downloadable'],
    ['unsupported', 'unsupported', null],
  ])(
    'in mode %s is %s, with the reason %s',
    async (mode, availability, reason) => {
      const { model, modelSupport } = setUp({ mode });
      expect(await model.isAvailable()).toBe(availability);
      expect(await modelSupport.offReason()).toBe(reason);
    },
  );

  test.each([
    ['off', 'unavailable'],
    ['unsupported', 'unavailable'],
    ['declined', 'declined'],
  ])('in mode %s rejects a request as %s', async (mode, code) => {
    const request = ask(setUp({ mode }).model);
    await pass(DELAY_MS);
    expect(request.outcome).toEqual({ code });
  });

  test.each([
    [7, 'ab😀cd'],
    [6, 'ab😀cd'],
    [4, 'ab😀'],
    [3, 'ab'],
  ])('with maxChars %i gives "%s"', async (maxChars, reply) => {
    const request = ask(setUp({ reply: 'ab😀cd' }).model, { maxChars });
    await pass(DELAY_MS);
    expect(request.outcome).toEqual({ reply });
    expect(request.texts.at(-1)).toBe(reply);
  });

  test('gives the whole text so far while it writes, and ends with the reply', async () => {
    const request = ask(setUp({ reply: LONG_REPLY }).model, { maxChars: 1000 });
    await pass(DELAY_MS - 1);
    expect(request.outcome).toBe('pending');
    expect(request.texts.length).toBeGreaterThan(1);
    await pass(1);
    const lengths = request.texts.map(text => text.length);
    expect(request.texts).toEqual(lengths.map(end => LONG_REPLY.slice(0, end)));
    expect(lengths).toEqual([...new Set(lengths)].sort((a, b) => a - b));
    expect(request.texts.at(-1)).toBe(LONG_REPLY);
  });

  test('stops writing once the reply is maxChars long', async () => {
    const request = ask(setUp({ reply: LONG_REPLY }).model, { maxChars: 8 });
    await pass(DELAY_MS - 1);
    expect(request.outcome).toEqual({ reply: LONG_REPLY.slice(0, 8) });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('gives no text after an abort, even if the model writes on', async () => {
    const { model } = setUp({ reply: LONG_REPLY, deaf: true });
    const request = ask(model, { maxChars: 1000 });
    await pass(DELAY_MS / 2);
    request.abort();
    const textsAtAbort = [...request.texts];
    await pass(DELAY_MS);
    expect(request.texts).toEqual(textsAtAbort);
  });

  test('fails the request, and not the app, when a listener throws', async () => {
    const request = ask(setUp({ reply: LONG_REPLY }).model, {
      onText() {
        throw new Error('A fault in the listener');
      },
    });
    await pass(DELAY_MS - 1);
    expect(request.outcome).toEqual({ code: 'failed' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('warming up and counting tokens are harmless while the model is off', async () => {
    const { model, modelSupport } = setUp({ mode: 'off' });
    modelSupport.warmUp();
    expect(await modelSupport.countTokens('A prompt.')).toBeNull();
    expect(await model.isAvailable()).toBe('off');
  });

  test('starts no work when aborted before the request', async () => {
    const controller = new AbortController();
    controller.abort();
    const request = ask(setUp().model, { controller });
    await pass(0);
    expect(request.outcome).toEqual({ code: 'cancelled' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('stops the work when aborted during the request', async () => {
    const request = ask(setUp().model);
    await pass(DELAY_MS / 2);
    expect(jest.getTimerCount()).toBe(1);
    request.abort();
    await pass(0);
    expect(request.outcome).toEqual({ code: 'cancelled' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaves the next request alone when aborted after the reply', async () => {
    const { model } = setUp();
    const first = ask(model);
    await pass(DELAY_MS);
    const second = ask(model);
    first.abort();
    await pass(DELAY_MS);
    expect(first.outcome).toEqual({ reply: REPLY });
    expect(second.outcome).toEqual({ reply: REPLY });
  });

  test('aborts only the one of two requests whose signal fired', async () => {
    const { model } = setUp();
    const [first, second] = [ask(model), ask(model)];
    await pass(0);
    first.abort();
    await pass(DELAY_MS);
    expect(first.outcome).toEqual({ code: 'cancelled' });
    expect(second.outcome).toEqual({ reply: REPLY });
  });

  test('cancel() stops every request under way, and none made later', async () => {
    const { model } = setUp();
    const [first, second] = [ask(model), ask(model)];
    await pass(0);
    model.cancel();
    expect(jest.getTimerCount()).toBe(0);
    const later = ask(model);
    await pass(DELAY_MS);
    expect(first.outcome).toEqual({ code: 'cancelled' });
    expect(second.outcome).toEqual({ code: 'cancelled' });
    expect(later.outcome).toEqual({ reply: REPLY });
  });

  test("never takes an aborted request's late reply for the next one's", async () => {
    const delayMs = 2 * DELAY_MS;
    const { model } = setUp({ delayMs, deaf: true });
    const first = ask(model);
    await pass(DELAY_MS);
    first.abort();

    const retry = ask(model);
    await pass(delayMs - 1);
    expect(retry.outcome).toBe('pending');
    await pass(1);
    expect(retry.outcome).toEqual({ reply: REPLY });
  });
});
