import { getBlockIndex, getRing, getSector } from './block-grid.ts';
import type { MergedRegions } from './merge-regions.ts';
import { NO_LABEL } from './regions.ts';
import type { VelocitySweep } from './velocity-sweep.ts';

/** The part of one echo that lies in one block of the coarse grid. */
export interface EchoBlock {
  sector: number;
  ring: number;
  gateCount: number;
  sumMps: number;
}

/** Regions that are continuous with one another, but may all be off by the same fold count. */
export interface Echo {
  rootLabel: number;
  nyquistMps: number;
  gateCount: number;
  /** Keyed by block index. */
  blocks: Map<number, EchoBlock>;
}

export function getMeanVelocityMps(block: EchoBlock): number {
  return block.sumMps / block.gateCount;
}

/** The sweep's echoes, largest first. */
export function listEchoes(
  sweep: VelocitySweep,
  labels: Int32Array,
  merged: MergedRegions,
): Echo[] {
  const rings = Int32Array.from({ length: sweep.gateCount }, (_, gate) =>
    getRing(sweep.firstGateM + gate * sweep.gateSpacingM),
  );
  const echoes = new Map<number, Echo>();
  for (const radial of sweep.radialOrder)
    addRadial(echoes, sweep, radial, { labels, rings, merged });
  return [...echoes.values()].sort((first, second) => second.gateCount - first.gateCount);
}

/** Sums each run of gates that share an echo and a ring, so that the maps are read once a run. */
function addRadial(
  echoes: Map<number, Echo>,
  sweep: VelocitySweep,
  radial: number,
  { labels, rings, merged }: { labels: Int32Array; rings: Int32Array; merged: MergedRegions },
): void {
  const { values, gateCount } = sweep;
  const { roots, foldCounts } = merged;
  const nyquistMps = sweep.nyquistMps[radial]!;
  const sector = getSector(sweep.azimuthsDeg[radial]!);
  const start = radial * gateCount;
  let gate = 0;
  while (gate < gateCount) {
    if (labels[start + gate] === NO_LABEL) {
      gate++;
      continue;
    }
    const rootLabel = roots[labels[start + gate]!]!;
    const ring = rings[gate]!;
    let runGateCount = 0;
    let sumMps = 0;
    for (; gate < gateCount && rings[gate] === ring; gate++) {
      const label = labels[start + gate]!;
      if (label === NO_LABEL) continue;
      if (roots[label] !== rootLabel) break;
      runGateCount++;
      sumMps += values[start + gate]! + 2 * nyquistMps * foldCounts[label]!;
    }
    const echo = getOrCreateEcho(echoes, rootLabel, nyquistMps);
    const block = getOrCreateBlock(echo, sector, ring);
    echo.gateCount += runGateCount;
    block.gateCount += runGateCount;
    block.sumMps += sumMps;
  }
}

function getOrCreateEcho(echoes: Map<number, Echo>, rootLabel: number, nyquistMps: number): Echo {
  let echo = echoes.get(rootLabel);
  if (!echo) {
    echo = { rootLabel, nyquistMps, gateCount: 0, blocks: new Map() };
    echoes.set(rootLabel, echo);
  }
  return echo;
}

function getOrCreateBlock({ blocks }: Echo, sector: number, ring: number): EchoBlock {
  const blockIndex = getBlockIndex(sector, ring);
  let block = blocks.get(blockIndex);
  if (!block) {
    block = { sector, ring, gateCount: 0, sumMps: 0 };
    blocks.set(blockIndex, block);
  }
  return block;
}
