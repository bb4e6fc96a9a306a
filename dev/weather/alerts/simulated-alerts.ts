// The warnings that an office would issue for a simulated scene.
import type { RadarSite } from '@tornado/model/site';
import { RADAR_SITES } from '@tornado/model/sites';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import type { WarningEvent, WarningLevel } from '@tornado/model/warning';
import { getWarningTitle } from '@tornado/model/warning-names';
import { getDestination } from '@tornado/science/geodesy';

import type { Scene } from '../../simulation/scene.ts';
import {
  getDebrisFraction,
  getStormPosition,
  getTornadoIntensity,
  type Storm,
  type Supercell,
} from '../../simulation/storm.ts';
import { createAlertFeatures, type AlertFeature, type AlertOptions } from './alert-feature.ts';
import { findCountiesNear } from './counties.ts';

const SENDER_NAME = 'Simulation';
const DISCLAIMER = 'This alert was written for a simulated storm. It is not real.';
const MAX_EVENT_NUMBER = 9999;

const TORNADO_LEAD_TIME_MS = 15 * MS_PER_MINUTE;
const TORNADO_WARNING_INTERVAL_MS = 30 * MS_PER_MINUTE;
const UPDATE_DELAYS_MS = [0, 10, 20].map((minutes) => minutes * MS_PER_MINUTE);
const MIN_SEVERE_CELL_DBZ = 53;
const WARNED_COUNTY_RADIUS_M = 40_000;
const TRAILING_MARGIN_M = 6000;

const WATCH_DURATION_MS = 6 * MS_PER_HOUR;
const WATCH_RADIUS_M = 130_000;
const WATCH_NUMBERS_PER_SITE = 40;

interface WarningPlan {
  event: WarningEvent;
  storm: Storm;
  /** Tells apart the warnings of one event for one storm. From 0 to 9. */
  sequenceIndex?: number;
  issueTimeMs: number;
  durationMs: number;
  halfWidthM: number;
  getLevel?: (timeMs: number) => WarningLevel;
  parameters?: AlertOptions['parameters'];
}

/** Every message about the scene's storms, past and future. */
export function simulateWarnings({ site, supercells, cells }: Scene): AlertFeature[] {
  const plans = [
    ...supercells.flatMap(planTornadoWarnings),
    ...cells.filter(({ peakDbz }) => peakDbz >= MIN_SEVERE_CELL_DBZ).map(planSevereWarning),
  ];
  return [
    ...plans.map((plan) => createMessages(site, plan)),
    ...supercells.map((storm) => [createFloodMessage(site, storm)]),
  ].flatMap(createAlertFeatures);
}

/** The messages of each tornado warning for one storm. */
export function simulateTornadoWarnings(site: RadarSite, storm: Supercell): AlertOptions[][] {
  return planTornadoWarnings(storm).map((plan) => createMessages(site, plan));
}

/** The tornado watch around `site` at `timeMs`. */
export function simulateWatch(site: RadarSite, timeMs: number): AlertOptions {
  const watchIndex = Math.floor(timeMs / WATCH_DURATION_MS);
  const issueTimeMs = watchIndex * WATCH_DURATION_MS;
  const counties = findCountiesNear(site, WATCH_RADIUS_M);
  const areaName = counties.map(({ name }) => name).join('; ');
  const firstNumber = RADAR_SITES.indexOf(site) * WATCH_NUMBERS_PER_SITE + 1;
  return {
    event: 'tornadoWatch',
    action: 'NEW',
    office: site.id.slice(1),
    eventNumber: firstNumber + (watchIndex % WATCH_NUMBERS_PER_SITE),
    issueTimeMs,
    sentTimeMs: issueTimeMs,
    expiryTimeMs: issueTimeMs + WATCH_DURATION_MS,
    sameCodes: counties.map(({ sameCode }) => sameCode),
    areaName,
    senderName: SENDER_NAME,
    description: `Tornado Watch for these counties: ${areaName}.\n\n${DISCLAIMER}`,
  };
}

