// The GeoJSON of api.weather.gov/alerts and /alerts/active.
import type { Polygons } from '@tornado/model/polygons';
import { METERS_PER_INCH, MPS_PER_MPH } from '@tornado/model/units';
import { isWatch, type Warning } from '@tornado/model/warning';
import { WARNING_EVENT_NAMES } from '@tornado/model/warning-names';
import { z } from 'zod';

import {
  parseFeatures,
  polygonGeometrySchema,
  timeMsSchema,
  type ParsedFeatures,
} from '../feature-collection.ts';
import { findWarningEvent, formatWarningId, parseVtec, type Vtec } from './vtec.ts';
import { getWarningLevel } from './warning-level.ts';

/** The `event` values that are parsed. Follow-ups can carry the name of their statement. */
export const NWS_EVENT_NAMES = [
  ...Object.values(WARNING_EVENT_NAMES),
  'Severe Weather Statement',
  'Flash Flood Statement',
];

const PDS_PHRASE_PATTERN = /PARTICULARLY\s+DANGEROUS\s+SITUATION/i;

type WarningFields =
  | 'event'
  | 'level'
  | 'isPds'
  | 'issueTimeMs'
  | 'expiryTimeMs'
  | 'areaName'
  | 'issuerName'
  | 'hailDiameterM'
  | 'windGustMps';

/** One message about some or all of the zones of one warning. */
export interface AlertMessage extends Pick<Warning, WarningFields> {
  messageId: string;
  warningId: string;
  action: Vtec['action'];
  sentTimeMs: number;
  /** SAME codes. For a county, the last five digits are its FIPS code. */
  zoneCodes: string[];
  polygons: Polygons | null;
}

export interface AlertWithText extends AlertMessage {
  text: string;
}

const envelopeSchema = z.object({
  properties: z.object({ event: z.string(), status: z.string() }),
});

// Only the fields that identify and time an alert can reject it. A fault elsewhere costs that field.
const optionalTextSchema = z.string().catch('');
const parameterSchema = z
  .array(z.string())
  .catch([])
  .transform((values) => values[0]?.toUpperCase());

const alertSchema = z.object({
  geometry: polygonGeometrySchema.nullable().catch(null),
  properties: z.object({
    id: z.string(),
    sent: timeMsSchema,
    expires: timeMsSchema,
    messageType: optionalTextSchema,
    areaDesc: optionalTextSchema,
    senderName: optionalTextSchema,
    description: optionalTextSchema,
    instruction: optionalTextSchema,
    geocode: z.object({ SAME: z.array(z.string()) }).catch({ SAME: [] }),
    references: z.array(z.object({ sent: timeMsSchema })).catch([]),
    parameters: z.object({
      VTEC: z.array(z.string()),
      NWSheadline: parameterSchema,
      tornadoDetection: parameterSchema,
      tornadoDamageThreat: parameterSchema,
      thunderstormDamageThreat: parameterSchema,
      flashFloodDamageThreat: parameterSchema,
      maxHailSize: parameterSchema,
      maxWindGust: parameterSchema,
    }),
  }),
});

/** Keeps the actual messages about the app's five events. Test messages are dropped. */
export function parseNwsAlerts(json: unknown): ParsedFeatures<AlertWithText> {
  return parseFeatures(json, (feature) => {
    const { event, status } = envelopeSchema.parse(feature).properties;
    if (status !== 'Actual' || !NWS_EVENT_NAMES.includes(event)) return null;
    return convertAlert(alertSchema.parse(feature));
  });
}

function convertAlert({ geometry, properties }: z.infer<typeof alertSchema>): AlertWithText | null {
  const { parameters, references, sent } = properties;
  // A message that replaces one event with another lists the new event last.
  const vtec = parseVtec(parameters.VTEC.at(-1) ?? '');
  const event = findWarningEvent(vtec);
  if (!event || vtec.productClass !== 'O') return null;

  const level = getWarningLevel(event, {
    damageThreat:
      parameters.tornadoDamageThreat ??
      parameters.thunderstormDamageThreat ??
      parameters.flashFloodDamageThreat,
    tornadoDetection: parameters.tornadoDetection,
  });
  const issueTimeMs = Math.min(sent, ...references.map((reference) => reference.sent));
  const hasPdsPhrase = PDS_PHRASE_PATTERN.test(properties.description);
  return {
    messageId: properties.id,
    warningId: formatWarningId(vtec, issueTimeMs),
    action: properties.messageType === 'Cancel' ? 'CAN' : vtec.action,
    event,
    level,
    // A watch's alerts never say whether it is PDS.
    isPds: isWatch({ event }) ? null : level === 'pds' || hasPdsPhrase,
    sentTimeMs: sent,
    issueTimeMs,
    expiryTimeMs: vtec.endTimeMs ?? properties.expires,
    zoneCodes: properties.geocode.SAME,
    polygons: geometry,
    areaName: properties.areaDesc,
    issuerName: properties.senderName,
    hailDiameterM: parseMagnitude(parameters.maxHailSize, METERS_PER_INCH),
    windGustMps: parseMagnitude(parameters.maxWindGust, MPS_PER_MPH),
    text: [parameters.NWSheadline, properties.description, properties.instruction]
      .filter(Boolean)
      .join('\n\n'),
  };
}

/** Reads "1.00", "Up to .75" or "70 MPH". Zero means that the hazard is not expected. */
function parseMagnitude(text: string | undefined, unitSize: number): number | null {
  const magnitude = Number(/\d*\.?\d+/.exec(text ?? '')?.[0]);
  return magnitude > 0 && magnitude < Infinity
    ? Number((magnitude * unitSize).toPrecision(4))
    : null;
}
