// Three independent estimates of the velocity to add to an echo, each with its standard error.
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { findNearestWindLevel, getRadialWindMps } from '../wind-profile.ts';
import type { Wind, WindProfile } from '../wind-profile.ts';
import {
  getBlockIndex,
  getRingRangeM,
  getSectorAzimuthDeg,
  RING_COUNT,
  RING_WIDTH_M,
  SECTOR_WIDTH_DEG,
  type BlockGrid,
} from './block-grid.ts';
import { getMeanVelocityMps, type Echo, type EchoBlock } from './echoes.ts';

/** The typical difference between a few gates and the mean of their block. */
const TURBULENCE_MPS = 5;
/** The typical departure of a block in a storm from the uniform wind at its height. */
const STORM_FLOW_MPS = 10;
/** 4 m/s in 10 km. */
const HORIZONTAL_SHEAR_PER_SECOND = 0.0004;
/** 24 m/s in 6 km, as in a supercell's environment. */
const VERTICAL_SHEAR_PER_SECOND = 0.004;
/** 5 m/s in 100 km: how the large-scale wind drifts from the profile with range. */
const SYNOPTIC_SHEAR_PER_SECOND = 0.00005;
const PROFILE_ERROR_MPS = 8;
/** With no profile the wind is taken as calm, give or take a strong tropospheric wind. */
const UNKNOWN_WIND = { eastwardMps: 0, northwardMps: 0, errorMps: 25 };
/** In ring widths: 48 km, where a neighbour is no better a guide than UNKNOWN_WIND. */
const MAX_NEIGHBOR_DISTANCE = 16;

export interface OffsetEstimate {
  offsetMps: number;
  errorMps: number;
}

interface OffsetSample extends OffsetEstimate {
  gateCount: number;
}

export interface RingWind extends Wind {
  errorMps: number;
}

/** The profile's wind at the height of each ring of `grid`. */
export function getRingWinds(profile: WindProfile, grid: BlockGrid): RingWind[] {
  return grid.heightsM.map((heightM, ring) => {
    const level = findNearestWindLevel(profile, heightM);
    if (!level) return UNKNOWN_WIND;
    const errorMps =
      PROFILE_ERROR_MPS +
      SYNOPTIC_SHEAR_PER_SECOND * getRingRangeM(ring) +
      VERTICAL_SHEAR_PER_SECOND * Math.abs(level.heightAboveRadarM - heightM);
    const { eastwardMps, northwardMps } = level;
    return { eastwardMps, northwardMps, errorMps: Math.min(errorMps, UNKNOWN_WIND.errorMps) };
  });
}

/** Samples of one source share their errors, so the mean is no more certain than the best one. */
function averageSamples(samples: OffsetSample[]): OffsetEstimate {
  let weightSum = 0;
  let offsetSum = 0;
  let errorMps = Infinity;
  for (const sample of samples) {
    const weight = sample.gateCount / sample.errorMps ** 2;
    weightSum += weight;
    offsetSum += weight * sample.offsetMps;
    errorMps = Math.min(errorMps, sample.errorMps);
  }
  return { offsetMps: weightSum > 0 ? offsetSum / weightSum : 0, errorMps };
}

export function estimateOffsetFromWind(
  echo: Echo,
  grid: BlockGrid,
  ringWinds: RingWind[],
): OffsetEstimate {
  const blocksByRing = new Map<number, EchoBlock[]>();
  for (const block of echo.blocks.values()) {
    const blocks = blocksByRing.get(block.ring) ?? [];
    blocks.push(block);
    blocksByRing.set(block.ring, blocks);
  }
  return averageSamples(
    [...blocksByRing].map(([ring, blocks]) =>
      fitRingOffset(blocks, ringWinds[ring]!, grid.elevationDeg),
    ),
  );
}

/**
 * Fits `expected - measured = offset + Δu sin a + Δv cos a` by ridge regression, where (Δu, Δv) is
 * the error of `wind`. On a narrow arc this is the difference from `wind`. On a wide one it needs
 * no profile, because a uniform wind averages zero around the radar.
 */
