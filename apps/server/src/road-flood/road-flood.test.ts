import { startBackend } from '@tornado/dev/backend';
import { getRainCore } from '@tornado/dev/simulation/rainfall';
import { getLiveSupercell } from '@tornado/dev/simulation/scene';
import { getStormPosition } from '@tornado/dev/simulation/storm';
import { findSite } from '@tornado/model/sites';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { getDestination } from '@tornado/science/geodesy';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

const SITE = findSite('KTLX');
const START_TIME_MS = Date.parse('2026-05-12T22:06Z');
const STORM = getLiveSupercell(SITE, START_TIME_MS);

let timeMs = START_TIME_MS;
let backend: Awaited<ReturnType<typeof startBackend>>;

async function requestEstimate(siteId: string, tier = 'ultra', query = '') {
  const { headers } = await backend.createSession(tier);
  return fetch(`${backend.url}/sites/${siteId}/road-flood${query}`, { headers });
}

async function fetchEstimate(siteId = 'KTLX') {
  const { value, lastSuccessTimeMs } = await (await requestEstimate(siteId)).json();
  return { ...value, lastSuccessTimeMs, index: new FloodAreaIndex(value.areas) };
}

const listFloodRequests = () =>
  backend.weather.requestUrls.filter((url) => /_DAA_|_DU3_|ffg/.test(url));

beforeAll(async () => {
  backend = await startBackend({
    clock: { getTimeMs: () => timeMs },
    environment: { WORKER_THREADS: '1', ROAD_FLOOD_TIMEOUT_MS: '60000', METRICS_PORT: '0' },
  });
  backend.weather.watchedSites.addSite('KTLX');
  await backend.feeds.pollFeeds(['warnings', 'storm-reports']);
});
afterEach(() => backend.weather.clearFaults());
afterAll(() => backend.stop());

test('Pro is refused before anything is downloaded', async () => {
  const response = await requestEstimate('KTLX', 'pro');
  expect(await response.json()).toMatchObject({ details: { requiredTier: 'ultra' } });
  expect(listFloodRequests()).toEqual([]);
});

test('an unknown site gets 404', async () => {
  expect((await requestEstimate('XXXX')).status).toBe(404);
});

test('concurrent viewers, of a WSR-88D and of a TDWR beside it, share each upstream request', async () => {
  const estimates = await Promise.all(['KTLX', 'KTLX', 'TOKC'].map(fetchEstimate));
  expect(estimates.map(({ rainSiteId }) => rainSiteId)).toEqual(['KTLX', 'KTLX', 'KTLX']);
  expect(listFloodRequests()).toEqual([...new Set(listFloodRequests())]);
});

describe('the simulated storm', () => {
  let estimate;
  beforeAll(async () => {
    estimate = await fetchEstimate();
  });

  test('rainfall and guidance have their own times', () => {
    const createInput = (time: string) => ({
      status: 'current',
      timeMs: Date.parse(`2026-05-12T${time}Z`),
    });
    expect(estimate.inputs).toEqual({
      oneHourRain: createInput('22:00'),
      threeHourRain: createInput('22:00'),
      guidance: createInput('18:00'),
      warnings: { status: 'current' },
      reports: { status: 'current' },
    });
  });

  test('its core and the previous storm’s leave 2.4 inches each in three hours', () => {
    expect(
      estimate.index.findArea(getRainCore(STORM, Date.parse('2026-05-12T21:35Z'))),
    ).toMatchObject({
      level: 'veryHigh',
      rain: { durationHours: 3, maxDepthM: expect.closeTo(0.122, 2), isDefaultGuidance: false },
    });
  });

  test('its flash flood warning and flood report are reasons', () => {
    const passageTimeMs = Date.parse('2026-05-12T21:16Z');
    expect(estimate.index.findArea(getStormPosition(STORM, passageTimeMs)).warning.level).toBe(
      'base',
    );
    expect(estimate.index.findArea(getRainCore(STORM, passageTimeMs)).report.timeMs).toBe(
      Date.parse('2026-05-12T21:41Z'),
    );
  });

  test('dry ground is in no area', () => {
    expect(estimate.index.findArea(getDestination(SITE, 135, 30_000))).toBeUndefined();
  });
});

test('the metrics give the age of the rainfall in use', async () => {
  await fetchEstimate();
  expect(await (await fetch(backend.metricsUrl)).text()).toContain(
    'tornado_flood_input_age_seconds{input="oneHourRain"} 360',
  );
});

test('failed guidance is named, and a default replaces it', async () => {
  backend.weather.addFault(/ffg/, 'corrupt');
  const { inputs, areas } = await fetchEstimate('KDMX');
  expect(inputs.guidance).toEqual({ status: 'failed', timeMs: null });
  expect(new Set(areas.map(({ rain }) => rain.isDefaultGuidance))).toEqual(new Set([true]));
});

test('an unchanged estimate is not sent again after a poll', async () => {
  const { revision } = await (await requestEstimate('KTLX')).json();
  const pollTimeMs = (timeMs += MS_PER_MINUTE);
  await backend.feeds.pollFeeds(['warnings', 'storm-reports']);
  timeMs += 20_000;

  const response = await requestEstimate('KTLX', 'ultra', `?revision=${revision}`);
  expect(await response.json()).toEqual({
    revision,
    lastSuccessTimeMs: pollTimeMs,
    hasError: false,
  });
});

test('a failed update keeps the earlier data, with its time', async () => {
  const earlier = await fetchEstimate();
  backend.weather.addFault(/_DAA_|alerts|lsr/, 'fail');
  timeMs += 4 * MS_PER_MINUTE;
  await backend.feeds.pollFeeds(['warnings', 'storm-reports']);

  const { inputs, areas } = await fetchEstimate();
  expect(inputs).toMatchObject({
    oneHourRain: { status: 'failed', timeMs: earlier.inputs.oneHourRain.timeMs },
    warnings: { status: 'failed', timeMs: earlier.lastSuccessTimeMs },
    reports: { status: 'failed', timeMs: earlier.lastSuccessTimeMs },
  });
  expect(areas).toEqual(earlier.areas);
});

test('rainfall over three hours old is dropped', async () => {
  backend.weather.addFault(/level3/, 'fail');
  timeMs += 3 * MS_PER_HOUR;
  const { inputs, areas } = await fetchEstimate();
  expect(inputs.oneHourRain).toEqual({ status: 'failed', timeMs: null });
  expect(areas.filter(({ rain }) => rain)).toEqual([]);
});

test("just after midnight, the previous day's products are used", async () => {
  timeMs = Date.parse('2026-05-14T00:02Z');
  const { inputs } = await fetchEstimate();
  expect(inputs.oneHourRain).toEqual({
    status: 'current',
    timeMs: Date.parse('2026-05-13T23:55Z'),
  });
});
