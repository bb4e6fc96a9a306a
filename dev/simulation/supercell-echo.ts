// The reflectivity of a classic right-moving supercell. Points are relative to the vortex axis at
// their own height. The dimensions were fitted by eye to KTLX scans of 1999-05-03 and 2013-05-20.
import { createBoundsTest, createEllipsoid, getBlendedDbz } from './echo-shape.ts';
import { interpolate, smoothMin, smoothstep } from './interpolation.ts';
import { NO_ECHO_DBZ, type StormPoint } from './storm-field.ts';

const HOOK_REACH_KM = 11;

const BODY_PARTS = Object.values({
  hailCore: createEllipsoid({
    peakDbz: 62,
    centerKm: [3.5, 8, 2],
    radiiKm: [13, 7, 14, 20],
    angleDeg: 25,
  }),
  forwardFlank: createEllipsoid({
    peakDbz: 50,
    centerKm: [15, 6.5, 1],
    radiiKm: [24, 10, 13, 20],
    angleDeg: 0,
  }),
  leftFlank: createEllipsoid({
    peakDbz: 48,
    centerKm: [15, 15.5, 1],
    radiiKm: [23, 7.5, 13, 20],
    angleDeg: 32,
  }),
  lightRain: createEllipsoid({
    peakDbz: 31,
    centerKm: [27, 13, 3],
    radiiKm: [28, 18, 9, 9],
    angleDeg: 14,
  }),
  updraftTower: createEllipsoid({
    peakDbz: 61,
    centerKm: [2, 2.5, 7.5],
    radiiKm: [12, 10, 8.5, 6.5],
    angleDeg: 10,
  }),
  backShearedAnvil: createEllipsoid({
    peakDbz: 35,
    centerKm: [7, 3, 11.3],
    radiiKm: [24, 19, 2.6, 3],
    angleDeg: 5,
  }),
  anvil: createEllipsoid({
    peakDbz: 29,
    centerKm: [32, 9, 10.3],
    radiiKm: [46, 24, 2.8, 4.5],
    angleDeg: 8,
  }),
  firstFlankingTower: createEllipsoid({
    peakDbz: 42,
    centerKm: [-9.5, -3.5, 4],
    radiiKm: [4.5, 2.8, 6, 6.5],
    angleDeg: 30,
  }),
  secondFlankingTower: createEllipsoid({
    peakDbz: 36,
    centerKm: [-15.5, -7.5, 3],
    radiiKm: [4, 2.4, 4.5, 5.5],
    angleDeg: 30,
  }),
  thirdFlankingTower: createEllipsoid({
    peakDbz: 29,
    centerKm: [-22, -10, 2.5],
    radiiKm: [3.5, 2, 3, 4.5],
    angleDeg: 20,
  }),
});

export const isNearBody = createBoundsTest(BODY_PARTS);

/** The distance into the rain from its inflow edge, which has the notch and leans out aloft. */
function getInflowEdgeDistanceKm({ xKm, yKm, zKm }: StormPoint): number {
  const notchKm = 5 * smoothstep(15, 1, xKm);
  const rearFlankKm = 25 * smoothstep(-5, -11, xKm);
  const overhangKm = 11 * smoothstep(2, 7.5, zKm) + 20 * smoothstep(7, 11, zKm);
  return yKm + 1.5 - notchKm + rearFlankKm + overhangKm;
}

/** 1 inside the bounded weak-echo region, where the updraft is too fast for rain to form. */
function getVaultFraction({ xKm, yKm, zKm }: StormPoint): number {
  const distanceKm = Math.sqrt((xKm - 4) ** 2 + (yKm - 1) ** 2);
  return smoothstep(3, 0.8, distanceKm + 3 * smoothstep(5, 10, zKm));
}

/** Everything except the hook and the debris. */
export function getBodyDbz(point: StormPoint): number {
  const edgeGradientDbPerKm = interpolate(16, 6, smoothstep(3, 25, point.xKm));
  const edgeLimitDbz = 15 + edgeGradientDbPerKm * getInflowEdgeDistanceKm(point);
  const dbz = smoothMin(getBlendedDbz(BODY_PARTS, point), edgeLimitDbz, 12);
  return dbz - 38 * getVaultFraction(point);
}

/** A curtain of rain that spirals counter-clockwise from the core, around the rear, to the axis. */
export function getHookDbz({ xKm, yKm, zKm }: StormPoint): number {
  const radiusKm = Math.sqrt(xKm * xKm + yKm * yKm);
  if (radiusKm > HOOK_REACH_KM) return NO_ECHO_DBZ;

  // 0 where the hook leaves the core, 45° to the left of the heading, and 1 a whole turn later.
  const turn = (Math.atan2(yKm, xKm) / (2 * Math.PI) + 7 / 8) % 1;
  const spiralRadiusKm = 9 * Math.exp(-2.1 * turn);
  const halfWidthKm = interpolate(3.6, 1.5, smoothstep(0, 0.55, turn)) + 0.25 * zKm;
  const crestDbz = 55 - 9 * turn - 70 * smoothstep(0.7, 1, turn) - 70 * smoothstep(0.12, 0, turn);
  const offset = (radiusKm - spiralRadiusKm) / halfWidthKm;
  return crestDbz - 50 * offset * offset - 70 * smoothstep(6, 14, zKm);
}

/** The rain that wraps the vortex at every height: the knob at the tip of the hook. */
export function getVortexRainDbz(radiusKm: number, zKm: number): number {
  const offset = radiusKm / (2.3 + 0.25 * zKm);
  return 47 - 47 * offset * offset * offset - 70 * smoothstep(9, 16, zKm);
}

/** A stronger tornado lofts more debris, and higher. */
export function getDebrisDbz(radiusKm: number, zKm: number, tornadoIntensity: number): number {
  const peakDbz = interpolate(57, 67, tornadoIntensity);
  const topKm = interpolate(3, 6, tornadoIntensity);
  return peakDbz - 14 * radiusKm * radiusKm - 22 * (zKm / topKm) ** 2;
}

/** The ZDR arc: a shallow band of large drops along the forward flank's inflow edge. */
export function getZdrArcDb(point: StormPoint): number {
  const across = smoothstep(3, 0.5, Math.abs(getInflowEdgeDistanceKm(point) - 1.5));
  const along = smoothstep(-2, 2, point.xKm) * smoothstep(28, 12, point.xKm);
  return 3 * across * along * smoothstep(2.8, 1, point.zKm);
}
