// An illustration of low-level air that spins about its own path as it enters the updraft.
import { clamp } from '@tornado/model/clamp';
import { getMeanWind, getWindSpeedKt, subtractWinds } from '@tornado/science/sounding/kinematics';

import { type Point } from '../camera.ts';
import { HEIGHT_PER_RADIUS_M, type HodographView } from './hodograph-view.ts';

const SECTION_COUNT = 48;
const STRAND_TWIST_RAD = 5 * Math.PI;
/** In radii of the hodograph. */
const TUBE = { radius: 0.07, approachLength: 0.35, bendRadius: 0.2, updraftLength: 0.4 };
/** The 0-1 km helicity, in m²/s², at which the tube turns once a second. */
const HELICITY_PER_TURN_RATE = 300;
const MAX_TURNS_PER_SECOND = 2;

/** A circle across the tube, as its centre and two perpendicular radii on the screen. */
export interface TubeSection {
  center: Point;
  leftward: Point;
  upward: Point;
}

/** Positive helicity turns the tube like a right-handed screw, and so the updraft cyclonically. */
export function getInflowTurnsPerSecond(srh01: number): number {
  return clamp(srh01 / HELICITY_PER_TURN_RATE, -MAX_TURNS_PER_SECOND, MAX_TURNS_PER_SECOND);
}

/** The tube follows the storm-relative wind of the lowest kilometre, then rises over the storm. */
export function createInflowTube({
  levels,
  stormMotion,
  radiusKt,
  projectWind,
}: HodographView): TubeSection[] {
  const inflow = subtractWinds(getMeanWind(levels, 0, 1000), stormMotion);
  const scale = radiusKt / (getWindSpeedKt(inflow) || 1);
  const projectOffset = (forward: number, leftward: number, upward: number) =>
    projectWind(
      {
        uKt: stormMotion.uKt + (forward * inflow.uKt - leftward * inflow.vKt) * scale,
        vKt: stormMotion.vKt + (forward * inflow.vKt + leftward * inflow.uKt) * scale,
      },
      upward * HEIGHT_PER_RADIUS_M,
    );

  const { radius, approachLength, bendRadius, updraftLength } = TUBE;
  const bendLength = (bendRadius * Math.PI) / 2;
  const totalLength = approachLength + bendLength + updraftLength;
  return Array.from({ length: SECTION_COUNT }, (_, index) => {
    const distanceFromBend = (index / (SECTION_COUNT - 1)) * totalLength - approachLength;
    const climbRad = clamp(distanceFromBend, 0, bendLength) / bendRadius;
    const forward = Math.min(0, distanceFromBend) + bendRadius * (Math.sin(climbRad) - 1);
    const upward =
      Math.max(0, distanceFromBend - bendLength) + bendRadius * (1 - Math.cos(climbRad)) + radius;
    const center = projectOffset(forward, 0, upward);
    const getRadius = ({ x, y }: Point) => ({ x: x - center.x, y: y - center.y });
    return {
      center,
      leftward: getRadius(projectOffset(forward, radius, upward)),
      upward: getRadius(
        projectOffset(
          forward - radius * Math.sin(climbRad),
          0,
          upward + radius * Math.cos(climbRad),
        ),
      ),
    };
  });
}

/** A helix on the tube after `turnCount` turns. Its twist makes it appear to flow into the storm. */
export function traceInflowStrand(
  tube: TubeSection[],
  turnCount: number,
  spinSign: number,
): Point[] {
  'worklet';
  return tube.map(({ center, leftward, upward }, index) => {
    const angleRad =
      spinSign * (2 * Math.PI * turnCount - (STRAND_TWIST_RAD * index) / tube.length);
    return {
      x: center.x + leftward.x * Math.cos(angleRad) + upward.x * Math.sin(angleRad),
      y: center.y + leftward.y * Math.cos(angleRad) + upward.y * Math.sin(angleRad),
    };
  });
}
