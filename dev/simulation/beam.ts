// The true state of the atmosphere along one beam, before a radar measures it.
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { getBeamHeightM, getGroundRangeM } from '@tornado/science/beam-geometry';
import { getBearingDeg, getDistanceM } from '@tornado/science/geodesy';

import { createCellField } from './cell-field.ts';
import { getEnvironmentWind } from './environment-wind.ts';
import { interpolate } from './interpolation.ts';
import { FIRST_GATE_M, GATE_SPACING_M, type Cut } from './scan-plan.ts';
import type { Scene } from './scene.ts';
import { NO_ECHO_DBZ, resolveVector, type StormField, type StormSample } from './storm-field.ts';
import { getStormPosition, type Storm } from './storm.ts';
import { createSupercellField } from './supercell-field.ts';

/** Gates are skipped in runs of this many (2 km) where a storm has nothing to sample. */
const GATES_PER_SEGMENT = 8;

export type Beam = ReturnType<typeof createBeam>;

/** Every array has one value per gate. `traceBeam` refills the same arrays for each azimuth. */
export function createBeam({ gateCount, elevationDeg }: Cut) {
  const rangesM = new Float32Array(gateCount).map(
    (_, gate) => FIRST_GATE_M + gate * GATE_SPACING_M,
  );
  const heightsKm = rangesM.map((rangeM) => getBeamHeightM(rangeM, elevationDeg) / 1000);
  return {
    gateCount,
    cosElevation: Math.cos(elevationDeg * RADIANS_PER_DEGREE),
    heightsKm,
    groundRangesKm: rangesM.map((rangeM) => getGroundRangeM(rangeM, elevationDeg) / 1000),
    /** The loss of received power with range, relative to 1 km. */
    rangeLossesDb: rangesM.map((rangeM) => 20 * Math.log10(rangeM / 1000)),
    eastWindsMps: heightsKm.map((heightKm) => getEnvironmentWind(heightKm).eastMps),
    northWindsMps: heightsKm.map((heightKm) => getEnvironmentWind(heightKm).northMps),

    precipitationDbz: new Float32Array(gateCount),
    debrisDbz: new Float32Array(gateCount),
    excessZdrDb: new Float32Array(gateCount),
    turbulenceMps: new Float32Array(gateCount),
    /** The horizontal wind away from the radar. */
    outboundWindMps: new Float32Array(gateCount),
  };
}

interface PositionedField {
  field: StormField;
  headingDeg: number;
  /** The radar's position in the storm's frame. */
  radarKm: { x: number; y: number };
}

export function createSceneFields({ site, supercells, cells }: Scene, timeMs: number) {
  const positionField = (storm: Storm, field: StormField): PositionedField => {
    const position = getStormPosition(storm, timeMs);
    const distanceKm = getDistanceM(site, position) / 1000;
    const { headingDeg } = storm.motion;
    const radarKm = resolveVector(-distanceKm, getBearingDeg(site, position), headingDeg);
    return { field, headingDeg, radarKm };
  };
  return [
    ...supercells.map((storm) => positionField(storm, createSupercellField(storm, timeMs))),
    ...cells.map((cell) => positionField(cell, createCellField(cell, timeMs))),
  ];
}

export function traceBeam(beam: Beam, azimuthDeg: number, fields: PositionedField[]): void {
  beam.precipitationDbz.fill(NO_ECHO_DBZ);
  beam.debrisDbz.fill(NO_ECHO_DBZ);
  beam.excessZdrDb.fill(0);
  beam.turbulenceMps.fill(0);

  const { gateCount, outboundWindMps, eastWindsMps, northWindsMps } = beam;
  const east = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
  for (let gate = 0; gate < gateCount; gate++) {
    outboundWindMps[gate] = eastWindsMps[gate]! * east + northWindsMps[gate]! * north;
  }

  for (const field of fields) addStorm(beam, azimuthDeg, field);
}

function addStorm(beam: Beam, azimuthDeg: number, { field, headingDeg, radarKm }: PositionedField) {
  const direction = resolveVector(1, azimuthDeg, headingDeg);
  const closestRangeKm = -(radarKm.x * direction.x + radarKm.y * direction.y);
  const missDistanceKm = Math.abs(radarKm.x * direction.y - radarKm.y * direction.x);
  if (missDistanceKm > field.radiusKm) return;
  const halfChordKm = Math.sqrt(field.radiusKm ** 2 - missDistanceKm ** 2);

  const getGatePoint = (gate: number) => ({
    xKm: radarKm.x + direction.x * beam.groundRangesKm[gate]!,
    yKm: radarKm.y + direction.y * beam.groundRangesKm[gate]!,
    zKm: beam.heightsKm[gate]!,
  });

  const lastGate = beam.gateCount - 1;
  let farSample: StormSample | null = null;
  for (let startGate = 0; startGate < lastGate; startGate += GATES_PER_SEGMENT) {
    const endGate = Math.min(startGate + GATES_PER_SEGMENT, lastGate);
    const middleGate = Math.floor((startGate + endGate) / 2);
    const isInRadius = Math.abs(beam.groundRangesKm[middleGate]! - closestRangeKm) < halfChordKm;
    if (!isInRadius || !field.isNear(getGatePoint(middleGate))) {
      farSample = null;
      continue;
    }

    const stride = field.getSampleStride(getGatePoint(middleGate));
    for (let nearGate = startGate; nearGate < endGate; nearGate += stride) {
      const farGate = Math.min(nearGate + stride, endGate);
      const nearSample = farSample ?? field.sample(getGatePoint(nearGate));
      farSample = field.sample(getGatePoint(farGate));
      addSamples(beam, nearGate, farGate, nearSample, farSample, direction);
    }
  }
}

/** Interpolates two samples onto the gates from `nearGate` up to, but not including, `farGate`. */
function addSamples(
  beam: Beam,
  nearGate: number,
  farGate: number,
  near: StormSample,
  far: StormSample,
  direction: { x: number; y: number },
): void {
  const { precipitationDbz, debrisDbz, excessZdrDb, turbulenceMps, outboundWindMps } = beam;
  const nearWindMps = near.windXMps * direction.x + near.windYMps * direction.y;
  const farWindMps = far.windXMps * direction.x + far.windYMps * direction.y;

  for (let gate = nearGate; gate < farGate; gate++) {
    const fraction = (gate - nearGate) / (farGate - nearGate);
    const stormPrecipitationDbz = interpolate(
      near.precipitationDbz,
      far.precipitationDbz,
      fraction,
    );
    const stormDebrisDbz = interpolate(near.debrisDbz, far.debrisDbz, fraction);
    precipitationDbz[gate] = Math.max(precipitationDbz[gate]!, stormPrecipitationDbz);
    debrisDbz[gate] = Math.max(debrisDbz[gate]!, stormDebrisDbz);
    excessZdrDb[gate]! += interpolate(near.excessZdrDb, far.excessZdrDb, fraction);
    turbulenceMps[gate]! += interpolate(near.turbulenceMps, far.turbulenceMps, fraction);
    outboundWindMps[gate]! += interpolate(nearWindMps, farWindMps, fraction);
  }
}
