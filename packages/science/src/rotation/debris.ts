// Possible debris: CC under 0.80 with at least 35 dBZ, within 3 km of a TVS-level couplet.
import type { LatLon } from '@tornado/model/geo';
import type { PossibleDebris, RotationFrame } from '@tornado/model/rotation';
import { MIN_VALUE_CODE, type Moment } from '@tornado/model/volume';

import { getBeamHeightM, getSlantRangeM } from '../beam-geometry.ts';
import { findSweepWithMoment, type Cut } from '../cuts.ts';
import { getAzimuthDifferenceDeg, getBearingDeg, getDistanceM } from '../geodesy.ts';
import { matchRadials } from '../match-radials.ts';
import { getLatLon } from './couplet-geometry.ts';
import { groupConnectedCells, traceOutline, type GridPoint } from './gate-outline.ts';
import { getGatesAround, type PolarPosition } from './gate-window.ts';
import { createMomentSampler } from '../moment-sampler.ts';

const MAX_CORRELATION = 0.8;
const MIN_REFLECTIVITY_DBZ = 35;
const SEARCH_RADIUS_M = 3000;

/** CC estimates scatter, so rain has isolated low gates. The beam smears debris over 2 by 2. */
const MIN_PATCH_GATE_COUNT = 4;

/** `column` counts radial spacings clockwise from `originAzimuthDeg`; `row` is the gate index. */
interface DebrisGate extends GridPoint {
  codeIndex: number;
  correlation: number;
  reflectivityDbz: number;
}

interface DebrisSearch {
  gates: DebrisGate[];
  correlation: Moment;
  center: PolarPosition;
  originAzimuthDeg: number;
}

/** Null when the cut has no CC, or no debris around `center`. */
export function findPossibleDebris(
  cut: Cut,
  center: LatLon,
  antenna: LatLon,
): PossibleDebris | null {
  const search = searchDebris(cut, center, antenna);
  if (!search) return null;

  const { gates, correlation, originAzimuthDeg } = search;
  const { elevationDeg, azimuthSpacingDeg } = findSweepWithMoment(cut, 'RHO')!;
  const locateCorner = ({ column, row }: GridPoint): PolarPosition => ({
    azimuthDeg: originAzimuthDeg + (column - 0.5) * azimuthSpacingDeg,
    slantRangeM: correlation.firstGateM + (row - 0.5) * correlation.gateSpacingM,
  });
  return {
    cutIndex: cut.cutIndex,
    tiltDeg: cut.tiltDeg,
    center: { lat: center.lat, lon: center.lon },
    beamHeightM: getBeamHeightM(search.center.slantRangeM, elevationDeg),
    gateCount: gates.length,
    minCorrelation: Math.min(...gates.map((gate) => gate.correlation)),
    maxReflectivityDbz: Math.max(...gates.map((gate) => gate.reflectivityDbz)),
    outline: traceOutline(gates).map((ring) =>
      ring.map((corner) => getLatLon(antenna, locateCorner(corner), elevationDeg)),
    ),
  };
}

/** The possible-debris gates of `cut`, as indexes into the codes of its RHO moment. */
export function findDebrisGateIndexes(
  cut: Cut,
  frames: RotationFrame[],
  antenna: LatLon,
): number[] {
  const gateIndexes = frames
    .flatMap((frame) => frame.circulations)
    .flatMap((circulation) => circulation.possibleDebris)
    .filter((debris) => debris.cutIndex === cut.cutIndex)
    .flatMap((debris) => searchDebris(cut, debris.center, antenna)?.gates ?? [])
    .map((gate) => gate.codeIndex);
  return [...new Set(gateIndexes)];
}

function searchDebris(cut: Cut, position: LatLon, antenna: LatLon): DebrisSearch | null {
  const correlationSweep = findSweepWithMoment(cut, 'RHO');
  const reflectivitySweep = findSweepWithMoment(cut, 'REF');
  if (!correlationSweep || !reflectivitySweep) return null;

  const { azimuthsDeg, azimuthSpacingDeg, elevationDeg } = correlationSweep;
  const correlation = correlationSweep.moments.RHO!;
  const center = {
    azimuthDeg: getBearingDeg(antenna, position),
    slantRangeM: getSlantRangeM(getDistanceM(antenna, position), elevationDeg),
  };
  const nearbyGates = getGatesAround(
    { ...correlation, azimuthsDeg, values: correlation.codes },
    center,
    SEARCH_RADIUS_M,
  ).filter((gate) => gate.value >= MIN_VALUE_CODE);
  if (nearbyGates.length === 0) return null;

  const getReflectivityDbz = createMomentSampler(
    reflectivitySweep.moments.REF!,
    matchRadials(azimuthsDeg, reflectivitySweep.azimuthsDeg),
  );
  const originAzimuthDeg = azimuthsDeg[nearbyGates[0]!.radialIndex]!;
  const candidates = nearbyGates
    .map(({ radialIndex, gateIndex, slantRangeM, value }) => ({
      column: Math.round(
        getAzimuthDifferenceDeg(originAzimuthDeg, azimuthsDeg[radialIndex]!) / azimuthSpacingDeg,
      ),
      row: gateIndex,
      codeIndex: radialIndex * correlation.gateCount + gateIndex,
      correlation: (value - correlation.offset) / correlation.scale,
      reflectivityDbz: getReflectivityDbz(radialIndex, slantRangeM),
    }))
    .filter(
      (gate) => gate.correlation < MAX_CORRELATION && gate.reflectivityDbz >= MIN_REFLECTIVITY_DBZ,
    );
  const gates = groupConnectedCells(candidates)
    .filter((patch) => patch.length >= MIN_PATCH_GATE_COUNT)
    .flat();
  return gates.length > 0 ? { gates, correlation, center, originAzimuthDeg } : null;
}
