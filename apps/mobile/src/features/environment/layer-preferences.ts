import { outlookProductSchema, type OutlookProduct } from '@tornado/model/outlook';
import { z } from 'zod';

import type { StoredValue } from '../../services/key-value-store';

const radarLayersSchema = z.object({ outlook: z.boolean(), discussions: z.boolean() });
const environmentLayersSchema = radarLayersSchema.extend({ watches: z.boolean() });

export const ENVIRONMENT_LAYERS_PREFERENCE: StoredValue<z.infer<typeof environmentLayersSchema>> = {
  key: 'environment-layers',
  schema: environmentLayersSchema,
  defaultValue: { outlook: true, watches: true, discussions: true },
};

export const RADAR_OUTLOOK_LAYERS_PREFERENCE: StoredValue<z.infer<typeof radarLayersSchema>> = {
  key: 'radar-outlook-layers',
  schema: radarLayersSchema,
  defaultValue: { outlook: false, discussions: false },
};

/** Radar shows today's outlook of the kind last chosen on the Environment map. */
export const OUTLOOK_KIND_PREFERENCE: StoredValue<OutlookProduct['kind']> = {
  key: 'outlook-kind',
  schema: outlookProductSchema.shape.kind,
  defaultValue: 'tornado',
};
