import type { Box, Point } from './camera.ts';
import { projectBoxToRegion, type LayoutRegion } from './layout-region.ts';
import { convertBoxToRect, type Painter, type PaintOptions } from './painter.ts';
import {
  CLIP_OP_INTERSECT,
  PATH_VERB_LINE,
  PATH_VERB_MOVE,
  type SkiaApi,
  type SkPath,
} from './skia.ts';
import { TILE_EXTENT } from './tile-address.ts';

/**
 * Skia computes a path's off-screen dashes too, on every frame. Dashes grow with a path that is
 * wider than this many screen points, which bounds their count.
 */
const MAX_DASHED_PATH_WIDTH = 8192;

/** Two float32 coordinates and a verb. */
export const PATH_BYTES_PER_POINT = 9;

export interface WorldPath {
  path: SkPath;
  /** The square of the world that path coordinates 0 to TILE_EXTENT span. */
  box: Box;
  /** In world units. */
  clipBox?: Box;
}

export function createPath(skia: SkiaApi, lines: readonly (readonly Point[])[]): SkPath {
  const commands = lines.flatMap((line) =>
    line.map(({ x, y }, index) => [index === 0 ? PATH_VERB_MOVE : PATH_VERB_LINE, x, y]),
  );
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`Cannot create a path from ${commands.length} commands`);
  return path;
}

export function drawWorldPath(
  painter: Painter,
  region: LayoutRegion,
  { path, box, clipBox }: WorldPath,
  { dash, ...options }: PaintOptions,
): void {
  const { canvas } = painter;
  const { minX, minY, maxX } = projectBoxToRegion(box, region);
  const scale = (maxX - minX) / TILE_EXTENT;
  const dashScale = Math.max(1, (maxX - minX) / MAX_DASHED_PATH_WIDTH);
  canvas.save();
  if (clipBox) {
    const clipRect = convertBoxToRect(projectBoxToRegion(clipBox, region));
    canvas.clipRect(clipRect, CLIP_OP_INTERSECT, false);
  }
  canvas.translate(minX, minY);
  canvas.scale(scale, scale);
  const scaledDash = dash && ([dash[0] * dashScale, dash[1] * dashScale] as const);
  painter.drawPath(path, { ...options, dash: scaledDash }, scale);
  canvas.restore();
}
