import type { LatLon } from '@tornado/model/geo';
import type { Sounding } from '@tornado/model/sounding';
import { MS_PER_HOUR } from '@tornado/model/units';

import type { Format } from '../settings/use-format';

type SoundingOrigin = Pick<Sounding, 'source' | 'placeName' | 'validTimeMs' | 'isTruncated'>;

const SOURCE_NAMES = { model: 'RAP model', balloon: 'Observed' };

export function formatPosition({ lat, lon }: LatLon): string {
  const latText = `${Math.abs(lat).toFixed(1)}°${lat < 0 ? 'S' : 'N'}`;
  return `${latText}, ${Math.abs(lon).toFixed(1)}°${lon < 0 ? 'W' : 'E'}`;
}

export function formatSoundingTitles(sounding: Sounding, format: Format) {
  return {
    title: sounding.placeName ?? formatPosition(sounding),
    subtitle: `${format.formatDateTime(sounding.validTimeMs)} · ${SOURCE_NAMES[sounding.source.kind]}`,
  };
}

/** Says where the profile is from and, for a balloon, how far that is from what was asked for. */
export function describeSource(
  { source, placeName, validTimeMs, isTruncated }: SoundingOrigin,
  requestedTimeMs: number,
  format: Format,
): string {
  if (source.kind === 'model') {
    const product = source.forecastHour === 0 ? 'analysis' : `${source.forecastHour}-hour step`;
    return `A model estimate, not a measurement: the ${product} of NOAA’s ${format.formatTimeWithZone(source.runTimeMs)} Rapid Refresh run, at the nearest point of its grid.`;
  }
  // A launch is filed under its nominal hour, so minutes would be false precision.
  const offsetHours = Math.round((validTimeMs - requestedTimeMs) / MS_PER_HOUR);
  const offset = `about ${Math.abs(offsetHours)} h ${offsetHours > 0 ? 'later' : 'earlier'}`;
  const timing = offsetHours === 0 ? 'at about the same time' : offset;
  const description = `The nearest weather balloon: ${placeName ?? source.stationId}, ${format.formatDistance(source.distanceM)} away and ${timing}.`;
  return isTruncated
    ? `${description} Its readings stop below storm tops, so CAPE and STP may be too low.`
    : description;
}
