// Web Mercator camera maths. Every function is a worklet, so gestures can call it on the UI thread.
// A worklet captures its callees when it is defined, so callees stand above their callers.
import { clamp } from '@tornado/model/clamp';
import { EARTH_RADIUS_M, type LatLon } from '@tornado/model/geo';
import type { MapCamera } from '@tornado/model/radar-view';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 14;
const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE_DEG = 85;

/** In screen points, or in world units: 0 to 1 eastward from 180° W and southward from 85° N. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle, in the same units as a Point. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectToWorld({ lat, lon }: LatLon): Point {
  'worklet';
  const latRad = clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): LatLon {
  'worklet';
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return {
    lat: clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG),
    lon: (clamp(x, 0, 1) - 0.5) * 360,
  };
}

/** The part of the world in view, extended on every side by `margin` screen points. */
export function getVisibleWorldBox(camera: MapCamera, viewport: Size, margin = 0): Box {
  'worklet';
  const { x, y } = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  const halfWidth = (viewport.width / 2 + margin) / worldSize;
  const halfHeight = (viewport.height / 2 + margin) / worldSize;
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export function isPointInBox({ x, y }: Point, box: Box): boolean {
  'worklet';
  return x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;
}

export function doBoxesIntersect(first: Box, second: Box): boolean {
  'worklet';
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function projectToScreen(position: LatLon, camera: MapCamera, viewport: Size): Point {
  'worklet';
  const { minX, minY } = getVisibleWorldBox(camera, viewport);
  const { x, y } = projectToWorld(position);
  const worldSize = getWorldSize(camera.zoom);
  return { x: (x - minX) * worldSize, y: (y - minY) * worldSize };
}

export function unprojectFromScreen(point: Point, camera: MapCamera, viewport: Size): LatLon {
  'worklet';
  const { minX, minY } = getVisibleWorldBox(camera, viewport);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectFromWorld({ x: minX + point.x / worldSize, y: minY + point.y / worldSize });
}

export function getVisibleBounds(camera: MapCamera, viewport: Size): GeoBounds {
  'worklet';
  const { minX, minY, maxX, maxY } = getVisibleWorldBox(camera, viewport);
  const northWest = unprojectFromWorld({ x: minX, y: minY });
  const southEast = unprojectFromWorld({ x: maxX, y: maxY });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

/** The scale at the camera's centre. */
export function getMetersPerPoint({ lat, zoom }: MapCamera): number {
  'worklet';
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** Moves the map's content by `translation` screen points. */
export function panCamera(camera: MapCamera, translation: Point): MapCamera {
  'worklet';
  const { x, y } = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  const { lat, lon } = unprojectFromWorld({
    x: x - translation.x / worldSize,
    y: y - translation.y / worldSize,
  });
  return { lat, lon, zoom: camera.zoom };
}

/** Zooms while the position at `focalOffset`, in screen points from the centre, stays fixed. */
export function zoomCamera(camera: MapCamera, zoomDelta: number, focalOffset: Point): MapCamera {
  'worklet';
  const zoom = clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const growth = 2 ** (zoom - camera.zoom) - 1;
  return panCamera(
    { lat: camera.lat, lon: camera.lon, zoom },
    { x: -focalOffset.x * growth, y: -focalOffset.y * growth },
  );
}

/**
 * Zoom changes linearly with `progress`, and the centre moves in proportion to the change in the
 * width in view. A zoom about a focal point therefore keeps that point fixed throughout.
 */
export function interpolateCamera(from: MapCamera, to: MapCamera, progress: number): MapCamera {
  'worklet';
  const zoomDelta = to.zoom - from.zoom;
  const fraction =
    Math.abs(zoomDelta) < 1e-6
      ? progress
      : (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta);
  const start = projectToWorld(from);
  const end = projectToWorld(to);
  const { lat, lon } = unprojectFromWorld({
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  });
  return { lat, lon, zoom: from.zoom + zoomDelta * progress };
}

export interface FitOptions {
  /** Screen points to keep clear on each side. */
  padding?: Insets;
  maxZoom?: number;
}

export function getCameraForBounds(
  bounds: GeoBounds,
  viewport: Size,
  options: FitOptions = {},
): MapCamera {
  'worklet';
  const { top, right, bottom, left } = options.padding ?? NO_INSETS;
  const min = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const max = projectToWorld({ lat: bounds.south, lon: bounds.east });
  const worldSize = Math.min(
    Math.max(viewport.width - left - right, 1) / (max.x - min.x),
    Math.max(viewport.height - top - bottom, 1) / (max.y - min.y),
  );
  const fittingZoom = Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
  const zoom = clamp(fittingZoom, MIN_ZOOM, options.maxZoom ?? MAX_ZOOM);
  const { lat, lon } = unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return panCamera({ lat, lon, zoom }, { x: (left - right) / 2, y: (top - bottom) / 2 });
}
