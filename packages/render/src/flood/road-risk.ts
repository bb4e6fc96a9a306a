// Cuts a tile's roads into stretches by the flood risk areas that they run through.
import type { LatLon } from '@tornado/model/geo';
import { CELLS_PER_DEGREE, type FloodArea, type FloodLevel } from '@tornado/model/road-flood';
import type { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { getCell } from '@tornado/science/flood/cells';

import {
  EARTH_RADIUS_M,
  isPointInBox,
  projectToWorld,
  unprojectFromWorld,
  type Box,
  type Point,
} from '../camera.ts';
import {
  getDistanceToSegment,
  getPointAt,
  getSegmentBox,
  getSegmentLength,
  listSegments,
  splitSegment,
  type Segment,
} from '../segments.ts';
import { TileRoads, type LowSpot, type TileLine } from './tile-roads.ts';

/** In world units: a crossing raises about 60 m of road on each side, at US latitudes. */
const CROSSING_RADIUS = 75 / (2 * Math.PI * EARTH_RADIUS_M);

const RAISED_LEVELS = { elevated: 'high', high: 'veryHigh', veryHigh: 'veryHigh' } as const;
const LOW_SPOTS_BY_BRUNNEL = new Map<unknown, LowSpot>([
  ['ford', { kind: 'ford' }],
  ['tunnel', { kind: 'underpass' }],
]);

/** A length of one road inside one risk area. */
export interface RoadStretch {
  /** In world units. */
  points: Point[];
  /** The crossing, or else a point near the middle. */
  center: Point;
  /** The area's level, one higher at a low spot. */
  level: FloodLevel;
  area: FloodArea;
  lowSpot: LowSpot | undefined;
  name: string | undefined;
  /** The OpenMapTiles class, such as `motorway`. */
  roadClass: string;
}

function getCorners({ minX, minY, maxX, maxY }: Box): [southWest: LatLon, northEast: LatLon] {
  return [unprojectFromWorld({ x: minX, y: maxY }), unprojectFromWorld({ x: maxX, y: minY })];
}

export function hasAreaInBox(index: FloodAreaIndex, box: Box): boolean {
  return index.hasAreaWithin(...getCorners(box));
}

/** The parts of `segment` that are inside both `clipBox` and a risk area, one for each cell. */
function findRiskParts(segment: Segment, clipBox: Box, index: FloodAreaIndex) {
  const [southWest, northEast] = getCorners(getSegmentBox(segment));
  if (!index.hasAreaWithin(southWest, northEast)) return [];

  const first = getCell(southWest);
  const last = getCell(northEast);
  const xs = [clipBox.minX, clipBox.maxX];
  const ys = [clipBox.minY, clipBox.maxY];
  for (let column = first.column + 1; column <= last.column; column++) {
    xs.push(projectToWorld({ lat: 0, lon: column / CELLS_PER_DEGREE }).x);
  }
  for (let row = first.row + 1; row <= last.row; row++) {
    ys.push(projectToWorld({ lat: row / CELLS_PER_DEGREE, lon: 0 }).y);
  }
  return splitSegment(segment, xs, ys).flatMap((part) => {
    const middle = getPointAt(part, 0.5);
    const area = isPointInBox(middle, clipBox) && index.findArea(unprojectFromWorld(middle));
    return area ? [{ part, area }] : [];
  });
}

type StretchPlan = Pick<RoadStretch, 'points' | 'area' | 'lowSpot'> & { center?: Point };

function planStretches(tile: TileRoads, road: TileLine, clipBox: Box, index: FloodAreaIndex) {
  const { brunnel } = road.properties;
  const runs: StretchPlan[] = [];
  const crossings: Required<StretchPlan>[] = [];

  for (const segment of listSegments(road.points)) {
    const riskParts = findRiskParts(segment, clipBox, index);
    for (const { part, area } of riskParts) {
      const run = runs.at(-1);
      if (run?.area === area && run.points.at(-1) === part.start) run.points.push(part.end);
      else
        runs.push({
          points: [part.start, part.end],
          area,
          lowSpot: LOW_SPOTS_BY_BRUNNEL.get(brunnel),
        });
    }
    if (riskParts.length === 0 || brunnel) continue;

    for (const { fraction, lowSpot } of tile.findCrossings(segment)) {
      const center = getPointAt(segment, fraction);
      const area = isPointInBox(center, clipBox) && index.findArea(unprojectFromWorld(center));
      // A divided highway has two bridges, and a crossing at a vertex is found twice.
      const isRepeated = crossings.some(
        (other) =>
          other.lowSpot?.kind === lowSpot.kind &&
          getSegmentLength({ start: other.center, end: center }) < CROSSING_RADIUS,
      );
      if (!area || isRepeated) continue;
      const margin = CROSSING_RADIUS / getSegmentLength(segment);
      const fractions = [Math.max(0, fraction - margin), Math.min(1, fraction + margin)];
      crossings.push({
        points: fractions.map((end) => getPointAt(segment, end)),
        center,
        area,
        lowSpot,
      });
    }
  }
  return [...runs, ...crossings];
}

/**
 * Returns the stretches inside `clipBox` of the tile that spans `box`. A crossing is a short
 * stretch that overlaps its road's. A bridge takes its area's level, and is never raised.
 */
export function findRoadStretches(
  bytes: Uint8Array,
  { box, clipBox }: { box: Box; clipBox: Box },
  index: FloodAreaIndex,
): RoadStretch[] {
  if (!hasAreaInBox(index, clipBox)) return [];
  const tile = new TileRoads(bytes, box);
  return tile.roads.flatMap((road) =>
    planStretches(tile, road, clipBox, index).map(({ points, center, area, lowSpot }) => {
      const middleIndex = Math.floor(points.length / 2);
      const middleSegment = { start: points[middleIndex - 1]!, end: points[middleIndex]! };
      return {
        points,
        center: center ?? getPointAt(middleSegment, 0.5),
        level: lowSpot ? RAISED_LEVELS[area.level] : area.level,
        area,
        lowSpot,
        name: tile.findName(road, middleSegment),
        roadClass: String(road.properties.class),
      };
    }),
  );
}

/** The nearest stretch within `tolerance` of `point`. A low spot wins over the road that it is on. */
export function findNearestStretch(
  stretches: readonly RoadStretch[],
  point: Point,
  tolerance: number,
): RoadStretch | undefined {
  let nearest: { stretch: RoadStretch; rank: number } | undefined;
  for (const stretch of stretches) {
    for (const segment of listSegments(stretch.points)) {
      const distance = getDistanceToSegment(point, segment);
      const rank = stretch.lowSpot ? distance - tolerance / 2 : distance;
      if (distance <= tolerance && (!nearest || rank < nearest.rank)) nearest = { stretch, rank };
    }
  }
  return nearest?.stretch;
}

export function isStretchInBox({ points, center }: RoadStretch, box: Box): boolean {
  if (isPointInBox(center, box)) return true;
  return listSegments(points)
    .flatMap((segment) => splitSegment(segment, [box.minX, box.maxX], [box.minY, box.maxY]))
    .some((part) => isPointInBox(getPointAt(part, 0.5), box));
}
