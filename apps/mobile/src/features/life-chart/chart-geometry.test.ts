import { MS_PER_MINUTE } from '@tornado/model/units';
import { expect, test } from 'vitest';

import { getRowDeltaVMps, layOutColumns, listTickTimesMs, mergeSpans } from './chart-geometry';

const createSpan = (startMinute, endMinute) => ({
  startTimeMs: startMinute * MS_PER_MINUTE,
  endTimeMs: endMinute * MS_PER_MINUTE,
});

// Rows are 762 m (2,500 ft) tall, so these rings are at the centres of rows 1 and 3.
const ROTATION = {
  rings: [
    { beamHeightM: 1143, deltaVMps: 60 },
    { beamHeightM: 2667, deltaVMps: 40 },
  ],
};

test('a row between two rings is interpolated', () => {
  expect(getRowDeltaVMps(ROTATION, 2)).toBeCloseTo(50);
});

test('rows below the lowest beam and above the highest ring have no value', () => {
  expect([0, 4].map((rowIndex) => getRowDeltaVMps(ROTATION, rowIndex))).toEqual([null, null]);
});

test('columns leave a gap where scans are missing', () => {
  const samples = [10, 14, 40, 44].map((minute) => ({ timeMs: minute * MS_PER_MINUTE }));
  expect(mergeSpans(layOutColumns(samples))).toEqual([createSpan(8, 17), createSpan(37, 46)]);
});

test('a four-hour axis has a tick on each hour', () => {
  const minutes = listTickTimesMs(createSpan(20, 260)).map((timeMs) => timeMs / MS_PER_MINUTE);
  expect(minutes).toEqual([60, 120, 180, 240]);
});
