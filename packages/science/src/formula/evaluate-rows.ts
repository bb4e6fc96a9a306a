import type { Formula } from '@tornado/model/formula/syntax';
import { MIN_VALUE_CODE } from '@tornado/model/volume';

import { createFormulaEvaluator } from './evaluate.ts';
import type { InputGrid, MatchedInput } from './match-inputs.ts';

/** Its arrays are overwritten by the next row. */
export interface EvaluatedRow {
  /** For each gate: the lowest flag code among its inputs, or MIN_VALUE_CODE if all have values. */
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
  const valuesByProduct = Object.fromEntries(
    inputs.map(({ product }) => [product, new Float64Array(gateCount)]),
  );
  const evaluateGates = createFormulaEvaluator(formula, valuesByProduct, gateCount);

  return function evaluateRow(row: number): EvaluatedRow {
    flags.fill(MIN_VALUE_CODE);
    for (const input of inputs) mergeFlags(input, row, flags);
    const columns = findValueColumns(flags, columnBuffer);
    for (const input of inputs) readValues(input, row, columns, valuesByProduct[input.product]!);
    return { flags, columns, values: evaluateGates(columns.length).subarray(0, columns.length) };
  };
}

function mergeFlags(input: MatchedInput, row: number, flags: Uint8Array): void {
  const { moment, radialByRow, gateByColumn } = input;
  const { codes } = moment;
  const firstIndex = radialByRow[row]! * moment.gateCount;
  for (let column = 0; column < flags.length; column++) {
    const code = codes[firstIndex + gateByColumn[column]!]!;
    if (code < flags[column]!) flags[column] = code;
  }
}

function findValueColumns(flags: Uint8Array, columnBuffer: Int32Array): Int32Array {
  let columnCount = 0;
  for (let column = 0; column < flags.length; column++) {
    if (flags[column] === MIN_VALUE_CODE) columnBuffer[columnCount++] = column;
  }
  return columnBuffer.subarray(0, columnCount);
}

function readValues(input: MatchedInput, row: number, columns: Int32Array, values: Float64Array) {
  const { moment, radialByRow, gateByColumn } = input;
  const { codes, scale, offset } = moment;
  const firstIndex = radialByRow[row]! * moment.gateCount;
  for (let index = 0; index < columns.length; index++) {
    values[index] = (codes[firstIndex + gateByColumn[columns[index]!]!]! - offset) / scale;
  }
}
