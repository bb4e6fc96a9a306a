// Simulated storms that follow the tracks of the catalogue's tornadoes.
import { isWithinSpan } from '@tornado/model/archive-api';
import { BUNDLED_CATALOGUE } from '@tornado/model/catalogue-bundle';
import { decodeEvents } from '@tornado/model/catalogue-encoding';
import type { TrackPoint } from '@tornado/model/historic-event';
import type { RadarSite } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import { getPathEnds } from '@tornado/science/catalogue/path-geometry';
import { getRadarTarget } from '@tornado/science/catalogue/radar-target';
import { getDistanceM } from '@tornado/science/geodesy';
import { extrapolatePosition, getTrackMotion } from '@tornado/science/life-chart/track';

import { interpolate } from './interpolation.ts';
import { createRandomSource } from './noise.ts';
import { VOLUME_INTERVAL_MS } from './scan-plan.ts';
import type { Scene } from './scene.ts';
import { createSupercell, getStormPosition, type Supercell } from './storm.ts';

const SIMULATED_RANGE_M = 230_000;
/** Bounds how long before or after touchdown a tornado's storm can exist. */
const MAX_STORM_OFFSET_MS = 480 * MS_PER_MINUTE;
/** Two volumes, so that one always starts between touchdown and the end. */
const MIN_TORNADO_DURATION_MS = 2 * VOLUME_INTERVAL_MS;
/** After the middle, where the player opens until the peak is known. */
const PEAK_FRACTION = 0.65;
/** While the lowest Doppler sweep is being scanned. */
const PEAK_OFFSET_IN_VOLUME_MS = 30 * MS_PER_SECOND;
/** By a third of the way to its peak, the tornado is at TVS level, which the debris rule needs. */
const DEBRIS_FRACTION = 1 / 3;

let tornadoes: ReturnType<typeof decodeEvents> | undefined;

export interface ArchivedStorm {
  eventId: string;
  /** The site that the Archive Player tries first. */
  site: RadarSite;
  supercell: Supercell;
}

/** The storms that exist anywhere at `timeMs`. */
export function listArchivedStorms(timeMs: number): ArchivedStorm[] {
  tornadoes ??= decodeEvents(BUNDLED_CATALOGUE.tables).filter(
    ({ type, isRadarEra }) => type === 'tornado' && isRadarEra,
  );
  return tornadoes
    .filter((event) => Math.abs(event.timeMs - timeMs) < MAX_STORM_OFFSET_MS)
    .map((event) => {
      const { track, siteIds } = getRadarTarget(event);
      const supercell = createTrackedSupercell(track, createRandomSource(event.id)());
      return { eventId: event.id, site: findSite(siteIds[0]!)!, supercell };
    })
    .filter(({ supercell }) => isWithinSpan(timeMs, supercell));
}

/** Null when no archived storm is in range. */
export function findArchiveScene(site: RadarSite, timeMs: number): Scene | null {
  const supercells = listArchivedStorms(timeMs)
    .map(({ supercell }) => supercell)
    .filter((storm) => getDistanceM(site, getStormPosition(storm, timeMs)) < SIMULATED_RANGE_M);
  return supercells.length > 0 ? { site, supercells, cells: [] } : null;
}

/** Moves in a straight line from end to end. Its peak and its first debris each fall in one scan. */
function createTrackedSupercell(points: TrackPoint[], seed: number): Supercell {
  const { start, end } = getPathEnds(points);
  const tornadoEndTimeMs = Math.max(end.timeMs, start.timeMs + MIN_TORNADO_DURATION_MS);
  const peakVolumeIndex = Math.round(
    interpolate(start.timeMs, tornadoEndTimeMs, PEAK_FRACTION) / VOLUME_INTERVAL_MS,
  );
  const peakTimeMs = peakVolumeIndex * VOLUME_INTERVAL_MS + PEAK_OFFSET_IN_VOLUME_MS;
  const debrisVolumeIndex = Math.ceil(
    interpolate(start.timeMs, peakTimeMs, DEBRIS_FRACTION) / VOLUME_INTERVAL_MS,
  );
  const motion = getTrackMotion({ points, isTimeEstimated: false });
  return createSupercell({
    ...(motion && { motion }),
    position: extrapolatePosition(start, motion, peakTimeMs - start.timeMs),
    peakTimeMs,
    tornadoStartTimeMs: start.timeMs,
    tornadoEndTimeMs,
    debrisStartTimeMs: debrisVolumeIndex * VOLUME_INTERVAL_MS,
    seed,
  });
}
