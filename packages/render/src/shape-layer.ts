import { doBoxesIntersect, projectToWorld, type Box, type Point } from './camera.ts';
import type { LayoutRegion } from './layout-region.ts';
import { getObjectId } from './object-id.ts';
import type { MapShape } from './overlay.ts';
import type { Painter, PaintOptions } from './painter.ts';
import { FILL_TYPE_EVEN_ODD, type SkiaApi, type SkPath } from './skia.ts';
import { drawStrokeMesh } from './stroke-mesh.ts';
import { TILE_EXTENT } from './tile-address.ts';
import { drawWorldPath, PATH_BYTES_PER_POINT } from './world-path.ts';

/** About 4 cm, in world units: keeps the scale finite for a shape that is a single position. */
const MIN_SHAPE_SIZE = 1e-9;

interface ProjectedShape {
  /** In world units. */
  lines: Point[][];
  /** A square that contains the lines. */
  box: Box;
  pointCount: number;
}

const projectedShapes = new WeakMap<MapShape['coordinates'], ProjectedShape>();

function projectShape(coordinates: MapShape['coordinates']): ProjectedShape {
  const lines = coordinates.map((line) =>
    line.map(([lon = 0, lat = 0]) => projectToWorld({ lat, lon })),
  );
  const points = lines.flat();
  const minX = points.reduce((min, { x }) => Math.min(min, x), Infinity);
  const minY = points.reduce((min, { y }) => Math.min(min, y), Infinity);
  const size = points.reduce((max, { x, y }) => Math.max(max, x - minX, y - minY), MIN_SHAPE_SIZE);
  const box = { minX, minY, maxX: minX + size, maxY: minY + size };
  return { lines, box, pointCount: points.length };
}

function createShapePath(skia: SkiaApi, { lines, box }: ProjectedShape): SkPath {
  const scale = TILE_EXTENT / (box.maxX - box.minX);
  const builder = skia.PathBuilder.Make();
  builder.setFillType(FILL_TYPE_EVEN_ODD);
  for (const line of lines) {
    const points = line.map(({ x, y }) => ({
      x: (x - box.minX) * scale,
      y: (y - box.minY) * scale,
    }));
    builder.addPoly(points, false);
  }
  const path = builder.build();
  builder.dispose();
  return path;
}

export function drawShape(painter: Painter, region: LayoutRegion, shape: MapShape): void {
  const { skia, resources } = painter.context;
  const projected = projectedShapes.get(shape.coordinates) ?? projectShape(shape.coordinates);
  projectedShapes.set(shape.coordinates, projected);
  const { box, pointCount } = projected;
  if (!doBoxesIntersect(box, region.box)) return;

  const drawPath = (options: PaintOptions) => {
    const path = resources.getOrCreate(
      `shape/${getObjectId(projected)}`,
      pointCount * PATH_BYTES_PER_POINT,
      () => createShapePath(skia, projected),
    );
    drawWorldPath(painter, region, { path, box }, options);
  };
  if (shape.fillColor) drawPath({ color: shape.fillColor });
  shape.hatchFills?.forEach(drawPath);
  if (!shape.strokes) return;
  if (shape.usesStrokeMesh) drawStrokeMesh(painter, region, projected.lines, shape.strokes);
  else shape.strokes.forEach(drawPath);
}
