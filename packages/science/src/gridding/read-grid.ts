import { GRID_HEIGHT_M, type Grid, type PlanePoint } from '@tornado/model/grid';

/** The value of the voxel that contains a position; NaN outside the grid. */
export function readGridValue(grid: Grid, point: PlanePoint, heightM: number): number {
  const { box, sideCount, levelCount, codes, scale, offset } = grid;
  const column = Math.floor(((point.eastM - box.eastM) / box.widthM + 0.5) * sideCount);
  const row = Math.floor(((point.northM - box.northM) / box.widthM + 0.5) * sideCount);
  const level = Math.floor((heightM / GRID_HEIGHT_M) * levelCount);
  if (Math.min(column, row, level) < 0 || Math.max(column, row) >= sideCount) return NaN;
  if (level >= levelCount) return NaN;
  return (codes[(row * sideCount + column) * levelCount + level]! - offset) / scale;
}
