// Cuts the state and county lines of us-atlas into tiles of SVG path text for the offline map.
import { writeFileSync } from 'node:fs';

import { projectToWorld, type Point } from '@tornado/render/camera';
import { getCoveringTiles, getTileKey, TILE_EXTENT } from '@tornado/render/tile-address';
import { mesh } from 'topojson-client';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';
import atlas from 'us-atlas/counties-10m.json' with { type: 'json' };

/** In tile units: half a screen point at the level's own zoom. The finest level keeps every point. */
const COARSE_TOLERANCE = TILE_EXTENT / 512 / 2;

const topology = atlas as unknown as Topology<Record<'states' | 'counties', GeometryCollection>>;

/** Projects to whole tile units of level `z`, dropping points within `tolerance` of the last kept. */
function simplifyLine(line: number[][], z: number, tolerance: number): Point[] {
  const scale = TILE_EXTENT * 2 ** z;
  const points: Point[] = [];
  line.forEach(([lon = 0, lat = 0], index) => {
    const world = projectToWorld({ lat, lon });
    const point = { x: Math.round(world.x * scale), y: Math.round(world.y * scale) };
    const last = points.at(-1);
    const minDistance = index === line.length - 1 ? 0 : tolerance;
    if (!last || Math.hypot(point.x - last.x, point.y - last.y) > minDistance) points.push(point);
  });
  return points;
}

/** Appends each segment, unclipped, to every tile that its bounding box touches. */
function addLineToTiles(tiles: Record<string, string>, points: Point[], z: number): void {
  const scale = TILE_EXTENT * 2 ** z;
  const lastPointByTile = new Map<string, Point>();
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start) return;
    const box = {
      minX: (Math.min(start.x, end.x) - 1) / scale,
      minY: (Math.min(start.y, end.y) - 1) / scale,
      maxX: (Math.max(start.x, end.x) + 1) / scale,
      maxY: (Math.max(start.y, end.y) + 1) / scale,
    };
    for (const address of getCoveringTiles(box, z)) {
      const key = getTileKey(address);
      const move = `M${start.x - address.x * TILE_EXTENT} ${start.y - address.y * TILE_EXTENT}l`;
      const prefix = lastPointByTile.get(key) === start ? ' ' : move;
      tiles[key] = `${tiles[key] ?? ''}${prefix}${end.x - start.x} ${end.y - start.y}`;
      lastPointByTile.set(key, end);
    }
  });
}

function createTiles(lines: number[][][], levels: number[]) {
  const tiles: Record<string, string> = {};
  for (const z of levels) {
    const tolerance = z === levels.at(-1) ? 0 : COARSE_TOLERANCE;
    for (const line of lines) addLineToTiles(tiles, simplifyLine(line, z, tolerance), z);
  }
  return { levels, tiles };
}

/** A county's id is its FIPS code, whose first two digits are the state. */
function isCountyLineWithinState(first: GeometryObject, second: GeometryObject): boolean {
  return first !== second && String(first.id).slice(0, 2) === String(second.id).slice(0, 2);
}

const stateLines = mesh(topology, topology.objects.states).coordinates;
const countyLines = mesh(topology, topology.objects.counties, isCountyLineWithinState).coordinates;

writeFileSync(
  new URL('../../packages/render/src/boundaries.generated.json', import.meta.url),
  JSON.stringify({
    source: 'US Census Bureau, 2017 cartographic boundaries, through us-atlas',
    states: createTiles(stateLines, [2, 4, 6]),
    counties: createTiles(countyLines, [5, 7]),
  }),
);
