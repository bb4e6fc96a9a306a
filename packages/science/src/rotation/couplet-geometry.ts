// Where and when a couplet was measured, so that couplets of different cuts can be compared.
import type { LatLon } from '@tornado/model/geo';
import { MS_PER_SECOND } from '@tornado/model/units';

import { getBeamHeightM, getGroundRangeM, getSlantRangeM } from '../beam-geometry.ts';
import { getDestination } from '../geodesy.ts';
import type { Couplet } from './couplet.ts';
import { getPolarDistanceM, type PolarPosition } from './gate-window.ts';
import type { VelocityCut } from './quality-control.ts';

/** About 60 kt, the forward speed of very fast tornadoes. */
const MAX_STORM_SPEED_MPS = 30;

/** About a metre. Full precision would double the size of a debris outline on the wire. */
const COORDINATE_DECIMALS = 5;

export function getLatLon(antenna: LatLon, position: PolarPosition, elevationDeg: number): LatLon {
  const groundRangeM = getGroundRangeM(position.slantRangeM, elevationDeg);
  const { lat, lon } = getDestination(antenna, position.azimuthDeg, groundRangeM);
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
  };
}

export function getCoupletHeightM({ slantRangeM, cut }: Couplet): number {
  return getBeamHeightM(slantRangeM, cut.velocitySweep.elevationDeg);
}

/** Interpolated between the sweep's first and last radials: the antenna turns at a steady rate. */
export function getCoupletTimeMs({ cut, inbound }: Couplet): number {
  const { startTimeMs, endTimeMs, azimuthsDeg } = cut.velocitySweep;
  const fraction = cut.sourceRadials[inbound.radialIndex]! / (azimuthsDeg.length - 1);
  return Math.round(startTimeMs + fraction * (endTimeMs - startTimeMs));
}

/** The position on `cut` that is directly above or below the couplet. */
export function projectOntoCut(couplet: Couplet, cut: VelocityCut): PolarPosition {
  const groundRangeM = getGroundRangeM(couplet.slantRangeM, couplet.cut.velocitySweep.elevationDeg);
  return {
    azimuthDeg: couplet.azimuthDeg,
    slantRangeM: getSlantRangeM(groundRangeM, cut.velocitySweep.elevationDeg),
  };
}

export function getHorizontalDistanceM(first: Couplet, second: Couplet): number {
  return getPolarDistanceM(projectOntoCut(first, second.cut), second);
}

export function getIntervalMs(first: VelocityCut, second: VelocityCut): number {
  return Math.abs(first.velocitySweep.startTimeMs - second.velocitySweep.startTimeMs);
}

/** How far a storm can travel between two cuts. */
export function getMaxDriftM(first: VelocityCut, second: VelocityCut): number {
  return (MAX_STORM_SPEED_MPS * getIntervalMs(first, second)) / MS_PER_SECOND;
}
