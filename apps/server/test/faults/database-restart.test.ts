// An uncaught exception, which would end a production process, fails the Vitest run.
import { createSubscriptionsQuery } from '@tornado/dev/push/subscriptions-query';
import { createAlertFeatures } from '@tornado/dev/weather/alerts/alert-feature';
import { MINDEN_FIRST_ISSUE } from '@tornado/dev/weather/alerts/minden-warning';
import { MS_PER_HOUR } from '@tornado/model/units';
import { WARNING_TEXT_PATH } from '@tornado/model/warning';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { postJson } from '../account-backend.ts';
import { CHUNK_COUNTS, startLiveBackend } from '../live-backend.ts';
import { openViewer, WAIT_OPTIONS } from '../live-viewer.ts';
import { createPostgresCluster, hasPostgresPrograms } from '../postgres-cluster.ts';

const NWS_POLL_INTERVAL_MS = 30_000;
const WARNINGS_CHANGED = { type: 'warnings-changed' };

let cluster, live;
let eventNumber = 0;

beforeAll(async () => {
  cluster = await createPostgresCluster();
  live = await startLiveBackend({
    DATABASE_URL: cluster.url,
    DATABASE_PROBE_TIMEOUT_MS: '750',
    WORKER_THREADS: '1',
  });
  await queryCluster(createSubscriptionsQuery(1));
});
afterAll(async () => {
  await live?.stop();
  await cluster.deleteCluster();
});

const fetchWarnings = async () => (await live.request('/warnings')).json();
const refreshSession = ({ refreshToken }) =>
  postJson(`${live.url}/auth/token/refresh`, { refreshToken });

const findWarning = async (id) =>
  (await fetchWarnings()).value?.find((warning) => warning.id === id);

function queryCluster(query, values?) {
  const pool = new pg.Pool({ connectionString: cluster.url });
  return pool.query(query, values).finally(() => pool.end());
}

async function hasListenedSince(time) {
  const query = `select from pg_stat_activity where query like 'listen %' and query_start > $1`;
  return (await queryCluster(query, [time])).rowCount > 0;
}

/** Publishes a message about the newest warning, and makes a poll due. */
function publishAlert(action) {
  const nowMs = live.clock.getTimeMs();
  const times = { issueTimeMs: nowMs, sentTimeMs: nowMs, expiryTimeMs: nowMs + MS_PER_HOUR };
  const alert = { ...MINDEN_FIRST_ISSUE, ...times, eventNumber, action };
  live.weather.addAlerts(createAlertFeatures([alert]));
  live.clock.advanceTime(NWS_POLL_INTERVAL_MS);
}

/** Resolves to the warning once the server has polled it by itself. */
function issueWarning() {
  const id = `2024-OAX-TO-W-${String(++eventNumber).padStart(4, '0')}`;
  publishAlert('NEW');
  return vi.waitUntil(() => findWarning(id), WAIT_OPTIONS);
}

/** Stops the cluster while a token refresh waits for a row lock, and returns that response. */
async function stopDuringRefresh(stopMode, session) {
  const client = new pg.Client(cluster.url).on('error', () => undefined);
  await client.connect();
  await client.query('begin; select from sessions for update');
  const refresh = refreshSession(session);
  await vi.waitUntil(
    async () => (await client.query('select from pg_locks where not granted')).rowCount,
    WAIT_OPTIONS,
  );
  await cluster.stopCluster(stopMode);
  return refresh.finally(() => void client.end());
}

