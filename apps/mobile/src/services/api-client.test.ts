import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { createApiClient, NetworkError } from './api-client';

const TOKEN_PROVIDER = {
  getAccessToken: async () => 'expired',
  refreshAccessToken: async () => 'renewed',
};

async function startClient(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return createApiClient(`http://127.0.0.1:${server.address().port}`);
}

test('sends and parses JSON', async () => {
  const api = await startClient((request, response) => request.pipe(response));
  const body = { town: 'Cañon City' };
  expect(
    await api.requestJson('/', z.object({ town: z.string() }), { method: 'POST', body }),
  ).toEqual(body);
});

test('returns bytes unchanged', async () => {
  const api = await startClient((_request, response) => response.end(Uint8Array.of(0, 255, 7)));
  expect(await api.requestBytes('/')).toEqual(Uint8Array.of(0, 255, 7));
});

test('accepts an empty body', async () => {
  const api = await startClient((_request, response) => response.writeHead(204).end());
  expect(await api.requestJson('/', z.void())).toBeUndefined();
});

test("reports the server's error code and details", async () => {
  const body = { code: 'busy', message: 'Busy', details: { queueLength: 3 } };
  const api = await startClient((_request, response) =>
    response.writeHead(503).end(JSON.stringify(body)),
  );
  await expect(api.requestBytes('/')).rejects.toMatchObject({ status: 503, ...body });
});

test.each([
  ['the server', '{"code":"busy","message":"Busy"}'],
  ['a proxy', '<html>Maintenance</html>'],
])('reports the Retry-After of %s', async (_sender, body) => {
  const api = await startClient((_request, response) =>
    response.writeHead(503, { 'retry-after': 7 }).end(body),
  );
  await expect(api.requestBytes('/')).rejects.toMatchObject({ retryAfterMs: 7000 });
});

test.each([200, 502])(
  "reports a proxy's HTML page with status %i as an invalid response",
  async (status) => {
    const api = await startClient((_request, response) => response.writeHead(status).end('<html>'));
    await expect(api.requestJson('/', z.unknown())).rejects.toMatchObject({
      status,
      code: 'invalid-response',
    });
  },
);

test('times out when the body stalls after the headers', async () => {
  const api = await startClient((_request, response) => response.write('{'));
  const options = { timeoutMs: 100, signal: new AbortController().signal };
  await expect(api.requestBytes('/', options)).rejects.toBeInstanceOf(NetworkError);
});

test('does not report an abort by the caller as a network error', async () => {
  const controller = new AbortController();
  const api = await startClient(() => controller.abort());
  await expect(api.requestBytes('/', { signal: controller.signal })).rejects.not.toBeInstanceOf(
    NetworkError,
  );
});

test('repeats a request with a renewed token after a 401', async () => {
  const api = await startClient(({ headers }, response) =>
    response.writeHead(headers.authorization === 'Bearer renewed' ? 200 : 401).end('true'),
  );
  api.setTokenProvider(TOKEN_PROVIDER);
  expect(await api.requestJson('/', z.boolean())).toBe(true);
});

const reportAuthorization: RequestListener = ({ headers }, response) =>
  response.end(String('authorization' in headers));

test('sends no token with an anonymous request', async () => {
  const api = await startClient(reportAuthorization);
  api.setTokenProvider(TOKEN_PROVIDER);
  expect(await api.requestJson('/', z.boolean(), { isAnonymous: true })).toBe(false);
});

test('sends no token to another server', async () => {
  const api = await startClient(reportAuthorization);
  const { serverUrl: otherServerUrl } = await startClient(reportAuthorization);
  api.setTokenProvider(TOKEN_PROVIDER);
  expect(await api.requestJson(`${otherServerUrl}/tile`, z.boolean())).toBe(false);
});
