import type { Box, Point } from './camera.ts';
import type { MapTheme } from './map-theme.ts';
import { getObjectId } from './object-id.ts';
import type { ResourceCache } from './resource-cache.ts';
import {
  FONT_HINTING_NONE,
  PAINT_STYLE_STROKE,
  STROKE_CAP_ROUND,
  STROKE_JOIN_ROUND,
  TILE_MODE_REPEAT,
  type SkCanvas,
  type SkFont,
  type SkiaApi,
  type SkPaint,
  type SkPath,
  type SkPicture,
  type SkRect,
  type SkShader,
  type SkTypeface,
} from './skia.ts';

const HALO_WIDTH = 3;
/** A font keeps its typeface's file in memory. */
const FONT_BYTES = 100_000;

export interface RenderContext {
  skia: SkiaApi;
  resources: ResourceCache;
  theme: MapTheme;
  /** Null while it loads; the map then draws without text. */
  typeface: SkTypeface | null;
}

/** Thin diagonal lines, `spacing` screen points apart. A `slope` of 1 rises to the right. */
export interface Hatch {
  spacing: number;
  slope: 1 | -1;
}

/** A fill, or a stroke when `width` is set. Lengths are in screen points. */
export interface PaintOptions {
  color: string;
  width?: number;
  dash?: readonly [on: number, off: number];
  hatch?: Hatch;
}

export interface TextStyle {
  color: string;
  size: number;
  /** Defaults to the theme's. */
  haloColor?: string;
}

export function convertBoxToRect({ minX, minY, maxX, maxY }: Box): SkRect {
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

function getFont({ skia, resources, typeface }: RenderContext, size: number): SkFont | null {
  if (!typeface) return null;
  return resources.getOrCreate(`font/${getObjectId(typeface)}/${size}`, FONT_BYTES, () => {
    const font = skia.Font(typeface, size);
    // Otherwise each glyph snaps to a pixel separately, and labels shimmer while the map moves.
    font.setSubpixel(true);
    font.setLinearMetrics(true);
    font.setHinting(FONT_HINTING_NONE);
    return font;
  });
}

export function measureTextWidth(context: RenderContext, text: string, size: number): number {
  const font = getFont(context, size);
  if (!font) return 0;
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** A repeating gradient whose colour peaks for one screen point either side of each line. */
function createHatchShader(
  skia: SkiaApi,
  color: string,
  { spacing, slope }: Hatch,
  scale: number,
): SkShader {
  const lineColor = skia.Color(color);
  const clearColor = Float32Array.of(...lineColor.subarray(0, 3), 0);
  const step = (spacing * Math.SQRT1_2) / scale;
  return skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: step, y: slope * step },
    [clearColor, lineColor, clearColor],
    [0.5 - 1 / spacing, 0.5, 0.5 + 1 / spacing],
    TILE_MODE_REPEAT,
  );
}

/** Draws on a canvas, and disposes the paints that it needs to do so. */
export class Painter {
  readonly context: RenderContext;
  readonly canvas: SkCanvas;

  constructor(context: RenderContext, canvas: SkCanvas) {
    this.context = context;
    this.canvas = canvas;
  }

  /** `scale` is the canvas's current screen points per path unit. */
  drawPath(path: SkPath, options: PaintOptions, scale = 1): void {
    const paint = this.createPaint(options, scale);
    this.canvas.drawPath(path, paint);
    paint.dispose();
  }

  /** Draws a circle centred on the origin. */
  drawCircle(radius: number, options: PaintOptions): void {
    const paint = this.createPaint(options);
    this.canvas.drawCircle(0, 0, radius, paint);
    paint.dispose();
  }

  /** Draws text with a halo. `start` is the left end of its baseline. */
  drawText(
    text: string,
    start: Point,
    { color, size, haloColor = this.context.theme.halo }: TextStyle,
  ): void {
    const font = getFont(this.context, size);
    if (!font) return;
    for (const options of [{ color: haloColor, width: HALO_WIDTH }, { color }]) {
      const paint = this.createPaint(options);
      this.canvas.drawText(text, start.x, start.y, paint, font);
      paint.dispose();
    }
  }

  private createPaint({ color, width, dash, hatch }: PaintOptions, scale = 1): SkPaint {
    const { skia } = this.context;
    const paint = skia.Paint();
    if (hatch) {
      const shader = createHatchShader(skia, color, hatch, scale);
      paint.setShader(shader);
      shader.dispose();
    } else {
      paint.setColor(skia.Color(color));
    }
    if (width === undefined) return paint;

    paint.setStyle(PAINT_STYLE_STROKE);
    paint.setStrokeWidth(width / scale);
    paint.setStrokeJoin(STROKE_JOIN_ROUND);
    if (dash) {
      const effect = skia.PathEffect.MakeDash(dash.map((length) => length / scale));
      paint.setPathEffect(effect);
      effect.dispose();
    } else {
      paint.setStrokeCap(STROKE_CAP_ROUND);
    }
    return paint;
  }
}

/** The caller owns the picture. It is skipped when `bounds` is off screen. */
export function recordPicture(
  context: RenderContext,
  bounds: Box,
  draw: (painter: Painter) => void,
): SkPicture {
  const recorder = context.skia.PictureRecorder();
  draw(new Painter(context, recorder.beginRecording(convertBoxToRect(bounds))));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
