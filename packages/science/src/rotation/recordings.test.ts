import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { assembleMooreVolume } from '@tornado/dev/weather/moore-volume';
import type { Circulation } from '@tornado/model/rotation';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { beforeAll, describe, expect, it } from 'vitest';

import { getDestination, getDistanceM } from '../geodesy.ts';
import { analyzeVolume, readRecordedVolume } from './test/analyzed-volume.ts';

function readExpected(name: string) {
  return JSON.parse(
    readFileSync(getRecordingPath('radar/expected/couplets', `${name}.json`), 'utf8'),
  );
}

async function detectInRecording(relativePath: string) {
  return analyzeVolume(await readRecordedVolume(relativePath)).flatMap(
    (frame) => frame.circulations,
  );
}

describe.skipIf(!hasRecordings)('the tornado-free volumes', () => {
  const circulations: Circulation[] = [];

  beforeAll(async () => {
    for (const relativePath of readExpected('tornado-free')) {
      circulations.push(...(await detectInRecording(relativePath)));
    }
  });

  it('have no TVS-level marker and no debris', () => {
    expect(
      circulations.filter(
        ({ kind, possibleDebris }) => kind === 'tvs' || possibleDebris.length > 0,
      ),
    ).toEqual([]);
  });

  it('have at most 3 meso-level markers in all their frames', () => {
    expect(circulations.length).toBeLessThanOrEqual(3);
  });
});

describe.skipIf(!hasRecordings)('Bridge Creek 1999', () => {
  let tornado: Circulation;

  beforeAll(async () => {
    [tornado] = await detectInRecording('level2/KTLX19990503_235621.gz');
  });

  it('is the first marker, TVS-level within 1.5 km of the reference couplet', () => {
    const expected = readExpected('KTLX19990503_235621.gz').tilts[0].qualityControlled;

    expect(tornado.kind).toBe('tvs');
    expect(getDistanceM(tornado, expected)).toBeLessThan(1500);
  });

  it('is traced through at least 12 tilts', () => {
    expect(tornado.rings.length).toBeGreaterThanOrEqual(12);
  });
});

describe.skipIf(!hasRecordings)('Moore 2013', () => {
  let circulations: Circulation[];
  let expectedTilts;

  beforeAll(() => {
    [{ circulations }] = analyzeVolume(assembleMooreVolume());
    expectedTilts = readExpected('KTLX_20130520_2016_moore').tilts;
  });

  it('is the only TVS-level marker, within 500 m of the reference couplet', () => {
    expect(circulations.filter(({ kind }) => kind === 'tvs')).toHaveLength(1);
    expect(getDistanceM(circulations[0], expectedTilts[0].qualityControlled)).toBeLessThan(500);
  });

  it('has the unsmoothed ΔV on each searched tilt', () => {
    const ringsKt = circulations[0].rings.slice(0, 3).map((ring) => ring.deltaVMps / MPS_PER_KNOT);
    expect(ringsKt).toEqual(expectedTilts.map((tilt) => expect.closeTo(tilt.raw.dvKt, 0)));
  });

  it('has possible debris over the reference gates', () => {
    const [debris] = circulations[0].possibleDebris;

    expect(debris.gateCount).toBeCloseTo(expectedTilts[0].debris.gatesCcBelow080AndDbz35, -1);
    expect(debris.minCorrelation).toBeCloseTo(expectedTilts[0].debris.minCc);
  });
});

describe.skipIf(!hasRecordings)('Winterset 2022', () => {
  let antenna;
  let tornado: Circulation;

  beforeAll(async () => {
    const volume = await readRecordedVolume('level2/KDMX20220305_232324_V06.partial');
    antenna = volume.antenna;
    [tornado] = analyzeVolume(volume)[0].circulations;
  });

  it('is the first marker, TVS-level with possible debris', () => {
    expect(tornado.kind).toBe('tvs');
    expect(tornado.possibleDebris).not.toEqual([]);
  });

  // The marker misses the reference couplet by 1.9 km: see docs/rotation.md. These gates were read
  // from the recording's other moments, which dealiasing does not change.
  it.each([
    { name: 'the widest spectrum, 16 m/s', azimuthDeg: 129.2, rangeM: 28_625 },
    { name: 'a CC of 0.25 in 60 dBZ', azimuthDeg: 129.7, rangeM: 28_875 },
  ])('is within 500 m of $name', ({ azimuthDeg, rangeM }) => {
    expect(getDistanceM(tornado, getDestination(antenna, azimuthDeg, rangeM))).toBeLessThan(500);
  });
});

describe.skipIf(!hasRecordings)('Hurricane Harvey', () => {
  it('has no marker in its eye or its second-trip noise', async () => {
    expect(await detectInRecording('level2/KCRP20170826_044114_V06.partial')).toEqual([]);
  });
});
