import type {
  DerechoEvent,
  HistoricEvent,
  HurricaneEvent,
  Landfall,
} from '@tornado/model/historic-event';
import { METERS_PER_MILE } from '@tornado/model/units';

import { projectOntoPath, getPathEnds } from './path-geometry.ts';
import { getEventDistanceM, sortEvents } from './select-events.ts';

export const NEARBY_LANDFALL_DISTANCE_M = 50 * METERS_PER_MILE;
export const NEARBY_TORNADO_DISTANCE_M = 100 * METERS_PER_MILE;

/** The landfall, or close pass, that gives a hurricane its date and rating. */
export function getStrongestLandfall(event: HurricaneEvent): Landfall {
  const landfall = event.landfalls.find(({ timeMs }) => timeMs === event.timeMs);
  if (!landfall) throw new Error(`Hurricane ${event.id} has no landfall at its timeMs`);
  return landfall;
}

/** Other hurricanes that came ashore near the strongest landfall of `event`, strongest first. */
export function listNearbyHurricanes(
  event: HurricaneEvent,
  events: readonly HistoricEvent[],
): HistoricEvent[] {
  const landfall = getStrongestLandfall(event);
  const nearbyEvents = events.filter(
    (other) =>
      other.type === 'hurricane' &&
      other.id !== event.id &&
      getEventDistanceM(other, landfall) <= NEARBY_LANDFALL_DISTANCE_M,
  );
  return sortEvents(nearbyEvents, 'strongest');
}

/** Tornadoes that began near the swath while the derecho lasted, oldest first. */
export function listConcurrentTornadoes(
  event: DerechoEvent,
  events: readonly HistoricEvent[],
): HistoricEvent[] {
  const tornadoes = events.filter(
    ({ type, timeMs, path }) =>
      type === 'tornado' &&
      timeMs >= event.timeMs &&
      timeMs <= (event.endTimeMs ?? event.timeMs) &&
      projectOntoPath(getPathEnds(path).start, event.path).distanceM <= NEARBY_TORNADO_DISTANCE_M,
  );
  return sortEvents(tornadoes, 'oldest');
}
