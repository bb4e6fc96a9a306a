import { FormatError } from '@tornado/model/problem';

const BYTES_PER_MIB = 2 ** 20;

/** A dual-pol volume of widespread storms with one SAILS repeat expands to about 68 MB. */
export const MAX_VOLUME_BYTES = 256 * BYTES_PER_MIB;

/** Applies before and after decompression. A record of 120 radials expands to about 1.5 MB. */
export const MAX_RECORD_BYTES = 16 * BYTES_PER_MIB;

/** Whole volumes have 50 to 150 records. */
export const MAX_RECORD_COUNT = 1000;

/** Applies to a sweep and to a record. A super-resolution sweep has 720 radials. */
export const MAX_RADIAL_COUNT = 1500;

/** Super-resolution reflectivity has at most 1840 gates. */
export const MAX_GATE_COUNT = 2048;

/** The longest scan plans have fewer than 30 sweeps. */
export const MAX_SWEEP_COUNT = 100;
/** Damaged data adds problems without adding records or radials, so it needs a limit of its own. */
export const MAX_PROBLEM_COUNT = 5000;

export function enforceLimit(count: number, limit: number, unit: string): void {
  if (count > limit) throw new FormatError(`The file exceeds the limit of ${limit} ${unit}`);
}
