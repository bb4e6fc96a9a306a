// A model hour is stored as one compressed block per grid row, so that a sounding reads one small
// block and no process keeps an hour in memory.
import { promisify } from 'node:util';
import { zstdCompress, zstdDecompressSync } from 'node:zlib';

import type { LambertGrid } from '@tornado/formats/grib2/lambert-grid';

import type { DecodedField } from './decode-task.ts';

const compressBytes = promisify(zstdCompress);

export interface HourLayout {
  grid: LambertGrid;
  /** In the order in which each row holds them. */
  fields: Pick<DecodedField, 'name' | 'scale'>[];
}

export interface PackedHour {
  layout: HourLayout;
  rows: Buffer[];
}

export async function packHour(fields: DecodedField[]): Promise<PackedHour> {
  const { grid } = fields[0]!;
  const rows: Buffer[] = [];
  for (let row = 0; row < grid.rowCount; row++) {
    rows.push(await compressBytes(getRowDeltas(fields, row, grid.columnCount)));
  }
  return { layout: { grid, fields: fields.map(({ name, scale }) => ({ name, scale })) }, rows };
}

/** Each code minus its western neighbour, modulo 2^16, which compresses far better than the code. */
function getRowDeltas(fields: DecodedField[], row: number, columnCount: number): Uint16Array {
  const deltas = new Uint16Array(fields.length * columnCount);
  for (const [fieldIndex, { codes }] of fields.entries()) {
    let previousCode = 0;
    for (let column = 0; column < columnCount; column++) {
      const code = codes[row * columnCount + column]!;
      deltas[fieldIndex * columnCount + column] = code - previousCode;
      previousCode = code;
    }
  }
  return deltas;
}

/** Returns the value of every field at one node of a row, by field name. */
export function unpackNode(layout: HourLayout, row: Buffer, column: number): Map<string, number> {
  const deltas = new Uint16Array(new Uint8Array(zstdDecompressSync(row)).buffer);
  return new Map(
    layout.fields.map(({ name, scale }, fieldIndex) => {
      const start = fieldIndex * layout.grid.columnCount;
      let code = 0;
      for (let index = start; index <= start + column; index++) {
        code = (code + deltas[index]!) & 0xffff;
      }
      return [name, scale.offset + code * scale.step];
    }),
  );
}
