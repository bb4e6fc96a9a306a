// Measures a beam as a WSR-88D would: limited sensitivity, noise, aliasing and range folding.
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED, MIN_VALUE_CODE } from '@tornado/model/volume';

import type { RadialMoment } from './archive2-writer.ts';
import type { Beam } from './beam.ts';
import { CLEAR_AIR_TOP_KM, getClutterDbz, getInsectDbz } from './clear-air.ts';
import { clamp, interpolate, smoothstep } from './interpolation.ts';
import { pickGaussianNoise } from './noise.ts';
import {
  getKdpDegPerKm,
  getPrecipitationCorrelation,
  getPrecipitationZdrDb,
} from './polarimetry.ts';
import { GATE_SPACING_M, type Cut } from './scan-plan.ts';

/** The weakest echo that is recorded at a range of 1 km. */
const SENSITIVITY_DBZ = -38;
/** Phase coding recovers the weaker of two overlaid echoes up to this difference in power. */
const MAX_OVERLAY_DB = 15;
const SYSTEM_PHASE_DEG = 60;
const INSECTS = { zdrDb: 4.5, correlation: 0.62 };
const DEBRIS = { zdrDb: -0.1, correlation: 0.48 };

/** A gate with a detectable echo. Each fraction is that scatterer's share of the power. */
interface Echo {
  gate: number;
  dbz: number;
  clearAirFraction: number;
  debrisFraction: number;
  isClutter: boolean;
  /** From 0 in strong precipitation to 1 where the signal is weak or not from precipitation. */
  noisiness: number;
}

export class Receiver {
  readonly #cut: Cut;
  readonly #beam: Beam;
  readonly #random: () => number;
  readonly #moments: ReturnType<typeof createMoments>;
  /** Power above the recording threshold; 0 at gates without an echo. */
  readonly #signalsDb: Float32Array;

  constructor(cut: Cut, beam: Beam, random: () => number) {
    this.#cut = cut;
    this.#beam = beam;
    this.#random = random;
    this.#moments = createMoments(cut.gateCount);
    this.#signalsDb = new Float32Array(cut.gateCount);
  }

