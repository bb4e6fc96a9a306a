import type { LevelField, ReportedLevel, SoundingLevel } from '@tornado/model/sounding';

const TOP_PRESSURE_HPA = 100;
/** Storm motion and deep-layer shear need this depth. */
const MIN_DEPTH_M = 6000;
const SCALE_HEIGHT_RANGE_M = { min: 4000, max: 12_000 };
/** Strong updrafts are still buoyant at this level. */
const FULL_PROFILE_TOP_HPA = 200;
/** Assumed above the last reported dewpoint. */
const DRY_DEWPOINT_DEPRESSION_C = 30;

type LocatedLevel = ReportedLevel & Pick<SoundingLevel, 'pHpa' | 'hM'>;

export class UnusableProfileError extends Error {
  override name = 'UnusableProfileError';

  constructor(reason: string) {
    super(`Unusable sounding: ${reason}`);
  }
}

/**
 * Orders levels from the lowest complete one up to the last temperature or 100 hPa, and fills gaps
 * linearly in ln p. Throws UnusableProfileError when too little remains for the indices.
 */
export function cleanProfile(reportedLevels: ReportedLevel[]): SoundingLevel[] {
  const levels = selectLevels(reportedLevels);
  const lastWind = levels.findLast(hasWind)!;
  if (lastWind.hM - levels[0]!.hM < MIN_DEPTH_M) {
    throw new UnusableProfileError('wind or temperature ends below 6 km AGL');
  }
  if (!hasPlausibleScaleHeight(levels[0]!, lastWind)) {
    throw new UnusableProfileError('heights in metres do not match the pressures');
  }

  const temperaturesC = fillGaps(levels, 'tC');
  const dewpointsC = fillGaps(levels, 'tdC');
  const eastwardWindsKt = fillGaps(levels, 'uKt');
  const northwardWindsKt = fillGaps(levels, 'vKt');
  return levels.map(({ pHpa, hM }, index) => {
    const tC = temperaturesC[index]!;
    return {
      pHpa,
      hM,
      tC,
      tdC: Math.min(tC, dewpointsC[index] ?? tC - DRY_DEWPOINT_DEPRESSION_C),
      uKt: eastwardWindsKt[index] ?? lastWind.uKt!,
      vKt: northwardWindsKt[index] ?? lastWind.vKt!,
    };
  });
}

export function isProfileTruncated(levels: SoundingLevel[]): boolean {
  return levels.at(-1)!.pHpa > FULL_PROFILE_TOP_HPA;
}

/** Pressure falls by a factor of e every 6 to 9 km, depending on the air's temperature. */
function hasPlausibleScaleHeight(lower: LocatedLevel, upper: LocatedLevel): boolean {
  const scaleHeightM = (upper.hM - lower.hM) / Math.log(lower.pHpa / upper.pHpa);
  return scaleHeightM > SCALE_HEIGHT_RANGE_M.min && scaleHeightM < SCALE_HEIGHT_RANGE_M.max;
}

function hasWind(level: ReportedLevel): boolean {
  return level.uKt !== null && level.vKt !== null;
}

function selectLevels(reportedLevels: ReportedLevel[]): LocatedLevel[] {
  const candidates = reportedLevels
    .filter((level): level is LocatedLevel => level.pHpa !== null && level.hM !== null)
    .filter((level) => level.pHpa >= TOP_PRESSURE_HPA && (level.tC !== null || hasWind(level)))
    .sort((first, second) => second.pHpa - first.pHpa);
  const surface = candidates.find(
    (level) => level.tC !== null && level.tdC !== null && hasWind(level),
  );
  if (!surface) throw new UnusableProfileError('no complete level');

  const levels = [surface];
  for (const level of candidates) {
    const previous = levels.at(-1)!;
    if (level.pHpa < previous.pHpa && level.hM > previous.hM) levels.push(level);
  }
  return levels.slice(0, levels.findLastIndex(({ tC }) => tC !== null) + 1);
}

/** One value per level, up to the last level that reports `field`. The first level must. */
function fillGaps(levels: LocatedLevel[], field: LevelField): number[] {
  const values: number[] = [];
  for (const [index, upper] of levels.entries()) {
    const upperValue = upper[field];
    if (upperValue === null) continue;
    const lower = levels[values.length - 1] ?? upper;
    const lowerValue = lower[field]!;
    for (const { pHpa } of levels.slice(values.length, index)) {
      const fraction = Math.log(pHpa / lower.pHpa) / Math.log(upper.pHpa / lower.pHpa);
      values.push(lowerValue + (upperValue - lowerValue) * fraction);
    }
    values.push(upperValue);
  }
  return values;
}
