import type { HistoricEvent, Landfall } from '@tornado/model/historic-event';
import { MPS_PER_KNOT } from '@tornado/model/units';

import { formatEventDate, formatStates, type UnitFormat } from '../archive/event-text';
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

/** "Oklahoma · May 20, 2013 · 39 min". */
export function formatEventSubtitle(event: HistoricEvent, format: EventFormat): string {
  const duration =
    event.endTimeMs !== null && format.formatDuration(event.endTimeMs - event.timeMs);
  return [formatStates(event), formatEventDate(event), duration].filter(Boolean).join(' · ');
}

export function formatLandfallPlace({ nearestTown, state }: Landfall): string {
  return [nearestTown, formatStates({ states: [state] })].filter(Boolean).join(', ');
}

/** Rounded to 5, since the best track is no more exact than that. */
export function formatHurricaneWind(windKt: number, format: EventFormat) {
  const speed = format.convertQuantity('speed', windKt * MPS_PER_KNOT);
  return { value: String(Math.round(speed / 5) * 5), unit: format.getUnit('speed').symbol };
}
