// Whether a gate has a value is too random for branch prediction, so these loops use lookup tables.
import type { Formula } from '@tornado/model/formula/syntax';
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED } from '@tornado/model/volume';

import { createFormulaEvaluator } from './evaluate.ts';
import type { InputGrid, MatchedInput } from './match-inputs.ts';

/** The flag codes are 0b00 and 0b01, so the bitwise AND of any of the three is the lowest of them. */
const FLAG_HAS_VALUE = 0b11;
const FLAG_BY_CODE = new Uint8Array(2 ** 16).fill(FLAG_HAS_VALUE);
FLAG_BY_CODE[CODE_BELOW_THRESHOLD] = CODE_BELOW_THRESHOLD;
FLAG_BY_CODE[CODE_RANGE_FOLDED] = CODE_RANGE_FOLDED;

/** Its arrays are overwritten by the next row. */
export interface EvaluatedRow {
  /** For each gate that is not in `columns`: the lowest flag code among its inputs. */
  flags: Uint8Array;
  /** The gates at which every input has a value. */
  columns: Int32Array;
  /** Parallel to `columns`. */
  values: Float64Array;
}

/** Most of a sweep is empty, so only the gates that have every input are evaluated. */
export function createRowEvaluator(formula: Formula, { inputs, gateCount }: InputGrid) {
  const flags = new Uint8Array(gateCount);
  const columnBuffer = new Int32Array(gateCount);
  const inputRows = inputs.map((input) => ({
    input,
    codes: new Uint16Array(gateCount),
    values: new Float64Array(gateCount),
  }));
  const valuesByProduct = Object.fromEntries(
    inputRows.map(({ input, values }) => [input.product, values]),
  );
  const evaluateGates = createFormulaEvaluator(formula, valuesByProduct, gateCount);

  return function evaluateRow(row: number): EvaluatedRow {
    flags.fill(FLAG_HAS_VALUE);
    for (const { input, codes } of inputRows) {
      readCodes(input, row, codes);
      mergeFlags(codes, flags);
    }
    const columns = findValueColumns(flags, columnBuffer);
    for (const { input, codes, values } of inputRows) decodeValues(input, codes, columns, values);
    return { flags, columns, values: evaluateGates(columns.length).subarray(0, columns.length) };
  };
}

function readCodes(input: MatchedInput, row: number, codes: Uint16Array): void {
  const { moment, radialByRow, gateByColumn } = input;
  const radialCodes = moment.codes.subarray(radialByRow[row]! * moment.gateCount);
  const coveredCodes = radialCodes.subarray(gateByColumn[0], gateByColumn.at(-1)! + 1);
  const columnCount = codes.length;
  if (coveredCodes.length === columnCount) {
    codes.set(coveredCodes);
    return;
  }
  for (let column = 0; column < columnCount; column++) {
    codes[column] = radialCodes[gateByColumn[column]!]!;
  }
}

function mergeFlags(codes: Uint16Array, flags: Uint8Array): void {
  const columnCount = flags.length;
  for (let column = 0; column < columnCount; column++) {
    flags[column]! &= FLAG_BY_CODE[codes[column]!]!;
  }
}

function findValueColumns(flags: Uint8Array, columnBuffer: Int32Array): Int32Array {
  const columnCount = flags.length;
  let valueCount = 0;
  for (let column = 0; column < columnCount; column++) {
    columnBuffer[valueCount] = column;
    // 1 for FLAG_HAS_VALUE, else 0.
    valueCount += flags[column]! >> 1;
  }
  return columnBuffer.subarray(0, valueCount);
}

function decodeValues(
  { moment: { scale, offset } }: MatchedInput,
  codes: Uint16Array,
  columns: Int32Array,
  values: Float64Array,
): void {
  const valueCount = columns.length;
  for (let index = 0; index < valueCount; index++) {
    values[index] = (codes[columns[index]!]! - offset) / scale;
  }
}
