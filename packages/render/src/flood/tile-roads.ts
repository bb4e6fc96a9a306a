// Reads one OpenMapTiles tile's roads, with their names and what crosses them, in world units.
import type { VectorTileFeature } from '@mapbox/vector-tile';
import RBush from 'rbush';

import type { Box, Point } from '../camera.ts';
import { ROAD_CLASSES } from '../road-classes.ts';
import { TILE_EXTENT } from '../tile-address.ts';
import { TileReader } from '../tile-reader.ts';
import {
  findIntersection,
  getAngleSine,
  getDistanceToSegment,
  getPointAt,
  getSegmentBox,
  listSegments,
  type Segment,
} from '../segments.ts';

/** Smaller scales lack streams and short bridges, so a bridged crossing would look unbridged. */
export const MIN_CROSSING_ZOOM = 13;

const LINE_FEATURE_TYPE = 2;
/** In tile units. The name layer repeats each road's line, simplified differently. */
const NAME_TOLERANCE = 10;
/** 45°: a line at a larger angle belongs to a cross street. */
const MAX_NAME_ANGLE_SINE = Math.SQRT1_2;
/** In tile units. A road that meets a bridge this near its end joins it, and does not pass under. */
const BRIDGE_END_TOLERANCE = 2;

const ROUTE_PREFIXES = new Map<unknown, string>([
  ['us-interstate', 'I-'],
  ['us-highway', 'US '],
  ['us-state', 'State Highway '],
]);

export interface TileLine {
  points: Point[];
  properties: VectorTileFeature['properties'];
}

/** A place where water collects on a road, or flows across it. */
export interface LowSpot {
  kind: 'ford' | 'underpass' | 'streamCrossing';
  streamName?: string;
}

type IndexedSegment = Segment & Box & { line: TileLine };

function indexSegments(lines: Iterable<TileLine>): RBush<IndexedSegment> {
  return new RBush<IndexedSegment>().load(
    [...lines].flatMap((line) =>
      listSegments(line.points).map((segment) =>
        Object.assign(getSegmentBox(segment), segment, { line }),
      ),
    ),
  );
}

/** "Main Street", "I-35" or "Main Street (US 77)". */
function formatName({ name, ref, network }: TileLine['properties']): string | undefined {
  const prefix = /^\d/.test(String(ref)) ? (ROUTE_PREFIXES.get(network) ?? 'Route ') : '';
  const route = ref ? `${prefix}${ref}` : undefined;
  if (!name) return route;
  return route ? `${name} (${route})` : String(name);
}

export class TileRoads {
  private readonly tile: TileReader;
  private readonly box: Box;
  /** World units per tile unit. */
  private readonly unitSize: number;
  private readonly streams: RBush<IndexedSegment> | undefined;
  private readonly bridges: RBush<IndexedSegment> | undefined;
  private names: RBush<IndexedSegment> | undefined;

  /** `box` is the tile's extent in world units. */
  constructor(bytes: Uint8Array, box: Box) {
    const size = box.maxX - box.minX;
    this.tile = new TileReader(bytes);
    this.box = box;
    this.unitSize = size / TILE_EXTENT;

    if (size > 2 ** -MIN_CROSSING_ZOOM) return;
    this.bridges = indexSegments(
      // A road does not dip to pass under a footbridge.
      this.readLines('transportation', (way) => way.brunnel === 'bridge' && !isFootpath(way)),
    );
    this.streams = indexSegments(this.readLines('waterway', ({ brunnel }) => brunnel !== 'bridge'));
  }

  /** The roads that the base map draws. Each feature is decoded when the iteration reaches it. */
  readRoads(): Iterable<TileLine> {
    return this.readLines('transportation', (way) => ROAD_CLASSES.has(way.class));
  }

  /** Undefined when the tile does not name `road` along `segment`. */
  findName(road: TileLine, segment: Segment): string | undefined {
    this.names ??= indexSegments(
      this.readLines('transportation_name', ({ name, ref }) => Boolean(name) || Boolean(ref)),
    );
    const middle = getPointAt(segment, 0.5);
    let nearestLine: TileLine | undefined;
    let nearestDistance = NAME_TOLERANCE * this.unitSize;
    const searchBox = getSegmentBox({ start: middle, end: middle }, nearestDistance);
    for (const candidate of this.names.search(searchBox)) {
      if (candidate.line.properties.class !== road.properties.class) continue;
      const distance = getDistanceToSegment(middle, candidate);
      if (distance > nearestDistance || getAngleSine(segment, candidate) > MAX_NAME_ANGLE_SINE)
        continue;
      nearestLine = candidate.line;
      nearestDistance = distance;
    }
    return nearestLine && formatName(nearestLine.properties);
  }

  /** Where a segment at ground level meets a stream or culvert, or passes under a bridge. */
  findCrossings(segment: Segment): { fraction: number; lowSpot: LowSpot }[] {
    const crossings: { fraction: number; lowSpot: LowSpot }[] = [];
    if (!this.streams || !this.bridges) return crossings;

    const box = getSegmentBox(segment);
    for (const stream of this.streams.search(box)) {
      const fraction = findIntersection(segment, stream);
      if (fraction === undefined) continue;
      const streamName = formatName(stream.line.properties);
      crossings.push({ fraction, lowSpot: { kind: 'streamCrossing', streamName } });
    }
    for (const bridge of this.bridges.search(box)) {
      const fraction = findIntersection(segment, bridge);
      if (fraction === undefined || this.isNearEnd(getPointAt(segment, fraction), bridge.line))
        continue;
      crossings.push({ fraction, lowSpot: { kind: 'underpass' } });
    }
    return crossings;
  }

  private isNearEnd({ x, y }: Point, { points }: TileLine): boolean {
    return [points[0]!, points.at(-1)!].some(
      (end) => Math.hypot(x - end.x, y - end.y) <= BRIDGE_END_TOLERANCE * this.unitSize,
    );
  }

  private *readLines(
    layerName: string,
    isIncluded: (properties: TileLine['properties']) => boolean,
  ): Generator<TileLine> {
    const { minX, minY } = this.box;
    const convertToWorld = ({ x, y }: Point) => ({
      x: minX + x * this.unitSize,
      y: minY + y * this.unitSize,
    });
    const features = this.tile.iterateFeatures(
      layerName,
      ({ type, properties }) => type === LINE_FEATURE_TYPE && isIncluded(properties),
    );
    for (const { lines, properties } of features) {
      for (const line of lines) yield { points: line.map(convertToWorld), properties };
    }
  }
}

function isFootpath(properties: TileLine['properties']): boolean {
  return properties.class === 'path' || properties.class === 'footway';
}
