/**
 * Weighted velocity differences summed per pair of labels. An open-addressing hash table on typed
 * arrays, because a sweep adds several hundred thousand gate pairs.
 */
export class BoundaryTable {
  count = 0;
  readonly lowLabels: Int32Array;
  readonly highLabels: Int32Array;
  readonly weights: Float32Array;
  /** The weighted sum of (low label's velocity - high label's velocity), in Nyquist intervals. */
  readonly differenceSums: Float32Array;
  private readonly nextEntries: Int32Array;
  private readonly firstEntries: Int32Array;

  constructor(labelCount: number, capacity: number) {
    this.lowLabels = new Int32Array(capacity);
    this.highLabels = new Int32Array(capacity);
    this.weights = new Float32Array(capacity);
    this.differenceSums = new Float32Array(capacity);
    this.nextEntries = new Int32Array(capacity);
    this.firstEntries = new Int32Array(labelCount).fill(-1);
  }

  clear(): void {
    this.count = 0;
    this.firstEntries.fill(-1);
  }

  add(firstLabel: number, secondLabel: number, weight: number, differenceSum: number): void {
    const lowLabel = Math.min(firstLabel, secondLabel);
    const highLabel = Math.max(firstLabel, secondLabel);
    let entry = this.firstEntries[highLabel]!;
    while (entry >= 0 && this.lowLabels[entry] !== lowLabel) entry = this.nextEntries[entry]!;
    if (entry < 0) {
      entry = this.count++;
      this.lowLabels[entry] = lowLabel;
      this.highLabels[entry] = highLabel;
      this.weights[entry] = 0;
      this.differenceSums[entry] = 0;
      this.nextEntries[entry] = this.firstEntries[highLabel]!;
      this.firstEntries[highLabel] = entry;
    }
    this.weights[entry]! += weight;
    this.differenceSums[entry]! += firstLabel === lowLabel ? differenceSum : -differenceSum;
  }
}
