import { startBackend } from '@tornado/dev/backend';
import { startPushService } from '@tornado/dev/push/push-service';
import { createSubscriptionsQuery } from '@tornado/dev/push/subscriptions-query';
import { createAlertFeatures } from '@tornado/dev/weather/alerts/alert-feature';
import { MINDEN_FIRST_ISSUE } from '@tornado/dev/weather/alerts/minden-warning';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import { getLightningPath } from '@tornado/model/lightning';
import { getOfficialMarkersPath } from '@tornado/model/official-markers';
import { MS_PER_HOUR } from '@tornado/model/units';
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { systemClock } from '../../src/system-clock.ts';
import { CHUNK_COUNTS, FAST_LIVE_SETTINGS, listChunkBodies } from '../live-backend.ts';
import { connectViewer, WAIT_OPTIONS } from '../live-viewer.ts';
import { smallVolume } from '../radar-backend.ts';
import { readServerUrl, spawnServerProcess } from '../spawn-server.ts';

const ARCHIVE_TIME_MS = Date.parse('2026-05-12T22:00Z');
const SCAN_ID = '20260512_220000';
/** More than one batch of 600, so that some are unclaimed when the sender is killed. */
const INSTALL_COUNT = 800;
const MESSAGES_PER_REQUEST = 100;

const cleanup = new AsyncDisposableStack();
let bucket, backend, pool;
let servers = [];

beforeAll(async () => {
  bucket = await startMemoryBucket();
  cleanup.defer(bucket.stop);
  // Supplies the database and the stand-ins. Its own server takes no jobs.
  const environment = { ...FAST_LIVE_SETTINGS, LEVEL2_BUCKET_URL: bucket.url, WORKER_THREADS: '1' };
  backend = await startBackend({ environment: { ...environment, SERVER_ROLE: 'api' } });
  cleanup.defer(backend.stop);
  pool = new pg.Pool({ connectionString: backend.environment.DATABASE_URL });
  cleanup.defer(() => pool.end());
  servers = await Promise.all([startServerProcess('first'), startServerProcess('second')]);
});
afterAll(() => cleanup.disposeAsync());

/** Each process has a push service of its own, which tells who sent a message. */
async function startServerProcess(name) {
  const server = { name, onPush: () => undefined };
  server.push = await startPushService(systemClock, { onPush: () => server.onPush() });
  cleanup.defer(server.push.stop);
  const child = spawnServerProcess({
    ...backend.environment,
    ...server.push.environment,
    SERVER_ROLE: 'all',
    PGAPPNAME: name,
  });
  server.killProcess = () => void child.kill('SIGKILL');
  cleanup.defer(server.killProcess);
  return Object.assign(server, { url: await readServerUrl(child) });
}

async function findLockHolder(lockName) {
  const { rows } = await pool.query(
    `select application_name from pg_locks join pg_stat_activity using (pid)
     where locktype = 'advisory' and datname = current_database()
       and (classid::bigint << 32 | objid::bigint) = hashtextextended($1, 0)`,
    [lockName],
  );
  return servers.find(({ name }) => name === rows[0].application_name);
}

const listDownloads = (urlPattern) =>
  [...bucket.requestUrls, ...backend.weather.requestUrls].filter((url) => urlPattern.test(url));

test.each([
  ['Level II', `/sites/KINX/scans/${SCAN_ID}`, /_V06$/],
  ['Level III', getOfficialMarkersPath('KINX', SCAN_ID), /^\/level3\/INX/],
  ['lightning', getLightningPath('KINX', ARCHIVE_TIME_MS), /\.nc$/],
])('each %s file is fetched once for simultaneous requests', async (_kind, path, urlPattern) => {
  bucket.putObject(formatLevel2Key('KINX', ARCHIVE_TIME_MS, '_V06'), smallVolume.file);
  const { headers } = await backend.createSession('pro');
  const responses = await Promise.all(servers.map(({ url }) => fetch(url + path, { headers })));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  const downloads = listDownloads(urlPattern);
  expect(downloads.length).toBeGreaterThan(0);
  expect(downloads).toEqual([...new Set(downloads)]);
});

test('a killed follower’s volume continues with no wedge lost and no chunk fetched twice', async () => {
  const volume = backend.weather.chunks.addChunkSet({ siteId: 'KTLX', bodies: listChunkBodies() });
  volume.publishChunks(4);
  const viewers = await Promise.all(servers.map(({ url }) => connectViewer(url, 'KTLX')));
  await Promise.all(viewers.map((viewer) => viewer.waitForWedges(3)));
  expect(viewers[0].wedges).toEqual(viewers[1].wedges);

  const follower = await findLockHolder('live/KTLX');
  const viewer = viewers[servers.findIndex((server) => server !== follower)];
  follower.killProcess();
  volume.publishChunks(CHUNK_COUNTS.firstSweep);
  await viewer.waitForWedges(6);
  volume.publishChunks();

  expect(await viewer.waitForVolumeEnd()).toMatchObject({ cuts: { length: 2 }, problems: [] });
  expect(listDownloads(/^\/chunks\/KTLX\//)).toHaveLength(CHUNK_COUNTS.volume);
});

test('a killed sender’s pushes continue with none repeated and at most one request lost', async () => {
  servers.push(await startServerProcess('third'));
  const listTokens = () => servers.flatMap(({ push }) => push.messages.map(({ to }) => to));
  for (const server of servers) {
    // The other requests of the first batch are then being claimed and written.
    server.onPush = () => listTokens().length === 1 && server.killProcess();
  }

  await pool.query(createSubscriptionsQuery(INSTALL_COUNT));
  const nowMs = Date.now();
  const times = { issueTimeMs: nowMs, sentTimeMs: nowMs, expiryTimeMs: nowMs + MS_PER_HOUR };
  backend.weather.addAlerts(createAlertFeatures([{ ...MINDEN_FIRST_ISSUE, ...times }]));
  await vi.waitUntil(async () => {
    await pool.query(`update feed_states set next_poll_at = now() where name = 'warnings'`);
    return listTokens().length > 0;
  }, WAIT_OPTIONS);

  await vi.waitUntil(
    async () => (await pool.query('select from push_deliveries')).rowCount === INSTALL_COUNT,
    WAIT_OPTIONS,
  );
  await expect
    .poll(() => listTokens().length, WAIT_OPTIONS)
    .toBeGreaterThanOrEqual(INSTALL_COUNT - MESSAGES_PER_REQUEST);
  expect(new Set(listTokens()).size).toBe(listTokens().length);
});
