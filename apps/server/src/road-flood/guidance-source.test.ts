import { MS_PER_HOUR } from '@tornado/model/units';
import { getCell } from '@tornado/science/flood/cells';
import { expect, test } from 'vitest';

import { describeGuidance } from './guidance-source.ts';

const HOUSTON = { lat: 29.87, lon: -95.37 };
const GALVESTON = { lat: 29.37, lon: -94.87 };
const OPEN_SEA = { lat: 28.12, lon: -94.12 };
const NO_DEPTHS = { 1: null, 3: null };

function createBlock(position, depthsM) {
  return {
    cell: getCell(position),
    value: depthsM && { issueTimeMs: 0, depthsM },
    hasError: false,
  };
}

const COMPLETE_BLOCK = createBlock(HOUSTON, { 1: 0.04, 3: 0.06 });

test.each([
  ['no values at sea', 'current', createBlock(OPEN_SEA, NO_DEPTHS)],
  ['no values at a town', 'partial', createBlock(GALVESTON, NO_DEPTHS)],
  ['one duration at a town', 'partial', createBlock(GALVESTON, { 1: null, 3: 0.06 })],
  ['no grid at a town', 'partial', createBlock(GALVESTON, null)],
])('guidance with %s is %s', (_, status, block) => {
  expect(describeGuidance([COMPLETE_BLOCK, block], MS_PER_HOUR)).toEqual({ status, timeMs: 0 });
});

test.each([
  [17, 'current'],
  [19, 'stale'],
])('guidance %i hours old is %s', (ageHours, status) => {
  expect(describeGuidance([COMPLETE_BLOCK], ageHours * MS_PER_HOUR).status).toBe(status);
});
