// Filters along one radial. NaN marks a gate without data: it adds nothing and stays NaN.

const emptyGates: number[] = [];

/** All NaN. A volume needs some 150,000, and slicing a plain array is the fastest way to make one. */
export function createGateArray(gateCount: number): number[] {
  while (emptyGates.length < gateCount) emptyGates.push(NaN);
  return emptyGates.slice(0, gateCount);
}

/** The number of gates on each side of the centre gate in a window of about `windowM`. */
export function getHalfWidth(windowM: number, gateSpacingM: number): number {
  return Math.max(1, Math.round(windowM / gateSpacingM / 2));
}

export function computeRunningMean(values: number[], halfWidth: number): number[] {
  const means = createGateArray(values.length);
  let sum = 0;
  let count = 0;
  for (let centre = -halfWidth; centre < values.length; centre++) {
    const entering = centre + halfWidth < values.length ? values[centre + halfWidth]! : NaN;
    if (!Number.isNaN(entering)) {
      sum += entering;
      count++;
    }
    const leaving = centre > halfWidth ? values[centre - halfWidth - 1]! : NaN;
    if (!Number.isNaN(leaving)) {
      sum -= leaving;
      count--;
    }
    if (centre >= 0) means[centre] = Number.isNaN(values[centre]) ? NaN : sum / count;
  }
  return means;
}

export function computeRunningRms(values: number[], halfWidth: number): number[] {
  const squares = createGateArray(values.length);
  for (let gate = 0; gate < values.length; gate++) squares[gate] = values[gate]! * values[gate]!;
  const rms = computeRunningMean(squares, halfWidth);
  for (let gate = 0; gate < rms.length; gate++) rms[gate] = Math.sqrt(Math.max(0, rms[gate]!));
  return rms;
}

/** The least-squares slope per gate; NaN where the window is less than half full. */
export function computeRunningSlope(values: number[], halfWidth: number): number[] {
  const slopes = createGateArray(values.length);
  let count = 0;
  let sumX = 0;
  let sumXX = 0;
  let sumY = 0;
  let sumXY = 0;
  for (let centre = -halfWidth; centre < values.length; centre++) {
    const entering = centre + halfWidth;
    if (entering < values.length && !Number.isNaN(values[entering])) {
      count++;
      sumX += entering;
      sumXX += entering * entering;
      sumY += values[entering]!;
      sumXY += entering * values[entering]!;
    }
    const leaving = centre - halfWidth - 1;
    if (leaving >= 0 && !Number.isNaN(values[leaving])) {
      count--;
      sumX -= leaving;
      sumXX -= leaving * leaving;
      sumY -= values[leaving]!;
      sumXY -= leaving * values[leaving]!;
    }
    if (centre < 0) continue;
    slopes[centre] =
      count > halfWidth && !Number.isNaN(values[centre])
        ? (count * sumXY - sumX * sumY) / (count * sumXX - sumX * sumX)
        : NaN;
  }
  return slopes;
}
