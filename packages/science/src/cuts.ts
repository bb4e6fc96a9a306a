import type { Moment, MomentName, Sweep } from '@tornado/model/volume';

/** Less than the smallest step between the tilts of any scan plan. */
const SAME_TILT_TOLERANCE_DEG = 0.15;

/** One visit to one elevation angle: a single sweep, or the sweeps of a split cut. */
export interface Cut<MomentData = Moment> {
  /** The position in scan order. */
  cutIndex: number;
  /** The nominal angle to 0.1°; equal for SAILS and MRLE repeats of one tilt. */
  tiltDeg: number;
  sweeps: Sweep<MomentData>[];
}

export function isSameTilt(firstDeg: number, secondDeg: number): boolean {
  return Math.abs(firstDeg - secondDeg) < SAME_TILT_TOLERANCE_DEG;
}

/** A Doppler sweep joins the cut before it when both are at the same angle. */
export function groupSweepsIntoCuts<MomentData>(sweeps: Sweep<MomentData>[]): Cut<MomentData>[] {
  const cuts: Cut<MomentData>[] = [];
  for (const sweep of sweeps) {
    const elevationDeg = sweep.targetElevationDeg ?? sweep.elevationDeg;
    const sameTiltCut = cuts.find((cut) => isSameTilt(cut.tiltDeg, elevationDeg));
    const tiltDeg = sameTiltCut?.tiltDeg ?? Math.round(elevationDeg * 10) / 10;
    const previousCut = cuts.at(-1);
    if (previousCut?.tiltDeg === tiltDeg && sweep.moments.VEL) {
      previousCut.sweeps.push(sweep);
    } else {
      cuts.push({ cutIndex: cuts.length, tiltDeg, sweeps: [sweep] });
    }
  }
  return cuts;
}

/** The first match wins, so a split cut's reflectivity is the long-range surveillance sweep's. */
export function findSweepWithMoment<MomentData>(
  cut: Cut<MomentData>,
  momentName: MomentName,
): Sweep<MomentData> | undefined {
  return cut.sweeps.find((sweep) => sweep.moments[momentName]);
}
