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

/** Roads along meridians and parallels: no one can mistake them for real ones. */
export function createGridRoads(tile: TileCoord): Feature<LineString>[] {
  const visibleClasses = ROAD_CLASSES.filter(({ minZoom }) => tile.z >= minZoom);

  function createRoads(minDeg: number, maxDeg: number, getLine: (degrees: number) => Position[]) {
    const roads: Feature<LineString>[] = [];
    const lastLineNumber = Math.floor(maxDeg * LINES_PER_DEGREE);
    for (
      let lineNumber = Math.ceil(minDeg * LINES_PER_DEGREE);
      lineNumber <= lastLineNumber;
      lineNumber++
    ) {
      const roadClass = visibleClasses.find(({ lineInterval }) => lineNumber % lineInterval === 0);
      if (!roadClass) continue;
      roads.push({
        type: 'Feature',
        properties: { class: roadClass.name, name: `Grid Road ${Math.abs(lineNumber)}` },
        geometry: { type: 'LineString', coordinates: getLine(lineNumber / LINES_PER_DEGREE) },
      });
    }
    return roads;
  }

  const { west, south, east, north } = getTileBounds(tile);
  return [
    ...createRoads(west, east, (lon) => [
      [lon, south],
      [lon, north],
    ]),
    ...createRoads(south, north, (lat) => [
      [west, lat],
      [east, lat],
    ]),
  ];
}

function getTileBounds({ z, x, y }: TileCoord) {
  const { lon: west, lat: north } = unprojectFromWorld({ x: x / 2 ** z, y: y / 2 ** z });
  const { lon: east, lat: south } = unprojectFromWorld({
    x: (x + 1) / 2 ** z,
    y: (y + 1) / 2 ** z,
  });
  return { west, south, east, north };
}
