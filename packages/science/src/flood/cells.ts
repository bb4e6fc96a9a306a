// The latitude-longitude grid on which flood risk is estimated.
import type { LatLon } from '@tornado/model/geo';
import { CELLS_PER_DEGREE } from '@tornado/model/road-flood';

import { getDestination, getDistanceM } from '../geodesy.ts';

/** Guidance is sampled once for each square of this many cells: about 25 km. */
const GUIDANCE_BLOCK_CELLS = 25;

export interface Cell {
  row: number;
  column: number;
}

export function getCell({ lat, lon }: LatLon): Cell {
  return { row: Math.floor(lat * CELLS_PER_DEGREE), column: Math.floor(lon * CELLS_PER_DEGREE) };
}

export function getCellCenter({ row, column }: Cell): LatLon {
  return { lat: (row + 0.5) / CELLS_PER_DEGREE, lon: (column + 0.5) / CELLS_PER_DEGREE };
}

/** Unique for each cell. Keys ascend eastward within a row, then northward. */
export function getCellKey({ row, column }: Cell): number {
  return row * 360 * CELLS_PER_DEGREE + column;
}

/** The middle cell of the guidance block that contains `cell`. */
export function getGuidanceCell({ row, column }: Cell): Cell {
  const snapIndex = (index: number) =>
    Math.floor((Math.floor(index / GUIDANCE_BLOCK_CELLS) + 0.5) * GUIDANCE_BLOCK_CELLS);
  return { row: snapIndex(row), column: snapIndex(column) };
}

export function* iterateCells(southWest: LatLon, northEast: LatLon): Generator<Cell> {
  const first = getCell(southWest);
  const last = getCell(northEast);
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column; column <= last.column; column++) yield { row, column };
  }
}

export function getCircleBounds(center: LatLon, radiusM: number) {
  return {
    north: getDestination(center, 0, radiusM).lat,
    east: getDestination(center, 90, radiusM).lon,
    south: getDestination(center, 180, radiusM).lat,
    west: getDestination(center, 270, radiusM).lon,
  };
}

/** The cells whose centres are within `radiusM` of `center`. */
export function* iterateCellsInCircle(center: LatLon, radiusM: number) {
  const { north, east, south, west } = getCircleBounds(center, radiusM);
  for (const cell of iterateCells({ lat: south, lon: west }, { lat: north, lon: east })) {
    const distanceM = getDistanceM(center, getCellCenter(cell));
    if (distanceM <= radiusM) yield { cell, distanceM };
  }
}
