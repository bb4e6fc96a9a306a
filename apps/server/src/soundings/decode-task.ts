import { readGribFields, type CodeScale } from '@tornado/formats/grib2/fields';
import type { LambertGrid } from '@tornado/formats/grib2/lambert-grid';
import { unpackCodes } from '@tornado/formats/grib2/unpack';
import { findRapFieldName } from '@tornado/formats/soundings/rap';
import { FormatError } from '@tornado/model/problem';

/** More than a whole RAP hour. A constant field takes only 5 bytes, and decodes to a whole grid. */
const MAX_VALUE_COUNT = 32_000_000;

export interface DecodedField {
  name: string;
  grid: LambertGrid;
  scale: CodeScale;
  codes: Uint16Array;
}

/** Decodes the fields of a GRIB2 message that a sounding uses. */
export async function decodeRapMessage(message: Uint8Array): Promise<DecodedField[]> {
  const fields = readGribFields(message);
  const valueCount = fields.reduce((sum, { pointCount }) => sum + pointCount, 0);
  if (valueCount > MAX_VALUE_COUNT) {
    throw new FormatError(`Message has ${valueCount} values; the limit is ${MAX_VALUE_COUNT}`);
  }
  const decodedFields: DecodedField[] = [];
  for (const field of fields) {
    const name = findRapFieldName(field);
    if (!name) continue;
    const { grid, scale, pointCount } = field;
    if (!grid || grid.columnCount * grid.rowCount !== pointCount) {
      throw new FormatError(`Field ${name} is not on a supported Lambert conformal grid`);
    }
    decodedFields.push({ name, grid, scale, codes: await unpackCodes(field) });
  }
  return decodedFields;
}
