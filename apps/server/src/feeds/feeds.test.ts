import { MINDEN_ALERTS, MINDEN_TIMES_MS } from '@tornado/dev/weather/alerts/minden-warning';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { startWarningBackend } from '../../test/warning-backend.ts';
import { startServer } from '../server.ts';

const START_TIME_MS = MINDEN_TIMES_MS.issue;

let backend;
beforeAll(async () => {
  backend = await startWarningBackend(START_TIME_MS);
});
beforeEach(() => backend.resetState());
afterAll(() => backend.stop());

function countPolls() {
  return backend.weather.requestUrls.filter((url) => url.startsWith('/nws/alerts/active')).length;
}

/** Another server on the same database and clock, with its first polls done. */
async function startPollingServer() {
  const environment = { ...backend.environment, SERVER_ROLE: 'all' };
  const server = await startServer({ environment, clock: backend.clock });
  onTestFinished(server.stop);
  await server.feeds.pollDueFeeds();
  return server;
}

it('polls once at start-up, and again only when the interval has passed', async () => {
  await startPollingServer();
  await backend.advanceTime(29_999);
  expect(countPolls()).toBe(1);
  await backend.advanceTime(1);
  expect(countPolls()).toBe(2);
});

it('runs a due poll as one job for two processes', async () => {
  const servers = [await startPollingServer(), await startPollingServer()];
  const initialPollCount = countPolls();

  backend.setTime(START_TIME_MS + 30_000);
  await expect
    .poll(() => backend.getJson('/warnings'), { timeout: 30_000 })
    .toMatchObject({ lastSuccessTimeMs: START_TIME_MS + 30_000 });
  await Promise.all(servers.map(({ feeds }) => feeds.pollDueFeeds()));

  expect(countPolls()).toBe(initialPollCount + 1);
});

it('keeps the last value and its time through each kind of failure', async () => {
  backend.weather.addAlerts(MINDEN_ALERTS);
  await backend.pollAt(START_TIME_MS);

  for (const faultMode of ['fail', 'corrupt', 'truncate']) {
    backend.weather.clearFaults();
    await backend.advanceTime(60_000);
    const goodResponse = await backend.getJson('/warnings');
    expect(goodResponse).toMatchObject({ hasError: false, value: [{ event: 'tornadoWarning' }] });

    backend.weather.addFault(/^\/nws/, faultMode);
    await backend.advanceTime(60_000);
    expect(await backend.getJson('/warnings')).toEqual({ ...goodResponse, hasError: true });
  }
});

it('has no value, rather than an empty one, before a poll has succeeded', async () => {
  expect(await backend.getJson('/warnings')).toEqual({
    lastSuccessTimeMs: null,
    hasError: false,
    revision: null,
  });
});

it('omits what the client already has', async () => {
  await backend.pollAt(START_TIME_MS);
  const response = await fetch(`${backend.url}/warnings`);
  const { revision } = await response.json();
  const headers = { 'if-none-match': response.headers.get('etag') };
  expect((await fetch(`${backend.url}/warnings`, { headers })).status).toBe(304);

  await backend.advanceTime(30_000);
  expect(await backend.getJson(`/warnings?revision=${revision}`)).toEqual({
    lastSuccessTimeMs: START_TIME_MS + 30_000,
    hasError: false,
    revision,
  });
});
