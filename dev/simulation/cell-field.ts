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
import { NO_ECHO_DBZ, type StormField } from './storm-field.ts';
import { getMaturity, type Cell } from './storm.ts';

const DISTORTION_KM = 2.6;
const GUST_MPS = 3;

/** A main core, a younger one upwind, and light rain and an anvil downwind. */
function createCellEllipsoids({ peakDbz, scale, seed }: Cell) {
  const flankYKm = (seed - 0.7) * 14 * scale;
  const topKm = peakDbz / 5;
  return [
    createEllipsoid({
      peakDbz,
      centerKm: [0, 0, 2],
      radiiKm: [10 * scale, 6.5 * scale, topKm, 20],
      angleDeg: 20,
    }),
    createEllipsoid({
      peakDbz: peakDbz - 6,
      centerKm: [-11 * scale, flankYKm, 3],
      radiiKm: [6 * scale, 4.5 * scale, 6, 12],
      angleDeg: 30,
    }),
    createEllipsoid({
      peakDbz: peakDbz - 19,
      centerKm: [10 * scale, 2, 2],
      radiiKm: [18 * scale, 10 * scale, 8, 12],
      angleDeg: 5,
    }),
    createEllipsoid({
      peakDbz: peakDbz - 28,
      centerKm: [14 * scale, 0, topKm - 2],
      radiiKm: [25 * scale, 12 * scale, 2.5, 4],
      angleDeg: -8,
    }),
  ];
}

export function createCellField(cell: Cell, timeMs: number): StormField {
  const ellipsoids = createCellEllipsoids(cell);
  const phase = getTexturePhase(cell, timeMs);
  const immaturityDb = getImmaturityDb(getMaturity(cell, timeMs));

  return {
    radiusKm: 42 * cell.scale + 5,
    isNear: createBoundsTest(ellipsoids),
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
