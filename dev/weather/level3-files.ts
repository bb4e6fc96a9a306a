import { globSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { MARKER_PRODUCTS, type MarkerKind } from '@tornado/formats/level3/marker-products';
import type { Clock } from '@tornado/model/clock';
import type { RadarSite } from '@tornado/model/site';
import { MS_PER_DAY } from '@tornado/model/units';

import { getRecordingPath } from '../recordings.ts';
import { simulateMarkerProduct } from '../simulation/level3-products.ts';
import { VOLUME_INTERVAL_MS } from '../simulation/scan-plan.ts';
import type { Simulator } from '../simulation/simulator.ts';
import { isNearRecordedDay } from './recorded-volumes.ts';
import type { BucketObject } from './s3-bucket.ts';

/** A product is simulated only when it is fetched, so a listing cannot know its size. */
const ESTIMATED_PRODUCT_BYTES = 2000;

export interface Level3File extends Omit<BucketObject, 'key'> {
  volumeTimeMs: number;
}

/** The files issued so far for the volumes of the 24 hours from `startTimeMs`, oldest first. */
export type ListLevel3Files = (
  site: RadarSite,
  kind: MarkerKind,
  startTimeMs: number,
) => Level3File[];

/** The fields that we read from the summary that accompanies each recording. */
interface RecordingSummary {
  file: string;
  bytes: number;
  productCode: number;
  /** The site id without its first letter. */
  site: string;
  metadata: { vol_time: string; prod_time: string };
}

let summaries: RecordingSummary[] | undefined;

function listRecordedFiles(site: RadarSite, kind: MarkerKind): Level3File[] {
  summaries ??= globSync(getRecordingPath('radar/expected/level3/*/*.json')).map(
    (summaryPath) => JSON.parse(readFileSync(summaryPath, 'utf8')) as RecordingSummary,
  );
  return summaries
    .filter((summary) => summary.site === site.id.slice(1))
    .filter(({ productCode }) => productCode === MARKER_PRODUCTS[kind].productCode)
    .map(({ file, bytes, metadata }) => ({
      volumeTimeMs: Date.parse(metadata.vol_time),
      lastModifiedMs: Date.parse(metadata.prod_time),
      sizeBytes: bytes,
      readBody: () => readFile(getRecordingPath('radar', file)),
    }));
}

/** One file for each multiple of `intervalMs` in the 24 hours from `startTimeMs`. */
export function listSimulatedFiles(
  startTimeMs: number,
  intervalMs: number,
  simulateProduct: (volumeTimeMs: number) => Buffer,
): Level3File[] {
  const firstIndex = Math.ceil(startTimeMs / intervalMs);
  const length = MS_PER_DAY / intervalMs;
  return Array.from({ length }, (_, offset) => (firstIndex + offset) * intervalMs)
    .filter((volumeTimeMs) => !isNearRecordedDay(volumeTimeMs))
    .map((volumeTimeMs) => ({
      volumeTimeMs,
      lastModifiedMs: volumeTimeMs + VOLUME_INTERVAL_MS,
      sizeBytes: ESTIMATED_PRODUCT_BYTES,
      readBody: () => Promise.resolve(simulateProduct(volumeTimeMs)),
    }));
}

/** Recorded marker products on recorded days, and simulated ones on all other days. */
export function createLevel3FileLister(clock: Clock, simulator: Simulator): ListLevel3Files {
  const replayStartMs = clock.getTimeMs();
  const isIssued = ({ lastModifiedMs }: Level3File) => lastModifiedMs <= clock.getTimeMs();

  return (site, kind, startTimeMs) => {
    // A replay that starts during a recorded volume has that volume at once, so its products too.
    const recordedFiles = listRecordedFiles(site, kind)
      .filter(
        ({ volumeTimeMs }) =>
          volumeTimeMs >= startTimeMs && volumeTimeMs < startTimeMs + MS_PER_DAY,
      )
      .filter((file) => isIssued(file) || file.volumeTimeMs <= replayStartMs);
    const simulatedFiles = listSimulatedFiles(startTimeMs, VOLUME_INTERVAL_MS, (timeMs) =>
      simulateMarkerProduct(simulator.getScene(site, timeMs), timeMs, kind),
    ).filter(isIssued);
    return [...recordedFiles, ...simulatedFiles].sort(
      (first, second) => first.volumeTimeMs - second.volumeTimeMs,
    );
  };
}