  /** Measures the beam as last traced. The next call overwrites the returned codes. */
  measureRadial(azimuthDeg: number): RadialMoment[] {
    const { waveform } = this.#cut;
    const echoes = this.#detectEchoes(azimuthDeg);
    for (const { codes } of Object.values(this.#moments)) codes.fill(CODE_BELOW_THRESHOLD);
    return [
      this.#measureReflectivity(echoes),
      ...(waveform === 'surveillance' ? [] : this.#measureDoppler(echoes)),
      ...(waveform === 'doppler' ? [] : this.#measurePolarimetry(echoes)),
    ];
  }

  #pickNoise(): Float32Array {
    return pickGaussianNoise(this.#random, this.#cut.gateCount);
  }

  #detectEchoes(azimuthDeg: number): Echo[] {
    const { gateCount, heightsKm, groundRangesKm, rangeLossesDb, precipitationDbz, debrisDbz } =
      this.#beam;
    const noise = this.#pickNoise();
    const echoes: Echo[] = [];
    this.#signalsDb.fill(0);

    for (let gate = 0; gate < gateCount; gate++) {
      const heightKm = heightsKm[gate]!;
      if (heightKm > CLEAR_AIR_TOP_KM && precipitationDbz[gate]! < SENSITIVITY_DBZ) continue;

      const stormDbz = Math.max(precipitationDbz[gate]!, debrisDbz[gate]!) + 1.1 * noise[gate]!;
      const clutterDbz = getClutterDbz(azimuthDeg, groundRangesKm[gate]!, heightKm);
      const clearAirDbz = Math.max(getInsectDbz(heightKm), clutterDbz) + 3 * noise[gate]!;
      const dbz = Math.max(stormDbz, clearAirDbz);
      const signalDb = dbz - rangeLossesDb[gate]! - SENSITIVITY_DBZ;
      if (signalDb <= 0) continue;

      const clearAirFraction = smoothstep(-12, 6, clearAirDbz - stormDbz);
      const debrisFraction =
        debrisDbz[gate]! > 0 ? smoothstep(-8, 10, debrisDbz[gate]! - precipitationDbz[gate]!) : 0;
      const noisiness = Math.max(
        clearAirFraction,
        0.7 * debrisFraction,
        0.5 * smoothstep(18, 0, signalDb),
      );
      const isClutter = clutterDbz > Math.max(stormDbz, getInsectDbz(heightKm));
      this.#signalsDb[gate] = signalDb;
      echoes.push({ gate, dbz, clearAirFraction, debrisFraction, isClutter, noisiness });
    }
    return echoes;
  }

  #measureReflectivity(echoes: Echo[]): RadialMoment {
    const { reflectivity } = this.#moments;
    for (const { gate, dbz } of echoes) storeValue(reflectivity, gate, dbz);
    return reflectivity;
  }

  #measureDoppler(echoes: Echo[]): RadialMoment[] {
    const { outboundWindMps, turbulenceMps, cosElevation } = this.#beam;
    const { nyquistMps } = this.#cut;
    const { velocity, spectrumWidth } = this.#moments;
    const velocityNoise = this.#pickNoise();
    const widthNoise = this.#pickNoise();

    for (const { gate, isClutter, noisiness, clearAirFraction } of echoes) {
      if (this.#isRangeFolded(gate)) {
        velocity.codes[gate] = CODE_RANGE_FOLDED;
        spectrumWidth.codes[gate] = CODE_RANGE_FOLDED;
        continue;
      }
      const trueMps = isClutter ? 0 : outboundWindMps[gate]! * cosElevation;
      const measuredMps = trueMps + interpolate(0.6, 1.4, clearAirFraction) * velocityNoise[gate]!;
      const foldCount = Math.round(measuredMps / (2 * nyquistMps));
      storeValue(velocity, gate, measuredMps - 2 * nyquistMps * foldCount);

      const widthErrorMps = interpolate(0.5, 1.3, noisiness) * widthNoise[gate]!;
      storeValue(spectrumWidth, gate, Math.abs(1.5 + turbulenceMps[gate]! + widthErrorMps));
    }
    return [velocity, spectrumWidth];
  }

  /** Echoes one unambiguous range apart arrive together, and the much weaker one is lost. */
  #isRangeFolded(gate: number): boolean {
    const tripGateCount = Math.round(this.#cut.unambiguousRangeM / GATE_SPACING_M);
    const overlaidGate = gate < tripGateCount ? gate + tripGateCount : gate - tripGateCount;
    if (overlaidGate >= this.#cut.gateCount) return false;
    return this.#signalsDb[overlaidGate]! - this.#signalsDb[gate]! > MAX_OVERLAY_DB;
  }

  #measurePolarimetry(echoes: Echo[]): RadialMoment[] {
    const { precipitationDbz, excessZdrDb, heightsKm } = this.#beam;
    const { zdr, phase, correlation } = this.#moments;
    const zdrNoise = this.#pickNoise();
    const phaseNoise = this.#pickNoise();
    const correlationNoise = this.#pickNoise();
    let phaseDeg = SYSTEM_PHASE_DEG;

    for (const { gate, clearAirFraction, debrisFraction, noisiness } of echoes) {
      const dbz = precipitationDbz[gate]!;
      const heightKm = heightsKm[gate]!;

      let zdrDb = getPrecipitationZdrDb(dbz, heightKm) + excessZdrDb[gate]!;
      zdrDb = interpolate(zdrDb, DEBRIS.zdrDb, debrisFraction);
      zdrDb = interpolate(zdrDb, INSECTS.zdrDb, clearAirFraction);
      storeValue(zdr, gate, zdrDb + interpolate(0.25, 1.6, noisiness) * zdrNoise[gate]!);

      let rho = getPrecipitationCorrelation(dbz, heightKm);
      rho = interpolate(rho, DEBRIS.correlation, debrisFraction);
      rho = interpolate(rho, INSECTS.correlation, clearAirFraction);
      const rhoDeviation = interpolate(0.004, 0.13, noisiness * noisiness);
      storeValue(correlation, gate, rho + rhoDeviation * correlationNoise[gate]!);

      // The pulse crosses each gate twice.
      phaseDeg += (2 * getKdpDegPerKm(dbz, heightKm) * GATE_SPACING_M) / 1000;
      const measuredDeg = phaseDeg + interpolate(2, 25, noisiness * noisiness) * phaseNoise[gate]!;
      storeValue(phase, gate, measuredDeg - 360 * Math.floor(measuredDeg / 360));
    }
    return [zdr, phase, correlation];
  }
}

interface MomentBuffer extends RadialMoment {
  maxCode: number;
}

function createMoments(gateCount: number) {
  const createByteCodes = () => ({ codes: new Uint8Array(gateCount), maxCode: 255 });
  return {
    reflectivity: { name: 'REF', scale: 2, offset: 66, ...createByteCodes() },
    velocity: { name: 'VEL', scale: 2, offset: 129, ...createByteCodes() },
    spectrumWidth: { name: 'SW', scale: 2, offset: 129, ...createByteCodes() },
    zdr: { name: 'ZDR', scale: 16, offset: 128, ...createByteCodes() },
    phase: {
      name: 'PHI',
      scale: 2.8361,
      offset: 2,
      codes: new Uint16Array(gateCount),
      maxCode: 1023,
    },
    correlation: { name: 'RHO', scale: 300, offset: -60.5, ...createByteCodes() },
  } satisfies Record<string, MomentBuffer>;
}

function storeValue({ codes, scale, offset, maxCode }: MomentBuffer, gate: number, value: number) {
  codes[gate] = clamp(Math.round(value * scale + offset), MIN_VALUE_CODE, maxCode);
}
