import type { LatLon } from '@tornado/model/geo';
import {
  BLOCK_DURATION_MS,
  GLM_FILE_DURATION_MS,
  LIGHTNING_RANGE_M,
  listPeriodStarts,
  type LightningBlock,
} from '@tornado/model/lightning';
import { getDestination, getDistanceM } from '@tornado/science/geodesy';

import type { FlashStore } from './flash-store.ts';
import { listSatellites } from './satellites.ts';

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

export async function readSiteBlock(
  store: FlashStore,
  site: LatLon,
  startTimeMs: number,
): Promise<LightningBlock> {
  const files = await Promise.all(
    listBlockFiles(site, startTimeMs).map(async ({ satellite, address }) => {
      const flashes = (await store.getFlashes(address))
        ?.filter(({ lon }) => lon >= satellite.minLon && lon < satellite.maxLon)
        .filter((flash) => getDistanceM(site, flash) <= LIGHTNING_RANGE_M);
      return { timeMs: address.startTimeMs, flashes };
    }),
  );
  const gapTimesMs = files.filter(({ flashes }) => !flashes).map(({ timeMs }) => timeMs);
  return {
    startTimeMs,
    flashes: files.flatMap(({ flashes }) => flashes ?? []),
    gapTimesMs: [...new Set(gapTimesMs)],
  };
}
