import { z } from 'zod';

export const mapSettings = {
  /** Phones fetch this document and its tiles themselves; the server never does. */
  MAP_TILEJSON_URL: z.url({ protocol: /^https?$/ }).default('https://tiles.openfreemap.org/planet'),
  /** Comma-separated origins of the tiles, where they differ from that of MAP_TILEJSON_URL. */
  MAP_TILE_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.url({ protocol: /^https?$/ })))
    .default([]),
};

/** The origins from which the web build may fetch the map. */
export function listTileOrigins(settings: z.infer<z.ZodObject<typeof mapSettings>>): string[] {
  return [settings.MAP_TILEJSON_URL, ...settings.MAP_TILE_ORIGINS].map(
    (url) => new URL(url).origin,
  );
}
