// Expected values were made with MetPy.
import { globSync, readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { METERS_PER_FOOT, MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import geographicLib from 'geographiclib-geodesic';
import { describe, expect, it } from 'vitest';

import { decodeLevel3 } from './decode.ts';

const KNOT_PRODUCT_CODES = [27, 56];
const RADIAL_PRODUCT_CODES = [19, 27, 56, 94, 99, 153, 154, 159, 161, 163, 165, 177];
const CATEGORIES = { MDA: 'lowBased', 'MDA (Elev.)': 'elevated', 'MDA (Weak)': 'weak' };
const BOUNDS = { '<': 'atMost', '>': 'atLeast' };

const expectedProducts = globSync(getRecordingPath('radar/expected/level3/*/*.json')).map((path) =>
  JSON.parse(readFileSync(path, 'utf8')),
);

const selectProducts = (...productCodes) =>
  expectedProducts.filter(({ productCode }) => productCodes.includes(productCode));
const decodeRecording = (file) => decodeLevel3(readFileSync(getRecordingPath('radar', file)));

const matchKnots = (knots) => expect.closeTo(knots * MPS_PER_KNOT, 6);
const matchKilofeet = (kilofeet) => expect.closeTo(kilofeet * 1000 * METERS_PER_FOOT, 6);
const matchLength = ({ value, bound }) => ({
  valueM: matchKilofeet(value),
  bound: BOUNDS[bound] ?? 'exact',
});
const matchPosition = ({ lat, lon }) => ({
  lat: expect.closeTo(lat, 3.9),
  lon: expect.closeTo(lon, 3.9),
});
const matchMotion = (row) =>
  typeof row?.fromDeg === 'number'
    ? { headingDeg: (row.fromDeg + 180) % 360, speedMps: matchKnots(row.speedKt) }
    : null;

/** Kilometres east and north of the antenna, to the metre. */
function getOffsetKm(antenna, { lat, lon }) {
  const { s12, azi1 } = geographicLib.Geodesic.WGS84.Inverse(antenna.lat, antenna.lon, lat, lon);
  const azimuthRad = azi1 * RADIANS_PER_DEGREE;
  // Adding 0 turns -0 into 0.
  return [Math.sin(azimuthRad), Math.cos(azimuthRad)].map(
    (part) => Math.round(part * s12) / 1000 + 0,
  );
}

describe.skipIf(!hasRecordings)('recorded Level III products', () => {
  it.each(selectProducts(...RADIAL_PRODUCT_CODES))('decodes every gate of $file', (expected) => {
    const { field, levels, elevationDeg } = decodeRecording(expected.file);
    const unit = KNOT_PRODUCT_CODES.includes(expected.productCode) ? MPS_PER_KNOT : 1;
    const { rays, gates, rawCrc32, valid, sum, samples } = expected.radial;
    const validValues = field.values.filter((value) => !Number.isNaN(value));

    expect(elevationDeg).toBeCloseTo(expected.metadata.el_angle ?? elevationDeg);
    expect([field.azimuthsDeg.length, field.gateCount]).toEqual([rays, gates]);
    expect(crc32(levels)).toBe(rawCrc32);
    expect(validValues.length).toBe(valid);
    expect(validValues.reduce((total, value) => total + value, 0) / unit).toBeCloseTo(sum, 0);
    for (const [radialIndex, startAzimuthDeg, gateIndex, , value] of samples) {
      expect(field.values[radialIndex * gates + gateIndex] / unit).toBeCloseTo(value, 3);
      const centreOffsetDeg = (field.azimuthsDeg[radialIndex] - startAzimuthDeg + 360) % 360;
      expect(Math.abs(centreOffsetDeg - 180 / rays)).toBeLessThan(0.11);
    }
  });

  it.each(selectProducts(58, 61, 141))('decodes the header of $file', (expected) => {
    expect(decodeRecording(expected.file)).toMatchObject({
      productCode: expected.productCode,
      antenna: { ...matchPosition(expected), elevationM: matchKilofeet(expected.heightFt / 1000) },
      vcp: expected.vcp,
      volumeTimeMs: Date.parse(expected.metadata.vol_time),
      generationTimeMs: Date.parse(expected.metadata.prod_time),
      problems: [],
    });
  });

  it.each(selectProducts(141))('decodes the mesocyclones of $file', ({ file, symbols, rows }) => {
    expect(decodeRecording(file).markers).toMatchObject(
      rows.map((row, index) => ({
        ...matchPosition(symbols[index]),
        category: CATEGORIES[symbols[index].type],
        radiusM: symbols[index].radiusKm * 1000,
        attributes: {
          circulationId: row.id,
          stormId: row.stormId,
          strengthRank: Number(row.rank.replace('L', '')),
          lowLevelRotationalVelocityMps: matchKnots(row.lowRvKt),
          lowLevelDeltaVMps: matchKnots(row.lowDvKt),
          maxRotationalVelocityMps: matchKnots(row.maxRvKt),
          maxRotationHeightM: matchKilofeet(row.maxRvKft),
          baseHeight: matchLength(row.baseKft),
          depth: matchLength(row.depthKft),
          motion: matchMotion(row),
        },
      })),
    );
  });

  it.each(selectProducts(61))('decodes the TVS of $file', ({ file, symbols, rows }) => {
    expect(decodeRecording(file).markers).toEqual(
      rows.map((row, index) => ({
        ...matchPosition(symbols[index]),
        isElevated: false,
        attributes: {
          stormId: row.stormId,
          lowLevelDeltaVMps: matchKnots(row.lowDvKt),
          meanDeltaVMps: matchKnots(row.avgDvKt),
          maxDeltaVMps: matchKnots(row.maxDvKt),
          maxDeltaVHeightM: matchKilofeet(row.maxDvKft),
          baseHeight: matchLength(row.baseKft),
          topHeight: matchLength(row.topKft),
          depth: matchLength(row.depthKft),
        },
      })),
    );
  });

  it.each(selectProducts(58))('decodes the storm cells of $file', (expected) => {
    expect(decodeRecording(expected.file)).toMatchObject({
      meanCellMotion: matchMotion(expected.meanMotion),
      markers: expected.symbols.map((symbol) => ({
        ...matchPosition(symbol),
        stormId: symbol.stormId,
        motion: matchMotion(expected.rows.find((row) => row.stormId === symbol.stormId)),
      })),
    });
  });

  it.each(selectProducts(58, 141))('decodes every track point of $file', ({ file, symbols }) => {
    const { antenna, markers } = decodeRecording(file);
    const tracks = markers.map(({ pastTrack, forecastTrack }) => ({
      past: pastTrack.map((point) => getOffsetKm(antenna, point)),
      forecast: forecastTrack.map((point) => getOffsetKm(antenna, point)),
    }));
    expect(tracks).toEqual(symbols.map(({ past = [], forecast = [] }) => ({ past, forecast })));
  });

  it('reads the forecast interval from the table', () => {
    const { markers } = decodeRecording('level3/other/TLX_NST_2026_07_10_05_08_45');
    expect(markers[0].forecastIntervalMs).toBe(15 * 60_000);
  });

  it('reads the motion that a storm-relative product subtracted', () => {
    const file = 'level3/KTLX_20130520_2016_moore/KOUN_SDUS54_N0STLX_201305202016';
    expect(decodeRecording(file).subtractedMotion).toEqual({ fromDeg: 236.1, speedKt: 27.1 });
  });

  it('names the code of an unsupported product', () => {
    expect(() => decodeRecording('level3/other/AMX_NVW_2026_07_10_04_57_17')).toThrow(
      'product code 48 is not supported',
    );
  });
});
