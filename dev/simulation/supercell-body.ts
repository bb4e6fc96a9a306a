import { createEllipsoid, type Ellipsoid } from './echo-shape.ts';
import { createUniformPicker } from './noise.ts';

/** The masses of precipitation in a supercell, relative to its vortex axis. */
export function createBodyParts(seed: number): Ellipsoid[] {
  const pickBetween = createUniformPicker(`supercell shape ${seed}`);
  const length = pickBetween(0.85, 1.3);
  const width = pickBetween(0.8, 1.12);

  const createFlankingTower = (index: number) =>
    createEllipsoid({
      peakDbz: pickBetween(34, 44) - 6 * index,
      centerKm: [-8.5 - pickBetween(6, 8) * index, -2.5 - pickBetween(2.5, 5.5) * index, 4 - index],
      radiiKm: [6.5 - 1.3 * index, pickBetween(2.4, 3.6), 6 - index, 7],
      angleDeg: pickBetween(15, 40),
    });

  const parts = {
    hailCore: createEllipsoid({
      peakDbz: 60,
      centerKm: [4.5, 8, 2],
      radiiKm: [16 * length, 8.5 * width, 14, 20],
      angleDeg: pickBetween(12, 36),
    }),
    forwardFlank: createEllipsoid({
      peakDbz: pickBetween(46, 52),
      centerKm: [18 * length, 6, 1],
      radiiKm: [28 * length, 11.5, 15, 20],
      angleDeg: pickBetween(-6, 6),
    }),
    leftFlank: createEllipsoid({
      peakDbz: pickBetween(42, 51),
      centerKm: [18, 17.5 * width, 1],
      radiiKm: [27, 9 * width, 15, 20],
      angleDeg: 32 * width,
    }),
    lightRain: createEllipsoid({
      peakDbz: 32,
      centerKm: [29 * length, 13 * width, 3],
      radiiKm: [38 * length, 24 * width, 10, 11],
      angleDeg: 12,
    }),
    rearFlankDrizzle: createEllipsoid({
      peakDbz: pickBetween(18, 32),
      centerKm: [-4, 4, 2],
      radiiKm: [12, 7.5, 9, 12],
      angleDeg: 65,
    }),
    updraftTower: createEllipsoid({
      peakDbz: 59,
      centerKm: [3, 2.5, 7],
      radiiKm: [14, 11, 9, 6.5],
      angleDeg: 10,
    }),
    backShearedAnvil: createEllipsoid({
      peakDbz: 37,
      centerKm: [8, 3, 11.3],
      radiiKm: [26, 20, 2.6, 3.2],
      angleDeg: 5,
    }),
    anvil: createEllipsoid({
      peakDbz: 32,
      centerKm: [32, 8, 10.3],
      radiiKm: [46, 25, 2.8, 4.5],
      angleDeg: 6,
    }),
  };
  return [...Object.values(parts), ...[0, 1, 2].map(createFlankingTower)];
}
