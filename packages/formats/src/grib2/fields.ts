// GRIB edition 2 (WMO FM 92). Offsets count from 0, so each is the manual's octet number minus 1.
import { FormatError } from '@tornado/model/problem';

import type { LambertGrid } from './lambert-grid.ts';

/** "GRIB" in ASCII. */
const MESSAGE_SIGNATURE = 0x47524942;
const INDICATOR_BYTES = 16;
const END_MARKER_BYTES = 4;
const SECTION_HEADER_BYTES = 5;
const SECTION = { grid: 3, product: 4, packing: 5, bitmap: 6, data: 7 };
const NO_BITMAP = 255;
/** Twice the size of the 3 km HRRR grid. */
const MAX_POINT_COUNT = 4_000_000;

const LAMBERT_TEMPLATE = 30;
/** Code table 3.2: a sphere of radius 6,371,229 m. */
const NCEP_EARTH_SHAPE = 6;
/** Flag table 3.4: rows run west to east, and follow each other south to north. */
const SOUTHWEST_SCAN_MODE = 64;
const GRID_RELATIVE_WIND_FLAG = 8;

/** A packed code stands for the value `offset + code * step`. */
export interface CodeScale {
  offset: number;
  step: number;
}

export interface FieldIdentity {
  /** Discipline, category and number (code table 4.2). */
  parameter: [number, number, number];
  /** Code table 4.5. */
  surfaceType: number;
  /** In the SI unit of the surface type, such as Pa or m. */
  surfaceValue: number;
}

export interface GribField extends FieldIdentity {
  /** Null for any other kind of grid. */
  grid: LambertGrid | null;
  pointCount: number;
  packingTemplate: number;
  bitsPerCode: number;
  scale: CodeScale;
  hasBitmap: boolean;
  packedBytes: Uint8Array;
}

/** Reads the fields of consecutive messages, without unpacking them. Throws FormatError. */
export function readGribFields(bytes: Uint8Array): GribField[] {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const fields: GribField[] = [];
  let offset = 0;
  try {
    do {
      const message = sliceMessage(file, offset);
      fields.push(...readMessage(message));
      offset += message.byteLength;
    } while (offset < bytes.length);
  } catch (cause) {
    if (!(cause instanceof RangeError)) throw cause;
    throw new FormatError(`Truncated GRIB2 message at offset ${offset}`, { cause });
  }
  return fields;
}

function sliceView(view: DataView, offset: number, length: number): DataView {
  if (length < SECTION_HEADER_BYTES || offset + length > view.byteLength) {
    throw new RangeError(`Invalid length ${length} at offset ${offset}`);
  }
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

function sliceMessage(file: DataView, offset: number): DataView {
  if (file.getUint32(offset) !== MESSAGE_SIGNATURE || file.getUint8(offset + 7) !== 2) {
    throw new FormatError(`No GRIB2 message at offset ${offset}`);
  }
  return sliceView(file, offset, Number(file.getBigUint64(offset + 8)));
}

/** A message can repeat its later sections, as NCEP's do for the two wind components. */
function readMessage(message: DataView): GribField[] {
  const discipline = message.getUint8(6);
  const sections = new Map<number, DataView>();
  const fields: GribField[] = [];
  for (let offset = INDICATOR_BYTES; offset < message.byteLength - END_MARKER_BYTES;) {
    const section = sliceView(message, offset, message.getUint32(offset));
    const sectionNumber = section.getUint8(4);
    sections.set(sectionNumber, section);
    if (sectionNumber === SECTION.data) fields.push(readField(discipline, sections));
    offset += section.byteLength;
  }
  return fields;
}

function readField(discipline: number, sections: Map<number, DataView>): GribField {
  const getSection = (name: keyof typeof SECTION) => {
    const section = sections.get(SECTION[name]);
    if (!section) throw new FormatError(`GRIB2 message has no ${name} section`);
    return section;
  };
  const product = getSection('product');
  const packing = getSection('packing');
  const { buffer, byteOffset, byteLength } = getSection('data');

  const pointCount = getSection('grid').getUint32(6);
  if (pointCount > MAX_POINT_COUNT) {
    throw new FormatError(`GRIB2 grid has ${pointCount} points; the limit is ${MAX_POINT_COUNT}`);
  }
  return {
    parameter: [discipline, product.getUint8(9), product.getUint8(10)],
    surfaceType: product.getUint8(22),
    surfaceValue: product.getUint32(24) / 10 ** decodeSignMagnitude(product.getUint8(23), 8),
    grid: readLambertGrid(getSection('grid')),
    pointCount,
    packingTemplate: packing.getUint16(9),
    bitsPerCode: packing.getUint8(19),
    scale: readCodeScale(packing),
    hasBitmap: getSection('bitmap').getUint8(5) !== NO_BITMAP,
    packedBytes: new Uint8Array(buffer, byteOffset, byteLength).subarray(SECTION_HEADER_BYTES),
  };
}

function readCodeScale(packing: DataView): CodeScale {
  const decimalFactor = 10 ** -readSignMagnitude16(packing, 17);
  const offset = packing.getFloat32(11) * decimalFactor;
  const step = 2 ** readSignMagnitude16(packing, 15) * decimalFactor;
  if (!Number.isFinite(offset + step)) {
    throw new FormatError(`GRIB2 field has an invalid offset ${offset} or step ${step}`);
  }
  return { offset, step };
}

/** Grid template 3.30. */
function readLambertGrid(section: DataView): LambertGrid | null {
  const readDegrees = (offset: number) => decodeSignMagnitude(section.getUint32(offset), 32) / 1e6;
  const isSupported =
    section.getUint16(12) === LAMBERT_TEMPLATE &&
    section.getUint8(14) === NCEP_EARTH_SHAPE &&
    section.getUint8(64) === SOUTHWEST_SCAN_MODE &&
    readDegrees(65) === readDegrees(69);
  if (!isSupported) return null;
  return {
    columnCount: section.getUint32(30),
    rowCount: section.getUint32(34),
    origin: { lat: readDegrees(38), lon: readDegrees(42) },
    hasGridRelativeWinds: (section.getUint8(46) & GRID_RELATIVE_WIND_FLAG) !== 0,
    centralLon: readDegrees(51),
    spacingM: section.getUint32(55) / 1000,
    standardLat: readDegrees(65),
  };
}

function readSignMagnitude16(section: DataView, offset: number): number {
  return decodeSignMagnitude(section.getUint16(offset), 16);
}

/** GRIB stores a negative integer as a sign bit and a magnitude, not as two's complement. */
function decodeSignMagnitude(unsigned: number, bitCount: number): number {
  const signBit = 2 ** (bitCount - 1);
  return unsigned >= signBit ? signBit - unsigned : unsigned;
}
