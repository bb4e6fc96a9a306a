import { getEnvironmentWind } from './environment-wind.ts';
import { smoothstep } from './interpolation.ts';
import { resolveVector, type StormPoint } from './storm-field.ts';
import {
  getMaturity,
  getMesocyclone,
  getTornado,
  type Circulation,
  type Supercell,
} from './storm.ts';

/** Beyond this distance from the axis, only the outflow at the storm's top disturbs the wind. */
export const CIRCULATION_REACH_KM = 14;
const OUTFLOW_BASE_KM = 8;
const INFLOW_MPS = 8;
const REAR_FLANK_OUTFLOW_MPS = 9;
const STORM_TOP_OUTFLOW_MPS = 16;

/** A Rankine vortex with a rounded peak: v = V x sqrt(2 / (1 + x⁴)), where x = r / R. */
function getTangentialWindMps({ deltaVMps, diameterM }: Circulation, radiusKm: number): number {
  const ratio = (2000 * radiusKm) / diameterM;
  const squaredRatio = ratio * ratio;
  return (deltaVMps / 2) * ratio * Math.sqrt(2 / (1 + squaredRatio * squaredRatio));
}

/** Convergence into the updraft near the ground, and divergence from it in the anvil. */
function getOutwardWindMps(radiusKm: number, zKm: number): number {
  const inflow = smoothstep(CIRCULATION_REACH_KM, 6, radiusKm) * smoothstep(3.5, 0.5, zKm);
  const outflow = smoothstep(40, 8, radiusKm) * smoothstep(OUTFLOW_BASE_KM, 12, zKm);
  return smoothstep(2.5, 7, radiusKm) * (STORM_TOP_OUTFLOW_MPS * outflow - INFLOW_MPS * inflow);
}

/** The surge of the rear-flank downdraft, behind the hook. */
function getRearFlankWindMps({ xKm, yKm, zKm }: StormPoint): number {
  const distanceKm = Math.sqrt((xKm + 6.5) ** 2 + (yKm + 3) ** 2);
  return REAR_FLANK_OUTFLOW_MPS * smoothstep(5, 0, distanceKm) * smoothstep(2.5, 0.5, zKm);
}

/**
 * Returns the departure from the environment's wind at a point relative to the vortex axis. Within
 * 2.5 km of the axis the total wind is rotation plus the storm's motion and nothing else, which
 * keeps the known ΔV exact.
 */
export function createSupercellWind(storm: Supercell, timeMs: number) {
  const maturity = getMaturity(storm, timeMs);
  const east = resolveVector(1, 90, storm.motion.headingDeg);
  const north = resolveVector(1, 0, storm.motion.headingDeg);

  return (point: StormPoint, radiusKm: number) => {
    if (radiusKm > CIRCULATION_REACH_KM && point.zKm < OUTFLOW_BASE_KM) return { xMps: 0, yMps: 0 };

    const heightM = 1000 * point.zKm;
    const weight = smoothstep(CIRCULATION_REACH_KM, 2.5, radiusKm);
    const tornadoMps = getTangentialWindMps(getTornado(storm, timeMs, heightM), radiusKm);
    const mesocycloneMps = getTangentialWindMps(getMesocyclone(storm, timeMs, heightM), radiusKm);
    const tangentialMps = weight * Math.max(tornadoMps, mesocycloneMps);
    const outwardMps = maturity * getOutwardWindMps(radiusKm, point.zKm);

    const { eastMps, northMps } = getEnvironmentWind(point.zKm);
    const relativeXMps = eastMps * east.x + northMps * north.x - storm.motion.speedMps;
    const relativeYMps = eastMps * east.y + northMps * north.y;
    const driftXMps = -maturity * weight * relativeXMps;
    const driftYMps = -maturity * (weight * relativeYMps + getRearFlankWindMps(point));

    const cosAngle = point.xKm / (radiusKm + Number.EPSILON);
    const sinAngle = point.yKm / (radiusKm + Number.EPSILON);
    return {
      xMps: driftXMps + outwardMps * cosAngle - tangentialMps * sinAngle,
      yMps: driftYMps + outwardMps * sinAngle + tangentialMps * cosAngle,
    };
  };
}
