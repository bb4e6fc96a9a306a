// The cheap first pass: finds azimuthal velocity changes that are worth a vortex fit.
import type { RotationKind, RotationSense } from '@tornado/model/rotation';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { PolarField } from '@tornado/model/volume';

import { normalizeAzimuthDeg } from '../geodesy.ts';
import { compareStrength, COUPLET_CRITERIA, MAX_SPAN_DEG } from './criteria.ts';
import { getPolarDistanceM, type PolarPosition } from './gate-window.ts';

/** Velocity is averaged along the beam only, over half the depth of a tornado-scale couplet. */
const BAND_DEPTH_M = 750;

/** A Rankine vortex 1 km wide keeps at least this fraction of its ΔV in its best band. */
const MIN_AVERAGED_FRACTION = 0.6;

/** Two gates at one range. The position is their midpoint. */
export interface ShearSegment extends PolarPosition {
  /** The level whose width limit applies. */
  kind: RotationKind;
  sense: RotationSense;
  widthM: number;
  deltaVMps: number;
}

interface RangeBand {
  slantRangeM: number;
  azimuthsDeg: Float32Array;
  /** Per radial; NaN where most gates lack data. */
  meansMps: Float32Array;
}

/** The radials of `velocity` must be in ascending azimuth. */
export function findShearSegments(
  velocity: PolarField,
  minRangeM: number,
  maxRangeM: number,
): ShearSegment[] {
  const { gateCount, firstGateM, gateSpacingM, azimuthsDeg } = velocity;
  const bandGateCount = Math.max(1, Math.round(BAND_DEPTH_M / gateSpacingM));
  const segments: ShearSegment[] = [];
  for (let firstGate = 0; firstGate + bandGateCount <= gateCount; firstGate += bandGateCount) {
    const slantRangeM = firstGateM + (firstGate + (bandGateCount - 1) / 2) * gateSpacingM;
    if (slantRangeM < minRangeM || slantRangeM > maxRangeM) continue;
    const band = {
      slantRangeM,
      azimuthsDeg,
      meansMps: averageGates(velocity, firstGate, bandGateCount),
    };
    const mesoSegments = findSegmentsInBand(band, 'meso');
    // Whatever meets the TVS criteria meets the meso criteria too.
    if (mesoSegments.length > 0) segments.push(...mesoSegments, ...findSegmentsInBand(band, 'tvs'));
  }
  return segments;
}

/** Keeps the strongest segment of each level and sense in each neighbourhood, strongest first. */
export function selectPeakSegments(segments: ShearSegment[]): ShearSegment[] {
  const peaks: ShearSegment[] = [];
  const sorted = [...segments].sort(
    (first, second) => compareStrength(first, second) || first.widthM - second.widthM,
  );
  for (const segment of sorted) {
    const radiusM = COUPLET_CRITERIA[segment.kind].maxWidthM / 2;
    const isCovered = peaks.some(
      (peak) =>
        peak.kind === segment.kind &&
        peak.sense === segment.sense &&
        Math.abs(peak.slantRangeM - segment.slantRangeM) < radiusM &&
        getPolarDistanceM(peak, segment) < radiusM,
    );
    if (!isCovered) peaks.push(segment);
  }
  return peaks;
}

function averageGates(
  velocity: PolarField,
  firstGate: number,
  bandGateCount: number,
): Float32Array {
  const { values, gateCount, azimuthsDeg } = velocity;
  const meansMps = new Float32Array(azimuthsDeg.length);
  for (let radialIndex = 0; radialIndex < meansMps.length; radialIndex++) {
    const startIndex = radialIndex * gateCount + firstGate;
    let sumMps = 0;
    let validCount = 0;
    for (let index = startIndex; index < startIndex + bandGateCount; index++) {
      if (Number.isNaN(values[index])) continue;
      sumMps += values[index]!;
      validCount++;
    }
    meansMps[radialIndex] = validCount > bandGateCount / 2 ? sumMps / validCount : NaN;
  }
  return meansMps;
}

/** From each radial, the largest clockwise change within the width limit of `kind`. */
function findSegmentsInBand(
  { slantRangeM, azimuthsDeg, meansMps }: RangeBand,
  kind: RotationKind,
): ShearSegment[] {
  const { minDeltaVMps, maxWidthM } = COUPLET_CRITERIA[kind];
  const metersPerDegree = slantRangeM * RADIANS_PER_DEGREE;
  const maxSpanDeg = Math.min(MAX_SPAN_DEG, maxWidthM / metersPerDegree);
  const radialCount = azimuthsDeg.length;
  const segments: ShearSegment[] = [];
  for (let startRadial = 0; startRadial < radialCount; startRadial++) {
    if (Number.isNaN(meansMps[startRadial])) continue;
    let bestChangeMps = 0;
    let bestSpanDeg = 0;
    for (let position = startRadial + 1; position < startRadial + radialCount; position++) {
      const isPastNorth = position >= radialCount;
      const endRadial = isPastNorth ? position - radialCount : position;
      const spanDeg = azimuthsDeg[endRadial]! + (isPastNorth ? 360 : 0) - azimuthsDeg[startRadial]!;
      if (spanDeg > maxSpanDeg) break;
      const changeMps = meansMps[endRadial]! - meansMps[startRadial]!;
      if (Math.abs(changeMps) > Math.abs(bestChangeMps)) {
        bestChangeMps = changeMps;
        bestSpanDeg = spanDeg;
      }
    }
    if (Math.abs(bestChangeMps) < MIN_AVERAGED_FRACTION * minDeltaVMps) continue;
    segments.push({
      azimuthDeg: normalizeAzimuthDeg(azimuthsDeg[startRadial]! + bestSpanDeg / 2),
      slantRangeM,
      kind,
      sense: bestChangeMps > 0 ? 'cyclonic' : 'anticyclonic',
      widthM: bestSpanDeg * metersPerDegree,
      deltaVMps: Math.abs(bestChangeMps),
    });
  }
  return segments;
}
