import { createNativeModel } from '../../../src/services/model/nativeModel';
import {
  APPLE_MODEL,
  GEMINI_NANO,
} from '../../../src/services/model/phoneModels';
import { ModelError } from '../../../src/types/errors';
import { createFakeBridge, nativeRejection } from '../../support/fakeModels';

function setUp(options, mostToAsk = GEMINI_NANO) {
  const bridge = createFakeBridge(options);
  const { model, modelSupport } = createNativeModel(bridge, mostToAsk);
  const generate = (maxChars = 5000) =>
    model.generate('A prompt.', {
      maxChars,
      signal: new AbortController().signal,
    });
  return { bridge, model, modelSupport, generate };
}

describe('availability', () => {
  test.each([
    ['disabled', 'off', 'disabled'],
    ['preparing', 'off', 'preparing'],
    ['something new', 'unsupported', null],
  ])('the status "%s" is %s', async (status, availability, reason) => {
    const { model, modelSupport } = setUp({ status });
    expect(await model.isAvailable()).toBe(availability);
    expect(await modelSupport.offReason()).toBe(reason);
  });

  test.each([
    ['unavailable', 'unsupported', null],
    ['failed', 'off', 'unanswered'],
    ['busy', 'off', 'unanswered'],
  ])(
    'a status call that fails as %s means %s, until it answers',
    async (code, availability, reason) => {
      const { bridge, model, modelSupport } = setUp();
      bridge.status.mockRejectedValue(nativeRejection(code));
      expect(await model.isAvailable()).toBe(availability);
      expect(await modelSupport.offReason()).toBe(reason);

      bridge.status.mockResolvedValue('available');
      expect(await model.isAvailable()).toBe('available');
    },
  );
});

describe('a request', () => {
  test.each([
    [5000, GEMINI_NANO.replyTokens],
    [80, 80],
  ])(
    'with maxChars %i asks for at most %i tokens',
    async (maxChars, maxTokens) => {
      const { bridge, generate } = setUp();
      await generate(maxChars);
      expect(bridge.generate).toHaveBeenCalledWith(
        expect.any(String),
        'A prompt.',
        maxTokens,
        0.2,
      );
      expect(bridge.cancel).not.toHaveBeenCalled();
    },
  );

  test.each([
    'declined',
    'overflow',
    'language',
    'busy',
    'background',
    'unavailable',
  ])('keeps the error code "%s"', async errorCode => {
    await expect(setUp({ errorCode }).generate()).rejects.toStrictEqual(
      new ModelError(errorCode),
    );
  });

  test.each([
    [{ retryAfterMs: 4500 }, 4500],
    [{ retryAfterMs: 0 }, undefined],
    [{ retryAfterMs: null }, undefined],
    [null, undefined],
  ])(
    'refused with %j is to be tried after %s ms',
    async (userInfo, retryAfterMs) => {
      const { bridge, generate } = setUp();
      bridge.generate.mockRejectedValue(nativeRejection('busy', userInfo));
      await expect(generate()).rejects.toMatchObject({
        code: 'busy',
        retryAfterMs,
      });
    },
  );

  test("hears no other request's text, keeps its own through an error, and stops listening", async () => {
    const { bridge, model } = setUp({ reply: 'Half done', errorCode: 'busy' });
    const onText = jest.fn();
    const { signal } = new AbortController();
    const reply = model.generate('A prompt.', { maxChars: 99, signal, onText });
    bridge.onReplyText.emit({ requestId: 'another', soFar: 'Not mine' });
    await expect(reply).rejects.toMatchObject({ code: 'busy' });
    expect(onText.mock.calls).toEqual([['Half ']]);
    expect(bridge.onReplyText.listeners.size).toBe(0);
  });

  test('reports any other rejection as failed', async () => {
    await expect(
      setUp({ errorCode: 'EUNSPECIFIED' }).generate(),
    ).rejects.toMatchObject({ code: 'failed' });
  });
});

test('the system counts tokens and loads its model', async () => {
  const { bridge, modelSupport } = setUp();
  modelSupport.warmUp();
  expect(bridge.warmUp).toHaveBeenCalledTimes(1);
  expect(await modelSupport.countTokens('Three short words')).toBe(3);
});

describe('limits', () => {
  test.each([
    ["Apple's model", 4096, 4096, APPLE_MODEL],
    ["Apple's model", 8192, 8192, APPLE_MODEL],
    ["Apple's model", 0, 4096, APPLE_MODEL],
    ['Gemini Nano', 2048, 2048, GEMINI_NANO],
  ])(
    '%s reporting %i tokens is given %i',
    async (_, reported, contextTokens, mostToAsk) => {
      const { bridge, modelSupport } = setUp({}, mostToAsk);
      bridge.contextTokens.mockResolvedValue(reported);
      expect(await modelSupport.limits()).toEqual({
        ...mostToAsk,
        contextTokens,
      });
    },
  );

  test("Gemini Nano's prompt stays below 4,000 tokens whatever its window", async () => {
    const { bridge, modelSupport } = setUp();
    bridge.contextTokens.mockResolvedValue(8192);
    const { contextTokens, replyTokens } = await modelSupport.limits();
    expect(contextTokens - replyTokens).toBeLessThan(4000);
  });

  test('a window that cannot be read is taken to be 4,096 tokens', async () => {
    const { bridge, modelSupport } = setUp({}, APPLE_MODEL);
    bridge.contextTokens.mockRejectedValue(nativeRejection('busy'));
    expect((await modelSupport.limits()).contextTokens).toBe(4096);
  });
});

describe('a download', () => {
  test('reports fractions from 0 to 1, and none once it has ended', async () => {
    const { bridge, modelSupport } = setUp();
    bridge.download.mockImplementation(async () => {
      bridge.emitProgress(10, 0);
      bridge.emitProgress(50, 200);
      bridge.emitProgress(210, 200);
    });
    const fractions = [];
    await modelSupport.requestDownload(fraction => fractions.push(fraction));
    bridge.emitProgress(100, 200);
    expect(fractions).toEqual([0, 0.25, 1]);
  });

  test.each([
    ['catches up', 'available', 1000],
    ['never catches up', 'preparing', 30_000],
  ])('ends when the status %s', async (_, status, waitMs) => {
    jest.useFakeTimers();
    const { bridge, modelSupport } = setUp({ status: 'downloadable' });
    const ended = jest.fn();
    modelSupport.requestDownload(() => {}).then(ended);
    await jest.advanceTimersByTimeAsync(3000);
    expect(ended).not.toHaveBeenCalled();
    bridge.status.mockResolvedValue(status);
    await jest.advanceTimersByTimeAsync(waitMs);
    expect(ended).toHaveBeenCalled();
    jest.useRealTimers();
  });

  test('that fails rejects with a ModelError and stops listening', async () => {
    const { bridge, modelSupport } = setUp();
    bridge.download.mockRejectedValue(nativeRejection('unavailable'));
    const onProgress = jest.fn();
    await expect(
      modelSupport.requestDownload(onProgress),
    ).rejects.toBeInstanceOf(ModelError);
    bridge.emitProgress(1, 2);
    expect(onProgress).not.toHaveBeenCalled();
  });
});
