import type { Survey } from '@tornado/model/dossier';
import type { TornadoEvent } from '@tornado/model/historic-event';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { getDistanceM } from '../geodesy.ts';
import { formatIdTime, getEventTime } from './local-time.ts';
import { getPathEnds, roundPosition } from './path-geometry.ts';
import { findNearbyTowns, joinStateNames, listTownNames, type NearbyTown } from './place-names.ts';
import type { SourcedTornado } from './tornado-list.ts';

const EF_SCALE_START_TIME_MS = Date.parse('2007-02-01T00:00-06:00');

const TOWN_CORRIDOR_M = 6000;
const MAX_END_ERROR_M = 20_000;
const MAX_NEARBY_TOWNS = 5;
/** A longer path is named after two towns. */
const TWO_TOWN_LENGTH_M = 40_000;
const MAX_TWO_TOWN_NAME_LENGTH = 24;
export function formatTornadoRating(magnitude: number, timeMs: number): string {
  return `${timeMs >= EF_SCALE_START_TIME_MS ? 'EF' : 'F'}${magnitude}`;
}

export function createTornadoEvent(tornado: SourcedTornado, survey: Survey | null): TornadoEvent {
  const track = survey?.track ?? [];
  const { states, lengthM } = tornado;
  const { start, end } = getPathEnds(tornado.path);
  const isEndMisrecorded =
    lengthM !== null && getDistanceM(start, end) > 2 * lengthM + MAX_END_ERROR_M;
  const path = isEndMisrecorded ? [start] : tornado.path;
  const nearbyTowns = findNearbyTowns(track.length > 0 ? track : path, TOWN_CORRIDOR_M);
  // Lists show the name beside the tornado's states, so a town across a border would mislead.
  const townsInStates = nearbyTowns.filter(({ town }) => states.includes(town.state));
  const endTimeMs = tornado.endTimeMs ?? track.at(-1)?.timeMs ?? null;
  return {
    type: 'tornado',
    id: ['tornado', formatIdTime(tornado.startTimeMs), ...states.slice(0, 1)]
      .join('-')
      .toLowerCase(),
    name:
      createName(townsInStates.length > 0 ? townsInStates : nearbyTowns, lengthM) ??
      joinStateNames(states),
    rating: formatTornadoRating(tornado.magnitude ?? 0, tornado.startTimeMs),
    ...getEventTime(start, tornado.startTimeMs),
    endTimeMs:
      endTimeMs !== null && endTimeMs - tornado.startTimeMs >= MS_PER_MINUTE ? endTimeMs : null,
    states,
    path: path.map(roundPosition),
    nearbyTowns: listTownNames(nearbyTowns, MAX_NEARBY_TOWNS),
    isRadarEra: false,
    source: tornado.source,
    deathCount: tornado.deathCount,
    injuryCount: tornado.injuryCount,
    lengthM,
    widthM: tornado.widthM,
    outbreakId: null,
  };
}

/** "Near", because a straight line between two ends can pass towns that the tornado missed. */
function createName(nearbyTowns: NearbyTown[], lengthM: number | null): string | null {
  if (!nearbyTowns[0]) return null;
  const firstTwo = nearbyTowns.slice(0, 2).sort((first, second) => first.alongM - second.alongM);
  const pairName = listTownNames(firstTwo, 2).join('–');
  const usesPair =
    (lengthM ?? 0) >= TWO_TOWN_LENGTH_M && pairName.length <= MAX_TWO_TOWN_NAME_LENGTH;
  return `Near ${usesPair ? pairName : nearbyTowns[0].town.name}`;
}
