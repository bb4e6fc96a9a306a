import type { StormMotion } from '@tornado/model/storm-motion';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { normalizeAzimuthDeg } from '../geodesy.ts';
import { getMean } from '../statistics.ts';
import type { Wind } from '../wind-profile.ts';

/** The vector mean of one or more velocities. */
export function getMeanMotion(velocities: Wind[]): StormMotion {
  const eastwardMps = getMean(velocities.map((velocity) => velocity.eastwardMps));
  const northwardMps = getMean(velocities.map((velocity) => velocity.northwardMps));
  return {
    headingDeg: normalizeAzimuthDeg(Math.atan2(eastwardMps, northwardMps) / RADIANS_PER_DEGREE),
    speedMps: Math.hypot(eastwardMps, northwardMps),
  };
}
