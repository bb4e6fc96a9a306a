import { readdirSync, readFileSync } from 'node:fs';

import { parseOutlookLayer } from '@tornado/formats/outlooks/spc-outlook';

import { getRecordingPath, hasRecordings } from '../../recordings.ts';

interface DiscussionFeature {
  properties: { issue: string; expire: string };
}

function readJson(...segments: string[]): unknown {
  return JSON.parse(readFileSync(getRecordingPath('feeds', ...segments), 'utf8'));
}

/**
 * The recorded layers between their issue and expiry, by name, such as `day1otlk_cat`. Empty unless
 * one of them is for day 1.
 */
export function getRecordedLayers(timeMs: number): Map<string, unknown> {
  const fileNames = hasRecordings ? readdirSync(getRecordingPath('feeds/spc')) : [];
  const layers = fileNames
    .filter((fileName) => fileName.startsWith('day'))
    .map((fileName) => [fileName.replace(/_\d{8}.*/, ''), readJson('spc', fileName)] as const)
    .filter(([, json]) => {
      const { issueTimeMs, expiryTimeMs } = parseOutlookLayer(json);
      return issueTimeMs <= timeMs && timeMs < expiryTimeMs;
    });
  return new Map(layers.some(([name]) => name.startsWith('day1')) ? layers : []);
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
