import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

const DATE_TIME_OPTIONS = {
  time12Hour: { hour: 'numeric', minute: '2-digit', hour12: true },
  zone: { hour: 'numeric', timeZoneName: 'short' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl formatter is slow on Hermes, so each one is reused.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function formatInZone(
  timeMs: number,
  style: keyof typeof DATE_TIME_OPTIONS,
  timeZone: string | undefined,
): string {
  // A formatter keeps the device zone it was built in, and a traveller's zone changes.
  const cacheKey = `${style} ${timeZone ?? new Date(timeMs).getTimezoneOffset()}`;
  const dateTimeFormat =
    dateTimeFormats.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', { ...DATE_TIME_OPTIONS[style], timeZone });
  dateTimeFormats.set(cacheKey, dateTimeFormat);
  // Some platforms put a narrow no-break space before AM and PM.
  return dateTimeFormat.format(timeMs).replace(/\s/g, ' ');
}

/** "36 s", "28 min", "2 h 5 min" or "3 days", rounded down. A negative duration reads "0 s". */
function formatDuration(durationMs: number): string {
  if (durationMs < MS_PER_MINUTE) return `${Math.max(0, Math.floor(durationMs / MS_PER_SECOND))} s`;
  if (durationMs >= 2 * MS_PER_DAY) return `${Math.floor(durationMs / MS_PER_DAY)} days`;
  const hours = Math.floor(durationMs / MS_PER_HOUR);
  const minutes = Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `timeZone` is an IANA name, or `undefined` for the device's zone. */
export function createTimeFormat(timeZone: string | undefined) {
  /**
   * `{ clock: '3:16', suffix: 'PM' }`. The suffix names the zone ("PM CDT") unless it is the
   * device's own. UTC uses the 24-hour clock, as weather products do.
   */
  const formatTimeParts = (timeMs: number, includesZone = timeZone !== undefined) => {
    if (timeZone === 'UTC')
      return { clock: new Date(timeMs).toISOString().slice(11, 16), suffix: 'UTC' };
    const [clock = '', dayPeriod = ''] = formatInZone(timeMs, 'time12Hour', timeZone).split(' ');
    if (!includesZone) return { clock, suffix: dayPeriod };
    const zoneName = formatInZone(timeMs, 'zone', timeZone).split(' ').at(-1);
    return { clock, suffix: `${dayPeriod} ${zoneName}` };
  };

  const joinTimeParts = ({ clock, suffix }: ReturnType<typeof formatTimeParts>) =>
    `${clock} ${suffix}`;
  const formatDate = (timeMs: number) => formatInZone(timeMs, 'date', timeZone);
  const formatTimeWithZone = (timeMs: number) => joinTimeParts(formatTimeParts(timeMs, true));

  return {
    timeZone,
    formatTimeParts,
    /** "3:16 PM", "3:16 PM CDT" or "20:16 UTC". */
    formatTime: (timeMs: number) => joinTimeParts(formatTimeParts(timeMs)),
    formatTimeWithZone,
    /** "May 20, 2013". */
    formatDate,
    /** "May 20, 2013 · 3:16 PM CDT". */
    formatDateTime: (timeMs: number) => `${formatDate(timeMs)} · ${formatTimeWithZone(timeMs)}`,
    formatDuration,
    /** "36 s ago". */
    formatAge: (ageMs: number) => `${formatDuration(ageMs)} ago`,
  };
}
