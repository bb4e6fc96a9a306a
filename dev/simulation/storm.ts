// The parameters of simulated storms, and the known answers that follow from them.
import type { LatLon } from '@tornado/model/geo';
import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';

import { interpolate, smoothstep } from './interpolation.ts';

/** A storm grows from nothing over this long, and decays over as long. */
const GROWTH_DURATION_MS = 50 * MS_PER_MINUTE;
const DEBRIS_RAMP_DURATION_MS = MS_PER_MINUTE / 2;
/** Metres of diameter gained per metre of height. */
const VORTEX_WIDENING_RATE = 0.18;
const MESOCYCLONE_DIAMETER_M = 4000;

export interface Storm {
  /** The storm's position at `peakTimeMs`. For a supercell, its vortex at the antenna's height. */
  position: LatLon;
  motion: StormMotion;
  startTimeMs: number;
  peakTimeMs: number;
  endTimeMs: number;
  /** From 0 to 1; varies the echo's outline and texture, and no known answer. */
  seed: number;
}

/** An ordinary thunderstorm, with no rotation. */
export interface Cell extends Storm {
  peakDbz: number;
  /** A factor on its horizontal size; 1 is about 30 km long. */
  scale: number;
}

export interface Supercell extends Storm {
  /** The vortex axis leans toward `headingDeg` by `slope` metres per metre of height. */
  tilt: { headingDeg: number; slope: number };
  mesocycloneDeltaVMps: number;
  /** The tornado's ΔV below 1.5 km at `peakTimeMs`. */
  peakDeltaVMps: number;
  /** The distance between the tornado's two velocity extremes at the ground. */
  tornadoDiameterM: number;
  tornadoStartTimeMs: number;
  tornadoEndTimeMs: number;
  /** Debris lasts from this time to the tornado's end; null for a tornado that lofts none. */
  debrisStartTimeMs: number | null;
}

type SupercellOptions = Pick<Supercell, 'position' | 'peakTimeMs'> & Partial<Supercell>;

/** Defaults to a violent, long-track tornado. The storm is mature for the tornado's whole life. */
export function createSupercell(options: SupercellOptions): Supercell {
  const {
    peakTimeMs,
    tornadoStartTimeMs = peakTimeMs - 80 * MS_PER_MINUTE,
    tornadoEndTimeMs = peakTimeMs + 80 * MS_PER_MINUTE,
  } = options;
  return {
    motion: { headingDeg: 60, speedMps: 12 },
    startTimeMs: tornadoStartTimeMs - GROWTH_DURATION_MS,
    endTimeMs: tornadoEndTimeMs + GROWTH_DURATION_MS,
    seed: 0,
    tilt: { headingDeg: 25, slope: 0.25 },
    mesocycloneDeltaVMps: 32,
    peakDeltaVMps: 72,
    tornadoDiameterM: 1400,
    tornadoStartTimeMs,
    tornadoEndTimeMs,
    debrisStartTimeMs: interpolate(tornadoStartTimeMs, peakTimeMs, 1 / 8),
    ...options,
  };
}

export function getStormPosition(storm: Storm, timeMs: number): LatLon {
  const distanceM = (storm.motion.speedMps * (timeMs - storm.peakTimeMs)) / 1000;
  return getDestination(storm.position, storm.motion.headingDeg, distanceM);
}

/** 0 outside the storm's life, 1 while it is fully grown. */
export function getMaturity({ startTimeMs, endTimeMs }: Storm, timeMs: number): number {
  return smoothstep(0, GROWTH_DURATION_MS, Math.min(timeMs - startTimeMs, endTimeMs - timeMs));
}

/** Rises linearly from 0 at touchdown to 1 at the peak, then falls linearly to 0 at the end. */
export function getTornadoIntensity(storm: Supercell, timeMs: number): number {
  const zeroTimeMs = timeMs < storm.peakTimeMs ? storm.tornadoStartTimeMs : storm.tornadoEndTimeMs;
  return Math.max(0, (timeMs - zeroTimeMs) / (storm.peakTimeMs - zeroTimeMs));
}

/** 0 with no debris aloft, 1 once the debris ball has formed. */
export function getDebrisFraction(storm: Supercell, timeMs: number): number {
  if (storm.debrisStartTimeMs === null) return 0;
  const marginMs = Math.min(timeMs - storm.debrisStartTimeMs, storm.tornadoEndTimeMs - timeMs);
  return smoothstep(-DEBRIS_RAMP_DURATION_MS, 0, marginMs);
}

export interface Circulation {
  /** Twice the peak tangential wind. */
  deltaVMps: number;
  /** Twice the radius of the peak tangential wind. */
  diameterM: number;
}

export function getMesocyclone(storm: Supercell, timeMs: number, heightM: number): Circulation {
  const strength = getMaturity(storm, timeMs) * smoothstep(15_000, 9000, heightM);
  return {
    deltaVMps: storm.mesocycloneDeltaVMps * strength,
    diameterM: MESOCYCLONE_DIAMETER_M,
  };
}

/** The tornado starts and ends at its mesocyclone's ΔV, and widens and weakens with height. */
export function getTornado(storm: Supercell, timeMs: number, heightM: number): Circulation {
  const intensity = getTornadoIntensity(storm, timeMs);
  const groundDeltaVMps =
    intensity > 0 ? interpolate(storm.mesocycloneDeltaVMps, storm.peakDeltaVMps, intensity) : 0;
  return {
    deltaVMps: groundDeltaVMps * smoothstep(17_000, 1500, heightM),
    diameterM: storm.tornadoDiameterM + VORTEX_WIDENING_RATE * heightM,
  };
}

/**
 * The known answer for rotation at `heightM` above the antenna: the position of the axis, with the
 * ΔV and diameter of the tornado or the mesocyclone, whichever is stronger there.
 */
export function getVortex(storm: Supercell, timeMs: number, heightM = 0): LatLon & Circulation {
  const { headingDeg, slope } = storm.tilt;
  const position = getDestination(getStormPosition(storm, timeMs), headingDeg, slope * heightM);
  const tornado = getTornado(storm, timeMs, heightM);
  const mesocyclone = getMesocyclone(storm, timeMs, heightM);
  return { ...position, ...(tornado.deltaVMps > mesocyclone.deltaVMps ? tornado : mesocyclone) };
}
