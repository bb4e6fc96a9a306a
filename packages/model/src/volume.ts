import type { LatLon } from './geo.ts';

/** The moments that a Level II file can hold. */
export const MOMENT_NAMES = ['REF', 'VEL', 'SW', 'ZDR', 'PHI', 'RHO', 'CFP'] as const;
/** KDP, HCA (the hydrometeor classes) and FORMULA (a custom product) are computed from those. */
export type MomentName = (typeof MOMENT_NAMES)[number] | 'KDP' | 'HCA' | 'FORMULA';

/** Gate codes shared by Level II moments and patches. */
export const CODE_BELOW_THRESHOLD = 0;
export const CODE_RANGE_FOLDED = 1;
export const MIN_VALUE_CODE = 2;

export interface GateGeometry {
  gateCount: number;
  /** Slant range to the centre of gate 0. */
  firstGateM: number;
  gateSpacingM: number;
}

/** value = (code - offset) / scale, for codes from MIN_VALUE_CODE up. */
export interface GateEncoding {
  scale: number;
  offset: number;
}

/** One measured quantity of one sweep, as the radar stored it. */
export interface Moment extends GateGeometry, GateEncoding {
  /** Indexed `radialIndex * gateCount + gateIndex`. */
  codes: Uint8Array | Uint16Array;
}

/**
 * One rotation of the antenna. Per-radial arrays are in scan order, from any start azimuth.
 * `MomentData` is another type only while the gates are still in a storage format.
 */
export interface Sweep<MomentData = Moment> {
  /** The 1-based position in the scan plan. */
  elevationNumber: number;
  /** The mean of the radials' measured elevations. */
  elevationDeg: number;
  /** The planned elevation; null when the file has no scan plan. */
  targetElevationDeg: number | null;
  startTimeMs: number;
  endTimeMs: number;
  /** The nominal angle between radials: 0.5 or 1. */
  azimuthSpacingDeg: number;
  /** Beam centres, clockwise from true north. */
  azimuthsDeg: Float32Array;
  /** Per radial; 0 where the radar reports none. */
  nyquistMps: Float32Array;
  moments: Partial<Record<MomentName, MomentData>>;
}

export interface AntennaLocation extends LatLon {
  /** Height of the antenna above mean sea level. */
  elevationM: number;
}

export interface Volume<MomentData = Moment> {
  /** Null in files that do not store it (ARCHIVE2). */
  siteId: string | null;
  /** Null in files that do not store it (Message 1). */
  antenna: AntennaLocation | null;
  /** Volume coverage pattern number. */
  vcp: number | null;
  /** In scan order. */
  sweeps: Sweep<MomentData>[];
}

/** Physical values on a sweep's radials: the input and output of the science functions. */
export interface PolarField extends GateGeometry {
  azimuthsDeg: Float32Array;
  /** Indexed `radialIndex * gateCount + gateIndex`; NaN where there is no data. */
  values: Float32Array;
}

export function mapMoments<Source, Target>(
  moments: Sweep<Source>['moments'],
  convertMoment: (moment: Source) => Target,
): Sweep<Target>['moments'] {
  return Object.fromEntries(
    Object.entries(moments).map(([momentName, moment]) => [momentName, convertMoment(moment)]),
  );
}

/** A copy of `sweep` that has no moments besides `momentNames`. */
export function pickMoments<MomentData>(
  sweep: Sweep<MomentData>,
  momentNames: readonly MomentName[],
): Sweep<MomentData> {
  const moments: Sweep<MomentData>['moments'] = {};
  for (const momentName of momentNames) {
    if (sweep.moments[momentName]) moments[momentName] = sweep.moments[momentName];
  }
  return { ...sweep, moments };
}
