import type { MapCamera } from '@tornado/model/radar-view';

import {
  getVisibleWorldBox,
  getWorldSize,
  projectToWorld,
  type Box,
  type Point,
  type Size,
} from './camera.ts';

/** Screen points recorded beyond each edge of the view, which a pan reveals before the next layout. */
const MARGIN = 256;
/** Regions snap outward to a grid of this many screen points, so that nearby cameras share one. */
const GRID_SIZE = 128;
const MAX_PAN_DISTANCE = 96;
/** Line widths scale with the zoom between layouts; this keeps them within 15%. */
const MAX_ZOOM_DELTA = 0.2;

/** The part of the world that a scene is recorded for. */
export interface LayoutRegion {
  /** Equal for equal regions. */
  key: string;
  zoom: number;
  /** Screen points per world unit. */
  worldSize: number;
  /** In world units. */
  box: Box;
}

export function getLayoutRegion(camera: MapCamera, viewport: Size): LayoutRegion {
  const worldSize = getWorldSize(camera.zoom);
  const cellSize = GRID_SIZE / worldSize;
  const visible = getVisibleWorldBox(camera, viewport, MARGIN);
  const box = {
    minX: Math.floor(visible.minX / cellSize) * cellSize,
    minY: Math.floor(visible.minY / cellSize) * cellSize,
    maxX: Math.ceil(visible.maxX / cellSize) * cellSize,
    maxY: Math.ceil(visible.maxY / cellSize) * cellSize,
  };
  return { key: [camera.zoom, ...Object.values(box)].join(), zoom: camera.zoom, worldSize, box };
}

/** Converts a world position to screen points from the region's top left corner. */
export function projectToRegion({ x, y }: Point, { box, worldSize }: LayoutRegion): Point {
  return { x: (x - box.minX) * worldSize, y: (y - box.minY) * worldSize };
}

export function projectBoxToRegion(box: Box, region: LayoutRegion): Box {
  const min = projectToRegion({ x: box.minX, y: box.minY }, region);
  const max = projectToRegion({ x: box.maxX, y: box.maxY }, region);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Whether `camera` has moved far enough from `layoutCamera` to need a new scene. */
export function isLayoutStale(layoutCamera: MapCamera, camera: MapCamera): boolean {
  'worklet';
  const from = projectToWorld(layoutCamera);
  const to = projectToWorld(camera);
  const panDistance = Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(camera.zoom);
  return (
    panDistance > MAX_PAN_DISTANCE || Math.abs(camera.zoom - layoutCamera.zoom) > MAX_ZOOM_DELTA
  );
}
