// The Iowa Environmental Mesonet's archive of warning polygons: sbw.geojson and sbw_by_line.geojson.
import { METERS_PER_INCH, MPS_PER_MPH } from '@tornado/model/units';
import type { Warning } from '@tornado/model/warning';
import { z } from 'zod';

import {
  parseFeatures,
  polygonGeometrySchema,
  timeMsSchema,
  type ParsedFeatures,
} from '../feature-collection.ts';
import { findWarningEvent, formatWarningId } from './vtec.ts';
import { getWarningLevel } from './warning-level.ts';

const envelopeSchema = z.object({
  properties: z.object({ phenomena: z.string(), significance: z.string() }),
});

// The `max_*` fields are left out: they cover the whole warning, so they would reveal the future.
const polygonSchema = z.object({
  geometry: polygonGeometrySchema,
  properties: z.object({
    status: z.string().nullish(),
    wfo: z.string(),
    eventid: z.number(),
    product_id: z.string().nullish(),
    issue: timeMsSchema,
    expire: timeMsSchema,
    polygon_begin: timeMsSchema,
    polygon_end: timeMsSchema,
    is_emergency: z.boolean().nullish(),
    is_pds: z.boolean().nullish(),
    tornadotag: z.string().nullish(),
    damagetag: z.string().nullish(),
    floodtag_damage: z.string().nullish(),
    hailtag: z.number().nullish(),
    windtag: z.number().nullish(),
  }),
});

/** Returns one version per polygon. Its `textIds` are IEM product ids. */
export function parseIemWarnings(json: unknown): ParsedFeatures<Warning> {
  return parseFeatures(json, (feature) => {
    const { phenomena: phenomenon, significance } = envelopeSchema.parse(feature).properties;
    const event = findWarningEvent({ phenomenon, significance });
    if (!event) return null;
    const { geometry, properties } = polygonSchema.parse(feature);
    if (properties.status === 'CAN') return null;

    const { wfo: office, eventid: eventNumber, hailtag, windtag } = properties;
    return {
      id: formatWarningId({ office, phenomenon, significance, eventNumber }, properties.issue),
      event,
      level: getWarningLevel(event, {
        damageThreat: getDamageThreat(properties),
        tornadoDetection: properties.tornadotag,
      }),
      isPds: properties.is_pds ?? null,
      startTimeMs: properties.polygon_begin,
      endTimeMs: properties.polygon_end,
      issueTimeMs: properties.issue,
      expiryTimeMs: properties.expire,
      polygons: geometry,
      areaName: '',
      issuerName: `NWS ${office}`,
      hailDiameterM: hailtag ? hailtag * METERS_PER_INCH : null,
      windGustMps: windtag ? windtag * MPS_PER_MPH : null,
      textIds: properties.product_id ? [properties.product_id] : [],
    };
  });
}

/** Warnings from before the damage tags have only the flags that IEM derives from their text. */
function getDamageThreat(properties: z.infer<typeof polygonSchema>['properties']) {
  if (properties.is_emergency) return 'CATASTROPHIC';
  const tag = properties.damagetag ?? properties.floodtag_damage;
  return tag ?? (properties.is_pds ? 'CONSIDERABLE' : null);
}
