import { ARCHIVE_START_MS } from '@tornado/model/archive-api';
import { findFeaturedStorm } from '@tornado/model/catalogue-featured';
import type { LatLon } from '@tornado/model/geo';
import type { HistoricEvent, TrackPoint } from '@tornado/model/historic-event';
import { RADAR_SITES } from '@tornado/model/sites';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import { getDistanceM } from '../geodesy.ts';
import { createTimedTrack, getPathEnds, interpolateTrackPoint } from './path-geometry.ts';

/** The range of a WSR-88D's velocity data. */
const MAX_RADAR_RANGE_M = 230_000;

const TORNADO_LEAD_MS = 30 * MS_PER_MINUTE;
const TORNADO_TRAIL_MS = 15 * MS_PER_MINUTE;
const OTHER_EVENT_HALF_SPAN_MS = 75 * MS_PER_MINUTE;

/** Where and when to look for an event on radar. */
export interface RadarTarget {
  /** Mid-track; a hurricane's strongest landfall; the touchdown of an outbreak's worst tornado. */
  focus: TrackPoint;
  startTimeMs: number;
  endTimeMs: number;
  /** Timed points of a tornado or derecho. Only `focus` for the other types. */
  track: TrackPoint[];
  /** True when the track's times rest on an assumed speed. Do not show those times. */
  isTrackTimeEstimated: boolean;
  /** Radars in range, nearest first. A featured storm has only its free site. */
  siteIds: string[];
}

/** `importedTrack` is the track of the event's survey, if it has one. */
export function getRadarTarget(
  event: HistoricEvent,
  importedTrack: TrackPoint[] = [],
): RadarTarget {
  const track = importedTrack.length > 0 ? importedTrack : getRecordedTrack(event);
  const { start, end } = getPathEnds(track);
  const focus = interpolateTrackPoint(start, end, 0.5);
  const isTornado = event.type === 'tornado';
  const featured = findFeaturedStorm(event.id);
  const [startTimeMs, endTimeMs] = isTornado
    ? [start.timeMs - TORNADO_LEAD_MS, end.timeMs + TORNADO_TRAIL_MS]
    : [focus.timeMs - OTHER_EVENT_HALF_SPAN_MS, focus.timeMs + OTHER_EVENT_HALF_SPAN_MS];
  return {
    focus,
    track,
    isTrackTimeEstimated: isTornado && importedTrack.length === 0 && event.endTimeMs === null,
    startTimeMs: featured?.startTimeMs ?? startTimeMs,
    endTimeMs: featured?.endTimeMs ?? endTimeMs,
    siteIds: featured ? [featured.siteId] : listSiteIdsInRange(focus),
  };
}

/** From June 1991, with a radar in range. Whether that radar has scans is a separate question. */
export function isInRadarEra(event: HistoricEvent): boolean {
  return event.timeMs >= ARCHIVE_START_MS && getRadarTarget(event).siteIds.length > 0;
}

function getRecordedTrack(event: HistoricEvent): TrackPoint[] {
  if (event.type === 'outbreak')
    return [{ ...getPathEnds(event.path).start, timeMs: event.peakTimeMs }];
  if (event.type === 'hurricane') {
    return event.landfalls
      .filter(({ timeMs }) => timeMs === event.timeMs)
      .map(({ lat, lon, timeMs }) => ({ lat, lon, timeMs }));
  }
  const assumedDurationMs = estimateDurationMs(event.lengthM ?? 0);
  return createTimedTrack(
    event.path,
    event.timeMs,
    event.endTimeMs ?? event.timeMs + assumedDurationMs,
  );
}

/**
 * Sizes the time range of a tornado whose end time is not recorded. Longer tracks come from faster
 * storms: this gives 32 minutes for Moore 2013 (39 recorded) and 161 for Mayfield (174).
 */
function estimateDurationMs(lengthM: number): number {
  const speedMps = 10 + lengthM / 15_000;
  return (lengthM / speedMps) * MS_PER_SECOND;
}

function listSiteIdsInRange(position: LatLon): string[] {
  return RADAR_SITES.filter(({ type }) => type === 'NEXRAD')
    .map((site) => ({ site, distanceM: getDistanceM(site, position) }))
    .filter(({ distanceM }) => distanceM <= MAX_RADAR_RANGE_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ site }) => site.id);
}
