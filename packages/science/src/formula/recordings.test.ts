// The expected values are from MetPy's Level2File and NumPy: each input's nearest radial and gate,
// found by exhaustive search, at the centre of every 0.5° by 250 m cell of the lowest cut.
import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { parseFormula } from '@tornado/model/formula/parse';
import { listFormulaInputs } from '@tornado/model/formula/syntax';
import { beforeAll, describe, expect, it } from 'vitest';

import { groupSweepsIntoCuts } from '../cuts.ts';
import { createFullPatch } from '../patches/full-patch.ts';
import { findProductSweep } from '../patches/products.ts';
import { samplePatch } from '../patches/sample-patch.ts';
import { createRowEvaluator } from './evaluate-rows.ts';
import { createFormulaSweep } from './formula-sweep.ts';
import { matchInputs } from './match-inputs.ts';

const RECORDINGS = [
  {
    // 1 km reflectivity and 250 m velocity, on 367 uneven radials each.
    fileName: 'KTLX19990503_235621.gz',
    expression: 'REF + 2 * VEL - SW',
    expectedCount: 190_243,
    expectedSum: 2_277_243,
    gates: [
      { azimuthDeg: 210.25, rangeM: 41_875, value: -32.5 },
      { azimuthDeg: 302.75, rangeM: 9375, value: 42.5 },
      { azimuthDeg: 13.75, rangeM: 111_125, value: 56.5 },
    ],
  },
  {
    // A super-resolution split cut whose sweeps start 22° apart.
    fileName: 'KDMX20220305_232324_V06.partial',
    expression: 'min(60, max(-60, REF * CC / ZDR)) + SW',
    expectedCount: 197_881,
    expectedSum: 2_821_458.583,
    gates: [
      { azimuthDeg: 149.25, rangeM: 61_875, value: 39.7771 },
      { azimuthDeg: 161.75, rangeM: 25_125, value: 4.3968 },
      { azimuthDeg: 8.75, rangeM: 38_625, value: 13.7758 },
    ],
  },
];

describe.skipIf(!hasRecordings).each(RECORDINGS)('$fileName', (recording) => {
  const formula = parseFormula(recording.expression);
  let inputs;
  beforeAll(async () => {
    const bytes = readFileSync(getRecordingPath('radar/level2', recording.fileName));
    const [cut] = groupSweepsIntoCuts((await decodeLevel2(bytes)).volume.sweeps);
    inputs = listFormulaInputs(formula).map((product) => ({
      product,
      sweep: findProductSweep(cut, product),
    }));
  });

  it('has the gate count and the sum that MetPy gives', () => {
    const grid = matchInputs(inputs);
    const evaluateRow = createRowEvaluator(formula, grid);
    const values = grid.rows.flatMap((row) => [...evaluateRow(row).values]).filter(Number.isFinite);
    expect(values.length).toBe(recording.expectedCount);
    expect(values.reduce((sum, value) => sum + value)).toBeCloseTo(recording.expectedSum, 2);
  });

  it("draws MetPy's values, to the nearest step, at their positions", () => {
    const patch = createFullPatch(
      createFormulaSweep(formula, inputs, { min: -60, max: 60 }),
      'FORMULA',
    );
    for (const { azimuthDeg, rangeM, value } of recording.gates) {
      expect(samplePatch(patch, azimuthDeg, rangeM).value).toBe(Math.round(value * 2) / 2);
    }
  });
});
