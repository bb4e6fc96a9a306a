import findTimeZone from '@photostructure/tz-lookup';
import type { LatLon } from '@tornado/model/geo';

/** Daylight time varied from town to town until the Uniform Time Act took effect in 1967. */
const UNIFORM_TIME_START_MS = Date.parse('1967-01-01T00:00Z');

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

function getLocalParts(timeMs: number, timeZone: string): Record<string, string> {
  const format =
    formatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZoneName: 'shortOffset',
    });
  formatsByZone.set(timeZone, format);
  return Object.fromEntries(format.formatToParts(timeMs).map(({ type, value }) => [type, value]));
}

/** The IANA zone at `position`; before 1967, the fixed offset of its standard time. */
export function getHistoricTimeZone(position: LatLon, timeMs: number): string {
  const timeZone = findTimeZone(position.lat, position.lon);
  if (timeMs >= UNIFORM_TIME_START_MS) return timeZone;

  const { timeZoneName = '' } = getLocalParts(UNIFORM_TIME_START_MS, timeZone);
  const offsetHours = Number.parseInt(timeZoneName.replace('GMT', ''));
  // The Etc/GMT names have the opposite sign to the offset.
  return `Etc/GMT${offsetHours < 0 ? '+' : '-'}${Math.abs(offsetHours)}`;
}

/** As YYYY-MM-DD. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  const { year, month, day } = getLocalParts(timeMs, timeZone);
  return [year, month, day].join('-');
}

/** The time fields of an event that began at `position`. */
export function getEventTime(position: LatLon, timeMs: number) {
  const timeZone = getHistoricTimeZone(position, timeMs);
  return { timeMs, timeZone, date: getLocalDate(timeMs, timeZone) };
}

/** The UTC time in an event id: 20130520-1956. */
export function formatIdTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace(/[-:]/g, '').replace('T', '-');
}
