import type { LatLon } from '@tornado/model/geo';
import {
  BLOCK_DURATION_MS,
  encodeLightningBlock,
  GLM_FILE_DURATION_MS,
  LIGHTNING_RANGE_M,
  listPeriodStarts,
  type Flash,
} from '@tornado/model/lightning';
import type { RadarSite } from '@tornado/model/site';
import { BYTES_PER_MB } from '@tornado/model/units';
import { getDestination, getDistanceM } from '@tornado/science/geodesy';
import { LRUCache } from 'lru-cache';

import { IDLE_EXPIRY } from '../cache/idle-expiry.ts';
import { getEntryBytes } from '../cache/response-cache.ts';
import type { FlashStore } from './flash-store.ts';
import { listSatellites } from './satellites.ts';

const MAX_MEMORY_BYTES = 16 * BYTES_PER_MB;

/** The files of one block, from each satellite whose side is within range of `site`. */
export function listBlockFiles(site: LatLon, blockTimeMs: number) {
  const westLon = getDestination(site, 270, LIGHTNING_RANGE_M).lon;
  const eastLon = getDestination(site, 90, LIGHTNING_RANGE_M).lon;
  const fileTimesMs = listPeriodStarts(
    blockTimeMs,
    blockTimeMs + BLOCK_DURATION_MS,
    GLM_FILE_DURATION_MS,
  );
  return listSatellites(blockTimeMs)
    .filter(({ minLon, maxLon }) => eastLon >= minLon && westLon < maxLon)
    .flatMap((satellite) =>
      fileTimesMs.map((startTimeMs) => ({
        satellite,
        address: { satelliteNumber: satellite.number, startTimeMs },
      })),
    );
}

type BlockFile = ReturnType<typeof listBlockFiles>[number] & { flashes: Flash[] | undefined };

function encodeSiteBlock(site: LatLon, startTimeMs: number, files: BlockFile[]): Buffer {
  const flashes = files.flatMap(({ satellite, flashes: fileFlashes = [] }) =>
    fileFlashes
      .filter(({ lon }) => lon >= satellite.minLon && lon < satellite.maxLon)
      .filter((flash) => getDistanceM(site, flash) <= LIGHTNING_RANGE_M),
  );
  const missingFiles = files.filter((file) => !file.flashes);
  const gapTimesMs = [...new Set(missingFiles.map(({ address }) => address.startTimeMs))];
  return Buffer.from(encodeLightningBlock({ startTimeMs, flashes, gapTimesMs }, site));
}

/** Encodes each block once for all viewers, and again whenever one of its files arrives. */
export function createSiteBlockReader(store: FlashStore) {
  const bodies = new LRUCache<string, Buffer>({
    maxSize: MAX_MEMORY_BYTES,
    sizeCalculation: getEntryBytes,
    ...IDLE_EXPIRY,
  });

  return async (site: RadarSite, startTimeMs: number) => {
    const getKey = (missingIndexes: number[]) =>
      `${site.id}/${startTimeMs}/${missingIndexes.join()}`;
    const completeBody = bodies.get(getKey([]));
    if (completeBody) return { body: completeBody, isComplete: true };

    const files = await Promise.all(
      listBlockFiles(site, startTimeMs).map(async (file) => ({
        ...file,
        flashes: await store.getFlashes(file.address),
      })),
    );
    const missingIndexes = files.flatMap(({ flashes }, index) => (flashes ? [] : index));
    const key = getKey(missingIndexes);
    const body = bodies.get(key) ?? encodeSiteBlock(site, startTimeMs, files);
    bodies.set(key, body);
    return { body, isComplete: missingIndexes.length === 0 };
  };
}
