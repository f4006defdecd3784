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

const eventSchema = z.object({
  choices: z.array(
    z.object({ delta: z.object({ content: z.string().nullish() }) }),
  ),
});
const tokensSchema = z.object({ tokens: z.array(z.unknown()) });

function serverError(cause: string): ModelError {
  const overflowed = /context[ _](size|length)/i.test(cause);
  return new ModelError(overflowed ? 'overflow' : 'failed', { cause });
}

/** The data of each server-sent event. */
async function* eventsOf({ body }: Response): AsyncGenerator<string> {
  let unfinished = '';
  for await (const text of body?.pipeThrough(new TextDecoderStream()) ?? []) {
    const lines = (unfinished + text).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines
      .filter(line => line.startsWith('data:'))
      .map(line => line.slice('data:'.length).trim());
  }
}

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
  const post = (path: string, body: object, signal?: AbortSignal) =>
    call(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal,
    });

  const isUp = () =>
    call('models').then(
      response => response.ok,
      () => false,
    );

  async function request(
    prompt: string,
    { signal, onText }: Required<GenerateOptions>,
  ) {
    const response = await post(
      'chat/completions',
      {
        messages: [{ role: 'user', content: prompt }],
        max_tokens: LIMITS.replyTokens,
        temperature: TEMPERATURE,
        stream: true,
      },
      signal,
    );
    if (!response.ok) {
      throw serverError(await response.text());
    }
    let reply = '';
    for await (const data of eventsOf(response)) {
      if (data === '[DONE]') {
        return reply;
      }
      const event = eventSchema.safeParse(JSON.parse(data));
      if (!event.success) {
        throw serverError(data);
      }
      reply += event.data.choices[0]?.delta.content ?? '';
      onText(reply);
    }
    throw serverError('The reply broke off.');
  }

  /** Only llama.cpp's server has this call. */
  const countTokens = (content: string) =>
    post('/tokenize', { content })
      .then(response => response.json())
      .then(answer => tokensSchema.parse(answer).tokens.length)
      .catch(() => null);

  return {
    model: createLocalModel({
      isAvailable: async () => ((await isUp()) ? 'available' : 'off'),
      request,
    }),
    modelSupport: {
      limits: async () => LIMITS,
      // A server loads its model when it starts.
      warmUp() {},
      countTokens,
      offReason: async () => ((await isUp()) ? null : 'disabled'),
      requestDownload: () => Promise.reject(new ModelError('unavailable')),
    },
  };
}
