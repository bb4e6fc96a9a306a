import { clamp } from '@tornado/model/clamp';
import type { LatLon } from '@tornado/model/geo';
import { CELLS_PER_DEGREE, type FloodArea } from '@tornado/model/road-flood';

import { getDistanceM } from '../geodesy.ts';
import { getCell, getCellCenter } from './cells.ts';

interface Run {
  firstColumn: number;
  lastColumn: number;
  area: FloodArea;
}

/** Finds risk areas by position, without expanding their runs into cells. */
export class FloodAreaIndex {
  /** Each row's runs, west to east. */
  private readonly runsByRow = new Map<number, Run[]>();

  constructor(areas: readonly FloodArea[]) {
    for (const area of areas) {
      for (const [row, firstColumn, cellCount] of area.runs) {
        const runs = this.runsByRow.get(row) ?? [];
        this.runsByRow.set(row, runs);
        runs.push({ firstColumn, lastColumn: firstColumn + cellCount - 1, area });
      }
    }
    for (const runs of this.runsByRow.values()) {
      runs.sort((first, second) => first.firstColumn - second.firstColumn);
    }
  }

  findArea(position: LatLon): FloodArea | undefined {
    const { row, column } = getCell(position);
    return this.findRun(row, column, column)?.area;
  }

  hasAreaWithin(southWest: LatLon, northEast: LatLon): boolean {
    const first = getCell(southWest);
    const last = getCell(northEast);
    for (let row = first.row; row <= last.row; row++) {
      if (this.findRun(row, first.column, last.column)) return true;
    }
    return false;
  }

  /** The centre of the nearest cell of any area. */
  findNearestPosition(origin: LatLon): LatLon | undefined {
    const { column } = getCell(origin);
    let nearest: { position: LatLon; distanceM: number } | undefined;
    for (const [row, runs] of this.runsByRow) {
      for (const { firstColumn, lastColumn } of runs) {
        const position = getCellCenter({ row, column: clamp(column, firstColumn, lastColumn) });
        const distanceM = getDistanceM(origin, position);
        if (!nearest || distanceM < nearest.distanceM) nearest = { position, distanceM };
      }
    }
    return nearest?.position;
  }

  /** Rectangles that cover the union of all areas, as closed rings of `[lon, lat]`. */
  listRings(): number[][][] {
    const rings: number[][][] = [];
    for (const [row, runs] of this.runsByRow) {
      const south = row / CELLS_PER_DEGREE;
      const north = (row + 1) / CELLS_PER_DEGREE;
      let west: number | undefined;
      runs.forEach(({ firstColumn, lastColumn }, index) => {
        west ??= firstColumn / CELLS_PER_DEGREE;
        if (runs[index + 1]?.firstColumn === lastColumn + 1) return;
        const east = (lastColumn + 1) / CELLS_PER_DEGREE;
        rings.push([
          [west, south],
          [east, south],
          [east, north],
          [west, north],
          [west, south],
        ]);
        west = undefined;
      });
    }
    return rings;
  }

  private findRun(row: number, minColumn: number, maxColumn: number): Run | undefined {
    return this.runsByRow
      .get(row)
      ?.find((run) => run.lastColumn >= minColumn && run.firstColumn <= maxColumn);
  }
}
