import type { DerechoEvent } from '@tornado/model/historic-event';
import type { DerechoRecord } from '@tornado/model/historic-records';

import { formatIdTime, getEventTime } from './local-time.ts';
import { getPathEnds } from './path-geometry.ts';
import { findNearbyTowns, joinStateNames, listTownNames } from './place-names.ts';
import { listStatesAlong } from './state-shapes.ts';

const SWATH_HALF_WIDTH_M = 100_000;
const MAX_GUST_COUNT = 5;
const MAX_NEARBY_TOWNS = 8;

export function createDerechoEvent(derecho: DerechoRecord): DerechoEvent {
  const { path, startTimeMs } = derecho;
  const states = listStatesAlong(path);
  return {
    type: 'derecho',
    id: `derecho-${formatIdTime(startTimeMs)}`,
    name: `${joinStateNames([...states.slice(0, 1), ...states.slice(-1)])} derecho`,
    rating: derecho.confidence,
    ...getEventTime(getPathEnds(path).start, startTimeMs),
    endTimeMs: derecho.endTimeMs,
    states,
    path,
    nearbyTowns: listTownNames(findNearbyTowns(path, SWATH_HALF_WIDTH_M), MAX_NEARBY_TOWNS),
    isRadarEra: false,
    lengthM: derecho.lengthM,
    gustReportCount: derecho.gusts.length,
    strongestGusts: [...derecho.gusts]
      .sort((first, second) => second.gustKt - first.gustKt || first.timeMs - second.timeMs)
      .slice(0, MAX_GUST_COUNT),
  };
}
