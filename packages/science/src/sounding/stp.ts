import type { SoundingIndices } from '@tornado/model/sounding';
import { MPS_PER_KNOT } from '@tornado/model/units';

export const STP_INGREDIENTS = ['mlcape', 'lclM', 'srh01', 'shear06Kt', 'mlcin'] as const;
export type StpIngredient = (typeof STP_INGREDIENTS)[number];
type StpInputs = Pick<SoundingIndices, StpIngredient>;

export type StpRating = 'supportive' | 'marginal' | 'unfavourable';

const MIN_SHEAR_MPS = 12.5;
const MAX_SHEAR_TERM = 1.5;
/** STP is scaled so that 1 separates most significant tornadoes from non-tornadic supercells. */
const MIN_SUPPORTIVE_STP = 1;
/** Set low, because strong shear produces tornadoes with little CAPE. */
const MIN_MARGINAL_STP = 0.3;

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** The factors of (MLCAPE/1500) ((2000 - LCL)/1000) (SRH/150) (shear/20 m/s) ((200 + MLCIN)/150). */
export function getStpTerms(inputs: StpInputs): Record<StpIngredient, number> {
  const shearMps = inputs.shear06Kt * MPS_PER_KNOT;
  return {
    mlcape: inputs.mlcape / 1500,
    lclM: clampToUnit((2000 - inputs.lclM) / 1000),
    srh01: Math.max(0, inputs.srh01 / 150),
    shear06Kt: shearMps < MIN_SHEAR_MPS ? 0 : Math.min(MAX_SHEAR_TERM, shearMps / 20),
    mlcin: clampToUnit((200 + inputs.mlcin) / 150),
  };
}

/** The significant tornado parameter with a mixed-layer parcel and fixed layers; never negative. */
export function computeStp(inputs: StpInputs): number {
  return Object.values(getStpTerms(inputs)).reduce((product, term) => product * term);
}

export function formatStp(stp: number): string {
  return stp.toFixed(1);
}

/** Rates the value as it is displayed, so that the word and the number agree. */
export function rateStp(stp: number): StpRating {
  const displayedStp = Number(formatStp(stp));
  if (displayedStp >= MIN_SUPPORTIVE_STP) return 'supportive';
  return displayedStp >= MIN_MARGINAL_STP ? 'marginal' : 'unfavourable';
}

/** The ingredient with the smallest term, or null when no term lowers the product. */
export function findLimitingIngredient(inputs: StpInputs): StpIngredient | null {
  const terms = getStpTerms(inputs);
  const weakest = STP_INGREDIENTS.reduce((first, second) =>
    terms[second] < terms[first] ? second : first,
  );
  return terms[weakest] < 1 ? weakest : null;
}
