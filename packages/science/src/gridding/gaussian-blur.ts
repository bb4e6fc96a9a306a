const KERNEL_RADIUS_SIGMAS = 2.5;

/** The weights at distances 0, 1, 2 and so on. With both sides counted they sum to 1. */
export function createGaussianKernel(sigma: number): Float64Array {
  const weights = new Float64Array(Math.ceil(KERNEL_RADIUS_SIGMAS * sigma) + 1).map((_, distance) =>
    Math.exp(-0.5 * (distance / sigma) ** 2),
  );
  const total = 2 * weights.reduce((sum, weight) => sum + weight) - weights[0]!;
  return weights.map((weight) => weight / total);
}

/** The blurred value at `index`. The first and last values of `line` extend past its ends. */
export function blurSample(line: Float32Array, index: number, kernel: Float64Array): number {
  const lastIndex = line.length - 1;
  let sum = line[index]! * kernel[0]!;
  for (let distance = 1; distance < kernel.length; distance++) {
    const before = line[Math.max(index - distance, 0)]!;
    const after = line[Math.min(index + distance, lastIndex)]!;
    sum += (before + after) * kernel[distance]!;
  }
  return sum;
}

/** Blurs a square image. `sigma` is in pixels. */
export function blurImage(image: Float32Array, sideCount: number, sigma: number): Float32Array {
  const kernel = createGaussianKernel(sigma);
  return blurRowsAndTranspose(blurRowsAndTranspose(image, sideCount, kernel), sideCount, kernel);
}

function blurRowsAndTranspose(image: Float32Array, sideCount: number, kernel: Float64Array) {
  const result = new Float32Array(image.length);
  for (let row = 0; row < sideCount; row++) {
    const line = image.subarray(row * sideCount, (row + 1) * sideCount);
    for (let column = 0; column < sideCount; column++) {
      result[column * sideCount + row] = blurSample(line, column, kernel);
    }
  }
  return result;
}
