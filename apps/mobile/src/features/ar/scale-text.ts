import { METERS_PER_INCH } from '@tornado/model/units';

import type { createUnitFormat } from '../settings/unit-format';

const MODEL_UNITS = {
  imperial: { label: '1 in', lengthM: METERS_PER_INCH },
  metric: { label: '1 cm', lengthM: 0.01 },
};
/** Shorter distances are given in feet or metres. */
const MIN_LONG_DISTANCE_M = 1000;

/** A map scale such as "1 in = 2.3 mi", for a grid `gridWidthM` wide on a disc of `radiusM`. */
export function formatScale(
  gridWidthM: number,
  radiusM: number,
  format: ReturnType<typeof createUnitFormat>,
): string {
  const { label, lengthM } = MODEL_UNITS[format.unitSystem];
  const groundM = (lengthM * gridWidthM) / (2 * radiusM);
  const quantity = groundM < MIN_LONG_DISTANCE_M ? 'height' : 'distance';
  return `${label} = ${format.formatQuantity(quantity, groundM)}`;
}
