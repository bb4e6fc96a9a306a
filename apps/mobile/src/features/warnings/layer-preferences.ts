import { z } from 'zod';

import type { StoredValue } from '../../services/key-value-store';

const layersSchema = z.object({
  warnings: z.boolean(),
  watches: z.boolean(),
  reports: z.boolean(),
});

export const WARNING_LAYERS_PREFERENCE: StoredValue<z.infer<typeof layersSchema>> = {
  key: 'warning-layers',
  schema: layersSchema,
  defaultValue: { warnings: true, watches: true, reports: true },
};
