import type { Beam } from './beam.ts';
import { CLEAR_AIR_TOP_KM, getClutterDbz, getInsectDbz } from './clear-air.ts';
import { smoothstep } from './interpolation.ts';

/** The weakest echo that is recorded at a range of 1 km. */
const SENSITIVITY_DBZ = -38;

export type Echoes = ReturnType<typeof createEchoes>;

/** The detectable echoes on one beam. `detectEchoes` refills the same arrays for each azimuth. */
export function createEchoes(gateCount: number) {
  return {
    /** The gates with an echo, nearest first. The other arrays are indexed by gate. */
    gates: [] as number[],
    /** Power above the recording threshold; 0 at gates without an echo. */
    signalsDb: new Float32Array(gateCount),
    reflectivitiesDbz: new Float32Array(gateCount),
    /** The share of the power that comes from insects and clutter. */
    clearAirFractions: new Float32Array(gateCount),
    /** 1 where clutter is the strongest scatterer. */
    clutterFlags: new Uint8Array(gateCount),
  };
}

export function detectEchoes(
  echoes: Echoes,
  beam: Beam,
  azimuthDeg: number,
  noise: Float32Array,
): void {
  const { gateCount, heightsKm, groundRangesKm, rangeLossesDb, precipitationDbz, debrisDbz } = beam;
  const { signalsDb, reflectivitiesDbz, clearAirFractions, clutterFlags } = echoes;
  const gates: number[] = [];
  signalsDb.fill(0);

  for (let gate = 0; gate < gateCount; gate++) {
    const heightKm = heightsKm[gate]!;
    if (heightKm > CLEAR_AIR_TOP_KM && precipitationDbz[gate]! < SENSITIVITY_DBZ) continue;

    const stormDbz = Math.max(precipitationDbz[gate]!, debrisDbz[gate]!) + 1.1 * noise[gate]!;
    const insectDbz = getInsectDbz(heightKm) + 3 * noise[gate]!;
    const clutterDbz = getClutterDbz(azimuthDeg, groundRangesKm[gate]!, heightKm);
    const clearAirDbz = Math.max(insectDbz, clutterDbz);
    const dbz = Math.max(stormDbz, clearAirDbz);
    const signalDb = dbz - rangeLossesDb[gate]! - SENSITIVITY_DBZ;
    if (signalDb <= 0) continue;

    gates.push(gate);
    signalsDb[gate] = signalDb;
    reflectivitiesDbz[gate] = dbz;
    clearAirFractions[gate] = smoothstep(-12, 6, clearAirDbz - stormDbz);
    clutterFlags[gate] = dbz === clutterDbz ? 1 : 0;
  }
  echoes.gates = gates;
}
