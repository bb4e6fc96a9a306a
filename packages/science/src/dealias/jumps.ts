import { NO_RADIAL, type VelocitySweep } from './velocity-sweep.ts';

/** A jump of this fraction of the Nyquist velocity is nearly as likely in the other direction. */
const AMBIGUOUS_JUMP_FRACTION = 0.8;

/** The indices of both gates of each adjacent pair whose velocity difference is ambiguous. */
export function findJumps(sweep: VelocitySweep): number[] {
  return sweep.radialOrder.flatMap((radial) => findRadialJumps(sweep, radial));
}

/** Searches along `radial`, and between it and the next. */
function findRadialJumps(sweep: VelocitySweep, radial: number): number[] {
  const { values, gateCount } = sweep;
  const minJumpMps = AMBIGUOUS_JUMP_FRACTION * sweep.nyquistMps[radial]!;
  const nextRadial = sweep.nextRadials[radial]!;
  const nextOffset = nextRadial === NO_RADIAL ? 0 : (nextRadial - radial) * gateCount;
  const end = (radial + 1) * gateCount;
  const indices = [];
  let nearerMps = NaN;
  for (let index = radial * gateCount; index < end; index++) {
    const velocityMps = values[index]!;
    if (Math.abs(velocityMps - nearerMps) > minJumpMps) indices.push(index, index - 1);
    if (Math.abs(velocityMps - values[index + nextOffset]!) > minJumpMps) {
      indices.push(index, index + nextOffset);
    }
    nearerMps = velocityMps;
  }
  return indices;
}
