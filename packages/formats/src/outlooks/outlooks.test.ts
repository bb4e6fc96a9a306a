import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseIemDiscussions } from './iem-discussions.ts';
import { parseOutlookLayer } from './spc-outlook.ts';

const TRIANGLE = JSON.parse('[[[-98,35],[-97,35],[-97,36],[-98,35]]]');

function createFeature(LABEL: string, coordinates = TRIANGLE) {
  const times = { ISSUE: '202605170610', VALID: '202605171200', EXPIRE: '202605181200' };
  return {
    geometry: { type: 'Polygon', coordinates },
    properties: { DN: 2, LABEL, LABEL2: '', ...times },
  };
}

test('outlook times are read as UTC', () => {
  expect(parseOutlookLayer({ features: [createFeature('MRGL')] })).toMatchObject({
    issueTimeMs: Date.parse('2026-05-17T06:10Z'),
    startTimeMs: Date.parse('2026-05-17T12:00Z'),
    expiryTimeMs: Date.parse('2026-05-18T12:00Z'),
  });
});

test('an area is kept whatever its label', () => {
  fc.assert(
    fc.property(fc.string(), (label) => {
      const { areas } = parseOutlookLayer({ features: [createFeature(label)] });
      expect(areas).toEqual([{ label, name: label, polygons: [TRIANGLE] }]);
    }),
  );
});

test('one malformed area rejects the layer', () => {
  const features = [createFeature('MRGL'), createFeature('HIGH', [[[-98, 35]]])];
  expect(() => parseOutlookLayer({ features })).toThrow(FormatError);
});

test('arbitrary JSON never reads as an outlook without risk', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (features) => {
      expect(() => parseOutlookLayer({ features })).toThrow(FormatError);
    }),
  );
});

test('an empty list of discussions has no problems', () => {
  expect(parseIemDiscussions({ features: [] })).toEqual({ items: [], problems: [] });
});

describe.skipIf(!hasRecordings)('recordings', () => {
  const readJson = (name: string) =>
    JSON.parse(readFileSync(getRecordingPath('feeds', name), 'utf8'));

  test.each([
    ['day1otlk_cat_20240506_high.lyr', 'TSTM MRGL SLGT ENH MDT HIGH'],
    ['day1otlk_cat_20260517.nolyr', 'TSTM MRGL SLGT ENH'],
    ['day2otlk_cat_20260517.nolyr', 'TSTM MRGL SLGT ENH MDT'],
    ['day3otlk_cat_20260517.nolyr', 'TSTM MRGL SLGT'],
    ['day1otlk_torn_20211211_sign.nolyr', '0.02 0.05 0.10 0.15 SIGN'],
    ['day1otlk_torn_20261122', '0.02'],
    ['day2otlk_torn_20261121_empty', ''],
  ])('%s has the areas "%s"', (name, expectedLabels) => {
    const { areas } = parseOutlookLayer(readJson(`spc/${name}.geojson`));
    expect(areas.map(({ label }) => label).join(' ')).toBe(expectedLabels);
  });

  test.each([parseOutlookLayer, parseIemDiscussions])('%o rejects an error reply', (parseReply) => {
    expect(() => parseReply(readJson('spc/arcgis_error_400.json'))).toThrow(FormatError);
  });

  test('discussions keep a missing watch probability as null', () => {
    const { items } = parseIemDiscussions(readJson('iem/spc_mcd_20261122.geojson'));
    expect(items.map((item) => item.watchProbabilityPercent)).toEqual([20, 20, 20, null, 5]);
  });
});
