import { normalizeAzimuthDeg } from './geodesy.ts';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** The nearest of the 16 compass points, such as "ENE". */
export function getCompassPoint(azimuthDeg: number): string {
  const index = Math.round((normalizeAzimuthDeg(azimuthDeg) / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length]!;
}

/** Three digits, such as "060°". */
export function formatAzimuth(azimuthDeg: number): string {
  return `${String(normalizeAzimuthDeg(Math.round(azimuthDeg))).padStart(3, '0')}°`;
}

/** "toward 060° (ENE)". Official products give "from", so a bare angle would be ambiguous. */
export function formatHeading(headingDeg: number): string {
  return `toward ${formatAzimuth(headingDeg)} (${getCompassPoint(headingDeg)})`;
}
