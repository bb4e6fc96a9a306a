// Velocity-azimuth display (VAD): a uniform wind (u east, v north) has the radial velocity
// (u sin a + v cos a) cos e at azimuth a and elevation e. Each height layer is a least-squares fit.
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

export interface Wind {
  eastwardMps: number;
  northwardMps: number;
}

export interface WindLevel extends Wind {
  heightAboveRadarM: number;
}

/** Ascending in height. Layers without enough echo around the radar are absent. */
export type WindProfile = WindLevel[];

/** The component of `wind` along the beam, positive away from the radar. */
export function getRadialWindMps(wind: Wind, azimuthDeg: number, elevationDeg: number): number {
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  return (
    (wind.eastwardMps * Math.sin(azimuthRad) + wind.northwardMps * Math.cos(azimuthRad)) *
    Math.cos(elevationDeg * RADIANS_PER_DEGREE)
  );
}
