import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import { findNearestNode } from '@tornado/formats/grib2/lambert-grid';
import { readModelColumn } from '@tornado/formats/soundings/rap';
import { assembleModelProfile } from '@tornado/science/sounding/model-profile';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startSoundingBackend } from '../../test/sounding-backend.ts';
import { decodeRapMessage } from './decode-task.ts';
import { packHour, unpackNode } from './packed-hour.ts';

/** The newer run, which the server prefers for 22:00, is absent from the bucket. */
const OLDER_RUN_KEY = 'rap.20260512/rap.t20z.awp130pgrbf02.grib2';

const readRecording = (path) => readFileSync(getRecordingPath('soundings', path));

function readExpectedProfiles(fileName) {
  const profiles = JSON.parse(readRecording('expected/grib-profiles.json').toString());
  return profiles.filter(({ raw }) => raw.includes(fileName));
}

function expectLevels(levels, profile) {
  expect(levels.flatMap(Object.values), profile.id).toEqual(
    profile.levels.flatMap(Object.values).map((value) => expect.closeTo(value, 1)),
  );
}

describe.skipIf(!hasRecordings)('recorded soundings', () => {
  let bucket;
  let backend;
  beforeAll(async () => {
    bucket = await startMemoryBucket();
    for (const suffix of ['', '.idx']) {
      bucket.putObject(
        OLDER_RUN_KEY + suffix,
        readRecording(`model/derived/rap-shaped-standin.grib2${suffix}`),
      );
    }
    backend = await startSoundingBackend({ RAP_BUCKET_URL: bucket.url });
  });
  afterAll(() => Promise.all([backend.stop(), bucket.stop()]));

  it('serves the expected profiles from a full-size RAP file', async () => {
    const profiles = readExpectedProfiles('rap-shaped');
    expect(profiles).toHaveLength(12);
    for (const profile of profiles)
      expectLevels((await backend.requestSounding(profile)).body.levels, profile);
  });

  it('falls back to an older run when the newest is not published', async () => {
    const { body } = await backend.requestSounding({ lat: 35, lon: -97 });
    expect(body).toMatchObject({
      validTimeMs: Date.parse('2026-05-12T22:00Z'),
      source: { forecastHour: 2 },
    });
  });

  it('assembles the expected profiles from a real Eta file', async () => {
    const profiles = readExpectedProfiles('eta_');
    const { layout, rows } = await packHour(await decodeRapMessage(readRecording(profiles[0].raw)));
    expect(profiles).toHaveLength(12);
    for (const profile of profiles) {
      const node = findNearestNode(layout.grid, profile);
      const valuesByName = unpackNode(layout, rows[node.row], node.column);
      // Unlike RAP, Eta has no 2 m dewpoint field.
      valuesByName.set('DPT:2 m above ground', profile.levels[0].tdC + 273.15);
      const column = readModelColumn(valuesByName);
      expectLevels(assembleModelProfile(column, node.windRotationDeg), profile);
    }
  });

  it('serves Norman’s balloon, marked as truncated, for the Bridge Creek tornado', async () => {
    const { body } = await backend.requestSounding(
      { lat: 35.23, lon: -97.73 },
      '1999-05-03T23:56Z',
    );
    expect(body).toMatchObject({
      validTimeMs: Date.parse('1999-05-04T00:00Z'),
      source: { kind: 'balloon', stationId: 'KOUN' },
      placeName: 'Norman, OK',
      isTruncated: true,
      mlcape: expect.closeTo(2354, -2),
    });
  });

  it('skips the unusable balloon of Lake Charles for the next nearest', async () => {
    const { body } = await backend.requestSounding(
      { lat: 30.13, lon: -93.22 },
      '1999-05-04T00:00Z',
    );
    expect(body.source.stationId).toBe('KSHV');
  });

  it('finds an Alaskan station under its older id', async () => {
    const { body } = await backend.requestSounding(
      { lat: 71.29, lon: -156.78 },
      '1999-05-04T00:00Z',
    );
    expect(body.source.stationId).toBe('PBRW');
  });
});
