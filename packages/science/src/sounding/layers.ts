// Every function takes at least two levels, from the ground up, as `cleanProfile` returns them.
import type { LevelField, SoundingLevel } from '@tornado/model/sounding';

/** Every value is linear in ln p. */
function interpolateLevel(
  lower: SoundingLevel,
  upper: SoundingLevel,
  fraction: number,
): SoundingLevel {
  const interpolateField = (field: LevelField) =>
    lower[field] + (upper[field] - lower[field]) * fraction;
  return {
    pHpa: lower.pHpa * (upper.pHpa / lower.pHpa) ** fraction,
    hM: interpolateField('hM'),
    tC: interpolateField('tC'),
    tdC: interpolateField('tdC'),
    uKt: interpolateField('uKt'),
    vKt: interpolateField('vKt'),
  };
}

/** Beyond either end of the profile, returns the two levels at that end. */
function findBracket(levels: SoundingLevel[], isAbove: (level: SoundingLevel) => boolean) {
  const index = levels.findIndex(isAbove);
  const upperIndex = index === -1 ? levels.length - 1 : Math.max(1, index);
  return { lower: levels[upperIndex - 1]!, upper: levels[upperIndex]! };
}

export function getLevelAtPressure(levels: SoundingLevel[], pHpa: number): SoundingLevel {
  const { lower, upper } = findBracket(levels, (level) => level.pHpa <= pHpa);
  const fraction = Math.log(pHpa / lower.pHpa) / Math.log(upper.pHpa / lower.pHpa);
  return { ...interpolateLevel(lower, upper, fraction), pHpa };
}

export function getLevelAtHeight(levels: SoundingLevel[], heightAglM: number): SoundingLevel {
  const hM = levels[0]!.hM + heightAglM;
  const { lower, upper } = findBracket(levels, (level) => level.hM >= hM);
  return interpolateLevel(lower, upper, (hM - lower.hM) / (upper.hM - lower.hM));
}

export function getProfileDepthM(levels: SoundingLevel[]): number {
  return levels.at(-1)!.hM - levels[0]!.hM;
}

/** The levels between two heights, with an interpolated level at each end. */
export function getLayer(
  levels: SoundingLevel[],
  bottomAglM: number,
  topAglM: number,
): SoundingLevel[] {
  const bottom = getLevelAtHeight(levels, bottomAglM);
  const top = getLevelAtHeight(levels, topAglM);
  return [bottom, ...levels.filter(({ hM }) => hM > bottom.hM && hM < top.hM), top];
}

/** Sums a term over each pair of adjacent items. */
export function sumOverPairs<Item>(
  items: Item[],
  getTerm: (lower: Item, upper: Item) => number,
): number {
  return items.slice(1).reduce((sum, upper, index) => sum + getTerm(items[index]!, upper), 0);
}

/** The mean over pressure, and so over mass, by the trapezoidal rule. */
export function getLayerMean(
  layer: SoundingLevel[],
  getValue: (level: SoundingLevel) => number,
): number {
  const integral = sumOverPairs(
    layer,
    (lower, upper) => ((getValue(lower) + getValue(upper)) / 2) * (lower.pHpa - upper.pHpa),
  );
  return integral / (layer[0]!.pHpa - layer.at(-1)!.pHpa);
}

/** Inserts interpolated levels, so that adjacent ones are about `maxStepHpa` apart at most. */
export function subdivideLevels(levels: SoundingLevel[], maxStepHpa: number): SoundingLevel[] {
  const subdivided = [levels[0]!];
  for (const upper of levels.slice(1)) {
    const lower = subdivided.at(-1)!;
    const stepCount = Math.ceil((lower.pHpa - upper.pHpa) / maxStepHpa);
    for (let step = 1; step < stepCount; step++) {
      subdivided.push(interpolateLevel(lower, upper, step / stepCount));
    }
    subdivided.push(upper);
  }
  return subdivided;
}
