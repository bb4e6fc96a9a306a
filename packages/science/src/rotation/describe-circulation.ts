import type { LatLon } from '@tornado/model/geo';
import type { Circulation, PossibleDebris, RotationRing } from '@tornado/model/rotation';

import { getBeamHeightM, getGroundRangeM } from '../beam-geometry.ts';
import { findSweepWithMoment } from '../cuts.ts';
import {
  getCoupletHeightM,
  getCoupletTimeMs,
  getLatLon,
  projectOntoCut,
} from './couplet-geometry.ts';
import { getStrongestCouplet, type CoupletStack } from './couplet-stacks.ts';
import type { Couplet } from './couplet.ts';
import { COUPLET_CRITERIA } from './criteria.ts';
import { findPossibleDebris } from './debris.ts';
import { findStrongestPair } from './gate-pair.ts';
import { getGatesAround } from './gate-window.ts';
import type { VelocityCut } from './quality-control.ts';

/** Extremes farther along the beam from the centre measure divergence rather than rotation. */
const MESOCYCLONE_HALF_DEPTH_M = 1000;

/** `column` is the traced `stack`. `searchedCuts` are in ascending tilt. */
export function describeCirculation(
  stack: CoupletStack,
  column: Couplet[],
  searchedCuts: VelocityCut[],
  antenna: LatLon,
): Circulation {
  const baseCut = searchedCuts[0]!;
  const [lowest] = stack;
  // After a SAILS repeat, the older tilts still count as evidence but no longer set the strength.
  const currentCouplets = stack.filter(({ cut }) => cut.cutIndex >= baseCut.cutIndex);
  const strongest = getStrongestCouplet(currentCouplets.length > 0 ? currentCouplets : stack);
  const rings = column.map((couplet) => describeRing(couplet, antenna));
  const heightsM = rings.map((ring) => ring.beamHeightM);

  return {
    ...getCenter(lowest, antenna),
    kind: strongest.kind,
    sense: lowest.sense,
    timeMs: getCoupletTimeMs(lowest),
    deltaVMps: strongest.deltaVMps,
    rotationalVelocityMps: strongest.deltaVMps / 2,
    widthM: strongest.widthM,
    azimuthDeg: lowest.azimuthDeg,
    groundRangeM: getGroundRangeM(lowest.slantRangeM, lowest.cut.velocitySweep.elevationDeg),
    beamHeightM: getBeamHeightM(
      projectOntoCut(lowest, baseCut).slantRangeM,
      baseCut.velocitySweep.elevationDeg,
    ),
    baseHeightM: Math.min(...heightsM),
    topHeightM: Math.max(...heightsM),
    rings,
    possibleDebris: strongest.kind === 'tvs' ? traceDebris(column, searchedCuts, antenna) : [],
    evidence: {
      searchedTiltsDeg: searchedCuts.map((cut) => cut.tiltDeg),
      detectedTiltsDeg: stack.map(({ cut }) => cut.tiltDeg),
      strongestTiltDeg: strongest.cut.tiltDeg,
      minVelocityMps: strongest.inbound.value,
      maxVelocityMps: strongest.outbound.value,
      gateCount: strongest.coreGates.length,
      explainedVariance: strongest.fit.explainedVariance,
      maxReflectivityDbz: getMaxReflectivityDbz(strongest),
      hasCorrelationData: searchedCuts.some((cut) => findSweepWithMoment(cut, 'RHO')),
    },
  };
}

function getCenter(couplet: Couplet, antenna: LatLon): LatLon {
  return getLatLon(antenna, couplet, couplet.cut.velocitySweep.elevationDeg);
}

function getMaxReflectivityDbz({ cut, coreGates }: Couplet): number {
  return Math.max(
    ...coreGates.map((gate) => cut.getReflectivityDbz(gate.radialIndex, gate.slantRangeM)),
  );
}

function describeRing(couplet: Couplet, antenna: LatLon): RotationRing {
  const surroundingGates = getGatesAround(
    couplet.cut.velocity,
    couplet,
    COUPLET_CRITERIA.meso.maxWidthM / 2,
  ).filter((gate) => Math.abs(gate.alongM) <= MESOCYCLONE_HALF_DEPTH_M);
  const widePair = findStrongestPair(
    surroundingGates,
    couplet.fit.backgroundMps,
    couplet.sense,
    'meso',
  );
  const mesocyclone = widePair && widePair.deltaVMps > couplet.deltaVMps ? widePair : couplet;
  return {
    ...getCenter(couplet, antenna),
    cutIndex: couplet.cut.cutIndex,
    tiltDeg: couplet.cut.tiltDeg,
    timeMs: getCoupletTimeMs(couplet),
    beamHeightM: getCoupletHeightM(couplet),
    radiusM: couplet.widthM / 2,
    deltaVMps: couplet.deltaVMps,
    kind: couplet.kind,
    mesocyclone: { radiusM: mesocyclone.widthM / 2, deltaVMps: mesocyclone.deltaVMps },
  };
}

/** Above the searched tilts, low CC counts only as an unbroken plume: on its own it is hail. */
function traceDebris(
  column: Couplet[],
  searchedCuts: VelocityCut[],
  antenna: LatLon,
): PossibleDebris[] {
  const layers = searchedCuts.map((cut) => {
    const couplet = column.find((ring) => ring.cut.tiltDeg >= cut.tiltDeg) ?? column.at(-1)!;
    return findPossibleDebris(cut, getCenter(couplet, antenna), antenna);
  });
  for (const couplet of column.filter(({ cut }) => cut.tiltDeg > searchedCuts.at(-1)!.tiltDeg)) {
    if (!layers.at(-1)) break;
    layers.push(findPossibleDebris(couplet.cut, getCenter(couplet, antenna), antenna));
  }
  return layers.filter((layer) => layer !== null);
}
