// The container of patches, grids and cross-sections: a big-endian u16 header length, the header
// as UTF-8 JSON, then one byte for each sample.
import type { z } from 'zod';

import { FormatError } from './problem.ts';

const HEADER_LENGTH_BYTES = 2;

export interface BinaryMessageFormat<Header> {
  /** Used in error messages. */
  name: string;
  headerSchema: z.ZodType<Header>;
  countCodes: (header: Header) => number;
}

export function encodeBinaryMessage({ codes, ...header }: { codes: Uint8Array }): Uint8Array {
  const headerBytes = new TextEncoder().encode(JSON.stringify(header));
  const codesOffset = HEADER_LENGTH_BYTES + headerBytes.length;
  const bytes = new Uint8Array(codesOffset + codes.length);
  new DataView(bytes.buffer).setUint16(0, headerBytes.length);
  bytes.set(headerBytes, HEADER_LENGTH_BYTES);
  bytes.set(codes, codesOffset);
  return bytes;
}

/** The returned codes are a view of `bytes`, not a copy. Throws FormatError on invalid input. */
export function decodeBinaryMessage<Header>(
  bytes: Uint8Array,
  format: BinaryMessageFormat<Header>,
): Header & { codes: Uint8Array } {
  const { header, codesOffset } = readHeader(bytes, format);
  const codes = bytes.subarray(codesOffset);
  const expectedCodeCount = format.countCodes(header);
  if (codes.length !== expectedCodeCount) {
    throw new FormatError(
      `The ${format.name} has ${codes.length} codes, expected ${expectedCodeCount}`,
    );
  }
  return { ...header, codes };
}

function readHeader<Header>(bytes: Uint8Array, format: BinaryMessageFormat<Header>) {
  try {
    const headerLength = new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint16(0);
    const codesOffset = HEADER_LENGTH_BYTES + headerLength;
    const json = new TextDecoder().decode(bytes.subarray(HEADER_LENGTH_BYTES, codesOffset));
    return { header: format.headerSchema.parse(JSON.parse(json)), codesOffset };
  } catch (cause) {
    throw new FormatError(`Invalid ${format.name} header in ${bytes.length} bytes`, { cause });
  }
}
