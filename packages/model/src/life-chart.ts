// One circulation followed through a series of scans.
import { z } from 'zod';

import { timeSpanSchema } from './archive-api.ts';
import { latLonSchema } from './geo.ts';

const chartRotationSchema = latLonSchema.extend({
  isCyclonic: z.boolean(),
  /** The marker's value: the largest on the lowest three tilts. */
  deltaVMps: z.number(),
  hasPossibleDebris: z.boolean(),
  /** One per tilt, lowest first. Heights are of the beam centre above the antenna. */
  rings: z.array(z.object({ beamHeightM: z.number(), deltaVMps: z.number() })).min(1),
});
export type ChartRotation = z.infer<typeof chartRotationSchema>;

/** One pass of the antenna at a volume's lowest tilt. */
const chartSampleSchema = z.object({
  scanId: z.string(),
  /** The start of the pass's first sweep. */
  timeMs: z.number(),
  /** False before dual polarization, when debris cannot be detected. */
  hasCorrelationData: z.boolean(),
  /** Null when the circulation was not detected in this pass. */
  rotation: chartRotationSchema.nullable(),
});
export type ChartSample = z.infer<typeof chartSampleSchema>;

/** A pass with every circulation in it, before one is followed. */
export type RotationPass = Omit<ChartSample, 'rotation'> & { rotations: ChartRotation[] };

const warningPeriodSchema = timeSpanSchema.extend({ isEmergency: z.boolean() });
export type WarningPeriod = z.infer<typeof warningPeriodSchema>;

export const KEY_MOMENT_KINDS = ['warning', 'firstDebris', 'peakRotation'] as const;
export type KeyMomentKind = (typeof KEY_MOMENT_KINDS)[number];

const absenceReasonSchema = z.enum([
  'pending',
  'too-few-scans',
  'no-rotation',
  'no-dual-pol',
  'no-debris',
  'before-warning-archive',
  'no-warning',
  'no-scan-at-warning',
]);
export type AbsenceReason = z.infer<typeof absenceReasonSchema>;

const keyMomentSchema = z.union([
  z.object({ timeMs: z.number() }),
  z.object({ absenceReason: absenceReasonSchema }),
]);
export type KeyMoment = z.infer<typeof keyMomentSchema>;

export const lifeChartSchema = z.object({
  /** `interrupted`: a provider failed, and the job will be retried. */
  status: z.enum(['analyzing', 'interrupted', 'complete']),
  analyzedVolumeCount: z.int(),
  volumeCount: z.int(),
  /** In time order. */
  samples: z.array(chartSampleSchema),
  /** The tornado warnings that covered the tornado. Periods can overlap. */
  warningPeriods: z.array(warningPeriodSchema),
  keyMoments: z.record(z.enum(KEY_MOMENT_KINDS), keyMomentSchema),
});
export type LifeChart = z.infer<typeof lifeChartSchema>;

/** Requesting it starts the analysis, unless that has been done. */
export function getLifeChartPath(eventId: string): string {
  return `/archive/events/${eventId}/life-chart`;
}
