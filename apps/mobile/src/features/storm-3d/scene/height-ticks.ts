import { METERS_PER_FOOT } from '@tornado/model/units';

import type { UnitSystem } from '../../settings/preferences';

const HEIGHT_SCALES = {
  imperial: { unit: 'kft', unitM: 1000 * METERS_PER_FOOT, values: [10, 20, 30, 40, 50] },
  metric: { unit: 'km', unitM: 1000, values: [3, 6, 9, 12, 15] },
};

/** Lowest first. */
export function getHeightTicks(unitSystem: UnitSystem): { heightM: number; label: string }[] {
  const { unit, unitM, values } = HEIGHT_SCALES[unitSystem];
  return values.map((value) => ({
    heightM: value * unitM,
    label: `${value} ${unit}`,
  }));
}
