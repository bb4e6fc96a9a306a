import { MAIL_FAULTS } from '@tornado/dev/accounts/mail-server';
import { FAULT_MODES } from '@tornado/dev/weather/faults';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { decodeLightningBlock, getLightningPath } from '@tornado/model/lightning';
import { getOfficialMarkersPath } from '@tornado/model/official-markers';
import { getOutlookTextPath } from '@tornado/model/outlook';
import { MS_PER_DAY, MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createEmail, postJson } from '../account-backend.ts';
import { WAIT_OPTIONS } from '../live-viewer.ts';
import { smallVolume, startRadarBackend } from '../radar-backend.ts';

const START_TIME_MS = Date.parse('2026-05-12T22:06Z');
/** Longer than any client remembers a failed request. */
const FAILURE_MEMO_MS = 21_000;
const RECOVERY_WAIT_OPTIONS = { ...WAIT_OPTIONS, interval: 200 };
const ARCHIVE_TIME_MS = Date.parse('2016-05-09T21:00Z');
const ARCHIVE_QUERY = `startTimeMs=${ARCHIVE_TIME_MS}&endTimeMs=${ARCHIVE_TIME_MS + MS_PER_MINUTE}`;

let radar, backend, ultraSession;
beforeAll(async () => {
  radar = await startRadarBackend({
    SERVER_ROLE: 'api',
    WORKER_THREADS: '1',
    OUTLOOK_PREFETCH_ENABLED: 'true',
    UPSTREAM_IDLE_TIMEOUT_MS: '100',
  });
  radar.clock.advanceTime(START_TIME_MS - radar.clock.getTimeMs());
  backend = radar.backend;
  ultraSession = await backend.createSession('ultra');
});
afterAll(() => radar.stop());

// A probe exercises one upstream through the API, and resolves to "ok" or to the reported failure.

const getOutcome = ({ status, body }) => (status < 300 ? 'ok' : body.code);
const postToServer = (path, body, headers?) => postJson(backend.url + path, body, headers);

async function createRouteProbe(path, readOutcome?) {
  // Refreshed, because the tests advance the clock past the access token's expiry.
  const { refreshToken } = ultraSession;
  ultraSession = (await postToServer('/auth/token/refresh', { refreshToken })).body;
  const headers = { authorization: `Bearer ${ultraSession.accessToken}` };
  return async () => {
    const response = await radar.request(path, headers);
    return response.ok ? (readOutcome?.(response) ?? 'ok') : (await response.json()).code;
  };
}

function createFeedProbe(feedName, path) {
  return async () => {
    await backend.feeds.pollFeeds([feedName]);
    const { hasError, value } = await (await radar.request(path)).json();
    return hasError ? 'hasError' : value && 'ok';
  };
}

function createMarkerProbe(siteId, layerName) {
  return createRouteProbe(getOfficialMarkersPath(siteId, '20260512_220000'), async (response) => {
    const { status } = (await response.json())[layerName];
    return status === 'detected' ? 'ok' : status;
  });
}

function createFloodProbe(siteId, inputName) {
  const readStatus = async (response) => {
    const { status } = (await response.json()).value.inputs[inputName];
    return status === 'current' ? 'ok' : status;
  };
  return async () => {
    // A failed input is requested again after a minute.
    radar.clock.advanceTime(MS_PER_MINUTE);
    const runProbe = await createRouteProbe(`/sites/${siteId}/road-flood`, readStatus);
    return runProbe();
  };
}

async function createGoogleProbe() {
  const { headers } = await backend.createSession('free');
  const receipt = backend.accounts.googlePlay.createSubscription('pro');
  const body = { store: 'google', receipt, intent: 'claim' };
  return async () => getOutcome(await postToServer('/purchases', body, headers));
}

