import { globSync, readFileSync } from 'node:fs';

import { readMessage } from '@tornado/formats/level3/message';
import { RAINFALL_PRODUCTS } from '@tornado/formats/level3/rainfall-product';
import type { Clock } from '@tornado/model/clock';
import type { RainDurationHours } from '@tornado/model/road-flood';
import type { RadarSite } from '@tornado/model/site';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';

import { getRecordingPath } from '../../recordings.ts';
import { simulateRainfallProduct } from '../../simulation/rainfall.ts';
import { VOLUME_INTERVAL_MS } from '../../simulation/scan-plan.ts';
import type { Simulator } from '../../simulation/simulator.ts';
import { listSimulatedFiles, type Level3File } from '../level3-files.ts';

const ISSUE_INTERVALS_MS = { 1: VOLUME_INTERVAL_MS, 3: MS_PER_HOUR };
const MAX_CACHED_FILE_COUNT = 16;

/** The files issued so far for the UTC day that begins at `dayStartMs`. */
export type ListRainfallFiles = (
  site: RadarSite,
  durationHours: RainDurationHours,
  dayStartMs: number,
) => Level3File[];

function listRecordedFiles(site: RadarSite, durationHours: RainDurationHours): Level3File[] {
  const productName = RAINFALL_PRODUCTS[durationHours].productId + site.id.slice(1);
  return globSync(getRecordingPath(`feeds/flood/*_${productName}_*`)).map((filePath) => {
    const body = readFileSync(filePath);
    const { volumeTimeMs, generationTimeMs } = readMessage(body).header;
    return {
      volumeTimeMs,
      lastModifiedMs: generationTimeMs,
      sizeBytes: body.length,
      readBody: () => Promise.resolve(body),
    };
  });
}

/** Recorded accumulations on recorded days, and simulated ones on all other days. */
export function createRainfallFileLister(clock: Clock, simulator: Simulator): ListRainfallFiles {
  const bodies = new LRUCache<string, Buffer>({ max: MAX_CACHED_FILE_COUNT });

  return (site, durationHours, dayStartMs) => {
    function getBody(timeMs: number): Buffer {
      const scene = simulator.getScene(site, timeMs);
      const key = JSON.stringify([scene, timeMs, durationHours]);
      if (!bodies.has(key)) bodies.set(key, simulateRainfallProduct(scene, timeMs, durationHours));
      return bodies.get(key)!;
    }
    const simulatedFiles = listSimulatedFiles(
      dayStartMs,
      ISSUE_INTERVALS_MS[durationHours],
      getBody,
    );
    const files =
      simulatedFiles.length > 0 ? simulatedFiles : listRecordedFiles(site, durationHours);
    return files
      .filter(({ volumeTimeMs }) => volumeTimeMs - (volumeTimeMs % MS_PER_DAY) === dayStartMs)
      .filter(({ lastModifiedMs }) => lastModifiedMs <= clock.getTimeMs());
  };
}
