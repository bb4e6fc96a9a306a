import { FormatError } from '@tornado/model/problem';
import type { LevelField, ReportedLevel } from '@tornado/model/sounding';
import { z } from 'zod';

import { isInRange, LEVEL_RANGES, MAX_LEVEL_COUNT } from './level-ranges.ts';
import { parseJson } from './parse-json.ts';

/** What SPC's and IGRA's files write for a missing value. */
const MISSING_VALUE = -9999;

/** A list converted from CSV holds its numbers as text. */
const numberSchema = z.preprocess(
  (value) => (typeof value === 'string' && z.regexes.number.test(value) ? Number(value) : value),
  z.number(),
);

function createValueSchema(field: LevelField) {
  const { min, max, unit } = LEVEL_RANGES[field];
  return numberSchema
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

/** Reads a JSON array of levels, in which null, NaN and -9999 are missing. Throws FormatError. */
export function parseLevelList(text: string): ReportedLevel[] {
  const levels = parseJson(text, levelListSchema, 'sounding levels');
  assertSurfaceIsComplete(levels);
  return levels;
}

/** Without this check the next level would pass for the ground, and every index would be wrong. */
function assertSurfaceIsComplete(levels: ReportedLevel[]): void {
  // A standard level under the ground has only a pressure and a height.
  const measuredLevels = levels.filter(({ tC, uKt }) => tC !== null || uKt !== null);
  const surfaceHpa = Math.max(...measuredLevels.map(({ pHpa }) => pHpa ?? 0));
  const surfaceM = Math.min(...measuredLevels.map(({ hM }) => hM ?? Infinity));
  const [missingField] =
    measuredLevels
      .filter(({ pHpa, hM }) => pHpa === surfaceHpa || hM === surfaceM)
      .flatMap((level) => Object.entries(level))
      .find(([, value]) => value === null) ?? [];
  if (missingField) throw new FormatError(`The sounding's lowest level has no ${missingField}`);
}
