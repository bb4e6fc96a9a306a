import type { UnitFormat } from '../archive/event-text';
import { createTimeFormat } from '../settings/time-format';

export type EventFormat = ReturnType<typeof createEventFormat>;

/** The user's units, with times as they were where the event happened. */
export function createEventFormat(unitFormat: UnitFormat, timeZone: string) {
  const timeFormat = createTimeFormat(timeZone);
  const formatClock = (timeMs: number) => {
    const { clock, suffix } = timeFormat.formatTimeParts(timeMs, false);
    return `${clock} ${suffix}`;
  };
  return {
    ...unitFormat,
    formatDate: timeFormat.formatDate,
    formatDuration: timeFormat.formatDuration,
    /** "2:56 PM". */
    formatClock,
    /** "2:56 PM CDT". A fixed-offset zone has no name of its own. */
    formatTime: (timeMs: number) =>
      timeZone.startsWith('Etc/')
        ? `${formatClock(timeMs)} standard time`
        : timeFormat.formatTimeWithZone(timeMs),
  };
}
