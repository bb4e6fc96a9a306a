import { describe, expect, it } from 'vitest';

import { createScanDetail, getScanSummary } from '../test/manual-frame-source';
import { buildFrames, findFrameIndex } from './timeline';

function createScans(...optionsByScan) {
  return optionsByScan.map((options, scanIndex) => {
    const detail = createScanDetail(scanIndex, options);
    return { ...getScanSummary(detail), detail };
  });
}

function listFrameNames(scans, product, tiltDeg) {
  const frames = buildFrames(scans, product, tiltDeg);
  return frames.map(({ scan, cutIndex }) => `${scans.indexOf(scan)}/${cutIndex}`);
}

describe('buildFrames', () => {
  it('has a frame for each repeat of the lowest tilt', () => {
    expect(listFrameNames(createScans({}, {}), 'REF', 0.5)).toEqual(['0/0', '0/2', '1/0', '1/2']);
  });

  it('takes the nearest tilt after a change of scan plan', () => {
    const scans = createScans({ tiltsDeg: [0.5, 0.9, 1.3, 4] }, { tiltsDeg: [0.5, 1.5, 2.5] });
    expect(listFrameNames(scans, 'REF', 1.3)).toEqual(['0/2', '1/1']);
  });

  it('skips a volume that ended below the selected tilt', () => {
    const scans = createScans({}, { tiltsDeg: [0.5, 1.5] }, {});
    expect(listFrameNames(scans, 'REF', 4)).toEqual(['0/3', '2/3']);
  });

  it('takes the highest tilt when no volume reaches the selected one', () => {
    expect(listFrameNames(createScans({}), 'REF', 19.5)).toEqual(['0/3']);
  });

  it('skips a volume that lacks the product', () => {
    expect(listFrameNames(createScans({ isDualPol: false }, {}), 'CC', 4)).toEqual(['1/3']);
  });
});

describe('findFrameIndex', () => {
  it('stays in the volume when the previous volume has a sweep nearer in time', () => {
    const plan = { tiltsDeg: [0.5, 1, 2, 3, 4, 5, 6] };
    const scans = createScans(plan, plan);
    expect(findFrameIndex(buildFrames(scans, 'REF', 6), scans[1].startTimeMs)).toBe(1);
  });

  it('selects the oldest frame for a time before the timeline', () => {
    expect(findFrameIndex(buildFrames(createScans({}, {}), 'REF', 0.5), 0)).toBe(0);
  });
});
