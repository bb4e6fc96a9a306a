import { CODE_NOT_SCANNED, MAX_VALUE_CODE, type Patch } from '@tornado/model/patch';
import { MIN_VALUE_CODE, type GateEncoding, type Moment, type Sweep } from '@tornado/model/volume';

import { PRODUCT_DEFINITIONS, type RenderedProduct } from './products.ts';

/** Above 0.5 to bridge uneven radials; below 1 so that a lost radial leaves a visible gap. */
const MAX_RADIAL_DISTANCE_SPACINGS = 0.85;
/** Indexed radials are centred in their bin to within about 0.1°. */
const INDEXED_AZIMUTH_TOLERANCE_DEG = 0.2;
const FINE_AZIMUTH_STEP_DEG = 0.5;
/** Steps of 0.5 m/s, the radar's own resolution. */
const MAX_FITTED_SCALE = 2;

/** Every gate of one product, on azimuth bins that start at north. `sweep` must have the product. */
export function createFullPatch(
  sweep: Sweep,
  product: RenderedProduct,
  encoding = PRODUCT_DEFINITIONS[product].encoding,
): Patch {
  const { momentName } = PRODUCT_DEFINITIONS[product];
  const moment = sweep.moments[momentName];
  if (!moment) throw new Error(`Sweep ${sweep.elevationNumber} has no ${momentName} moment`);

  const { gateCount, firstGateM, gateSpacingM, codes: momentCodes } = moment;
  const { scale, offset } = encoding === 'fitted' ? fitEncoding(moment) : (encoding ?? moment);
  const codeTable = createCodeTable(moment, { scale, offset });
  const azimuthStepDeg = chooseAzimuthStepDeg(sweep);
  const radialIndexByRow = findNearestRadials(sweep, azimuthStepDeg);

  const codes = new Uint8Array(radialIndexByRow.length * gateCount).fill(CODE_NOT_SCANNED);
  radialIndexByRow.forEach((radialIndex, row) => {
    if (radialIndex < 0) return;
    for (let gate = 0; gate < gateCount; gate++) {
      codes[row * gateCount + gate] = codeTable[momentCodes[radialIndex * gateCount + gate]!]!;
    }
  });

  return {
    sweepTimeMs: sweep.startTimeMs,
    elevationDeg: sweep.elevationDeg,
    firstAzimuthDeg: 0,
    azimuthStepDeg,
    azimuthCount: radialIndexByRow.length,
    firstGateM,
    gateSpacingM,
    gateCount,
    scale,
    offset,
    codes,
  };
}

/** The finest encoding that clips no value of `moment` and has a code for exactly zero. */
function fitEncoding({ codes, scale, offset }: Moment): GateEncoding {
  let minCode = offset;
  let maxCode = offset;
  for (let index = 0; index < codes.length; index++) {
    const code = codes[index]!;
    if (code < MIN_VALUE_CODE) continue;
    if (code < minCode) minCode = code;
    if (code > maxCode) maxCode = code;
  }
  // One code is reserved for rounding the offset up.
  const codeSpan = MAX_VALUE_CODE - MIN_VALUE_CODE - 1;
  const fittedScale = Math.min(MAX_FITTED_SCALE, codeSpan / ((maxCode - minCode) / scale));
  const minValue = (minCode - offset) / scale;
  return { scale: fittedScale, offset: MIN_VALUE_CODE + Math.ceil(-minValue * fittedScale) };
}

/** Maps every moment code to a patch code: flags are kept, and values are clamped. */
function createCodeTable(moment: Moment, target: GateEncoding): Uint8Array {
  const codeCount = 256 ** moment.codes.BYTES_PER_ELEMENT;
  return new Uint8Array(codeCount).map((_, code) => {
    if (code < MIN_VALUE_CODE) return code;
    const value = (code - moment.offset) / moment.scale;
    const targetCode = Math.round(value * target.scale + target.offset);
    return Math.min(Math.max(targetCode, MIN_VALUE_CODE), MAX_VALUE_CODE);
  });
}

/**
 * Older radars scan about 367 radials at arbitrary azimuths. Bins of 1° would drop some of them,
 * perhaps one side of a couplet, so those sweeps get finer bins.
 */
export function chooseAzimuthStepDeg({ azimuthsDeg, azimuthSpacingDeg }: Sweep): number {
  const isIndexed = azimuthsDeg.every(
    (azimuthDeg) =>
      Math.abs((azimuthDeg % azimuthSpacingDeg) - azimuthSpacingDeg / 2) <
      INDEXED_AZIMUTH_TOLERANCE_DEG,
  );
  return isIndexed ? azimuthSpacingDeg : FINE_AZIMUTH_STEP_DEG;
}

/** The index of the radial nearest to the centre of each row, or -1 when none is close enough. */
export function findNearestRadials(sweep: Sweep, azimuthStepDeg: number): Int32Array {
  const rowCount = Math.round(360 / azimuthStepDeg);
  const maxDistanceRows = (MAX_RADIAL_DISTANCE_SPACINGS * sweep.azimuthSpacingDeg) / azimuthStepDeg;
  const radialIndexByRow = new Int32Array(rowCount).fill(-1);
  const distanceByRow = new Float64Array(rowCount).fill(Infinity);

  sweep.azimuthsDeg.forEach((azimuthDeg, radialIndex) => {
    const centerRow = azimuthDeg / azimuthStepDeg - 0.5;
    const lastRow = centerRow + maxDistanceRows;
    for (let row = Math.ceil(centerRow - maxDistanceRows); row <= lastRow; row++) {
      const wrappedRow = (row + rowCount) % rowCount;
      const distanceRows = Math.abs(row - centerRow);
      if (distanceRows <= distanceByRow[wrappedRow]!) {
        distanceByRow[wrappedRow] = distanceRows;
        radialIndexByRow[wrappedRow] = radialIndex;
      }
    }
  });
  return radialIndexByRow;
}
