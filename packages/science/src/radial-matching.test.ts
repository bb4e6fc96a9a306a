import { describe, expect, it } from 'vitest';

import { matchRadials } from './radial-matching.ts';

function matchAzimuths(targetDeg: number[], sourceDeg: number[]) {
  return [...matchRadials(Float32Array.from(targetDeg), Float32Array.from(sourceDeg))];
}

describe('matchRadials', () => {
  it('matches by azimuth when the sweeps start at different azimuths', () => {
    expect(matchAzimuths([11.1, 12.1, 10.1], [10, 11, 12])).toEqual([1, 2, 0]);
  });

  it('matches across north in both directions', () => {
    expect(matchAzimuths([0.1], [0.9, 180, 359.9])).toEqual([2]);
    expect(matchAzimuths([359.9], [0.1, 180, 359.1])).toEqual([0]);
  });

  it('returns -1 inside a gap in the source', () => {
    expect(matchAzimuths([10, 50], [10, 90])).toEqual([0, -1]);
  });

  it('returns -1 for an empty source', () => {
    expect(matchAzimuths([10], [])).toEqual([-1]);
  });
});
