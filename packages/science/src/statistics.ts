/** NaN for an empty array. */
export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The upper of the two middle values for an even count; NaN for an empty array. */
export function getMedian(values: ArrayLike<number>): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? NaN;
}
