import { WEST_SATELLITE_START_MS } from '@tornado/model/lightning';

/** Midway between the satellites. Their views overlap, so each supplies only its own side. */
const SPLIT_LON = -106;
const GOES_18_START_MS = Date.parse('2023-01-04T18:00Z');
const GOES_19_START_MS = Date.parse('2025-04-07T15:00Z');

export interface Satellite {
  number: number;
  /** It supplies the flashes in [minLon, maxLon). */
  minLon: number;
  maxLon: number;
}

/** The satellites in service at `timeMs`. */
export function listSatellites(timeMs: number): Satellite[] {
  if (timeMs < WEST_SATELLITE_START_MS) return [{ number: 16, minLon: -180, maxLon: 0 }];
  return [
    { number: timeMs < GOES_19_START_MS ? 16 : 19, minLon: SPLIT_LON, maxLon: 0 },
    { number: timeMs < GOES_18_START_MS ? 17 : 18, minLon: -180, maxLon: SPLIT_LON },
  ];
}
