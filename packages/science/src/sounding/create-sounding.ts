import lookUpTimeZone from '@photostructure/tz-lookup';
import type { ReportedLevel, Sounding, SoundingLevel } from '@tornado/model/sounding';

import { cleanProfile, isProfileTruncated } from './clean-profile.ts';
import { computeIndices } from './indices.ts';

type SoundingOrigin = Pick<Sounding, 'id' | 'lat' | 'lon' | 'placeName' | 'validTimeMs' | 'source'>;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Pressure and height stay exact, because rounding could make two levels coincide. */
function roundLevel({ pHpa, hM, tC, tdC, uKt, vKt }: SoundingLevel): SoundingLevel {
  return {
    pHpa,
    hM,
    tC: roundToHundredths(tC),
    tdC: roundToHundredths(tdC),
    uKt: roundToHundredths(uKt),
    vKt: roundToHundredths(vKt),
  };
}

/** The indices come from exactly the levels that are returned. Throws UnusableProfileError. */
export function createSounding(origin: SoundingOrigin, reportedLevels: ReportedLevel[]): Sounding {
  const levels = cleanProfile(reportedLevels).map(roundLevel);
  return {
    ...origin,
    timeZone: lookUpTimeZone(origin.lat, origin.lon),
    levels,
    isTruncated: isProfileTruncated(levels),
    ...computeIndices(levels),
  };
}
