import { clamp } from '@tornado/model/clamp';

import { type Box } from './camera.ts';

/** Tile paths span 0 to this many units in each direction. */
export const TILE_EXTENT = 4096;

/** An XYZ tile. At camera zoom z it is 512 screen points wide. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

export function getTileBox({ z, x, y }: TileAddress): Box {
  const size = 2 ** -z;
  return { minX: x * size, minY: y * size, maxX: (x + 1) * size, maxY: (y + 1) * size };
}

/** The tile, then its parent, and so on up to zoom 0. */
export function getTileAndAncestors({ z, x, y }: TileAddress): TileAddress[] {
  return Array.from({ length: z + 1 }, (_, depth) => ({
    z: z - depth,
    x: x >> depth,
    y: y >> depth,
  }));
}

/** The tiles of level `z` that intersect a box in world units. */
export function getCoveringTiles(box: Box, z: number): TileAddress[] {
  const tileCount = 2 ** z;
  const getStart = (min: number) => clamp(Math.floor(min * tileCount), 0, tileCount);
  const getEnd = (max: number) => clamp(Math.ceil(max * tileCount), 0, tileCount);
  const tiles: TileAddress[] = [];
  for (let y = getStart(box.minY); y < getEnd(box.maxY); y++) {
    for (let x = getStart(box.minX); x < getEnd(box.maxX); x++) tiles.push({ z, x, y });
  }
  return tiles;
}
