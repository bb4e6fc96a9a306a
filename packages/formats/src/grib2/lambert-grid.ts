// The spherical Lambert conformal projection with one standard parallel.
import type { LatLon } from '@tornado/model/geo';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

const EARTH_RADIUS_M = 6_371_229;

export interface LambertGrid {
  columnCount: number;
  rowCount: number;
  /** The south-west node. */
  origin: LatLon;
  centralLon: number;
  standardLat: number;
  spacingM: number;
  /** Wind components follow the grid's axes instead of east and north. */
  hasGridRelativeWinds: boolean;
}

export interface GridNode extends LatLon {
  column: number;
  row: number;
  /** The bearing of the axis along which the `v` wind component is given. */
  windRotationDeg: number;
}

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

function getHalfColatitudeTangent(lat: number): number {
  return Math.tan(((90 - lat) * RADIANS_PER_DEGREE) / 2);
}

/** `equatorRadius` is the distance from the cone's apex to the equator, in grid spacings. */
function getCone({ standardLat, spacingM }: LambertGrid) {
  const coneConstant = Math.sin(standardLat * RADIANS_PER_DEGREE);
  const standardRadius = EARTH_RADIUS_M / spacingM / Math.tan(standardLat * RADIANS_PER_DEGREE);
  const equatorRadius = standardRadius / getHalfColatitudeTangent(standardLat) ** coneConstant;
  return { coneConstant, equatorRadius };
}

/** In grid spacings from the cone's apex. */
function projectPosition(grid: LambertGrid, { lat, lon }: LatLon) {
  const { coneConstant, equatorRadius } = getCone(grid);
  const radius = equatorRadius * getHalfColatitudeTangent(lat) ** coneConstant;
  const angleRad = coneConstant * wrapLongitude(lon - grid.centralLon) * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

export function getGridNode(grid: LambertGrid, column: number, row: number): GridNode {
  const { coneConstant, equatorRadius } = getCone(grid);
  const origin = projectPosition(grid, grid.origin);
  const x = origin.x + column;
  const y = origin.y + row;
  const angleDeg = Math.atan2(x, -y) / RADIANS_PER_DEGREE;
  const colatitudeRad = 2 * Math.atan((Math.hypot(x, y) / equatorRadius) ** (1 / coneConstant));
  return {
    column,
    row,
    lat: 90 - colatitudeRad / RADIANS_PER_DEGREE,
    lon: wrapLongitude(grid.centralLon + angleDeg / coneConstant),
    windRotationDeg: grid.hasGridRelativeWinds ? angleDeg : 0,
  };
}

/** Null for a position off the grid. */
export function findNearestNode(grid: LambertGrid, position: LatLon): GridNode | null {
  const origin = projectPosition(grid, grid.origin);
  const { x, y } = projectPosition(grid, position);
  const column = Math.round(x - origin.x);
  const row = Math.round(y - origin.y);
  const isOnGrid = column >= 0 && column < grid.columnCount && row >= 0 && row < grid.rowCount;
  return isOnGrid ? getGridNode(grid, column, row) : null;
}
