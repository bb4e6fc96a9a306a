import type { Survey } from '@tornado/model/dossier';
import type { TornadoEvent } from '@tornado/model/historic-event';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { formatIdTime, getEventTime } from './local-time.ts';
import { getPathEnds, roundPosition } from './path-geometry.ts';
import { findNearbyTowns, joinStateNames, listTownNames, type NearbyTown } from './place-names.ts';
import { listStatesAlong } from './state-shapes.ts';
import type { SourcedTornado } from './tornado-list.ts';

const EF_SCALE_START_TIME_MS = Date.parse('2007-02-01T00:00-06:00');

const TOWN_CORRIDOR_M = 6000;
const MAX_NEARBY_TOWNS = 5;
/** A longer path is named after two towns. */
const TWO_TOWN_LENGTH_M = 40_000;
const MAX_TWO_TOWN_NAME_LENGTH = 24;
export function formatTornadoRating(magnitude: number, timeMs: number): string {
  return `${timeMs >= EF_SCALE_START_TIME_MS ? 'EF' : 'F'}${magnitude}`;
}

export function createTornadoEvent(tornado: SourcedTornado, survey: Survey | null): TornadoEvent {
  const track = survey?.track ?? [];
  const nearbyTowns = findNearbyTowns(track.length > 0 ? track : tornado.path, TOWN_CORRIDOR_M);
  const { start, end } = getPathEnds(tornado.path);
  const states = tornado.states.length > 0 ? tornado.states : listStatesAlong([start, end]);
  const endTimeMs = tornado.endTimeMs ?? track.at(-1)?.timeMs ?? null;
  return {
    type: 'tornado',
    id: ['tornado', formatIdTime(tornado.startTimeMs), ...states.slice(0, 1)]
      .join('-')
      .toLowerCase(),
    name: createName(nearbyTowns, tornado.lengthM) ?? joinStateNames(states),
    rating: formatTornadoRating(tornado.magnitude ?? 0, tornado.startTimeMs),
    ...getEventTime(start, tornado.startTimeMs),
    // Older rows repeat the start time in place of an end time.
    endTimeMs:
      endTimeMs !== null && endTimeMs - tornado.startTimeMs >= MS_PER_MINUTE ? endTimeMs : null,
    states,
    path: tornado.path.map(roundPosition),
    nearbyTowns: listTownNames(nearbyTowns, MAX_NEARBY_TOWNS),
    isRadarEra: false,
    source: tornado.source,
    deathCount: tornado.deathCount,
    injuryCount: tornado.injuryCount,
    lengthM: tornado.lengthM,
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
