import * as fc from 'fast-check';

import { formatColor } from '../color-table.ts';

const channel = fc.integer({ min: 0, max: 255 });
const color = fc
  .tuple(channel, channel, channel, fc.oneof(fc.constant(255), channel))
  .map(formatColor);

/** Quarters, like the values of gates, so that stops often coincide with each other and with them. */
export const valueArbitrary = fc.integer({ min: -160, max: 160 }).map((quarters) => quarters / 4);

const stop = fc.oneof(
  fc.record({ value: valueArbitrary, color }),
  fc.record({ value: valueArbitrary, color, endColor: color }),
  fc.record({ value: valueArbitrary, color }).map((flat) => ({ ...flat, endColor: flat.color })),
);

export const colorTableArbitrary = fc.record({
  stops: fc
    .array(stop, { minLength: 1, maxLength: 12 })
    .map((stops) => stops.toSorted((first, second) => first.value - second.value)),
  bandStep: fc.constantFrom(undefined, undefined, 0.5, 2.5, 7),
  extendsBelow: fc.boolean(),
  rangeFoldedColor: color,
});
