// Correlation tracking: each strong cell of the newer scan is matched to the place in the older scan
// where the surrounding reflectivity looks most alike. Unlike centroids, this survives cell mergers.
import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import { getMean } from '../statistics.ts';
import type { Wind } from '../wind-profile.ts';
import { FLOOR_DBZ, getPixelTimeMs, GRID_SIZE, PIXEL_SIZE_M, type EchoGrid } from './echo-grid.ts';
import { getMeanMotion } from './mean-motion.ts';

/** In less time a cell moves under a pixel; in more, an ordinary cell is no longer the same one. */
const MIN_INTERVAL_MS = 2 * MS_PER_MINUTE;
const MAX_INTERVAL_MS = 20 * MS_PER_MINUTE;
const MAX_CELL_SPEED_MPS = 40;

/** A cell averages this much over 3 by 3 km, which point targets such as towers do not. */
const MIN_CELL_DBZ = 35;
const MAX_CELL_COUNT = 20;
/** The matched pattern is 21 km square, about one storm. */
const PATTERN_RADIUS_PIXELS = 10;
/** The older pattern must explain half of the newer one's variance. */
const MIN_CORRELATION = 0.7;

/** Left- and right-moving supercells each deviate about 7.5 m/s from the mean wind. */
const MAX_DEVIATION_MPS = 15;

interface Pixel {
  column: number;
  row: number;
}

/** The mean motion of the cells; null when none matches or the interval is outside 2-20 minutes. */
export function trackStormMotion(previous: EchoGrid, current: EchoGrid): StormMotion | null {
  const intervalMs = current.startTimeMs - previous.startTimeMs;
  if (intervalMs < MIN_INTERVAL_MS || intervalMs > MAX_INTERVAL_MS) return null;

  const velocities = findCells(current).flatMap((cell) => trackCell(cell, previous, current) ?? []);
  if (velocities.length === 0) return null;

  const spreadsMps = velocities.map((velocity) =>
    getMean(velocities.map((other) => getDifferenceMps(velocity, other))),
  );
  const medoid = velocities[spreadsMps.indexOf(Math.min(...spreadsMps))]!;
  return getMeanMotion(
    velocities.filter((velocity) => getDifferenceMps(velocity, medoid) <= MAX_DEVIATION_MPS),
  );
}

function getDifferenceMps(first: Wind, second: Wind): number {
  return Math.hypot(
    first.eastwardMps - second.eastwardMps,
    first.northwardMps - second.northwardMps,
  );
}

/** The strongest reflectivity peaks, none inside another's pattern. */
function findCells(grid: EchoGrid): Pixel[] {
  const candidates: (Pixel & { meanDbz: number })[] = [];
  grid.reflectivityDbz.forEach((dbz, index) => {
    if (dbz < MIN_CELL_DBZ) return;
    const pixel = { column: index % GRID_SIZE, row: Math.floor(index / GRID_SIZE) };
    const meanDbz = getMean(readSquare(grid, pixel, 1));
    if (meanDbz >= MIN_CELL_DBZ) candidates.push({ ...pixel, meanDbz });
  });

  const cells: Pixel[] = [];
  for (const candidate of candidates.sort((first, second) => second.meanDbz - first.meanDbz)) {
    const isSeparate = cells.every(
      ({ column, row }) =>
        Math.hypot(column - candidate.column, row - candidate.row) > 2 * PATTERN_RADIUS_PIXELS,
    );
    if (isSeparate) cells.push(candidate);
    if (cells.length === MAX_CELL_COUNT) break;
  }
  return cells;
}

