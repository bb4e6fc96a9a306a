// Draws lines as one textured quad for each segment. Skia rasterises a wide path on the CPU and
// uploads the mask on every frame, whereas a mesh costs only the pixels that it covers.
import { doBoxesIntersect, type Point } from './camera.ts';
import { getSegmentBox, getSegmentLength } from './segments.ts';
import { projectBoxToRegion, projectToRegion, type LayoutRegion } from './layout-region.ts';
import type { MapShape } from './overlay.ts';
import type { Painter } from './painter.ts';
import {
  BLEND_MODE_MODULATE,
  TILE_MODE_CLAMP,
  TILE_MODE_REPEAT,
  VERTEX_MODE_TRIANGLES,
  type SkiaApi,
  type SkShader,
} from './skia.ts';

type Stroke = NonNullable<MapShape['strokes']>[number];

/** The width in screen points over which a stroke's edge fades out. */
const EDGE_WIDTH = 0.7;
/** In screen points. Nearer vertices are dropped. */
const MIN_SEGMENT_LENGTH = 2;

/** Texture coordinates are screen points along the line (x) and across it (y). */
export function buildStrokeMesh(
  lines: Point[][],
  region: LayoutRegion,
  halfWidth: number,
  capLength: number,
) {
  const regionBox = projectBoxToRegion(region.box, region);
  const corners: Point[] = [];
  const textureCorners: Point[] = [];

  function addQuad(start: Point, end: Point, length: number, startDistance: number): void {
    const unitX = (end.x - start.x) / length;
    const unitY = (end.y - start.y) / length;
    const addCorner = (along: number, across: number) => {
      corners.push({
        x: start.x + along * unitX - across * unitY,
        y: start.y + along * unitY + across * unitX,
      });
      textureCorners.push({ x: startDistance + along, y: across });
    };
    addCorner(-capLength, -halfWidth);
    addCorner(-capLength, halfWidth);
    addCorner(length + capLength, halfWidth);
    addCorner(-capLength, -halfWidth);
    addCorner(length + capLength, halfWidth);
    addCorner(length + capLength, -halfWidth);
  }

  for (const line of lines) {
    let start: Point | undefined;
    let distance = 0;
    for (const point of line) {
      const end = projectToRegion(point, region);
      start ??= end;
      const length = getSegmentLength({ start, end });
      if (length === 0 || (length < MIN_SEGMENT_LENGTH && point !== line.at(-1))) continue;
      if (doBoxesIntersect(getSegmentBox({ start, end }, halfWidth), regionBox)) {
        addQuad(start, end, length, distance);
      }
      start = end;
      distance += length;
    }
  }
  return { corners, textureCorners };
}

function createStrokeShader(skia: SkiaApi, { color, width, dash }: Stroke): SkShader {
  const lineColor = skia.Color(color);
  const clearColor = Float32Array.of(...lineColor.subarray(0, 3), 0);
  const halfWidth = (width + EDGE_WIDTH) / 2;
  const edgeStop = Math.min(0.5, EDGE_WIDTH / (2 * halfWidth));
  const profile = skia.Shader.MakeLinearGradient(
    { x: 0, y: -halfWidth },
    { x: 0, y: halfWidth },
    [clearColor, lineColor, lineColor, clearColor],
    [0, edgeStop, 1 - edgeStop, 1],
    TILE_MODE_CLAMP,
  );
  if (!dash) return profile;

  const period = dash[0] + dash[1];
  const dashMask = skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: period, y: 0 },
    [skia.Color('#FFFFFF'), skia.Color('#FFFFFF00')],
    [dash[0] / period, dash[0] / period],
    TILE_MODE_REPEAT,
  );
  const shader = skia.Shader.MakeBlend(BLEND_MODE_MODULATE, profile, dashMask);
  [profile, dashMask].forEach((resource) => resource.dispose());
  return shader;
}

/** `lines` are in world units. All strokes share the mesh of the widest. */
export function drawStrokeMesh(
  painter: Painter,
  region: LayoutRegion,
  lines: Point[][],
  strokes: readonly Stroke[],
): void {
  const { skia } = painter.context;
  const widths = strokes.map(({ width }) => width);
  const halfWidth = (Math.max(...widths) + EDGE_WIDTH) / 2;
  const { corners, textureCorners } = buildStrokeMesh(
    lines,
    region,
    halfWidth,
    Math.min(...widths) / 2,
  );
  if (corners.length === 0) return;

  const vertices = skia.MakeVertices(VERTEX_MODE_TRIANGLES, corners, textureCorners);
  for (const stroke of strokes) {
    const shader = createStrokeShader(skia, stroke);
    const paint = skia.Paint();
    paint.setShader(shader);
    painter.canvas.drawVertices(vertices, BLEND_MODE_MODULATE, paint);
    [paint, shader].forEach((resource) => resource.dispose());
  }
  vertices.dispose();
}
