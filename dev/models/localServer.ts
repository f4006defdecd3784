import { z } from 'zod';
import { createLocalModel } from '../../src/services/model/createLocalModel';
import { ModelError } from '../../src/types/errors';
import type {
  GenerateOptions,
  LocalModel,
  ModelLimits,
  ModelSupport,
} from '../../src/types/model';

const DEFAULT_PORT = 8080;
/** A phone's, whatever the server could take. */
const LIMITS: ModelLimits = { contextTokens: 4096, replyTokens: 450 };
const TEMPERATURE = 0.2;

const completionSchema = z.object({
  choices: z
    .array(z.object({ message: z.object({ content: z.string() }) }))
    .min(1),
});

/** A model behind an OpenAI-compatible server on this computer, such as llama.cpp's. */
export function createLocalServerModel({ port = DEFAULT_PORT } = {}): {
  model: LocalModel;
  modelSupport: ModelSupport;
} {
  const api = new URL('http://127.0.0.1/v1/');
  api.port = String(port);
  // A redirect could carry the document to another computer.
  const call = (path: string, init?: RequestInit) =>
    fetch(new URL(path, api), { ...init, redirect: 'error' });

  const isUp = () =>
    call('models').then(
      response => response.ok,
      () => false,
    );

  async function request(prompt: string, { signal }: GenerateOptions) {
    const response = await call('chat/completions', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        messages: [{ role: 'user', content: prompt }],
        max_tokens: LIMITS.replyTokens,
        temperature: TEMPERATURE,
      }),
      signal,
    });
    if (!response.ok) {
      const cause = await response.text();
      const overflowed = /context[ _](size|length)/.test(cause);
      throw new ModelError(overflowed ? 'overflow' : 'failed', { cause });
    }
    const { choices } = completionSchema.parse(await response.json());
    return choices[0].message.content;
  }

  return {
    model: createLocalModel({
      isAvailable: async () => ((await isUp()) ? 'available' : 'off'),
      request,
    }),
    modelSupport: {
      limits: async () => LIMITS,
      offReason: async () => ((await isUp()) ? null : 'disabled'),
      requestDownload: () => Promise.reject(new ModelError('unavailable')),
    },
  };
}
