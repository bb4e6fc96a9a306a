// The container of a Level III product: WMO heading, message header and product description.
// Source: Interface Control Document for the RPG to Class 1 User, 2620001.
import { inflateSync } from 'node:zlib';

import Bzip2 from '@foxglove/wasm-bz2';
import { FormatError } from '@tornado/model/problem';
import { METERS_PER_FOOT, MS_PER_DAY, MS_PER_SECOND } from '@tornado/model/units';
import type { AntennaLocation } from '@tornado/model/volume';

/** The limit before and after decompression. Super-resolution reflectivity expands to 1.3 MB. */
export const MAX_PRODUCT_BYTES = 4 * 1024 * 1024;
export const HEADER_BYTES = 120;
export const BLOCK_DIVIDER = -1;

const ZLIB_FIRST_BYTE = 0x78;
/** A stream holds 4,000 bytes, so a product of MAX_PRODUCT_BYTES needs about half of these. */
const MAX_ZLIB_STREAM_COUNT = 2000;
const MAX_HEADING_BYTES = 128;
const WMO_HEADING = /[A-Z]{4}\d\d [A-Z]{4} \d{6}[ A-Z]*\r\r\n[A-Z0-9 ]{6}\r\r\n/;

const bzip2 = await Bzip2.init();

export interface Level3Header {
  productCode: number;
  antenna: AntennaLocation;
  vcp: number;
  /** The start of the volume that the product was made from, to the second. */
  volumeTimeMs: number;
  generationTimeMs: number;
}

export interface Level3Message {
  header: Level3Header;
  /** The decompressed message, from the first byte of its header. */
  bytes: Buffer;
  /** Byte offsets into `bytes`; 0 when the block is absent. */
  symbologyOffset: number;
  tabularOffset: number;
}

function stripWmoHeading(bytes: Buffer): Buffer {
  const match = WMO_HEADING.exec(bytes.toString('latin1', 0, MAX_HEADING_BYTES));
  return match ? bytes.subarray(match.index + match[0].length) : bytes;
}

/** Satellite broadcast splits a product into consecutive zlib streams. */
function inflateStreams(compressed: Buffer): Buffer {
  const parts: Buffer[] = [];
  let remainingBytes = MAX_PRODUCT_BYTES;
  let offset = 0;
  while (compressed[offset] === ZLIB_FIRST_BYTE) {
    if (parts.length === MAX_ZLIB_STREAM_COUNT) throw new Error('Too many zlib streams');
    // With `info`, Node also returns the engine, which counts the input bytes that it consumed.
    const { buffer, engine } = inflateSync(compressed.subarray(offset), {
      info: true,
      maxOutputLength: remainingBytes,
    }) as unknown as { buffer: Buffer; engine: { bytesWritten: number } };
    parts.push(buffer);
    remainingBytes -= buffer.length;
    offset += engine.bytesWritten;
  }
  return Buffer.concat(parts);
}

function decompressMessage(file: Buffer): Buffer {
  try {
    const body = stripWmoHeading(file);
    const message = body[0] === ZLIB_FIRST_BYTE ? stripWmoHeading(inflateStreams(body)) : body;
    if (message.toString('latin1', HEADER_BYTES, HEADER_BYTES + 3) !== 'BZh') return message;

    const blocks = bzip2.decompress(message.subarray(HEADER_BYTES), MAX_PRODUCT_BYTES);
    return Buffer.concat([message.subarray(0, HEADER_BYTES), blocks]);
  } catch (error) {
    throw new FormatError(
      `Level III compressed data is corrupt, truncated or expands past ${MAX_PRODUCT_BYTES} bytes`,
      { cause: error },
    );
  }
}

/** A u16 day number, where 1 is 1970-01-01, followed by u32 seconds of that day. */
function readTimeMs(bytes: Buffer, offset: number): number {
  return (
    (bytes.readUInt16BE(offset) - 1) * MS_PER_DAY + bytes.readUInt32BE(offset + 2) * MS_PER_SECOND
  );
}

function readAntenna(bytes: Buffer): AntennaLocation {
  const lat = bytes.readInt32BE(20) / 1000;
  const lon = bytes.readInt32BE(24) / 1000;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new FormatError(`Level III radar position is out of range: lat=${lat}, lon=${lon}`);
  }
  return { lat, lon, elevationM: bytes.readInt16BE(28) * METERS_PER_FOOT };
}

export function readMessage(file: Uint8Array): Level3Message {
  if (file.length > MAX_PRODUCT_BYTES) {
    throw new FormatError(
      `Level III product has ${file.length} bytes; the limit is ${MAX_PRODUCT_BYTES}`,
    );
  }
  const bytes = decompressMessage(Buffer.from(file.buffer, file.byteOffset, file.length));
  const hasProductHeader =
    bytes.length >= HEADER_BYTES &&
    bytes.readInt16BE(18) === BLOCK_DIVIDER &&
    bytes.readInt16BE(0) === bytes.readInt16BE(30);
  if (!hasProductHeader) throw new FormatError('Not a Level III product: no product header');

  return {
    header: {
      productCode: bytes.readInt16BE(30),
      antenna: readAntenna(bytes),
      vcp: bytes.readInt16BE(34),
      volumeTimeMs: readTimeMs(bytes, 40),
      generationTimeMs: readTimeMs(bytes, 46),
    },
    bytes,
    // The offsets are stored in halfwords.
    symbologyOffset: 2 * bytes.readUInt32BE(108),
    tabularOffset: 2 * bytes.readUInt32BE(116),
  };
}

/** Returns the packet bytes of each layer of the symbology block; none when the block is absent. */
export function readSymbologyLayers({ bytes, symbologyOffset }: Level3Message): Buffer[] {
  if (symbologyOffset === 0) return [];
  if (bytes.readInt16BE(symbologyOffset) !== BLOCK_DIVIDER) {
    throw new FormatError(`No Level III symbology block at offset ${symbologyOffset}`);
  }
  const layerCount = bytes.readUInt16BE(symbologyOffset + 8);
  const layers: Buffer[] = [];
  let offset = symbologyOffset + 10;
  while (layers.length < layerCount) {
    const endOffset = offset + 6 + bytes.readUInt32BE(offset + 2);
    if (endOffset > bytes.length) {
      throw new FormatError(`Level III symbology layer ${layers.length} is truncated`);
    }
    layers.push(bytes.subarray(offset + 6, endOffset));
    offset = endOffset;
  }
  return layers;
}
