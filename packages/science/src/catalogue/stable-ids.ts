import type { HistoricEvent } from '@tornado/model/historic-event';
import { MS_PER_HOUR } from '@tornado/model/units';

import { getDistanceM } from '../geodesy.ts';
import { getPathEnds } from './path-geometry.ts';

/** How far a revision may move an event's start. An hour covers a corrected time zone. */
const MAX_TIME_CHANGE_MS = MS_PER_HOUR;
const MAX_POSITION_CHANGE_M = 20_000;

/**
 * Gives each event the id that it had in `previousEvents`, best matches first, and makes the ids of
 * new events unique. Mutates `events`.
 */
export function assignStableIds(
  events: HistoricEvent[],
  previousEvents: readonly HistoricEvent[],
): void {
  const matches = events
    .flatMap((event) =>
      previousEvents
        .filter((previous) => getChange(previous, event) !== null)
        .map((previous) => ({ event, id: previous.id, change: getChange(previous, event) ?? 0 })),
    )
    .sort((first, second) => first.change - second.change);

  const newEvents = new Set(events);
  const unmatchedIds = new Set(previousEvents.map(({ id }) => id));
  const reservedIds = new Set(unmatchedIds);
  for (const { event, id } of matches) {
    if (!newEvents.has(event) || !unmatchedIds.has(id)) continue;
    event.id = id;
    newEvents.delete(event);
    unmatchedIds.delete(id);
  }

  for (const event of newEvents) {
    const baseId = event.id;
    for (let suffix = 2; reservedIds.has(event.id); suffix++) event.id = `${baseId}-${suffix}`;
    reservedIds.add(event.id);
  }
}

/** 0 for an unchanged record, more for a revised one, and null for two different events. */
function getChange(previous: HistoricEvent, event: HistoricEvent): number | null {
  if (previous.type !== event.type) return null;
  if (event.type === 'hurricane') return previous.id === event.id ? 0 : null;

  const timeChange = Math.abs(previous.timeMs - event.timeMs) / MAX_TIME_CHANGE_MS;
  if (event.type === 'outbreak') {
    const overlaps =
      previous.timeMs <= (event.endTimeMs ?? 0) && event.timeMs <= (previous.endTimeMs ?? 0);
    return overlaps ? timeChange : null;
  }
  if (timeChange > 1) return null;
  const positionChange =
    getDistanceM(getPathEnds(previous.path).start, getPathEnds(event.path).start) /
    MAX_POSITION_CHANGE_M;
  return positionChange <= 1 ? timeChange + positionChange : null;
}
