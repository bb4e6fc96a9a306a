import { clamp } from '@tornado/model/clamp';

import { type Box } from './camera.ts';
import type { LayoutRegion } from './layout-region.ts';
import type { Painter, PaintOptions } from './painter.ts';
import {
  getCoveringTiles,
  getTileAndAncestors,
  getTileBox,
  type TileAddress,
} from './tile-address.ts';
import type { DecodedTile, FeatureClass } from './vector-tile.ts';
import { drawWorldPath } from './world-path.ts';

const MIN_MOTORWAY_ZOOM = 5;
const MIN_MAJOR_ROAD_ZOOM = 6.5;
const MIN_MINOR_ROAD_ZOOM = 8;

/** The vector tiles that are in memory. */
export interface TileSet {
  maxZoom: number;
  attribution: string;
  getTile(address: TileAddress): DecodedTile | undefined;
}

export interface VisibleTile {
  tile: DecodedTile;
  box: Box;
  clipBox: Box;
}

export function getTileZoom(cameraZoom: number, maxZoom: number): number {
  return Math.min(Math.floor(cameraZoom), maxZoom);
}

/** The tile at `address`, or else the matching part of its nearest loaded ancestor. */
function findTileOrAncestor(tiles: TileSet, address: TileAddress): VisibleTile[] {
  for (const candidate of getTileAndAncestors(address)) {
    const tile = tiles.getTile(candidate);
    if (tile) return [{ tile, box: getTileBox(candidate), clipBox: getTileBox(address) }];
  }
  return [];
}

/** Covers the region once. Children or ancestors substitute for a tile that has not loaded. */
export function selectVisibleTiles(tiles: TileSet, region: LayoutRegion): VisibleTile[] {
  const z = getTileZoom(region.zoom, tiles.maxZoom);
  return getCoveringTiles(region.box, z).flatMap((address) => {
    const children = getCoveringTiles(getTileBox(address), z + 1);
    const usesChildren = !tiles.getTile(address) && children.some((child) => tiles.getTile(child));
    return (usesChildren ? children : [address]).flatMap((part) => findTileOrAncestor(tiles, part));
  });
}

function drawFeatures(
  painter: Painter,
  region: LayoutRegion,
  tiles: VisibleTile[],
  featureClass: FeatureClass,
  options: PaintOptions,
): void {
  for (const { tile, box, clipBox } of tiles) {
    const path = tile.paths.get(featureClass);
    if (path) drawWorldPath(painter, region, { path, box, clipBox }, options);
  }
}

/** Drawn under the radar, so that water neither hides an echo nor changes its colour. */
export function drawWaterFill(painter: Painter, region: LayoutRegion, tiles: VisibleTile[]): void {
  const fill = { color: painter.context.theme.water };
  drawFeatures(painter, region, tiles, 'ocean', fill);
  drawFeatures(painter, region, tiles, 'lake', fill);
}

/** Draws shores, rivers and roads. */
export function drawTileLines(painter: Painter, region: LayoutRegion, tiles: VisibleTile[]): void {
  const { theme } = painter.context;
  const { zoom } = region;
  const widthScale = clamp(1 + (zoom - 9) * 0.22, 0.25, 2);
  const drawLines = (featureClass: FeatureClass, color: string, width: number) =>
    drawFeatures(painter, region, tiles, featureClass, { color, width: width * widthScale });

  drawLines('lake', theme.shoreline, 0.7);
  drawLines('river', theme.shoreline, 0.8);
  if (zoom >= MIN_MINOR_ROAD_ZOOM) drawLines('minorRoad', theme.minorRoad, 0.6);
  if (zoom >= MIN_MAJOR_ROAD_ZOOM) {
    drawLines('majorRoad', theme.majorRoad, 0.8);
    drawLines('motorway', theme.casing, 2.4);
  }
  if (zoom >= MIN_MOTORWAY_ZOOM) drawLines('motorway', theme.motorway, 1);
}
