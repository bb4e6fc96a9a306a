// Reads roads and water from Mapbox Vector Tiles in the OpenMapTiles schema.
import type { VectorTileFeature } from '@mapbox/vector-tile';

import type { Point } from './camera.ts';
import { ROAD_CLASSES, type RoadClass } from './road-classes.ts';
import type { SkiaApi, SkPath } from './skia.ts';
import { TileReader } from './tile-reader.ts';
import { createPath, PATH_BYTES_PER_POINT } from './world-path.ts';

export type FeatureClass = 'ocean' | 'lake' | 'river' | RoadClass;

type Classifier = (properties: VectorTileFeature['properties']) => FeatureClass | undefined;

const CLASSIFIERS_BY_LAYER: Record<string, Classifier> = {
  water: (properties) => (properties.class === 'ocean' ? 'ocean' : 'lake'),
  waterway: (properties) => (properties.brunnel === 'tunnel' ? undefined : 'river'),
  transportation: (properties) => {
    const roadClass = ROAD_CLASSES.get(properties.class);
    return roadClass && properties.ramp === 1 ? 'minorRoad' : roadClass;
  },
};

export interface DecodedTile {
  paths: Map<FeatureClass, SkPath>;
  /** The encoded tile, for layers that need more than its paths. */
  bytes: Uint8Array;
  byteCount: number;
}

export function readTileLines(bytes: Uint8Array): Map<FeatureClass, Point[][]> {
  const tile = new TileReader(bytes);
  const linesByClass = new Map<FeatureClass, Point[][]>();
  for (const [layerName, classify] of Object.entries(CLASSIFIERS_BY_LAYER)) {
    const features = tile.readFeatures(layerName, ({ properties }) =>
      Boolean(classify(properties)),
    );
    for (const feature of features) {
      const featureClass = classify(feature.properties)!;
      const lines = linesByClass.get(featureClass) ?? [];
      linesByClass.set(featureClass, lines);
      for (const line of feature.lines) lines.push(line);
    }
  }
  return linesByClass;
}

/** Empty `bytes` are an empty tile. Throws FormatError. Release with disposeTile. */
export function decodeTile(skia: SkiaApi, bytes: Uint8Array): DecodedTile {
  const tile: DecodedTile = { paths: new Map(), bytes, byteCount: bytes.length };
  for (const [featureClass, lines] of readTileLines(bytes)) {
    const path = createPath(skia, lines);
    tile.paths.set(featureClass, path);
    tile.byteCount += path.countPoints() * PATH_BYTES_PER_POINT;
  }
  return tile;
}

export function disposeTile(tile: DecodedTile): void {
  tile.paths.forEach((path) => path.dispose());
}
