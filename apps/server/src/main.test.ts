import { once } from 'node:events';
import { request } from 'node:http';

import { startBackend } from '@tornado/dev/backend';
import { createTemporaryDatabase } from '@tornado/dev/database';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { FAST_LIVE_SETTINGS, listChunkBodies } from '../test/live-backend.ts';
import { connectViewer, WAIT_OPTIONS } from '../test/live-viewer.ts';
import { readServerUrl, spawnServer } from '../test/spawn-server.ts';
import { startServer } from './server.ts';

let backend;
let environment;
beforeAll(async () => {
  backend = await startBackend({
    environment: {
      ...FAST_LIVE_SETTINGS,
      SERVER_ROLE: 'api',
      WORKER_THREADS: '1',
      REQUEST_TIMEOUT_MS: '300',
    },
  });
  environment = { ...backend.environment, SERVER_ROLE: 'all', REQUEST_TIMEOUT_MS: undefined };
});
afterAll(() => backend.stop());

const fetchStatus = async (url) => (await fetch(url)).status;

/** Resolves once the server is waiting for the request's body. */
async function startIncompleteRequest(serverUrl) {
  const pendingRequest = request(`${serverUrl}/auth/sign-out`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');
  return pendingRequest;
}

test('SIGTERM fails readiness, closes sockets, drains requests and hands the site over, in that order', async () => {
  const volume = backend.weather.chunks.addChunkSet({ siteId: 'KTLX', bodies: listChunkBodies() });
  volume.publishChunks(4);
  const child = spawnServer({
    ...environment,
    SHUTDOWN_DELAY_MS: '1000',
    SHUTDOWN_DRAIN_MS: '600000',
  });
  const exit = once(child, 'exit');
  const url = await readServerUrl(child);
  const viewer = await connectViewer(url, 'KTLX');
  await viewer.waitForWedges(3);
  const successor = await startServer({ environment });
  onTestFinished(successor.stop);
  const pendingRequest = await startIncompleteRequest(url);
  const socketClose = once(viewer.socket, 'close');

  child.kill('SIGTERM');
  await expect.poll(() => fetchStatus(`${url}/ready`), WAIT_OPTIONS).toBe(503);
  expect(await fetchStatus(`${url}/health`)).toBe(200);
  // npm forwards a signal that a service manager has also sent to the server.
  child.kill('SIGTERM');

  const [closeCode] = await socketClose;
  expect(closeCode).toBe(1012);

  pendingRequest.end(JSON.stringify({ refreshToken: 'unknown' }));
  const [response] = await once(pendingRequest, 'response');
  expect(response.resume().statusCode).toBe(204);
  expect(await exit).toEqual([0, null]);

  const nextViewer = await connectViewer(successor.url, 'KTLX');
  await nextViewer.waitForWedges(3);
  volume.publishChunks();
  expect(await nextViewer.waitForVolumeEnd()).toMatchObject({ cuts: { length: 2 }, problems: [] });
});

test('a request that outlasts SHUTDOWN_DRAIN_MS is aborted', async () => {
  const server = await startServer({
    environment: { ...environment, SERVER_ROLE: 'api', SHUTDOWN_DRAIN_MS: '50' },
  });
  const requestError = once(await startIncompleteRequest(server.url), 'error');
  await server.stop();
  expect(await requestError).toMatchObject([{ code: 'ECONNRESET' }]);
});

test('a body that is unfinished after REQUEST_TIMEOUT_MS is refused', async () => {
  const pendingRequest = await startIncompleteRequest(backend.url);
  const [response] = await once(
    pendingRequest.on('error', () => undefined),
    'response',
  );
  expect(response.statusCode).toBe(408);
});

test('servers that start at once on an empty database all become ready', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const statuses = await Promise.all(
    Array.from({ length: 3 }, async () => {
      const server = await startServer({
        environment: { ...environment, DATABASE_URL: database.url },
      });
      onTestFinished(server.stop);
      return fetchStatus(`${server.url}/ready`);
    }),
  );
  expect(statuses).toEqual([200, 200, 200]);
});
