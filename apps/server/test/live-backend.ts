import { createSmallVolume } from '@tornado/dev/simulation/small-volume';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { decodePatch } from '@tornado/model/patch';
import { getPatchPath } from '@tornado/model/radar-api';
import { vi } from 'vitest';

import { connectViewer, WAIT_OPTIONS } from './live-viewer.ts';
import { smallVolume, startRadarBackend } from './radar-backend.ts';

/** How many of a small volume's chunks have been published when each part of it ends. */
export const CHUNK_COUNTS = { firstSweep: 7, firstCut: 13, volume: 16 };
export const FAST_LIVE_SETTINGS = { LIVE_POLL_INTERVAL_MS: '30', LIVE_LEASE_INTERVAL_MS: '100' };
/** Longer than the server caches a listing of the archive, and than it waits for a late chunk. */
export const TIMEOUT_STEP_MS = 11_000;

export function listChunkBodies({ header, compressedRecords } = smallVolume) {
  return compressedRecords.with(0, Buffer.concat([header, compressedRecords[0]]));
}

/** A follower outlives its test by a lease, and would search and decode whenever the clock moves. */
export function isolateSite(weather, siteId) {
  weather.clearFaults();
  weather.addFault(new RegExp(`^/chunks/(?!.*${siteId})`), 'stall');
}

/** A backend with empty buckets and a stopped clock. Each test takes a site of its own. */
export async function startLiveBackend(environment = {}) {
  const radar = await startRadarBackend({ ...FAST_LIVE_SETTINGS, ...environment });
  const { weather, url } = radar.backend;

  function addLiveSite() {
    const site = radar.addSite([]);
    const { siteId } = site;
    const listRequests = (pattern) => weather.requestUrls.filter((path) => pattern.test(path));
    const countListings = () => listRequests(new RegExp(`^/chunks/\\?.*prefix=${siteId}`)).length;
    return {
      siteId,
      countListings,
      listChunkDownloads: () => listRequests(new RegExp(`^/chunks/${siteId}/`)),
      listScans: () => radar.listScans(site),
      connectViewer: (wedges, serverUrl = url) => connectViewer(serverUrl, siteId, wedges),
      setFault: (fault) => weather.chunks.setFault(siteId, fault),

      async addVolume({ getMoments, ...options } = {}) {
        const bodies = listChunkBodies(getMoments && (await createSmallVolume(getMoments)));
        const volume = weather.chunks.addChunkSet({ siteId, bodies, ...options });
        const archiveFile = () => {
          const key = formatLevel2Key(siteId, volume.startTimeMs, '_V06');
          radar.bucket.putObject(key, smallVolume.file);
          radar.clock.advanceTime(TIMEOUT_STEP_MS);
        };
        return { ...volume, archiveFile };
      },
      /** Resolves once the follower has finished a poll that started after this call. */
      async waitForPoll() {
        const targetCount = countListings() + 4;
        await vi.waitUntil(() => countListings() >= targetCount, WAIT_OPTIONS);
      },
      async fetchPatch(scan, address = {}, serverUrl = url) {
        const defaults = { siteId, cutIndex: 0, product: 'REF', region: 'full' };
        const response = await fetch(
          serverUrl + getPatchPath({ ...defaults, ...scan, ...address }),
        );
        return response.ok ? decodePatch(await response.bytes()) : { status: response.status };
      },
    };
  }

  return { ...radar, url, weather, addLiveSite };
}
