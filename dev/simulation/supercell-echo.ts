// The reflectivity of a classic right-moving supercell. Points are relative to the vortex axis at
// their own height. The dimensions were fitted by eye to KTLX scans of 1999-05-03 and 2013-05-20.
import { getBlendedDbz, type Ellipsoid } from './echo-shape.ts';
import { interpolate, smoothMin, smoothstep } from './interpolation.ts';
import { NO_ECHO_DBZ, type StormPoint } from './storm-field.ts';

const HOOK_REACH_KM = 12;
const ZDR_ARC_TOP_KM = 2.8;

/** The distance into the rain from its inflow edge, which has the notch and leans out aloft. */
export function getInflowEdgeDistanceKm({ xKm, yKm, zKm }: StormPoint): number {
  const notchKm = 5 * smoothstep(15, 1, xKm);
  const rearFlankKm = 25 * smoothstep(-2, -10, xKm);
  const overhangKm = 11 * smoothstep(2, 7.5, zKm) + 20 * smoothstep(7, 11, zKm);
  return yKm + 1.5 - notchKm + rearFlankKm + overhangKm;
}

/** 1 inside the bounded weak-echo region, where the updraft is too fast for rain to form. */
function getVaultFraction({ xKm, yKm, zKm }: StormPoint): number {
  const distanceKm = Math.sqrt((xKm - 4) ** 2 + (yKm - 1) ** 2);
  return smoothstep(3, 0.8, distanceKm + 3 * smoothstep(5, 10, zKm));
}

/** Everything except the hook and the debris. */
export function getBodyDbz(bodyParts: Ellipsoid[], point: StormPoint): number {
  const edgeGradientDbPerKm = interpolate(13, 4.5, smoothstep(3, 25, point.xKm));
  const edgeLimitDbz = 15 + edgeGradientDbPerKm * getInflowEdgeDistanceKm(point);
  const dbz = smoothMin(getBlendedDbz(bodyParts, point), edgeLimitDbz, 12);
  return dbz - 0.7 * Math.max(dbz, 0) * getVaultFraction(point);
}

/**
 * A curtain of rain that spirals counter-clockwise from the core, around the rear, to the axis.
 * `texture` makes its width uneven.
 */
export function getHookDbz({ xKm, yKm, zKm }: StormPoint, texture: number): number {
  const radiusKm = Math.sqrt(xKm * xKm + yKm * yKm);
  if (radiusKm > HOOK_REACH_KM) return NO_ECHO_DBZ;

  // 0 where the hook leaves the core, 45° to the left of the heading, and 1 a whole turn later.
  const turn = (Math.atan2(yKm, xKm) / (2 * Math.PI) + 7 / 8) % 1;
  const spiralRadiusKm = 8.5 * Math.exp(-2.2 * turn);
  const halfWidthKm = interpolate(4.4, 2, smoothstep(0, 0.6, turn)) + 0.25 * zKm + 0.8 * texture;
  const crestDbz = 54 - 13 * turn - 70 * smoothstep(0.6, 1, turn) - 70 * smoothstep(0.14, 0, turn);
  const offset = (radiusKm - spiralRadiusKm) / halfWidthKm;
  return crestDbz - 50 * offset * offset - 70 * smoothstep(6, 14, zKm);
}

/** The rain that wraps the vortex at every height: the knob at the tip of the hook. */
export function getVortexRainDbz(radiusKm: number, zKm: number, texture: number): number {
  const offset = radiusKm / (2.7 + 0.25 * zKm + 0.4 * texture);
  return 44 - 44 * offset * offset * offset - 70 * smoothstep(9, 16, zKm);
}

/** Too faint to draw, but it gives velocities all around the mesocyclone, as dust and insects do. */
export function getInflowHazeDbz(radiusKm: number, zKm: number): number {
  return 4 - 0.2 * (radiusKm * radiusKm + zKm * zKm);
}

/** A stronger tornado lofts more debris, and higher. */
export function getDebrisDbz(radiusKm: number, zKm: number, tornadoIntensity: number): number {
  const peakDbz = interpolate(57, 67, tornadoIntensity);
  const topKm = interpolate(3, 6, tornadoIntensity);
  return peakDbz - 12 * radiusKm * radiusKm - 22 * (zKm / topKm) ** 2;
}

/** The ZDR arc: a shallow band of large drops along the forward flank's inflow edge. */
export function getZdrArcDb(point: StormPoint): number {
  if (point.zKm > ZDR_ARC_TOP_KM) return 0;
  const across = smoothstep(3, 0.5, Math.abs(getInflowEdgeDistanceKm(point) - 1.5));
  const along = smoothstep(-2, 2, point.xKm) * smoothstep(28, 12, point.xKm);
  return 3 * across * along * smoothstep(ZDR_ARC_TOP_KM, 1, point.zKm);
}
