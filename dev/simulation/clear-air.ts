import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { sampleNoise } from './noise.ts';
import { NO_ECHO_DBZ } from './storm-field.ts';

/** Insects and clutter lie below this height. */
export const CLEAR_AIR_TOP_KM = 0.45;
const CLUTTER_TOP_KM = 0.12;

export function getInsectDbz(heightKm: number): number {
  return 2 - 28 * (heightKm / CLEAR_AIR_TOP_KM) ** 2;
}

/** What the clutter filter leaves of towers and hills: fixed specks under the lowest beams. */
export function getClutterDbz(azimuthDeg: number, groundRangeKm: number, heightKm: number): number {
  if (heightKm > CLUTTER_TOP_KM) return NO_ECHO_DBZ;
  const eastKm = groundRangeKm * Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
  const northKm = groundRangeKm * Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
  return 90 * sampleNoise(eastKm / 1.3, northKm / 1.3, 0.4) - 50 - (18 * heightKm) / CLUTTER_TOP_KM;
}
