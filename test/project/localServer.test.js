import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createLocalServerModel } from '../../dev/models/localServer';

const OPTIONS = { maxChars: 100, signal: new AbortController().signal };
let server;

async function modelServedBy(respond) {
  server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createLocalServerModel({ port: server.address().port }).model;
}

afterEach(() => server.close().closeAllConnections());

test('the prompt goes out as one plain message, with nothing to constrain the reply', async () => {
  let sent;
  const model = await modelServedBy(async (request, response) => {
    sent = { url: request.url, ...(await json(request)) };
    response.end(JSON.stringify({ choices: [{ message: { content: 'Hi' } }] }));
  });
  expect(await model.generate('Hello', OPTIONS)).toBe('Hi');
  expect(sent).toEqual({
    url: '/v1/chat/completions',
    messages: [{ role: 'user', content: 'Hello' }],
    max_tokens: 450,
    temperature: 0.2,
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
