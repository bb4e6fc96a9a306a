import type { Landfall, TrackPoint } from '@tornado/model/historic-event';
import type { CycloneFix } from '@tornado/model/historic-records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

import { getHistoricTimeZone } from './local-time.ts';
import { interpolateTrackPoint, roundPosition } from './path-geometry.ts';
import { findNearbyTowns } from './place-names.ts';
import { findNearestLand, type NearestLand } from './state-shapes.ts';

/** Positions are given to 0.1°, and the outlines omit the smallest islands. */
const MAX_RECORDED_OFFSET_M = 20_000;
const SAMPLE_INTERVAL_MS = 10 * MS_PER_MINUTE;
/** A crossing of the coast this close in time to a recorded landfall, in any country, is that one. */
const SAME_LANDFALL_MS = 12 * MS_PER_HOUR;
/** A fix this recent is a better estimate than a mix with the next one, which lies inland. */
const FIX_VALIDITY_MS = 2 * MS_PER_HOUR;
/** HURDAT2 gives winds in steps of 5 kt. */
const WIND_STEP_KT = 5;
const MIN_HURRICANE_WIND_KT = 65;
const TOWN_CORRIDOR_M = 15_000;
const MAX_TOWN_OFFSET_M = 30_000;
/** A landfall on a border, such as Katrina's last, takes the state of a town this close. */
const MAX_BORDER_TOWN_DISTANCE_M = 10_000;

interface TrackSample extends TrackPoint {
  /** The fix at or before this point. */
  fix: CycloneFix;
  windKt: number;
  land: NearestLand | undefined;
}
type CoastalSample = TrackSample & { land: NearestLand };

/**
 * A storm's US landfalls with hurricane-force winds. HURDAT2 marks none for most of the 1970s or
 * for Hawaii, so crossings of the coast are also found from the track. A hurricane with neither
 * gets its closest approach, if that is within 75 km.
 */
export function findLandfalls(fixes: readonly CycloneFix[]): Landfall[] {
  const samples = sampleTrack(fixes);
  const landfalls: Landfall[] = [];
  const knownTimesMs = fixes.filter(({ isLandfall }) => isLandfall).map(({ timeMs }) => timeMs);

  samples.forEach((sample, index) => {
    if (!isCoastal(sample)) return;
    const { fix, land, timeMs } = sample;
    const isRecorded =
      fix.isLandfall && timeMs === fix.timeMs && land.distanceM <= MAX_RECORDED_OFFSET_M;
    const isCrossing =
      fix.status === 'HU' &&
      land.distanceM === 0 &&
      samples[index - 1]?.land?.distanceM !== 0 &&
      knownTimesMs.every((knownTimeMs) => Math.abs(knownTimeMs - timeMs) > SAME_LANDFALL_MS);
    if (!isRecorded && !isCrossing) return;
    landfalls.push(createLandfall(sample, isRecorded ? 'recorded' : 'interpolated'));
    knownTimesMs.push(timeMs);
  });
  // Where a landfall is recorded, further crossings in that state are of its bays and sounds.
  const recordedStates = landfalls.flatMap(({ kind, state }) => (kind === 'recorded' ? state : []));
  if (landfalls.length > 0)
    return landfalls.filter(
      ({ kind, state }) => kind === 'recorded' || !recordedStates.includes(state),
    );

  // Skips the samples that lead up to a weaker fix, since the storm may have weakened by then.
  const hurricaneSamples = samples.filter(isCoastal).filter(({ fix, timeMs }) => {
    const nextFix = timeMs === fix.timeMs ? fix : fixes[fixes.indexOf(fix) + 1];
    return fix.status === 'HU' && nextFix?.status === 'HU';
  });
  const [closest] = hurricaneSamples.sort(
    (first, second) => first.land.distanceM - second.land.distanceM,
  );
  return closest ? [createLandfall(closest, 'closePass')] : [];
}

function isCoastal(sample: TrackSample): sample is CoastalSample {
  return sample.land !== undefined;
}

/** Points along the parts of the track that start with hurricane-force winds. */
function sampleTrack(fixes: readonly CycloneFix[]): TrackSample[] {
  return fixes.flatMap((fix, index) => {
    if ((fix.windKt ?? 0) < MIN_HURRICANE_WIND_KT) return [];
    const following = fixes[index + 1] ?? fix;
    const crossesDateLine = Math.abs(following.lon - fix.lon) > 180;
    const nextFix = crossesDateLine ? fix : following;
    const sampleCount = Math.max(1, Math.round((nextFix.timeMs - fix.timeMs) / SAMPLE_INTERVAL_MS));
    return Array.from({ length: sampleCount }, (_, sampleIndex) => {
      const fraction = sampleIndex / sampleCount;
      const point = interpolateTrackPoint(fix, nextFix, fraction);
      return {
        ...point,
        fix,
        windKt: interpolateWindKt(fix, nextFix, fraction),
        land: findNearestLand(point),
      };
    });
  });
}

/** A hurricane is taken to hold that strength as far as the coast, since it is land that weakens it. */
function interpolateWindKt(fix: CycloneFix, nextFix: CycloneFix, fraction: number): number {
  const startKt = fix.windKt ?? 0;
  if ((nextFix.timeMs - fix.timeMs) * fraction <= FIX_VALIDITY_MS) return startKt;
  const windKt = startKt + ((nextFix.windKt ?? startKt) - startKt) * fraction;
  return Math.max(MIN_HURRICANE_WIND_KT, Math.round(windKt / WIND_STEP_KT) * WIND_STEP_KT);
}

function createLandfall(sample: CoastalSample, kind: Landfall['kind']): Landfall {
  const { fix, land, timeMs } = sample;
  const town = findNearbyTowns([sample], TOWN_CORRIDOR_M).find(
    (nearby) =>
      nearby.distanceM <=
      (nearby.town.state === land.state
        ? land.distanceM + MAX_TOWN_OFFSET_M
        : MAX_BORDER_TOWN_DISTANCE_M),
  )?.town;
  return {
    kind,
    ...roundPosition(sample),
    timeMs,
    timeZone: getHistoricTimeZone(town ?? sample, timeMs),
    state: town?.state ?? land.state,
    nearestTown: town?.name ?? null,
    windKt: sample.windKt,
    pressureHpa: timeMs === fix.timeMs ? fix.pressureHpa : null,
    isPostTropical: fix.status === 'EX',
  };
}