function planTornadoWarnings(storm: Supercell): WarningPlan[] {
  const firstIssueTimeMs = storm.tornadoStartTimeMs - TORNADO_LEAD_TIME_MS;
  const length = Math.ceil(
    (storm.tornadoEndTimeMs - firstIssueTimeMs) / TORNADO_WARNING_INTERVAL_MS,
  );
  return Array.from({ length }, (_, sequenceIndex) => ({
    event: 'tornadoWarning',
    storm,
    sequenceIndex,
    issueTimeMs: firstIssueTimeMs + sequenceIndex * TORNADO_WARNING_INTERVAL_MS,
    durationMs: TORNADO_WARNING_INTERVAL_MS + 5 * MS_PER_MINUTE,
    halfWidthM: 7000,
    getLevel: (timeMs) => getTornadoLevel(storm, timeMs),
    parameters: { maxHailSize: ['2.50'] },
  }));
}

function getTornadoLevel(storm: Supercell, timeMs: number): WarningLevel {
  if (getDebrisFraction(storm, timeMs) === 0) return 'base';
  const intensity = getTornadoIntensity(storm, timeMs);
  if (intensity > 0.9) return 'emergency';
  return intensity > 0.6 ? 'pds' : 'observed';
}

function planSevereWarning(storm: Storm): WarningPlan {
  return {
    event: 'severeThunderstormWarning',
    storm,
    issueTimeMs: storm.peakTimeMs - MS_PER_HOUR / 2,
    durationMs: MS_PER_HOUR,
    halfWidthM: 12_000,
    parameters: { maxHailSize: ['1.00'], maxWindGust: ['60 MPH'] },
  };
}

/** Issued at the storm's peak, for ground that it has already crossed. */
function createFloodMessage(site: RadarSite, storm: Supercell): AlertOptions {
  const { peakTimeMs } = storm;
  const plan: WarningPlan = {
    event: 'flashFloodWarning',
    storm,
    issueTimeMs: peakTimeMs - MS_PER_HOUR,
    durationMs: MS_PER_HOUR / 2,
    halfWidthM: 9000,
  };
  return {
    ...createMessage(site, plan, 0),
    issueTimeMs: peakTimeMs,
    sentTimeMs: peakTimeMs,
    expiryTimeMs: peakTimeMs + 2 * MS_PER_HOUR,
  };
}

function createMessages(site: RadarSite, plan: WarningPlan): AlertOptions[] {
  return UPDATE_DELAYS_MS.map((delayMs) => createMessage(site, plan, delayMs));
}

function createMessage(site: RadarSite, plan: WarningPlan, delayMs: number): AlertOptions {
  const { event, storm, sequenceIndex = 0, issueTimeMs, halfWidthM, parameters } = plan;
  const sentTimeMs = issueTimeMs + delayMs;
  const expiryTimeMs = issueTimeMs + plan.durationMs;
  const level = plan.getLevel?.(sentTimeMs) ?? 'base';
  const { headingDeg } = storm.motion;

  const rear = getDestination(getStormPosition(storm, sentTimeMs), headingDeg, -TRAILING_MARGIN_M);
  const front = getStormPosition(storm, expiryTimeMs);
  const corners = [
    getDestination(rear, headingDeg + 90, halfWidthM),
    getDestination(front, headingDeg + 90, 1.5 * halfWidthM),
    getDestination(front, headingDeg - 90, 1.5 * halfWidthM),
    getDestination(rear, headingDeg - 90, halfWidthM),
  ];

  const middle = getStormPosition(storm, (sentTimeMs + expiryTimeMs) / 2);
  const counties = findCountiesNear(middle, WARNED_COUNTY_RADIUS_M);
  const areaName = counties.map(({ name }) => `${name} County`).join('; ') || `Near ${site.name}`;
  const isPds = level === 'pds' || level === 'emergency';
  const pdsSentence = isPds ? ' This is a PARTICULARLY DANGEROUS SITUATION.' : '';
  const stormNumber = Math.round(storm.peakTimeMs / MS_PER_MINUTE);
  return {
    event,
    action: delayMs === 0 ? 'NEW' : 'CON',
    office: site.id.slice(1),
    eventNumber: ((stormNumber + sequenceIndex) % MAX_EVENT_NUMBER) + 1,
    issueTimeMs,
    sentTimeMs,
    expiryTimeMs,
    sameCodes: counties.map(({ sameCode }) => sameCode),
    areaName,
    senderName: SENDER_NAME,
    description: `${getWarningTitle({ event, level })} for ${areaName}.${pdsSentence}\n\n${DISCLAIMER}`,
    corners: corners.map(({ lat, lon }) => [lon, lat]),
    level,
    parameters,
  };
}