describe.skipIf(!hasPostgresPrograms).each(['fast', 'immediate', 'suspend'])(
  'a PostgreSQL stop in %s mode',
  (stopMode) => {
    let site, volume, viewer, scan, session, warning, outageWarning, interruptedRefresh;

    beforeAll(async () => {
      session = await live.createSession('pro');
      warning = await issueWarning();
      site = live.addLiveSite();
      volume = await site.addVolume();
      volume.publishChunks(CHUNK_COUNTS.firstSweep + 1);
      viewer = await openViewer(live.url, site.siteId);
      scan = await viewer.waitForDetail();
      interruptedRefresh = await stopDuringRefresh(stopMode, session);
    });
    afterAll(() => viewer.socket.terminate());

    describe('while it lasts', () => {
      test('fails an open transaction with 503', () => {
        expect(interruptedRefresh).toMatchObject({
          status: 503,
          body: { code: 'database-unavailable' },
        });
      });

      test('answers a request that needs the database with 503 and Retry-After', async () => {
        const { body, headers } = await refreshSession(session);
        expect(body.code).toBe('database-unavailable');
        expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
      });

      test('leaves the process ready', async () => {
        expect((await live.request('/ready')).status).toBe(200);
      });

      test('marks the last warnings as stale until newer ones are polled', async () => {
        const { value, hasError } = await fetchWarnings();
        expect(value).toContainEqual(warning);
        expect(hasError).toBe(true);
      });

      test('keeps listing the live volume at its revision', async () => {
        expect(await site.listScans()).toMatchObject([{ revision: scan.revision }]);
      });

      test('keeps rendering the live volume', async () => {
        expect((await site.fetchPatch(scan)).status).toBeUndefined();
      });

      test('keeps decoding archive files', async () => {
        const archivedScan = await live.addScan();
        expect((await live.request(archivedScan.getPatchPath())).status).toBe(200);
      });

      test('keeps authorizing a paid route', async () => {
        const path = `/archive/sites/${site.siteId}/scans?startTimeMs=0&endTimeMs=1`;
        expect((await live.request(path, session.headers)).status).toBe(200);
      });
    });

    describe('a warning issued while it lasts', () => {
      beforeAll(async () => {
        outageWarning = await issueWarning();
      });

      test('is served as current, with the earlier ones', async () => {
        const { value, hasError } = await fetchWarnings();
        expect(value).toEqual(expect.arrayContaining([warning, outageWarning]));
        expect(hasError).toBe(false);
      });

      test('has its text', async () => {
        const response = await live.request(`${WARNING_TEXT_PATH}?ids=${outageWarning.textIds}`);
        expect((await response.json()).text).toContain(MINDEN_FIRST_ISSUE.description);
      });

      test('has its cancellation announced on the socket', async () => {
        const { id } = await issueWarning();
        viewer.messages.length = 0;
        publishAlert('CAN');
        await vi.waitUntil(async () => !(await findWarning(id)), WAIT_OPTIONS);
        await expect.poll(() => viewer.messages, WAIT_OPTIONS).toContainEqual(WARNINGS_CHANGED);
      });

      test('is marked as stale when the NWS fails too', async () => {
        live.weather.addFault(/alerts\/active/, 'fail');
        onTestFinished(live.weather.clearFaults);
        live.clock.advanceTime(NWS_POLL_INTERVAL_MS);
        await expect
          .poll(fetchWarnings, WAIT_OPTIONS)
          .toMatchObject({ hasError: true, value: expect.arrayContaining([outageWarning]) });
      });
    });

    describe('once it has ended', () => {
      beforeAll(async () => {
        const startTime = new Date();
        await cluster.startCluster();
        await vi.waitUntil(() => hasListenedSince(startTime), WAIT_OPTIONS);
      });

      test('leaves the session and its tier valid', async () => {
        expect((await refreshSession(session)).body.user).toEqual(session.user);
      });

      test('delivers the whole volume on the same socket', async () => {
        volume.publishChunks();
        expect(await viewer.waitForVolumeEnd()).toMatchObject({
          cuts: { length: 2 },
          problems: [],
        });
      });

      test('pushes the warning that was issued meanwhile, once', async () => {
        const listPushes = () =>
          live.backend.push.messages.filter(({ data }) => data.warningId === outageWarning.id);
        await vi.waitUntil(() => listPushes().length > 0, WAIT_OPTIONS);
        await live.backend.feeds.pollFeeds(['warnings', 'push-delivery']);
        expect(listPushes()).toHaveLength(1);
      });

      // The message depends on a pg-boss job, an advisory lock and LISTEN.
      test('announces a new warning on the same socket', async () => {
        // A request that finds the shared feed current ends the local polls.
        await fetchWarnings();
        viewer.messages.length = 0;
        await issueWarning();
        await expect.poll(() => viewer.messages, WAIT_OPTIONS).toContainEqual(WARNINGS_CHANGED);
      });
    });
  },
);
