import type { LevelField, ReportedLevel } from '@tornado/model/sounding';
import { z } from 'zod';

import { isInRange, LEVEL_RANGES, MAX_LEVEL_COUNT } from './level-ranges.ts';
import { parseJson } from './parse-json.ts';

/** What SPC's and IGRA's files write for a missing value. */
const MISSING_VALUE = -9999;

function createValueSchema(field: LevelField) {
  const { min, max, unit } = LEVEL_RANGES[field];
  return z
    .number()
    .refine((value) => value === MISSING_VALUE || isInRange(field, value), {
      error: ({ input }) => `${String(input)} is outside ${min} to ${max} ${unit}`,
    })
    .transform((value) => (value === MISSING_VALUE ? null : value))
    .nullable();
}

// Every key is required, so that a misspelled one cannot pass for missing data.
const levelListSchema = z
  .array(
    z.object({
      pHpa: createValueSchema('pHpa'),
      hM: createValueSchema('hM'),
      tC: createValueSchema('tC'),
      tdC: createValueSchema('tdC'),
      uKt: createValueSchema('uKt'),
      vKt: createValueSchema('vKt'),
    }),
  )
  .max(MAX_LEVEL_COUNT);

/** Reads a JSON array of levels, in which null or -9999 is a missing value. Throws FormatError. */
export function parseLevelList(text: string): ReportedLevel[] {
  return parseJson(text, levelListSchema, 'sounding levels');
}
