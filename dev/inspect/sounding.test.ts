import { expect, it } from 'vitest';

import { simulateProfile } from '../weather/soundings/atmosphere.ts';
import { soundingInspector } from './sounding.ts';

const LEVELS = simulateProfile({ lat: 35.3, lon: -97.3 });

const inspectText = (text) => soundingInspector.inspect({ bytes: Buffer.from(text) });

it('prints the indices of a list of levels', () => {
  // The simulated wind is (-4, 9) m/s at the ground and (21, 15) m/s at 6 km.
  expect(inspectText(JSON.stringify(LEVELS)).shear06Kt).toBeCloseTo(49.98, 1);
});

it('reads a top-down list with a byte order mark as it reads a clean one', () => {
  const text = `\uFEFF${JSON.stringify(LEVELS.toReversed())}`;
  expect(inspectText(text)).toEqual(inspectText(JSON.stringify(LEVELS)));
});
