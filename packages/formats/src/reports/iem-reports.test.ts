import { hasRecordings } from '@tornado/dev/recordings';
import { readFeedRecording } from '@tornado/dev/weather/alerts/recorded-alerts';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseIemReports } from './iem-reports.ts';

const HAIL = {
  type: 'H',
  magf: 2,
  unit: 'INCH',
  qualifier: 'm',
  city: '3 NNW MOORE',
  valid: '2013-05-20T20:06:00Z',
  lat: 35.38,
  lon: -97.51,
};

const parseReports = (...reports) =>
  parseIemReports({ features: reports.map((properties) => ({ properties })) });

it('converts a report to SI units and readable text', () => {
  expect(parseReports(HAIL).items).toMatchObject([
    { type: 'hail', magnitude: 0.0508, isMeasured: true, locationName: '3 mi NNW of Moore' },
  ]);
});

it('gives no magnitude for an unknown unit', () => {
  expect(parseReports({ ...HAIL, unit: 'cm' }).items).toMatchObject([{ magnitude: null }]);
});

it('lists a repeated report once', () => {
  expect(parseReports(HAIL, HAIL).items).toHaveLength(1);
});

it('keeps a valid report beside any malformed one', () => {
  const changes = fc.dictionary(fc.constantFrom(...Object.keys(HAIL)), fc.jsonValue());
  const [expectedReport] = parseReports(HAIL).items;
  fc.assert(
    fc.property(changes, (change) => {
      expect(parseReports({ ...HAIL, ...change }, HAIL).items).toContainEqual(expectedReport);
    }),
  );
});

it.skipIf(!hasRecordings)('reads every severe report of 26 April 2024', () => {
  const { features } = readFeedRecording('iem/lsr_20240426T12Z_24h.geojson');
  const reports = features.flatMap(({ properties }) => parseReports(properties).items);
  const { tornado, hail, wind } = Object.groupBy(reports, ({ type }) => type);
  expect([tornado.length, hail.length, wind.length]).toEqual([150, 103, 48]);
});
