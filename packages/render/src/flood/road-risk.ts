// Cuts a tile's roads into stretches by the flood risk areas that they run through.
import { EARTH_RADIUS_M, type LatLon } from '@tornado/model/geo';
import { CELLS_PER_DEGREE, type FloodArea, type FloodLevel } from '@tornado/model/road-flood';
import type { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { getCell } from '@tornado/science/flood/cells';

import {
  isPointInBox,
  projectToWorld,
  unprojectFromWorld,
  type Box,
  type Point,
} from '../camera.ts';
import {
  getNearestPoint,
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

/** A length of road with one name, inside one risk area. */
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
  const first = getCell(southWest);
  const last = getCell(northEast);
  const isInOneCell = first.row === last.row && first.column === last.column;
  if (isInOneCell && isPointInBox(segment.start, clipBox) && isPointInBox(segment.end, clipBox)) {
    const area = index.findArea(southWest);
    return area ? [{ part: segment, area }] : [];
  }
  if (!index.hasAreaWithin(southWest, northEast)) return [];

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

type Run = Pick<RoadStretch, 'points' | 'area' | 'name'>;
type StretchPlan = Omit<RoadStretch, 'level' | 'roadClass'>;

/**
 * Extends the last of `runs`, or starts another. Tiles merge consecutive streets into one line,
 * so a new name starts a run. A gap in the name layer does not.
 */
function appendPart(runs: Run[], part: Segment, area: FloodArea, name: string | undefined): void {
  const run = runs.at(-1);
  const isRenamed = name !== undefined && run?.name !== undefined && name !== run.name;
  if (run?.area === area && run.points.at(-1) === part.start && !isRenamed) {
    run.points.push(part.end);
    run.name ??= name;
  } else {
    runs.push({ points: [part.start, part.end], area, name });
  }
}

function getMiddlePoint(points: Point[]): Point {
  const index = Math.floor(points.length / 2);
  return getPointAt({ start: points[index - 1]!, end: points[index]! }, 0.5);
}

function assessRoad(
  tile: TileRoads,
  road: TileLine,
  clipBox: Box,
  index: FloodAreaIndex,
): RoadStretch[] {
  const { brunnel } = road.properties;
  const runs: Run[] = [];
  const crossings: StretchPlan[] = [];

  for (const segment of listSegments(road.points)) {
    const riskParts = findRiskParts(segment, clipBox, index);
    if (riskParts.length === 0) continue;
    const name = tile.findName(road, segment);
    for (const { part, area } of riskParts) appendPart(runs, part, area, name);
    if (brunnel) continue;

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
      const points = fractions.map((end) => getPointAt(segment, end));
      crossings.push({ points, center, area, lowSpot, name: runs.at(-1)!.name });
    }
  }

  const lowSpot = LOW_SPOTS_BY_BRUNNEL.get(brunnel);
  const plans: StretchPlan[] = runs.map(({ points, area, name }) => ({
    points,
    area,
    name,
    lowSpot,
    center: getMiddlePoint(points),
  }));
  return [...plans, ...crossings].map((plan) => ({
    ...plan,
    level: plan.lowSpot ? RAISED_LEVELS[plan.area.level] : plan.area.level,
    roadClass: String(road.properties.class),
  }));
}

/**
 * Yields each road's stretches inside `clipBox` of the tile that spans `box`, also when it has
 * none, so that the caller can pause between roads. A crossing is a short stretch that overlaps
 * its road's. A bridge takes its area's level, and is never raised.
 */
export function* assessRoads(
  bytes: Uint8Array,
  { box, clipBox }: { box: Box; clipBox: Box },
  index: FloodAreaIndex,
): Generator<RoadStretch[]> {
  if (!hasAreaInBox(index, clipBox)) return;
  const tile = new TileRoads(bytes, box);
  for (const road of tile.readRoads()) yield assessRoad(tile, road, clipBox, index);
}

/**
 * The nearest stretch within `tolerance` of `point`, with its nearest point as its `center`.
 * A low spot wins over the road that it is on.
 */
export function findNearestStretch(
  stretches: readonly RoadStretch[],
  point: Point,
  tolerance: number,
): RoadStretch | undefined {
  let nearest: { stretch: RoadStretch; center: Point; rank: number } | undefined;
  for (const stretch of stretches) {
    for (const segment of listSegments(stretch.points)) {
      const center = getNearestPoint(point, segment);
      const distance = getSegmentLength({ start: point, end: center });
      const rank = stretch.lowSpot ? distance - tolerance / 2 : distance;
      if (distance <= tolerance && (!nearest || rank < nearest.rank))
        nearest = { stretch, center, rank };
    }
  }
  return nearest && { ...nearest.stretch, center: nearest.center };
}

export function isStretchInBox({ points, center }: RoadStretch, box: Box): boolean {
  if (isPointInBox(center, box)) return true;
  return listSegments(points)
    .flatMap((segment) => splitSegment(segment, [box.minX, box.maxX], [box.minY, box.maxY]))
    .some((part) => isPointInBox(getPointAt(part, 0.5), box));
}
