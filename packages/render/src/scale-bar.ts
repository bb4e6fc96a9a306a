import type { MapCamera } from '@tornado/model/radar-view';

import { getMetersPerPoint, type Box, type Point } from './camera.ts';
import { measureTextWidth, recordPicture, type RenderContext } from './painter.ts';
import type { PictureCache } from './picture-cache.ts';
import type { SkCanvas, SkiaApi, SkPicture } from './skia.ts';

const MAX_WIDTH = 96;
const TICK_HEIGHT = 4;
const LABEL_SIZE = 11;
const ATTRIBUTION_SIZE = 9;
/** Always reserved under the bar, so that the bar does not move when tiles arrive. */
const ATTRIBUTION_HEIGHT = 14;
const TEXT_BOUNDS = { minX: -MAX_WIDTH, minY: -24, maxX: 1024, maxY: 24 };
/** In the user's unit, descending. */
const LENGTHS = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05];

export interface ScaleUnit {
  symbol: string;
  lengthM: number;
}

export interface ScaleBarOptions {
  unit: ScaleUnit;
  /** The screen position of the bottom left corner of the bar and its attribution. */
  corner: Point;
}

export interface ScaleBar {
  /** The screen position of the bar's left end. */
  origin: Point;
  color: string;
  haloColor: string;
  steps: { lengthM: number; label: SkPicture }[];
  attribution: SkPicture;
}

/** The screen areas of the bar at its longest, and of the attribution. */
export function getScaleBarBoxes(
  context: RenderContext,
  { corner: { x, y } }: ScaleBarOptions,
  attributionText: string,
): Box[] {
  const barY = y - ATTRIBUTION_HEIGHT;
  const attributionWidth = measureTextWidth(context, attributionText, ATTRIBUTION_SIZE);
  return [
    { minX: x, minY: barY - TICK_HEIGHT - LABEL_SIZE, maxX: x + MAX_WIDTH, maxY: barY },
    { minX: x, minY: barY, maxX: x + attributionWidth, maxY: y },
  ];
}

export function buildScaleBar(
  context: RenderContext,
  pictures: PictureCache,
  { unit, corner }: ScaleBarOptions,
  attributionText: string,
): ScaleBar {
  const { text: color, mutedText, halo } = context.theme;
  const recordLabel = (text: string) =>
    recordPicture(context, TEXT_BOUNDS, (painter) => {
      const start = { x: -measureTextWidth(context, text, LABEL_SIZE) / 2, y: -TICK_HEIGHT - 2 };
      painter.drawText(text, start, { color, size: LABEL_SIZE });
    });
  const recordAttribution = () =>
    recordPicture(context, TEXT_BOUNDS, (painter) => {
      const start = { x: 0, y: ATTRIBUTION_HEIGHT - 1 };
      painter.drawText(attributionText, start, { color: mutedText, size: ATTRIBUTION_SIZE });
    });

  return {
    origin: { x: corner.x, y: corner.y - ATTRIBUTION_HEIGHT },
    color: mutedText,
    haloColor: halo,
    steps: LENGTHS.map((length) => {
      const text = `${length} ${unit.symbol}`;
      const label = pictures.getOrRecord(['scale', text], () => recordLabel(text));
      return { lengthM: length * unit.lengthM, label };
    }),
    attribution: pictures.getOrRecord(['attribution', attributionText], recordAttribution),
  };
}

export function drawScaleBar(
  skia: SkiaApi,
  canvas: SkCanvas,
  scaleBar: ScaleBar,
  camera: MapCamera,
): void {
  'worklet';
  const metersPerPoint = getMetersPerPoint(camera);
  const step = scaleBar.steps.find(({ lengthM }) => lengthM / metersPerPoint <= MAX_WIDTH);
  canvas.save();
  canvas.translate(scaleBar.origin.x, scaleBar.origin.y);
  canvas.drawPicture(scaleBar.attribution);
  if (step) {
    const width = step.lengthM / metersPerPoint;
    const paint = skia.Paint();
    for (const stroke of [
      { color: scaleBar.haloColor, width: 3 },
      { color: scaleBar.color, width: 1 },
    ]) {
      paint.setColor(skia.Color(stroke.color));
      paint.setStrokeWidth(stroke.width);
      canvas.drawLine(0, 0, width, 0, paint);
      canvas.drawLine(0, 0.5, 0, -TICK_HEIGHT, paint);
      canvas.drawLine(width, 0.5, width, -TICK_HEIGHT, paint);
    }
    paint.dispose();
    canvas.translate(width / 2, 0);
    canvas.drawPicture(step.label);
  }
  canvas.restore();
}
