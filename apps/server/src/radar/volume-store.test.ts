import { startBackend } from '@tornado/dev/backend';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { readError, smallVolume, startRadarBackend } from '../../test/radar-backend.ts';

const POLL_OPTIONS = { timeout: 20_000 };
const FIRST_SWEEP_BYTES = Buffer.concat([
  smallVolume.header,
  ...smallVolume.compressedRecords.slice(0, 7),
]).length;

let radar;
let secondBackend;
beforeAll(async () => {
  radar = await startRadarBackend();
  secondBackend = await startBackend({ clock: radar.clock, environment: radar.environment });
});
afterAll(async () => {
  await secondBackend.stop();
  await radar.stop();
});

const requestFromSecondBackend = (path) => fetch(secondBackend.url + path);
const getStatuses = async (requests) =>
  new Set((await Promise.all(requests)).map(({ status }) => status));

function listScanPaths(scan) {
  const addresses = [{}, { region: 'overview' }, { product: 'VEL' }, { cutIndex: 1 }];
  return [scan.detailPath, ...addresses.map(scan.getPatchPath)];
}

async function runSql(query) {
  const client = new pg.Client(radar.environment.DATABASE_URL);
  await client.connect();
  await client.query(query).finally(() => client.end());
}

test('serves the first sweep while the rest of the file is still downloading', async () => {
  const scan = await radar.addScan();
  onTestFinished(radar.bucket.pauseResponses(scan.objectPattern, FIRST_SWEEP_BYTES));

  expect((await radar.request(scan.getPatchPath())).status).toBe(200);
});

describe('a volume is downloaded once', () => {
  test('for concurrent requests to two servers', async () => {
    const scan = await radar.addScan();
    const paths = [...listScanPaths(scan), ...listScanPaths(scan)];
    const requests = paths.flatMap((path) => [radar.request(path), requestFromSecondBackend(path)]);

    expect(await getStatuses(requests)).toEqual(new Set([200]));
    expect(radar.countDownloads(scan)).toBe(1);
  });

  test('when a second server renders a patch from the cached cuts', async () => {
    const scan = await radar.addScan();
    const expectedResponse = await radar.request(scan.getPatchPath(), { 'accept-encoding': 'br' });
    const response = await requestFromSecondBackend(scan.getPatchPath());

    expect(await response.bytes()).toEqual(await expectedResponse.bytes());
    expect(radar.countDownloads(scan)).toBe(1);
  });

  test('when a cut that it lacks is requested', async () => {
    const scan = await radar.addScan();
    await radar.request(scan.detailPath);

    expect((await requestFromSecondBackend(scan.getPatchPath({ cutIndex: 50 }))).status).toBe(404);
    expect(radar.countDownloads(scan)).toBe(1);
  });
});

test('serves patches when the cache table is unavailable', async () => {
  await runSql('alter table cache_entries rename to unavailable_entries');
  onTestFinished(() => runSql('alter table unavailable_entries rename to cache_entries'));
  const scan = await radar.addScan();

  expect(await getStatuses(listScanPaths(scan).map((path) => radar.request(path)))).toEqual(
    new Set([200]),
  );
});

describe('with 8 archived volumes downloading', () => {
  let otherArchivePath;
  let proHeaders;

  beforeAll(async () => {
    proHeaders = (await radar.createSession('pro')).headers;
    const site = radar.addSite(Array.from({ length: 9 }, (_, index) => 100_000 + index));
    const paths = site.keys.map((key) => `${site.listPath}/${/\d{8}_\d{6}/.exec(key)[0]}`);
    otherArchivePath = paths.pop();
    const objectPattern = new RegExp(`/${site.siteId}\\d{8}`);
    const resumeResponses = radar.bucket.pauseResponses(objectPattern, 1);
    const requests = paths.map((path) => radar.request(path, proHeaders));
    await vi.waitUntil(() => radar.countDownloads({ objectPattern }) === 8, POLL_OPTIONS);

    return async () => {
      resumeResponses();
      await Promise.all(requests);
    };
  });

  test('refuses another archived volume as busy', async () => {
    const response = await radar.request(otherArchivePath, proHeaders);
    expect(await readError(response)).toEqual({ status: 503, code: 'busy' });
    expect(response.headers.get('retry-after')).toBe('2');
  });

  test('still serves a live volume', async () => {
    expect((await radar.request((await radar.addScan()).getPatchPath())).status).toBe(200);
  });
});
