// Combines rainfall, warnings and reports into risk areas. The thresholds are this project's own,
// and have not been validated against observed road flooding.
import {
  compareFloodLevels,
  CELLS_PER_DEGREE,
  type FloodArea,
  type FloodLevel,
  type FloodReport,
  type RainDurationHours,
} from '@tornado/model/road-flood';
import { METERS_PER_INCH } from '@tornado/model/units';
import type { Warning } from '@tornado/model/warning';

import { getPolygonBounds, isInsidePolygons } from '../polygons.ts';
import {
  getCell,
  getCellKey,
  getGuidanceCell,
  iterateCells,
  iterateCellsInCircle,
  type Cell,
} from './cells.ts';
import type { RainCell } from './rain-cells.ts';

/** Rainfall as a fraction of its guidance, highest first. */
const RAIN_LEVELS = [
  { minRatio: 1.5, level: 'veryHigh' },
  { minRatio: 1, level: 'high' },
  { minRatio: 0.7, level: 'elevated' },
] as const;
/** Typical of the southern plains. */
const DEFAULT_GUIDANCE_M = { 1: 2 * METERS_PER_INCH, 3: 2.5 * METERS_PER_INCH };
/** One kilometre, plus the rounding of a report's position to 0.01°. */
const REPORT_RADIUS_M = 1500;
/** About 20 m apart. */
const EDGE_SAMPLES_PER_DEGREE = 50 * CELLS_PER_DEGREE;
/** 0.1 mm. */
const DEPTH_DECIMALS = 4;

type FloodWarning = Pick<Warning, 'level' | 'expiryTimeMs' | 'polygons'>;

export interface RiskInputs {
  rainfalls: { durationHours: RainDurationHours; cells: RainCell[] }[];
  /** By the key of each guidance cell. */
  guidanceDepthsM: Map<number, Record<RainDurationHours, number | null>>;
  /** The flash flood warnings in force, worst first. */
  warnings: FloodWarning[];
  /** Newest first. */
  reports: FloodReport[];
}

interface CellRain {
  level: FloodLevel;
  durationHours: RainDurationHours;
  depthM: number;
  guidanceM: number;
  isDefaultGuidance: boolean;
}

interface RiskCell extends Cell {
  rain?: CellRain;
  warningIndex?: number;
  reportIndex?: number;
}

/** A cell's level is the highest that any one input gives it. */
export function findRiskAreas(inputs: RiskInputs): FloodArea[] {
  const cellsByReasons = new Map<string, RiskCell[]>();
  for (const cell of findRiskCells(inputs)) {
    const { rain, warningIndex, reportIndex } = cell;
    const rainKey = rain && [rain.level, rain.durationHours, getCellKey(getGuidanceCell(cell))];
    const key = [rainKey, warningIndex, reportIndex].join('/');
    const cells = cellsByReasons.get(key) ?? [];
    cellsByReasons.set(key, cells);
    cells.push(cell);
  }
  return [...cellsByReasons.values()].map((cells) => createArea(cells, inputs));
}

/** Returns the cells in key order. */
function findRiskCells({ rainfalls, guidanceDepthsM, warnings, reports }: RiskInputs): RiskCell[] {
  const cellsByKey = new Map<number, RiskCell>();
  function getRiskCell({ row, column }: Cell): RiskCell {
    const key = getCellKey({ row, column });
    if (!cellsByKey.has(key)) cellsByKey.set(key, { row, column });
    return cellsByKey.get(key)!;
  }

  for (const { durationHours, cells } of rainfalls) {
    for (const cell of cells) {
      const { depthM } = cell;
      const guidanceKey = getCellKey(getGuidanceCell(cell));
      const officialM = guidanceDepthsM.get(guidanceKey)?.[durationHours] ?? null;
      const guidanceM = officialM ?? DEFAULT_GUIDANCE_M[durationHours];
      const ratio = depthM / guidanceM;
      const level = RAIN_LEVELS.find(({ minRatio }) => ratio >= minRatio)?.level;
      if (!level) continue;
      const riskCell = getRiskCell(cell);
      if (riskCell.rain && riskCell.rain.depthM / riskCell.rain.guidanceM >= ratio) continue;
      const isDefaultGuidance = officialM === null;
      riskCell.rain = { level, durationHours, depthM, guidanceM, isDefaultGuidance };
    }
  }
  warnings.forEach((warning, index) => {
    for (const cell of iterateWarnedCells(warning)) getRiskCell(cell).warningIndex ??= index;
  });
  reports.forEach((report, index) => {
    for (const { cell } of iterateCellsInCircle(report, REPORT_RADIUS_M)) {
      getRiskCell(cell).reportIndex ??= index;
    }
  });
  return [...cellsByKey.values()].sort((first, second) => getCellKey(first) - getCellKey(second));
}

