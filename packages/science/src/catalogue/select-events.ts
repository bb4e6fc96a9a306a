import type { LatLon } from '@tornado/model/geo';
import { getMagnitude, type EventType, type HistoricEvent } from '@tornado/model/historic-event';

import { projectOntoPath } from './path-geometry.ts';

export interface EventFilters {
  type?: EventType;
  /** A value of `getRatingGroup`. */
  rating?: string;
  /** A value of `getDecade`. */
  decade?: string;
  state?: string;
}

export type SortOrder = 'relevance' | 'newest' | 'oldest' | 'strongest' | 'deadliest' | 'nearest';

/** "F/EF5" for both tornado scales; any other rating unchanged. */
export function getRatingGroup({ type, rating }: HistoricEvent): string {
  return type === 'tornado' || type === 'outbreak' ? `F/EF${rating.slice(-1)}` : rating;
}

/** "1990s". */
export function getDecade({ date }: HistoricEvent): string {
  return `${date.slice(0, 3)}0s`;
}

export function filterEvents(
  events: readonly HistoricEvent[],
  { type, rating, decade, state }: EventFilters,
): HistoricEvent[] {
  return events.filter(
    (event) =>
      (!type || event.type === type) &&
      (!rating || getRatingGroup(event) === rating) &&
      (!decade || getDecade(event) === decade) &&
      (!state || event.states.includes(state)),
  );
}

/** The `matches` that pass `filters`, in the order of `sortedEvents` if that is given. */
export function selectEvents(
  matches: readonly HistoricEvent[],
  filters: EventFilters,
  sortedEvents?: readonly HistoricEvent[],
): HistoricEvent[] {
  const results = filterEvents(matches, filters);
  if (!sortedEvents) return results;
  const resultSet = new Set(results);
  return sortedEvents.filter((event) => resultSet.has(event));
}

/** To a hurricane's nearest landfall, and to the path of any other event. */
export function getEventDistanceM(event: HistoricEvent, position: LatLon): number {
  const paths =
    event.type === 'hurricane' ? event.landfalls.map((landfall) => [landfall]) : [event.path];
  return Math.min(...paths.map((path) => projectOntoPath(position, path).distanceM));
}

/** Ties are newest first. `nearest` without a position is too. */
export function sortEvents(
  events: readonly HistoricEvent[],
  order: Exclude<SortOrder, 'relevance'>,
  position?: LatLon,
): HistoricEvent[] {
  const keyGetters: Record<typeof order, (event: HistoricEvent) => number> = {
    newest: () => 0,
    oldest: ({ timeMs }) => timeMs,
    strongest: (event) => -(getMagnitude(event) ?? 0),
    deadliest: (event) => -(('deathCount' in event ? event.deathCount : null) ?? -1),
    nearest: (event) => (position ? getEventDistanceM(event, position) : 0),
  };
  return events
    .map((event) => ({ event, key: keyGetters[order](event) }))
    .sort((first, second) => first.key - second.key || second.event.timeMs - first.event.timeMs)
    .map(({ event }) => event);
}
