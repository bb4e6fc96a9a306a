import type { TimelineItem, WarningTimeline } from '@tornado/model/dossier';
import type { TrackPoint } from '@tornado/model/historic-event';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { selectWarningsAt, type Warning } from '@tornado/model/warning';

import { isInsidePolygons } from '../polygons.ts';
import { getPathEnds, interpolateTrackPoint } from './path-geometry.ts';

const UPGRADE_LEVELS = ['observed', 'pds', 'emergency'] as const;

/** The tornado warnings that covered the tornado at some moment of its life. */
export function createWarningTimeline(
  track: readonly TrackPoint[],
  allVersions: readonly Warning[],
): WarningTimeline {
  const tornadoVersions = allVersions.filter(({ event }) => event === 'tornadoWarning');
  const listCovering = (point: TrackPoint) =>
    selectWarningsAt(tornadoVersions, point.timeMs).filter(({ polygons }) =>
      isInsidePolygons(point, polygons),
    );

  const coveringIds = new Set(
    sampleEachMinute(track)
      .flatMap(listCovering)
      .map(({ id }) => id),
  );
  const versions = tornadoVersions
    .filter(({ id }) => coveringIds.has(id))
    .sort((first, second) => first.startTimeMs - second.startTimeMs);
  if (versions.length === 0) return { items: [], periods: [], leadTimeMs: null };

  const touchdown = getPathEnds(track).start;
  const leadTimesMs = listCovering(touchdown).map(
    ({ issueTimeMs }) => touchdown.timeMs - issueTimeMs,
  );
  return {
    items: listItems(versions),
    periods: listPeriods(versions),
    leadTimeMs: leadTimesMs.length > 0 ? Math.max(...leadTimesMs) : null,
  };
}

function listItems(versions: Warning[]): TimelineItem[] {
  const upgrades = UPGRADE_LEVELS.flatMap((kind) => {
    const version = versions.find(({ level }) => level === kind);
    if (!version) return [];
    const { id, startTimeMs, issueTimeMs } = version;
    const hasPredecessor = versions.some(
      (other) => other.id === id && other.endTimeMs === startTimeMs,
    );
    return {
      kind,
      timeMs: startTimeMs,
      isTimeExact: startTimeMs === issueTimeMs || hasPredecessor,
    };
  });
  return [
    {
      kind: 'warning',
      timeMs: Math.min(...versions.map(({ issueTimeMs }) => issueTimeMs)),
      isTimeExact: true,
    },
    ...upgrades.sort((first, second) => first.timeMs - second.timeMs),
    {
      kind: 'expiry',
      timeMs: Math.max(...versions.map(({ expiryTimeMs }) => expiryTimeMs)),
      isTimeExact: true,
    },
  ];
}

/** Each warning from its issue to its stated expiry, then the emergencies, to be drawn on top. */
function listPeriods(versions: Warning[]): WarningTimeline['periods'] {
  const lastVersions = [...new Map(versions.map((version) => [version.id, version])).values()];
  return [
    ...lastVersions.map(({ issueTimeMs, expiryTimeMs }) => ({
      startTimeMs: issueTimeMs,
      endTimeMs: expiryTimeMs,
      isEmergency: false,
    })),
    ...versions
      .filter(({ level }) => level === 'emergency')
      .map((version) => ({
        startTimeMs: version.startTimeMs,
        endTimeMs: lastVersions.includes(version) ? version.expiryTimeMs : version.endTimeMs,
        isEmergency: true,
      })),
  ];
}

function sampleEachMinute(track: readonly TrackPoint[]): TrackPoint[] {
  return track.flatMap((point, index) => {
    const next = track[index + 1] ?? point;
    const count = Math.max(1, Math.round((next.timeMs - point.timeMs) / MS_PER_MINUTE));
    return Array.from({ length: count }, (_, step) =>
      interpolateTrackPoint(point, next, step / count),
    );
  });
}
