import { startBackend } from '@tornado/dev/backend';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { CHUNK_COUNTS, FAST_LIVE_SETTINGS, listChunkBodies } from '../../test/live-backend.ts';
import { connectViewer, WAIT_OPTIONS } from '../../test/live-viewer.ts';
import { readServerUrl, spawnServer } from '../../test/spawn-server.ts';
import { startServer } from '../server.ts';

let apiBackend;
let followerEnvironment;
beforeAll(async () => {
  const environment = { ...FAST_LIVE_SETTINGS, SERVER_ROLE: 'api', WORKER_THREADS: '1' };
  apiBackend = await startBackend({ environment });
  followerEnvironment = { ...apiBackend.environment, SERVER_ROLE: 'all' };
});
afterAll(() => apiBackend.stop());

const addVolume = (siteId) =>
  apiBackend.weather.chunks.addChunkSet({ siteId, bodies: listChunkBodies() });

async function startFollowerServer() {
  const server = await startServer({ environment: followerEnvironment });
  onTestFinished(server.stop);
  return server;
}

test('another process takes over from one that is killed in mid-sweep, and loses nothing', async () => {
  const volume = addVolume('KTLX');
  volume.publishChunks(4);
  const firstServer = spawnServer(followerEnvironment);
  await (await connectViewer(await readServerUrl(firstServer), 'KTLX')).waitForWedges(3);
  const viewer = await connectViewer((await startFollowerServer()).url, 'KTLX');
  await viewer.waitForWedges(3);

  firstServer.kill('SIGKILL');
  volume.publishChunks(CHUNK_COUNTS.firstSweep);
  await viewer.waitForWedges(6);
  volume.publishChunks();

  expect(await viewer.waitForVolumeEnd()).toMatchObject({ cuts: { length: 2 }, problems: [] });
  const downloads = apiBackend.weather.requestUrls.filter((url) => url.startsWith('/chunks/KTLX/'));
  expect(downloads).toHaveLength(CHUNK_COUNTS.volume);
});

test('a follower stops when its site has no viewers', async () => {
  const client = new pg.Client(followerEnvironment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  const getFollowerId = async () =>
    (await client.query(`select * from live_sites where site_id = 'KINX'`)).rows[0].follower_id;
  await startFollowerServer();
  addVolume('KINX').publishChunks(2);
  const viewer = await connectViewer(apiBackend.url, 'KINX');
  await viewer.waitForWedges(1);
  expect(await getFollowerId()).not.toBeNull();

  viewer.socket.close();
  await expect.poll(getFollowerId, WAIT_OPTIONS).toBeNull();
});
