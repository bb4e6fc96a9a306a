import { MINDEN_ALERTS } from '@tornado/dev/weather/alerts/minden-warning';
import {
  LEVELS_BY_LAYER,
  simulateDiscussion,
  simulateOutlookLayer,
} from '@tornado/dev/weather/outlooks/simulated-outlooks';
import { parseIemWarnings } from '@tornado/formats/alerts/iem-warnings';
import { parseIemWatchBoxes, parseIemWatches } from '@tornado/formats/alerts/iem-watches';
import { joinWarningVersions } from '@tornado/formats/alerts/join-versions';
import { buildWarningVersions } from '@tornado/formats/alerts/lifecycle';
import { parseNwsAlerts } from '@tornado/formats/alerts/nws-alerts';
import { parseVtec } from '@tornado/formats/alerts/vtec';
import { parseIemDiscussions } from '@tornado/formats/outlooks/iem-discussions';
import { parseOutlookLayer } from '@tornado/formats/outlooks/spc-outlook';
import { parseIemReports } from '@tornado/formats/reports/iem-reports';

import { createSeed, readGeoJsonSeeds } from '../seed.ts';
import type { Target } from '../target.ts';

const ORIGIN = { lat: 35.3, lon: -97.3 };
const PERIOD = { issue: '2026-05-12T22:00:00Z', expire: '2026-05-12T22:45:00Z' };
const TIME_MS = Date.parse(PERIOD.issue);
const TRIANGLE = JSON.parse('[[[-98, 35], [-97, 35], [-97, 36], [-98, 35]]]');

const WARNING = {
  ...PERIOD,
  polygon_begin: PERIOD.issue,
  polygon_end: PERIOD.expire,
  status: 'NEW',
  phenomena: 'TO',
  significance: 'W',
  wfo: 'OUN',
  eventid: 12,
  is_pds: true,
  hailtag: 2,
  windtag: 70,
};
const WATCH = { ...PERIOD, type: 'TOR', number: 189, is_pds: true, max_hail_size: 4 };
const REPORT = {
  ...ORIGIN,
  type: 'H',
  valid: PERIOD.issue,
  magf: 1.75,
  unit: 'Inch',
  qualifier: 'M',
  city: '3 NNW MOORE',
  county: 'MCCLAIN',
  state: 'OK',
  source: 'TRAINED SPOTTER',
  remark: 'Hail covers the ground.',
};

function createFeatureSeeds(properties: object) {
  const geometry = { type: 'Polygon', coordinates: TRIANGLE };
  return [createSeed({ features: [{ geometry, properties }] })];
}

function parseAlertVersions(json: unknown) {
  const { items, problems } = parseNwsAlerts(json);
  const inputs = { getZoneArea: () => ({ polygons: [], areaName: '' }), isPdsByWatchId: {} };
  return { items, problems, versions: buildWarningVersions(items, inputs) };
}

function parseArchivedVersions(json: unknown) {
  const { items, problems } = parseIemWarnings(json);
  return { items: joinWarningVersions(items), problems };
}

export const ALERT_TARGETS: Target[] = [
  {
    name: 'nws-alerts',
    parse: parseAlertVersions,
    createSeeds: () => [createSeed({ features: MINDEN_ALERTS })],
    readRecordedSeeds: () => readGeoJsonSeeds('feeds/alerts', /^active_/),
  },
  {
    name: 'vtec',
    parse: parseVtec,
    createSeeds: () => [createSeed('/O.NEW.KOAX.TO.W.0038.240426T2159Z-240426T2300Z/')],
  },
  {
    name: 'iem-warnings',
    parse: parseArchivedVersions,
    createSeeds: () => createFeatureSeeds(WARNING),
    readRecordedSeeds: () => readGeoJsonSeeds('feeds/iem', /^sbw_/),
  },
  {
    name: 'iem-watches',
    parse: (json) => ({ ...parseIemWatchBoxes(json), flags: parseIemWatches(json) }),
    createSeeds: () => createFeatureSeeds(WATCH),
    readRecordedSeeds: () => readGeoJsonSeeds('feeds/iem', /^spcwatch_/),
  },
  {
    name: 'iem-reports',
    parse: parseIemReports,
    createSeeds: () => createFeatureSeeds(REPORT),
    readRecordedSeeds: () => readGeoJsonSeeds('feeds/iem', /^lsr_/),
  },
  {
    name: 'iem-discussions',
    parse: parseIemDiscussions,
    createSeeds: () => [createSeed({ features: [simulateDiscussion(ORIGIN, TIME_MS)] })],
    readRecordedSeeds: () => readGeoJsonSeeds('feeds/iem', /^spc_mcd_/),
  },
  {
    name: 'spc-outlook',
    parse: parseOutlookLayer,
    createSeeds: () => [
      createSeed(simulateOutlookLayer(ORIGIN, 1, LEVELS_BY_LAYER.cat.slice(0, 2), TIME_MS)),
    ],
    readRecordedSeeds: () => readGeoJsonSeeds('feeds/spc', /^day.otlk_.*nolyr/),
  },
];
