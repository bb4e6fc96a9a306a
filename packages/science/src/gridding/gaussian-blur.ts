const KERNEL_RADIUS_SIGMAS = 2.2;

/** A Gaussian blur for lines of one length. It reuses its buffers from call to call. */
export class LineBlur {
  /** The weights at distances 0, 1, 2 and so on. With both sides counted they sum to 1. */
  private readonly weights: Float64Array;
  private readonly paddedLine: Float32Array;
  private readonly result: Float32Array;

  /** `sigma` is in samples. */
  constructor(length: number, sigma: number) {
    const radius = Math.ceil(KERNEL_RADIUS_SIGMAS * sigma);
    const weights = new Float64Array(radius + 1).map((_, distance) =>
      Math.exp(-0.5 * (distance / sigma) ** 2),
    );
    const total = 2 * weights.reduce((sum, weight) => sum + weight) - weights[0]!;
    this.weights = weights.map((weight) => weight / total);
    this.paddedLine = new Float32Array(length + 2 * radius);
    this.result = new Float32Array(length);
  }

  /** The end values of `line` extend past its ends. The next call overwrites the result. */
  blurLine(line: Float32Array): Float32Array {
    const { weights, paddedLine, result } = this;
    const radius = weights.length - 1;
    const { length } = line;
    paddedLine.set(line, radius);
    for (let index = 0; index < radius; index++) {
      paddedLine[index] = line[0]!;
      paddedLine[radius + length + index] = line[length - 1]!;
    }
    for (let index = 0; index < length; index++) {
      const center = index + radius;
      let sum = paddedLine[center]! * weights[0]!;
      for (let distance = 1; distance <= radius; distance++) {
        sum +=
          (paddedLine[center - distance]! + paddedLine[center + distance]!) * weights[distance]!;
      }
      result[index] = sum;
    }
    return result;
  }
}

/** Blurs a square image. `sigma` is in pixels. */
export function blurImage(image: Float32Array, sideCount: number, sigma: number): Float32Array {
  const blur = new LineBlur(sideCount, sigma);
  return blurRowsAndTranspose(blurRowsAndTranspose(image, sideCount, blur), sideCount, blur);
}

function blurRowsAndTranspose(image: Float32Array, sideCount: number, blur: LineBlur) {
  const result = new Float32Array(image.length);
  for (let row = 0; row < sideCount; row++) {
    const line = blur.blurLine(image.subarray(row * sideCount, (row + 1) * sideCount));
    for (let column = 0; column < sideCount; column++) {
      result[column * sideCount + row] = line[column]!;
    }
  }
  return result;
}
