// The layout of a shared dossier or sounding: a heading, a picture, its figures and a credit.
import type { Point, Size } from './camera.ts';
import { APP_NAME, drawDataLabel, EXPORT_SIZE, fillRect } from './export-card.ts';
import { measureTextWidth, Painter, type RenderContext } from './painter.ts';
import { CLIP_OP_INTERSECT, type SkCanvas } from './skia.ts';

const MARGIN = 14;
const CONTENT_WIDTH = EXPORT_SIZE.width - 2 * MARGIN;
const HEADER_HEIGHT = 60;
const FOOTER_HEIGHT = 24;
const APP_NAME_WIDTH = 64;
const NOTE_HEIGHT = 20;
const FIGURE_ROW_HEIGHT = 42;
const MAX_COLUMN_COUNT = 4;
const TEXT_GAP = 8;
const BORDER_WIDTH = 1;
const BORDER_COLOR = '#80889055';
const RATING_SIZE = { width: 58, height: 34 };

export interface CardFigure {
  label: string;
  value: string;
  unit?: string;
}

export interface FactCard {
  title: string;
  subtitle: string;
  /** White text on `color`, beside the title. */
  rating?: { text: string; color: string };
  /** Fills `size` points from the origin. It may leave the canvas transformed. */
  drawPicture: (context: RenderContext, canvas: SkCanvas, size: Size) => void;
  figures: CardFigure[];
  /** One line under the figures. */
  note?: string;
  attribution: string;
}

/** Draws `EXPORT_SIZE` points. `dataLabel` is present when the weather is not real. */
export function drawFactCard(
  context: RenderContext,
  canvas: SkCanvas,
  card: FactCard,
  dataLabel: string | undefined,
): void {
  const painter = new Painter(
    { ...context, theme: { ...context.theme, halo: context.theme.page } },
    canvas,
  );
  const figuresHeight = Math.ceil(card.figures.length / MAX_COLUMN_COUNT) * FIGURE_ROW_HEIGHT;
  const figuresTop =
    EXPORT_SIZE.height - FOOTER_HEIGHT - (card.note ? NOTE_HEIGHT : 0) - figuresHeight;
  const pictureSize = { width: EXPORT_SIZE.width, height: figuresTop - TEXT_GAP - HEADER_HEIGHT };

  fillRect(painter, { x: 0, y: 0, ...EXPORT_SIZE }, context.theme.page);
  drawHeader(painter, card);
  drawFigures(painter, card.figures, figuresTop);
  drawFooter(painter, card);

  canvas.save();
  canvas.translate(0, HEADER_HEIGHT);
  canvas.clipRect({ x: 0, y: 0, ...pictureSize }, CLIP_OP_INTERSECT, false);
  canvas.save();
  card.drawPicture(context, canvas, pictureSize);
  canvas.restore();
  for (const y of [0, pictureSize.height - BORDER_WIDTH]) {
    fillRect(painter, { x: 0, y, width: pictureSize.width, height: BORDER_WIDTH }, BORDER_COLOR);
  }
  if (dataLabel) drawDataLabel(painter, dataLabel, pictureSize);
  canvas.restore();
}

function drawHeader(painter: Painter, { title, subtitle, rating }: FactCard): void {
  const { context } = painter;
  const maxWidth = CONTENT_WIDTH - (rating ? RATING_SIZE.width + TEXT_GAP : 0);
  drawFittedText(
    painter,
    title,
    { x: MARGIN, y: 30 },
    { color: context.theme.text, size: 21, maxWidth },
  );
  drawFittedText(
    painter,
    subtitle,
    { x: MARGIN, y: 47 },
    { color: context.theme.mutedText, size: 11, maxWidth },
  );
  if (!rating) return;

  const left = EXPORT_SIZE.width - MARGIN - RATING_SIZE.width;
  const style = { color: '#FFFFFF', haloColor: rating.color, size: 17 };
  const inset = (RATING_SIZE.width - measureTextWidth(context, rating.text, style.size)) / 2;
  fillRect(painter, { x: left, y: 13, ...RATING_SIZE }, rating.color, 10);
  painter.drawText(rating.text, { x: left + inset, y: 36 }, style);
}

function drawFigures(painter: Painter, figures: CardFigure[], top: number): void {
  const { context } = painter;
  const columnCount = Math.min(figures.length, MAX_COLUMN_COUNT);
  const columnWidth = CONTENT_WIDTH / columnCount;
  const mutedStyle = { color: context.theme.mutedText, size: 10, maxWidth: columnWidth - TEXT_GAP };
  figures.forEach(({ label, value, unit }, index) => {
    const x = MARGIN + (index % columnCount) * columnWidth;
    const y = top + Math.floor(index / columnCount) * FIGURE_ROW_HEIGHT + 20;
    const unitText = unit ? ` ${unit}` : '';
    const maxWidth = mutedStyle.maxWidth - measureTextWidth(context, unitText, mutedStyle.size);
    const valueStyle = { color: context.theme.text, size: 18, maxWidth };
    const valueWidth = drawFittedText(painter, value, { x, y }, valueStyle);
    painter.drawText(unitText, { x: x + valueWidth, y }, mutedStyle);
    drawFittedText(painter, label, { x, y: y + 14 }, mutedStyle);
  });
}

function drawFooter(painter: Painter, { note, attribution }: FactCard): void {
  const { text, mutedText } = painter.context.theme;
  const y = EXPORT_SIZE.height - 9;
  const noteStyle = { color: text, size: 11, maxWidth: CONTENT_WIDTH };
  const creditStyle = {
    color: mutedText,
    size: 7,
    maxWidth: CONTENT_WIDTH - APP_NAME_WIDTH - TEXT_GAP,
  };
  const appNameStyle = { color: text, size: 9, maxWidth: APP_NAME_WIDTH };
  if (note) drawFittedText(painter, note, { x: MARGIN, y: y - NOTE_HEIGHT }, noteStyle);
  drawFittedText(painter, attribution, { x: MARGIN, y }, creditStyle);
  drawFittedText(
    painter,
    APP_NAME,
    { x: MARGIN + CONTENT_WIDTH - APP_NAME_WIDTH, y },
    appNameStyle,
  );
}

/** Shrinks text that is wider than `maxWidth`. Returns the drawn width. */
function drawFittedText(
  painter: Painter,
  text: string,
  start: Point,
  { color, size, maxWidth }: { color: string; size: number; maxWidth: number },
): number {
  const width = measureTextWidth(painter.context, text, size);
  // Half-point steps, because each size caches a font.
  const fittedSize = width > maxWidth ? Math.floor((2 * size * maxWidth) / width) / 2 : size;
  painter.drawText(text, start, { color, size: fittedSize });
  return (width * fittedSize) / size;
}
