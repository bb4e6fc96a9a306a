// An uncaught exception, which would end a production process, fails the Vitest run.
import { createAlertFeatures } from '@tornado/dev/weather/alerts/alert-feature';
import { MINDEN_FIRST_ISSUE } from '@tornado/dev/weather/alerts/minden-warning';
import { MS_PER_HOUR } from '@tornado/model/units';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { postJson } from '../account-backend.ts';
import { CHUNK_COUNTS, startLiveBackend } from '../live-backend.ts';
import { openViewer, WAIT_OPTIONS } from '../live-viewer.ts';
import { createPostgresCluster, hasPostgresPrograms } from '../postgres-cluster.ts';

const NWS_POLL_INTERVAL_MS = 30_000;

let cluster, live;
let eventNumber = 0;

beforeAll(async () => {
  cluster = await createPostgresCluster();
  live = await startLiveBackend({ DATABASE_URL: cluster.url, WORKER_THREADS: '1' });
});
afterAll(async () => {
  await live?.stop();
  await cluster.deleteCluster();
});

const fetchWarnings = async () => (await live.request('/warnings')).json();
const refreshSession = ({ refreshToken }) =>
  postJson(`${live.url}/auth/token/refresh`, { refreshToken });

/** Resolves to the warning once a scheduled job has polled it. */
function issueWarning() {
  const nowMs = live.clock.getTimeMs();
  const times = { issueTimeMs: nowMs, sentTimeMs: nowMs, expiryTimeMs: nowMs + MS_PER_HOUR };
  const alert = { ...MINDEN_FIRST_ISSUE, ...times, eventNumber: ++eventNumber };
  live.weather.addAlerts(createAlertFeatures([alert]));
  live.clock.advanceTime(NWS_POLL_INTERVAL_MS);
  const id = `2024-OAX-TO-W-000${alert.eventNumber}`;
  return vi.waitUntil(
    async () => (await fetchWarnings()).value?.find((warning) => warning.id === id),
    WAIT_OPTIONS,
  );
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
  return refresh;
}

describe.skipIf(!hasPostgresPrograms).each(['fast', 'immediate'])(
  'a PostgreSQL stop in %s mode',
  (stopMode) => {
    let site, volume, viewer, scan, session, warning, interruptedRefresh;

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

      test('keeps serving the last warnings, marked as stale', async () => {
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

    describe('once it has ended', () => {
      beforeAll(() => cluster.startCluster());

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

      // The message depends on a pg-boss job, an advisory lock and LISTEN.
      test('announces a new warning on the same socket', async () => {
        await vi.waitUntil(isListening, WAIT_OPTIONS);
        viewer.messages.length = 0;
        await issueWarning();
        await expect
          .poll(() => viewer.messages, WAIT_OPTIONS)
          .toContainEqual({ type: 'warnings-changed' });
      });
    });
  },
);

async function isListening() {
  const pool = new pg.Pool({ connectionString: cluster.url });
  const query = `select from pg_stat_activity where query like 'listen %'`;
  return (await pool.query(query).finally(() => pool.end())).rowCount > 0;
}
