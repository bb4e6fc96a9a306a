import { startBackend } from '@tornado/dev/backend';
import { createSmallVolume } from '@tornado/dev/simulation/small-volume';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import { getPatchPath } from '@tornado/model/radar-api';
import { RADAR_SITES } from '@tornado/model/sites';
import { MS_PER_MINUTE } from '@tornado/model/units';

export const smallVolume = await createSmallVolume();

/** A backend on an empty bucket, with a clock that stands at 2024-05-07 00:20 UTC until advanced. */
export async function startRadarBackend(environment = {}) {
  let timeMs = Date.parse('2024-05-07T00:20Z');
  const clock = { getTimeMs: () => timeMs, advanceTime: (durationMs) => (timeMs += durationMs) };
  const bucket = await startMemoryBucket();
  const backend = await startBackend({
    clock,
    environment: { LEVEL2_BUCKET_URL: bucket.url, ...environment },
  });
  const unusedSiteIds = RADAR_SITES.map((site) => site.id);

  const request = (path, headers = {}) => fetch(backend.url + path, { headers });

  /** Gives a test a site of its own, with one volume for each age. */
  function addSite(agesMinutes = [5], file = smallVolume.file) {
    const siteId = unusedSiteIds.pop();
    const keys = agesMinutes.map((ageMinutes) =>
      formatLevel2Key(siteId, timeMs - ageMinutes * MS_PER_MINUTE, '_V06'),
    );
    for (const key of keys) bucket.putObject(key, file);
    return { siteId, keys, listPath: `/sites/${siteId}/scans` };
  }

  async function listScans({ siteId, listPath }) {
    const { scans } = await (await request(listPath)).json();
    return scans.map((scan) => ({
      ...scan,
      objectPattern: new RegExp(`/${siteId}${scan.scanId}`),
      detailPath: `${listPath}/${scan.scanId}`,
      getPatchPath: (address = {}) =>
        getPatchPath({ siteId, ...scan, cutIndex: 0, product: 'REF', region: 'full', ...address }),
    }));
  }

  return {
    clock,
    bucket,
    backend,
    environment: backend.environment,
    weather: backend.weather,
    createSession: backend.createSession,
    request,
    addSite,
    listScans,
    addScan: async (file = smallVolume.file) => (await listScans(addSite([5], file)))[0],
    countDownloads: (scan) =>
      bucket.requestUrls.filter((url) => scan.objectPattern.test(url)).length,
    async stop() {
      await bucket.stop();
      await backend.stop();
    },
  };
}

export async function readError(response) {
  return { status: response.status, code: (await response.json()).code };
}
