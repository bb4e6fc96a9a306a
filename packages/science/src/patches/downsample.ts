import { CODE_NOT_SCANNED, type Patch } from '@tornado/model/patch';
import { CODE_BELOW_THRESHOLD, MIN_VALUE_CODE } from '@tornado/model/volume';

/** `maximum` keeps reflectivity cores; `maximum-magnitude` keeps both sides of velocity couplets. */
export type DownsamplingMethod = 'maximum' | 'maximum-magnitude' | 'mean';

export interface PatchResolution {
  azimuthStepDeg: number;
  gateSpacingM: number;
}

/** Just under the 40 kt at which a couplet is highlighted. */
const MIN_COUPLET_DELTA_MPS = 20;

/** Each cell of the result merges `rowStride` rows by `gateStride` gates of `source`. */
interface CellGrid {
  source: Patch;
  rowStride: number;
  gateStride: number;
  rowCount: number;
  columnCount: number;
}

const CELL_REDUCERS: Record<DownsamplingMethod, (grid: CellGrid) => Uint8Array> = {
  maximum: findMaximumCodes,
  'maximum-magnitude': findFastestCodes,
  mean: computeMeanCodes,
};

/** Merges whole blocks of gates of a 360° patch, to about `resolution`. */
export function downsamplePatch(
  patch: Patch,
  resolution: PatchResolution,
  method: DownsamplingMethod,
): Patch {
  const rowStride = Math.max(1, Math.round(resolution.azimuthStepDeg / patch.azimuthStepDeg));
  const gateStride = Math.max(1, Math.round(resolution.gateSpacingM / patch.gateSpacingM));
  const rowCount = Math.ceil(patch.azimuthCount / rowStride);
  const columnCount = Math.ceil(patch.gateCount / gateStride);
  return {
    ...patch,
    azimuthStepDeg: patch.azimuthStepDeg * rowStride,
    azimuthCount: rowCount,
    firstGateM: patch.firstGateM + ((gateStride - 1) * patch.gateSpacingM) / 2,
    gateSpacingM: patch.gateSpacingM * gateStride,
    gateCount: columnCount,
    codes: CELL_REDUCERS[method]({ source: patch, rowStride, gateStride, rowCount, columnCount }),
  };
}

/** The source rows that hold data, each with the index of the cell of its first gate. */
function listScannedRows({ source, rowStride, columnCount }: CellGrid) {
  const rows = Array.from({ length: source.azimuthCount }, (_, row) => ({
    row,
    rowCodes: source.codes.subarray(row * source.gateCount, (row + 1) * source.gateCount),
    firstCell: Math.floor(row / rowStride) * columnCount,
  }));
  return rows.filter(({ rowCodes }) => rowCodes[0] !== CODE_NOT_SCANNED);
}

function getColumnByGate({ source, gateStride }: CellGrid): Uint16Array {
  return Uint16Array.from({ length: source.gateCount }, (_, gate) => Math.floor(gate / gateStride));
}

/** The flags are lower than every value, so a cell with no value gets its flag. */
function findMaximumCodes(grid: CellGrid): Uint8Array {
  const columnByGate = getColumnByGate(grid);
  const scannedRows = listScannedRows(grid);
  const maxCodes = new Uint8Array(grid.rowCount * grid.columnCount).fill(CODE_NOT_SCANNED);
  for (const { firstCell } of scannedRows) {
    maxCodes.fill(CODE_BELOW_THRESHOLD, firstCell, firstCell + grid.columnCount);
  }
  for (const { rowCodes, firstCell } of scannedRows) {
    for (let gate = 0; gate < rowCodes.length; gate++) {
      const code = rowCodes[gate]!;
      if (code === CODE_BELOW_THRESHOLD) continue;
      const cell = firstCell + columnByGate[gate]!;
      maxCodes[cell] = Math.max(maxCodes[cell]!, code);
    }
  }
  return maxCodes;
}

function computeMeanCodes(grid: CellGrid): Uint8Array {
  const columnByGate = getColumnByGate(grid);
  const maxCodes = findMaximumCodes(grid);
  const codeSums = new Uint32Array(maxCodes.length);
  const valueCounts = new Uint16Array(maxCodes.length);
  for (const { rowCodes, firstCell } of listScannedRows(grid)) {
    for (let gate = 0; gate < rowCodes.length; gate++) {
      if (rowCodes[gate]! < MIN_VALUE_CODE) continue;
      const cell = firstCell + columnByGate[gate]!;
      codeSums[cell]! += rowCodes[gate]!;
      valueCounts[cell]!++;
    }
  }
  return maxCodes.map((flag, cell) =>
    valueCounts[cell] === 0 ? flag : Math.round(codeSums[cell]! / valueCounts[cell]!),
  );
}

/** The fastest velocity of one sign in each cell, in codes from zero, and its source row. */
function findPeakSpeeds(grid: CellGrid, sign: 1 | -1) {
  const columnByGate = getColumnByGate(grid);
  const zeroCode = Math.round(grid.source.offset);
  const speeds = new Uint8Array(grid.rowCount * grid.columnCount);
  const rows = new Uint16Array(speeds.length);
  for (const { row, rowCodes, firstCell } of listScannedRows(grid)) {
    for (let gate = 0; gate < rowCodes.length; gate++) {
      if (rowCodes[gate]! < MIN_VALUE_CODE) continue;
      const cell = firstCell + columnByGate[gate]!;
      const speed = sign * (rowCodes[gate]! - zeroCode);
      if (speed <= speeds[cell]!) continue;
      speeds[cell] = speed;
      rows[cell] = row;
    }
  }
  return { sign, speeds, rows };
}

/**
 * A gate-to-gate couplet can fall inside one cell, which keeps only its stronger side. The weaker
 * side moves to the adjacent cell in its own direction, unless that cell holds a faster velocity.
 */
function findFastestCodes(grid: CellGrid): Uint8Array {
  const { scale, offset } = grid.source;
  const codes = findMaximumCodes(grid);
  const keptSpeeds = new Uint8Array(codes.length);
  const keepIfFastest = (cell: number, sign: number, speed: number) => {
    if (speed <= keptSpeeds[cell]! || codes[cell] === CODE_NOT_SCANNED) return;
    keptSpeeds[cell] = speed;
    codes[cell] = Math.round(offset + sign * speed);
  };

  const inbound = findPeakSpeeds(grid, -1);
  const outbound = findPeakSpeeds(grid, 1);
  for (let cell = 0; cell < codes.length; cell++) {
    const stronger = inbound.speeds[cell]! > outbound.speeds[cell]! ? inbound : outbound;
    const weaker = stronger === inbound ? outbound : inbound;
    keepIfFastest(cell, stronger.sign, stronger.speeds[cell]!);

    const deltaMps = (stronger.speeds[cell]! + weaker.speeds[cell]!) / scale;
    if (deltaMps < MIN_COUPLET_DELTA_MPS) continue;
    const rowStep = Math.sign(weaker.rows[cell]! - stronger.rows[cell]!);
    const adjacentCell = (cell + rowStep * grid.columnCount + codes.length) % codes.length;
    keepIfFastest(adjacentCell, weaker.sign, weaker.speeds[cell]!);
  }
  return codes;
}
