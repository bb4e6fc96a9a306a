import { expect, test } from 'vitest';

import { createRoadFloodEndpoint } from './road-flood.ts';

test.each([
  [[3533, -9750, 2], true],
  [[1e308, -9750, 2], false],
  [[3533, -9750, -1], false],
])('the validity of the run %j is %s', (run, isValid) => {
  const areasSchema = createRoadFloodEndpoint('KTLX').valueSchema.shape.areas;
  expect(areasSchema.safeParse([{ level: 'high', runs: [run] }]).success).toBe(isValid);
});
