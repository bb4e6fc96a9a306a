import type { PolarField } from '@tornado/model/volume';

/** Statistics of the gates that hold a value; `min` and `max` are null when none does. */
export function summarizeField({ values }: PolarField) {
  let valid = 0;
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    if (Number.isNaN(value)) continue;
    valid++;
    sum += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return valid > 0 ? { valid, min, max, sum } : { valid, min: null, max: null, sum };
}

/** One array for each radial, to two decimals, with null for no data. */
export function listGateValues({ values, azimuthsDeg, gateCount }: PolarField) {
  return Array.from(azimuthsDeg.keys(), (radialIndex) => {
    const radial = values.subarray(radialIndex * gateCount, (radialIndex + 1) * gateCount);
    return Array.from(radial, (value) =>
      Number.isNaN(value) ? null : Math.round(value * 100) / 100,
    );
  });
}