function fitRingOffset(blocks: EchoBlock[], wind: RingWind, elevationDeg: number): OffsetSample {
  const ridge = (STORM_FLOW_MPS / wind.errorMps) ** 2;
  const sums = { sin: 0, cos: 0, sinSin: ridge, sinCos: 0, cosCos: ridge };
  const residualSums = { plain: 0, sin: 0, cos: 0 };
  let gateCount = 0;
  for (const block of blocks) {
    const azimuthDeg = getSectorAzimuthDeg(block.sector);
    const sin = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
    const cos = Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
    const residualMps =
      getRadialWindMps(wind, azimuthDeg, elevationDeg) - getMeanVelocityMps(block);
    sums.sin += sin;
    sums.cos += cos;
    sums.sinSin += sin * sin;
    sums.sinCos += sin * cos;
    sums.cosCos += cos * cos;
    residualSums.plain += residualMps;
    residualSums.sin += residualMps * sin;
    residualSums.cos += residualMps * cos;
    gateCount += block.gateCount;
  }

  // Eliminates Δu and Δv from the 3 x 3 normal equations.
  const determinant = sums.sinSin * sums.cosCos - sums.sinCos ** 2;
  const sinFactor = (sums.cosCos * sums.sin - sums.sinCos * sums.cos) / determinant;
  const cosFactor = (sums.sinSin * sums.cos - sums.sinCos * sums.sin) / determinant;
  const effectiveCount = blocks.length - sinFactor * sums.sin - cosFactor * sums.cos;
  const offsetSum =
    residualSums.plain - sinFactor * residualSums.sin - cosFactor * residualSums.cos;
  return {
    offsetMps: offsetSum / effectiveCount,
    errorMps: STORM_FLOW_MPS / Math.sqrt(effectiveCount),
    gateCount,
  };
}

/** Compares `echo` with the same blocks of an earlier sweep. */
export function estimateOffsetFromTilt(
  echo: Echo,
  grid: BlockGrid,
  earlierGrid: BlockGrid,
): OffsetEstimate {
  const samples: OffsetSample[] = [];
  for (const [blockIndex, block] of echo.blocks) {
    const earlierMps = earlierGrid.velocitiesMps[blockIndex]!;
    if (Number.isNaN(earlierMps)) continue;
    const heightDifferenceM = grid.heightsM[block.ring]! - earlierGrid.heightsM[block.ring]!;
    samples.push({
      offsetMps: earlierMps - getMeanVelocityMps(block),
      errorMps: TURBULENCE_MPS + VERTICAL_SHEAR_PER_SECOND * Math.abs(heightDifferenceM),
      gateCount: block.gateCount,
    });
  }
  return averageSamples(samples);
}

/** Compares `echo` with the filled blocks of `grid`, out to about twice as far as the nearest. */
export function estimateOffsetFromNeighbors(
  echo: Echo,
  grid: BlockGrid,
  ringWinds: RingWind[],
): OffsetEstimate {
  const getWindMps = (sector: number, ring: number) =>
    getRadialWindMps(ringWinds[ring]!, getSectorAzimuthDeg(sector), grid.elevationDeg);

  const samples: OffsetSample[] = [];
  let maxDistance = MAX_NEIGHBOR_DISTANCE;
  for (let distance = 0; distance <= maxDistance; distance++) {
    for (const block of echo.blocks.values()) {
      for (const { sector, ring, velocityMps } of findFilledBlocks(grid, block, distance)) {
        const windChangeMps = getWindMps(block.sector, block.ring) - getWindMps(sector, ring);
        const heightDifferenceM = grid.heightsM[block.ring]! - grid.heightsM[ring]!;
        samples.push({
          offsetMps: velocityMps + windChangeMps - getMeanVelocityMps(block),
          errorMps:
            TURBULENCE_MPS +
            HORIZONTAL_SHEAR_PER_SECOND * distance * RING_WIDTH_M +
            VERTICAL_SHEAR_PER_SECOND * Math.abs(heightDifferenceM),
          gateCount: block.gateCount,
        });
      }
    }
    if (samples.length > 0) maxDistance = Math.min(maxDistance, 2 * (distance + 1));
  }
  return averageSamples(samples);
}

/** The blocks with a velocity at a Manhattan distance of exactly `distance` ring widths. */
function findFilledBlocks(grid: BlockGrid, center: EchoBlock, distance: number) {
  const sectorWidthM = getRingRangeM(center.ring) * SECTOR_WIDTH_DEG * RADIANS_PER_DEGREE;
  const ringsPerSector = Math.max(1, Math.round(sectorWidthM / RING_WIDTH_M));
  const maxSectorOffset = Math.floor(distance / ringsPerSector);
  const blocks = [];
  for (
    let sector = center.sector - maxSectorOffset;
    sector <= center.sector + maxSectorOffset;
    sector++
  ) {
    const ringOffset = distance - Math.abs(sector - center.sector) * ringsPerSector;
    const rings =
      ringOffset === 0 ? [center.ring] : [center.ring - ringOffset, center.ring + ringOffset];
    for (const ring of rings) {
      if (ring < 0 || ring >= RING_COUNT) continue;
      const velocityMps = grid.velocitiesMps[getBlockIndex(sector, ring)]!;
      if (!Number.isNaN(velocityMps)) blocks.push({ sector, ring, velocityMps });
    }
  }
  return blocks;
}
