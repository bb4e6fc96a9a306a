import type { PlanePoint } from '@tornado/model/grid';
import { CODE_NOT_SCANNED, MAX_VALUE_CODE, type Patch } from '@tornado/model/patch';
import { getPatchProduct, type BuiltInProduct } from '@tornado/model/product';
import type { StormMotion } from '@tornado/model/storm-motion';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { MIN_VALUE_CODE, type Sweep } from '@tornado/model/volume';

import { getBeamHeightM, getSlantRangeM } from '../beam-geometry.ts';
import { normalizeAzimuthDeg } from '../geodesy.ts';
import { createFullPatch } from '../patches/full-patch.ts';
import { getStormRelativeVelocityMps } from '../storm-motion/storm-relative.ts';
import { advectPoint, getPlaneBearingDeg, RADAR_ORIGIN } from './radar-plane.ts';

const CUBIC_TAP_COUNT = 4;

/** The sweeps of one product, to be shown as they were at one instant. */
export interface TiltStack {
  product: BuiltInProduct | 'FORMULA';
  /** One for each tilt, lowest first. Velocity must be dealiased. */
  sweeps: Sweep[];
  timeMs: number;
  motion: StormMotion;
}

/**
 * A cursor over one sweep. Call `moveTo`, then read the height and value there. Positions are at
 * the stack's time: the cursor looks where that part of the storm was when the beam crossed it.
 */
export class TiltSampler {
  readonly patch: Patch;
  /** The height of the beam centre above the antenna, at the cursor. */
  heightM = 0;

  private readonly shift: PlanePoint;
  /** Maps each row to itself, or to a scanned neighbour that closes a gap of one radial. */
  private readonly sourceRows: Int32Array;
  /** NaN for the flag codes. */
  private readonly valuesByCode: Float32Array;
  /** Added to each value of a row: minus the storm's radial motion for SRV, otherwise zero. */
  private readonly offsetsByRow: Float32Array;
  private readonly rowWeights = new Float64Array(CUBIC_TAP_COUNT);
  private readonly gateWeights = new Float64Array(CUBIC_TAP_COUNT);
  /** Fractional indexes, whole at the centre of a row or gate. */
  private row = 0;
  private gate = 0;

  /** The sweep's time is taken at the azimuth of `center`, as one turn lasts up to 30 s. */
  constructor(sweep: Sweep, { product, timeMs, motion }: TiltStack, center: PlanePoint) {
    const patch = createFullPatch(
      sweep,
      product === 'FORMULA' ? product : getPatchProduct(product),
    );
    this.patch = patch;
    this.shift = advectPoint(RADAR_ORIGIN, motion, getBeamTimeMs(sweep, center) - timeMs);
    this.sourceRows = findSourceRows(patch);
    this.valuesByCode = new Float32Array(256).map((_, code) =>
      code < MIN_VALUE_CODE || code > MAX_VALUE_CODE ? NaN : (code - patch.offset) / patch.scale,
    );
    this.offsetsByRow = new Float32Array(patch.azimuthCount).map((_, row) =>
      product === 'SRV'
        ? getStormRelativeVelocityMps(0, (row + 0.5) * patch.azimuthStepDeg, motion)
        : 0,
    );
  }

  moveTo(eastM: number, northM: number): void {
    const { elevationDeg, azimuthStepDeg, firstGateM, gateSpacingM } = this.patch;
    const beamEastM = eastM + this.shift.eastM;
    const beamNorthM = northM + this.shift.northM;
    const slantRangeM = getSlantRangeM(Math.sqrt(beamEastM ** 2 + beamNorthM ** 2), elevationDeg);
    // The extra turn keeps row indexes positive for the remainder operator.
    const azimuthDeg = Math.atan2(beamEastM, beamNorthM) / RADIANS_PER_DEGREE + 360;
    this.heightM = getBeamHeightM(slantRangeM, elevationDeg);
    this.row = azimuthDeg / azimuthStepDeg - 0.5;
    this.gate = (slantRangeM - firstGateM) / gateSpacingM;
  }

  /** The code of the nearest gate; CODE_NOT_SCANNED outside the sweep. */
  readCode(): number {
    const { codes, gateCount } = this.patch;
    const gate = Math.round(this.gate);
    if (gate < 0 || gate >= gateCount) return CODE_NOT_SCANNED;
    return codes[this.getSourceRow(Math.round(this.row)) * gateCount + gate]!;
  }

  /** The value of the nearest gate; NaN if it has none. */
  readNearest(): number {
    const row = this.getSourceRow(Math.round(this.row));
    return this.valuesByCode[this.readCode()]! + this.offsetsByRow[row]!;
  }

  /** Catmull-Rom interpolation of 4 by 4 gates. A gate without a value counts as `missingValue`. */
  readBicubic(missingValue: number): number {
    const { valuesByCode, rowWeights, gateWeights } = this;
    const { codes, gateCount } = this.patch;
    const firstRow = Math.floor(this.row) - 1;
    const firstGate = Math.floor(this.gate) - 1;
    fillCubicWeights(rowWeights, this.row - firstRow - 1);
    fillCubicWeights(gateWeights, this.gate - firstGate - 1);
    const startGate = Math.max(firstGate, 0);
    const endGate = Math.min(firstGate + CUBIC_TAP_COUNT, gateCount);

    // Sums differences from `missingValue`, so that missing gates can be skipped.
    let sum = 0;
    for (let rowTap = 0; rowTap < CUBIC_TAP_COUNT; rowTap++) {
      const row = this.getSourceRow(firstRow + rowTap);
      const offset = this.offsetsByRow[row]! - missingValue;
      let rowSum = 0;
      for (let gate = startGate; gate < endGate; gate++) {
        const value = valuesByCode[codes[row * gateCount + gate]!]!;
        if (!Number.isNaN(value)) rowSum += (value + offset) * gateWeights[gate - firstGate]!;
      }
      sum += rowSum * rowWeights[rowTap]!;
    }
    return missingValue + sum;
  }

  private getSourceRow(unwrappedRow: number): number {
    return this.sourceRows[unwrappedRow % this.sourceRows.length]!;
  }
}

function getBeamTimeMs({ startTimeMs, endTimeMs, azimuthsDeg }: Sweep, point: PlanePoint): number {
  const turnedDeg = normalizeAzimuthDeg(getPlaneBearingDeg(RADAR_ORIGIN, point) - azimuthsDeg[0]!);
  return startTimeMs + (turnedDeg / 360) * (endTimeMs - startTimeMs);
}

function findSourceRows({ codes, azimuthCount, gateCount }: Patch): Int32Array {
  return new Int32Array(azimuthCount).map((_, row) => {
    const candidates = [row, (row + 1) % azimuthCount, (row + azimuthCount - 1) % azimuthCount];
    return candidates.find((candidate) => codes[candidate * gateCount] !== CODE_NOT_SCANNED) ?? row;
  });
}

/** The Catmull-Rom weights of four samples, at `fraction` between the second and the third. */
function fillCubicWeights(weights: Float64Array, fraction: number): void {
  const rest = 1 - fraction;
  weights[0] = -0.5 * fraction * rest * rest;
  weights[1] = 1 + fraction * fraction * (1.5 * fraction - 2.5);
  weights[2] = 1 + rest * rest * (1.5 * rest - 2.5);
  weights[3] = -0.5 * rest * fraction * fraction;
}
