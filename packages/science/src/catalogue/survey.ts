import type { Survey } from '@tornado/model/dossier';
import type { LatLon } from '@tornado/model/geo';
import type { TrackPoint } from '@tornado/model/historic-event';
import type { CountySegment, SurveyLine, TornadoRecord } from '@tornado/model/historic-records';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import { simplify } from '@turf/simplify';

import { getDistanceM } from '../geodesy.ts';
import { createTimedTrack, getPathEnds, roundPosition } from './path-geometry.ts';
import { matchSegments } from './segments.ts';

/** About 50 m. */
const TRACK_TOLERANCE_DEG = 0.0005;
const MAX_TORNADO_SPEED_MPS = 45;

/** Null when neither NCEI nor the damage surveys add anything to `tornado`. */
export function createSurvey(
  tornado: TornadoRecord,
  countySegments: CountySegment[],
  surveyLines: SurveyLine[],
): Survey | null {
  const counties = matchSegments(tornado, countySegments);
  const lines = matchSegments(tornado, surveyLines);

  const surveyedTrack = lines.isComplete ? createTrack(lines.chain) : [];
  // Only a line with the tornado's own rating can hold its peak wind.
  const peakWindsMps = lines.chain.flatMap(({ magnitude, peakWindMps }) =>
    magnitude === tornado.magnitude ? (peakWindMps ?? []) : [],
  );
  // Some offices repeat one text for every county.
  const narratives = new Set(counties.chain.map(({ eventNarrative }) => eventNarrative));
  const survey: Survey = {
    track:
      surveyedTrack.length > 0 || !counties.isComplete
        ? surveyedTrack
        : createTrack(counties.chain),
    isTrackSurveyed: surveyedTrack.length > 0,
    peakWindMps: lines.isComplete && peakWindsMps.length > 0 ? Math.max(...peakWindsMps) : null,
    episodeNarrative:
      counties.chain.find(({ episodeNarrative }) => episodeNarrative)?.episodeNarrative ?? null,
    narrative: [...narratives].filter(Boolean).join('\n\n') || null,
  };
  const hasContent =
    survey.track.length > 0 ||
    survey.peakWindMps !== null ||
    survey.episodeNarrative !== null ||
    survey.narrative !== null;
  return hasContent ? survey : null;
}

/** Empty unless the end times are credible. Older rows repeat the start time in their place. */
function createTrack(chain: TornadoRecord[]): TrackPoint[] {
  const track: TrackPoint[] = [];
  for (const { path, startTimeMs, endTimeMs } of chain) {
    if (endTimeMs === null || path.length < 2) return [];
    const points = createTimedTrack(simplifyPath(path), startTimeMs, endTimeMs);
    if (!hasPlausibleSpeed(points)) return [];
    const lastTimeMs = track.at(-1)?.timeMs ?? -Infinity;
    track.push(
      ...points.slice(track.length > 0 ? 1 : 0).filter(({ timeMs }) => timeMs >= lastTimeMs),
    );
  }
  return track.some(({ timeMs }) => timeMs !== track[0]?.timeMs) ? track : [];
}

/** Times are recorded to the minute, so each end may be off by one. */
function hasPlausibleSpeed(points: TrackPoint[]): boolean {
  const { start, end } = getPathEnds(points);
  const toleranceMs = (end.timeMs > start.timeMs ? 2 : 1) * MS_PER_MINUTE;
  const maxDurationSeconds = (end.timeMs - start.timeMs + toleranceMs) / MS_PER_SECOND;
  return getDistanceM(start, end) <= MAX_TORNADO_SPEED_MPS * maxDurationSeconds;
}

function simplifyPath(path: LatLon[]): LatLon[] {
  if (path.length <= 2) return path;
  const line = {
    type: 'LineString' as const,
    coordinates: path.map(({ lat, lon }): [number, number] => [lon, lat]),
  };
  return simplify(line, { tolerance: TRACK_TOLERANCE_DEG }).coordinates.map(([lon, lat]) =>
    roundPosition({ lat, lon }),
  );
}
