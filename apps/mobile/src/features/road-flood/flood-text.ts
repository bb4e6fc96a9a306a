import type {
  FloodEstimate,
  FloodInput,
  FloodInputName,
  FloodLevel,
  FloodRain,
} from '@tornado/model/road-flood';
import { getWarningTitle } from '@tornado/model/warning-names';
import { unprojectFromWorld } from '@tornado/render/camera';
import type { RoadStretch } from '@tornado/render/flood/road-risk';
import type { LowSpot } from '@tornado/render/flood/tile-roads';
import { findNearestTown } from '@tornado/science/nearest-town';

import type { Format } from '../settings/use-format';

export const LEVEL_NAMES: Record<FloodLevel, string> = {
  elevated: 'Elevated',
  high: 'High',
  veryHigh: 'Very high',
};

export const LOW_SPOT_NAMES: Record<LowSpot['kind'], string> = {
  ford: 'Ford',
  underpass: 'Underpass',
  streamCrossing: 'Stream crossing',
};

export const FLOOD_INPUTS: { name: FloodInputName; label: string }[] = [
  { name: 'oneHourRain', label: '1-hour rainfall' },
  { name: 'threeHourRain', label: '3-hour rainfall' },
  { name: 'guidance', label: 'Flash flood guidance' },
  { name: 'warnings', label: 'Flash flood warnings' },
  { name: 'reports', label: 'Flood reports' },
];

export const FLOOD_CAUTION =
  'This is an estimate. Any road can flood, marked or not. Never drive into water.';

const ROAD_CLASS_NAMES: Partial<Record<string, string>> = {
  motorway: 'Freeway',
  trunk: 'Highway',
  primary: 'Major road',
};

export interface Reason {
  title: string;
  detail: string;
}

export function getRoadTitle({ name, roadClass }: RoadStretch): string {
  return name ?? ROAD_CLASS_NAMES[roadClass] ?? 'Local road';
}

/** Searches every town, so memoise the result. */
export function describePlace({ center }: RoadStretch): string | undefined {
  const town = findNearestTown(unprojectFromWorld(center));
  return town && `Near ${town.name}`;
}

const PROBLEM_HEADINGS = ['Missing', 'Missing in places', 'Out of date'] as const;

function getProblemHeading(input: FloodInput): (typeof PROBLEM_HEADINGS)[number] | undefined {
  if (!isInputImpaired(input)) return undefined;
  if (input.timeMs === null) return 'Missing';
  return input.status === 'partial' ? 'Missing in places' : 'Out of date';
}

/** A sentence for each kind of problem, naming the inputs that have it. */
export function listInputProblems(inputs: FloodEstimate['inputs']): string[] {
  return PROBLEM_HEADINGS.flatMap((heading) => {
    const labels = FLOOD_INPUTS.filter(
      ({ name }) => getProblemHeading(inputs[name]) === heading,
    ).map(({ label }) => label.toLowerCase());
    return labels.length > 0 ? [`${heading}: ${labels.join(', ')}.`] : [];
  });
}

export function isInputImpaired({ status }: FloodInput): boolean {
  return status !== 'current' && status !== 'notNeeded';
}

export function describeInput(
  { status, timeMs }: Required<FloodInput>,
  nowMs: number,
  format: Format,
): string {
  if (status === 'notNeeded') return 'Not needed';
  if (timeMs === null) return status === 'failed' ? 'Can’t be reached' : 'Not available';
  const age = format.formatAge(nowMs - timeMs);
  if (status === 'current') return age;
  const problems = {
    failed: 'update failed',
    stale: 'overdue',
    missing: 'not available',
    partial: 'missing in places',
  };
  return `${age}, ${problems[status]}`;
}

function describeRain(rain: FloodRain, format: Format): Reason {
  const { durationHours, minDepthM, maxDepthM, guidanceM, isDefaultGuidance } = rain;
  const { symbol } = format.getUnit('precipitation');
  // Hundredths of an inch would overstate a radar's accuracy.
  const fractionDigits = format.unitSystem === 'imperial' ? 1 : 0;
  const formatDepth = (depthM: number) =>
    format.formatNumber(format.convertQuantity('precipitation', depthM), fractionDigits);
  const depth = [...new Set([minDepthM, maxDepthM].map(formatDepth))].join(' to ');
  const guidance = `${formatDepth(guidanceM)} ${symbol}`;
  return {
    title: `${depth} ${symbol} of rain in ${durationHours === 1 ? '1 hour' : `${durationHours} hours`}`,
    detail: isDefaultGuidance
      ? `Radar estimate. Local flood guidance is missing, so a typical ${guidance} is assumed.`
      : `Radar estimate. Small streams here flood at about ${guidance}.`,
  };
}

function describeLowSpot({ kind, streamName = 'a stream' }: LowSpot): Reason {
  const details = {
    ford: 'The road runs through a stream bed here.',
    underpass: 'Water collects where a road passes under something.',
    streamCrossing: `Crosses ${streamName} with no mapped bridge.`,
  };
  return { title: LOW_SPOT_NAMES[kind], detail: details[kind] };
}

/** The most direct evidence comes first. */
export function listReasons(
  { area, lowSpot }: RoadStretch,
  nowMs: number,
  format: Format,
): Reason[] {
  const { report, warning, rain } = area;
  const reasons: Reason[] = [];
  if (report) {
    reasons.push({
      title: `Flooding reported nearby ${format.formatAge(nowMs - report.timeMs)}`,
      detail: [report.locationName, report.remark].filter(Boolean).join(': '),
    });
  }
  if (warning) {
    const expiry = format.formatTime(warning.expiryTimeMs);
    reasons.push({
      title: getWarningTitle({ event: 'flashFloodWarning', level: warning.level }),
      detail:
        nowMs < warning.expiryTimeMs
          ? `In or beside the warned area, until ${expiry}.`
          : `It was due to end at ${expiry}.`,
    });
  }
  if (rain) reasons.push(describeRain(rain, format));
  if (lowSpot) reasons.push(describeLowSpot(lowSpot));
  return reasons;
}
