// Vector tiles in the OpenMapTiles schema, served as OpenFreeMap serves them.
import { existsSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import cors from '@fastify/cors';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { FastifyInstance } from 'fastify';
import type { Feature } from 'geojson';
import GeoJsonTileIndex, { type TileCoord } from 'geojson-vt';

import { getRecordingPath, hasRecordings } from '../recordings.ts';
import { readRecordedHighways } from './recorded-highways.ts';
import { createGridRoads, createGridStreams } from './road-grid.ts';

export const TILE_JSON_PATH = '/tiles/planet';
/** The version segment keeps a client from mixing cached tiles of the two kinds. */
const TILE_SET_PATH = `${TILE_JSON_PATH}/${hasRecordings ? 'recorded' : 'grid'}`;
const MAX_ZOOM = 14;

const tileParamsSchema = {
  type: 'object',
  properties: {
    z: { type: 'integer', minimum: 0, maximum: MAX_ZOOM },
    x: { type: 'integer', minimum: 0 },
    y: { type: 'integer', minimum: 0 },
  },
};

/** A Fastify plugin. Unlike the other stand-ins, it is called by the app and so needs CORS. */
export async function registerTiles(app: FastifyInstance): Promise<void> {
  await app.register(cors);

  app.get(TILE_JSON_PATH, (request) => ({
    tilejson: '3.0.0',
    tiles: [`${request.protocol}://${request.host}${TILE_SET_PATH}/{z}/{x}/{y}.pbf`],
    minzoom: 0,
    maxzoom: MAX_ZOOM,
    attribution: hasRecordings
      ? '© OpenMapTiles © OpenStreetMap, Natural Earth'
      : 'Synthetic roads',
    vector_layers: ['transportation', 'transportation_name', 'waterway'].map((id) => ({
      id,
      fields: {},
    })),
  }));

  app.get<{ Params: TileCoord }>(
    `${TILE_SET_PATH}/:z/:x/:y.pbf`,
    { schema: { params: tileParamsSchema } },
    (request, reply) => {
      const tileBytes = getTileBytes(request.params);
      reply.type('application/vnd.mapbox-vector-tile');
      if (!tileBytes) return reply.send(Buffer.alloc(0));
      return reply.header('content-encoding', 'gzip').send(gzipSync(tileBytes));
    },
  );
}

let highwayIndex: GeoJsonTileIndex | undefined;

/** Returns null for a tile with nothing in it. */
function getTileBytes(tile: TileCoord): Uint8Array | null {
  if (!hasRecordings) return createGridTile(tile);

  const recordedPath = getRecordingPath(`feeds/basemap/tiles/${tile.z}/${tile.x}/${tile.y}.pbf`);
  if (existsSync(recordedPath)) return readFileSync(recordedPath);
  highwayIndex ??= indexLines(readRecordedHighways());
  return encodeTile(tile, highwayIndex);
}

/** Returns null for a tile with nothing in it. */
export function createGridTile(tile: TileCoord): Uint8Array | null {
  return encodeTile(tile, indexLines(createGridRoads(tile)), indexLines(createGridStreams(tile)));
}

function indexLines(features: Feature[]): GeoJsonTileIndex {
  return new GeoJsonTileIndex({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM });
}

function encodeTile(
  { z, x, y }: TileCoord,
  roadIndex: GeoJsonTileIndex,
  streamIndex?: GeoJsonTileIndex,
): Uint8Array | null {
  const roads = roadIndex.getTile(z, x, y);
  if (!roads?.features.length) return null;
  const waterway = streamIndex?.getTile(z, x, y);
  const layers = {
    transportation: roads,
    transportation_name: roads,
    ...(waterway && { waterway }),
  };
  return fromGeojsonVt(layers, { version: 2, extent: roadIndex.options.extent });
}
