const MAX_INTERVAL_COUNT = 8;
const STEP_FACTORS = [1, 1.5, 2, 3, 5, 10];
/** Labels nearer the ends would collide with the unit or leave the screen. */
const MIN_POSITION = 0.14;
const MAX_POSITION = 0.93;

interface LegendTick {
  value: number;
  /** From 0 at `min` to 1 at `max`. */
  position: number;
}

/** Round values between `min` and `max`, few enough to label across a phone. */
export function getLegendTicks(min: number, max: number): LegendTick[] {
  if (max <= min) return [];
  const step = getRoundStep((max - min) / MAX_INTERVAL_COUNT);
  return Array.from({ length: MAX_INTERVAL_COUNT + 1 }, (_, index) => {
    const value = (Math.ceil(min / step) + index) * step;
    return { value, position: (value - min) / (max - min) };
  }).filter(({ position }) => position >= MIN_POSITION && position <= MAX_POSITION);
}

function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  // 15 is a round step, but 1.5 and 0.15 are not.
  const factors = STEP_FACTORS.filter((factor) => magnitude >= 10 || Number.isInteger(factor));
  return magnitude * (factors.find((factor) => factor * magnitude >= minStep) ?? 10);
}