function trackCell(cell: Pixel, previous: EchoGrid, current: EchoGrid): Wind | null {
  const intervalS =
    (getPixelTimeMs(current, cell.column, cell.row) -
      getPixelTimeMs(previous, cell.column, cell.row)) /
    MS_PER_SECOND;
  const maxShiftPixels = Math.ceil((MAX_CELL_SPEED_MPS * intervalS) / PIXEL_SIZE_M);
  const getCorrelation = createCorrelator(cell, previous, current, maxShiftPixels + 1);

  let best = { eastPixels: 0, northPixels: 0, correlation: -1 };
  for (let northPixels = -maxShiftPixels; northPixels <= maxShiftPixels; northPixels++) {
    for (let eastPixels = -maxShiftPixels; eastPixels <= maxShiftPixels; eastPixels++) {
      if (Math.hypot(eastPixels, northPixels) > maxShiftPixels) continue;
      const correlation = getCorrelation(eastPixels, northPixels);
      if (correlation > best.correlation) best = { eastPixels, northPixels, correlation };
    }
  }
  const { eastPixels, northPixels, correlation } = best;
  if (correlation < MIN_CORRELATION) return null;

  const eastOffset = interpolatePeak(
    getCorrelation(eastPixels - 1, northPixels),
    correlation,
    getCorrelation(eastPixels + 1, northPixels),
  );
  const northOffset = interpolatePeak(
    getCorrelation(eastPixels, northPixels - 1),
    correlation,
    getCorrelation(eastPixels, northPixels + 1),
  );
  if (eastOffset === null || northOffset === null) return null;
  return {
    eastwardMps: ((eastPixels + eastOffset) * PIXEL_SIZE_M) / intervalS,
    northwardMps: ((northPixels + northOffset) * PIXEL_SIZE_M) / intervalS,
  };
}

/** The vertex of the parabola through three samples; null when the middle one is not a peak. */
function interpolatePeak(before: number, middle: number, after: number): number | null {
  const curvature = before - 2 * middle + after;
  const isPeak = middle >= before && middle >= after && curvature < 0;
  return isPeak ? (before - after) / (2 * curvature) : null;
}

/** Pearson's correlation of the cell's pattern with `previous`, given how far the cell has moved. */
function createCorrelator(
  cell: Pixel,
  previous: EchoGrid,
  current: EchoGrid,
  maxShiftPixels: number,
) {
  const patternDbz = readSquare(current, cell, PATTERN_RADIUS_PIXELS);
  const meanDbz = getMean(patternDbz);
  const pattern = Float64Array.from(patternDbz, (dbz) => dbz - meanDbz);
  const patternNorm = Math.hypot(...pattern);
  const patternSize = 2 * PATTERN_RADIUS_PIXELS + 1;
  const searchDbz = Uint8Array.from(
    readSquare(previous, cell, PATTERN_RADIUS_PIXELS + maxShiftPixels),
  );
  const searchSize = patternSize + 2 * maxShiftPixels;

  return (eastPixels: number, northPixels: number): number => {
    let sum = 0;
    let squareSum = 0;
    let productSum = 0;
    for (let row = 0; row < patternSize; row++) {
      const rowStart =
        (row + maxShiftPixels - northPixels) * searchSize + maxShiftPixels - eastPixels;
      for (let column = 0; column < patternSize; column++) {
        const dbz = searchDbz[rowStart + column]!;
        sum += dbz;
        squareSum += dbz * dbz;
        productSum += dbz * pattern[row * patternSize + column]!;
      }
    }
    const norm = Math.sqrt(squareSum - sum ** 2 / pattern.length);
    return norm > 0 ? productSum / (patternNorm * norm) : 0;
  };
}

/** Row by row. Pixels beyond the grid's edge count as no echo. */
function readSquare(grid: EchoGrid, center: Pixel, radiusPixels: number): number[] {
  const valuesDbz: number[] = [];
  for (let row = center.row - radiusPixels; row <= center.row + radiusPixels; row++) {
    for (
      let column = center.column - radiusPixels;
      column <= center.column + radiusPixels;
      column++
    ) {
      const isInside = Math.min(row, column) >= 0 && Math.max(row, column) < GRID_SIZE;
      valuesDbz.push(isInside ? grid.reflectivityDbz[row * GRID_SIZE + column]! : FLOOR_DBZ);
    }
  }
  return valuesDbz;
}
