// Great circles on a spherical earth, the same model that the radar shader projects with.
import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import type { LatLon } from '@tornado/model/geo';

/** Wraps an angle into [0, 360). */
export function normalizeAzimuthDeg(azimuthDeg: number): number {
  return ((azimuthDeg % 360) + 360) % 360;
}

/** The shortest rotation from one azimuth to another, clockwise positive, in [-180, 180). */
export function getAzimuthDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeAzimuthDeg(toDeg - fromDeg + 180) - 180;
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** The initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  return normalizeAzimuthDeg(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

export function getDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const point = destination([from.lon, from.lat], distanceM, bearingDeg, { units: 'meters' });
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return { lat, lon };
}
