// The 4/3 effective earth radius model of standard refraction.
// Source: Doviak and Zrnić (1993), equations 2.28b and 2.28c.
import { EARTH_RADIUS_M } from '@tornado/model/geo';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

export const EFFECTIVE_EARTH_RADIUS_M = (4 / 3) * EARTH_RADIUS_M;

/** Height of the beam centre above the antenna: h = sqrt(r² + R² + 2 r R sin e) - R. */
export function getBeamHeightM(slantRangeM: number, elevationDeg: number): number {
  const radiusM = EFFECTIVE_EARTH_RADIUS_M;
  const sinElevation = Math.sin(elevationDeg * RADIANS_PER_DEGREE);
  return (
    Math.sqrt(slantRangeM ** 2 + radiusM ** 2 + 2 * slantRangeM * radiusM * sinElevation) - radiusM
  );
}

/** Distance along the ground to the point under the beam: s = R asin(r cos e / (R + h)). */
export function getGroundRangeM(slantRangeM: number, elevationDeg: number): number {
  const radiusM = EFFECTIVE_EARTH_RADIUS_M;
  const horizontalM = slantRangeM * Math.cos(elevationDeg * RADIANS_PER_DEGREE);
  return radiusM * Math.asin(horizontalM / (radiusM + getBeamHeightM(slantRangeM, elevationDeg)));
}

/** The inverse of getGroundRangeM, by the law of sines: r = R sin(s/R) / cos(e + s/R). */
export function getSlantRangeM(groundRangeM: number, elevationDeg: number): number {
  const arcRad = groundRangeM / EFFECTIVE_EARTH_RADIUS_M;
  const elevationRad = elevationDeg * RADIANS_PER_DEGREE;
  return (EFFECTIVE_EARTH_RADIUS_M * Math.sin(arcRad)) / Math.cos(elevationRad + arcRad);
}
