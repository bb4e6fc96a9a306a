import {
  applyTexture,
  createBoundsTest,
  createEllipsoid,
  distortPoint,
  getBlendedDbz,
  getImmaturityDb,
  getTexturePhase,
  sampleTexture,
} from './echo-shape.ts';
import { smoothstep } from './interpolation.ts';
import { createUniformPicker } from './noise.ts';
import { NO_ECHO_DBZ, type StormField } from './storm-field.ts';
import { getMaturity, type Cell } from './storm.ts';

const DISTORTION_KM = 2.6;
const GUST_MPS = 3;

/** A main core, two lesser ones around it, and light rain and an anvil downwind. */
function createCellEllipsoids({ peakDbz, scale, seed }: Cell) {
  const pickBetween = createUniformPicker(`cell shape ${seed}`);
  const createLesserCore = () =>
    createEllipsoid({
      peakDbz: peakDbz - pickBetween(3, 12),
      centerKm: [pickBetween(-12, 8) * scale, pickBetween(-9, 9) * scale, 3],
      radiiKm: [pickBetween(6, 9) * scale, pickBetween(3.5, 5.5) * scale, 6, 12],
      angleDeg: pickBetween(0, 50),
    });
  const topKm = peakDbz / 5;
  return [
    createEllipsoid({
      peakDbz,
      centerKm: [0, 0, 2],
      radiiKm: [9 * scale, 5.5 * scale, topKm, 20],
      angleDeg: pickBetween(0, 50),
    }),
    createLesserCore(),
    createLesserCore(),
    createEllipsoid({
      peakDbz: peakDbz - 19,
      centerKm: [7 * scale, 2, 2],
      radiiKm: [20 * scale, 12 * scale, 8, 12],
      angleDeg: 5,
    }),
    createEllipsoid({
      peakDbz: peakDbz - 28,
      centerKm: [14 * scale, 0, topKm - 2],
      radiiKm: [22 * scale, 12 * scale, 2.5, 4],
      angleDeg: -8,
    }),
  ];
}

export function createCellField(cell: Cell, timeMs: number): StormField {
  const ellipsoids = createCellEllipsoids(cell);
  const phase = getTexturePhase(cell, timeMs);
  const immaturityDb = getImmaturityDb(getMaturity(cell, timeMs));

  return {
    radiusKm: 38 * cell.scale + 3,
    isNear: createBoundsTest(ellipsoids, immaturityDb),
    getSampleStride: () => 4,
    sample(point) {
      const texture = sampleTexture(point, phase);
      const shapeDbz = getBlendedDbz(ellipsoids, distortPoint(point, phase, DISTORTION_KM));
      const precipitationDbz = applyTexture(shapeDbz - immaturityDb, texture);
      const gustMps = GUST_MPS * smoothstep(0, 45, precipitationDbz);
      return {
        precipitationDbz,
        debrisDbz: NO_ECHO_DBZ,
        excessZdrDb: 0,
        turbulenceMps: gustMps / 2,
        windXMps: gustMps * texture,
        windYMps: gustMps * texture,
      };
    },
  };
}
