import { z } from 'zod';

/** The coordinates of a GeoJSON MultiPolygon: polygons of closed rings of `[lon, lat]`. */
export const polygonsSchema = z.array(z.array(z.array(z.array(z.number()))));
export type Polygons = z.infer<typeof polygonsSchema>;
