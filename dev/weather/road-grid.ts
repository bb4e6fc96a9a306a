import { unprojectFromWorld } from '@tornado/render/camera';
import type { Feature, LineString, Position } from 'geojson';
import type { TileCoord } from 'geojson-vt';

/** Grid lines are numbered from the equator and the prime meridian, about a mile apart. */
const LINES_PER_DEGREE = 64;
/** A line takes the first class whose `lineInterval` divides its number. */
const ROAD_CLASSES = [
  { name: 'motorway', lineInterval: 64, minZoom: 5 },
  { name: 'primary', lineInterval: 16, minZoom: 7 },
  { name: 'secondary', lineInterval: 4, minZoom: 9 },
  { name: 'minor', lineInterval: 1, minZoom: 12 },
];

/** Streams, bridges, fords and tunnels appear from this zoom, as in OpenMapTiles. */
const MIN_STRUCTURE_ZOOM = 13;
/** A stream runs east and west, half a line north of every second street. */
const STREAM_LINE_INTERVAL = 2;
const STREAM_POINTS_PER_LINE = 8;
/** In lines. */
const MEANDER_AMPLITUDE = 0.2;
const STRUCTURE_HALF_LENGTH = 0.025;

/** The whole numbers from `first` to `last`, rounded outward. */
function listIntegers(first: number, last: number): number[] {
  const start = Math.floor(first);
  return Array.from({ length: Math.ceil(last) - start + 1 }, (_, offset) => start + offset);
}

function listLineNumbers(minDeg: number, maxDeg: number): number[] {
  return listIntegers(Math.ceil(minDeg * LINES_PER_DEGREE), Math.floor(maxDeg * LINES_PER_DEGREE));
}

function getRoadClass(lineNumber: number) {
  return ROAD_CLASSES.find(({ lineInterval }) => lineNumber % lineInterval === 0)!;
}

function createLine(properties: object, coordinates: Position[]): Feature<LineString> {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/**
 * A minor avenue tunnels under each larger street, and crosses streams by a ford or an unmarked
 * culvert. Other avenues bridge the streams. Each `position` is in lines north of the equator.
 */
function listStructures(avenueNumber: number, south: number, north: number) {
  const isMinor = (lineNumber: number) => getRoadClass(lineNumber).name === 'minor';
  const structures: { position: number; brunnel: string }[] = [];
  for (const street of listIntegers(south * LINES_PER_DEGREE, north * LINES_PER_DEGREE)) {
    if (isMinor(avenueNumber) && !isMinor(street)) {
      structures.push({ position: street, brunnel: 'tunnel' });
    }
    if (street % STREAM_LINE_INTERVAL !== 0) continue;
    if (!isMinor(avenueNumber)) structures.push({ position: street + 0.5, brunnel: 'bridge' });
    else if (avenueNumber % 2 === 0) structures.push({ position: street + 0.5, brunnel: 'ford' });
  }
  return structures;
}

/** Avenues along meridians and streets along parallels: no one can mistake them for real roads. */
export function createGridRoads(tile: TileCoord): Feature<LineString>[] {
  const { west, south, east, north } = getTileBounds(tile);
  const isVisible = (lineNumber: number) => tile.z >= getRoadClass(lineNumber).minZoom;
  const getProperties = (kind: string, lineNumber: number) => ({
    class: getRoadClass(lineNumber).name,
    name: `Grid ${kind} ${Math.abs(lineNumber)}`,
  });

  const roads: Feature<LineString>[] = [];
  for (const lineNumber of listLineNumbers(west, east).filter(isVisible)) {
    const lon = lineNumber / LINES_PER_DEGREE;
    let startLat = south;
    const extendAvenue = (endLat: number, tags = {}) => {
      if (endLat <= startLat) return;
      const coordinates = [startLat, endLat].map((lat) => [lon, lat]);
      roads.push(createLine({ ...getProperties('Avenue', lineNumber), ...tags }, coordinates));
      startLat = endLat;
    };
    const structures = tile.z >= MIN_STRUCTURE_ZOOM ? listStructures(lineNumber, south, north) : [];
    for (const { position, brunnel } of structures) {
      extendAvenue((position - STRUCTURE_HALF_LENGTH) / LINES_PER_DEGREE);
      extendAvenue((position + STRUCTURE_HALF_LENGTH) / LINES_PER_DEGREE, { brunnel });
    }
    extendAvenue(north);
  }
  for (const lineNumber of listLineNumbers(south, north).filter(isVisible)) {
    const coordinates = [west, east].map((lon) => [lon, lineNumber / LINES_PER_DEGREE]);
    roads.push(createLine(getProperties('Street', lineNumber), coordinates));
  }
  return roads;
}

/** Each stream meanders between the avenues, and is on its mean course where it meets one. */
export function createGridStreams(tile: TileCoord): Feature<LineString>[] {
  if (tile.z < MIN_STRUCTURE_ZOOM) return [];
  const { west, south, east, north } = getTileBounds(tile);
  const pointsPerDegree = LINES_PER_DEGREE * STREAM_POINTS_PER_LINE;
  return listIntegers(south * LINES_PER_DEGREE, north * LINES_PER_DEGREE)
    .filter((street) => street % STREAM_LINE_INTERVAL === 0)
    .map((street) => {
      const coordinates = listIntegers(west * pointsPerDegree, east * pointsPerDegree).map(
        (index) => {
          const meander = MEANDER_AMPLITUDE * Math.sin((Math.PI * index) / STREAM_POINTS_PER_LINE);
          return [index / pointsPerDegree, (street + 0.5 + meander) / LINES_PER_DEGREE];
        },
      );
      return createLine({ class: 'stream', name: `Grid Creek ${Math.abs(street)}` }, coordinates);
    });
}

function getTileBounds({ z, x, y }: TileCoord) {
  const { lon: west, lat: north } = unprojectFromWorld({ x: x / 2 ** z, y: y / 2 ** z });
  const { lon: east, lat: south } = unprojectFromWorld({
    x: (x + 1) / 2 ** z,
    y: (y + 1) / 2 ** z,
  });
  return { west, south, east, north };
}
