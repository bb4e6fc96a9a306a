import { globSync, readFileSync } from 'node:fs';

import { readMessage } from '@tornado/formats/level3/message';
import { RAINFALL_PRODUCTS } from '@tornado/formats/level3/rainfall-product';
import type { Clock } from '@tornado/model/clock';
import type { RainDurationHours } from '@tornado/model/road-flood';
import type { RadarSite } from '@tornado/model/site';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';

import { getRecordingPath } from '../../recordings.ts';
import { simulateRainfallProduct } from '../../simulation/rainfall.ts';
import { VOLUME_INTERVAL_MS } from '../../simulation/scan-plan.ts';
import type { Simulator } from '../../simulation/simulator.ts';
import { listSimulatedFiles, type Level3File } from '../level3-files.ts';

const ISSUE_INTERVALS_MS = { 1: VOLUME_INTERVAL_MS, 3: MS_PER_HOUR };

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
  return (site, durationHours, dayStartMs) => {
    const simulatedFiles = listSimulatedFiles(
      dayStartMs,
      ISSUE_INTERVALS_MS[durationHours],
      (timeMs) => simulateRainfallProduct(simulator.getScene(site, timeMs), timeMs, durationHours),
    );
    const files =
      simulatedFiles.length > 0 ? simulatedFiles : listRecordedFiles(site, durationHours);
    return files
      .filter(({ volumeTimeMs }) => volumeTimeMs - (volumeTimeMs % MS_PER_DAY) === dayStartMs)
      .filter(({ lastModifiedMs }) => lastModifiedMs <= clock.getTimeMs());
  };
}
