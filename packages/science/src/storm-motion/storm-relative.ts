import type { StormMotion } from '@tornado/model/storm-motion';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

/**
 * Vsr = Vr - S cos(azimuth - θ), where θ is the direction the storm moves toward. Velocities are
 * positive away from the radar, and NaN stays NaN.
 */
export function getStormRelativeVelocityMps(
  radialVelocityMps: number,
  azimuthDeg: number,
  motion: StormMotion,
): number {
  return (
    radialVelocityMps -
    motion.speedMps * Math.cos((azimuthDeg - motion.headingDeg) * RADIANS_PER_DEGREE)
  );
}
