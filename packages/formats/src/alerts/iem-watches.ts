// The Iowa Environmental Mesonet's list of convective watches, /json/spcwatch.py.
import { z } from 'zod';

import { parseFeatures, timeMsSchema, type ParsedFeatures } from '../feature-collection.ts';
import { formatWarningId } from './vtec.ts';

const watchSchema = z.object({
  properties: z.object({
    type: z.string(),
    number: z.number(),
    issue: timeMsSchema,
    is_pds: z.boolean(),
  }),
});

export function parseIemWatches(json: unknown): ParsedFeatures<{ id: string; isPds: boolean }> {
  return parseFeatures(json, (feature) => {
    const { type, number, issue, is_pds: isPds } = watchSchema.parse(feature).properties;
    const phenomenon = type === 'TOR' ? 'TO' : 'SV';
    const vtec = { office: 'SPC', phenomenon, significance: 'A', eventNumber: number };
    return { id: formatWarningId(vtec, issue), isPds };
  });
}
