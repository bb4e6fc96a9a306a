/**
 * The samples of all tilts above one point, joined by a monotone cubic (Fritsch and Butland 1984),
 * which is smooth but never exceeds the two samples on either side. One instance is reused for
 * every column of a grid.
 */
export class VerticalProfile {
  sampleCount = 0;
  readonly heightsM: Float64Array;
  readonly values: Float64Array;

  constructor(maxSampleCount: number) {
    this.heightsM = new Float64Array(maxSampleCount);
    this.values = new Float64Array(maxSampleCount);
  }

  clearSamples(): void {
    this.sampleCount = 0;
  }

  /** Ignores a sample that is not above the previous one, as shifted beams cross near the radar. */
  addSample(heightM: number, value: number): void {
    if (this.sampleCount > 0 && heightM <= this.heightsM[this.sampleCount - 1]!) return;
    this.heightsM[this.sampleCount] = heightM;
    this.values[this.sampleCount++] = value;
  }

  /**
   * Writes the value at the centre of each level. Levels below the first sample and above the last
   * take that sample's value. Requires at least one sample.
   */
  fillLevels(levels: Float32Array, levelSpacingM: number): void {
    const { heightsM, values, sampleCount } = this;
    let level = 0;
    for (; level < levels.length && (level + 0.5) * levelSpacingM < heightsM[0]!; level++) {
      levels[level] = values[0]!;
    }

    let lowerSlope = 0;
    for (let index = 1; index < sampleCount; index++) {
      const lowerHeightM = heightsM[index - 1]!;
      const spanM = heightsM[index]! - lowerHeightM;
      const lowerValue = values[index - 1]!;
      const change = values[index]! - lowerValue;
      const upperSlope = this.getSlope(index);
      const linear = lowerSlope * spanM;
      const cubic = linear + upperSlope * spanM - 2 * change;
      const quadratic = change - linear - cubic;
      for (; level < levels.length; level++) {
        const fraction = ((level + 0.5) * levelSpacingM - lowerHeightM) / spanM;
        if (fraction > 1) break;
        levels[level] =
          lowerValue + fraction * (linear + fraction * (quadratic + fraction * cubic));
      }
      lowerSlope = upperSlope;
    }
    for (; level < levels.length; level++) levels[level] = values[sampleCount - 1]!;
  }

  /** The harmonic mean of the adjacent secants; zero at an extreme and at the last sample. */
  private getSlope(index: number): number {
    const { heightsM, values } = this;
    if (index === this.sampleCount - 1) return 0;
    const below = (values[index]! - values[index - 1]!) / (heightsM[index]! - heightsM[index - 1]!);
    const above = (values[index + 1]! - values[index]!) / (heightsM[index + 1]! - heightsM[index]!);
    return below * above > 0 ? (2 * below * above) / (below + above) : 0;
  }
}
