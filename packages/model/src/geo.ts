import { z } from 'zod';

/** The mean radius of the sphere that the map and the beam geometry assume. */
export const EARTH_RADIUS_M = 6_371_000;

/** A position in degrees, north and east positive. */
export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;
