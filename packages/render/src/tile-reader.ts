// Mapbox Vector Tile 2.1. @mapbox/vector-tile trusts every length and count, so that five corrupt
// bytes can make it allocate gigabytes. Each layer is therefore validated before it is decoded.
import { VectorTileLayer, type VectorTileFeature } from '@mapbox/vector-tile';
import { FormatError } from '@tornado/model/problem';
import { PbfReader } from 'pbf';

import type { Point } from './camera.ts';
import { TILE_EXTENT } from './tile-address.ts';

/** The Protocol Buffers tags of length-delimited fields. */
const TAGS = { layer: 26, layerName: 10, feature: 18, geometry: 34 };
const CLOSE_PATH_COMMAND = 7;
/** In tile widths from the tile's corner. Real geometry is clipped just outside the tile. */
const MAX_POINT_OFFSET = 16;

type FeatureHeader = Pick<VectorTileFeature, 'properties' | 'type'>;

interface TileFeature extends FeatureHeader {
  /** In units of TILE_EXTENT. */
  lines: Point[][];
}

/** Decodes only the layers that are read. Throws FormatError on malformed input. */
export class TileReader {
  private readonly layersByName = new Map<string, Uint8Array>();

  constructor(bytes: Uint8Array) {
    const reader = new PbfReader(bytes);
    try {
      visitFields(reader, bytes.length, TAGS.layer, (layerEnd) => {
        const layerBytes = bytes.subarray(reader.pos, layerEnd);
        visitFields(reader, layerEnd, TAGS.layerName, (nameEnd) => {
          const name = new TextDecoder().decode(bytes.subarray(reader.pos, nameEnd));
          this.layersByName.set(name, layerBytes);
        });
      });
    } catch (cause) {
      throw new FormatError(`Invalid vector tile of ${bytes.length} bytes`, { cause });
    }
  }

  /** Empty if the tile has no such layer. */
  readFeatures(layerName: string, isIncluded: (feature: FeatureHeader) => boolean): TileFeature[] {
    return [...this.iterateFeatures(layerName, isIncluded)];
  }

  /** Like `readFeatures`, but decodes each feature when the iteration reaches it. */
  *iterateFeatures(layerName: string, isIncluded: (feature: FeatureHeader) => boolean) {
    const layerBytes = this.layersByName.get(layerName);
    try {
      if (layerBytes) yield* decodeLayer(layerBytes, isIncluded);
    } catch (cause) {
      throw new FormatError(`Invalid vector tile layer ${layerName}`, { cause });
    }
  }
}

function* decodeLayer(bytes: Uint8Array, isIncluded: (feature: FeatureHeader) => boolean) {
  const layer = new VectorTileLayer(new PbfReader(bytes));
  if (layer.extent === 0) throw new Error('The extent is 0');
  const reader = new PbfReader(bytes);
  visitFields(reader, bytes.length, TAGS.feature, (featureEnd) =>
    visitFields(reader, featureEnd, TAGS.geometry, (geometryEnd) =>
      validateGeometry(reader, geometryEnd, MAX_POINT_OFFSET * layer.extent),
    ),
  );

  const scale = TILE_EXTENT / layer.extent;
  for (let index = 0; index < layer.length; index++) {
    const feature = layer.feature(index);
    if (!isIncluded(feature)) continue;
    const lines = feature
      .loadGeometry()
      .map((line) => (scale === 1 ? line : line.map((point) => point.mult(scale))));
    yield { type: feature.type, properties: feature.properties, lines };
  }
}

/** Calls `visit` with `reader` at the content of each field with `expectedTag`, up to `end`. */
function visitFields(
  reader: PbfReader,
  end: number,
  expectedTag: number,
  visit: (fieldEnd: number) => void,
): void {
  while (reader.pos < end) {
    const tag = reader.readVarint();
    if (tag === expectedTag) {
      const fieldEnd = reader.readVarint() + reader.pos;
      if (fieldEnd <= end) visit(fieldEnd);
      reader.pos = fieldEnd;
    } else {
      reader.skip(tag);
    }
  }
  if (reader.pos > end) throw new Error(`A field runs past the end of its message at ${end}`);
}

function validateGeometry(reader: PbfReader, end: number, maxCoordinate: number): void {
  let x = 0;
  let y = 0;
  while (reader.pos < end) {
    const command = reader.readVarint();
    const count = command >> 3;
    const isClosePath = (command & 7) === CLOSE_PATH_COMMAND;
    if (count < 0 || (isClosePath && count > 1)) throw new Error(`Invalid command count ${count}`);
    if (isClosePath) continue;
    for (let index = 0; index < count; index++) {
      x += reader.readSVarint();
      y += reader.readSVarint();
      if (reader.pos > end || Math.abs(x) > maxCoordinate || Math.abs(y) > maxCoordinate) {
        throw new Error(`Invalid point ${x}, ${y} at offset ${reader.pos}`);
      }
    }
  }
}
