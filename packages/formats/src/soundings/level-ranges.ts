import type { LevelField } from '@tornado/model/sounding';

/** Wider than anything that a balloon has measured. */
export const LEVEL_RANGES: Record<LevelField, { min: number; max: number; unit: string }> = {
  pHpa: { min: 0.1, max: 1100, unit: 'hPa' },
  hM: { min: -1000, max: 60_000, unit: 'm' },
  tC: { min: -120, max: 60, unit: '°C' },
  tdC: { min: -150, max: 60, unit: '°C' },
  uKt: { min: -400, max: 400, unit: 'kt' },
  vKt: { min: -400, max: 400, unit: 'kt' },
};

/** A balloon that reports every second gives about 7,000. */
export const MAX_LEVEL_COUNT = 20_000;

export function isInRange(field: LevelField, value: number): boolean {
  return value >= LEVEL_RANGES[field].min && value <= LEVEL_RANGES[field].max;
}
