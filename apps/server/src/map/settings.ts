import { z } from 'zod';

export const mapSettings = {
  /** Phones fetch this document and its tiles themselves; the server never does. */
  MAP_TILEJSON_URL: z.url({ protocol: /^https?$/ }).default('https://tiles.openfreemap.org/planet'),
};
