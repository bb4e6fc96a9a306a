import { RADIANS_PER_DEGREE } from '@tornado/model/units';

/**
 * A position in a storm's own frame, which moves with it: x along its heading, y to the left of
 * its heading, z above the antenna.
 */
export interface StormPoint {
  xKm: number;
  yKm: number;
  zKm: number;
}

/** Far below any radar's sensitivity. */
export const NO_ECHO_DBZ = -100;

export interface StormSample {
  precipitationDbz: number;
  debrisDbz: number;
  /** ZDR beyond that of ordinary rain, where size sorting leaves only large drops. */
  excessZdrDb: number;
  turbulenceMps: number;
  /** The departure from the environment's wind, along the storm frame's axes. */
  windXMps: number;
  windYMps: number;
}

/** One storm at one instant, as a function of position. */
export interface StormField {
  /** Everything in the field lies within this horizontal distance of its origin. */
  radiusKm: number;
  /** A cheap test of whether there may be anything to sample within 1 km of `point`. */
  isNear(point: StormPoint): boolean;
  /** How many gates apart samples near `point` can be without losing detail. */
  getSampleStride(point: StormPoint): 1 | 2 | 4;
  sample(point: StormPoint): StormSample;
}

/** The components, in the frame of a storm with `headingDeg`, of a vector toward `bearingDeg`. */
export function resolveVector(length: number, bearingDeg: number, headingDeg: number) {
  const angleRad = (headingDeg - bearingDeg) * RADIANS_PER_DEGREE;
  return { x: length * Math.cos(angleRad), y: length * Math.sin(angleRad) };
}
