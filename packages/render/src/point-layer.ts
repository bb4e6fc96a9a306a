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

const worldPositions = new WeakMap<MapPointSet['positions'], Point[]>();

/** The dots in the region, keeping one per cell of the dot's radius: the rest would be hidden. */
function selectDistinctDots({ positions, radius }: MapPointSet, region: LayoutRegion): Point[] {
  const points = worldPositions.get(positions) ?? positions.map(projectToWorld);
  worldPositions.set(positions, points);

  const { minX, minY, maxX, maxY } = region.box;
  const columnCount = Math.ceil(region.worldSize / radius);
  const dotsByCell = new Map<number, Point>();
  for (const point of points) {
    const { x, y } = point;
    if (x < minX || x > maxX || y < minY || y > maxY) continue;
    dotsByCell.set(Math.floor(y * columnCount) * columnCount + Math.floor(x * columnCount), point);
  }
  return Array.from(dotsByCell.values(), (point) => projectToRegion(point, region));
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

export function drawPointSet(painter: Painter, region: LayoutRegion, pointSet: MapPointSet): void {
  const { skia } = painter.context;
  const outerRadius = pointSet.radius + EDGE_WIDTH / 2;
  const corners: Point[] = [];
  const textureCorners: Point[] = [];
  for (const { x, y } of selectDistinctDots(pointSet, region)) {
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
