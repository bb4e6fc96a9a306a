import type { SoundingIndices } from '@tornado/model/sounding';
import {
  findLimitingIngredient,
  rateStp,
  type StpIngredient,
  type StpRating,
} from '@tornado/science/sounding/stp';

export const DISCLAIMER = 'Conditions are not a forecast.';

const TITLES: Record<StpRating, string> = {
  supportive: 'Supportive',
  marginal: 'Marginal',
  unfavourable: 'Unfavourable',
};

const SUMMARIES: Record<StpRating, string> = {
  supportive: 'The air supports rotating storms and tornadoes, if storms form.',
  marginal: 'The air gives some support to tornadoes, if storms form.',
  unfavourable:
    'The air lacks what strong tornadoes usually need, but storms can still be dangerous.',
};

const LIMIT_NAMES: Record<StpIngredient, string> = {
  mlcape: 'instability (CAPE)',
  lclM: 'the high cloud base (LCL)',
  srh01: 'low-level turning (SRH)',
  shear06Kt: 'deep wind shear',
  mlcin: 'the cap on rising air (CIN)',
};

export function describeConditions(indices: SoundingIndices) {
  const rating = rateStp(indices.stp);
  const ingredient = findLimitingIngredient(indices);
  const limit = ingredient
    ? `The limiting ingredient is ${LIMIT_NAMES[ingredient]}.`
    : 'No ingredient limits it.';
  return { rating, title: TITLES[rating], explanation: `${SUMMARIES[rating]} ${limit}` };
}
