import { clamp } from '@tornado/model/clamp';
import type { ValueRange } from '@tornado/model/color-table';
import {
  CODE_ABOVE_RANGE,
  CODE_BELOW_RANGE,
  getFormulaEncoding,
} from '@tornado/model/formula/encoding';
import type { Formula } from '@tornado/model/formula/syntax';
import { CODE_BELOW_THRESHOLD, type GateEncoding, type Sweep } from '@tornado/model/volume';

import { createRowEvaluator, type EvaluatedRow } from './evaluate-rows.ts';
import { matchInputs, type InputSweep } from './match-inputs.ts';

/**
 * A sweep whose one moment, FORMULA, holds the values of `formula` encoded for `range`. It has the
 * time and elevation of the oldest input, so that its age is never understated.
 */
export function createFormulaSweep(
  formula: Formula,
  inputSweeps: InputSweep[],
  range: ValueRange,
): Sweep {
  const grid = matchInputs(inputSweeps);
  const { azimuthStepDeg, gateCount, firstGateM, gateSpacingM } = grid;
  const { scale, offset } = getFormulaEncoding(range);
  const oldestSweep = inputSweeps
    .map(({ sweep }) => sweep)
    .reduce((oldest, sweep) => (sweep.startTimeMs < oldest.startTimeMs ? sweep : oldest));

  // Radials are in scan order, from which a cross-section works out when each was measured.
  const firstRow = Math.floor(oldestSweep.azimuthsDeg[0]! / azimuthStepDeg);
  const rows = [
    ...grid.rows.filter((row) => row >= firstRow),
    ...grid.rows.filter((row) => row < firstRow),
  ];
  const evaluateRow = createRowEvaluator(formula, grid);
  const codes = new Uint8Array(rows.length * gateCount);
  rows.forEach((row, radialIndex) => {
    encodeRow(evaluateRow(row), { scale, offset }, codes.subarray(radialIndex * gateCount));
  });

  return {
    ...oldestSweep,
    azimuthSpacingDeg: azimuthStepDeg,
    azimuthsDeg: Float32Array.from(rows, (row) => (row + 0.5) * azimuthStepDeg),
    nyquistMps: new Float32Array(rows.length),
    moments: { FORMULA: { gateCount, firstGateM, gateSpacingM, scale, offset, codes } },
  };
}

function encodeRow(row: EvaluatedRow, { scale, offset }: GateEncoding, codes: Uint8Array): void {
  const { flags, columns, values } = row;
  codes.set(flags);
  for (let index = 0; index < columns.length; index++) {
    const value = values[index]!;
    codes[columns[index]!] = Number.isFinite(value)
      ? clamp(Math.round(value * scale + offset), CODE_BELOW_RANGE, CODE_ABOVE_RANGE)
      : CODE_BELOW_THRESHOLD;
  }
}
