import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getDestination, getDistanceM } from '../geodesy.ts';
import { FloodAreaIndex } from './area-index.ts';
import { getCell, getCellCenter, getCellKey, getGuidanceCell } from './cells.ts';
import { findRainCells } from './rain-cells.ts';
import { findRiskAreas } from './risk-areas.ts';

const POSITION = { lat: 35.305, lon: -97.505 };
const SQUARE = [
  [
    [
      [-97.553, 35.257],
      [-97.457, 35.257],
      [-97.457, 35.353],
      [-97.553, 35.353],
      [-97.553, 35.257],
    ],
  ],
];
const GUIDANCE = new Map([[getCellKey(getGuidanceCell(getCell(POSITION))), { 1: 0.04, 3: 0.06 }]]);

function createIndex(inputs) {
  const defaults = { rainfalls: [], guidanceDepthsM: GUIDANCE, warnings: [], reports: [] };
  return new FloodAreaIndex(findRiskAreas({ ...defaults, ...inputs }));
}

function createRainfall(durationHours: number, depthM: number) {
  return { durationHours, cells: [{ ...getCell(POSITION), depthM }] };
}

describe('findRiskAreas', () => {
  test.each([
    [0.0279, undefined],
    [0.0281, 'elevated'],
    [0.0399, 'elevated'],
    [0.0401, 'high'],
    [0.0599, 'high'],
    [0.0601, 'veryHigh'],
  ])('%f m against guidance of 0.04 m gives %s', (depthM, level) => {
    const index = createIndex({ rainfalls: [createRainfall(1, depthM)] });
    expect(index.findArea(POSITION)?.level).toBe(level);
  });

  test('the duration with the larger ratio counts, not the larger depth', () => {
    const index = createIndex({ rainfalls: [createRainfall(1, 0.045), createRainfall(3, 0.05)] });
    expect(index.findArea(POSITION)).toMatchObject({ level: 'high', rain: { durationHours: 1 } });
  });

  test('a default replaces missing guidance, and is flagged', () => {
    const index = createIndex({
      rainfalls: [createRainfall(1, 0.045)],
      guidanceDepthsM: new Map(),
    });
    expect(index.findArea(POSITION).rain).toMatchObject({
      guidanceM: 0.0508,
      isDefaultGuidance: true,
    });
  });

  test.each([
    ['base', 'high'],
    ['considerable', 'veryHigh'],
    ['emergency', 'veryHigh'],
  ])('a %s warning gives %s up to its corner', (level, expectedLevel) => {
    const index = createIndex({ warnings: [{ level, polygons: SQUARE }] });
    expect(index.findArea({ lat: 35.352, lon: -97.552 }).level).toBe(expectedLevel);
    expect(index.findArea({ lat: 35.365, lon: -97.552 })).toBeUndefined();
  });

  test('a warning narrower than a cell is covered along its length', () => {
    const ring = [
      [-97.55, 35.303],
      [-97.45, 35.305],
      [-97.55, 35.307],
      [-97.55, 35.303],
    ];
    const index = createIndex({ warnings: [{ level: 'base', polygons: [[ring]] }] });
    expect(index.findArea(POSITION)?.level).toBe('high');
  });

  test('a warning does not lower the level from rain', () => {
    const index = createIndex({
      rainfalls: [createRainfall(1, 0.1)],
      warnings: [{ level: 'base', polygons: SQUARE }],
    });
    expect(index.findArea(POSITION).level).toBe('veryHigh');
  });

  test.each([0, 45, 90, 180, 270])(
    'a report reaches 1 km and not 2.5 km toward %i°',
    (bearingDeg) => {
      const report = { lat: 35.3, lon: -97.5 };
      const index = createIndex({ reports: [report] });
      expect(index.findArea(getDestination(report, bearingDeg, 1000)).level).toBe('veryHigh');
      expect(index.findArea(getDestination(report, bearingDeg, 2500))).toBeUndefined();
    },
  );

  test('runs cover exactly the cells at risk', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(0.013, 0.04, 0.2), { minLength: 36, maxLength: 36 }),
        (depthsM) => {
          const cells = depthsM.map((depthM, index) => ({
            row: 3497 + Math.floor(index / 6),
            column: -9703 + (index % 6),
            depthM,
          }));
          const index = createIndex({ rainfalls: [{ durationHours: 1, cells }] });
          expect(cells.map((cell) => index.findArea(getCellCenter(cell))?.level)).toEqual(
            depthsM.map((depthM) => ({ 0.04: 'elevated', 0.2: 'veryHigh' })[depthM]),
          );
        },
      ),
    );
  });
});

test('the boundary of adjacent areas has no inner edge', () => {
  // An L of three cells has a perimeter of eight.
  const index = new FloodAreaIndex([
    {
      runs: [
        [0, 0, 1],
        [1, 0, 1],
      ],
    },
    { runs: [[0, 1, 1]] },
  ]);
  const lengthsDeg = index
    .listBoundarySegments()
    .map(([start, end]) => Math.hypot(end[0] - start[0], end[1] - start[1]));
  expect(lengthsDeg.reduce((sum, length) => sum + length)).toBeCloseTo(0.08, 6);
});

describe('findRainCells, with rain at one gate', () => {
  const gateCount = 920;
  const gateArbitrary = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }).map((index) => index + 0.5),
    gateIndex: fc.integer({ min: 0, max: gateCount - 1 }),
  });
  const offsetArbitrary = fc.integer({ min: -49, max: 49 }).map((percent) => percent / 100);

  function findGateCells({ azimuthDeg, gateIndex }) {
    const values = new Float32Array(gateCount).fill(NaN).fill(0.0625, gateIndex, gateIndex + 1);
    const azimuthsDeg = Float32Array.of(azimuthDeg);
    return findRainCells(POSITION, {
      azimuthsDeg,
      gateCount,
      firstGateM: 125,
      gateSpacingM: 250,
      values,
    });
  }

  /** The offsets are fractions of the gate's width and length, from its centre. */
  const getGatePosition = ({ azimuthDeg, gateIndex }, azimuthOffset: number, rangeOffset = 0) =>
    getDestination(POSITION, azimuthDeg + azimuthOffset, 125 + 250 * (gateIndex + rangeOffset));

  test('every position under the gate gets its full depth', () => {
    fc.assert(
      fc.property(
        gateArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (gate, azimuthOffset, rangeOffset) => {
          const cell = getCell(getGatePosition(gate, azimuthOffset, rangeOffset));
          expect(findGateCells(gate)).toContainEqual({ ...cell, depthM: 0.0625 });
        },
      ),
    );
  });

  test('no cell is centred over 1 km from the gate', () => {
    fc.assert(
      fc.property(gateArbitrary, (gate) => {
        const arc = Array.from({ length: 41 }, (_, index) =>
          getGatePosition(gate, index / 40 - 0.5),
        );
        for (const center of findGateCells(gate).map(getCellCenter)) {
          expect(Math.min(...arc.map((position) => getDistanceM(position, center)))).toBeLessThan(
            1000,
          );
        }
      }),
    );
  });
});
