/** NaN for an empty array. */
export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
