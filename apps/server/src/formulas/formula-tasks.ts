// Worker tasks that evaluate a custom product's formula on one cut.
import { releaseBuffer } from '@tornado/formats/level2/release-buffer';
import type { FormulaSummary } from '@tornado/model/formula-api';
import type { ValueRange } from '@tornado/model/color-table';
import type { Formula } from '@tornado/model/formula/syntax';
import { mapMoments, type Sweep } from '@tornado/model/volume';
import { createFormulaSweep } from '@tornado/science/formula/formula-sweep';
import type { InputSweep } from '@tornado/science/formula/match-inputs';
import { summarizeFormula } from '@tornado/science/formula/summarize';

import { packGates, unpackSweep, type PackedSweep } from '../radar/packed-sweep.ts';

export interface FormulaTaskInput {
  formula: Formula;
  inputs: { product: InputSweep['product']; sweep: PackedSweep }[];
}

function unpackInputs({ inputs }: FormulaTaskInput): InputSweep[] {
  return inputs.map(({ product, sweep }) => ({ product, sweep: unpackSweep(sweep) }));
}

function releaseGates({ moments }: Sweep): void {
  for (const { codes } of Object.values(moments)) releaseBuffer(new Uint8Array(codes.buffer));
}

/** Null when the inputs, cut short by a damaged file, share no azimuth. */
export function computeFormulaSweep(
  input: FormulaTaskInput & { range: ValueRange },
): PackedSweep | null {
  const inputSweeps = unpackInputs(input);
  const sweep = createFormulaSweep(input.formula, inputSweeps, input.range);
  for (const inputSweep of inputSweeps) releaseGates(inputSweep.sweep);
  if (sweep.azimuthsDeg.length === 0) return null;
  const moments = mapMoments(sweep.moments, ({ codes, ...header }) => ({
    ...header,
    bytesPerGate: 1 as const,
    parts: [
      {
        firstRadialIndex: 0,
        gateCount: header.gateCount,
        gateBytes: packGates(codes as Uint8Array),
      },
    ],
  }));
  releaseGates(sweep);
  return { ...sweep, moments };
}

export function computeFormulaSummary(input: FormulaTaskInput): FormulaSummary {
  const inputSweeps = unpackInputs(input);
  const summary = summarizeFormula(input.formula, inputSweeps);
  for (const inputSweep of inputSweeps) releaseGates(inputSweep.sweep);
  return summary;
}
