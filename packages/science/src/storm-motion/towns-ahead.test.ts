import { getTowns } from '@tornado/model/towns';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { describe, expect, it } from 'vitest';

import { getDestination } from '../geodesy.ts';
import { findTownsAhead } from './towns-ahead.ts';

/** The Moore tornado at 20:16 UTC on 20 May 2013. */
const origin = { lat: 35.3224, lon: -97.5262, timeMs: Date.parse('2013-05-20T20:16Z') };
const motion = { headingDeg: 90, speedMps: 10 };

function createTown(bearingDeg: number, distanceM: number, population = 0) {
  return {
    name: 'Testville',
    state: 'OK',
    population,
    ...getDestination(origin, bearingDeg, distanceM),
  };
}

describe('findTownsAhead', () => {
  it('reaches a village 12 km ahead after 20 minutes at 10 m/s', () => {
    const [{ arrivalTimeMs }] = findTownsAhead(origin, motion, [createTown(90, 12_000)]);
    expect((arrivalTimeMs - origin.timeMs) / MS_PER_MINUTE).toBeCloseTo(20);
  });

  it("reaches a city's edge before a village nearer than its centre", () => {
    const village = createTown(90, 10_000);
    const city = createTown(90, 12_000, 50_000);
    expect(findTownsAhead(origin, motion, [village, city]).map(({ town }) => town)).toEqual([
      city,
      village,
    ]);
  });

  it('keeps a city that the circulation is still inside, past its centre', () => {
    expect(findTownsAhead(origin, motion, [createTown(270, 2000, 50_000)])).toMatchObject([
      { distanceM: 0, arrivalTimeMs: origin.timeMs },
    ]);
  });

  it.each([
    { name: '20° to the left', bearingDeg: 70, distanceM: 20_000, expectedCount: 1 },
    { name: '25° to the left', bearingDeg: 65, distanceM: 20_000, expectedCount: 0 },
    { name: '35° to the right', bearingDeg: 125, distanceM: 20_000, expectedCount: 1 },
    { name: '40° to the right', bearingDeg: 130, distanceM: 20_000, expectedCount: 0 },
    { name: '44 minutes ahead', bearingDeg: 90, distanceM: 26_400, expectedCount: 1 },
    { name: '46 minutes ahead', bearingDeg: 90, distanceM: 27_600, expectedCount: 0 },
    { name: 'behind', bearingDeg: 270, distanceM: 1000, expectedCount: 0 },
  ])('lists $expectedCount for a village $name', ({ bearingDeg, distanceM, expectedCount }) => {
    expect(findTownsAhead(origin, motion, [createTown(bearingDeg, distanceM)])).toHaveLength(
      expectedCount,
    );
  });

  it('is null for a nearly stationary storm', () => {
    expect(
      findTownsAhead(origin, { headingDeg: 90, speedMps: 2 }, [createTown(90, 1000)]),
    ).toBeNull();
  });

  it('names Oklahoma City and Moore first with the official cell motion of that scan', () => {
    const townsAhead = findTownsAhead(origin, { headingDeg: 53, speedMps: 14.4 }, getTowns());
    expect(townsAhead.slice(0, 2).map(({ town }) => town.name)).toEqual(['Oklahoma City', 'Moore']);
  });
});
