import { clamp, interpolate } from './interpolation.ts';

/** A hodograph typical of Great Plains outbreaks: the wind veers and strengthens with height. */
const WIND_PROFILE = [
  { heightKm: 0, eastMps: -4, northMps: 9 },
  { heightKm: 1, eastMps: 4, northMps: 18 },
  { heightKm: 3, eastMps: 13, northMps: 17 },
  { heightKm: 6, eastMps: 21, northMps: 15 },
  { heightKm: 11, eastMps: 29, northMps: 17 },
  { heightKm: 18, eastMps: 20, northMps: 10 },
];

export function getEnvironmentWind(heightKm: number): { eastMps: number; northMps: number } {
  let upperIndex = 1;
  while (upperIndex < WIND_PROFILE.length - 1 && WIND_PROFILE[upperIndex]!.heightKm < heightKm) {
    upperIndex++;
  }
  const lower = WIND_PROFILE[upperIndex - 1]!;
  const upper = WIND_PROFILE[upperIndex]!;
  const fraction = clamp((heightKm - lower.heightKm) / (upper.heightKm - lower.heightKm), 0, 1);
  return {
    eastMps: interpolate(lower.eastMps, upper.eastMps, fraction),
    northMps: interpolate(lower.northMps, upper.northMps, fraction),
  };
}
