import { z } from 'zod';

import { FormatError } from './problem.ts';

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
  sweepTimeMs: z.number(),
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

const HEADER_LENGTH_BYTES = 2;

/** Layout: big-endian u16 header length, the header as UTF-8 JSON, then the codes. */
export function encodePatch({ codes, ...header }: Patch): Uint8Array {
  const headerBytes = new TextEncoder().encode(JSON.stringify(header));
  const codesOffset = HEADER_LENGTH_BYTES + headerBytes.length;
  const bytes = new Uint8Array(codesOffset + codes.length);
  new DataView(bytes.buffer).setUint16(0, headerBytes.length);
  bytes.set(headerBytes, HEADER_LENGTH_BYTES);
  bytes.set(codes, codesOffset);
  return bytes;
}

/** The returned codes are a view of `bytes`, not a copy. Throws FormatError on invalid input. */
export function decodePatch(bytes: Uint8Array): Patch {
  const { header, codesOffset } = readHeader(bytes);
  const codes = bytes.subarray(codesOffset);
  const expectedCodeCount = header.azimuthCount * header.gateCount;
  if (codes.length !== expectedCodeCount) {
    throw new FormatError(`Patch has ${codes.length} codes, expected ${expectedCodeCount}`);
  }
  return { ...header, codes };
}

function readHeader(bytes: Uint8Array): { header: PatchHeader; codesOffset: number } {
  try {
    const headerLength = new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint16(0);
    const codesOffset = HEADER_LENGTH_BYTES + headerLength;
    const json = new TextDecoder().decode(bytes.subarray(HEADER_LENGTH_BYTES, codesOffset));
    return { header: patchHeaderSchema.parse(JSON.parse(json)), codesOffset };
  } catch (cause) {
    throw new FormatError(`Invalid patch header in ${bytes.length} bytes`, { cause });
  }
}
