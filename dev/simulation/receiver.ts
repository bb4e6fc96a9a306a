// Measures a beam as a WSR-88D would: limited sensitivity, noise, aliasing and range folding.
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED, MIN_VALUE_CODE } from '@tornado/model/volume';

import type { RadialMoment } from './archive2-writer.ts';
import type { Beam } from './beam.ts';
import { createEchoes, detectEchoes, type Echoes } from './echo-detection.ts';
import { clamp, interpolate, smoothstep } from './interpolation.ts';
import { pickGaussianNoise } from './noise.ts';
import {
  getKdpDegPerKm,
  getPrecipitationCorrelation,
  getPrecipitationZdrDb,
} from './polarimetry.ts';
import { GATE_SPACING_M, type Cut } from './scan-plan.ts';

/** Phase coding recovers the weaker of two overlaid echoes up to this difference in power. */
const MAX_OVERLAY_DB = 22;
const SYSTEM_PHASE_DEG = 60;
const INSECTS = { zdrDb: 4.5, correlation: 0.62 };
const DEBRIS = { zdrDb: -0.1, correlation: 0.48 };

export class Receiver {
  readonly #cut: Cut;
  readonly #beam: Beam;
  readonly #random: () => number;
  readonly #moments: ReturnType<typeof createMoments>;
  readonly #echoes: Echoes;

  constructor(cut: Cut, beam: Beam, random: () => number) {
    this.#cut = cut;
    this.#beam = beam;
    this.#random = random;
    this.#moments = createMoments(cut.gateCount);
    this.#echoes = createEchoes(cut.gateCount);
  }

  /** Measures the beam as last traced. The next call overwrites the returned codes. */
  measureRadial(azimuthDeg: number): RadialMoment[] {
    const { waveform } = this.#cut;
    detectEchoes(this.#echoes, this.#beam, azimuthDeg, this.#pickNoise());
    for (const { codes } of Object.values(this.#moments)) codes.fill(CODE_BELOW_THRESHOLD);
    return [
      this.#measureReflectivity(),
      ...(waveform === 'surveillance' ? [] : this.#measureDoppler()),
      ...(waveform === 'doppler' ? [] : this.#measurePolarimetry()),
    ];
  }

  #pickNoise(): Float32Array {
    return pickGaussianNoise(this.#random, this.#cut.gateCount);
  }

  #measureReflectivity(): RadialMoment {
    const { reflectivity } = this.#moments;
    const { gates, reflectivitiesDbz } = this.#echoes;
    for (const gate of gates) storeValue(reflectivity, gate, reflectivitiesDbz[gate]!);
    return reflectivity;
  }

  #measureDoppler(): RadialMoment[] {
    const { outboundWindMps, turbulenceMps, cosElevation } = this.#beam;
    const { gates, clutterFlags, clearAirFractions } = this.#echoes;
    const { nyquistMps, unambiguousRangeM } = this.#cut;
    const tripGateCount = Math.round(unambiguousRangeM / GATE_SPACING_M);
    const { velocity, spectrumWidth } = this.#moments;
    const velocityNoise = this.#pickNoise();
    const widthNoise = this.#pickNoise();

    for (const gate of gates) {
      if (this.#isRangeFolded(gate, tripGateCount)) {
        velocity.codes[gate] = CODE_RANGE_FOLDED;
        spectrumWidth.codes[gate] = CODE_RANGE_FOLDED;
        continue;
      }
      const deviationMps = interpolate(0.6, 1.4, clearAirFractions[gate]!);
      const trueMps = clutterFlags[gate] ? 0 : outboundWindMps[gate]! * cosElevation;
      const measuredMps = trueMps + deviationMps * velocityNoise[gate]!;
      const foldCount = Math.round(measuredMps / (2 * nyquistMps));
      storeValue(velocity, gate, measuredMps - 2 * nyquistMps * foldCount);

      const widthErrorMps = deviationMps * widthNoise[gate]!;
      storeValue(spectrumWidth, gate, Math.abs(1.5 + turbulenceMps[gate]! + widthErrorMps));
    }
    return [velocity, spectrumWidth];
  }

  /** Echoes one unambiguous range apart arrive together, and the much weaker one is lost. */
  #isRangeFolded(gate: number, tripGateCount: number): boolean {
    const overlaidGate = gate < tripGateCount ? gate + tripGateCount : gate - tripGateCount;
    if (overlaidGate >= this.#cut.gateCount) return false;
    const { signalsDb } = this.#echoes;
    return signalsDb[overlaidGate]! - signalsDb[gate]! > MAX_OVERLAY_DB;
  }

  #measurePolarimetry(): RadialMoment[] {
    const { precipitationDbz, debrisDbz, excessZdrDb, heightsKm } = this.#beam;
    const { gates, signalsDb, clearAirFractions } = this.#echoes;
    const { zdr, phase, correlation } = this.#moments;
    const zdrNoise = this.#pickNoise();
    const phaseNoise = this.#pickNoise();
    const correlationNoise = this.#pickNoise();
    let phaseDeg = SYSTEM_PHASE_DEG;

    for (const gate of gates) {
      const dbz = precipitationDbz[gate]!;
      const heightKm = heightsKm[gate]!;
      const clearAirFraction = clearAirFractions[gate]!;
      const debrisFraction = debrisDbz[gate]! > 0 ? smoothstep(-8, 10, debrisDbz[gate]! - dbz) : 0;
      // From 0 in strong precipitation to 1 where the signal is not from precipitation.
      const noisiness = Math.max(
        clearAirFraction,
        0.7 * debrisFraction,
        0.5 * smoothstep(18, 0, signalsDb[gate]!),
      );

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
  // The array truncates, so adding 0.5 rounds, at a fraction of the cost of Math.round.
  codes[gate] = clamp(value * scale + offset + 0.5, MIN_VALUE_CODE, maxCode);
}
