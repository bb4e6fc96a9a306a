import { clamp } from '@tornado/model/clamp';
import type { LatLon } from '@tornado/model/geo';
import { MAX_RADAR_RANGE_M, snapPatchWindow, type PatchWindow } from '@tornado/model/patch-window';
import type { MapCamera } from '@tornado/model/radar-view';
import { getMetersPerPoint, getVisibleBounds, type Size } from '@tornado/render/camera';
import { getSlantRangeM } from '@tornado/science/beam-geometry';
import { getAzimuthDifferenceDeg, getBearingDeg, getDistanceM } from '@tornado/science/geodesy';

/** Above this scale an overview's 1 km gates span under 2.5 points, so finer gates add little. */
const MAX_WINDOW_METERS_PER_POINT = 400;

/** The part of a sweep in view, or null if the overview is enough or the radar is out of view. */
export function getVisibleWindow(
  site: LatLon,
  tiltDeg: number,
  camera: MapCamera,
  viewport: Size,
): PatchWindow | null {
  if (getMetersPerPoint(camera) > MAX_WINDOW_METERS_PER_POINT) return null;

  const { west, south, east, north } = getVisibleBounds(camera, viewport);
  const nearestPoint = { lat: clamp(site.lat, south, north), lon: clamp(site.lon, west, east) };
  const minDistanceM = getDistanceM(site, nearestPoint);
  if (minDistanceM > MAX_RADAR_RANGE_M) return null;

  const corners = [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
  const maxDistanceM = Math.max(...corners.map((corner) => getDistanceM(site, corner)));
  const centerAzimuthDeg = getBearingDeg(site, camera);
  const cornerOffsetsDeg = corners.map((corner) =>
    getAzimuthDifferenceDeg(centerAzimuthDeg, getBearingDeg(site, corner)),
  );
  const minOffsetDeg = Math.min(...cornerOffsetsDeg);
  const isSiteInView = minDistanceM === 0;

  return snapPatchWindow({
    startAzimuthDeg: centerAzimuthDeg + minOffsetDeg,
    azimuthSpanDeg: isSiteInView ? 360 : Math.max(...cornerOffsetsDeg) - minOffsetDeg,
    minRangeM: minDistanceM,
    maxRangeM: getSlantRangeM(maxDistanceM, tiltDeg),
  });
}

export function isWindowInside(inner: PatchWindow, outer: PatchWindow): boolean {
  const startOffsetDeg = (inner.startAzimuthDeg - outer.startAzimuthDeg + 360) % 360;
  const isAzimuthInside =
    outer.azimuthSpanDeg === 360 || startOffsetDeg + inner.azimuthSpanDeg <= outer.azimuthSpanDeg;
  return (
    isAzimuthInside && inner.minRangeM >= outer.minRangeM && inner.maxRangeM <= outer.maxRangeM
  );
}

/** Assumes super resolution: one byte for each 0.5° by 250 m gate. */
export function estimateWindowBytes(window: PatchWindow): number {
  return (window.azimuthSpanDeg / 0.5) * ((window.maxRangeM - window.minRangeM) / 250);
}
