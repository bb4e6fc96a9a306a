import { expect, test } from 'vitest';

import { createUnitFormat } from './unit-format';

test.each([
  ['distance', 22_370, '13.9 mi', '22.4 km'],
  ['distance', 460_000, '286 mi', '460 km'],
  ['height', 3048, '10,000 ft', '3,048 m'],
  ['width', 1737.36, '1,900 yd', '1,737 m'],
  ['precipitation', 0.04445, '1.75 in', '44 mm'],
  ['velocity', -25.72, '−50 kt', '−26 m/s'],
  ['velocity', -0.1, '0 kt', '0 m/s'],
  ['speed', 89.408, '200 mph', '322 km/h'],
  ['temperature', 30, '86°F', '30°C'],
  ['temperature', -40, '−40°F', '−40°C'],
  ['height', NaN, '—', '—'],
] as const)('a %s of %d reads %s or %s', (quantity, baseValue, imperial, metric) => {
  expect(createUnitFormat('imperial').formatQuantity(quantity, baseValue)).toBe(imperial);
  expect(createUnitFormat('metric').formatQuantity(quantity, baseValue)).toBe(metric);
});
