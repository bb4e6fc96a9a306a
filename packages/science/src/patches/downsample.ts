import { CODE_NOT_SCANNED, type Patch } from '@tornado/model/patch';
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED, MIN_VALUE_CODE } from '@tornado/model/volume';

/** `maximum` keeps reflectivity cores; `maximum-magnitude` keeps both sides of velocity couplets. */
export type DownsamplingMethod = 'maximum' | 'maximum-magnitude' | 'mean';

export interface PatchResolution {
  azimuthStepDeg: number;
  gateSpacingM: number;
}

/** Just under the 40 kt at which a couplet is highlighted. */
const MIN_COUPLET_DELTA_MPS = 20;

/** Per output cell. A cell with no values has a count of 0, and its flag is in `flags`. */
interface CellStatistics {
  minCodes: Uint8Array;
  maxCodes: Uint8Array;
  /** The source rows that `minCodes` and `maxCodes` came from. */
  minCodeRows: Uint16Array;
  maxCodeRows: Uint16Array;
  codeSums: Uint32Array;
  valueCounts: Uint16Array;
  flags: Uint8Array;
}

/** Merges whole blocks of gates of a 360° patch, to about `resolution` and never finer. */
export function downsamplePatch(
  patch: Patch,
  resolution: PatchResolution,
  method: DownsamplingMethod,
): Patch {
  const rowStride = Math.max(1, Math.round(resolution.azimuthStepDeg / patch.azimuthStepDeg));
  const gateStride = Math.max(1, Math.round(resolution.gateSpacingM / patch.gateSpacingM));
  const statistics = measureCells(patch, rowStride, gateStride);
  const downsampled = {
    ...patch,
    azimuthStepDeg: patch.azimuthStepDeg * rowStride,
    azimuthCount: Math.ceil(patch.azimuthCount / rowStride),
    firstGateM: patch.firstGateM + ((gateStride - 1) * patch.gateSpacingM) / 2,
    gateSpacingM: patch.gateSpacingM * gateStride,
    gateCount: Math.ceil(patch.gateCount / gateStride),
    codes: selectCodes(statistics, method, patch.offset),
  };
  if (method === 'maximum-magnitude') restoreCouplets(downsampled, statistics);
  return downsampled;
}

function measureCells(patch: Patch, rowStride: number, gateStride: number): CellStatistics {
  const { codes, azimuthCount, gateCount } = patch;
  const columnCount = Math.ceil(gateCount / gateStride);
  const cellCount = Math.ceil(azimuthCount / rowStride) * columnCount;
  const minCodes = new Uint8Array(cellCount).fill(CODE_NOT_SCANNED);
  const maxCodes = new Uint8Array(cellCount);
  const minCodeRows = new Uint16Array(cellCount);
  const maxCodeRows = new Uint16Array(cellCount);
  const codeSums = new Uint32Array(cellCount);
  const valueCounts = new Uint16Array(cellCount);
  const flags = new Uint8Array(cellCount).fill(CODE_BELOW_THRESHOLD);

  for (let row = 0; row < azimuthCount; row++) {
    const firstCell = Math.floor(row / rowStride) * columnCount;
    for (let gate = 0; gate < gateCount; gate++) {
      const code = codes[row * gateCount + gate]!;
      if (code === CODE_BELOW_THRESHOLD) continue;
      const cell = firstCell + Math.floor(gate / gateStride);
      if (code === CODE_RANGE_FOLDED || code === CODE_NOT_SCANNED) {
        flags[cell] = code;
        continue;
      }
      if (code < minCodes[cell]!) {
        minCodes[cell] = code;
        minCodeRows[cell] = row;
      }
      if (code > maxCodes[cell]!) {
        maxCodes[cell] = code;
        maxCodeRows[cell] = row;
      }
      codeSums[cell]! += code;
      valueCounts[cell]!++;
    }
  }
  return { minCodes, maxCodes, minCodeRows, maxCodeRows, codeSums, valueCounts, flags };
}

function selectCodes(
  { minCodes, maxCodes, codeSums, valueCounts, flags }: CellStatistics,
  method: DownsamplingMethod,
  zeroCode: number,
): Uint8Array {
  return flags.map((flag, cell) => {
    if (valueCounts[cell] === 0) return flag;
    if (method === 'mean') return Math.round(codeSums[cell]! / valueCounts[cell]!);
    const isMinimumStronger = zeroCode - minCodes[cell]! > maxCodes[cell]! - zeroCode;
    return method === 'maximum-magnitude' && isMinimumStronger ? minCodes[cell]! : maxCodes[cell]!;
  });
}

/**
 * A gate-to-gate couplet can fall inside one cell, which keeps only its stronger side. The weaker
 * side moves to the adjacent cell in its own direction, unless that cell holds a stronger velocity.
 */
function restoreCouplets(patch: Patch, statistics: CellStatistics): void {
  const { codes, gateCount, scale, offset: zeroCode } = patch;
  const { minCodes, maxCodes, minCodeRows, maxCodeRows } = statistics;
  const getMagnitude = (code: number) => (code < MIN_VALUE_CODE ? 0 : Math.abs(code - zeroCode));

  for (let cell = 0; cell < codes.length; cell++) {
    const minCode = minCodes[cell]!;
    const maxCode = maxCodes[cell]!;
    const hasBothSigns = minCode < zeroCode && maxCode > zeroCode;
    if (!hasBothSigns || (maxCode - minCode) / scale < MIN_COUPLET_DELTA_MPS) continue;

    const isMinimumStronger = getMagnitude(minCode) > getMagnitude(maxCode);
    const weakerCode = isMinimumStronger ? maxCode : minCode;
    const rowStepToMaximum = Math.sign(maxCodeRows[cell]! - minCodeRows[cell]!);
    const rowStep = isMinimumStronger ? rowStepToMaximum : -rowStepToMaximum;
    const adjacentCell = (cell + rowStep * gateCount + codes.length) % codes.length;
    const adjacentCode = codes[adjacentCell]!;
    if (
      adjacentCode !== CODE_NOT_SCANNED &&
      getMagnitude(adjacentCode) < getMagnitude(weakerCode)
    ) {
      codes[adjacentCell] = weakerCode;
    }
  }
}
