import { readdirSync, readFileSync } from 'node:fs';

import { parseOutlookLayer } from '@tornado/formats/outlooks/spc-outlook';

import { getRecordingPath, hasRecordings } from '../../recordings.ts';

interface DiscussionFeature {
  properties: { issue: string; expire: string };
}

function readJson(...segments: string[]): unknown {
  return JSON.parse(readFileSync(getRecordingPath('feeds', ...segments), 'utf8'));
}

let recordedLayers: ReturnType<typeof readRecordedLayers> | undefined;

function readRecordedLayers() {
  const fileNames = hasRecordings ? readdirSync(getRecordingPath('feeds/spc')) : [];
  return fileNames
    .filter((fileName) => fileName.startsWith('day'))
    .map((fileName) => {
      const json = readJson('spc', fileName);
      return { ...parseOutlookLayer(json), name: fileName.replace(/_\d{8}.*/, ''), json };
    });
}

/**
 * The recorded layers between their issue and expiry, by name, such as `day1otlk_cat`. Empty unless
 * one of them is for day 1.
 */
export function getRecordedLayers(timeMs: number): Map<string, unknown> {
  recordedLayers ??= readRecordedLayers();
  const layers = recordedLayers.filter(
    ({ issueTimeMs, expiryTimeMs }) => issueTimeMs <= timeMs && timeMs < expiryTimeMs,
  );
  const hasFirstDay = layers.some(({ name }) => name.startsWith('day1'));
  return new Map(hasFirstDay ? layers.map(({ name, json }) => [name, json]) : []);
}

export function listRecordedDiscussions(timeMs: number): DiscussionFeature[] {
  if (!hasRecordings) return [];
  const { features } = readJson('iem/spc_mcd_20261122.geojson') as {
    features: DiscussionFeature[];
  };
  return features.filter(
    ({ properties }) =>
      Date.parse(properties.issue) <= timeMs && timeMs < Date.parse(properties.expire),
  );
}
