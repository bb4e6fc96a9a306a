import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { readError, startRadarBackend } from '../../test/radar-backend.ts';

const ARCHIVED_AGE_MINUTES = 30 * 24 * 60;
const ARCHIVED_SCAN_ID = '20240407_002000';
const WAIT_OPTIONS = { timeout: 20_000 };

let radar, proHeaders;

beforeAll(async () => {
  radar = await startRadarBackend({
    ARCHIVE_MAX_REQUESTS: '2',
    TRUSTED_PROXIES: '127.0.0.1',
    SERVER_ROLE: 'api',
    WORKER_THREADS: '1',
  });
  proHeaders = (await radar.createSession('pro')).headers;
});
afterAll(() => radar.stop());

function requestNewScan(network, { site = radar.addSite([ARCHIVED_AGE_MINUTES]), signal } = {}) {
  const headers = { ...proHeaders, 'x-forwarded-for': network };
  return fetch(`${radar.backend.url}${site.listPath}/${ARCHIVED_SCAN_ID}`, { headers, signal });
}

/** Starts a request that stays in progress until it is disposed of. */
async function startPausedRequest(network, signal) {
  const site = radar.addSite([ARCHIVED_AGE_MINUTES]);
  const objectPattern = new RegExp(site.siteId + ARCHIVED_SCAN_ID);
  const resumeDownload = radar.bucket.pauseResponses(objectPattern, 10);
  const response = requestNewScan(network, { site, signal }).catch(() => undefined);
  await vi.waitUntil(() => radar.countDownloads({ objectPattern }), WAIT_OPTIONS);
  return {
    resumeDownload,
    async [Symbol.asyncDispose]() {
      resumeDownload();
      await response;
    },
  };
}

test('one network gets half of the limit', async () => {
  await using requests = new AsyncDisposableStack();
  requests.use(await startPausedRequest('192.0.2.1'));

  expect(await readError(await requestNewScan('192.0.2.1'))).toEqual({ status: 503, code: 'busy' });
  expect((await requestNewScan('192.0.2.2')).status).toBe(200);
});

test('at the limit, an archived scan is refused and a live one is served', async () => {
  await using requests = new AsyncDisposableStack();
  requests.use(await startPausedRequest('192.0.2.1'));
  requests.use(await startPausedRequest('192.0.2.2'));

  expect((await requestNewScan('192.0.2.3')).status).toBe(503);
  expect((await radar.request((await radar.addScan()).getPatchPath())).status).toBe(200);
});

test('a request that its client aborts counts until its work ends', async () => {
  const controller = new AbortController();
  await using request = await startPausedRequest('192.0.2.1', controller.signal);
  controller.abort();
  expect((await requestNewScan('192.0.2.1')).status).toBe(503);

  request.resumeDownload();
  const site = radar.addSite([ARCHIVED_AGE_MINUTES]);
  const getStatus = async () => (await requestNewScan('192.0.2.1', { site })).status;
  await expect.poll(getStatus, WAIT_OPTIONS).toBe(200);
});