const UPSTREAMS = [
  {
    name: 'the Level III bucket',
    urlPattern: /^\/level3\/TLX/,
    expectedFailure: 'sourceFailed',
    createProbe: () => createMarkerProbe('KTLX', 'mesocyclones'),
  },
  {
    name: 'the NWS file server',
    urlPattern: /^\/nws-files/,
    expectedFailure: 'sourceFailed',
    createProbe: () => createMarkerProbe('KINX', 'tvs'),
  },
  {
    name: 'a Level II listing',
    getProvider: () => radar.bucket,
    urlPattern: /KICT/,
    createProbe: () => createRouteProbe(`/archive/sites/KICT/scans?${ARCHIVE_QUERY}`),
  },
  {
    name: 'a Level II file',
    getProvider: () => radar.bucket,
    urlPattern: /_V06$/,
    createProbe() {
      radar.bucket.putObject(formatLevel2Key('KDDC', ARCHIVE_TIME_MS, '_V06'), smallVolume.file);
      return createRouteProbe('/sites/KDDC/scans/20160509_210000');
    },
  },
  {
    name: 'NWS alerts',
    urlPattern: /alerts\/active/,
    expectedFailure: 'hasError',
    createProbe: () => createFeedProbe('warnings', '/warnings'),
  },
  {
    name: 'IEM storm reports',
    urlPattern: /lsr\.geojson/,
    expectedFailure: 'hasError',
    createProbe: () => createFeedProbe('storm-reports', '/storm-reports'),
  },
  {
    name: 'IEM discussions',
    urlPattern: /spc_mcd/,
    expectedFailure: 'hasError',
    createProbe: () => createFeedProbe('discussions', '/discussions'),
  },
  {
    name: 'SPC outlooks',
    urlPattern: /otlk/,
    expectedFailure: 'hasError',
    createProbe: () => createFeedProbe('outlooks', '/outlooks'),
  },
  {
    name: 'IEM outlook texts',
    urlPattern: /retrieve\.py/,
    async createProbe() {
      const probeOutlooks = createFeedProbe('outlooks', '/outlooks');
      await vi.waitUntil(async () => (await probeOutlooks()) === 'ok', WAIT_OPTIONS);
      const { value } = await (await radar.request('/outlooks')).json();
      return createRouteProbe(getOutlookTextPath(value[0]));
    },
  },
  {
    name: 'IEM archived warnings',
    urlPattern: /sbw\.geojson/,
    createProbe: () => createRouteProbe(`/archive/sites/KTLX/warnings?${ARCHIVE_QUERY}`),
  },
  {
    name: 'IEM archived reports',
    urlPattern: /lsr\.geojson/,
    createProbe: () => createRouteProbe(`/archive/sites/KTLX/storm-reports?${ARCHIVE_QUERY}`),
  },
  {
    name: 'IEM warning texts',
    urlPattern: /nwstext/,
    createProbe: () => createRouteProbe('/archive/warning-texts/201305202009-KOUN-WWUS54-SVSOUN'),
  },
  {
    name: 'IEM balloons',
    urlPattern: /network=RAOB/,
    createProbe: () => createRouteProbe('/sounding?lat=21.31&lon=-157.86&timeMs=1778587200000'),
  },
  {
    name: 'the RAP bucket',
    urlPattern: /^\/rap/,
    createProbe: () => createRouteProbe(`/sounding?lat=35.22&lon=-97.35&timeMs=${START_TIME_MS}`),
  },
  {
    name: 'the GOES buckets',
    urlPattern: /_s2026132215020/,
    expectedFailure: 'gap',
    createProbe: () =>
      createRouteProbe(
        getLightningPath('KTLX', Date.parse('2026-05-12T21:50Z')),
        async (response) =>
          decodeLightningBlock(await response.bytes()).gapTimesMs.length > 0 ? 'gap' : 'ok',
      ),
  },
  {
    name: 'IEM flash flood guidance',
    // The wettest of dozens of blocks, because each stalled request waits for the timeout.
    getUrlPattern: () =>
      new RegExp(RegExp.escape(backend.weather.requestUrls.find((url) => url.includes('ffg_')))),
    expectedFailure: 'failed',
    async createProbe() {
      // Guidance is requested only once rainfall has loaded.
      const runProbe = createFloodProbe('KTLX', 'guidance');
      backend.weather.addFault(/ffg_bypoint/, 'fail');
      await vi.waitUntil(async () => (await runProbe()) === 'failed', WAIT_OPTIONS);
      backend.weather.clearFaults();
      return runProbe;
    },
  },
  {
    name: 'Level III rainfall',
    urlPattern: /^\/level3\/DMX_(DAA|DU3)/,
    expectedFailure: 'failed',
    createProbe: () => createFloodProbe('KDMX', 'threeHourRain'),
  },
  {
    name: 'Google’s token endpoint',
    getProvider: () => backend.accounts.storeFaults,
    urlPattern: /^\/token/,
    expectedFailure: 'store-unavailable',
    createProbe: createGoogleProbe,
  },
  {
    name: 'Google Play',
    getProvider: () => backend.accounts.storeFaults,
    urlPattern: /subscriptionsv2/,
    expectedFailure: 'store-unavailable',
    createProbe: createGoogleProbe,
  },
];

// The faults precede the first success, so an invalid response that was cached reads as "ok".
test.each(UPSTREAMS)('every fault of $name is reported, and is not cached', async (upstream) => {
  const { expectedFailure = 'upstream-unavailable' } = upstream;
  const provider = upstream.getProvider?.() ?? backend.weather;
  const runProbe = await upstream.createProbe();
  const urlPattern = upstream.urlPattern ?? upstream.getUrlPattern();

  for (const mode of FAULT_MODES) {
    provider.addFault(urlPattern, mode);
    expect.soft(await runProbe(), mode).toBe(expectedFailure);
    provider.clearFaults();
    radar.clock.advanceTime(FAILURE_MEMO_MS);
  }

  // Repeated, because a healthy stand-in on a busy machine can also exceed the short timeout.
  await vi.waitFor(async () => {
    radar.clock.advanceTime(FAILURE_MEMO_MS);
    expect(await runProbe()).toBe('ok');
  }, RECOVERY_WAIT_OPTIONS);
});

test.each(Object.keys(MAIL_FAULTS))('a %s fault of the mail server is reported', async (fault) => {
  backend.accounts.mail.setFault(fault);
  const response = await postToServer('/auth/otp/request', { email: createEmail() });
  expect(getOutcome(response)).toBe('mail-unavailable');
});

test('no fault of the App Store ends a tier or stops the subscription checks', async () => {
  const { appStore, appStoreApi, storeFaults } = backend.accounts;
  const { headers, refreshToken } = await backend.createSession('free');
  const transaction = appStore.createTransaction('pro');
  const receipt = await appStore.signTransaction(transaction);
  await postToServer('/purchases', { store: 'apple', receipt, intent: 'claim' }, headers);
  appStoreApi.setLatestTransaction({ ...transaction, revocationDate: radar.clock.getTimeMs() });

  async function fetchTierAfterCheck() {
    radar.clock.advanceTime(MS_PER_DAY);
    await backend.feeds.pollFeeds(['subscription-checks']);
    return (await postToServer('/auth/token/refresh', { refreshToken })).body.user.tier;
  }

  for (const mode of FAULT_MODES) {
    storeFaults.addFault(/inApps/, mode);
    expect.soft(await fetchTierAfterCheck(), mode).toBe('pro');
    storeFaults.clearFaults();
  }
  await expect.poll(fetchTierAfterCheck, RECOVERY_WAIT_OPTIONS).toBe('free');
});
