// Draws a point set in one GPU call: a triangle per dot, textured with a disc.
import { projectToWorld, type Point } from './camera.ts';
import { projectToRegion, type LayoutRegion } from './layout-region.ts';
import type { MapPointSet } from './overlay.ts';
import type { Painter } from './painter.ts';
import {
  BLEND_MODE_MODULATE,
  TILE_MODE_CLAMP,
  VERTEX_MODE_TRIANGLES,
  type SkiaApi,
  type SkShader,
} from './skia.ts';

/** The triangle whose incircle is the unit circle. */
const TRIANGLE: Point[] = [
  { x: 0, y: -2 },
  { x: Math.sqrt(3), y: 1 },
  { x: -Math.sqrt(3), y: 1 },
];
/** The width in screen points over which a dot's edge fades out. */
const EDGE_WIDTH = 0.6;
/** The fractions of a dot's radius between which its colour changes to that of its rim. */
const RIM_STOPS = [0.6, 0.75];

/**
 * Each set's dots in the region, in its coordinates. Only the topmost dot in each cell of the
 * smallest diameter is kept, since it hides most of the others.
 */
function selectVisibleDots(pointSets: readonly MapPointSet[], region: LayoutRegion): Point[][] {
  const { minX, minY, maxX, maxY } = region.box;
  const cellSize = (2 * Math.min(...pointSets.map(({ radius }) => radius))) / region.worldSize;
  const columnCount = Math.ceil((maxX - minX) / cellSize);
  const occupiedCells = new Uint8Array(columnCount * Math.ceil((maxY - minY) / cellSize));

  const selectDots = ({ positions }: MapPointSet) => {
    const dots: Point[] = [];
    for (const position of positions) {
      const point = projectToWorld(position);
      const { x, y } = point;
      if (x < minX || x >= maxX || y < minY || y >= maxY) continue;
      const cellIndex = (((y - minY) / cellSize) | 0) * columnCount + (((x - minX) / cellSize) | 0);
      if (occupiedCells[cellIndex]) continue;
      occupiedCells[cellIndex] = 1;
      dots.push(projectToRegion(point, region));
    }
    return dots;
  };
  return [...pointSets].reverse().map(selectDots).reverse();
}

function createDiscShader(
  skia: SkiaApi,
  { color, rimColor = color, radius }: MapPointSet,
): SkShader {
  const innerColor = skia.Color(color);
  const outerColor = skia.Color(rimColor);
  const clearColor = Float32Array.of(...outerColor.subarray(0, 3), 0);
  const edgeStop = Math.max(0, 1 - EDGE_WIDTH / radius);
  const stops = [...RIM_STOPS.map((stop) => stop * edgeStop), edgeStop, 1];
  const center = { x: 0, y: 0 };
  return skia.Shader.MakeRadialGradient(
    center,
    1,
    [innerColor, outerColor, outerColor, clearColor],
    stops,
    TILE_MODE_CLAMP,
  );
}

function drawDots(painter: Painter, dots: Point[], pointSet: MapPointSet): void {
  const { skia } = painter.context;
  const outerRadius = pointSet.radius + EDGE_WIDTH / 2;
  const corners: Point[] = [];
  const textureCorners: Point[] = [];
  for (const { x, y } of dots) {
    for (const corner of TRIANGLE) {
      corners.push({ x: x + corner.x * outerRadius, y: y + corner.y * outerRadius });
      textureCorners.push(corner);
    }
  }
  if (corners.length === 0) return;

  const vertices = skia.MakeVertices(VERTEX_MODE_TRIANGLES, corners, textureCorners);
  const shader = createDiscShader(skia, pointSet);
  const paint = skia.Paint();
  paint.setShader(shader);
  painter.canvas.drawVertices(vertices, BLEND_MODE_MODULATE, paint);
  [paint, shader, vertices].forEach((resource) => resource.dispose());
}

/** `pointSets` are bottom to top. */
export function drawPointSets(
  painter: Painter,
  region: LayoutRegion,
  pointSets: readonly MapPointSet[],
): void {
  if (pointSets.length === 0) return;
  const dotsBySet = selectVisibleDots(pointSets, region);
  pointSets.forEach((pointSet, index) => drawDots(painter, dotsBySet[index]!, pointSet));
}
