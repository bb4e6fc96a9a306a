import { readFileSync } from 'node:fs';

import { parseIemWarnings } from '@tornado/formats/alerts/iem-warnings';
import { MS_PER_DAY } from '@tornado/model/units';
import type { Warning } from '@tornado/model/warning';

import { getRecordingPath, hasRecordings } from '../../recordings.ts';
import { createAlertFeatures, type AlertFeature, type AlertOptions } from './alert-feature.ts';
import type { ReportFeature } from './simulated-reports.ts';

const ALERT_FILES = [
  'alerts/active_20230112T1905Z_tornado-emergency.json',
  'alerts/active_20240509T0448Z_outbreak.json',
];
const POLYGON_FILES = ['iem/sbw_20130520T2012Z_moore.geojson'];
const REPORT_FILES = [
  'iem/lsr_20130520T1940Z_1h_moore.geojson',
  'iem/lsr_20240426T12Z_24h.geojson',
];
const WATCH_FILES = ['iem/spcwatch_20240426.geojson'];

export interface PolygonFeature {
  properties: { status: string; polygon_begin: string; polygon_end: string };
}

export interface WatchFeature {
  properties: { issue: string; expire: string };
}

export function readFeedRecording(fileName: string): unknown {
  return JSON.parse(readFileSync(getRecordingPath('feeds', fileName), 'utf8'));
}

export function listRecordedAlerts(timeMs: number): AlertFeature[] {
  const polygons = parseIemWarnings({ features: listRecordedPolygons(timeMs) }).items;
  return [...readFeaturesNear<AlertFeature>(ALERT_FILES, timeMs), ...polygons.map(convertToAlert)];
}

export function listRecordedPolygons(timeMs: number): PolygonFeature[] {
  return readFeaturesNear(POLYGON_FILES, timeMs);
}

export function listRecordedReports(timeMs: number): ReportFeature[] {
  return readFeaturesNear(REPORT_FILES, timeMs);
}

export function listRecordedWatches(timeMs: number): WatchFeature[] {
  return readFeaturesNear(WATCH_FILES, timeMs);
}

export function isNearRecordedAlerts(timeMs: number): boolean {
  return selectFilesNear([...ALERT_FILES, ...REPORT_FILES], timeMs).length > 0;
}

function readFeaturesNear<Feature>(fileNames: string[], timeMs: number): Feature[] {
  return selectFilesNear(fileNames, timeMs).flatMap(
    (fileName) => (readFeedRecording(fileName) as { features: Feature[] }).features,
  );
}

/** The files whose names hold a date within two days of `timeMs`. */
function selectFilesNear(fileNames: string[], timeMs: number): string[] {
  return fileNames.filter((fileName) => {
    const dateMs = Date.parse(fileName.replace(/^.*?_(\d{4})(\d\d)(\d\d).*$/, '$1-$2-$3'));
    return hasRecordings && Math.abs(dateMs - timeMs) < 2 * MS_PER_DAY;
  });
}

/** IEM recorded one version of each warning, and no text. Its first issue is only referred to. */
function convertToAlert(warning: Warning): AlertFeature {
  const [, office = '', , , eventNumber] = warning.id.split('-');
  const firstIssue: AlertOptions = {
    ...warning,
    action: 'NEW',
    office,
    eventNumber: Number(eventNumber),
    sentTimeMs: warning.issueTimeMs,
    sameCodes: [],
    senderName: warning.issuerName,
    description: 'The recording has the polygon and times of this warning, but not its text.',
    corners: warning.polygons[0]?.[0]?.slice(0, -1),
  };
  const update: AlertOptions = { ...firstIssue, action: 'CON', sentTimeMs: warning.startTimeMs };
  const isUpdate = warning.startTimeMs > warning.issueTimeMs;
  return createAlertFeatures(isUpdate ? [firstIssue, update] : [firstIssue]).at(-1)!;
}
