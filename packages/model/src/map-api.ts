import { z } from 'zod';

/** The response of `GET /map-config`. */
export const mapConfigSchema = z.object({
  /** A TileJSON document that describes vector tiles in the OpenMapTiles schema. */
  tileJsonUrl: z.url(),
});

export const tileJsonSchema = z.object({
  tiles: z.tuple([z.string()], z.string()),
  maxzoom: z.int().min(0).default(14),
  attribution: z.string().default('© OpenMapTiles © OpenStreetMap'),
});
