import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createLocalServerModel } from '../../dev/models/localServer';

const OPTIONS = { maxChars: 100, signal: new AbortController().signal };
let server;

async function modelServedBy(respond) {
  server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { model, modelSupport } = createLocalServerModel(server.address());
  return { ...model, ...modelSupport };
}

const event = content =>
  `data: ${JSON.stringify({ choices: [{ delta: { content } }] })}\n\n`;
const END = 'data: [DONE]\n\n';

afterEach(() => server.close().closeAllConnections());

test('the prompt goes out as one plain message, with nothing to constrain the reply', async () => {
  let sent;
  const model = await modelServedBy(async (request, response) => {
    sent = { url: request.url, ...(await json(request)) };
    response.end(event(null) + event('Hi') + END);
  });
  expect(await model.generate('Hello', OPTIONS)).toBe('Hi');
  expect(sent).toEqual({
    url: '/v1/chat/completions',
    messages: [{ role: 'user', content: 'Hello' }],
    max_tokens: 450,
    temperature: 0.2,
    stream: true,
  });
});

test.each([
  [400, 'the request exceeds the available context size', 'overflow'],
  [503, 'Loading model', 'failed'],
])('status %i with %j is %s', async (status, message, code) => {
  const model = await modelServedBy((_, response) =>
    response.writeHead(status).end(JSON.stringify({ error: { message } })),
  );
  await expect(model.generate('Hello', OPTIONS)).rejects.toMatchObject({
    code,
  });
  expect(await model.isAvailable()).toBe('off');
});

test('a redirect is not followed', async () => {
  const respond = jest.fn((_, response) =>
    response.writeHead(307, { Location: '/elsewhere' }).end(),
  );
  const model = await modelServedBy(respond);
  await expect(model.generate('Hello', OPTIONS)).rejects.toMatchObject({
    code: 'failed',
  });
  expect(respond).toHaveBeenCalledTimes(1);
});

test('text arrives before the reply ends, also when a packet ends inside a character', async () => {
  const rest = Buffer.from(event('é noir') + END);
  const cut = rest.indexOf('é') + 1;
  let finish;
  const model = await modelServedBy((_, response) => {
    response.write(
      Buffer.concat([Buffer.from(event('Caf')), rest.subarray(0, cut)]),
    );
    finish = () => response.end(rest.subarray(cut));
  });
  const onText = jest.fn().mockImplementationOnce(() => finish());
  await model.generate('Hello', { ...OPTIONS, onText });
  expect(onText.mock.calls.flat()).toEqual(['Caf', 'Café noir']);
});

test.each([
  ['breaks off', '', 'failed'],
  [
    'ends in an error',
    'data: {"error":{"message":"Context size has been exceeded."}}\n\n',
    'overflow',
  ],
])('a reply that %s is not taken for a whole one', async (_, ending, code) => {
  const model = await modelServedBy((__, response) =>
    response.end(event('Hi') + ending),
  );
  await expect(model.generate('Hello', OPTIONS)).rejects.toMatchObject({
    code,
  });
});

test.each([
  [200, { tokens: [7, 8, 9] }, 3],
  [404, { error: 'Not found' }, null],
])(
  'a token count answered with %i and %j is %s',
  async (status, body, count) => {
    const model = await modelServedBy((_, response) =>
      response.writeHead(status).end(JSON.stringify(body)),
    );
    expect(await model.countTokens('Hello')).toBe(count);
  },
);
