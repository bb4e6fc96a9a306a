import { z } from 'zod';

import type { FeedEndpoint } from './feed.ts';
import { polygonsSchema } from './polygons.ts';

export const warningEventSchema = z.enum([
  'tornadoWarning',
  'severeThunderstormWarning',
  'flashFloodWarning',
  'tornadoWatch',
  'severeThunderstormWatch',
]);
export type WarningEvent = z.infer<typeof warningEventSchema>;

/**
 * In rising order. Each event uses a subset:
 * - tornado warning: base (radar indicated), observed, pds, emergency
 * - severe thunderstorm warning: base, considerable, destructive
 * - flash flood warning: base, considerable, emergency
 * - watch: base, pds
 */
const WARNING_LEVELS = [
  'base',
  'observed',
  'considerable',
  'destructive',
  'pds',
  'emergency',
] as const;
export type WarningLevel = (typeof WARNING_LEVELS)[number];

/** One version of a warning or watch. Each update by the issuing office starts a new version. */
export const warningSchema = z.object({
  /** The VTEC event, shared by all its versions: `2024-OAX-TO-W-0038`, or `2024-SPC-TO-A-0140`. */
  id: z.string(),
  event: warningEventSchema,
  level: z.enum(WARNING_LEVELS),
  /** Whether it is a particularly dangerous situation; null when that is unknown. */
  isPds: z.boolean().nullable(),
  /** This version is in force from `startTimeMs` until just before `endTimeMs`. */
  startTimeMs: z.number(),
  endTimeMs: z.number(),
  /** When the event's first version was issued. */
  issueTimeMs: z.number(),
  /** The expiry that this version states. An update or a cancellation can end it sooner. */
  expiryTimeMs: z.number(),
  polygons: polygonsSchema,
  /** "Cleveland, OK; McClain, OK", or "45 counties in AL, GA". */
  areaName: z.string(),
  issuerName: z.string(),
  hailDiameterM: z.number().nullable(),
  windGustMps: z.number().nullable(),
  /** The issued texts, which are fetched separately. A watch has one per office and state. */
  textIds: z.array(z.string()),
});
export type Warning = z.infer<typeof warningSchema>;

/** The versions that have not ended. A watch whose counties expire at different times has several. */
export const ACTIVE_WARNINGS_ENDPOINT: FeedEndpoint<Warning[]> = {
  path: '/warnings',
  valueSchema: z.array(warningSchema),
};

/** Every version that a frame of the live loop can need. */
export const WARNING_HISTORY_ENDPOINT: FeedEndpoint<Warning[]> = {
  ...ACTIVE_WARNINGS_ENDPOINT,
  path: '/warnings/history',
};

/** `GET /warnings/text?ids=a,b` returns those texts, joined. */
export const WARNING_TEXT_PATH = '/warnings/text';
export const warningTextSchema = z.object({ text: z.string() });

export function isWatch({ event }: Pick<Warning, 'event'>): boolean {
  return event === 'tornadoWatch' || event === 'severeThunderstormWatch';
}

/** A rise in rank between versions of one warning is an upgrade. */
export function getLevelRank({ level }: Pick<Warning, 'level'>): number {
  return WARNING_LEVELS.indexOf(level);
}

/** Higher is more urgent. */
export function getEventPriority(warning: Warning): number {
  if (warning.event === 'tornadoWarning') return 3;
  if (!isWatch(warning)) return 2;
  return warning.event === 'tornadoWatch' ? 1 : 0;
}

/** Tornado warnings, other warnings, then watches; within each, by level and then newest first. */
function compareSeverity(first: Warning, second: Warning): number {
  return (
    getEventPriority(second) - getEventPriority(first) ||
    getLevelRank(second) - getLevelRank(first) ||
    second.issueTimeMs - first.issueTimeMs ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * The version of each warning that was in force at the past time `timeMs`, worst first. `versions`
 * may join several responses: of two copies of one version, the later in the list counts.
 */
export function selectWarningsAt(versions: readonly Warning[], timeMs: number): Warning[] {
  const startedVersions = versions
    .filter(({ startTimeMs }) => startTimeMs <= timeMs)
    .sort((first, second) => first.startTimeMs - second.startTimeMs);
  return keepLastOfEachWarning(startedVersions).filter(({ endTimeMs }) => timeMs < endTimeMs);
}

/**
 * The first version of each warning that has not ended, worst first. Start times are not compared
 * with `nowMs`, so a clock that runs behind the issuer's cannot hide a new warning.
 */
export function selectActiveWarnings(versions: readonly Warning[], nowMs: number): Warning[] {
  const unendedVersions = versions
    .filter(({ endTimeMs }) => nowMs < endTimeMs)
    .sort((first, second) => second.startTimeMs - first.startTimeMs);
  return keepLastOfEachWarning(unendedVersions);
}

function keepLastOfEachWarning(versions: Warning[]): Warning[] {
  return [...new Map(versions.map((version) => [version.id, version])).values()].sort(
    compareSeverity,
  );
}
