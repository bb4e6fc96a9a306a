import { z } from 'zod';

import { decodeBinaryMessage, encodeBinaryMessage } from './binary-message.ts';
import { epochMsSchema } from './clock.ts';

/** The highest code that holds a value; codes 0 and 1 are the flags defined in volume.ts. */
export const MAX_VALUE_CODE = 254;
/** The antenna has not covered this azimuth, or its radials were lost. */
export const CODE_NOT_SCANNED = 255;

/**
 * A patch is a regular polar grid. Row r covers azimuths from
 * `firstAzimuthDeg + r * azimuthStepDeg` up to the next row, wrapping at north. Column c is centred
 * at slant range `firstGateM + c * gateSpacingM`. A value is `(code - offset) / scale`.
 */
const patchHeaderSchema = z.object({
  /** When the antenna started this sweep. */
  sweepTimeMs: epochMsSchema,
  elevationDeg: z.number(),
  firstAzimuthDeg: z.number().min(0).lt(360),
  azimuthStepDeg: z.number().positive(),
  azimuthCount: z.int().positive(),
  firstGateM: z.number(),
  gateSpacingM: z.number().positive(),
  gateCount: z.int().positive(),
  scale: z.number().positive(),
  offset: z.number(),
});
export type PatchHeader = z.infer<typeof patchHeaderSchema>;

export interface Patch extends PatchHeader {
  /** Indexed `row * gateCount + column`. */
  codes: Uint8Array;
}

export function encodePatch(patch: Patch): Uint8Array {
  return encodeBinaryMessage(patch);
}

/** The returned codes are a view of `bytes`, not a copy. Throws FormatError on invalid input. */
export function decodePatch(bytes: Uint8Array): Patch {
  return decodeBinaryMessage(bytes, {
    name: 'patch',
    headerSchema: patchHeaderSchema,
    countCodes: (header) => header.azimuthCount * header.gateCount,
  });
}
