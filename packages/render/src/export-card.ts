// The layout of a shared picture or video frame: a heading, each pane above its legend, and credits.
import {
  formatColor,
  getColorTableRange,
  sampleColorTable,
  type ColorTable,
} from '@tornado/model/color-table';

import type { Size } from './camera.ts';
import { measureTextWidth, Painter, type RenderContext } from './painter.ts';
import { CLIP_OP_INTERSECT, type SkCanvas, type SkRect } from './skia.ts';

/** In points. Twice this is a multiple of 16, as hardware video encoders require. */
export const EXPORT_SIZE: Size = { width: 360, height: 480 };

export const APP_NAME = 'Tornado Radar';
const MARGIN = 12;
const HEADER_HEIGHT = 48;
const FOOTER_HEIGHT = 18;
const BADGE_HEIGHT = 18;
const BADGE_INSET = 6;
const COLOR_BAR_HEIGHT = 6;
const LEGEND_TEXT_SIZE = 9;
const LEGEND_ROW_HEIGHT = 13;
const CLASS_COLUMN_COUNT = 4;
const SWATCH_SIZE = 7;

interface ScaleLegend {
  colorTable: ColorTable;
  unit: string;
  /** `position` runs from 0 to 1 along the table's range. */
  ticks: { position: number; label: string }[];
}

interface ClassLegend {
  classes: { color: string; label: string }[];
}

export type ExportLegend = ScaleLegend | ClassLegend;

export interface ExportPane {
  /** Names the product. */
  label: string;
  /** What a reader must know to interpret the picture. */
  notes: string[];
  legend: ExportLegend;
  /** Fills `size` points from the origin. It may leave the canvas transformed. */
  draw: (canvas: SkCanvas, size: Size, pixelRatio: number) => void;
}

interface ExportCard {
  site: string;
  time: string;
  attribution: string;
  /** Present when the weather is not real. */
  dataLabel: string | undefined;
  panes: ExportPane[];
}

/** Draws `EXPORT_SIZE` points on a canvas that is already scaled by `pixelRatio`. */
export function drawExportCard(
  context: RenderContext,
  canvas: SkCanvas,
  pixelRatio: number,
  card: ExportCard,
): void {
  const { theme } = context;
  const { width, height } = EXPORT_SIZE;
  const painter = new Painter(context, canvas);
  fillRect(painter, { x: 0, y: 0, width, height }, theme.page);
  drawHeader(painter, card);
  painter.drawText(
    card.attribution,
    { x: MARGIN, y: height - 7 },
    { color: theme.mutedText, size: 7 },
  );

  const sectionHeight = (height - HEADER_HEIGHT - FOOTER_HEIGHT) / card.panes.length;
  card.panes.forEach(({ label, notes, legend, draw }, paneIndex) => {
    const size = { width, height: sectionHeight - getLegendHeight(legend) };
    canvas.save();
    canvas.translate(0, HEADER_HEIGHT + paneIndex * sectionHeight);

    canvas.save();
    canvas.clipRect({ x: 0, y: 0, ...size }, CLIP_OP_INTERSECT, false);
    draw(canvas, size, pixelRatio);
    canvas.restore();

    for (const [index, text] of [label, ...notes].entries()) {
      drawBadge(painter, text, BADGE_INSET + index * BADGE_HEIGHT, {
        background: theme.page,
        text: theme.text,
      });
    }
    if (card.dataLabel) drawDataLabel(painter, card.dataLabel, size);
    canvas.translate(0, size.height);
    if ('classes' in legend) drawClassLegend(painter, legend);
    else drawScaleLegend(painter, legend);
    canvas.restore();
  });
}

/** On the picture itself, so that cropping the heading does not remove it. */
export function drawDataLabel(painter: Painter, text: string, pictureSize: Size): void {
  const { theme } = painter.context;
  const top = pictureSize.height - BADGE_INSET - BADGE_HEIGHT;
  drawBadge(painter, text, top, { background: theme.text, text: theme.page });
}

function drawHeader(painter: Painter, { site, time }: ExportCard): void {
  const { context } = painter;
  const mutedStyle = { color: context.theme.mutedText, size: 11 };
  const appNameX =
    EXPORT_SIZE.width - MARGIN - measureTextWidth(context, APP_NAME, mutedStyle.size);
  painter.drawText(site, { x: MARGIN, y: 22 }, { color: context.theme.text, size: 15 });
  painter.drawText(time, { x: MARGIN, y: 38 }, mutedStyle);
  painter.drawText(APP_NAME, { x: appNameX, y: 38 }, mutedStyle);
}

function drawBadge(
  { context, canvas }: Painter,
  text: string,
  top: number,
  colors: { background: string; text: string },
): void {
  const size = 10;
  const padding = 6;
  const painter = new Painter(
    { ...context, theme: { ...context.theme, halo: colors.background } },
    canvas,
  );
  const width = measureTextWidth(context, text, size) + 2 * padding;
  fillRect(
    painter,
    { x: MARGIN - padding, y: top, width, height: BADGE_HEIGHT },
    colors.background,
    padding,
  );
  painter.drawText(text, { x: MARGIN, y: top + 12.5 }, { color: colors.text, size });
}

function getLegendHeight(legend: ExportLegend): number {
  const rowCount = 'classes' in legend ? Math.ceil(legend.classes.length / CLASS_COLUMN_COUNT) : 1;
  return COLOR_BAR_HEIGHT + rowCount * LEGEND_ROW_HEIGHT + 2;
}

function drawScaleLegend(painter: Painter, { colorTable, unit, ticks }: ScaleLegend): void {
  const { context } = painter;
  const { width } = EXPORT_SIZE;
  const { min, max } = getColorTableRange(colorTable);
  for (let x = 0; x < width; x++) {
    const color = sampleColorTable(colorTable, min + ((x + 0.5) / width) * (max - min));
    fillRect(painter, { x, y: 0, width: 1, height: COLOR_BAR_HEIGHT }, formatColor(color));
  }

  const style = { color: context.theme.mutedText, size: LEGEND_TEXT_SIZE };
  const y = COLOR_BAR_HEIGHT + LEGEND_TEXT_SIZE + 2;
  painter.drawText(unit, { x: MARGIN, y }, style);
  for (const { position, label } of ticks) {
    const x = position * width - measureTextWidth(context, label, style.size) / 2;
    painter.drawText(label, { x, y }, style);
  }
}

function drawClassLegend(painter: Painter, { classes }: ClassLegend): void {
  const style = { color: painter.context.theme.mutedText, size: LEGEND_TEXT_SIZE };
  const columnWidth = (EXPORT_SIZE.width - MARGIN) / CLASS_COLUMN_COUNT;
  classes.forEach(({ color, label }, index) => {
    const x = MARGIN + (index % CLASS_COLUMN_COUNT) * columnWidth;
    const y = (Math.floor(index / CLASS_COLUMN_COUNT) + 1) * LEGEND_ROW_HEIGHT;
    fillRect(painter, { x, y: y - SWATCH_SIZE, width: SWATCH_SIZE, height: SWATCH_SIZE }, color, 2);
    painter.drawText(label, { x: x + SWATCH_SIZE + 3, y }, style);
  });
}

export function fillRect(
  { context, canvas }: Painter,
  rect: SkRect,
  color: string,
  radius = 0,
): void {
  const paint = context.skia.Paint();
  paint.setColor(context.skia.Color(color));
  canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  paint.dispose();
}