/** The cells that a ring of `[lon, lat]` passes through. Cells repeat. */
function* iterateRingCells(ring: number[][]): Generator<Cell> {
  for (const [index, [endLon = 0, endLat = 0]] of ring.slice(1).entries()) {
    const [lon = 0, lat = 0] = ring[index]!;
    const sampleCount = Math.ceil(Math.hypot(endLon - lon, endLat - lat) * EDGE_SAMPLES_PER_DEGREE);
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      const fraction = sampleIndex / sampleCount;
      yield getCell({ lat: lat + fraction * (endLat - lat), lon: lon + fraction * (endLon - lon) });
    }
  }
}

/**
 * The cells on the warning's edges, and those with a corner inside it. A warning for a canyon or a
 * dam break can be too narrow to contain a corner. Cells repeat.
 */
function* iterateWarnedCells({ polygons }: FloodWarning): Generator<Cell> {
  for (const ring of polygons.flat()) yield* iterateRingCells(ring);

  const { west, south, east, north } = getPolygonBounds(polygons);
  const cells = iterateCells({ lat: south, lon: west }, { lat: north, lon: east });
  for (const { row, column } of cells) {
    const corner = { lat: row / CELLS_PER_DEGREE, lon: column / CELLS_PER_DEGREE };
    if (!isInsidePolygons(corner, polygons)) continue;
    yield { row, column };
    yield { row, column: column - 1 };
    yield { row: row - 1, column };
    yield { row: row - 1, column: column - 1 };
  }
}

/** All of `cells` have the same reasons. */
function createArea(cells: RiskCell[], { warnings, reports }: RiskInputs): FloodArea {
  const { rain, warningIndex, reportIndex } = cells[0]!;
  const area: FloodArea = { level: 'elevated', runs: encodeRuns(cells) };
  const raiseLevel = (level: FloodLevel) => {
    if (compareFloodLevels(level, area.level) > 0) area.level = level;
  };

  if (rain) {
    const depthsM = cells.map((cell) => cell.rain!.depthM);
    area.rain = {
      durationHours: rain.durationHours,
      minDepthM: roundDepth(Math.min(...depthsM)),
      maxDepthM: roundDepth(Math.max(...depthsM)),
      guidanceM: roundDepth(rain.guidanceM),
      isDefaultGuidance: rain.isDefaultGuidance,
    };
    raiseLevel(rain.level);
  }
  if (warningIndex !== undefined) {
    const { level, expiryTimeMs } = warnings[warningIndex]!;
    area.warning = { level, expiryTimeMs };
    raiseLevel(level === 'base' ? 'high' : 'veryHigh');
  }
  if (reportIndex !== undefined) {
    const { timeMs, locationName, remark } = reports[reportIndex]!;
    area.report = { timeMs, locationName, remark };
    raiseLevel('veryHigh');
  }
  return area;
}

function roundDepth(depthM: number): number {
  return Number(depthM.toFixed(DEPTH_DECIMALS));
}

function encodeRuns(sortedCells: Cell[]): FloodArea['runs'] {
  const runs: FloodArea['runs'] = [];
  for (const { row, column } of sortedCells) {
    const [lastRow, firstColumn = 0, cellCount = 0] = runs.at(-1) ?? [];
    const extendsLastRun = row === lastRow && column === firstColumn + cellCount;
    if (extendsLastRun) runs[runs.length - 1] = [row, firstColumn, cellCount + 1];
    else runs.push([row, column, 1]);
  }
  return runs;
}
