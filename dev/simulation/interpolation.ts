export function clamp(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** A cubic ramp from 0 at `zeroEdge` to 1 at `oneEdge`. Either edge may be the larger. */
export function smoothstep(zeroEdge: number, oneEdge: number, value: number): number {
  const fraction = clamp((value - zeroEdge) / (oneEdge - zeroEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** The maximum, without a crease where the two values are within `blendWidth` of each other. */
export function smoothMax(first: number, second: number, blendWidth: number): number {
  const larger = first > second ? first : second;
  const overlap = blendWidth - Math.abs(first - second);
  return overlap > 0 ? larger + (overlap * overlap) / (4 * blendWidth) : larger;
}

export function smoothMin(first: number, second: number, blendWidth: number): number {
  return -smoothMax(-first, -second, blendWidth);
}
