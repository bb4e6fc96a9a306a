import { z } from 'zod';

/** The response of `GET /map-config`. */
export const mapConfigSchema = z.object({
  /** A TileJSON document that describes vector tiles in the OpenMapTiles schema. */
  tileJsonUrl: z.url(),
});
