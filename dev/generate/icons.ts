// Draws the app icon and splash image: a funnel of reflectivity bands inside radar range rings.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Canvas, CanvasKit } from 'canvaskit-wasm';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);
const BACKGROUND_COLOR = '#0A0F16';

// Coordinates are in a 100 by 100 square whose origin is its centre.
const DESIGN_SIZE = 100;
const BAND_THICKNESS = 7.4;
const RING_RADII = [16, 30, 44];
const FUNNEL_BANDS = [
  { left: -25, right: 25, y: -22, color: '#259E8C' },
  { left: -21, right: 17, y: -11.6, color: '#7CC467' },
  { left: -12, right: 15, y: -1.2, color: '#F2DC55' },
  { left: -3, right: 14, y: 9.2, color: '#F7A03A' },
  { left: -1, right: 7.5, y: 19.6, color: '#EA5530' },
  { left: -3.1, right: -3, y: 30, color: '#D94FC0' },
];

const initializeCanvasKit = createRequire(import.meta.url)(
  'canvaskit-wasm',
) as () => Promise<CanvasKit>;
const canvasKit = await initializeCanvasKit();

function createPaint(color: string, strokeWidth?: number) {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  if (strokeWidth) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}

function drawFunnel(canvas: Canvas, singleColor?: string) {
  for (const { left, right, y, color } of FUNNEL_BANDS)
    canvas.drawLine(left, y, right, y, createPaint(singleColor ?? color, BAND_THICKNESS));
}

function drawEmblem(canvas: Canvas) {
  canvas.drawCircle(0, 0, DESIGN_SIZE / 2, createPaint(BACKGROUND_COLOR));
  for (const radius of RING_RADII) {
    canvas.drawCircle(0, 0, radius, createPaint('#7FE6F20A'));
    canvas.drawCircle(0, 0, radius, createPaint('#7FE6F233', 0.6));
  }
  drawFunnel(canvas);
}

function drawSquareIcon(canvas: Canvas) {
  canvas.drawPaint(createPaint(BACKGROUND_COLOR));
  drawEmblem(canvas);
}

/** Android launchers crop an adaptive icon to the middle 72 of its 108 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

const IMAGES = [
  { name: 'icon', sizePx: 1024, scale: 1, draw: drawSquareIcon },
  { name: 'adaptive-icon', sizePx: 1024, scale: ADAPTIVE_ICON_SCALE, draw: drawEmblem },
  {
    name: 'monochrome-icon',
    sizePx: 1024,
    scale: ADAPTIVE_ICON_SCALE,
    draw: (canvas: Canvas) => drawFunnel(canvas, '#FFFFFF'),
  },
  { name: 'splash', sizePx: 1024, scale: 1, draw: drawEmblem },
  { name: 'favicon', sizePx: 96, scale: 1, draw: drawEmblem },
];

for (const { name, sizePx, scale, draw } of IMAGES) {
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  if (!surface) throw new Error(`Cannot create a surface of ${sizePx} px`);
  const canvas = surface.getCanvas();
  const pixelsPerUnit = (sizePx * scale) / DESIGN_SIZE;
  canvas.translate(sizePx / 2, sizePx / 2);
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  draw(canvas);

  const pngBytes = surface.makeImageSnapshot().encodeToBytes();
  if (!pngBytes) throw new Error(`Cannot encode ${name}.png`);
  await writeFile(new URL(`${name}.png`, OUTPUT_DIRECTORY), pngBytes);
}
