import type { PolarField } from '@tornado/model/volume';

/** Radial velocity in m/s, positive away from the radar. */
export interface VelocitySweep extends PolarField {
  elevationDeg: number;
  /** Per radial; 0 where the radar reports none. */
  nyquistMps: Float32Array;
}

/** Radial indices in ascending azimuth, so that overlapping rays become neighbours. */
export function sortRadialsByAzimuth(azimuthsDeg: Float32Array): number[] {
  return [...azimuthsDeg.keys()].sort(
    (first, second) => azimuthsDeg[first]! - azimuthsDeg[second]!,
  );
}

/** The clockwise angle from `fromDeg` to `toDeg`, 0 to 360. */
export function getClockwiseAngleDeg(fromDeg: number, toDeg: number): number {
  const angleDeg = toDeg - fromDeg;
  return angleDeg < 0 ? angleDeg + 360 : angleDeg;
}
