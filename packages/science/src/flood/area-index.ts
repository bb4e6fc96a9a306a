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

/** The south-west corner of a cell. */
function getCorner(row: number, column: number): [lon: number, lat: number] {
  return [column / CELLS_PER_DEGREE, row / CELLS_PER_DEGREE];
}

/** Pairs ascending columns into spans, omitting empty ones. */
function pairEdges(columns: number[]): [west: number, east: number][] {
  const spans: [number, number][] = [];
  for (let index = 0; index < columns.length; index += 2) {
    spans.push([columns[index]!, columns[index + 1]!]);
  }
  return spans.filter(([west, east]) => west < east);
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
    return [...this.runsByRow.keys()].flatMap((row) =>
      pairEdges(this.listEdgeColumns(row)).map(([west, east]) => [
        getCorner(row, west),
        getCorner(row, east),
        getCorner(row + 1, east),
        getCorner(row + 1, west),
        getCorner(row, west),
      ]),
    );
  }

  /** The boundary of the union of all areas, as separate segments of `[lon, lat]`. */
  listBoundarySegments(): number[][][] {
    const rows = new Set([...this.runsByRow.keys()].flatMap((row) => [row, row + 1]));
    return [...rows].flatMap((row) => {
      const edges = this.listEdgeColumns(row);
      // Pairing the sorted edges of two rows gives the spans that exactly one of them covers.
      const mergedEdges = [...edges, ...this.listEdgeColumns(row - 1)].sort(
        (first, second) => first - second,
      );
      return [
        ...edges.map((column) => [getCorner(row, column), getCorner(row + 1, column)]),
        ...pairEdges(mergedEdges).map((span) => span.map((column) => getCorner(row, column))),
      ];
    });
  }

  /** The columns at which `row` alternately enters and leaves the union of all areas. */
  private listEdgeColumns(row: number): number[] {
    const edges: number[] = [];
    for (const { firstColumn, lastColumn } of this.runsByRow.get(row) ?? []) {
      if (edges.at(-1) === firstColumn) edges.pop();
      else edges.push(firstColumn);
      edges.push(lastColumn + 1);
    }
    return edges;
  }

  private findRun(row: number, minColumn: number, maxColumn: number): Run | undefined {
    return this.runsByRow
      .get(row)
      ?.find((run) => run.lastColumn >= minColumn && run.firstColumn <= maxColumn);
  }
}
