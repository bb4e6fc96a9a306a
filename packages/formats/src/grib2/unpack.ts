import loadOpenJpeg from '@cornerstonejs/codec-openjpeg/decodewasmjs';
import { FormatError } from '@tornado/model/problem';

import type { GribField } from './fields.ts';

const SIMPLE_PACKING = 0;
const JPEG_2000_PACKING = 40;
/** The most that the OpenJPEG build returns. */
const MAX_BITS_PER_CODE = 16;
/** The markers SOC and SIZ, and the length up to the SIZ segment's component count. */
const CODESTREAM_SIGNATURE = 0xff4fff51;
const IMAGE_HEADER_BYTES = 42;

let openJpeg: ReturnType<typeof loadOpenJpeg> | undefined;

/** Returns one code per grid point, for `field.scale` to convert. Throws FormatError. */
export async function unpackCodes(field: GribField): Promise<Uint16Array> {
  const { packingTemplate, bitsPerCode } = field;
  if (packingTemplate !== SIMPLE_PACKING && packingTemplate !== JPEG_2000_PACKING) {
    throw new FormatError(`Unsupported GRIB2 packing template 5.${packingTemplate}`);
  }
  if (field.hasBitmap) throw new FormatError('Unsupported GRIB2 field with a bitmap');
  if (bitsPerCode > MAX_BITS_PER_CODE) {
    throw new FormatError(`GRIB2 field has ${bitsPerCode} bits; the limit is ${MAX_BITS_PER_CODE}`);
  }
  // A constant field has no data.
  if (bitsPerCode === 0) return new Uint16Array(field.pointCount);
  return packingTemplate === SIMPLE_PACKING ? unpackBits(field) : decodeJpeg2000(field);
}

function unpackBits({ packedBytes, bitsPerCode, pointCount }: GribField): Uint16Array {
  if (packedBytes.length * 8 < pointCount * bitsPerCode) {
    throw new FormatError(`GRIB2 data section is too short for ${pointCount} points`);
  }
  const codes = new Uint16Array(pointCount);
  const codeMask = 2 ** bitsPerCode - 1;
  let bitBuffer = 0;
  let bufferedBitCount = 0;
  let byteIndex = 0;
  for (let index = 0; index < pointCount; index++) {
    while (bufferedBitCount < bitsPerCode) {
      bitBuffer = (bitBuffer << 8) | packedBytes[byteIndex++]!;
      bufferedBitCount += 8;
    }
    bufferedBitCount -= bitsPerCode;
    codes[index] = (bitBuffer >>> bufferedBitCount) & codeMask;
  }
  return codes;
}

/** OpenJPEG allocates for every sample, tile and component that the SIZ segment declares. */
function hasValidImageHeader(image: Uint8Array, pointCount: number): boolean {
  if (image.length < IMAGE_HEADER_BYTES) return false;
  const header = new DataView(image.buffer, image.byteOffset, IMAGE_HEADER_BYTES);
  const [width, height] = [header.getUint32(8), header.getUint32(12)];
  const [tileWidth, tileHeight] = [header.getUint32(24), header.getUint32(28)];
  const componentCount = header.getUint16(40);
  return (
    header.getUint32(0) === CODESTREAM_SIGNATURE &&
    width * height === pointCount &&
    tileWidth >= width &&
    tileHeight >= height &&
    componentCount === 1
  );
}

async function decodeJpeg2000({ packedBytes, pointCount }: GribField): Promise<Uint16Array> {
  if (!hasValidImageHeader(packedBytes, pointCount)) {
    throw new FormatError(`JPEG 2000 image is not one tile of ${pointCount} samples`);
  }
  // Without `print`, OpenJPEG logs its progress to standard output.
  openJpeg ??= loadOpenJpeg({ print: () => {} });
  const decoder = new (await openJpeg).J2KDecoder();
  try {
    decoder.getEncodedBuffer(packedBytes.length).set(packedBytes);
    decoder.decode();
    const samples = decoder.getDecodedBuffer();
    const hasByteSamples = decoder.getFrameInfo().bitsPerSample <= 8;
    const codes = hasByteSamples
      ? new Uint16Array(samples)
      : new Uint16Array(samples.slice().buffer);
    // The decoder reports a corrupt image as an empty one.
    if (codes.length !== pointCount) throw new Error(`Decoded ${codes.length} samples`);
    return codes;
  } catch (cause) {
    throw new FormatError(`Invalid JPEG 2000 image for ${pointCount} points`, { cause });
  } finally {
    decoder.delete();
  }
}
