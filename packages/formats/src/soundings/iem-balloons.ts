// The Iowa Environmental Mesonet's /json/raob.py and /geojson/network.py?network=RAOB.
import { latLonSchema, type LatLon } from '@tornado/model/geo';
import type { LevelField, ReportedLevel } from '@tornado/model/sounding';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { z } from 'zod';

import { parseFeatures, type ParsedFeatures } from '../feature-collection.ts';
import { isInRange, MAX_LEVEL_COUNT } from './level-ranges.ts';
import { parseJson } from './parse-json.ts';

export interface BalloonStation extends LatLon {
  id: string;
  name: string;
}

export interface BalloonProfile {
  stationId: string;
  levels: ReportedLevel[];
}

const valueSchema = z.number().nullable();
const rowSchema = z.object({
  pres: valueSchema,
  hght: valueSchema,
  tmpc: valueSchema,
  dwpc: valueSchema,
  drct: valueSchema,
  sknt: valueSchema,
});
const responseSchema = z.object({
  profiles: z.array(
    z.object({ station: z.string(), profile: z.array(rowSchema).max(MAX_LEVEL_COUNT) }),
  ),
});

const stationSchema = z.object({
  id: z.string(),
  properties: z.object({ sname: z.string(), state: z.string().nullish() }),
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
});

/** An impossible value reads as missing. Throws FormatError. */
export function parseBalloonProfiles(text: string): BalloonProfile[] {
  return parseJson(text, responseSchema, 'balloon response').profiles.map(
    ({ station, profile }) => ({ stationId: station, levels: profile.map(convertRow) }),
  );
}

function convertRow(row: z.infer<typeof rowSchema>): ReportedLevel {
  const filterValue = (field: LevelField, value: number | null) =>
    value !== null && isInRange(field, value) ? value : null;
  const fromRad = (row.drct ?? NaN) * RADIANS_PER_DEGREE;
  const speedKt = filterValue('uKt', row.sknt) ?? NaN;
  return {
    pHpa: filterValue('pHpa', row.pres),
    hM: filterValue('hM', row.hght),
    tC: filterValue('tC', row.tmpc),
    tdC: filterValue('tdC', row.dwpc),
    uKt: filterValue('uKt', -speedKt * Math.sin(fromRad)),
    vKt: filterValue('vKt', -speedKt * Math.cos(fromRad)),
  };
}

export function parseBalloonStations(json: unknown): ParsedFeatures<BalloonStation> {
  return parseFeatures(json, (feature) => {
    const { id, properties, geometry } = stationSchema.parse(feature);
    const [lon, lat] = geometry.coordinates;
    const name = properties.state ? `${properties.sname}, ${properties.state}` : properties.sname;
    return { id, name, ...latLonSchema.parse({ lat, lon }) };
  });
}
