// The Iowa Environmental Mesonet's local storm reports, /geojson/lsr.geojson.
import { latLonSchema } from '@tornado/model/geo';
import type { FloodReport } from '@tornado/model/road-flood';
import type { StormReport } from '@tornado/model/storm-report';
import { METERS_PER_INCH, MPS_PER_KNOT, MPS_PER_MPH } from '@tornado/model/units';
import { z } from 'zod';

import { parseFeatures, timeMsSchema, type ParsedFeatures } from '../feature-collection.ts';

type LocalReport = StormReport | FloodReport;

/** G is a thunderstorm gust, D thunderstorm wind damage, F a flash flood and E any other flood. */
const TYPES_BY_CODE = new Map<string, LocalReport['type']>([
  ['T', 'tornado'],
  ['H', 'hail'],
  ['G', 'wind'],
  ['D', 'wind'],
  ['F', 'flood'],
  ['E', 'flood'],
]);
const UNIT_SIZES = new Map([
  ['inch', METERS_PER_INCH],
  ['mph', MPS_PER_MPH],
  ['kts', MPS_PER_KNOT],
]);
const IS_MEASURED_BY_QUALIFIER = new Map([
  ['M', true],
  ['E', false],
]);
const OFFSET_LOCATION_PATTERN = /^(\d+) ([NSEW]{1,3}) (.+)$/;

const envelopeSchema = z.object({ properties: z.object({ type: z.string().nullable() }) });
const optionalTextSchema = z.string().trim().catch('');
const reportSchema = z.object({
  properties: latLonSchema.extend({
    valid: timeMsSchema,
    magf: z.number().positive().nullable().catch(null),
    unit: optionalTextSchema,
    qualifier: optionalTextSchema,
    city: optionalTextSchema,
    county: optionalTextSchema,
    state: optionalTextSchema,
    source: optionalTextSchema,
    remark: optionalTextSchema,
  }),
});

/** Returns the tornado, hail and wind reports, newest first. A repeated report is listed once. */
export function parseIemReports(json: unknown): ParsedFeatures<StormReport> {
  const { items, problems } = parseIemReportsWithFloods(json);
  return { items: items.filter((report) => report.type !== 'flood'), problems };
}

export function parseIemReportsWithFloods(json: unknown): ParsedFeatures<LocalReport> {
  const { items, problems } = parseFeatures(json, parseReport);
  const uniqueReports = [...new Map(items.map((report) => [report.id, report])).values()];
  return {
    items: uniqueReports.sort(
      (first, second) => second.timeMs - first.timeMs || first.id.localeCompare(second.id),
    ),
    problems,
  };
}

function parseReport(feature: unknown): LocalReport | null {
  const typeCode = envelopeSchema.parse(feature).properties.type ?? '';
  const type = TYPES_BY_CODE.get(typeCode);
  if (!type) return null;

  const { lat, lon, valid, magf, unit, qualifier, city, county, state, source, remark } =
    reportSchema.parse(feature).properties;
  const unitSize = UNIT_SIZES.get(unit.toLowerCase());
  return {
    // The feature's own id is only its row number.
    id: [typeCode, valid, lat, lon].join('_'),
    type,
    lat,
    lon,
    timeMs: valid,
    magnitude: magf && unitSize ? magf * unitSize : null,
    isMeasured: IS_MEASURED_BY_QUALIFIER.get(qualifier.toUpperCase()) ?? null,
    locationName: formatLocationName(city),
    areaName: [convertToTitleCase(county), state].filter(Boolean).join(', '),
    sourceName: source.includes(' ') ? convertToTitleCase(source) : source,
    remark,
  };
}

/** "3 NNW MOORE" becomes "3 mi NNW of Moore". */
function formatLocationName(city: string): string {
  const [, miles, direction, town] = OFFSET_LOCATION_PATTERN.exec(city) ?? [];
  return town
    ? `${miles} mi ${direction} of ${convertToTitleCase(town)}`
    : convertToTitleCase(city);
}

/** Older reports are all upper case. Mixed-case text is left as it is. */
function convertToTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text
    .replace(/\B[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/(?<=\bMc)[a-z]/g, (letter) => letter.toUpperCase());
}
