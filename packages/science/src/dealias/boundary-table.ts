const NO_ENTRY = -1;

/**
 * Weighted velocity differences summed per pair of region labels. Entries are parallel arrays,
 * chained by their higher label: a Map of objects is too slow for a million gate pairs a volume.
 */
export class BoundaryTable {
  entryCount = 0;
  readonly lowLabels: number[] = [];
  readonly highLabels: number[] = [];
  readonly weights: number[] = [];
  /** The weighted sum of (low label's velocity - high label's velocity), in Nyquist intervals. */
  readonly differenceSums: number[] = [];
  private readonly nextEntries: number[] = [];
  private readonly firstEntries: Int32Array;

  constructor(labelCount: number) {
    this.firstEntries = new Int32Array(labelCount).fill(NO_ENTRY);
  }

  /** Old entries stay readable until `add` overwrites them, in order: this allows compaction. */
  clear(): void {
    this.entryCount = 0;
    this.firstEntries.fill(NO_ENTRY);
  }

  /** `difference` is the first label's velocity minus the second's, in Nyquist intervals. */
  add(firstLabel: number, secondLabel: number, weight: number, difference: number): void {
    const lowLabel = Math.min(firstLabel, secondLabel);
    const highLabel = Math.max(firstLabel, secondLabel);
    let entry = this.firstEntries[highLabel]!;
    while (entry !== NO_ENTRY && this.lowLabels[entry] !== lowLabel) {
      entry = this.nextEntries[entry]!;
    }
    if (entry === NO_ENTRY) entry = this.createEntry(lowLabel, highLabel);
    this.weights[entry]! += weight;
    this.differenceSums[entry]! += weight * (firstLabel === lowLabel ? difference : -difference);
  }

  private createEntry(lowLabel: number, highLabel: number): number {
    const entry = this.entryCount++;
    this.lowLabels[entry] = lowLabel;
    this.highLabels[entry] = highLabel;
    this.weights[entry] = 0;
    this.differenceSums[entry] = 0;
    this.nextEntries[entry] = this.firstEntries[highLabel]!;
    this.firstEntries[highLabel] = entry;
    return entry;
  }
}
