// Restores a third party's compilation of NWS surveys to the fields of the damage line service.
import { MS_PER_DAY } from '@tornado/model/units';
import type { Feature, FeatureCollection, LineString } from 'geojson';

import { readHistoryFile } from './recorded-files.ts';

interface TrackProperties {
  start_time: string;
  end_time: string;
  f_scale: number;
  wind: number | null;
  width: number | null;
  length: number | null;
  fatalities: number | null;
  injuries: number | null;
  state_1: string | null;
  narrative: string | null;
}

export type DamageLine = Feature<LineString, { starttime: number }>;

/** The compilation dates the Kansas EF4 of 2019-05-28 a day late. */
const MISDATED_START_TIME = '2019-05-29T23:05:00';

function readFeatures<Properties>(relativePath: string) {
  return (
    JSON.parse(readHistoryFile(relativePath).toString()) as FeatureCollection<
      LineString,
      Properties
    >
  ).features;
}

export function readSurveyedTracks() {
  return readFeatures<TrackProperties>('paths/surveyed_tracks_EF2plus_2018-2024.geojson.gz').map(
    ({ geometry, properties }) => ({
      ...properties,
      geometry,
      startTimeMs:
        Date.parse(`${properties.start_time}Z`) -
        (properties.start_time === MISDATED_START_TIME ? MS_PER_DAY : 0),
      endTimeMs: Date.parse(`${properties.end_time}Z`),
    }),
  );
}

export function readDamageLines(): DamageLine[] {
  const compiledLines = readSurveyedTracks().map((track) => ({
    type: 'Feature' as const,
    geometry: track.geometry,
    properties: {
      starttime: track.startTimeMs,
      endtime: track.endTimeMs,
      efscale: `EF${track.f_scale}`,
      maxwind: track.wind,
      length: track.length,
      width: track.width,
      injuries: track.injuries,
      fatalities: track.fatalities,
    },
  }));
  return [
    ...compiledLines,
    ...readFeatures<{ starttime: number }>('paths/dat_layer1_sample_LA_MS.geojson.gz'),
  ];
}
