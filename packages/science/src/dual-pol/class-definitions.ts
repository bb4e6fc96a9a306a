// The fuzzy-logic classes of Park et al. (2009), with the corners and vetoes of the National
// Weather Service's operational settings where those differ from the paper. The minimum
// correlations are ours: without them, insects of a plausible reflectivity score as rain or snow.
import type { HydrometeorClass } from '@tornado/model/hydrometeor';

/** Membership is 0 outside the outer corners and 1 between the inner two. */
export type Trapezoid = [number, number, number, number];

export type ScoredClass = Exclude<HydrometeorClass, 'unknown' | 'possibleDebris'>;

interface Membership {
  weight: number;
  /** Some corners depend on the reflectivity in dBZ. */
  corners: Trapezoid | ((dbz: number) => Trapezoid);
}

export interface ClassDefinition {
  memberships: {
    reflectivity: Membership;
    zdr: Membership;
    correlation: Membership;
    /** Of 10 log10(KDP). */
    logKdp?: Membership;
    reflectivityTexture: Membership;
    phaseTexture: Membership;
  };
  isVetoed?: (dbz: number, zdrDb: number) => boolean;
  minCorrelation?: number;
  maxCorrelation?: number;
}

// The paper's f1, f2 and f3: the ZDR of rain and of big drops at a given reflectivity.
const getMinRainZdr = (dbz: number) => -0.5 + 0.0025 * dbz + 0.00075 * dbz ** 2;
const getMaxRainZdr = (dbz: number) => 0.68 - 0.0481 * dbz + 0.00292 * dbz ** 2;
const getMaxBigDropZdr = (dbz: number) => 1.42 + 0.0667 * dbz + 0.000485 * dbz ** 2;
// The paper's g1 and g2: the 10 log10(KDP) of pure rain.
const getMinRainLogKdp = (dbz: number) => -44 + 0.8 * dbz;
const getMaxRainLogKdp = (dbz: number) => -22 + 0.5 * dbz;

/** A trapezoid that is 1 from `min` to `max`, with ramps of the given widths on each side. */
function createTrapezoid(
  riseWidth: number,
  min: number,
  max: number,
  fallWidth: number,
): Trapezoid {
  return [min - riseWidth, min, max, max + fallWidth];
}

const RAIN_ZDR: Membership = {
  weight: 0.8,
  corners: (dbz) => createTrapezoid(0.3, getMinRainZdr(dbz), getMaxRainZdr(dbz), 0.5),
};

const PRECIPITATION_TEXTURES: Record<'reflectivityTexture' | 'phaseTexture', Membership> = {
  reflectivityTexture: { weight: 0.2, corners: [0, 0.5, 3, 6] },
  phaseTexture: { weight: 0.2, corners: [0, 1, 15, 30] },
};

export const CLASS_DEFINITIONS: Record<ScoredClass, ClassDefinition> = {
  clutter: {
    memberships: {
      reflectivity: { weight: 0.2, corners: [15, 20, 70, 80] },
      zdr: { weight: 0.4, corners: [-4, -2, 1, 2] },
      correlation: { weight: 1, corners: [0.5, 0.6, 0.9, 0.95] },
      reflectivityTexture: { weight: 0.6, corners: [2, 4, 10, 15] },
      phaseTexture: { weight: 0.8, corners: [30, 40, 50, 60] },
    },
  },
  biological: {
    memberships: {
      reflectivity: { weight: 0.4, corners: [5, 10, 20, 30] },
      zdr: { weight: 0.6, corners: (dbz) => [0, getMaxBigDropZdr(dbz), 10, 12] },
      correlation: { weight: 1, corners: [0.3, 0.5, 0.85, 0.9] },
      reflectivityTexture: { weight: 0.8, corners: [1, 2, 4, 7] },
      phaseTexture: { weight: 0.8, corners: [8, 10, 40, 60] },
    },
    isVetoed: (dbz) => dbz > 35,
    maxCorrelation: 0.97,
  },
  drySnow: {
    memberships: {
      reflectivity: { weight: 1, corners: [5, 10, 35, 40] },
      zdr: { weight: 0.8, corners: [-0.3, 0, 1.3, 1.6] },
      correlation: { weight: 0.6, corners: [0.95, 0.98, 1, 1.01] },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (_dbz, zdrDb) => zdrDb > 2,
    minCorrelation: 0.8,
  },
  wetSnow: {
    memberships: {
      reflectivity: { weight: 0.6, corners: [25, 30, 40, 50] },
      zdr: { weight: 0.8, corners: [0.5, 1, 2, 3] },
      correlation: { weight: 1, corners: [0.88, 0.92, 0.95, 0.985] },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (dbz, zdrDb) => dbz < 20 || zdrDb < 0,
  },
  iceCrystals: {
    memberships: {
      reflectivity: { weight: 1, corners: [0, 5, 20, 25] },
      zdr: { weight: 0.6, corners: [0.1, 0.4, 3, 3.3] },
      correlation: { weight: 0.4, corners: [0.95, 0.98, 1, 1.01] },
      logKdp: { weight: 0.5, corners: [-5, 0, 10, 15] },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (dbz) => dbz > 40,
    minCorrelation: 0.8,
  },
  graupel: {
    memberships: {
      reflectivity: { weight: 0.8, corners: [25, 35, 50, 55] },
      zdr: { weight: 1, corners: (dbz) => createTrapezoid(0.3, 0, getMinRainZdr(dbz), 0.3) },
      correlation: { weight: 0.4, corners: [0.9, 0.97, 1, 1.01] },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (dbz, zdrDb) => dbz < 10 || dbz > 60 || zdrDb > 2,
  },
  bigDrops: {
    memberships: {
      reflectivity: { weight: 0.8, corners: [10, 15, 45, 50] },
      zdr: {
        weight: 1,
        corners: (dbz) => createTrapezoid(0.3, getMaxRainZdr(dbz), getMaxBigDropZdr(dbz), 1),
      },
      correlation: { weight: 0.6, corners: [0.92, 0.95, 1, 1.01] },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (dbz, zdrDb) => dbz < 15 || zdrDb < 0.5,
  },
  rain: {
    memberships: {
      reflectivity: { weight: 1, corners: [5, 10, 45, 50] },
      zdr: RAIN_ZDR,
      correlation: { weight: 0.6, corners: [0.95, 0.97, 1, 1.01] },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (dbz) => dbz > 50,
    minCorrelation: 0.9,
  },
  heavyRain: {
    memberships: {
      reflectivity: { weight: 1, corners: [40, 45, 55, 60] },
      zdr: RAIN_ZDR,
      correlation: { weight: 0.6, corners: [0.92, 0.95, 1, 1.01] },
      logKdp: {
        weight: 1,
        corners: (dbz) => createTrapezoid(1, getMinRainLogKdp(dbz), getMaxRainLogKdp(dbz), 1),
      },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (dbz, zdrDb) => dbz < 30 || zdrDb < 1,
  },
  hail: {
    memberships: {
      reflectivity: { weight: 1, corners: [45, 50, 75, 80] },
      zdr: { weight: 0.8, corners: (dbz) => createTrapezoid(0.3, 0, getMinRainZdr(dbz), 0.5) },
      correlation: { weight: 0.6, corners: [0.85, 0.9, 1, 1.01] },
      logKdp: { weight: 1, corners: (dbz) => createTrapezoid(6, -4, getMinRainLogKdp(dbz), 1) },
      ...PRECIPITATION_TEXTURES,
    },
    isVetoed: (dbz) => dbz < 30,
  },
};
