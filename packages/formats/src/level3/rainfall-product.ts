// The dual-polarization accumulations: DAA (170), DTA (172) and DU3 (173). Halfword numbers are
// those of table V of interface control document 2620001.
import { FormatError } from '@tornado/model/problem';
import { MS_PER_DAY, MS_PER_MINUTE } from '@tornado/model/units';
import type { PolarField } from '@tornado/model/volume';

import type { Level3Message } from './message.ts';
import { RADIAL_FORMATS, readRadialContent } from './radial-product.ts';

/** By duration in hours. */
export const RAINFALL_PRODUCTS = {
  1: { productId: 'DAA', productCode: 170 },
  3: { productId: 'DU3', productCode: 173 },
} as const;

/** Halfword 27 of product 173: the end of its period, in minutes of the UTC day. */
const END_MINUTE_OFFSET = 52;
/** The low byte of halfword 30. Unless it is 0, the product has a line of text and no radials. */
const NULL_PRODUCT_FLAG_OFFSET = 59;
/** "No precipitation detected". Every other flag means that the accumulation is unavailable. */
const NO_PRECIPITATION_FLAGS = [2, 4, 5];

export interface RainfallContent {
  /** The end of the accumulation period. */
  endTimeMs: number;
  /** Depths in metres by ground range, NaN where no rain fell; or why the product has none. */
  accumulation: PolarField | 'noPrecipitation' | 'unavailable';
}

/** Product 173 ends on the hour before its volume; the others end at their volume. */
function readEndTimeMs({ header, bytes }: Level3Message): number {
  const { productCode, volumeTimeMs } = header;
  if (productCode !== RAINFALL_PRODUCTS[3].productCode) return volumeTimeMs;
  const timeOfDayMs = bytes.readUInt16BE(END_MINUTE_OFFSET) * MS_PER_MINUTE;
  return Math.round((volumeTimeMs - timeOfDayMs) / MS_PER_DAY) * MS_PER_DAY + timeOfDayMs;
}

export function readRainfallContent(message: Level3Message): RainfallContent {
  const { productCode } = message.header;
  const format = RADIAL_FORMATS[productCode];
  if (format?.quantity !== 'RAIN') {
    throw new FormatError(`Level III product code ${productCode} is not a rainfall product`);
  }
  const endTimeMs = readEndTimeMs(message);
  const nullProductFlag = message.bytes.readUInt8(NULL_PRODUCT_FLAG_OFFSET);
  if (nullProductFlag === 0) {
    return { endTimeMs, accumulation: readRadialContent(message, format).field };
  }
  const isDry = NO_PRECIPITATION_FLAGS.includes(nullProductFlag);
  return { endTimeMs, accumulation: isDry ? 'noPrecipitation' : 'unavailable' };
}
