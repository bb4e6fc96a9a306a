import { HYDROMETEOR_CLASSES, type MeltingLayer } from '@tornado/model/hydrometeor';
import type { GateGeometry } from '@tornado/model/volume';

import { getBeamHeightM } from '../beam-geometry.ts';
import type { ScoredClass } from './class-definitions.ts';
import type { ClassifierInputs } from './preprocess.ts';
import { createGateArray } from './radial-filters.ts';
import { findBestClassIndex, SCORED_CLASSES } from './score-tables.ts';

const HALF_BEAM_WIDTH_DEG = 0.5;
const NEAR_GROUND_HEIGHT_M = 2000;
const MAX_CLUTTER_SPEED_MPS = 1;

const CLASS_VALUES = SCORED_CLASSES.map((name) => HYDROMETEOR_CLASSES[name].value);

export type MeltingHeights = Pick<MeltingLayer, 'bottomHeightM' | 'topHeightM'>;

/** The classes that are possible at a gate, as indexes in SCORED_CLASSES. The first wins a tie. */
interface Candidates {
  moving: number[];
  stationary: number[];
}

function createCandidates(names: ScoredClass[]): Candidates {
  const getIndex = (name: ScoredClass) => SCORED_CLASSES.indexOf(name);
  return {
    moving: names.filter((name) => name !== 'clutter').map(getIndex),
    stationary: names.map(getIndex),
  };
}

// Park et al. (2009) restrict the classes by where the beam lies against the melting layer.
const LOW_LEVEL: ScoredClass[] = ['bigDrops', 'hail', 'biological', 'clutter'];
const MELTING: ScoredClass[] = ['wetSnow', 'graupel', ...LOW_LEVEL];
const FROZEN: ScoredClass[] = ['drySnow', 'iceCrystals', 'graupel', 'hail'];
const BEAM_BELOW = createCandidates(['rain', 'heavyRain', ...LOW_LEVEL]);
const BEAM_ENTERING = createCandidates(['rain', 'heavyRain', ...MELTING]);
const BEAM_CENTRED = createCandidates(['drySnow', ...MELTING]);
const BEAM_LEAVING = createCandidates(['drySnow', 'iceCrystals', ...MELTING]);
const BEAM_ABOVE = createCandidates(FROZEN);
// In winter a beam can be above the melting layer and still among birds and ground targets.
const BEAM_ABOVE_NEAR_GROUND = createCandidates([...FROZEN, 'biological', 'clutter']);

export function getCandidatesByGate(
  { gateCount, firstGateM, gateSpacingM }: GateGeometry,
  elevationDeg: number,
  { bottomHeightM, topHeightM }: MeltingHeights,
): Candidates[] {
  return Array.from({ length: gateCount }, (_, gate) => {
    const rangeM = firstGateM + gate * gateSpacingM;
    const getHeightM = (offsetDeg: number) => getBeamHeightM(rangeM, elevationDeg + offsetDeg);
    if (getHeightM(HALF_BEAM_WIDTH_DEG) < bottomHeightM) return BEAM_BELOW;
    if (getHeightM(0) < bottomHeightM) return BEAM_ENTERING;
    if (getHeightM(0) < topHeightM) return BEAM_CENTRED;
    if (getHeightM(-HALF_BEAM_WIDTH_DEG) < topHeightM) return BEAM_LEAVING;
    return getHeightM(0) < NEAR_GROUND_HEIGHT_M ? BEAM_ABOVE_NEAR_GROUND : BEAM_ABOVE;
  });
}

/**
 * The HYDROMETEOR_CLASSES value of each gate; NaN without reflectivity, ZDR or correlation.
 * A gate that is known to move is never clutter.
 */
export function classifyRadial(
  inputs: ClassifierInputs,
  velocityMps: number[] | null,
  candidatesByGate: Candidates[],
): number[] {
  const { reflectivityDbz, zdrDb, correlation } = inputs;
  const classValues = createGateArray(correlation.length);
  for (let gate = 0; gate < classValues.length; gate++) {
    if (Number.isNaN(reflectivityDbz[gate]! + zdrDb[gate]! + correlation[gate]!)) continue;
    const isMoving = velocityMps !== null && Math.abs(velocityMps[gate]!) > MAX_CLUTTER_SPEED_MPS;
    const { moving, stationary } = candidatesByGate[gate]!;
    const classIndex = findBestClassIndex(inputs, gate, isMoving ? moving : stationary);
    classValues[gate] =
      classIndex < 0 ? HYDROMETEOR_CLASSES.unknown.value : CLASS_VALUES[classIndex]!;
  }
  return classValues;
}
