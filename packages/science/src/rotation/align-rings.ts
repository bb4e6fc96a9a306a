import type { RotationRing } from '@tornado/model/rotation';
import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_SECOND } from '@tornado/model/units';

import { getDestination } from '../geodesy.ts';

/**
 * Prepares a column for drawing. Its tilts were scanned minutes apart, which leans an upright vortex
 * forward, so each ring is moved with the storm to `timeMs`. Centres and radii are then smoothed
 * 1-2-1 vertically against the steps of the gate grid. The end rings and every ΔV stay as measured.
 */
export function alignRings(
  rings: RotationRing[],
  motion: StormMotion,
  timeMs: number,
): RotationRing[] {
  const shifted = rings.map((ring) => {
    const distanceM = (motion.speedMps * (timeMs - ring.timeMs)) / MS_PER_SECOND;
    return { ...ring, ...getDestination(ring, motion.headingDeg, distanceM) };
  });
  return shifted.map((ring, index) => {
    const below = shifted[index - 1];
    const above = shifted[index + 1];
    if (!below || !above) return ring;
    const smoothValue = (getValue: (ring: RotationRing) => number) =>
      (getValue(below) + 2 * getValue(ring) + getValue(above)) / 4;
    return {
      ...ring,
      lat: smoothValue(({ lat }) => lat),
      lon: smoothValue(({ lon }) => lon),
      radiusM: smoothValue(({ radiusM }) => radiusM),
      mesocyclone: {
        ...ring.mesocyclone,
        radiusM: smoothValue(({ mesocyclone }) => mesocyclone.radiusM),
      },
    };
  });
}
