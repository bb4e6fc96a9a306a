import type { Track } from '@tornado/model/archive-api';
import type { WarningPeriod } from '@tornado/model/life-chart';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { selectWarningsAt, type Warning } from '@tornado/model/warning';

import { getPathEnds } from '../catalogue/path-geometry.ts';
import { isInsidePolygons } from '../polygons.ts';
import { getTrackPosition } from './track.ts';

/**
 * The whole life of each tornado warning that the tornado was inside at some minute, followed by
 * the parts of them that were emergencies.
 */
export function listWarningPeriods(versions: readonly Warning[], track: Track): WarningPeriod[] {
  const warningIds = findCoveringWarningIds(versions, track);
  const warningPeriods = [...warningIds].map((warningId) => {
    const warningVersions = versions.filter(({ id }) => id === warningId);
    return {
      startTimeMs: Math.min(...warningVersions.map(({ issueTimeMs }) => issueTimeMs)),
      endTimeMs: Math.max(...warningVersions.map(({ endTimeMs }) => endTimeMs)),
      isEmergency: false,
    };
  });
  const emergencyPeriods = versions
    .filter(({ id, level }) => warningIds.has(id) && level === 'emergency')
    .map(({ startTimeMs, endTimeMs }) => ({ startTimeMs, endTimeMs, isEmergency: true }));
  return [...warningPeriods, ...emergencyPeriods];
}

function findCoveringWarningIds(versions: readonly Warning[], track: Track): Set<string> {
  const tornadoVersions = versions.filter(({ event }) => event === 'tornadoWarning');
  const { start, end } = getPathEnds(track.points);
  const warningIds = new Set<string>();
  for (let timeMs = start.timeMs; timeMs <= end.timeMs; timeMs += MS_PER_MINUTE) {
    const position = getTrackPosition(track, timeMs);
    for (const { id, polygons } of selectWarningsAt(tornadoVersions, timeMs)) {
      if (isInsidePolygons(position, polygons)) warningIds.add(id);
    }
  }
  return warningIds;
}
