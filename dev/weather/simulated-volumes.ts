import { findSite } from '@tornado/model/sites';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';

import { VOLUME_INTERVAL_MS } from '../simulation/scan-plan.ts';
import type { Simulator } from '../simulation/simulator.ts';
import { formatLevel2Key, parseLevel2Prefix } from './level2-key.ts';
import { isNearRecordedDay } from './recorded-volumes.ts';
import type { BucketObject } from './s3-bucket.ts';

/** A volume is simulated only when it is fetched, so a listing cannot know its size. */
const ESTIMATED_VOLUME_BYTES = 5_000_000;
/** Twelve simulated volumes. */
const LOOP_DURATION_MS = MS_PER_HOUR;

/** The whole day of volumes that `prefix` names; none where they could pass for a recording's. */
export function listSimulatedVolumes(
  simulator: Simulator,
  prefix: string,
  nowMs: number,
): BucketObject[] {
  // The server fills a short loop from earlier days, so a replay must find nothing on any of them.
  if (isNearRecordedDay(nowMs) || isNearRecordedDay(nowMs - LOOP_DURATION_MS)) return [];

  const siteDay = parseLevel2Prefix(prefix);
  const site = siteDay && findSite(siteDay.siteId);
  if (!site) return [];
  if (isNearRecordedDay(siteDay.dayStartMs)) return [];

  const startTimesMs = Array.from(
    { length: MS_PER_DAY / VOLUME_INTERVAL_MS },
    (_, volumeIndex) => siteDay.dayStartMs + volumeIndex * VOLUME_INTERVAL_MS,
  );
  return startTimesMs.filter(simulator.hasVolume).map((startTimeMs) => ({
    key: formatLevel2Key(site.id, startTimeMs, '_V06.gz'),
    lastModifiedMs: startTimeMs + VOLUME_INTERVAL_MS,
    sizeBytes: ESTIMATED_VOLUME_BYTES,
    version: simulator.sourceHash,
    readBody: () => simulator.readVolume(site, startTimeMs),
  }));
}
