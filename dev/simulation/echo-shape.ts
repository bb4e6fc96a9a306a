// Echoes are blended ellipsoids, distorted and textured by noise that moves with the storm.
import { MS_PER_HOUR, RADIANS_PER_DEGREE } from '@tornado/model/units';

import { interpolate, smoothMax, smoothstep } from './interpolation.ts';
import { sampleNoise } from './noise.ts';
import { NO_ECHO_DBZ, type StormPoint } from './storm-field.ts';
import type { Storm } from './storm.ts';

const BLEND_WIDTH_DB = 8;
/** Texture and distortion rarely carry an echo further outside its ellipsoid than these margins. */
const TEXTURE_MARGIN_DB = 6;
const HORIZONTAL_MARGIN_KM = 2;
const VERTICAL_MARGIN_KM = 0.3;

/** Reflectivity falls parabolically from `peakDbz` at the centre to 0 dBZ at the radii. */
interface EllipsoidOptions {
  peakDbz: number;
  centerKm: [x: number, y: number, z: number];
  radiiKm: [major: number, minor: number, up: number, down: number];
  /** From the x axis to the major axis, counter-clockwise. */
  angleDeg: number;
}

export type Ellipsoid = ReturnType<typeof createEllipsoid>;

export function createEllipsoid({ peakDbz, centerKm, radiiKm, angleDeg }: EllipsoidOptions) {
  const [xKm, yKm, zKm] = centerKm;
  const [majorKm, minorKm, upKm, downKm] = radiiKm;
  const cosAngle = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sinAngle = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { peakDbz, xKm, yKm, zKm, majorKm, minorKm, upKm, downKm, cosAngle, sinAngle };
}

/** Returns a test for points that the echo of `ellipsoids`, weakened by `deficitDb`, can reach. */
export function createBoundsTest(ellipsoids: Ellipsoid[], deficitDb: number) {
  const bounds = ellipsoids.flatMap((ellipsoid) => {
    const squaredReach = 1 + (TEXTURE_MARGIN_DB - deficitDb) / ellipsoid.peakDbz;
    return squaredReach > 0 ? [expandEllipsoid(ellipsoid, Math.sqrt(squaredReach))] : [];
  });
  return (point: StormPoint) => bounds.some((bound) => getSquaredDistance(bound, point) < 1);
}

function expandEllipsoid(ellipsoid: Ellipsoid, factor: number): Ellipsoid {
  return {
    ...ellipsoid,
    majorKm: ellipsoid.majorKm * factor + HORIZONTAL_MARGIN_KM,
    minorKm: ellipsoid.minorKm * factor + HORIZONTAL_MARGIN_KM,
    upKm: ellipsoid.upKm * factor + VERTICAL_MARGIN_KM,
    downKm: ellipsoid.downKm * factor + VERTICAL_MARGIN_KM,
  };
}

/** In units of the ellipsoid's radii. */
function getSquaredDistance(ellipsoid: Ellipsoid, point: StormPoint): number {
  const xKm = point.xKm - ellipsoid.xKm;
  const yKm = point.yKm - ellipsoid.yKm;
  const zKm = point.zKm - ellipsoid.zKm;
  const major = (xKm * ellipsoid.cosAngle + yKm * ellipsoid.sinAngle) / ellipsoid.majorKm;
  const minor = (yKm * ellipsoid.cosAngle - xKm * ellipsoid.sinAngle) / ellipsoid.minorKm;
  const vertical = zKm / (zKm > 0 ? ellipsoid.upKm : ellipsoid.downKm);
  return major * major + minor * minor + vertical * vertical;
}

export function getBlendedDbz(ellipsoids: Ellipsoid[], point: StormPoint): number {
  let dbz = NO_ECHO_DBZ;
  for (const ellipsoid of ellipsoids) {
    const ellipsoidDbz = ellipsoid.peakDbz * (1 - getSquaredDistance(ellipsoid, point));
    dbz = smoothMax(dbz, ellipsoidDbz, BLEND_WIDTH_DB);
  }
  return dbz;
}

/** A coordinate along the noise's vertical axis. It drifts, so that the texture slowly evolves. */
export function getTexturePhase(storm: Storm, timeMs: number): number {
  return 200 * storm.seed + (0.6 * (timeMs - storm.peakTimeMs)) / MS_PER_HOUR;
}

/** Displaces `point` by up to `amplitudeKm`, which turns ellipses into irregular outlines. */
export function distortPoint(point: StormPoint, phase: number, amplitudeKm: number): StormPoint {
  const { xKm, yKm, zKm } = point;
  const xShift = sampleNoise(xKm / 15, yKm / 11, zKm / 9 + phase);
  const yShift = sampleNoise(xKm / 15 + 40, yKm / 11, zKm / 9 + phase);
  return { xKm: xKm + amplitudeKm * xShift, yKm: yKm + amplitudeKm * yShift, zKm };
}

/** Three octaves of noise, about ±1 in all, stretched along the wind. */
export function sampleTexture({ xKm, yKm, zKm }: StormPoint, phase: number): number {
  return (
    0.55 * sampleNoise(xKm / 10, yKm / 6.5 + 80, zKm / 8 + 1.5 * phase) +
    0.4 * sampleNoise(xKm / 4, yKm / 2.8, zKm / 4 + 2.5 * phase) +
    0.22 * sampleNoise(xKm / 1.6, yKm / 1.3, zKm / 2 + 4 * phase)
  );
}

/** Weak echo is patchier than a core, and ends quickly below 5 dBZ. */
export function applyTexture(shapeDbz: number, texture: number): number {
  const dbz = shapeDbz + texture * interpolate(12, 6, smoothstep(30, 60, shapeDbz));
  return dbz - 4 * Math.max(0, 5 - dbz);
}

/** The reflectivity that a growing or decaying storm lacks. */
export function getImmaturityDb(maturity: number): number {
  return 75 * (1 - maturity) ** 2;
}
