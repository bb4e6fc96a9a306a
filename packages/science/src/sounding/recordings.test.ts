import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { parseBalloonProfiles } from '@tornado/formats/soundings/iem-balloons';
import { describe, expect, it } from 'vitest';

import { cleanProfile } from './clean-profile.ts';
import { computeIndices } from './indices.ts';
import { getRightMoverMotion } from './kinematics.ts';

/** `[start, end, divisor]` of each value in the text formats that only this test reads. */
const TEXT_COLUMNS = {
  'wyoming-text': {
    pres: [0, 7, 1],
    hght: [7, 14, 1],
    tmpc: [14, 21, 1],
    dwpc: [21, 28, 1],
    drct: [42, 49, 1],
    sknt: [49, 56, 1],
  },
  igra2: {
    pres: [9, 15, 100],
    hght: [16, 21, 1],
    tmpc: [22, 27, 10],
    drct: [40, 45, 1],
    sknt: [46, 51, 5.144],
  },
};

const readText = (path) => readFileSync(getRecordingPath('soundings', path), 'utf8');
const readJson = (path) => JSON.parse(readText(path));

function readTextRow(line, columns) {
  const row = { dwpc: null };
  for (const [name, [start, end, divisor]] of Object.entries(columns)) {
    const value = Number.parseFloat(line.slice(start, end));
    row[name] = value === -9999 ? null : value / divisor;
  }
  return row;
}

function readReportedLevels({ id, raw }) {
  const columns = TEXT_COLUMNS[raw.split('/')[2]];
  if (!columns) {
    return parseBalloonProfiles(readText(raw)).find(({ stationId }) => id.includes(stationId))
      .levels;
  }
  const lines = readText(raw)
    .split('\n')
    .filter((line) => /^ *\d/.test(line));
  const profile = lines.map((line) => readTextRow(line, columns));
  return parseBalloonProfiles(JSON.stringify({ profiles: [{ station: id, profile }] }))[0].levels;
}

describe.skipIf(!hasRecordings)('recorded soundings', () => {
  it.each([
    ['observed/profiles.json', 'indices-observed', 56],
    ['model/columns.json', 'indices-model-columns', 5],
    ['expected/grib-profiles.json', 'indices-grib-profiles', 24],
  ])(
    'matches the reference indices of every profile in %s',
    (path, referenceName, profileCount) => {
      const profiles = readJson(path);
      const references = readJson(`expected/${referenceName}.json`);
      const { tolerances } = readJson('expected/agreement.json');
      expect(profiles).toHaveLength(profileCount);

      for (const { id, levels } of profiles) {
        const { uKt, vKt } = getRightMoverMotion(levels);
        const actual = { ...computeIndices(levels), rmUKt: uKt, rmVKt: vKt };
        const expectedEntries = Object.entries(references[id].reference).filter(
          ([, value]) => value !== null,
        );
        for (const [name, expected] of expectedEntries) {
          const tolerance = Math.max(
            tolerances[name].abs,
            tolerances[name].rel * Math.abs(expected),
          );
          expect
            .soft(Math.abs(actual[name] - expected), `${id} ${name}`)
            .toBeLessThanOrEqual(tolerance);
        }
      }
    },
  );

  it('cleans each IEM response to its expected levels', () => {
    const profiles = readJson('observed/profiles.json').filter(({ id }) => id.startsWith('iem_'));
    expect(profiles).toHaveLength(19);

    for (const profile of profiles) {
      const actualValues = cleanProfile(readReportedLevels(profile)).flatMap(Object.values);
      const expectedValues = profile.levels.flatMap(Object.values);
      expect(actualValues, profile.id).toEqual(
        expectedValues.map((value) => expect.closeTo(value, 1)),
      );
    }
  });

  it('refuses the five unusable profiles with their reasons', () => {
    const profiles = readJson('expected/rejected-profiles.json');
    expect(profiles).toHaveLength(5);

    for (const profile of profiles) {
      const levels = readReportedLevels(profile);
      expect(() => cleanProfile(levels), profile.id).toThrow(profile.reason);
    }
  });
});
