import type { LatLon } from '@tornado/model/geo';

import { getWorldSize, isPointInBox, projectToWorld, type Box, type Size } from './camera.ts';
import { getSquareBox, type PlacedMarker } from './marker-layout.ts';
import { getObjectId } from './object-id.ts';
import type { MarkerLabel } from './overlay.ts';
import { measureTextWidth, recordPicture, type Painter, type RenderContext } from './painter.ts';
import type { PictureCache } from './picture-cache.ts';
import type { AnchoredPicture } from './scene.ts';
import { createPath } from './world-path.ts';

const DEFAULT_TEXT_SIZE = 13;
/** Both as multiples of the text size. */
const LINE_HEIGHT = 1.2;
const BASELINE_OFFSET = 0.96;
/** The fraction of a label's spare width that lies to the left of each line. */
const ALIGNMENT_BY_SIDE = { right: 0, above: 0.5, below: 0.5, left: 1 };
/** Room around a symbol's radius and its label for halos and casings. */
const PICTURE_PADDING = 16;
const BADGE_PADDING = { x: 9, y: 4 };
const BADGE_BORDER_WIDTH = 1;
/** Half of a 44-point touch target. */
const MIN_PRESS_RADIUS = 22;

const labelSizes = new WeakMap<MarkerLabel, Size>();

export function measureLabel(context: RenderContext, label: MarkerLabel): Size {
  const cached = labelSizes.get(label);
  if (cached) return cached;

  const labelSize = { width: 0, height: 0 };
  for (const { text, size = DEFAULT_TEXT_SIZE } of label.lines) {
    labelSize.width = Math.max(labelSize.width, measureTextWidth(context, text, size));
    labelSize.height += size * LINE_HEIGHT;
  }
  if (label.badge) {
    labelSize.width += 2 * BADGE_PADDING.x;
    labelSize.height += 2 * BADGE_PADDING.y;
  }
  if (context.typeface) labelSizes.set(label, labelSize);
  return labelSize;
}

/** A pill is a thick line with round caps. */
function drawBadge(
  painter: Painter,
  box: Box,
  { fillColor, borderColor }: NonNullable<MarkerLabel['badge']>,
): void {
  const radius = (box.maxY - box.minY) / 2;
  const y = box.minY + radius;
  const path = createPath(painter.context.skia, [
    [
      { x: box.minX + radius, y },
      { x: box.maxX - radius, y },
    ],
  ]);
  painter.drawPath(path, { color: borderColor, width: 2 * radius });
  painter.drawPath(path, { color: fillColor, width: 2 * (radius - BADGE_BORDER_WIDTH) });
  path.dispose();
}

function drawLabel(painter: Painter, { marker, labelPlacement }: PlacedMarker): void {
  if (!marker.label || !labelPlacement) return;
  const { context } = painter;
  const { side, box } = labelPlacement;
  const { badge } = marker.label;
  if (badge) drawBadge(painter, box, badge);
  const alignment = badge ? 0.5 : ALIGNMENT_BY_SIDE[side];
  let top = box.minY + (badge ? BADGE_PADDING.y : 0);
  for (const { text, color = context.theme.text, size = DEFAULT_TEXT_SIZE } of marker.label.lines) {
    const unusedWidth = box.maxX - box.minX - measureTextWidth(context, text, size);
    const x = box.minX + unusedWidth * alignment;
    painter.drawText(
      text,
      { x, y: top + size * BASELINE_OFFSET },
      { color, size, haloColor: badge?.fillColor },
    );
    top += size * LINE_HEIGHT;
  }
}

export function buildMarkerPicture(
  context: RenderContext,
  pictures: PictureCache,
  placed: PlacedMarker,
): AnchoredPicture {
  const { marker, anchor, labelPlacement } = placed;
  const labelId = labelPlacement && getObjectId(marker.label);
  const { minX, minY, maxX, maxY } = labelPlacement?.box ?? getSquareBox(marker.symbol.radius);
  const keyParts = ['marker', getObjectId(marker.symbol), labelId, minX, minY];
  const picture = pictures.getOrRecord(keyParts, () => {
    const bounds = getSquareBox(Math.max(-minX, -minY, maxX, maxY) + PICTURE_PADDING);
    return recordPicture(context, bounds, (painter) => {
      drawLabel(painter, placed);
      marker.symbol.draw(painter);
    });
  });
  return { picture, anchor, zoom: null };
}

/** Unlike other markers, a town is left out while a control overlaps its name. */
export function buildTownPicture(
  context: RenderContext,
  pictures: PictureCache,
  town: PlacedMarker,
): AnchoredPicture {
  return { ...buildMarkerPicture(context, pictures, town), labelBox: town.labelPlacement?.box };
}

/** The id of the nearest marker whose touch target or label contains `position`. */
export function findMarkerId(
  markers: readonly PlacedMarker[],
  position: LatLon,
  zoom: number,
): string | undefined {
  const pressed = projectToWorld(position);
  const worldSize = getWorldSize(zoom);
  const hits = markers.flatMap(({ marker: { id, symbol }, anchor, labelPlacement }) => {
    const x = (pressed.x - anchor.x) * worldSize;
    const y = (pressed.y - anchor.y) * worldSize;
    const distance = Math.hypot(x, y);
    const isOnLabel = labelPlacement && isPointInBox({ x, y }, labelPlacement.box);
    const isOnSymbol = distance <= Math.max(symbol.radius, MIN_PRESS_RADIUS);
    return id !== undefined && (isOnSymbol || isOnLabel) ? [{ id, distance }] : [];
  });
  return hits.sort((first, second) => first.distance - second.distance)[0]?.id;
}
