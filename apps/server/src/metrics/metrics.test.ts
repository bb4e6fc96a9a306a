import { randomUUID } from 'node:crypto';

import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { startLiveBackend } from '../../test/live-backend.ts';
import { Metrics } from './metrics.ts';

let live;
beforeAll(async () => {
  live = await startLiveBackend({ METRICS_PORT: '0' });
});
afterAll(() => live.stop());

const fetchMetrics = async () => (await fetch(live.backend.metricsUrl)).text();

async function readSample(series) {
  const line = (await fetchMetrics()).split('\n').find((text) => text.startsWith(`${series} `));
  return line && Number(line.slice(series.length).replace('Inf', 'Infinity'));
}

test('the public port does not serve metrics', async () => {
  expect((await fetch(`${live.url}/metrics`)).status).toBe(404);
});

test('a failing feed ages from its last success', async () => {
  await live.backend.feeds.pollFeeds(['warnings']);
  live.weather.addFault(/^\/nws\//, 'fail');
  onTestFinished(live.weather.clearFaults);
  live.clock.advanceTime(45_000);
  await live.backend.feeds.pollFeeds(['warnings']);

  expect(await readSample('tornado_feed_age_seconds{feed="warnings"}')).toBe(45);
  expect(await readSample('tornado_feed_failing{feed="warnings"}')).toBe(1);
});

test('open sockets are counted', async () => {
  await live.addLiveSite().connectViewer();
  expect(await readSample('tornado_sockets')).toBe(1);
});

test('a watched site reports the age of its newest sweep', async () => {
  const site = live.addLiveSite();
  const volume = await site.addVolume();
  volume.publishChunks(2);
  const viewer = await site.connectViewer();
  await viewer.waitForWedges(1);
  volume.publishChunks();
  const { cuts } = await viewer.waitForVolumeEnd();

  const sweepTimeMs = Math.max(volume.startTimeMs, ...Object.values(cuts.at(-1).sweepTimesMs));
  expect(await readSample(`tornado_sweep_age_seconds{site="${site.siteId}"}`)).toBe(
    (live.clock.getTimeMs() - sweepTimeMs) / 1000,
  );
});

test('a watched site with no sweep has an infinite age', async () => {
  const site = live.addLiveSite();
  await site.connectViewer();
  await expect
    .poll(() => readSample(`tornado_sweep_age_seconds{site="${site.siteId}"}`), { timeout: 10_000 })
    .toBe(Infinity);
});

test('requests are labelled by route pattern, never by URL', async () => {
  const id = randomUUID();
  await fetch(`${live.url}/shares/${id}/details`);
  await fetch(`${live.url}/${id}`);

  const text = await fetchMetrics();
  expect(text).toContain('_count{method="GET",route="/shares/:shareId/details",status="404"} 1');
  expect(text).not.toContain(id);
});

test.each([
  'tornado_database_up',
  'tornado_table_bytes{table="cache_entries"}',
  'tornado_queued_jobs{queue="poll-feed"}',
  'tornado_waiting_worker_tasks{priority="live-response"}',
  'tornado_response_cache_memory_bytes',
  'tornado_decoded_cuts_memory_bytes',
  'tornado_share_media_bytes',
  'tornado_share_disk_free_bytes',
  'process_resident_memory_bytes',
])('reports %s', async (series) => {
  expect(await readSample(series)).toBeGreaterThanOrEqual(0);
});

test('a gauge that cannot be read is omitted, not zero', async () => {
  const metrics = new Metrics(pino({ level: 'silent' }));
  metrics.addGauge({ name: 'broken', help: '-', readValue: () => Promise.reject(new Error()) });
  metrics.addGauge({ name: 'working', help: '-', readValue: () => 7 });
  expect((await metrics.registry.metrics()).match(/^\w.*/gm)).toEqual(['working 7']);
});
