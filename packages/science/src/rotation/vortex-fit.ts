// A least-squares fit of a Rankine vortex to radial velocities. At an offset (x across the beam,
// y along it) and a distance d from the centre of a core of radius R, the radar sees
//   v = background + (rotation * x + divergence * y) * R / max(d, R)²
// where `rotation` and `divergence` are the tangential and outward speeds at the core's edge.
import type { BeamOffset, WindowGate } from './gate-window.ts';

interface VortexShape extends BeamOffset {
  radiusM: number;
  /** The wind outside the core falls as 1/d³ instead of 1/d: a vortex with no parent circulation. */
  isCompact: boolean;
}

export interface VortexFit extends VortexShape {
  backgroundMps: number;
  /** Positive for cyclonic rotation. */
  rotationMps: number;
  /** Negative for convergence. */
  divergenceMps: number;
  /** The fraction of the gates' variance that the vortex explains, 0 to 1; NaN if undetermined. */
  explainedVariance: number;
}

/** A quarter of a gate: the data cannot locate the centre more finely. */
const MIN_STEP_M = 60;

/** Refines the centre and radius of `guess` by compass search, among the shapes that `isAllowed`. */
export function fitVortex(
  gates: WindowGate[],
  guess: VortexShape,
  isAllowed: (shape: VortexShape) => boolean,
): VortexFit {
  let best = fitSpeeds(gates, guess);
  let stepM = guess.radiusM / 2;
  while (stepM >= MIN_STEP_M) {
    const previous = best;
    for (const shape of getAdjacentShapes(previous, stepM).filter(isAllowed)) {
      const fit = fitSpeeds(gates, shape);
      if (fit.explainedVariance > best.explainedVariance) best = fit;
    }
    if (best === previous) stepM /= 2;
  }
  return best;
}

/** The fitted radial velocity at an offset from the fitted centre, without the background. */
export function getVortexVelocityMps(fit: VortexFit, { acrossM, alongM }: BeamOffset): number {
  return (
    (fit.rotationMps * acrossM + fit.divergenceMps * alongM) * getProfile(fit, acrossM, alongM)
  );
}

function getProfile({ radiusM, isCompact }: VortexShape, xM: number, yM: number): number {
  const decay = Math.min(1, (radiusM * radiusM) / (xM * xM + yM * yM));
  return (isCompact ? decay * decay : decay) / radiusM;
}

function getAdjacentShapes(
  { acrossM, alongM, radiusM, isCompact }: VortexShape,
  stepM: number,
): VortexShape[] {
  return [-stepM, stepM].flatMap((changeM) => [
    { acrossM: acrossM + changeM, alongM, radiusM, isCompact },
    { acrossM, alongM: alongM + changeM, radiusM, isCompact },
    { acrossM, alongM, radiusM: radiusM + changeM, isCompact },
  ]);
}

/** With the shape fixed, the model is a linear regression of v on the scaled x and y. */
function fitSpeeds(gates: WindowGate[], shape: VortexShape): VortexFit {
  const sums = { x: 0, y: 0, v: 0, xx: 0, yy: 0, vv: 0, xy: 0, xv: 0, yv: 0 };
  for (const gate of gates) {
    const xM = gate.acrossM - shape.acrossM;
    const yM = gate.alongM - shape.alongM;
    const profile = getProfile(shape, xM, yM);
    const x = xM * profile;
    const y = yM * profile;
    const v = gate.value;
    sums.x += x;
    sums.y += y;
    sums.v += v;
    sums.xx += x * x;
    sums.yy += y * y;
    sums.vv += v * v;
    sums.xy += x * y;
    sums.xv += x * v;
    sums.yv += y * v;
  }
  const count = gates.length;
  const xx = sums.xx - sums.x ** 2 / count;
  const yy = sums.yy - sums.y ** 2 / count;
  const vv = sums.vv - sums.v ** 2 / count;
  const xy = sums.xy - (sums.x * sums.y) / count;
  const xv = sums.xv - (sums.x * sums.v) / count;
  const yv = sums.yv - (sums.y * sums.v) / count;
  const determinant = xx * yy - xy ** 2;
  const rotationMps = (xv * yy - yv * xy) / determinant;
  const divergenceMps = (yv * xx - xv * xy) / determinant;
  return {
    backgroundMps: (sums.v - rotationMps * sums.x - divergenceMps * sums.y) / count,
    rotationMps,
    divergenceMps,
    explainedVariance: (rotationMps * xv + divergenceMps * yv) / vv,
    ...shape,
  };
}
