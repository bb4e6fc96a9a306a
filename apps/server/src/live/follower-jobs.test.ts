import { startBackend } from '@tornado/dev/backend';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { FAST_LIVE_SETTINGS, listChunkBodies } from '../../test/live-backend.ts';
import { connectViewer, WAIT_OPTIONS } from '../../test/live-viewer.ts';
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
