import { addWindSample, fitWindProfile, type WindSums } from '../wind-profile.ts';
import { BLOCK_COUNT, getSectorAzimuthDeg, type BlockGrid } from './block-grid.ts';
import { getMeanVelocityMps, type Echo, type EchoBlock } from './echoes.ts';
import {
  estimateOffsetFromNeighbors,
  estimateOffsetFromTilt,
  estimateOffsetFromWind,
  getRingWinds,
  type OffsetEstimate,
} from './offset-estimates.ts';

/** Fewer gates may be an aircraft, a vehicle or noise, and must not guide other echoes. */
const MIN_REFERENCE_GATE_COUNT = 5;
/** An echo of fewer blocks changes the wind profile too little to be worth a new fit. */
const MIN_REFIT_BLOCK_COUNT = 50;

/**
 * Chooses each echo's absolute fold count, keyed by root label. `echoes` come largest first, and
 * each is added to `grid` and `windSums`, where it guides the smaller ones.
 */
export function anchorEchoes(
  echoes: Echo[],
  grid: BlockGrid,
  windSums: WindSums,
  earlierGrid: BlockGrid | undefined,
): Map<number, number> {
  const foldCounts = new Map<number, number>();
  const blockGateCounts = countBlockGates(echoes);
  let ringWinds = getRingWinds(fitWindProfile(windSums), grid);
  for (const echo of echoes) {
    const estimates = [estimateOffsetFromWind(echo, grid, ringWinds)];
    if (foldCounts.size > 0) estimates.push(estimateOffsetFromNeighbors(echo, grid, ringWinds));
    if (earlierGrid) estimates.push(estimateOffsetFromTilt(echo, grid, earlierGrid));

    const intervalMps = 2 * echo.nyquistMps;
    const foldCount = Math.round(combineOffsetsMps(estimates) / intervalMps);
    foldCounts.set(echo.rootLabel, foldCount);
    for (const [blockIndex, block] of echo.blocks) {
      if (!isReference(block, blockGateCounts[blockIndex]!)) continue;
      const velocityMps = getMeanVelocityMps(block) + foldCount * intervalMps;
      grid.velocitiesMps[blockIndex] = velocityMps;
      addWindSample(windSums, {
        azimuthDeg: getSectorAzimuthDeg(block.sector),
        elevationDeg: grid.elevationDeg,
        heightAboveRadarM: grid.heightsM[block.ring]!,
        velocityMps,
      });
    }
    if (echo.blocks.size >= MIN_REFIT_BLOCK_COUNT) {
      ringWinds = getRingWinds(fitWindProfile(windSums), grid);
    }
  }
  return foldCounts;
}

/** The inverse-variance weighted mean. */
function combineOffsetsMps(estimates: OffsetEstimate[]): number {
  let weightSum = 0;
  let offsetSum = 0;
  for (const { offsetMps, errorMps } of estimates) {
    weightSum += 1 / errorMps ** 2;
    offsetSum += offsetMps / errorMps ** 2;
  }
  return offsetSum / weightSum;
}

function countBlockGates(echoes: Echo[]): Int32Array {
  const gateCounts = new Int32Array(BLOCK_COUNT);
  for (const echo of echoes) {
    for (const [blockIndex, block] of echo.blocks) gateCounts[blockIndex]! += block.gateCount;
  }
  return gateCounts;
}

/** In noise no echo holds most of a block, so errors cannot accumulate from block to block. */
function isReference(block: EchoBlock, totalGateCount: number): boolean {
  return block.gateCount >= MIN_REFERENCE_GATE_COUNT && block.gateCount > totalGateCount / 2;
}
