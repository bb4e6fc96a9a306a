import { readdirSync, readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';

import { readFileOrChunks } from '@tornado/dev/inspect/read-input';
import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { describe, expect, test } from 'vitest';

import { decodeLevel2 } from './decode.ts';

const EXPECTED_DIRECTORY = 'radar/expected/level2';
const FILE_PATTERN_BY_PROBLEM = {
  // The top sweep of the 1995 volume has only 336 radials.
  'missing-radials': /KLOT1995|single_chunk/,
  'incomplete-volume': /partial|single_chunk|KHDX/,
  'no-radials': /KJGX|KJKL/,
};

function describeMoment({ codes, gateCount, firstGateM, gateSpacingM, scale, offset }) {
  const bytes = Buffer.copyBytesFrom(codes);
  const rawCrc32 = crc32(codes.BYTES_PER_ELEMENT === 2 ? bytes.swap16() : bytes);
  return { gateCount, firstGateM, gateSpacingM, scale, offset, rawCrc32 };
}

function describeExpectedMoment({ gates, firstGateM, spacingM, scale, offset, rawCrc32 }) {
  // The 1999 Doppler sweeps point to a reflectivity block of no gates, which the decoder omits.
  if (gates === 0) return undefined;
  const geometry = { gateCount: gates, firstGateM, gateSpacingM: spacingM };
  return { ...geometry, scale: expect.closeTo(scale, 3), offset, rawCrc32 };
}

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

function describeSweep(sweep) {
  return {
    elevationNumber: sweep.elevationNumber,
    targetElevation: sweep.targetElevationDeg,
    meanElevation: sweep.elevationDeg,
    rays: sweep.azimuthsDeg.length,
    firstAzimuth: sweep.azimuthsDeg[0],
    lastAzimuth: sweep.azimuthsDeg.at(-1),
    start: new Date(sweep.startTimeMs).toISOString(),
    end: new Date(sweep.endTimeMs).toISOString(),
    nyquistMs: [...new Set(sweep.nyquistMps.toSorted())],
    moments: mapValues(sweep.moments, describeMoment),
  };
}

function describeExpectedSweep(sweep) {
  return {
    ...sweep,
    targetElevation: sweep.targetElevation === null ? null : expect.closeTo(sweep.targetElevation),
    meanElevation: expect.closeTo(sweep.meanElevation, 3),
    firstAzimuth: expect.closeTo(sweep.firstAzimuth, 3),
    lastAzimuth: expect.closeTo(sweep.lastAzimuth, 3),
    nyquistMs: sweep.nyquistMs.map((nyquistMps) => expect.closeTo(nyquistMps)),
    moments: mapValues(sweep.moments, describeExpectedMoment),
  };
}

function getExpectedProblemCodes({ file }) {
  return Object.keys(FILE_PATTERN_BY_PROBLEM).filter((code) =>
    FILE_PATTERN_BY_PROBLEM[code].test(file),
  );
}

describe.skipIf(!hasRecordings)('recorded Level II files', () => {
  const fileNames = hasRecordings ? readdirSync(getRecordingPath(EXPECTED_DIRECTORY)) : [];

  test.each(fileNames)('matches Py-ART and MetPy on %s', async (fileName) => {
    const expected = JSON.parse(
      readFileSync(getRecordingPath(EXPECTED_DIRECTORY, fileName), 'utf8'),
    );

    const { volume, problems } = await decodeLevel2(
      readFileOrChunks(getRecordingPath('radar', expected.file)),
    );

    expect(volume.sweeps.map(describeSweep)).toEqual(expected.sweeps.map(describeExpectedSweep));
    expect(problems.map((problem) => problem.code)).toEqual(getExpectedProblemCodes(expected));
    if (expected.site) expect(volume.siteId).toBe(expected.site);
    if (expected.vcp) expect(volume.vcp).toBe(expected.vcp);
    if (expected.lat) {
      expect(volume.antenna.lat).toBeCloseTo(expected.lat, 3);
      expect(volume.antenna.lon).toBeCloseTo(expected.lon, 3);
    }
  });
});
