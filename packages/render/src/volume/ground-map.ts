// The map under the storm: roads, state lines, overlay shapes and towns, in the radar's plane.
import { EARTH_RADIUS_M, type LatLon } from '@tornado/model/geo';
import type { GridBox, GridWidthM } from '@tornado/model/grid';
import { getTowns } from '@tornado/model/towns';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';
import {
  getPlaneBearingDeg,
  getPlaneDistanceM,
  projectToPlane,
  RADAR_ORIGIN,
} from '@tornado/science/gridding/radar-plane';

import boundaryTable from '../boundaries.generated.json' with { type: 'json' };
import { projectToWorld, unprojectFromWorld, type Box, type Point } from '../camera.ts';
import type { MapOverlay } from '../overlay.ts';
import {
  getCoveringTiles,
  getTileBox,
  getTileKey,
  TILE_EXTENT,
  type TileAddress,
} from '../tile-address.ts';
import { readTileLines } from '../vector-tile.ts';
import type { ScenePoint } from './scene-space.ts';
import type { LineSet } from './volume-scene.ts';

/** At these zooms a tile is somewhat wider than the box. */
const ROAD_TILE_ZOOMS: Record<GridWidthM, number> = { 88_000: 8, 176_000: 7, 352_000: 6 };
const ROAD_STROKES = {
  majorRoad: [{ color: '#8493A659', width: 0.8 }],
  motorway: [{ color: '#C9D4E073', width: 1.2 }],
};
const STATE_LINE_STROKES = [{ color: '#B4C2D2B3', width: 1.4 }];

const MAX_TOWN_COUNT = 16;
/** As fractions of the box's width. */
const MAX_TOWN_DISTANCE = 0.42;
const MIN_TOWN_SPACING = 0.11;

export function projectToGround(site: LatLon, position: LatLon): ScenePoint {
  const { eastM, northM } = projectToPlane(site, position);
  return { eastM, northM, heightM: 0 };
}

function getWorldBox(site: LatLon, box: GridBox): Box {
  const bearingDeg = getPlaneBearingDeg(RADAR_ORIGIN, box);
  const center = getDestination(site, bearingDeg, getPlaneDistanceM(RADAR_ORIGIN, box));
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const radius = box.widthM / 2 / parallelLengthM;
  const { x, y } = projectToWorld(center);
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

function projectTileLines(site: LatLon, address: TileAddress, lines: Point[][]): ScenePoint[][] {
  const { minX, minY, maxX } = getTileBox(address);
  const scale = (maxX - minX) / TILE_EXTENT;
  return lines.map((line) =>
    line.map(({ x, y }) =>
      projectToGround(site, unprojectFromWorld({ x: minX + x * scale, y: minY + y * scale })),
    ),
  );
}

export function listRoadTiles(site: LatLon, box: GridBox, maxZoom: number): TileAddress[] {
  return getCoveringTiles(getWorldBox(site, box), Math.min(ROAD_TILE_ZOOMS[box.widthM], maxZoom));
}

/** Throws when `bytes` is not a vector tile. */
export function buildRoadLines(site: LatLon, address: TileAddress, bytes: Uint8Array): LineSet[] {
  const linesByClass = readTileLines(bytes);
  return (['majorRoad', 'motorway'] as const).map((roadClass) => ({
    paths: projectTileLines(site, address, linesByClass.get(roadClass) ?? []),
    strokes: ROAD_STROKES[roadClass],
  }));
}

/** State lines include the coast. */
export function buildStateLines(site: LatLon, box: GridBox): LineSet {
  const tiles: Record<string, string> = boundaryTable.states.tiles;
  const zoom = Math.max(...boundaryTable.states.levels);
  const paths = getCoveringTiles(getWorldBox(site, box), zoom).flatMap((address) =>
    projectTileLines(site, address, parseBoundaryPath(tiles[getTileKey(address)] ?? '')),
  );
  return { paths, strokes: STATE_LINE_STROKES };
}

/** Each subpath of a boundary tile is an absolute move followed by relative lines. */
function parseBoundaryPath(svgPath: string): Point[][] {
  return svgPath.split('M').map((subpath) => {
    let point = { x: 0, y: 0 };
    return [...subpath.matchAll(/(-?\d+) (-?\d+)/g)].map(([, deltaX, deltaY]) => {
      point = { x: point.x + Number(deltaX), y: point.y + Number(deltaY) };
      return point;
    });
  });
}

/** The outlines of an overlay's shapes, such as warning polygons. */
export function buildOverlayLines(site: LatLon, { shapes = [] }: MapOverlay): LineSet[] {
  return shapes.map(({ coordinates, strokes = [] }) => ({
    paths: coordinates.map((line) =>
      line.map(([lon = 0, lat = 0]) => projectToGround(site, { lat, lon })),
    ),
    strokes,
  }));
}

/** Whether the rectangle around `lines` comes within one width of the centre of `box`. */
export function isNearBox({ paths }: LineSet, { eastM, northM, widthM }: GridBox): boolean {
  const points = paths.flat();
  return (
    points.some((point) => point.eastM > eastM - widthM) &&
    points.some((point) => point.eastM < eastM + widthM) &&
    points.some((point) => point.northM > northM - widthM) &&
    points.some((point) => point.northM < northM + widthM)
  );
}

/** The largest towns in the box that are well apart, largest first. */
export function selectTowns(site: LatLon, box: GridBox): { name: string; position: ScenePoint }[] {
  const worldBox = getWorldBox(site, box);
  const { lat: north, lon: west } = unprojectFromWorld({ x: worldBox.minX, y: worldBox.minY });
  const { lat: south, lon: east } = unprojectFromWorld({ x: worldBox.maxX, y: worldBox.maxY });
  const selected: { name: string; position: ScenePoint }[] = [];
  for (const town of getTowns()) {
    if (town.lat < south || town.lat > north || town.lon < west || town.lon > east) continue;
    const position = projectToGround(site, town);
    const isInside = getPlaneDistanceM(box, position) < MAX_TOWN_DISTANCE * box.widthM;
    const isSeparated = selected.every(
      (other) => getPlaneDistanceM(other.position, position) > MIN_TOWN_SPACING * box.widthM,
    );
    if (isInside && isSeparated) selected.push({ name: town.name, position });
    if (selected.length === MAX_TOWN_COUNT) break;
  }
  return selected;
}
