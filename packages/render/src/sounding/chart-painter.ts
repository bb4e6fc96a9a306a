import { line } from 'd3-shape';

import type { Point, Size } from '../camera.ts';
import {
  measureTextWidth,
  Painter,
  recordPicture,
  type PaintOptions,
  type RenderContext,
} from '../painter.ts';
import type { SkPicture } from '../skia.ts';
import type { ChartTheme } from './chart-theme.ts';

const LABEL_SIZE = 11;
const BADGE_RADIUS = 7.5;
/** From the middle of a digit to its baseline. */
const BASELINE_OFFSET = 4;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

const createSvgPath = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
);

function replaceHalo(context: RenderContext, halo: string): RenderContext {
  return { ...context, theme: { ...context.theme, halo } };
}

/** The marks that the skew-T and the hodograph share. */
export class ChartPainter {
  readonly painter: Painter;
  readonly theme: ChartTheme;

  constructor(painter: Painter, theme: ChartTheme) {
    this.painter = painter;
    this.theme = theme;
  }

  /** Strokes a line through the points when `options.width` is set, and otherwise fills them. */
  drawShape(points: Point[], options: PaintOptions): void {
    const svgPath = createSvgPath(points);
    const path = svgPath && this.painter.context.skia.Path.MakeFromSVGString(svgPath);
    if (!path) return;
    this.painter.drawPath(path, options);
    path.dispose();
  }

  drawCircle({ x, y }: Point, radius: number, options: PaintOptions): void {
    const { canvas } = this.painter;
    canvas.save();
    canvas.translate(x, y);
    this.painter.drawCircle(radius, options);
    canvas.restore();
  }

  /** A disc of `color` with a short text cut out of it. */
  drawBadge(text: string, center: Point, color: string): void {
    const { context, canvas } = this.painter;
    this.drawCircle(center, BADGE_RADIUS + 1, { color: this.theme.background });
    this.drawCircle(center, BADGE_RADIUS, { color });
    const badgePainter = new ChartPainter(
      new Painter(replaceHalo(context, color), canvas),
      this.theme,
    );
    badgePainter.drawLabel(text, center, 'center', this.theme.background);
  }

  /** The text is centred vertically on `anchor`. */
  drawLabel(
    text: string,
    anchor: Point,
    alignment: keyof typeof ALIGNMENT_FRACTIONS,
    color = this.theme.mutedText,
  ): void {
    const width = measureTextWidth(this.painter.context, text, LABEL_SIZE);
    const start = {
      x: anchor.x - width * ALIGNMENT_FRACTIONS[alignment],
      y: anchor.y + BASELINE_OFFSET,
    };
    this.painter.drawText(text, start, { color, size: LABEL_SIZE });
  }
}

/** The caller owns the picture. */
export function recordChart(
  context: RenderContext,
  theme: ChartTheme,
  { width, height }: Size,
  drawChart: (chart: ChartPainter) => void,
): SkPicture {
  const chartContext = replaceHalo(context, theme.background);
  const bounds = { minX: 0, minY: 0, maxX: width, maxY: height };
  return recordPicture(chartContext, bounds, (painter) =>
    drawChart(new ChartPainter(painter, theme)),
  );
}
