// Writes GRIB2 as NCEP does for RAP: grid template 3.30, product 4.0 and JPEG 2000 packing 5.40.
import loadOpenJpeg from '@cornerstonejs/codec-openjpeg/wasmjs';
import type { FieldIdentity } from '@tornado/formats/grib2/fields';
import type { LambertGrid } from '@tornado/formats/grib2/lambert-grid';
import type { ModelHour } from '@tornado/model/sounding';

const BITS_PER_CODE = 16;
const NCEP_CENTER_ID = 7;
const MISSING = 255;

let openJpeg: ReturnType<typeof loadOpenJpeg> | undefined;

export interface PackedField extends FieldIdentity {
  /** Sections 5 to 7, from `packValues`. */
  dataSections: Buffer;
}

function createSection(sectionNumber: number, byteCount: number): Buffer {
  const section = Buffer.alloc(byteCount);
  section.writeUInt32BE(byteCount, 0);
  section.writeUInt8(sectionNumber, 4);
  return section;
}

async function encodeImage(grid: LambertGrid, codes: Uint16Array): Promise<Uint8Array> {
  openJpeg ??= loadOpenJpeg({ print: () => {} });
  const encoder = new (await openJpeg).J2KEncoder();
  const samples = encoder.getDecodedBuffer({
    width: grid.columnCount,
    height: grid.rowCount,
    bitsPerSample: BITS_PER_CODE,
    componentCount: 1,
    isSigned: false,
  });
  samples.set(new Uint8Array(codes.buffer));
  encoder.encode();
  const image = encoder.getEncodedBuffer().slice();
  encoder.delete();
  return image;
}

/** Keeps `decimalScale` decimal digits of each value; a negative scale drops whole digits. */
export async function packValues(
  grid: LambertGrid,
  values: number[],
  decimalScale: number,
): Promise<Buffer> {
  const integers = values.map((value) => Math.round(value * 10 ** decimalScale));
  const reference = integers.reduce((first, second) => Math.min(first, second));
  const image = await encodeImage(
    grid,
    new Uint16Array(integers.map((integer) => integer - reference)),
  );

  const packing = createSection(5, 23);
  packing.writeUInt32BE(values.length, 5);
  packing.writeUInt16BE(40, 9);
  packing.writeFloatBE(reference, 11);
  packing.writeUInt16BE(decimalScale < 0 ? 0x8000 - decimalScale : decimalScale, 17);
  packing.writeUInt8(BITS_PER_CODE, 19);
  packing.writeUInt8(MISSING, 22);
  const bitmap = createSection(6, 6);
  bitmap.writeUInt8(MISSING, 5);
  const data = createSection(7, 5 + image.length);
  data.set(image, 5);
  return Buffer.concat([packing, bitmap, data]);
}

function writeIdentification(runTimeMs: number): Buffer {
  const runTime = new Date(runTimeMs);
  const section = createSection(1, 21);
  section.writeUInt16BE(NCEP_CENTER_ID, 5);
  // Master and local table versions, then "the reference time is the start of the forecast".
  section.set([2, 1, 1], 9);
  section.writeUInt16BE(runTime.getUTCFullYear(), 12);
  section.set([runTime.getUTCMonth() + 1, runTime.getUTCDate(), runTime.getUTCHours()], 14);
  return section;
}

function writeGrid(grid: LambertGrid): Buffer {
  const section = createSection(3, 81);
  const writeDegrees = (degrees: number, offset: number) =>
    section.writeUInt32BE(Math.round(degrees * 1e6), offset);
  section.writeUInt32BE(grid.columnCount * grid.rowCount, 6);
  section.writeUInt16BE(30, 12);
  section.writeUInt8(6, 14);
  section.writeUInt32BE(grid.columnCount, 30);
  section.writeUInt32BE(grid.rowCount, 34);
  writeDegrees(grid.origin.lat, 38);
  writeDegrees(grid.origin.lon, 42);
  section.writeUInt8(grid.hasGridRelativeWinds ? 56 : 48, 46);
  writeDegrees(grid.centralLon, 51);
  for (const offset of [55, 59]) section.writeUInt32BE(grid.spacingM * 1000, offset);
  section.writeUInt8(64, 64);
  for (const offset of [47, 65, 69]) writeDegrees(grid.standardLat, offset);
  return section;
}

function writeProduct(field: FieldIdentity, forecastHour: number): Buffer {
  const section = createSection(4, 34);
  section.set(field.parameter.slice(1), 9);
  // The unit of the forecast time is the hour.
  section.writeUInt8(1, 17);
  section.writeUInt32BE(forecastHour, 18);
  section.writeUInt8(field.surfaceType, 22);
  section.writeUInt32BE(field.surfaceValue, 24);
  section.writeUInt8(MISSING, 28);
  return section;
}

export function writeGribMessage(
  hour: ModelHour,
  grid: LambertGrid,
  fields: PackedField[],
): Buffer {
  const message = Buffer.concat([
    Buffer.alloc(16),
    writeIdentification(hour.runTimeMs),
    writeGrid(grid),
    ...fields.flatMap((field) => [writeProduct(field, hour.forecastHour), field.dataSections]),
    Buffer.from('7777'),
  ]);
  message.write('GRIB');
  message.writeUInt8(2, 7);
  message.writeBigUInt64BE(BigInt(message.length), 8);
  return message;
}
