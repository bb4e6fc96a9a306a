import type { HydrometeorClass } from '@tornado/model/hydrometeor';

/**
 * The value of each class in a file: the data levels of Level III product 165. That product has no
 * debris class, so ours takes the first free code.
 */
export const CLASS_CODES: Record<HydrometeorClass, number> = {
  biological: 10,
  clutter: 20,
  iceCrystals: 30,
  drySnow: 40,
  wetSnow: 50,
  rain: 60,
  heavyRain: 70,
  bigDrops: 80,
  graupel: 90,
  hail: 100,
  unknown: 140,
  possibleDebris: 160,
};

export const CLASS_NAMES = Object.keys(CLASS_CODES) as HydrometeorClass[];
